import { Card, Table, TableBody, TableCell, TableContainer, TableHead, TableRow } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { Empty } from './Empty';
import { UserText } from './UserText';

interface Props<Row> {
  label: string;
  rows: readonly Row[];
  /** Each column's cell, by its heading. A string is shown as user text. */
  columns: Record<string, (row: Row) => ReactNode>;
  actions?(row: Row): ReactNode;
  /** What to do next, when there are no rows. */
  empty: string;
}

export function DataTable<Row extends { id: string }>({
  label,
  rows,
  columns,
  actions,
  empty,
}: Props<Row>): ReactElement {
  if (rows.length === 0) return <Empty>{empty}</Empty>;
  return (
    <TableContainer component={Card} sx={{ overflowX: 'auto' }}>
      <Table aria-label={label}>
        <TableHead>
          <TableRow>
            {Object.keys(columns).map((heading) => (
              <TableCell key={heading}>{heading}</TableCell>
            ))}
            {actions && <TableCell aria-label="Actions" />}
          </TableRow>
        </TableHead>
        <TableBody>
          {rows.map((row) => (
            <TableRow key={row.id}>
              {Object.entries(columns).map(([heading, cell]) => {
                const content = cell(row);
                return (
                  <TableCell key={heading} sx={{ minWidth: 130 }}>
                    {typeof content === 'string' ? <UserText>{content}</UserText> : content}
                  </TableCell>
                );
              })}
              {actions && (
                <TableCell align="right" sx={{ py: 0.5, whiteSpace: 'nowrap' }}>
                  {actions(row)}
                </TableCell>
              )}
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </TableContainer>
  );
}
