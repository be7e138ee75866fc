import {joinPresent} from '../../utils/text';
import {getLocalDate} from '../../utils/timestamp';
import type {Row} from '../model';
import {
  COLUMN_SHARES,
  createCell,
  createGap,
  createParagraph,
  createSection,
  createText,
  type Stack,
} from '../parts';
import type {ReportSource} from '../source';

const buildField = (label: string, value: string | null): Stack =>
  value ? [createGap(6), createText(label, 'label'), createText(value)] : [];

export const buildKeyData = ({
  locale: {t, format},
  records: {job},
  technicianName,
  now,
}: ReportSource): Row[] => {
  const nameAndPhone = joinPresent([job.contactName, job.contactPhone]);
  const dateAndStatus = joinPresent([format.day(getLocalDate(now)), t(`jobStatus.${job.status}`)]);
  const customerFields = [
    ...buildField(t('job.customer'), job.customerName),
    ...buildField(t('job.site'), job.siteAddress),
    ...buildField(t('job.contact'), joinPresent([nameAndPhone, job.contactEmail], '\n')),
  ];
  const companyFields = [
    ...buildField(t('job.projectNumber'), job.projectNumber),
    ...buildField(t('report.dateAndStatus'), dateAndStatus),
    ...buildField(t('roles.technician'), technicianName),
  ];
  const cells = [
    createCell(COLUMN_SHARES.subject, customerFields),
    createCell(1 - COLUMN_SHARES.subject, companyFields),
  ];
  return [createParagraph([createText(job.title, 'title')]), {cells, above: 2, below: 0}];
};

export const buildWorkDoneSection = ({locale: {t}, records: {job}}: ReportSource): Row[] =>
  createSection(
    t('job.workDone'),
    job.workDone ? [createParagraph([createText(job.workDone)])] : [],
  );
