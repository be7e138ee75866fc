/**
 * An instant as the clock on site showed it, with that place's UTC offset:
 * `2027-01-05T08:00:00+01:00`. Compare stamps through `toEpochMs`, never as text.
 */
export type Timestamp = string;
/** A local day, `2027-01-05`. */
export type LocalDate = string;
/** A clock reading without a zone, `2027-01-05T08:00:00`. */
export type LocalDateTime = string;

export const MINUTE_MS = 60_000;

export const padTwoDigits = (value: number): string => String(value).padStart(2, '0');

export const toTimestamp = (time: number, offsetMinutes: number): Timestamp => {
  const offset = Math.round(offsetMinutes);
  const wall = new Date(time + offset * MINUTE_MS).toISOString().replace(/(\.000)?Z$/, '');
  const size = Math.abs(offset);
  return `${wall}${offset < 0 ? '-' : '+'}${padTwoDigits(Math.floor(size / 60))}:${padTwoDigits(
    size % 60,
  )}`;
};

export const toEpochMs = (stamp: Timestamp): number => Date.parse(stamp);
export const toEpochMinute = (stamp: Timestamp): number => Math.floor(toEpochMs(stamp) / MINUTE_MS);
export const getLocalDate = (stamp: Timestamp): LocalDate => stamp.slice(0, 10);
export const getLocalTime = (stamp: Timestamp): string => stamp.slice(11, 16);
export const truncateToMinute = (stamp: Timestamp): LocalDateTime => `${stamp.slice(0, 16)}:00`;
export const getUtcOffset = (stamp: Timestamp): number =>
  (Date.parse(`${stamp.slice(0, -6)}Z`) - toEpochMs(stamp)) / MINUTE_MS;

/** Places a clock reading in a zone, which is given by its offset at each instant. */
export const localToTimestamp = (
  wall: LocalDateTime,
  utcOffset: (time: number) => number,
): Timestamp => {
  const asUtc = Date.parse(`${wall}Z`);
  const time = asUtc - utcOffset(asUtc - utcOffset(asUtc) * MINUTE_MS) * MINUTE_MS;
  return toTimestamp(time, utcOffset(time));
};

export const addDays = (day: LocalDate, count: number): LocalDate =>
  new Date(Date.parse(day) + count * 24 * 60 * MINUTE_MS).toISOString().slice(0, 10);

/** The pickers speak in `Date`s of the phone's own zone. */
export const localToDate = (wall: LocalDateTime): Date => new Date(wall);
export const dateToLocal = (date: Date): LocalDateTime =>
  truncateToMinute(toTimestamp(date.getTime(), -date.getTimezoneOffset()));
