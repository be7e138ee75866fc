import {useState, type FC} from 'react';
import {useController} from 'react-hook-form';
import {z} from 'zod';
import {Pause} from '../../components/icons';
import {Button, Notice, Panel, ThemedText} from '../../components/ui';
import {describeError} from '../../data/describeError';
import {deleteTimeEntry, resolveEditedTimestamp, saveTimeEntry} from '../../data/timer/entries';
import {useRuntime} from '../../hooks/runtime';
import {useDraftForm} from '../../hooks/useDraftForm';
import {useLocale} from '../../hooks/useLocale';
import type {TimeEntry} from '../../types/job';
import {
  getLocalDate,
  getUtcOffset,
  MINUTE_MS,
  toEpochMs,
  toTimestamp,
  truncateToMinute,
  type LocalDateTime,
  type Timestamp,
} from '../../utils/timestamp';
import DateTimeInput from '../shared/DateTimeInput';
import FormShell, {type AfterSave} from '../shared/FormShell';
import {withJob, type JobScreenProps} from '../shared/withJob';

/** `end` is null for a running entry. */
const formSchema = z.object({start: z.string(), end: z.string().nullable()});
type FormValues = z.infer<typeof formSchema>;

const DEFAULT_DURATION_MS = 60 * MINUTE_MS;

const toFormValues = (entry: TimeEntry | undefined, now: Timestamp): FormValues => {
  const {startedAt, endedAt} = entry ?? {
    startedAt: toTimestamp(toEpochMs(now) - DEFAULT_DURATION_MS, getUtcOffset(now)),
    endedAt: now,
  };
  return {start: truncateToMinute(startedAt), end: endedAt && truncateToMinute(endedAt)};
};

const TimeEntryFormScreen: FC<JobScreenProps<'TimeEntryForm'>> = ({overview, params}) => {
  const {t, format} = useLocale();
  const {repository} = useRuntime();
  const [entry] = useState(() => overview.timeEntries.find(({id}) => id === params.id));
  const [errorText, setErrorText] = useState<string>();
  const form = useDraftForm(() => formSchema, toFormValues(entry, repository.now()));
  const start = useController({control: form.control, name: 'start'}).field;
  const end = useController({control: form.control, name: 'end'}).field;

  /** The end date follows when the entry lies within one day. */
  const changeStartDate = (value: LocalDateTime): void => {
    end.onChange(end.value && end.value.replace(getLocalDate(start.value), getLocalDate(value)));
    start.onChange(value);
  };

  const saveEntry = async (values: FormValues): Promise<AfterSave> => {
    try {
      return await saveTimeEntry(repository, params.jobId, entry?.id ?? null, {
        startedAt: resolveEditedTimestamp(repository, values.start, entry?.startedAt),
        endedAt: values.end && resolveEditedTimestamp(repository, values.end, entry?.endedAt),
      });
    } catch (error) {
      setErrorText(describeError(error, t));
      return 'stay';
    }
  };

  return (
    <FormShell
      form={form}
      title={entry ? t('time.editEntry') : t('time.addEntry')}
      subtitle={overview.job.title}
      onSave={saveEntry}
      deletion={
        entry && {name: format.span(entry), remove: () => deleteTimeEntry(repository, entry)}
      }>
      <Panel>
        <DateTimeInput
          mode="date"
          label={t('time.startDate')}
          value={start.value}
          onChange={changeStartDate}
        />
        <DateTimeInput
          mode="time"
          label={t('time.startTime')}
          value={start.value}
          onChange={start.onChange}
        />
      </Panel>
      {errorText !== undefined && <Notice tone="red" text={errorText} />}
      {end.value === null ? (
        <Notice text={t('time.stillRunning')}>
          <Button
            icon={Pause}
            label={t('time.pause')}
            onPress={() => end.onChange(truncateToMinute(repository.now()))}
          />
        </Notice>
      ) : (
        <Panel>
          <DateTimeInput
            mode="date"
            label={t('time.endDate')}
            value={end.value}
            onChange={end.onChange}
          />
          <DateTimeInput
            mode="time"
            label={t('time.endTime')}
            value={end.value}
            onChange={end.onChange}
          />
        </Panel>
      )}
      <ThemedText variant="caption" color="secondary">
        {t('time.editHint')}
      </ThemedText>
    </FormShell>
  );
};

export default withJob(TimeEntryFormScreen);
