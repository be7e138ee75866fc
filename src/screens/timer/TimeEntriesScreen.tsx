import type {FC} from 'react';
import {Clock, Plus} from '../../components/icons';
import {
  Button,
  EmptyView,
  Flex,
  ListRow,
  Panel,
  RowPanel,
  ScrollContainer,
  ValueRow,
} from '../../components/ui';
import {useRuntime} from '../../hooks/runtime';
import {useLocale} from '../../hooks/useLocale';
import type {TimeEntry} from '../../types/job';
import {getWorkedMinutes, groupEntriesByDay} from '../../utils/workTime';
import {useStack} from '../routes';
import DetailShell from '../shared/DetailShell';
import SignedWarning from '../shared/SignedWarning';
import {withJob, type JobScreenProps} from '../shared/withJob';

const TimeEntriesScreen: FC<JobScreenProps> = ({overview: {job, timeEntries}}) => {
  const {t, format} = useLocale();
  const navigation = useStack();
  const now = useRuntime().repository.now();
  const formatTotal = (entries: readonly TimeEntry[]): string =>
    format.duration(getWorkedMinutes(entries, now));
  const openForm = (id?: string): void => navigation.navigate('TimeEntryForm', {jobId: job.id, id});

  return (
    <DetailShell
      title={t('time.entries')}
      subtitle={job.title}
      footer={
        <Button
          grow
          large
          variant="primary"
          icon={Plus}
          label={t('time.addEntry')}
          onPress={openForm}
        />
      }>
      <ScrollContainer>
        <SignedWarning jobId={job.id} />
        {timeEntries.length === 0 ? (
          <EmptyView icon={Clock} title={t('time.noEntries')} text={t('time.noEntriesText')} />
        ) : (
          <Panel>
            <ValueRow variant="section" label={t('time.total')} value={formatTotal(timeEntries)} />
          </Panel>
        )}
        {groupEntriesByDay(timeEntries)
          .reverse()
          .map(([date, entries]) => (
            <Flex key={date} gap="sm">
              <ValueRow variant="label" label={format.longDay(date)} value={formatTotal(entries)} />
              <RowPanel>
                {entries.map(entry => (
                  <ListRow
                    key={entry.id}
                    title={format.span(entry)}
                    value={formatTotal([entry])}
                    detail={entry.edited ? t('time.edited') : null}
                    onPress={() => openForm(entry.id)}
                  />
                ))}
              </RowPanel>
            </Flex>
          ))}
      </ScrollContainer>
    </DetailShell>
  );
};

export default withJob(TimeEntriesScreen);
