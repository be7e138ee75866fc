import type {Shape} from '../../src/types/markup.ts';
import {
  addDays,
  getLocalDate,
  getUtcOffset,
  MINUTE_MS,
  toEpochMs,
  toTimestamp,
  type Timestamp,
} from '../../src/utils/timestamp.ts';
import type {JobFileInput} from '../sample/jobFile.ts';
import {getSceneFile, LOGO_FILE, SCORCH_CLOSE_UP_FILE} from './pictures.ts';

// All names are invented. The phone numbers are from a range that is reserved for fiction.

export const DEMO_SETTINGS: JobFileInput['settings'] = {
  companyName: 'Mandel Haustechnik',
  technicianName: 'Marek Mandel',
  logo: LOGO_FILE,
};

const getPastTime = (now: Timestamp, dayCount: number, time: string): string =>
  `${addDays(getLocalDate(now), -dayCount)}T${time}`;

const subtractMinutes = (now: Timestamp, minuteCount: number): Timestamp =>
  toTimestamp(toEpochMs(now) - minuteCount * MINUTE_MS, getUtcOffset(now));

const formatProjectNumber = (now: Timestamp, serial: string): string =>
  `${now.slice(0, 4)}-${serial}`;

const SCORCH_MARKUP: Shape[] = [
  {kind: 'circle', color: 'red', weight: 'medium', from: [0.26, 0.32], to: [0.74, 0.68]},
  {kind: 'arrow', color: 'red', weight: 'medium', from: [0.2, 0.84], to: [0.35, 0.67]},
  {kind: 'text', color: 'yellow', at: [0.07, 0.86], size: 0.04, text: 'Klemme verschmort'},
];

const CRACK_MARKUP: Shape[] = [
  {kind: 'rectangle', color: 'yellow', weight: 'medium', from: [0.34, 0.4], to: [0.66, 0.56]},
  {kind: 'arrow', color: 'yellow', weight: 'medium', from: [0.76, 0.22], to: [0.58, 0.385]},
];

/** Completed and signed yesterday, for a customer who reads German. */
export const createBakeryJob = (now: Timestamp): JobFileInput => {
  const getTime = (time: string): string => getPastTime(now, 1, time);
  return {
    job: {
      title: 'Unterverteilung Backstube',
      customerName: 'Bäckerei Lindner',
      siteAddress: 'Mühlenstraße 12, 13187 Berlin',
      contactName: 'Rita Lindner',
      contactPhone: '+49 30 23125 114',
      contactEmail: 'info@baeckerei-lindner.example',
      projectNumber: formatProjectNumber(now, '014'),
      notes: 'Key safe at the back door: 4711. Power must be back on by 15:00.',
      workDone:
        'Alte Unterverteilung in der Backstube demontiert und durch einen neuen Verteiler mit ' +
        'FI-Schutzschalter ersetzt. Verschmorte Klemme entfernt, alle Stromkreise neu aufgelegt ' +
        'und beschriftet. Anlage geprüft und in Betrieb übergeben.',
      reportLanguage: 'de',
      at: getTime('07:40'),
      completedAt: getTime('14:20'),
    },
    timeEntries: [
      {source: 'timer', startedAt: getTime('07:45'), endedAt: getTime('11:50')},
      {source: 'timer', startedAt: getTime('12:25'), endedAt: getTime('14:20')},
    ],
    photos: [
      {
        source: 'camera',
        file: getSceneFile('fuse-board-old'),
        category: 'before',
        comment: 'Alte Verteilung ohne FI-Schutz',
        at: getTime('07:52'),
      },
      {
        source: 'camera',
        file: SCORCH_CLOSE_UP_FILE,
        category: 'defect',
        comment: 'Brandspuren am Abgang zum Backofen',
        markup: SCORCH_MARKUP,
        at: getTime('08:04'),
      },
      {
        source: 'camera',
        file: getSceneFile('cracked-pipe'),
        category: 'defect',
        comment: 'Riss in der Wasserleitung im Keller',
        markup: CRACK_MARKUP,
        at: getTime('10:31'),
      },
      {
        source: 'camera',
        file: getSceneFile('meter'),
        category: 'reading',
        comment: 'Schleifenimpedanz am Backofen',
        at: getTime('13:38'),
      },
      {
        source: 'camera',
        file: getSceneFile('fuse-board-new'),
        category: 'after',
        comment: 'Neue Verteilung, beschriftet und geprüft',
        before: 0,
        at: getTime('14:12'),
      },
    ],
    defects: [
      {
        title: 'Klemme verschmort',
        description: 'Lose Klemme am Abgang zum Backofen. Leiter gekürzt und neu aufgelegt.',
        severity: 'critical',
        status: 'resolved',
        photos: [1],
        at: getTime('11:20'),
      },
      {
        title: 'Wasserleitung undicht',
        description: 'Tropft im Keller neben der Zuleitung. Reparatur zeitnah empfohlen.',
        severity: 'major',
        photos: [2],
      },
      {
        title: 'Steckdose im Mehllager ohne Deckel',
        description: 'Beim nächsten Termin gegen eine staubdichte Ausführung tauschen.',
        severity: 'minor',
      },
    ],
    readings: [
      {name: 'insulationResistance', value: '>999', unit: 'megaohm', at: getTime('13:25')},
      {
        name: 'loopImpedance',
        value: '0.30',
        unit: 'ohm',
        note: 'Backofen',
        photo: 3,
        at: getTime('13:39'),
      },
      {name: 'rcdTripTime', value: '24', unit: 'millisecond', at: getTime('13:47')},
      {name: 'voltage', value: '231', unit: 'volt', note: 'L1 gegen N', at: getTime('13:52')},
    ],
    materials: [
      {name: 'Kleinverteiler Aufputz', partNumber: 'KV-24-AP', quantity: 1, unit: 'piece'},
      {name: 'FI-Schutzschalter 40 A / 30 mA', partNumber: 'FI-4030', quantity: 1, unit: 'piece'},
      {name: 'LS-Schalter B16', partNumber: 'B16-1P', quantity: 8, unit: 'piece'},
      {name: 'Mantelleitung NYM-J 5×2,5', partNumber: 'NYM-525', quantity: 12.5, unit: 'metre'},
    ],
    signatures: [
      {signerName: 'Rita Lindner', role: 'customer', at: getTime('14:26')},
      {signerName: 'Marek Mandel', role: 'technician', at: getTime('14:27')},
    ],
  };
};

/** In progress, with a running timer. */
export const createBoilerJob = (now: Timestamp): JobFileInput => ({
  job: {
    title: 'Annual boiler service',
    customerName: 'Parkside Guesthouse',
    siteAddress: 'Am Schlosspark 7, 13156 Berlin',
    contactName: 'Helen Carter',
    contactPhone: '+49 30 23125 207',
    projectNumber: formatProjectNumber(now, '015'),
    notes: 'Reception has the key to the boiler room.',
    at: subtractMinutes(now, 52),
  },
  timeEntries: [{source: 'timer', startedAt: subtractMinutes(now, 47)}],
  photos: [
    {
      source: 'camera',
      file: getSceneFile('boiler'),
      category: 'before',
      comment: 'As found, before opening the casing',
      at: subtractMinutes(now, 44),
    },
  ],
  readings: [
    {name: 'pressure', value: '1.5', unit: 'bar', at: subtractMinutes(now, 30)},
    {name: 'flowTemperature', value: '62', unit: 'celsius', at: subtractMinutes(now, 12)},
  ],
  materials: [{name: 'Burner gasket', partNumber: 'BG-2240', quantity: 1, unit: 'set'}],
});

/** Created ahead of the visit and not started. */
export const createLightingJob = (now: Timestamp): JobFileInput => ({
  job: {
    title: 'Stairwell lighting fault',
    customerName: 'Okafor Property Management',
    siteAddress: 'Lindenallee 48, 13088 Berlin',
    contactName: 'Daniel Okafor',
    contactEmail: 'daniel@okafor-property.example',
    projectNumber: formatProjectNumber(now, '013'),
    notes: 'The lights on floors 3 and 4 stay off. Bring the tall ladder.',
    at: getPastTime(now, 3, '16:10'),
  },
});
