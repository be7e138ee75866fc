import type {Defect, DefectStatus} from '../../types/findings';
import type {Photo} from '../../types/photo';
import {sortDefects} from '../../utils/defectOrder';
import {getLocalDate} from '../../utils/timestamp';
import type {Item, Row} from '../model';
import {cell, section, table, text, type Stack} from '../parts';
import type {ReportSource} from '../source';
import {photoRows} from './photos';

const SHARES = {defect: 0.6, severity: 0.19, status: 0.21};

const photosWithIds = ({records}: ReportSource, ids: readonly (string | null)[]): Photo[] =>
  records.photos.filter(photo => ids.includes(photo.id));

/** Only the full report prints every photo, so only there is a reference of use. */
const photoReference = (source: ReportSource, ids: readonly (string | null)[]): Item | null => {
  const names = photosWithIds(source, ids).map(({number}) =>
    source.locale.t('report.photoNumber', {number}),
  );
  return text(source.type === 'full' && names.join(', '), 'note');
};

const defectStacks = (source: ReportSource, defect: Defect): [Stack, Stack, Stack] => {
  const {t, format} = source.locale;
  const isUrgent = defect.status === 'open' && defect.severity === 'critical';
  return [
    [
      text(defect.title, 'strong'),
      text(defect.description),
      photoReference(source, defect.photoIds),
    ],
    [text(t(`severities.${defect.severity}`), isUrgent ? 'alert' : 'body')],
    [
      text(t(`defectStatus.${defect.status}`), defect.status === 'open' ? 'strong' : 'body'),
      text(defect.resolvedAt && format.day(getLocalDate(defect.resolvedAt)), 'note'),
    ],
  ];
};

const defectTable = (source: ReportSource, defects: readonly Defect[]): Row[] => {
  const {t} = source.locale;
  return table(
    [
      {title: t('categories.defect'), share: SHARES.defect},
      {title: t('defects.severity'), share: SHARES.severity},
      {title: t('common.status'), share: SHARES.status},
    ],
    defects.map(defect => defectStacks(source, defect)),
  );
};

const withStatus = ({records}: ReportSource, status: DefectStatus): Defect[] =>
  sortDefects(records.defects).filter(defect => defect.status === status);

export const allDefects = (source: ReportSource): Row[] =>
  section(
    source.locale.t('defects.title'),
    defectTable(source, sortDefects(source.records.defects)),
  );

export const openDefects = (source: ReportSource): Row[] =>
  section(source.locale.t('defects.openTitle'), defectTable(source, withStatus(source, 'open')));

const defectWithPhotos = (source: ReportSource, defect: Defect): Row[] => {
  const {t} = source.locale;
  const [about, severity, status] = defectStacks(source, defect);
  const photos = photoRows(photosWithIds(source, defect.photoIds), source.locale);
  const cells = [
    cell(SHARES.defect, about),
    cell(SHARES.severity, [text(t('defects.severity'), 'label'), ...severity]),
    cell(SHARES.status, [text(t('common.status'), 'label'), ...status]),
  ];
  const rows: Row[] = [{cells, above: 8, below: 0, keepWithNext: photos.length > 0}, ...photos];
  return rows.map((row, index) =>
    index === rows.length - 1 ? {...row, below: 8, rule: 'rule'} : row,
  );
};

export const defectsWithPhotos = (source: ReportSource): Row[] => {
  const rowsOf = (status: DefectStatus): Row[] =>
    withStatus(source, status).flatMap(defect => defectWithPhotos(source, defect));
  return [
    ...section(source.locale.t('defects.openTitle'), rowsOf('open')),
    ...section(source.locale.t('defects.resolvedTitle'), rowsOf('resolved')),
  ];
};

export const readings = (source: ReportSource): Row[] => {
  const {t, format, readingNames} = source.locale;
  const columns = [
    {title: t('readings.name'), share: 0.48},
    {title: t('report.time'), share: 0.28},
    {title: t('readings.value'), share: 0.24, align: 'right' as const},
  ];
  const rows = source.records.readings.map(reading => [
    [
      text(readingNames.toText(reading.name)),
      text(reading.note, 'note'),
      photoReference(source, [reading.photoId]),
    ],
    [text(format.moment(reading.recordedAt))],
    [text(format.reading(reading), 'strong')],
  ]);
  return section(t('readings.title'), table(columns, rows));
};

export const materials = ({locale: {t, format}, records}: ReportSource): Row[] => {
  const columns = [
    {title: t('materials.name'), share: 0.48},
    {title: t('materials.partNumber'), share: 0.28},
    {title: t('materials.quantity'), share: 0.24, align: 'right' as const},
  ];
  const rows = records.materials.map(material => [
    [text(material.name)],
    [text(material.partNumber)],
    [text(format.quantity(material), 'strong')],
  ]);
  return section(t('materials.title'), table(columns, rows));
};
