import type {Material, Reading} from '../types/findings';
import type {TimeEntry} from '../types/job';
import type {Photo} from '../types/photo';
import {formatDecimal, type Decimal} from '../utils/decimal';
import {
  getLocalTime,
  getLocalDate,
  padTwoDigits,
  type LocalDate,
  type Timestamp,
} from '../utils/timestamp';
import {joinPresent} from '../utils/text';
import type {Translate} from './engine';
import type {Language} from './languages';
import type {Vocabulary} from './vocabulary';

/** Dates and times come out as they were on site, wherever the phone is now. */
export interface Formatters {
  day(day: LocalDate): string;
  /** With the weekday. */
  longDay(day: LocalDate): string;
  moment(stamp: Timestamp): string;
  span(entry: Pick<TimeEntry, 'startedAt' | 'endedAt'>): string;
  duration(minutes: number): string;
  decimal(number: Decimal): string;
  reading(reading: Pick<Reading, 'bound' | 'value' | 'decimals' | 'unit'>): string;
  quantity(material: Pick<Material, 'quantity' | 'decimals' | 'unit'>): string;
  /** "Taken …", or "Added …" for a file that does not say. */
  photoTime(photo: Pick<Photo, 'takenAt' | 'addedAt'>): string;
  position(photo: Pick<Photo, 'latitude' | 'longitude'>): string | null;
  megabytes(bytes: number): string;
  compare(a: string, b: string): number;
}

const NO_BREAK = '\u00a0';

export const createFormatters = (
  language: Language,
  t: Translate,
  units: Vocabulary,
): Formatters => {
  /** Results are cached: a report formats the same few dates once per photo. */
  const createDateFormatter = (
    options: Intl.DateTimeFormatOptions,
  ): ((date: LocalDate) => string) => {
    const dateFormat = new Intl.DateTimeFormat(language.tag, {
      timeZone: 'UTC',
      year: 'numeric',
      ...options,
    });
    const cache = new Map<LocalDate, string>();
    return date => {
      const text = cache.get(date) ?? dateFormat.format(new Date(date));
      cache.set(date, text);
      return text;
    };
  };
  const day = createDateFormatter({
    month: language.month,
    day: language.month === 'long' ? 'numeric' : '2-digit',
  });
  const moment = (stamp: Timestamp): string =>
    `${day(getLocalDate(stamp))}, ${getLocalTime(stamp)}`;
  const decimal = (number: Decimal): string => formatDecimal(number, language);
  const withUnit = (number: Decimal, unit: string): string =>
    decimal(number) + NO_BREAK + units.toText(unit, number.value);
  const collator = new Intl.Collator(language.tag);

  return {
    day,
    longDay: createDateFormatter({weekday: 'long', month: 'long', day: 'numeric'}),
    moment,
    decimal,
    span: ({startedAt, endedAt}) => {
      if (!endedAt) {
        return t('time.runningSince', {time: getLocalTime(startedAt)});
      }
      return `${getLocalTime(startedAt)} – ${
        getLocalDate(endedAt) === getLocalDate(startedAt) ? getLocalTime(endedAt) : moment(endedAt)
      }`;
    },
    duration: total => {
      const [hours, minutes] = [Math.floor(total / 60), total % 60];
      return hours === 0
        ? t('time.minutes', {minutes})
        : joinPresent(
            [
              t('time.hours', {hours}),
              minutes > 0 && t('time.minutes', {minutes: padTwoDigits(minutes)}),
            ],
            ' ',
          );
    },
    reading: reading => joinPresent([reading.bound, withUnit(reading, reading.unit)], ''),
    quantity: ({quantity, decimals, unit}) => withUnit({value: quantity, decimals}, unit),
    photoTime: ({takenAt, addedAt}) =>
      takenAt
        ? t('photos.taken', {time: moment(takenAt)})
        : t('photos.added', {time: moment(addedAt)}),
    // With points in every language, which is how maps take a position.
    position: ({latitude, longitude}) =>
      latitude === null || longitude === null
        ? null
        : `${latitude.toFixed(5)},${NO_BREAK}${longitude.toFixed(5)}`,
    megabytes: bytes =>
      t('common.megabytes', {size: decimal({value: Math.max(0.1, bytes / 1e6), decimals: 1})}),
    compare: (a, b) => collator.compare(a, b),
  };
};
