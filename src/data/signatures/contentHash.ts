import type {JobRecords} from '../../types/jobRecords';
import {getLocalDate, toEpochMinute} from '../../utils/timestamp';
import type {Repository} from '../repository';

/**
 * All that a report can print of a job, as one text. It holds no ids and no
 * order of creation, so undoing an edit by entering the same again restores it.
 * Stored signatures rest on this exact text: it is a stored format.
 */
export const serializePrintableContent = ({job, ...records}: JobRecords): string => {
  const photos = records.photos.filter(photo => photo.inReport);
  const numbers = new Map(photos.map(photo => [photo.id, photo.number]));
  const numberOf = (id: string | null): number | null => numbers.get(id ?? '') ?? null;
  const anyOrder = (rows: unknown[][]): string[] => rows.map(row => JSON.stringify(row)).sort();

  return JSON.stringify([
    [job.title, job.customerName, job.siteAddress, job.projectNumber, job.workDone],
    [job.contactName, job.contactPhone, job.contactEmail],
    anyOrder(
      records.timeEntries.map(e => [
        toEpochMinute(e.startedAt),
        e.endedAt && toEpochMinute(e.endedAt),
      ]),
    ),
    anyOrder(
      photos.map(p => [
        [p.number, p.sha256, p.category, p.comment, p.takenAt ?? p.addedAt],
        [p.latitude?.toFixed(5), p.longitude?.toFixed(5), numberOf(p.beforePhotoId), p.markup],
      ]),
    ),
    anyOrder(
      records.defects.map(d => [
        [d.title, d.description, d.severity, d.status, d.resolvedAt && getLocalDate(d.resolvedAt)],
        d.photoIds.map(numberOf).filter(Boolean),
      ]),
    ),
    anyOrder(
      records.readings.map(r => [
        r.name,
        r.bound,
        r.value.toFixed(r.decimals),
        r.unit,
        r.note,
        numberOf(r.photoId),
      ]),
    ),
    anyOrder(
      records.materials.map(m => [m.name, m.partNumber, m.quantity.toFixed(m.decimals), m.unit]),
    ),
  ]);
};

export const hashContent = (repository: Repository, records: JobRecords): Promise<string> =>
  repository.services.hash.ofText(serializePrintableContent(records));
