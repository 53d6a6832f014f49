import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, queryClient } from '../services/api';

interface Options<Data> {
  /** Empty values are left out. */
  params?: Record<string, string>;
  /** Milliseconds between refreshes, where the usual half minute is too slow. */
  poll?: (data: Data) => number | undefined;
}

const POLL_MS = 30_000;

async function load<Data>(path: string, params: Record<string, string>, signal: AbortSignal): Promise<Data> {
  const given = Object.fromEntries(Object.entries(params).filter(([, value]) => value));
  return (await api.get<Data>(path, { params: given, signal })).data;
}

export function useResource<Data>(
  path: string,
  { params = {}, poll }: Options<Data> = {},
): UseQueryResult<Data> {
  return useQuery({
    queryKey: [path, params],
    queryFn: ({ signal }) => load<Data>(path, params, signal),
    refetchInterval: ({ state }) => (state.data && poll?.(state.data)) ?? POLL_MS,
  });
}

/** A paged list, as the rows of every page loaded so far. */
export function usePages<Page extends { nextCursor: string | null }, Row>(
  path: string,
  rowsOf: (page: Page) => Row[],
  { params = {}, poll }: Options<Row[]> = {},
): UseInfiniteQueryResult<Row[]> {
  return useInfiniteQuery({
    queryKey: [path, params],
    queryFn: ({ pageParam, signal }) => load<Page>(path, { ...params, cursor: pageParam }, signal),
    initialPageParam: '',
    getNextPageParam: (page: Page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap(rowsOf),
    refetchInterval: ({ state }) => (state.data && poll?.(state.data.pages.flatMap(rowsOf))) ?? POLL_MS,
  });
}

/** A change on the server. Whatever is on screen reloads after it, since a refusal too can mean stale rows. */
export function useAction<Input = void, Reply = unknown>(
  send: (input: Input) => Promise<Reply>,
  /** Changes that share a queue reach the server one at a time, in order. */
  queue?: string,
): UseMutationResult<Reply, Error, Input> {
  return useMutation({
    mutationFn: send,
    scope: queue ? { id: queue } : undefined,
    onSuccess: () => queryClient.invalidateQueries(),
    onError: () => void queryClient.invalidateQueries(),
  });
}
