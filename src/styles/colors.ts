export const LIGHT_COLORS = {
  background: '#F6F7F8',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF1F2',
  border: '#E5E5EA',
  outline: '#8A8D99',
  text: '#252233',
  textSecondary: '#636773',
  primary: '#252233',
  onPrimary: '#FFFFFF',
  positive: '#0A7A4B',
  positiveBackground: '#DDFBEF',
  negative: '#C2302F',
  negativeBackground: '#FEECEC',
  negativeSeries: '#FCA1A2',
  warning: '#7A5200',
  warningBackground: '#FDF0D0',
  wishlistSeries: '#7B72E0',
  wishlistText: '#665CD6',
  wishlistBackground: '#ECEAFF',
  netSeries: '#10A869',
  grossSeries: '#B4F3D9',
  headerTextSecondary: '#3D4556',
  headerControl: '#FFFFFF8C',
  dateTile: '#252233',
  onDateTile: '#A0F5A0',
  switchThumb: '#FFFFFF',
  backdrop: '#14121D80',
  shadow: '#2522330D',
  raisedShadow: '#25223333',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  background: '#14121D',
  surface: '#211E2E',
  surfaceMuted: '#2E2A3F',
  border: '#353147',
  outline: '#78748F',
  text: '#F4F3F8',
  textSecondary: '#A7A4B8',
  primary: '#F4F3F8',
  onPrimary: '#252233',
  positive: '#53EFAE',
  positiveBackground: '#173A30',
  negative: '#FCA1A2',
  negativeBackground: '#432329',
  negativeSeries: '#FCA1A2',
  warning: '#F0BF54',
  warningBackground: '#3D3118',
  wishlistSeries: '#A9A2FF',
  wishlistText: '#A9A2FF',
  wishlistBackground: '#322D58',
  netSeries: '#53EFAE',
  grossSeries: '#24614B',
  headerTextSecondary: '#DAD9E5',
  headerControl: '#FFFFFF24',
  dateTile: '#252233',
  onDateTile: '#A0F5A0',
  switchThumb: '#FFFFFF',
  backdrop: '#000000A6',
  shadow: '#00000000',
  raisedShadow: '#00000066',
};

/** Bottom left to top right. */
export const LIGHT_GRADIENT = ['#D1CCFF', '#8CE6F3', '#7AF0C4', '#C7FB33'];
export const DARK_GRADIENT = ['#39326E', '#1C4C63', '#17594A', '#3C5A1B'];

/** Backgrounds for the white initials of a game without artwork. */
export const TILE_GRADIENTS = [
  ['#39326E', '#6F66D6'],
  ['#1C4C63', '#1C7C9C'],
  ['#17594A', '#0C8554'],
  ['#6B2545', '#C2455F'],
  ['#6B3A12', '#AD6518'],
  ['#23306E', '#3F68CF'],
  ['#4A2468', '#9A4CB8'],
];

/** Each pair has a contrast of at least 4.5:1, except `accent`, which is for icons. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  plain: { foreground: 'text', background: 'surfaceMuted' },
  primary: { foreground: 'onPrimary', background: 'primary' },
  header: { foreground: 'text', background: 'headerControl' },
  accent: { foreground: 'wishlistSeries', background: 'wishlistBackground' },
  positive: { foreground: 'positive', background: 'positiveBackground' },
  negative: { foreground: 'negative', background: 'negativeBackground' },
  warning: { foreground: 'warning', background: 'warningBackground' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

/** The logo and the sample games' artwork are the same in both themes. */
export const ARTWORK_COLORS = {
  ink: '#252233',
  lavender: '#D1CCFF',
  sky: '#8CE6F3',
  mint: '#7AF0C4',
  lime: '#C7FB33',
  indigo: '#33245E',
  violet: '#7C5CD6',
  amber: '#FFC670',
  paleBlue: '#BDEFF5',
  blue: '#1F88AB',
  coral: '#E0603F',
  white: '#FFFFFF',
  darkGreen: '#1E3D2F',
  green: '#5FA85A',
};
export function getSignColor(value: number | null): ColorName {
  if (!value) {
    return 'text';
  }
  return value > 0 ? 'positive' : 'negative';
}
