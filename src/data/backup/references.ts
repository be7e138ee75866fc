import {isPresent} from '../../utils/collections';
import {toEpochMs} from '../../utils/timestamp';
import {isRunning} from '../../utils/workTime';
import {listFilePaths, type JobEntry} from './format';

/**
 * Whether a job's records agree with each other, so that the database will take
 * them. `taken` gathers the ids and paths of the backup's jobs so far.
 */
export const isConsistent = (jobId: string, entry: JobEntry, taken: Set<string>): boolean => {
  const {job, files, ...lists} = entry;
  const children = Object.values(lists).flat();
  const paths = listFilePaths(entry);
  const photoIds = new Set(entry.photos.map(photo => photo.id));
  const linked = [
    ...entry.photos.map(photo => photo.beforePhotoId),
    ...entry.readings.map(reading => reading.photoId),
    ...entry.defects.flatMap(defect => defect.photoIds),
  ];
  const claim = (key: string): boolean => !taken.has(key) && Boolean(taken.add(key));

  return (
    job.id === jobId &&
    children.every(child => child.jobId === jobId) &&
    [jobId, ...children.map(child => child.id), ...paths].every(claim) &&
    paths.every(path => path in files) &&
    linked.filter(isPresent).every(id => photoIds.has(id)) &&
    new Set(entry.photos.map(photo => photo.number)).size === entry.photos.length &&
    entry.photos.every(photo => photo.number <= job.lastPhotoNumber) &&
    entry.timeEntries.filter(isRunning).length <= 1 &&
    entry.timeEntries.every(
      span => toEpochMs(span.endedAt ?? span.startedAt) >= toEpochMs(span.startedAt),
    )
  );
};
