import type { CostCategory, CostInput, OfficeCost, OfficeCostPage } from '@owner-dashboard/shared';
import { Alert, TextField } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { ConfirmButton } from '../components/ConfirmButton';
import { DataTable } from '../components/DataTable';
import { DialogButton } from '../components/DialogButton';
import { FormDialog } from '../components/form/FormDialog';
import { DateInput, InputRow, MoneyInput, SelectInput } from '../components/form/inputs';
import { Loaded } from '../components/Loaded';
import { Money } from '../components/Money';
import { Page } from '../components/Section';
import { useCompany } from '../context/CompanyContext';
import { usePages } from '../hooks/server';
import { useBranchChoices } from '../hooks/useBranchChoices';
import { api, post } from '../services/api';
import { dateText, format, parseAmount } from '../services/format';

const CATEGORIES: Record<CostCategory, string> = { food: 'Food', payroll: 'Payroll', other: 'Other' };

type Values = Pick<CostInput, 'date' | 'category'> & { branchId: string; amount: string };

function CostDialog({ cost }: { cost?: OfficeCost }): ReactElement {
  const { today } = useCompany();
  const branches = useBranchChoices();
  const initial: Values = {
    date: cost?.date ?? today,
    category: cost?.category ?? 'food',
    branchId: cost?.branchId ?? '',
    amount: cost?.amount.toFixed(2) ?? '',
  };
  const send = (values: Values): Promise<unknown> => {
    const body: CostInput = {
      ...values,
      branchId: values.branchId || null,
      amount: parseAmount(values.amount),
    };
    return cost ? api.put(`/costs/${cost.id}`, body) : post('/costs', body);
  };
  return (
    <FormDialog title={cost ? 'Correct this cost' : 'Add a cost'} initial={initial} send={send}>
      {cost?.recordId && (
        <Alert severity="info">
          The restaurant system sent this cost. If it sends it again, that replaces your correction.
        </Alert>
      )}
      <MoneyInput name="amount" label="Amount" hint="A supplier’s credit is a negative amount." autoFocus />
      <InputRow>
        <SelectInput name="category" label="Category" choices={Object.entries(CATEGORIES)} />
        <DateInput name="date" label="Date" />
      </InputRow>
      <SelectInput
        name="branchId"
        label="Branch"
        choices={branches}
        hint="A cost of the whole company counts only when the phone shows All."
      />
    </FormDialog>
  );
}

const actions = (cost: OfficeCost): ReactElement => (
  <>
    <DialogButton dialog={<CostDialog cost={cost} />}>Correct</DialogButton>
    <ConfirmButton label="Delete" question="Delete this cost?" send={() => api.delete(`/costs/${cost.id}`)}>
      {CATEGORIES[cost.category]}, {format.money(cost.amount)} on {dateText(cost.date)}, will no longer count.
    </ConfirmButton>
  </>
);

export function CostsPage(): ReactElement {
  const [typed, setTyped] = useState('');
  // Some browsers show a month field as plain text, which may be half typed.
  const month = /^20\d\d-(0[1-9]|1[0-2])$/.test(typed) ? typed : '';
  const query = usePages('/costs', (page: OfficeCostPage) => page.costs, { params: { month } });
  return (
    <Page
      title="Costs"
      intro="These feed the Food cost, Payroll and What the month kept tiles. The last needs both food and payroll for the month."
      action={
        <DialogButton variant="contained" dialog={<CostDialog />}>
          Add cost
        </DialogButton>
      }
    >
      <TextField
        label="Show one month"
        type="month"
        size="small"
        placeholder="YYYY-MM"
        value={typed}
        onChange={({ target }) => setTyped(target.value)}
        slotProps={{ inputLabel: { shrink: true } }}
        sx={{ maxWidth: 220 }}
      />
      <Loaded query={query}>
        {(costs) => (
          <DataTable
            label="Costs"
            rows={costs}
            columns={{
              Date: (cost) => dateText(cost.date),
              Category: (cost) => CATEGORIES[cost.category],
              Branch: (cost) => cost.branchName ?? 'Whole company',
              Amount: (cost) => <Money riyals={cost.amount} />,
              From: (cost) => (cost.recordId ? `Record ${cost.recordId}` : 'Head Office'),
            }}
            actions={actions}
            empty={
              month
                ? 'No costs in that month.'
                : 'No costs yet. Add this month’s food and payroll to see what the month kept.'
            }
          />
        )}
      </Loaded>
    </Page>
  );
}
