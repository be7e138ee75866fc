import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import type {ChangeScope} from './changeNotifier';
import type {Repository} from './repository';

/**
 * A thin cache over the data layer's read functions; SQLite stays the truth.
 * Each commit invalidates what it touched, so there are no mutations here.
 */
export const cache = createApi({
  reducerPath: 'cache',
  baseQuery: fakeBaseQuery<string>(),
  tagTypes: ['lists', 'job', 'query'],
  // A screen that opens never starts from an old copy.
  keepUnusedDataFor: 0,
  // The default waits for every pending query, so one slow query would keep all screens stale.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

type InvalidationAction = ReturnType<typeof cache.util.invalidateTags>;

export const PHOTO_SUMMARY_QUERY = 'photoSummary';
export const PHOTO_QUERY = 'photo';

/** Reloads the query called `name`, for all of its arguments. */
export const invalidateQuery = (name: string): InvalidationAction =>
  cache.util.invalidateTags([{type: 'query', id: name}]);

export const invalidateScope = (scope: ChangeScope): InvalidationAction => {
  if (scope === 'verificationTimes') {
    return invalidateQuery(PHOTO_QUERY);
  }
  return cache.util.invalidateTags(
    scope === 'everything'
      ? ['lists', 'job']
      : ['lists', ...scope.map(id => ({type: 'job' as const, id}))],
  );
};

export interface QueryState<T> {
  /** While a new argument loads, this is still the result for the one before. */
  data: T | undefined;
  failed: boolean;
  retry(): void;
}

/** Creates the hook for `read`. With `getJobId`, it reloads only when that job changes. */
export const createQueryHook = <Arg, Result>(
  name: string,
  read: (repository: Repository, arg: Arg) => Promise<Result>,
  getJobId?: (arg: Arg) => string,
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
        providesTags: (_result, _error, {arg}) => [
          {type: 'query', id: name},
          getJobId ? {type: 'job', id: getJobId(arg as Arg)} : 'lists',
        ],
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
