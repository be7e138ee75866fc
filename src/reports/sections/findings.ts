import type {Defect, DefectStatus} from '../../types/findings';
import type {Photo} from '../../types/photo';
import {sortDefects} from '../../utils/defectOrder';
import {joinPresent} from '../../utils/text';
import {getLocalDate} from '../../utils/timestamp';
import type {Row} from '../model';
import {createSection, createTable, createTableRow, createText} from '../parts';
import type {ReportSource} from '../source';
import {buildPhotoRows} from './photoGrid';

const selectPhotos = ({records}: ReportSource, photoIds: readonly (string | null)[]): Photo[] =>
  records.photos.filter(photo => photoIds.includes(photo.id));

const selectDefects = ({records}: ReportSource, status: DefectStatus): Defect[] =>
  sortDefects(records.defects).filter(defect => defect.status === status);

/** Null except in the full report, the only type with a photo section to refer to. */
const formatPhotoReferences = (
  source: ReportSource,
  photoIds: readonly (string | null)[],
): string | null => {
  if (source.type !== 'full') {
    return null;
  }
  return selectPhotos(source, photoIds)
    .map(({number}) => source.locale.t('report.photoNumber', {number}))
    .join(', ');
};

const buildDefectRow = (source: ReportSource, defect: Defect): Row => {
  const {t, format} = source.locale;
  const isOpen = defect.status === 'open';
  const isUrgent = isOpen && defect.severity === 'critical';
  return createTableRow({
    subject: [
      createText(defect.title, 'strong'),
      createText(defect.description),
      createText(formatPhotoReferences(source, defect.photoIds), 'note'),
    ],
    detail: [createText(t(`severities.${defect.severity}`), isUrgent ? 'alert' : 'body')],
    value: [
      createText(t(`defectStatus.${defect.status}`), isOpen ? 'strong' : 'body'),
      createText(defect.resolvedAt && format.day(getLocalDate(defect.resolvedAt)), 'note'),
    ],
  });
};

/** The defect's row followed by its photos, with one rule below them all. */
const buildDefectWithPhotos = (source: ReportSource, defect: Defect): Row[] => {
  const photoRows = buildPhotoRows({photos: selectPhotos(source, defect.photoIds)}, source.locale);
  const {cells} = buildDefectRow(source, defect);
  const rows: Row[] = [
    {cells, above: 8, below: 0, keepWithNext: photoRows.length > 0},
    ...photoRows,
  ];
  return rows.map((row, index) =>
    index === rows.length - 1 ? {...row, below: 10, rule: 'rule'} : row,
  );
};

const buildDefectTable = ({locale: {t}}: ReportSource, rows: readonly Row[]): Row[] =>
  createTable(
    {subject: t('categories.defect'), detail: t('defects.severity'), value: t('common.status')},
    rows,
  );

export const buildAllDefectsSection = (source: ReportSource): Row[] => {
  const rows = sortDefects(source.records.defects).map(defect => buildDefectRow(source, defect));
  return createSection(source.locale.t('defects.title'), buildDefectTable(source, rows));
};

export const buildOpenDefectsSection = (source: ReportSource): Row[] => {
  const rows = selectDefects(source, 'open').map(defect => buildDefectRow(source, defect));
  return createSection(source.locale.t('defects.openTitle'), buildDefectTable(source, rows));
};

export const buildDefectPhotoSections = (source: ReportSource): Row[] => {
  const buildTable = (status: DefectStatus): Row[] =>
    buildDefectTable(
      source,
      selectDefects(source, status).flatMap(defect => buildDefectWithPhotos(source, defect)),
    );
  return [
    ...createSection(source.locale.t('defects.openTitle'), buildTable('open')),
    ...createSection(source.locale.t('defects.resolvedTitle'), buildTable('resolved')),
  ];
};

export const buildReadingsSection = (source: ReportSource): Row[] => {
  const {t, format, readingNames} = source.locale;
  const titles = {
    subject: t('readings.name'),
    detail: t('report.time'),
    value: t('readings.value'),
  };
  const rows = source.records.readings.map(reading =>
    createTableRow({
      subject: [
        createText(readingNames.toText(reading.name)),
        createText(
          joinPresent([reading.note, formatPhotoReferences(source, [reading.photoId])]),
          'note',
        ),
      ],
      detail: [createText(format.moment(reading.recordedAt))],
      value: [createText(format.reading(reading), 'strong')],
    }),
  );
  return createSection(t('readings.title'), createTable(titles, rows));
};

export const buildMaterialsSection = ({locale: {t, format}, records}: ReportSource): Row[] => {
  const titles = {
    subject: t('materials.name'),
    detail: t('materials.partNumber'),
    value: t('materials.quantity'),
  };
  const rows = records.materials.map(material =>
    createTableRow({
      subject: [createText(material.name)],
      detail: [createText(material.partNumber)],
      value: [createText(format.quantity(material), 'strong')],
    }),
  );
  return createSection(t('materials.title'), createTable(titles, rows));
};
