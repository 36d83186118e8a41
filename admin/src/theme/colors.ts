export const lightColors = {
  page: '#F7F7F4',
  card: '#FFFFFF',
  hairline: '#ECECE8',
  text: '#26262A',
  mutedText: '#5E6066',
  accent: '#F9AE3F',
  accentPressed: '#EC9526',
  accentPale: '#FDDCA6',
  onAccent: '#2B2117',
  softAccent: '#FFF4E0',
  accentText: '#85510B',
  fieldOutline: '#85878C',
  done: '#2E7D53',
  softDone: '#EEF8F1',
  danger: '#B3382C',
  softDanger: '#FDEEEB',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...lightColors,
  page: '#141F2D',
  card: '#1D2B3C',
  hairline: '#2B3B4F',
  text: '#F4F1EA',
  mutedText: '#AEB9C6',
  accentPale: '#9A7436',
  softAccent: '#3A3020',
  accentText: '#FFC86E',
  fieldOutline: '#7C8CA0',
  done: '#7FD0A0',
  softDone: '#1E3D36',
  danger: '#FF9C90',
  softDanger: '#432A30',
};
