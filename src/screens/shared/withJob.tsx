import {useIsFocused} from '@react-navigation/native';
import {memo, useState, type FC} from 'react';
import type {QueryState} from '../../data/cache';
import {useJobOverview} from '../../data/jobs/hooks';
import type {JobOverview} from '../../data/jobs/records';
import {usePhoto} from '../../data/photos/hooks';
import {useLocale} from '../../hooks/useLocale';
import type {Photo} from '../../types/photo';
import type {JobRoutes} from '../routes';
import DetailShell from './DetailShell';
import QueryFallback from './QueryFallback';

export interface JobScreenProps<Name extends keyof JobRoutes = 'JobDetail'> {
  overview: JobOverview;
  params: JobRoutes[Name];
}

export interface PhotoScreenProps extends JobScreenProps<'PhotoDetail'> {
  photo: Photo;
}

type RouteScreen<Name extends keyof JobRoutes> = FC<{route: {params: JobRoutes[Name]}}>;

/** Loading and failure keep the back button. */
export const LoadingScreen: FC<{query: Omit<QueryState<unknown>, 'data'>}> = ({query}) => (
  <DetailShell title={useLocale().t('job.heading')}>
    <QueryFallback query={query} />
  </DetailShell>
);

/** Returns `value` while the screen is focused, and otherwise its last value when focused. */
const useValueWhileFocused = <T,>(value: T | undefined): T | undefined => {
  const isFocused = useIsFocused();
  const [heldValue, setHeldValue] = useState(value);
  if (value !== heldValue && (isFocused || heldValue === undefined)) {
    setHeldValue(value);
  }
  return heldValue;
};

/** Creates a route that loads the job for `Content`. A change does not re-render a covered screen. */
export const withJob = <Name extends keyof JobRoutes>(
  Content: FC<JobScreenProps<Name>>,
): RouteScreen<Name> => {
  const MemoizedContent = memo(Content);
  return function JobScreen({route: {params}}) {
    const query = useJobOverview(params.jobId);
    const overview = useValueWhileFocused(query.data);
    return overview ? (
      <MemoizedContent overview={overview} params={params} />
    ) : (
      <LoadingScreen query={query} />
    );
  };
};

/** The same for a screen about one photo. */
export const withPhoto = (Content: FC<PhotoScreenProps>): RouteScreen<'PhotoDetail'> =>
  withJob<'PhotoDetail'>(function PhotoScreen({overview, params}) {
    const query = usePhoto(params);
    return query.data ? (
      <Content overview={overview} params={params} photo={query.data} />
    ) : (
      <LoadingScreen query={query} />
    );
  });
