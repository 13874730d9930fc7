import { configureStore } from '@reduxjs/toolkit';
import {
  createApi,
  fakeBaseQuery,
  skipToken,
  type BaseQueryApi,
  type EndpointBuilder,
} from '@reduxjs/toolkit/query/react';
import { createContext, useContext } from 'react';

import { tableNames } from '@/schema';
import type { WatchableBook } from '@/services/db/book';
import type { Book, Read, Reader } from '@/services/db/types';
import type { Page } from '@/types/paging';
import { faultOf, type Fault } from '@/utils/refusal';

import { createWatcher, TODAY } from './watch';

const baseQuery = fakeBaseQuery<Fault>();
const api = createApi({ baseQuery, tagTypes: [...tableNames, TODAY], keepUnusedDataFor: 20, endpoints: () => ({}) });

type Build = EndpointBuilder<typeof baseQuery, string, 'api'>;
type ArgOf<Args extends unknown[]> = Args extends [] ? void : Args[0];
type Outcome<Result> = { data: Result } | { error: Fault };

const attempt = <Result>(work: Promise<Result>): Promise<Outcome<Result>> =>
  work.then(
    (data) => ({ data }),
    (error: unknown) => ({ error: faultOf(error) }),
  );

interface Extra {
  book: Book;
  watch: ReturnType<typeof createWatcher>;
}

async function watched<Result>({ extra }: BaseQueryApi, read: Read<Result>) {
  const { result, tags } = (extra as Extra).watch(read);
  return { ...(await attempt(result)), meta: { tags: [...tags] } };
}

const providesTags = (_result: unknown, _error: unknown, _arg: unknown, meta?: { tags?: string[] }) => meta?.tags ?? [];

const tagsOfList = new WeakMap<object, Set<string>>();

const kinds = (build: Build) => ({
  query: <Result, Args extends [arg?: unknown]>(service: (reader: Reader, ...args: Args) => Promise<Result>) =>
    build.query<Result, ArgOf<Args>>({
      providesTags,
      queryFn: (arg, call) => watched(call, (reader) => service(reader, ...([arg] as unknown as Args))),
    }),

  paged: <Item, Cursor, Arg = void>(
    service: (reader: Reader, arg: Arg, cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
  ) =>
    build.infiniteQuery<Page<Item, Cursor>, Arg, Cursor | null>({
      providesTags,
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.next },
      queryFn: async ({ queryArg, pageParam }, call) => {
        const outcome = await watched(call, (reader) => service(reader, queryArg, pageParam));
        // Only the last page's tags are kept, and an earlier page may have read other tables.
        const tags = tagsOfList.get(service) ?? new Set();
        tagsOfList.set(service, tags);
        outcome.meta.tags.forEach((tag) => tags.add(tag));
        return { ...outcome, meta: { tags: [...tags] } };
      },
    }),

  mutation: <Result, Args extends [arg?: unknown]>(service: (book: Book, ...args: Args) => Promise<Result>) =>
    build.mutation<Result, ArgOf<Args>>({
      queryFn: (arg, { extra }) => attempt(service((extra as Extra).book, ...([arg] as unknown as Args))),
    }),
});

type Definitions = ReturnType<Parameters<typeof api.injectEndpoints>[0]['endpoints']>;

/** True inside a tab while another tab or screen is in front. */
export const OutOfSight = createContext(false);

type QueryState = Record<string, unknown>;
type QueryHook = (
  arg: unknown,
  options?: { skip?: boolean; selectFromResult?(state: QueryState): QueryState },
) => unknown;

/** A query is being fetched from its first render. A request's own id and times would draw the screen again for nothing. */
const withoutRequest = ({
  data,
  currentData,
  error,
  isUninitialized,
  isFetching,
  isLoading,
  isSuccess,
  isError,
  hasNextPage,
}: QueryState) => ({
  data,
  currentData,
  error,
  isFetching: isFetching || isUninitialized,
  isLoading: isUninitialized ? data === undefined : isLoading,
  isSuccess,
  isError,
  hasNextPage,
});

/** Out of sight a query that `rests` keeps its last answer, and asks again when its tab is back. */
const forScreens = (useQuery: QueryHook, rests: boolean): QueryHook =>
  function useScreenQuery(arg, options) {
    const skip = (useContext(OutOfSight) && rests) || options?.skip || arg === skipToken;
    return useQuery(arg, { ...options, skip, selectFromResult: skip ? undefined : withoutRequest });
  };

/** Turns services into hooks. Endpoint names are shared by the whole app. */
export function endpoints<Defined extends Definitions>(define: (kind: ReturnType<typeof kinds>) => Defined) {
  const hooks = { ...api.injectEndpoints({ overrideExisting: true, endpoints: (build) => define(kinds(build)) }) };
  for (const [name, hook] of Object.entries(hooks)) {
    // A list stays subscribed, or it would lose its later pages and its place.
    const rests = !name.endsWith('InfiniteQuery');
    if (/^use(?!Lazy)\w+Query$/.test(name)) Object.assign(hooks, { [name]: forScreens(hook as QueryHook, rests) });
  }
  return hooks;
}

export const { invalidateTags } = api.util;

/** A store over an open book. Each commit refreshes the queries that read the tables it touched. */
export function createStore(book: WatchableBook) {
  const extraArgument: Extra = { book, watch: createWatcher(book) };
  const store = configureStore({
    reducer: { api: api.reducer },
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument }, serializableCheck: false, immutableCheck: false }).concat(api.middleware),
    devTools: false,
  });
  book.onCommit((tables) => store.dispatch(invalidateTags(tables)));
  return store;
}
