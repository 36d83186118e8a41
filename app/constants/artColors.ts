/** The colours of the companion and the plants, which are the same at every hour. */
export const artColors = {
  peel: '#F9AE3F',
  peelShade: '#EC9526',
  peelShine: '#FFD893',
  blush: '#F58B55',
  leaf: '#4E9F6E',
  leafLight: '#7BBF86',
  petal: '#FFE3E0',
  cream: '#FFF9EE',
  ink: '#2B2117',
  passedStone: '#FFE2AD',
  passedStoneShade: '#E3B566',
} as const;

const day = {
  sky: '#FFF1D9',
  sun: '#FFD27A',
  cloud: '#FFFFFF',
  farHill: '#C5DFB4',
  nearHill: '#93C79A',
  tree: '#4E9F6E',
  water: '#A5DAD5',
  ripple: '#D3EFEB',
  stone: '#E9E4DA',
  stoneShade: '#C2BBAE',
};

export type ScenePalette = typeof day;
export type ScenePhase = 'day' | 'dusk' | 'night';

export const scenePalettes: Record<ScenePhase, ScenePalette> = {
  day,
  dusk: {
    sky: '#FBD3B8',
    sun: '#F58B55',
    cloud: '#FFE9D9',
    farHill: '#D9A7A0',
    nearHill: '#A98498',
    tree: '#76658A',
    water: '#E9B9A8',
    ripple: '#F9DCCB',
    stone: '#EFE2DA',
    stoneShade: '#BBA59F',
  },
  night: {
    sky: '#16263C',
    sun: '#FFE7A3',
    cloud: '#213753',
    farHill: '#223C55',
    nearHill: '#1C4A54',
    tree: '#2A6660',
    water: '#1F4560',
    ripple: '#35627F',
    stone: '#9BABB9',
    stoneShade: '#536678',
  },
};
