export const COLORS = {
  background: '#0C0A09',
  surfaceLowest: '#121212',
  surfaceLow: '#1A1A1A',
  surface: '#1E1E1E',
  surfaceHigh: '#2A2A2A',
  surfaceHighest: '#353535',
  border: '#3A3A3A',
  borderStrong: '#7A7A7A',
  scrim: 'rgba(0, 0, 0, 0.68)',
  transparent: 'transparent',

  accent: '#FE954A',
  accentDeep: '#FC6C14',
  orange: '#FF6F02',
  pink: '#FF7E85',
  peach: '#FFD5A9',

  text: '#FDF5E6',
  textMuted: '#B0B0B0',
  textOnAccent: '#121212',
  textSelection: 'rgba(254, 149, 74, 0.55)',

  red: '#FB3836',
  amber: '#FCA510',
  green: '#48B16E',
  redSurface: '#D92D2B',
  // Lighter variants that keep a contrast of 4.5:1 as text on every surface.
  redText: '#FF7B79',
  greenText: '#62D68A',
};

export const GRADIENTS = {
  primary: [COLORS.accent, COLORS.accentDeep],
  highlight: [COLORS.orange, COLORS.pink],
  card: [COLORS.surfaceHigh, COLORS.surfaceLow],
  screen: ['#44200B', '#1C1111', COLORS.background],
  fadeToBackground: [`${COLORS.background}00`, COLORS.background],
  red: ['#B92523', COLORS.red],
  amber: ['#C47F08', COLORS.amber],
  green: ['#318A52', COLORS.greenText],
};

// Each value is both the file name (Android) and the PostScript name (iOS).
export const FONTS = {
  display: 'BricolageGrotesque-Bold',
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
};

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const RADII = {field: 12, card: 16, sheet: 24, pill: 999};

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 560;
export const MAX_FONT_SCALE = 2;
export const PRESSED_OPACITY = 0.7;

// The disco ball's facets: five shades from dark to bright, then two tints.
export const MIRROR_COLORS = [
  '#5A3F31',
  '#8F6B52',
  '#CFA37C',
  COLORS.peach,
  COLORS.text,
  COLORS.accent,
  COLORS.pink,
];
