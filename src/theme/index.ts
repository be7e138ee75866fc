export const colors = {
  primary: '#0066B2',
  primaryBright: '#0092FF',
  primaryDeep: '#014A82',
  primaryPale: '#EFF6FF',
  selectedFill: '#E6F4FF',
  selectedEdge: '#99D3FF',

  heading: '#181B1F',
  text: '#20242A',
  secondary: '#475467',
  placeholder: '#667085',
  danger: '#CF1322',
  dangerText: '#991B1B',
  dangerFill: '#FFF2F0',
  white: '#FFFFFF',

  pageTop: '#E2E9F2',
  page: '#F5F6F8',
  pageFoot: '#EDF4EC',
  glow: '#CBDDF2',
  cardEdge: '#C5CDD8',
  hairline: '#E1E5EA',
  fieldFill: '#F4F5F7',
  fieldEdge: '#7A8494',
  skeleton: '#DDE2E8',
  scrim: 'rgba(0, 0, 0, 0.4)',

  darkBackground: '#0C0E12',
  darkControl: '#262B34',
  darkBorder: '#7A8494',
  darkOverlay: 'rgba(12, 14, 18, 0.78)',
  clear: 'transparent',
} as const;
export type ColorName = keyof typeof colors;

/** Each text stands at 7:1 or more on its fill, so that it survives sunlight. */
export const tones = {
  grey: {fill: '#F1F3F5', text: '#344054'},
  blue: {fill: '#E6F4FF', text: '#014A82'},
  amber: {fill: '#FEF3C7', text: '#78350F'},
  green: {fill: '#DCFCE7', text: '#14532D'},
  red: {fill: '#FFF2F0', text: '#991B1B'},
  alarm: {fill: '#991B1B', text: '#FFFFFF'},
} as const;
export type Tone = keyof typeof tones;

/** The one table from a record's state to its tone. */
export const statusTones = {
  job: {open: 'grey', inProgress: 'amber', completed: 'green'},
  severity: {note: 'grey', minor: 'amber', major: 'red', critical: 'alarm'},
  defect: {open: 'amber', resolved: 'green'},
  integrity: {intact: 'green', altered: 'alarm', missing: 'alarm'},
} as const satisfies Record<string, Record<string, Tone>>;

/** Markup colours, each with the edge that sets it off. Saved markup names them, so keep their look. */
export const markupColors = {
  red: {fill: '#E5141E', edge: '#FFFFFF'},
  yellow: {fill: '#FFD60A', edge: '#000000'},
  green: {fill: '#2BD65B', edge: '#000000'},
  blue: {fill: '#0A5CFF', edge: '#FFFFFF'},
  white: {fill: '#FFFFFF', edge: '#000000'},
  black: {fill: '#101318', edge: '#FFFFFF'},
} as const;

export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24} as const;

export const radius = {
  tile: 10,
  field: 12,
  button: 16,
  card: 20,
  sheet: 24,
  bar: 28,
  round: 999,
} as const;

/** Touch sizes are for gloves, and are minimums, so that long labels and large text can wrap. */
export const size = {
  touch: 48,
  mainTouch: 56,
  shutter: 76,
  thumbnail: 96,
  icon: 22,
  smallIcon: 16,
  largeIcon: 28,
  /** On a tablet, content keeps to a column this wide. */
  column: 720,
  /** Room under a list for the floating button. */
  listBottomPadding: 104,
} as const;

export const shadows = {
  card: {boxShadow: '0px 1px 2px rgba(16, 24, 40, 0.05), 0px 6px 18px rgba(16, 24, 40, 0.05)'},
  bar: {boxShadow: '0px -6px 24px rgba(16, 24, 40, 0.1)'},
  raised: {boxShadow: '0px 8px 28px rgba(16, 24, 40, 0.22)'},
  primary: {boxShadow: '0px 6px 18px rgba(0, 102, 178, 0.28)'},
} as const;

/** The files' own names, which both iOS and Android accept as a family. */
export const fonts = {regular: 'Lato-Regular', bold: 'Lato-Bold', black: 'Lato-Black'} as const;

export const typography = {
  clock: {fontFamily: fonts.black, fontSize: 36, lineHeight: 44},
  display: {fontFamily: fonts.black, fontSize: 26, lineHeight: 32, letterSpacing: -0.6},
  title: {fontFamily: fonts.black, fontSize: 20, lineHeight: 25, letterSpacing: -0.3},
  section: {fontFamily: fonts.black, fontSize: 18, lineHeight: 23},
  strong: {fontFamily: fonts.black, fontSize: 16, lineHeight: 21},
  input: {fontFamily: fonts.bold, fontSize: 16},
  body: {fontFamily: fonts.bold, fontSize: 15, lineHeight: 21},
  label: {fontFamily: fonts.black, fontSize: 14, lineHeight: 19},
  caption: {fontFamily: fonts.bold, fontSize: 13, lineHeight: 18},
  badge: {fontFamily: fonts.black, fontSize: 13, lineHeight: 17},
} as const;
export type TypeStyle = keyof typeof typography;
