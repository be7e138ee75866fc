import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import type {Repository} from './repository';
import type {ChangeScope} from './writePath';

/**
 * A thin cache over the data layer's read functions; SQLite stays the truth.
 * Each commit invalidates what it touched, so there are no mutations here.
 */
export const cache = createApi({
  reducerPath: 'cache',
  baseQuery: fakeBaseQuery<string>(),
  tagTypes: ['lists', 'job'],
  // A screen that opens never starts from an old copy.
  keepUnusedDataFor: 0,
  // The default waits for every pending query, so one slow query would keep all screens stale.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

export const invalidate = (scope: ChangeScope): ReturnType<typeof cache.util.invalidateTags> =>
  cache.util.invalidateTags(
    scope === 'everything'
      ? ['lists', 'job']
      : ['lists', ...scope.map(id => ({type: 'job' as const, id}))],
  );

export interface QueryState<T> {
  /** While a new argument loads, this is still the result for the one before. */
  data: T | undefined;
  failed: boolean;
  retry(): void;
}

/** Makes the hook for a read. With `jobOf`, it reloads only when that job changes. */
export const createQueryHook = <Arg, Result>(
  name: string,
  read: (repository: Repository, arg: Arg) => Promise<Result>,
  jobOf?: (arg: Arg) => string,
): ((arg: Arg) => QueryState<Result>) => {
  const {endpoints} = cache.injectEndpoints({
    overrideExisting: true,
    endpoints: build => ({
      [name]: build.query<unknown, {arg: unknown}>({
        // A thrown error would leave the entry without its tags, and it would never reload.
        queryFn: ({arg}, {extra}) =>
          read((extra as {repository: Repository}).repository, arg as Arg).then(
            data => ({data}),
            error => ({error: String(error)}),
          ),
        providesTags: (_result, _error, {arg}) =>
          jobOf ? [{type: 'job', id: jobOf(arg as Arg)}] : ['lists'],
      }),
    }),
  });
  const {useQuery} = endpoints[name] as NonNullable<(typeof endpoints)[string]>;

  return function useRead(arg) {
    const {data, failed, refetch} = useQuery({arg}, {selectFromResult: pickState});
    return {data: data as Result | undefined, failed, retry: refetch};
  };
};

// Leaving out the fetching flags spares each screen two renders for every commit.
const pickState = (state: {
  data?: unknown;
  isError: boolean;
}): Omit<QueryState<unknown>, 'retry'> => ({
  data: state.data,
  failed: state.isError,
});

export const sameJob = (jobId: string): string => jobId;
