import type {FC} from 'react';
import {Badge, DescriptionList, Flex, Panel, ThemedText, ValueRow} from '../../../components/ui';
import type {Locale} from '../../../i18n/locale';
import {statusTones} from '../../../theme';
import type {JobRecords} from '../../../types/jobRecords';
import {sortDefects} from '../../../utils/defectOrder';
import {joinPresent} from '../../../utils/text';
import type {Timestamp} from '../../../utils/timestamp';
import {getWorkedMinutes, groupEntriesByDay} from '../../../utils/workTime';

interface Props {
  locale: Locale;
  records: JobRecords;
  now: Timestamp;
}

const JobSummary: FC<Props> = ({locale: {t, format, readingNames}, records, now}) => {
  const {job, timeEntries, photos, defects, readings, materials} = records;
  const openDefects = sortDefects(defects).filter(defect => defect.status === 'open');

  return (
    <>
      <Panel title={job.title}>
        <DescriptionList
          items={[
            {label: t('job.customer'), value: job.customerName},
            {label: t('job.projectNumber'), value: job.projectNumber},
            {label: t('job.site'), value: job.siteAddress},
          ]}
        />
        <DescriptionList
          items={[
            {
              label: t('photos.title'),
              value: String(photos.filter(photo => photo.inReport).length),
            },
            {label: t('defects.title'), value: String(defects.length)},
            {label: t('readings.title'), value: String(readings.length)},
            {label: t('materials.title'), value: String(materials.length)},
          ]}
        />
      </Panel>
      {job.workDone !== null && (
        <Panel title={t('job.workDone')}>
          <ThemedText>{job.workDone}</ThemedText>
        </Panel>
      )}
      <Panel>
        <ValueRow
          variant="section"
          label={t('time.title')}
          value={format.duration(getWorkedMinutes(timeEntries, now))}
        />
        {groupEntriesByDay(timeEntries).map(([date, entries]) => (
          <ValueRow
            key={date}
            variant="body"
            label={format.day(date)}
            value={format.duration(getWorkedMinutes(entries, now))}
            detail={entries
              .map(entry => joinPresent([format.span(entry), entry.edited && t('time.edited')]))
              .join('\n')}
          />
        ))}
      </Panel>
      <Panel title={t('defects.openTitle')}>
        {openDefects.length === 0 && (
          <ThemedText color="secondary">{t('customer.noOpenDefects')}</ThemedText>
        )}
        {openDefects.map(({id, title, description, severity}) => (
          <Flex key={id} gap="xs">
            <Flex row wrap gap="sm">
              <Badge tone={statusTones.severity[severity]} label={t(`severities.${severity}`)} />
              <ThemedText variant="strong" color="heading">
                {title}
              </ThemedText>
            </Flex>
            {description !== '' && <ThemedText color="secondary">{description}</ThemedText>}
          </Flex>
        ))}
      </Panel>
      {materials.length > 0 && (
        <Panel title={t('materials.title')}>
          {materials.map(material => (
            <ValueRow
              key={material.id}
              label={material.name}
              value={format.quantity(material)}
              detail={material.partNumber}
            />
          ))}
        </Panel>
      )}
      {readings.length > 0 && (
        <Panel title={t('readings.title')}>
          {readings.map(reading => (
            <ValueRow
              key={reading.id}
              label={readingNames.toText(reading.name)}
              value={format.reading(reading)}
              detail={reading.note}
            />
          ))}
        </Panel>
      )}
    </>
  );
};

export default JobSummary;
