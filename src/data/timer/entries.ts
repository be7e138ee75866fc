import {v4 as uuid} from 'uuid';
import type {TimeEntry} from '../../types/job';
import {
  getLocalTime,
  getUtcOffset,
  localToTimestamp,
  toEpochMs,
  truncateToMinute,
  type Timestamp,
  type LocalDateTime,
} from '../../utils/timestamp';
import {hasOverlap} from '../../utils/workTime';
import {DomainError} from '../domainError';
import {timeEntryTable} from '../tables';
import type {Repository} from '../repository';

export type TimeSpan = Pick<TimeEntry, 'startedAt' | 'endedAt'>;

/**
 * Converts the picked `localTime` to a timestamp. Returns `previous` if its minute is unchanged.
 * The UTC offset of `previous` is kept unless the edit crosses a daylight saving change in the
 * phone's time zone.
 */
export const resolveEditedTimestamp = (
  repository: Repository,
  localTime: LocalDateTime,
  previous?: Timestamp | null,
): Timestamp => {
  const {system} = repository.services;
  const inPhoneZone = localToTimestamp(localTime, time => system.utcOffset(time));
  if (!previous) {
    return inPhoneZone;
  }
  if (truncateToMinute(previous) === localTime) {
    return previous;
  }
  const hasPhoneOffset = (timestamp: Timestamp): boolean =>
    system.utcOffset(toEpochMs(timestamp)) === getUtcOffset(timestamp);
  const withPreviousOffset = localToTimestamp(localTime, () => getUtcOffset(previous));
  return hasPhoneOffset(previous) && !hasPhoneOffset(withPreviousOffset)
    ? inPhoneZone
    : withPreviousOffset;
};

/** Adds an entry by hand or, with an id, corrects one. Either way it is marked as edited. */
export const saveTimeEntry = (
  repository: Repository,
  jobId: string,
  id: string | null,
  span: TimeSpan,
): Promise<void> =>
  repository.commit([jobId], async sql => {
    const old = id === null ? null : await timeEntryTable.get(sql, id);
    if (old?.startedAt === span.startedAt && old.endedAt === span.endedAt) {
      return;
    }
    if (toEpochMs(span.endedAt ?? repository.now()) < toEpochMs(span.startedAt)) {
      throw new DomainError(span.endedAt ? 'endsBeforeStart' : 'startsInFuture');
    }
    const clash = (await timeEntryTable.ofJob(sql, jobId)).find(
      other => other.id !== id && hasOverlap(other, span),
    );
    if (clash) {
      throw new DomainError('overlap', {start: getLocalTime(clash.startedAt)});
    }
    await (old
      ? timeEntryTable.update(sql, old.id, {...span, edited: true})
      : timeEntryTable.insert(sql, {...span, id: uuid(), jobId, edited: true}));
  });

export const deleteTimeEntry = (repository: Repository, entry: TimeEntry): Promise<void> =>
  repository.commit([entry.jobId], sql => timeEntryTable.remove(sql, entry.id));
