const ORANGE = '#EFA04E';
const SAGE = '#8E9A7C';
const INK = '#0A0A0A';

/** Every `…Text` color keeps a contrast of 4.5 on the page, a panel and its own `…Soft` ground. */
export const lightColors = {
  page: '#FFFFFF',
  panel: '#F5F5F5',
  raised: '#F0F0F0',
  selected: '#EDEDED',
  border: '#E5E5E5',
  /** The edge of a control, and a chart's second series. */
  outline: '#C4C4C4',
  text: INK,
  secondaryText: '#666666',
  faintText: '#6B6B6B',
  inverse: INK,
  inverseText: '#FFFFFF',
  accent: ORANGE,
  onAccent: INK,
  accentText: '#9A5408',
  accentSoft: '#FCF0E1',
  good: SAGE,
  goodText: '#586645',
  goodSoft: '#EBEFE4',
  error: '#E07042',
  errorText: '#B23F12',
  errorSoft: '#FBECE5',
  /** A chart's lines after the first, which is the accent. */
  series: ['#3B76A6', '#66794C', '#9A5B8F', INK],
  scrim: 'rgba(0, 0, 0, 0.55)',
  onScrim: '#FFFFFF',
  transparent: 'transparent',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...lightColors,
  page: '#242424',
  panel: '#2A2A2A',
  raised: '#303030',
  selected: '#383838',
  border: '#383838',
  outline: '#5A5A5A',
  text: '#E5E5E5',
  secondaryText: '#B8B8B8',
  faintText: '#A0A0A0',
  inverse: '#E5E5E5',
  inverseText: INK,
  accentText: ORANGE,
  accentSoft: '#3D3225',
  goodText: '#A9B597',
  goodSoft: '#31352C',
  errorText: '#F08A5D',
  errorSoft: '#3C2C25',
  series: ['#7DB3DE', '#A9B597', '#D19BC7', '#E5E5E5'],
};
