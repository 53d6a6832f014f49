import { Button, CircularProgress, Stack } from '@mui/material';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Failure } from './Failure';

interface Props<Data> {
  query: UseQueryResult<Data> | UseInfiniteQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** A query's data with its loading, failure and paging. A failed refresh keeps what was there. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactElement {
  return (
    <Stack spacing={2}>
      <Failure error={query.error} retry={query.refetch} />
      {query.isPending && <CircularProgress aria-label="Loading" sx={{ alignSelf: 'center', my: 6 }} />}
      {query.data !== undefined && children(query.data)}
      {'hasNextPage' in query && query.hasNextPage && (
        <Button loading={query.isFetchingNextPage} onClick={() => void query.fetchNextPage()}>
          Show more
        </Button>
      )}
    </Stack>
  );
}
