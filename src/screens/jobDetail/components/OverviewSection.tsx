import type {FC} from 'react';
import {Lock, Mail, Phone, Sparkles, Wrench} from '../../../components/icons';
import {
  Badge,
  DescriptionList,
  Flex,
  ListRow,
  Panel,
  RowPanel,
  ThemedText,
} from '../../../components/ui';
import type {JobOverview} from '../../../data/jobs/records';
import {useRuntime} from '../../../hooks/runtime';
import {useAction} from '../../../hooks/useAction';
import {useAssistantAccess} from '../../../hooks/useAssistantSupport';
import {useLocale, useReportLocale} from '../../../hooks/useLocale';
import {statusTones} from '../../../theme';
import {getLocalDate} from '../../../utils/timestamp';
import {useStack} from '../../routes';
import TimerCard from '../../timer/components/TimerCard';
import {toMailUrl, toPhoneUrl} from '../contactUrls';
import ContactLink from './ContactLink';

/** A longer title is set smaller, so that the timer stays visible without scrolling. */
const MAX_DISPLAY_TITLE_LENGTH = 40;

const OverviewSection: FC<{overview: JobOverview}> = ({overview: {job, timeEntries}}) => {
  const locale = useLocale();
  const {t, format} = locale;
  const {share} = useRuntime().services;
  const navigation = useStack();
  const {run} = useAction();
  const canAsk = useAssistantAccess(locale);
  const canDraft = useAssistantAccess(useReportLocale(job));
  const {id: jobId, contactPhone, contactEmail} = job;

  return (
    <>
      <Flex gap="xs">
        <ThemedText
          variant={job.title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
          color="heading"
          role="heading">
          {job.title}
        </ThemedText>
        <Flex row wrap gap="sm">
          <Badge tone={statusTones.job[job.status]} label={t(`jobStatus.${job.status}`)} />
          <ThemedText variant="caption" color="secondary">{`${t('job.created')} ${format.day(
            getLocalDate(job.createdAt),
          )}`}</ThemedText>
        </Flex>
      </Flex>
      <TimerCard job={job} entries={timeEntries} />
      <Panel>
        <DescriptionList
          items={[
            {label: t('job.customer'), value: job.customerName},
            {label: t('job.projectNumber'), value: job.projectNumber},
            {label: t('job.site'), value: job.siteAddress},
            {label: t('job.contact'), value: job.contactName},
          ]}
        />
        {contactPhone !== null && (
          <ContactLink
            icon={Phone}
            text={contactPhone}
            accessibilityLabel={t('job.call', {number: contactPhone})}
            onPress={() => run(() => share.openLink(toPhoneUrl(contactPhone)))}
          />
        )}
        {contactEmail !== null && (
          <ContactLink
            icon={Mail}
            text={contactEmail}
            accessibilityLabel={t('job.mail', {address: contactEmail})}
            onPress={() => run(() => share.openLink(toMailUrl(contactEmail)))}
          />
        )}
      </Panel>
      <RowPanel>
        <ListRow
          icon={Wrench}
          title={t('job.workDone')}
          detail={job.workDone ? null : t('job.workDoneEmpty')}
          onPress={() => navigation.navigate('WorkDone', {jobId})}>
          {job.workDone !== null && <ThemedText numberOfLines={12}>{job.workDone}</ThemedText>}
        </ListRow>
        {job.notes !== null && (
          <ListRow
            icon={Lock}
            title={t('job.notes')}
            onPress={() => navigation.navigate('EditJob', {jobId})}>
            <ThemedText numberOfLines={12}>{job.notes}</ThemedText>
          </ListRow>
        )}
        {(canAsk || canDraft) && (
          <ListRow
            icon={Sparkles}
            title={t('assistant.title')}
            onPress={() => navigation.navigate('Assistant', {jobId})}
          />
        )}
      </RowPanel>
    </>
  );
};

export default OverviewSection;
