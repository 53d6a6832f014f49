import type { InboxItemInput, InboxKind } from '@owner-dashboard/shared';
import Close from '@mui/icons-material/Close';
import { Button, IconButton } from '@mui/material';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { FormDialog } from '../../components/form/FormDialog';
import { CheckInput, InputRow, MoneyInput, SelectInput, TextInput } from '../../components/form/inputs';
import { useBranchChoices } from '../../hooks/useBranchChoices';
import { post } from '../../services/api';
import { counted, parseAmount } from '../../services/format';
import { KINDS } from './kinds';

const BLANK = {
  kind: 'money_note' as InboxKind,
  branchId: '',
  title: '',
  body: '',
  isMoney: false,
  needsDesktopApproval: false,
  float: '',
  expected: '',
  counted: '',
  payments: [] as { method: string; amount: string }[],
  stars: '',
  channel: '',
};
type Values = typeof BLANK;

function toItem(values: Values): InboxItemInput {
  const { kind, title, body, isMoney, needsDesktopApproval } = values;
  const common = { kind, title, branchId: values.branchId || null };
  if (kind === 'review')
    return { ...common, review: { stars: Number(values.stars), text: body, channel: values.channel } };
  const item = { ...common, body, isMoney, needsDesktopApproval };
  if (kind !== 'day_close') return item;
  const dayClose = {
    float: parseAmount(values.float),
    expected: parseAmount(values.expected),
    counted: parseAmount(values.counted),
    payments: values.payments.map(({ method, amount }) => ({ method, amount: parseAmount(amount) })),
  };
  return { ...item, dayClose };
}

function DrawerInputs(): ReactElement {
  const payments = useFieldArray<Values>({ name: 'payments' });
  return (
    <>
      <InputRow>
        <MoneyInput name="float" label="Float" />
        <MoneyInput name="expected" label="Expected" />
        <MoneyInput name="counted" label="Counted" />
      </InputRow>
      {payments.fields.map(({ id }, index) => (
        <InputRow key={id}>
          <TextInput name={`payments.${index}.method`} label="Payment method" />
          <MoneyInput name={`payments.${index}.amount`} label="Taken" />
          <IconButton aria-label="Remove this payment method" onClick={() => payments.remove(index)}>
            <Close />
          </IconButton>
        </InputRow>
      ))}
      <Button sx={{ alignSelf: 'flex-start' }} onClick={() => payments.append({ method: '', amount: '' })}>
        Add a payment method
      </Button>
    </>
  );
}

const STARS = [5, 4, 3, 2, 1].map((stars) => [String(stars), counted(stars, 'star')] as const);

function KindInputs(): ReactElement {
  const kind = useWatch<Values, 'kind'>({ name: 'kind' });
  if (kind === 'review') {
    return (
      <>
        <InputRow>
          <SelectInput name="stars" label="Rating" optional={false} choices={[['', ''], ...STARS]} />
          <TextInput name="channel" label="Where it was posted" optional />
        </InputRow>
        <TextInput name="body" label="The guest’s words" multiline optional />
      </>
    );
  }
  return (
    <>
      {kind === 'day_close' && <DrawerInputs />}
      <TextInput name="body" label="Details" multiline optional />
      <div>
        {kind !== 'money_note' && (
          <CheckInput name="isMoney" label="About money: the owner must give a reason to clear it" />
        )}
        <CheckInput name="needsDesktopApproval" label="Needs approval in Head Office" />
      </div>
    </>
  );
}

export function RaiseDialog(): ReactElement {
  const branches = useBranchChoices();
  return (
    <FormDialog
      title="Raise an item"
      submitLabel="Send to owners"
      initial={BLANK}
      send={(values: Values) => post('/inbox', toItem(values))}
    >
      <InputRow>
        <SelectInput name="kind" label="Kind" choices={Object.entries(KINDS)} autoFocus />
        <SelectInput name="branchId" label="Branch" choices={branches} />
      </InputRow>
      <TextInput name="title" label="Title" />
      <KindInputs />
    </FormDialog>
  );
}
