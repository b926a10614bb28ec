// The same in both themes: what lies on the hero gradient or on a photo.
const FIXED = {
  heroStart: '#231C21',
  heroEnd: '#8F4A72',
  onDark: '#FFFFFF',
  onDarkMuted: '#EBDDE5',
  ink: '#1A1A1A',
  stage: '#000000',
  shade: 'rgba(18, 18, 20, 0.66)',
  track: 'rgba(255, 255, 255, 0.35)',
};

export const LIGHT = {
  ...FIXED,
  page: '#F6F4F3',
  card: '#FFFFFF',
  text: '#1A1A1A',
  muted: '#67696B',
  accent: '#8F4A72',
  accentTint: '#F3E9EF',
  divider: '#E7E3E2',
  outline: '#C9C6C6',
  primary: '#1A1A1A',
  onPrimary: '#FFFFFF',
  danger: '#BE3A3F',
  mapBase: '#DEDFE1',
  scrim: 'rgba(18, 18, 20, 0.55)',
};

export const DARK = {
  ...FIXED,
  page: '#121316',
  card: '#1C1E22',
  text: '#F0F1F2',
  muted: '#9BA0A6',
  accent: '#DC9BC0',
  accentTint: '#33262F',
  divider: '#2C2F35',
  outline: '#464A52',
  primary: '#F0F1F2',
  onPrimary: '#1A1A1A',
  danger: '#F08A8A',
  mapBase: '#2A2D33',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const FONTS = {
  regular: 'WorkSans_400Regular',
  semibold: 'WorkSans_600SemiBold',
  bold: 'WorkSans_700Bold',
};

export const TYPE = {
  clock: { fontFamily: FONTS.bold, fontSize: 48, lineHeight: 56, fontVariant: ['tabular-nums'] },
  screenTitle: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  heading: { fontFamily: FONTS.bold, fontSize: 21, lineHeight: 27, letterSpacing: -0.4 },
  cardTitle: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  strong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  control: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  meta: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.semibold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
};

export const RADII = { field: 18, card: 24, sheet: 32, round: 999 };
export const GUTTER = 16;
export const TOUCH = 44;
export const ADD_BUTTON = 60;
/** Below a list, so that its last row scrolls clear of the "+" button. */
export const LIST_END_SPACE = ADD_BUTTON + 2 * GUTTER;
export const MOTION = { duration: 200 };
export const SHADOW = '0 4px 14px rgba(0, 0, 0, 0.18)';

/** A wash of a category's colour. */
export const tintOf = (color) => `${color}29`;
