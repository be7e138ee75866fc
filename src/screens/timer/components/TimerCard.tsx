import {useEffect, useState, type FC} from 'react';
import {StyleSheet} from 'react-native';
import {Clock, Flag, History, Pause, Play, RotateCcw} from '../../../components/icons';
import {Button, Flex, GradientBackground, IconButton, ThemedText} from '../../../components/ui';
import {
  completeJob,
  listOtherRunningJobs,
  pauseTimer,
  reopenJob,
  startTimer,
} from '../../../data/timer/timer';
import {useRuntime} from '../../../hooks/runtime';
import {useAction} from '../../../hooks/useAction';
import {useDialogs} from '../../../hooks/useDialogs';
import {useLocale} from '../../../hooks/useLocale';
import {colors, radius, space} from '../../../theme';
import type {Job, TimeEntry} from '../../../types/job';
import {joinPresent} from '../../../utils/text';
import {isRunning} from '../../../utils/workTime';
import {useStack} from '../../routes';
import ElapsedTime from './ElapsedTime';

interface Props {
  job: Job;
  entries: readonly TimeEntry[];
}

/** Start turns into Pause in place, so the buttons stay disabled for the length of a double tap. */
const DOUBLE_TAP_MS = 400;

const TimerCard: FC<Props> = ({job, entries}) => {
  const {t, format} = useLocale();
  const {repository} = useRuntime();
  const navigation = useStack();
  const {run} = useAction();
  const {showQuestion} = useDialogs(t);
  const runningEntry = entries.find(isRunning);
  const hasEntries = entries.length > 0;
  const isCompleted = job.status === 'completed';

  const [isDebouncing, setIsDebouncing] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsDebouncing(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timeout);
  }, [isDebouncing]);

  const handleStart = async (): Promise<void> => {
    const otherJobs = await listOtherRunningJobs(repository, job.id);
    let jobIdsToPause: string[] | null = [];
    if (otherJobs.length > 0) {
      const text = otherJobs
        .map(other => joinPresent([other.title, other.customerName]))
        .join('\n');
      jobIdsToPause = await showQuestion({icon: Clock, title: t('time.otherRunningTitle'), text}, [
        {value: [], label: t('time.runBoth')},
        {value: otherJobs.map(other => other.id), label: t('time.pauseOther'), variant: 'primary'},
      ]);
    }
    if (jobIdsToPause) {
      await startTimer(repository, job.id, jobIdsToPause);
    }
  };

  const handleFinish = async (): Promise<void> => {
    const isConfirmed = await showQuestion(
      {icon: Flag, title: t('time.finishTitle'), text: t('time.finishText')},
      [
        {value: false, label: t('common.cancel')},
        {value: true, label: t('time.finish'), variant: 'primary'},
      ],
    );
    if (isConfirmed) {
      await completeJob(repository, job.id);
    }
  };

  const getStateText = (): string => {
    if (runningEntry) {
      return format.span(runningEntry);
    }
    if (isCompleted) {
      return t('time.total');
    }
    return hasEntries ? t('time.paused') : t('time.notStarted');
  };

  const getMainAction = (): {label: string; icon: typeof Play; task(): Promise<unknown>} => {
    if (isCompleted) {
      return {label: t('job.reopen'), icon: RotateCcw, task: () => reopenJob(repository, job.id)};
    }
    if (runningEntry) {
      return {label: t('time.pause'), icon: Pause, task: () => pauseTimer(repository, job.id)};
    }
    return {label: hasEntries ? t('time.resume') : t('time.start'), icon: Play, task: handleStart};
  };
  const mainAction = getMainAction();
  const runMainAction = (): void => {
    setIsDebouncing(true);
    run(mainAction.task);
  };

  return (
    <Flex gap="md" style={styles.card}>
      <GradientBackground kind="timer" />
      <Flex row gap="sm">
        <Flex fill>
          <ThemedText variant="caption" color="white">
            {joinPresent([t('time.title'), getStateText()])}
          </ThemedText>
          <ElapsedTime variant="clock" entries={entries} />
        </Flex>
        <IconButton
          variant="ghost"
          icon={History}
          label={t('time.entries')}
          onPress={() => navigation.navigate('TimeEntries', {jobId: job.id})}
        />
      </Flex>
      <Flex row wrap gap="sm">
        <Button
          grow
          large
          variant="light"
          icon={mainAction.icon}
          label={mainAction.label}
          disabled={isDebouncing}
          onPress={runMainAction}
        />
        {hasEntries && !isCompleted && (
          <Button
            grow
            large
            variant="ghost"
            icon={Flag}
            label={t('time.finish')}
            disabled={isDebouncing}
            onPress={() => run(handleFinish)}
          />
        )}
      </Flex>
    </Flex>
  );
};

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.primary,
  },
});

export default TimerCard;
