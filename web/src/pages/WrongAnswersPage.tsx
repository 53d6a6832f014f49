import type { FlaggedAnswersPage } from '@owner-dashboard/shared';
import type { ReactElement } from 'react';
import { DataTable } from '../components/DataTable';
import { Loaded } from '../components/Loaded';
import { Page } from '../components/Section';
import { Time } from '../components/Time';
import { usePages } from '../hooks/server';

export function WrongAnswersPage(): ReactElement {
  const query = usePages('/assistant/flags', (page: FlaggedAnswersPage) => page.items);
  return (
    <Page title="Wrong answers" intro="The assistant’s answers that an owner gave a thumbs-down.">
      <Loaded query={query}>
        {(answers) => (
          <DataTable
            label="Wrong answers"
            rows={answers}
            columns={{
              Asked: (row) => <Time at={row.askedAt} />,
              Owner: (row) => row.staffName,
              Question: (row) => row.question,
              'Understood as': (row) => row.understood ?? 'Not understood',
              Answer: (row) => row.answer,
            }}
            empty="No owner has marked an answer as wrong."
          />
        )}
      </Loaded>
    </Page>
  );
}
