import type { SpecialDays, SpecialDaysInput, SpecialDaysList } from '@owner-dashboard/shared';
import type { ReactElement } from 'react';
import { ConfirmButton } from '../../components/ConfirmButton';
import { DataTable } from '../../components/DataTable';
import { DialogButton } from '../../components/DialogButton';
import { FormDialog } from '../../components/form/FormDialog';
import { DateInput, InputRow, NameInputs } from '../../components/form/inputs';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Section';
import { UserText } from '../../components/UserText';
import { useResource } from '../../hooks/server';
import { api, post } from '../../services/api';
import { dateRangeText } from '../../services/format';

function SpecialDaysDialog({ days }: { days?: SpecialDays }): ReactElement {
  const initial = {
    name: days?.name ?? '',
    nameAr: days?.nameAr ?? '',
    from: days?.from ?? '',
    to: days?.to ?? '',
  };
  const send = (body: SpecialDaysInput): Promise<unknown> =>
    days ? api.put(`/special-days/${days.id}`, body) : post('/special-days', body);
  return (
    <FormDialog title={days ? 'Edit special days' : 'Add special days'} initial={initial} send={send}>
      <NameInputs />
      <InputRow>
        <DateInput name="from" label="First day" />
        <DateInput
          name="to"
          label="Last day"
          check={(to, { from }) => to >= from || 'This is before the first day.'}
        />
      </InputRow>
    </FormDialog>
  );
}

const actions = (days: SpecialDays): ReactElement => (
  <>
    <DialogButton dialog={<SpecialDaysDialog days={days} />}>Edit</DialogButton>
    <ConfirmButton
      label="Delete"
      question="Delete these special days?"
      send={() => api.delete(`/special-days/${days.id}`)}
    >
      The days of <UserText>{days.name}</UserText> will be compared like any others.
    </ConfirmButton>
  </>
);

export function SpecialDaysPage(): ReactElement {
  const query = useResource<SpecialDaysList>('/special-days');
  return (
    <Page
      title="Special days"
      intro="Days that trade differently, such as Ramadan or Eid. When one would be set against an ordinary day a week apart, phones say “No fair comparison”."
      action={
        <DialogButton variant="contained" dialog={<SpecialDaysDialog />}>
          Add special days
        </DialogButton>
      }
    >
      <Loaded query={query}>
        {({ specialDays }) => (
          <DataTable
            label="Special days"
            rows={specialDays}
            columns={{
              Name: (days) => days.name,
              'Arabic name': (days) => days.nameAr,
              Dates: (days) => dateRangeText(days.from, days.to),
            }}
            actions={actions}
            empty="No special days yet. Add this year’s Ramadan, Eids and National Day."
          />
        )}
      </Loaded>
    </Page>
  );
}
