import type {TimeEntry} from '../types/job';
import {groupBy, sum} from './collections';
import {getLocalDate, toEpochMinute, toEpochMs, type LocalDate, type Timestamp} from './timestamp';

type Span = Pick<TimeEntry, 'startedAt' | 'endedAt'>;

export const isRunning = (entry: Span): boolean => entry.endedAt === null;

/** An entry's end, were it stopped now. With the clock set back, it ends where it began. */
export const getEffectiveEnd = ({startedAt, endedAt}: Span, now: Timestamp): Timestamp =>
  endedAt ?? (toEpochMs(now) < toEpochMs(startedAt) ? startedAt : now);

/** What the live clock shows. */
export const getElapsedMs = (entries: readonly Span[], now: Timestamp): number =>
  sum(entries.map(entry => toEpochMs(getEffectiveEnd(entry, now)) - toEpochMs(entry.startedAt)));

/**
 * What lists and reports show. Start and end count to the minute, as they are
 * printed, so that a customer who checks the rows gets the same total.
 */
export const getWorkedMinutes = (entries: readonly Span[], now: Timestamp): number =>
  sum(
    entries.map(
      entry => toEpochMinute(getEffectiveEnd(entry, now)) - toEpochMinute(entry.startedAt),
    ),
  );

/** Oldest first. An entry belongs to the day on which it began. */
export const groupEntriesByDay = <T extends Span>(entries: readonly T[]): [LocalDate, T[]][] => [
  ...groupBy(
    [...entries].sort((a, b) => toEpochMs(a.startedAt) - toEpochMs(b.startedAt)),
    entry => getLocalDate(entry.startedAt),
  ),
];

/** To the minute, as entries are shown and edited. A running entry has no end yet. */
export const hasOverlap = (a: Span, b: Span): boolean => {
  const end = (span: Span): number => (span.endedAt ? toEpochMinute(span.endedAt) : Infinity);
  return (
    Math.max(toEpochMinute(a.startedAt), toEpochMinute(b.startedAt)) < Math.min(end(a), end(b))
  );
};
