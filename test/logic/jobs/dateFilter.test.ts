import {INITIAL_FILTER_STATE, toJobFilter} from '../../../src/screens/jobs/filter';

test.each([
  ['today', '2027-03-29', '2027-03-29'],
  ['yesterday', '2027-03-28', '2027-03-28'],
  ['last7Days', '2027-03-23', '2027-03-29'],
  ['last30Days', '2027-02-28', '2027-03-29'],
])('the preset %s covers %s to %s on the day after a clock change', (date, from, to) => {
  expect(toJobFilter({...INITIAL_FILTER_STATE, date}, '2027-03-29').days).toEqual({from, to});
});
