import {
  CARD_LIMITS,
  type CardNames,
  type CardSource,
  type CustomCard,
  type CustomCardInput,
  type CustomCardList,
} from '@owner-dashboard/shared';
import { Autocomplete, TextField } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { ConfirmButton } from '../../components/ConfirmButton';
import { DataTable } from '../../components/DataTable';
import { DialogButton } from '../../components/DialogButton';
import { Failure } from '../../components/Failure';
import { FormDialog } from '../../components/form/FormDialog';
import { SelectInput, TextInput } from '../../components/form/inputs';
import { Loaded } from '../../components/Loaded';
import { Section } from '../../components/Section';
import { UserText } from '../../components/UserText';
import { useResource } from '../../hooks/server';
import { api, post } from '../../services/api';

const SOURCES: Record<CardSource, string> = {
  item: 'Items',
  payment: 'Payment methods',
  orderType: 'Order types',
  deliveryApp: 'Delivery apps',
};

function SourceInputs(): ReactElement {
  const { watch, setValue } = useFormContext<CustomCardInput>();
  const source = watch('source');
  const [search, setSearch] = useState('');
  const query = useResource<CardNames>('/custom-cards/names', { params: { source, search } });
  const { field, fieldState } = useController<CustomCardInput, 'names'>({
    name: 'names',
    rules: { required: 'Choose at least one.' },
  });
  const hint = query.data?.more ? 'Type to find more.' : 'From the names that your sales have carried.';
  return (
    <>
      <SelectInput
        name="source"
        label="Adds up the takings of"
        choices={Object.entries(SOURCES)}
        onChange={() => setValue('names', [])}
      />
      <Autocomplete
        multiple
        options={query.data?.names ?? []}
        loading={query.isPending}
        noOptionsText="No sale has carried such a name."
        value={field.value}
        onChange={(_event, names) => field.onChange(names)}
        onInputChange={(_event, text) => setSearch(text.trim())}
        renderInput={(input) => (
          <TextField
            {...input}
            label={SOURCES[source]}
            inputRef={field.ref}
            error={fieldState.invalid}
            helperText={fieldState.error?.message ?? hint}
          />
        )}
      />
      <Failure error={query.error} retry={query.refetch} />
    </>
  );
}

function CardDialog({ card }: { card?: CustomCard }): ReactElement {
  const initial: CustomCardInput = {
    title: card?.title ?? '',
    titleAr: card?.titleAr ?? '',
    source: card?.source ?? 'item',
    names: card?.names ?? [],
  };
  const send = (values: CustomCardInput): Promise<unknown> => {
    const body = { ...values, titleAr: values.titleAr?.trim() || null };
    return card ? api.put(`/custom-cards/${card.id}`, body) : post('/custom-cards', body);
  };
  return (
    <FormDialog title={card ? 'Edit this card' : 'New custom card'} initial={initial} send={send}>
      <TextInput name="title" label="Title" maxLength={CARD_LIMITS.titleLength} autoFocus />
      <TextInput name="titleAr" label="Arabic title" maxLength={CARD_LIMITS.titleLength} optional />
      <SourceInputs />
    </FormDialog>
  );
}

const actions = (card: CustomCard): ReactElement => (
  <>
    <DialogButton dialog={<CardDialog card={card} />}>Edit</DialogButton>
    <ConfirmButton
      label="Delete"
      question="Delete this card?"
      send={() => api.delete(`/custom-cards/${card.id}`)}
    >
      <UserText>{card.title}</UserText> will leave every phone. No sales are affected.
    </ConfirmButton>
  </>
);

export function CustomCards(): ReactElement {
  const query = useResource<CustomCardList>('/custom-cards');
  return (
    <Section
      title="Custom cards"
      action={
        <DialogButton variant="outlined" dialog={<CardDialog />}>
          New custom card
        </DialogButton>
      }
    >
      <Loaded query={query}>
        {({ cards }) => (
          <DataTable
            label="Custom cards"
            rows={cards}
            columns={{
              Title: (card) => card.title,
              'Arabic title': (card) => card.titleAr,
              'Adds up': (card) => `${SOURCES[card.source]}: ${card.names.join(', ')}`,
            }}
            actions={actions}
            empty="No custom cards yet. One adds up the takings of whatever you choose, such as all hot drinks."
          />
        )}
      </Loaded>
    </Section>
  );
}
