import type {Locale} from '../i18n/locale';
import type {JobRecords} from '../types/jobRecords';
import {sortDefects} from '../utils/defectOrder';
import type {Timestamp} from '../utils/timestamp';
import {truncateText, joinPresent} from '../utils/text';
import {getWorkedMinutes} from '../utils/workTime';

type Part = [label: string, text: string | null];

/** The phone's model takes about 4,000 tokens for question and answer together. */
export const JOB_TEXT_LIMIT = 6000;

/** Short parts stay whole, and the long ones share what room is left. */
const fitParts = (parts: readonly string[]): string[] => {
  const lengths = parts.map(part => part.length + 1).sort((a, b) => a - b);
  let room = JOB_TEXT_LIMIT;
  for (const [index, length] of lengths.entries()) {
    const share = Math.floor(room / (lengths.length - index));
    if (length > share) {
      return parts.map(part => truncateText(part, share - 1));
    }
    room -= length;
  }
  return [...parts];
};

/** What a report would print of a job, as plain text for the assistant. */
export const serializeJobAsText = (
  {job, ...records}: JobRecords,
  {t, format, readingNames}: Locale,
  now: Timestamp,
  more: readonly Part[] = [],
): string => {
  const list = (rows: (string | null)[][]): string =>
    rows.map(row => `\n- ${joinPresent(row, ', ')}`).join('');
  const parts: Part[] = [
    [t('job.title'), job.title],
    [t('job.customer'), job.customerName],
    [t('job.site'), job.siteAddress],
    [t('job.contact'), joinPresent([job.contactName, job.contactPhone], ', ')],
    [
      t('time.title'),
      records.timeEntries.length > 0
        ? format.duration(getWorkedMinutes(records.timeEntries, now))
        : null,
    ],
    [t('job.workDone'), job.workDone],
    [
      t('defects.title'),
      list(
        sortDefects(records.defects).map(d => [
          d.title,
          t(`severities.${d.severity}`),
          t(`defectStatus.${d.status}`),
          d.description,
        ]),
      ),
    ],
    [
      t('readings.title'),
      list(records.readings.map(r => [readingNames.toText(r.name), format.reading(r), r.note])),
    ],
    [
      t('materials.title'),
      list(records.materials.map(m => [m.name, m.partNumber, format.quantity(m)])),
    ],
    [
      t('photos.title'),
      list(
        records.photos
          .filter(p => p.inReport && p.comment)
          .map(p => [t(`categories.${p.category}`), p.comment]),
      ),
    ],
    ...more,
  ];
  return fitParts(
    parts.filter(([, text]) => text).map(([label, text]) => `${label}: ${text}`),
  ).join('\n');
};
