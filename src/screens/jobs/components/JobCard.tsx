import {memo, type FC} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, Clock, Images, MapPin, TriangleAlert} from '../../../components/icons';
import {
  Badge,
  Flex,
  GradientBackground,
  IconButton,
  Panel,
  ThemedText,
  Touchable,
} from '../../../components/ui';
import type {JobSummary} from '../../../data/jobs/list';
import {useLocale} from '../../../hooks/useLocale';
import {colors, radius, size, space, statusTones} from '../../../theme';
import {joinPresent} from '../../../utils/text';
import {getLocalDate} from '../../../utils/timestamp';
import {getWorkedMinutes, isRunning} from '../../../utils/workTime';
import {useRuntime} from '../../../hooks/runtime';
import {useStack} from '../../routes';
import ElapsedTime from '../../timer/components/ElapsedTime';

interface Props {
  job: JobSummary;
}

const JobCard: FC<Props> = ({job}) => {
  const {t, format} = useLocale();
  const {repository} = useRuntime();
  const navigation = useStack();
  const {id: jobId, timeEntries, photoCount, openDefectCount} = job;
  const isTimerRunning = timeEntries.some(isRunning);

  return (
    <Flex style={styles.margin}>
      <Panel flush>
        <Touchable onPress={() => navigation.navigate('JobDetail', {jobId})} style={styles.content}>
          <Flex row gap="sm" style={styles.header}>
            <ThemedText variant="caption" color="secondary" numberOfLines={2}>
              {joinPresent([job.projectNumber, format.day(getLocalDate(job.createdAt))])}
            </ThemedText>
            <Badge tone={statusTones.job[job.status]} label={t(`jobStatus.${job.status}`)} />
          </Flex>
          <ThemedText variant="section" color="heading" numberOfLines={3}>
            {job.title}
          </ThemedText>
          <ThemedText numberOfLines={2}>{job.customerName}</ThemedText>
          {job.siteAddress !== null && (
            <Flex row gap="xs">
              <MapPin size={size.smallIcon} color={colors.secondary} />
              <ThemedText variant="caption" color="secondary" numberOfLines={2}>
                {job.siteAddress}
              </ThemedText>
            </Flex>
          )}
          <Flex row wrap gap="xs" style={styles.badges}>
            {timeEntries.length > 0 && !isTimerRunning && (
              <Badge
                tone="grey"
                icon={Clock}
                label={format.duration(getWorkedMinutes(timeEntries, repository.now()))}
              />
            )}
            <Badge tone="grey" icon={Images} label={t('photos.count', {count: photoCount})} />
            {openDefectCount > 0 && (
              <Badge
                tone="amber"
                icon={TriangleAlert}
                label={t('defects.openCount', {count: openDefectCount})}
              />
            )}
          </Flex>
        </Touchable>
        {isTimerRunning && (
          <Flex row gap="md" style={styles.timer}>
            <GradientBackground kind="timer" />
            <Flex fill>
              <ThemedText variant="caption" color="white">
                {t('jobs.timerRunning')}
              </ThemedText>
              <ElapsedTime variant="display" entries={timeEntries} />
            </Flex>
            <IconButton
              large
              variant="light"
              icon={Camera}
              label={t('jobs.takePhotoFor', {title: job.title})}
              onPress={() => navigation.navigate('Camera', {jobId})}
            />
          </Flex>
        )}
      </Panel>
    </Flex>
  );
};

const styles = StyleSheet.create({
  margin: {paddingHorizontal: space.lg, paddingBottom: space.md},
  content: {padding: space.lg, paddingTop: space.md, gap: space.xs},
  header: {justifyContent: 'space-between'},
  badges: {marginTop: space.xs},
  timer: {
    margin: space.xs,
    marginTop: 0,
    padding: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.button,
    overflow: 'hidden',
    backgroundColor: colors.primary,
  },
});

export default memo(JobCard);
