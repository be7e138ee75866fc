import type {TimeEntry} from '../../types/job';
import {joinPresent} from '../../utils/text';
import type {LocalDate} from '../../utils/timestamp';
import {getWorkedMinutes, groupEntriesByDay} from '../../utils/workTime';
import type {Row} from '../model';
import {createSection, createTable, createTableRow, createText, type Stack} from '../parts';
import type {ReportSource} from '../source';

const formatDuration = ({locale, now}: ReportSource, entries: readonly TimeEntry[]): string =>
  locale.format.duration(getWorkedMinutes(entries, now));

const buildTotalRow = (source: ReportSource, subject: Stack): Row =>
  createTableRow({
    subject,
    detail: [createText(source.locale.t('time.total'), 'strong')],
    value: [createText(formatDuration(source, source.records.timeEntries), 'strong')],
  });

const buildDayRows = (
  source: ReportSource,
  day: LocalDate,
  entries: readonly TimeEntry[],
): Row[] => {
  const {t, format} = source.locale;
  const entryRows = entries.map((entry, index) =>
    createTableRow({
      subject: [index === 0 && createText(format.longDay(day))],
      detail: [createText(joinPresent([format.span(entry), entry.edited && t('time.edited')]))],
      value: [createText(formatDuration(source, [entry]))],
    }),
  );
  const isOnlyDay = entries.length === source.records.timeEntries.length;
  if (isOnlyDay || entries.length === 1) {
    return entryRows;
  }
  const subtotalRow = createTableRow({
    subject: [],
    detail: [createText(t('report.dayTotal'), 'label')],
    value: [createText(formatDuration(source, entries), 'label')],
  });
  return [...entryRows, subtotalRow];
};

export const buildTimeByDaySection = (source: ReportSource): Row[] => {
  const {t} = source.locale;
  const days = groupEntriesByDay(source.records.timeEntries);
  if (days.length === 0) {
    return [];
  }
  const titles = {
    subject: t('report.date'),
    detail: t('report.fromTo'),
    value: t('report.duration'),
  };
  const dayRows = days.flatMap(([day, entries]) => buildDayRows(source, day, entries));
  return createSection(
    t('time.title'),
    createTable(titles, [...dayRows, buildTotalRow(source, [])]),
  );
};

export const buildTotalTimeSection = (source: ReportSource): Row[] => {
  const {t, format} = source.locale;
  const {timeEntries} = source.records;
  const days = groupEntriesByDay(timeEntries).map(([day]) => format.day(day));
  if (days.length === 0) {
    return [];
  }
  const {cells} = buildTotalRow(source, [
    createText(days.length > 2 ? `${days[0]} – ${days[days.length - 1]}` : days.join(', ')),
    timeEntries.some(entry => entry.edited) && createText(t('report.someTimeEdited'), 'note'),
  ]);
  return createSection(t('time.title'), [{cells, above: 6, below: 0}]);
};
