import type {DateRange, JobFilter} from '../../data/jobs/list';
import {addDays, type LocalDate} from '../../utils/timestamp';

/** First and last day of each preset, as offsets from today. */
const PRESET_DAY_OFFSETS = {
  today: [0, 0],
  yesterday: [-1, -1],
  last7Days: [-6, 0],
  last30Days: [-29, 0],
} as const;

export type DatePreset = keyof typeof PRESET_DAY_OFFSETS;
export const DATE_PRESETS = Object.keys(PRESET_DAY_OFFSETS) as DatePreset[];

/** The state of the search box and chips. A preset stays symbolic, so it follows the date. */
export interface FilterState extends Omit<JobFilter, 'days'> {
  date: DatePreset | DateRange | null;
}

export const INITIAL_FILTER_STATE: FilterState = {
  search: '',
  statuses: [],
  customer: null,
  date: null,
};

export const toJobFilter = ({date, ...filter}: FilterState, today: LocalDate): JobFilter => {
  if (typeof date !== 'string') {
    return {...filter, days: date};
  }
  const [firstOffset, lastOffset] = PRESET_DAY_OFFSETS[date];
  return {...filter, days: {from: addDays(today, firstOffset), to: addDays(today, lastOffset)}};
};

export const normalizeRange = ({from, to}: DateRange): DateRange =>
  from <= to ? {from, to} : {from: to, to: from};
