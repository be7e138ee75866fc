import {SEVERITIES, type Defect} from '../types/findings';

const rank = ({status, severity}: Defect): number =>
  (status === 'open' ? SEVERITIES.length : 0) + SEVERITIES.indexOf(severity);

/** Open before resolved, each from critical to note. Equals stay in the order of creation. */
export const sortDefects = (defects: readonly Defect[]): Defect[] =>
  [...defects].sort((a, b) => rank(b) - rank(a));
