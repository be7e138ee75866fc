import type {JobRecords} from '../types/jobRecords';
import type {Photo} from '../types/photo';
import type {ReportType} from '../types/report';
import {joinPresent} from '../utils/text';
import type {ReportDocument, Row} from './model';
import {paragraph, text} from './parts';
import {allDefects, defectsWithPhotos, materials, openDefects, readings} from './sections/findings';
import {keyData, pageHeader, signatures, timeByDay, totalTime, workDone} from './sections/job';
import {allPhotos, photosByCategory} from './sections/photos';
import type {ReportSource} from './source';

const SECTIONS: Record<ReportType, ((source: ReportSource) => Row[])[]> = {
  full: [workDone, timeByDay, allDefects, readings, materials, allPhotos, signatures],
  workRecord: [workDone, timeByDay, materials, signatures],
  photos: [photosByCategory],
  defects: [defectsWithPhotos],
  service: [workDone, totalTime, readings, materials, openDefects, signatures],
};

export const selectPrintedPhotos = ({photos, defects}: JobRecords, type: ReportType): Photo[] => {
  const linked = new Set(defects.flatMap(defect => defect.photoIds));
  const printsAll = type === 'full' || type === 'photos';
  return photos.filter(
    photo => photo.inReport && (printsAll || (type === 'defects' && linked.has(photo.id))),
  );
};

export const buildDocument = (whole: ReportSource): ReportDocument => {
  const {type, records, locale} = whole;
  const source = {...whole, records: {...records, photos: selectPrintedPhotos(records, type)}};
  const body = SECTIONS[type].flatMap(build => build(source));
  return {
    title: joinPresent([locale.t(`reportTypes.${type}`), records.job.title], ' – '),
    header: (page, pageCount) => pageHeader(source, page, pageCount),
    rows: [
      ...keyData(source),
      ...(body.length > 0 ? body : [paragraph([text(locale.t('report.nothing'))], 24)]),
    ],
  };
};
