import type {JobRecords} from '../types/jobRecords';
import type {Photo} from '../types/photo';
import type {ReportType} from '../types/report';
import {joinPresent} from '../utils/text';
import type {ReportDocument, Row} from './model';
import {createParagraph, createText} from './parts';
import {
  buildAllDefectsSection,
  buildDefectPhotoSections,
  buildMaterialsSection,
  buildOpenDefectsSection,
  buildReadingsSection,
} from './sections/findings';
import {buildPageHeader} from './sections/header';
import {buildKeyData, buildWorkDoneSection} from './sections/job';
import {buildAllPhotosSection, buildPhotoCategorySections} from './sections/photos';
import {buildSignaturesSection} from './sections/signatures';
import {buildTimeByDaySection, buildTotalTimeSection} from './sections/workTime';
import type {ReportSource} from './source';

const SECTION_BUILDERS: Record<ReportType, ((source: ReportSource) => Row[])[]> = {
  full: [
    buildWorkDoneSection,
    buildTimeByDaySection,
    buildAllDefectsSection,
    buildReadingsSection,
    buildMaterialsSection,
    buildAllPhotosSection,
    buildSignaturesSection,
  ],
  workRecord: [
    buildWorkDoneSection,
    buildTimeByDaySection,
    buildMaterialsSection,
    buildSignaturesSection,
  ],
  photos: [buildPhotoCategorySections],
  defects: [buildDefectPhotoSections],
  service: [
    buildWorkDoneSection,
    buildTotalTimeSection,
    buildReadingsSection,
    buildMaterialsSection,
    buildOpenDefectsSection,
    buildSignaturesSection,
  ],
};

export const selectPrintedPhotos = ({photos, defects}: JobRecords, type: ReportType): Photo[] => {
  const linked = new Set(defects.flatMap(defect => defect.photoIds));
  const printsAll = type === 'full' || type === 'photos';
  return photos.filter(
    photo => photo.inReport && (printsAll || (type === 'defects' && linked.has(photo.id))),
  );
};

export const buildDocument = (unfilteredSource: ReportSource): ReportDocument => {
  const {type, records, locale} = unfilteredSource;
  const photos = selectPrintedPhotos(records, type);
  const source = {...unfilteredSource, records: {...records, photos}};
  const sectionRows = SECTION_BUILDERS[type].flatMap(buildSection => buildSection(source));
  const emptyNotice = createParagraph([createText(locale.t('report.nothing'))], 24);
  return {
    title: joinPresent([locale.t(`reportTypes.${type}`), records.job.title], ' – '),
    header: (pageNumber, pageCount) => buildPageHeader(source, pageNumber, pageCount),
    rows: [...buildKeyData(source), ...(sectionRows.length > 0 ? sectionRows : [emptyNotice])],
  };
};
