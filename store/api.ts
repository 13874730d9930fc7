import { configureStore } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery, type BaseQueryApi, type EndpointBuilder } from '@reduxjs/toolkit/query/react';
import { createContext, useContext } from 'react';

import { tableNames } from '@/schema';
import type { WatchableBook } from '@/services/db/book';
import type { Book, Reader } from '@/services/db/types';
import type { Page } from '@/types/paging';
import { faultOf, type Fault } from '@/utils/refusal';

/** The tag of every query that asked for today's date. The other tags are table names. */
export const TODAY = 'today';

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

/** Runs a read and notes the tables it touched, so that no endpoint lists them and none can forget one. */
async function watched<Result>({ extra }: BaseQueryApi, read: (reader: Reader) => Promise<Result>) {
  const tags = new Set<string>();
  const reader = (extra as WatchableBook).watching(tags);
  const today = () => {
    tags.add(TODAY);
    return reader.today();
  };
  return { ...(await attempt(read({ ...reader, today }))), meta: { tags: [...tags] } };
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
      queryFn: (arg, { extra }) => attempt(service(extra as Book, ...([arg] as unknown as Args))),
    }),
});

type Definitions = ReturnType<Parameters<typeof api.injectEndpoints>[0]['endpoints']>;

/** True inside a tab while another tab or screen is in front. */
export const OutOfSight = createContext(false);

type QueryHook = (arg: unknown, options?: { skip?: boolean }) => unknown;

/** Out of sight a query keeps its last answer, and asks again when its tab is back. */
const resting = (useQuery: QueryHook): QueryHook =>
  function useRestingQuery(arg, options) {
    const outOfSight = useContext(OutOfSight);
    return useQuery(arg, { ...options, skip: outOfSight || options?.skip });
  };

/** A list stays subscribed, or it would lose its later pages and its place. */
const RESTS = /^use(?!Lazy|\w*InfiniteQuery$)\w+Query$/;

/** Turns services into hooks. Endpoint names are shared by the whole app. */
export function endpoints<Defined extends Definitions>(define: (kind: ReturnType<typeof kinds>) => Defined) {
  const hooks = { ...api.injectEndpoints({ overrideExisting: true, endpoints: (build) => define(kinds(build)) }) };
  for (const [name, hook] of Object.entries(hooks))
    if (RESTS.test(name)) Object.assign(hooks, { [name]: resting(hook as QueryHook) });
  return hooks;
}

export const { invalidateTags } = api.util;

/** A store over an open book. Each commit refreshes the queries that read the tables it touched. */
export function createStore(book: WatchableBook) {
  const store = configureStore({
    reducer: { api: api.reducer },
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: book }, serializableCheck: false, immutableCheck: false }).concat(
        api.middleware,
      ),
    devTools: false,
  });
  book.onCommit((tables) => store.dispatch(invalidateTags(tables)));
  return store;
}
