import {SIGNATURE_SIZE} from '../../types/report';
import {getLocalDate} from '../../utils/timestamp';
import {joinPresent} from '../../utils/text';
import {groupEntriesByDay, getWorkedMinutes} from '../../utils/workTime';
import {PAGE, type Row} from '../model';
import {cell, gap, grid, image, paragraph, section, table, text, type Stack} from '../parts';
import type {ReportSource} from '../source';

const LOGO_ROOM = {width: 170, height: 48};
const SIGNATURE_ROOM = {width: 200, height: 84};

export const pageHeader = (
  {locale: {t}, type, logo, companyName}: ReportSource,
  page: number,
  pageCount: number,
): Row => {
  const mark = logo && image(logo.path, logo, LOGO_ROOM);
  const logoShare = mark ? (mark.width + PAGE.columnGap) / PAGE.width : 0;
  return {
    cells: [
      ...(mark ? [cell(logoShare, [mark])] : []),
      cell(0.68 - logoShare, [
        gap(mark ? Math.max(0, Math.round(mark.height / 2) - 11) : 0),
        text(companyName, 'heading'),
      ]),
      cell(
        0.32,
        [
          text(t(`reportTypes.${type}`), 'strong'),
          text(t('report.page', {page, total: pageCount}), 'note'),
        ],
        'right',
      ),
    ],
    above: 0,
    below: 8,
    rule: 'rule',
  };
};

export const keyData = ({
  locale: {t, format},
  records: {job},
  technicianName,
  now,
}: ReportSource): Row[] => {
  const facts = [
    [t('job.customer'), job.customerName],
    [t('job.site'), job.siteAddress],
    [t('job.contact'), joinPresent([job.contactName, job.contactPhone, job.contactEmail], '\n')],
    [t('job.projectNumber'), job.projectNumber],
    [t('roles.technician'), technicianName],
    [
      t('report.dateAndStatus'),
      joinPresent([format.day(getLocalDate(now)), t(`jobStatus.${job.status}`)]),
    ],
  ].filter(([, value]) => value);
  return [
    paragraph([text(job.title, 'title')]),
    ...grid(
      3,
      facts.map(([label, value]) => [text(label, 'label'), text(value)]),
      8,
    ),
  ];
};

export const workDone = ({locale: {t}, records: {job}}: ReportSource): Row[] =>
  section(t('job.workDone'), job.workDone ? [paragraph([text(job.workDone)])] : []);

export const totalTime = ({
  locale: {t, format},
  records: {timeEntries},
  now,
}: ReportSource): Row[] => {
  const days = groupEntriesByDay(timeEntries).map(([day]) => format.day(day));
  const remark = timeEntries.some(entry => entry.edited) && t('report.someTimeEdited');
  const cells = [
    cell(0.7, [
      text(days.length > 2 ? `${days[0]} – ${days[days.length - 1]}` : days.join(', ')),
      text(remark, 'note'),
    ]),
    cell(0.3, [text(format.duration(getWorkedMinutes(timeEntries, now)), 'strong')], 'right'),
  ];
  return section(t('time.title'), days.length > 0 ? [{cells, above: 6, below: 0}] : []);
};

export const timeByDay = ({
  locale: {t, format},
  records: {timeEntries},
  now,
}: ReportSource): Row[] => {
  const days = groupEntriesByDay(timeEntries);
  const rows = days.flatMap(([day, entries]): Stack[][] => [
    ...entries.map((entry, index) => [
      [index === 0 && text(format.day(day))],
      [text(joinPresent([format.span(entry), entry.edited && t('time.edited')]))],
      [text(format.duration(getWorkedMinutes([entry], now)))],
    ]),
    ...(days.length > 1 && entries.length > 1
      ? [
          [
            [],
            [text(t('report.dayTotal'), 'label')],
            [text(format.duration(getWorkedMinutes(entries, now)), 'label')],
          ],
        ]
      : []),
  ]);
  const total = [
    [text(t('time.total'), 'strong')],
    [],
    [text(format.duration(getWorkedMinutes(timeEntries, now)), 'strong')],
  ];
  const columns = [
    {title: t('report.date'), share: 0.25},
    {title: t('report.fromTo'), share: 0.55},
    {title: t('report.duration'), share: 0.2, align: 'right' as const},
  ];
  return section(t('time.title'), table(columns, rows.length > 0 ? [...rows, total] : []));
};

export const signatures = ({locale: {t, format}, records, contentHash}: ReportSource): Row[] => {
  const stacks = records.signatures.map(
    (signed): Stack => [
      image(signed.imagePath, SIGNATURE_SIZE, SIGNATURE_ROOM),
      {kind: 'line', height: 4},
      text(signed.signerName, 'strong'),
      text(joinPresent([t(`roles.${signed.role}`), format.moment(signed.signedAt)]), 'note'),
      text(signed.contentHash !== contentHash && t('signatures.changed'), 'alert'),
    ],
  );
  const statement = {...paragraph([text(t('customer.statement'))]), keepWithNext: true};
  return section(
    t('signatures.title'),
    stacks.length > 0 ? [statement, ...grid(2, stacks, 4)] : [],
  );
};
