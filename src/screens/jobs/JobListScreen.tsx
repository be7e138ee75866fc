import {useRef, useState, type FC, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {ArrowUp, Briefcase, Plus, SearchX} from '../../components/icons';
import {
  Button,
  EmptyView,
  Flex,
  IconButton,
  Page,
  ScrollContainer,
  SearchBox,
  ThemedText,
  TopBar,
  VirtualList,
  type VirtualListHandle,
} from '../../components/ui';
import {useJobPage} from '../../data/jobs/hooks';
import type {JobSummary} from '../../data/jobs/list';
import {useRuntime} from '../../hooks/runtime';
import {useJobQuota} from '../../hooks/useJobQuota';
import {useLocale} from '../../hooks/useLocale';
import {usePhase} from '../../hooks/usePhase';
import {size, space} from '../../theme';
import {getLocalDate} from '../../utils/timestamp';
import {useStack} from '../routes';
import QueryFallback from '../shared/QueryFallback';
import JobCard from './components/JobCard';
import JobFilterBar from './components/JobFilterBar';
import RecoveredFilesNotice from './components/RecoveredFilesNotice';
import {INITIAL_FILTER_STATE, toJobFilter, type FilterState} from './filter';

const PAGE_SIZE = 20;
const SCROLL_TO_TOP_THRESHOLD = 240;

const renderJob = ({item}: {item: JobSummary}): ReactElement => <JobCard job={item} />;

const JobListScreen: FC = () => {
  const {t} = useLocale();
  const {repository} = useRuntime();
  const navigation = useStack();
  const quota = useJobQuota();
  const list = useRef<VirtualListHandle<JobSummary>>(null);
  const [filter, setFilter] = useState(INITIAL_FILTER_STATE);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [isScrolled, setIsScrolled] = useState(false);
  // Re-renders on return from the background, when `today` may have changed.
  usePhase();
  const today = getLocalDate(repository.now());
  const query = useJobPage({filter: toJobFilter(filter, today), limit});
  const page = query.failed ? undefined : query.data;

  const updateFilter = (change: Partial<FilterState>): void => {
    setFilter(previous => ({...previous, ...change}));
    setLimit(PAGE_SIZE);
    setIsScrolled(false);
    list.current?.scrollToOffset({offset: 0, animated: false});
  };

  const loadMoreJobs = (): void => {
    if (page && page.jobs.length < page.matching) {
      setLimit(page.jobs.length * 2);
    }
  };

  return (
    <Page inTabs>
      <TopBar title={t('jobs.title')} />
      <RecoveredFilesNotice />
      {!page && <QueryFallback query={query} />}
      {page && page.total > 0 && (
        <>
          <Flex style={styles.toolbar}>
            <SearchBox
              label={t('jobs.search')}
              clearLabel={t('common.clearSearch')}
              value={filter.search}
              onChange={search => updateFilter({search})}
            />
          </Flex>
          <JobFilterBar filter={filter} today={today} onChange={updateFilter} />
          <Flex row wrap style={[styles.toolbar, styles.counts]}>
            <ThemedText variant="caption" color="secondary">
              {page.matching === page.total
                ? t('jobs.count', {count: page.total})
                : t('jobs.matching', {matching: page.matching, total: page.total})}
            </ThemedText>
            <ThemedText variant="caption" color="secondary">
              {quota.usageText}
            </ThemedText>
          </Flex>
        </>
      )}
      {page?.matching === 0 && (
        <ScrollContainer>
          {page.total === 0 ? (
            <EmptyView icon={Briefcase} title={t('jobs.empty')} text={t('jobs.emptyText')} />
          ) : (
            <EmptyView icon={SearchX} title={t('jobs.noMatch')}>
              <Button
                label={t('jobs.clearFilters')}
                onPress={() => updateFilter(INITIAL_FILTER_STATE)}
              />
            </EmptyView>
          )}
          <Flex style={styles.list} />
        </ScrollContainer>
      )}
      {page && page.matching > 0 && (
        <VirtualList
          ref={list}
          data={page.jobs}
          renderItem={renderJob}
          keyExtractor={job => job.id}
          contentContainerStyle={styles.list}
          onEndReached={loadMoreJobs}
          onEndReachedThreshold={2}
          onScroll={event =>
            setIsScrolled(event.nativeEvent.contentOffset.y > SCROLL_TO_TOP_THRESHOLD)
          }
        />
      )}
      <Flex row gap="sm" style={styles.floatingButtons}>
        {isScrolled && (
          <IconButton
            large
            icon={ArrowUp}
            label={t('jobs.toTop')}
            onPress={() => list.current?.scrollToOffset({offset: 0, animated: true})}
          />
        )}
        <Button
          large
          variant="primary"
          icon={Plus}
          label={t('jobs.new')}
          onPress={() => navigation.navigate(quota.canCreate ? 'NewJob' : 'Upgrade')}
        />
      </Flex>
    </Page>
  );
};

const styles = StyleSheet.create({
  toolbar: {paddingHorizontal: space.lg, paddingBottom: space.sm},
  counts: {justifyContent: 'space-between', columnGap: space.md},
  list: {paddingBottom: size.listBottomPadding},
  floatingButtons: {position: 'absolute', right: space.lg, bottom: space.lg},
});

export default JobListScreen;
