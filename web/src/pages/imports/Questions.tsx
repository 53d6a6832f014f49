import {
  IMPORT_FIELDS,
  type ImportColumns,
  type ImportNeed,
  type OfficeDirectory,
} from '@owner-dashboard/shared';
import { Box } from '@mui/material';
import type { ReactElement } from 'react';
import { CheckInput, SelectInput, TextInput, type Choices } from '../../components/form/inputs';
import { useResource } from '../../hooks/server';
import { columnAnswer, FIELD_LABELS, type Answers } from './answers';

interface Props {
  /** Shows every question, not only the one the importer has asked and those already answered. */
  all: boolean;
  need: ImportNeed | undefined;
  answers: Answers;
  headers: string[];
  columns: ImportColumns;
}

const AUTOMATIC = ['', 'Automatic'] as const;

function KnownNameInput({
  name,
  label,
  known = [],
}: {
  name: string;
  label: string;
  known?: { name: string }[];
}): ReactElement {
  return (
    <>
      <TextInput
        name={name}
        label={label}
        optional
        hint={`An existing ${name} or a new one.`}
        html={{ list: `${name}-names` }}
      />
      <datalist id={`${name}-names`}>
        {known.map((each, index) => (
          <option key={index} value={each.name} />
        ))}
      </datalist>
    </>
  );
}

export function Questions({ all, need, answers, headers, columns }: Props): ReactElement {
  const directory = useResource<OfficeDirectory>('/branches').data;
  const asks = (option: Exclude<keyof Answers, 'columns'>): boolean =>
    all || need?.option === option || Boolean(answers[option]);
  const fields = IMPORT_FIELDS.filter(
    (field) => all || answers.columns[field] || (need?.option === 'columns' && need.field === field),
  );
  const headerChoices: Choices = [
    [columnAnswer(''), 'Not in this file'],
    ...[...new Set(headers)].filter(Boolean).map((header) => [columnAnswer(header), header] as const),
  ];
  return (
    <Box
      sx={{
        display: 'grid',
        gap: 2.5,
        pt: 1,
        gridTemplateColumns: 'repeat(auto-fill, minmax(250px, 1fr))',
        '&:empty': { display: 'none' },
      }}
    >
      {asks('branch') && (
        <KnownNameInput name="branch" label="Branch of every row" known={directory?.branches} />
      )}
      {asks('brand') && <KnownNameInput name="brand" label="Brand of every row" known={directory?.brands} />}
      {asks('dateOrder') && (
        <SelectInput
          name="dateOrder"
          label="03/04/2027 means"
          choices={[AUTOMATIC, ['dmy', '3 April (day first)'], ['mdy', 'March 4 (month first)']]}
        />
      )}
      {asks('decimal') && (
        <SelectInput
          name="decimal"
          label="Amounts are written like"
          choices={[AUTOMATIC, ['point', '1,250.50 (decimal point)'], ['comma', '1.250,50 (decimal comma)']]}
        />
      )}
      {headers.length > 0 &&
        fields.map((field) => (
          <SelectInput
            key={field}
            name={`columns.${field}`}
            label={`Column for: ${FIELD_LABELS[field]}`}
            choices={[
              columns[field] && !answers.columns[field] ? ['', `Automatic: ${columns[field]}`] : AUTOMATIC,
              ...headerChoices,
            ]}
          />
        ))}
      {asks('replace') && (
        <Box sx={{ gridColumn: '1 / -1' }}>
          <CheckInput name="replace" label="Replace the sales already stored for these branches and days" />
        </Box>
      )}
    </Box>
  );
}
