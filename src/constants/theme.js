export const colors = {
  background: '#000000',
  backgroundGlow: '#FD753F',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  surface: '#1E1E1E',
  surfaceSecondary: '#121212',
  surfaceSheet: '#1A1A1A',
  surfaceSelected: '#3C3129',
  surfaceRaised: '#333333',
  surfacePressed: 'rgba(255, 255, 255, 0.08)',
  border: '#2A2A2A',
  borderInput: '#403F3F',
  borderSelected: '#C87D48',
  text: '#FFFFFF',
  textSecondary: '#A5A5A5',
  textPlaceholder: '#8A8A8A',
  textAccent: '#FFD5A9',
  textOnAccent: '#000000',
  iconInactive: '#777777',
  accent: '#FE954A',
  accentRing: 'rgba(252, 108, 20, 0.35)',
  accentSurface: '#46300F',
  warning: '#F4A460',
  error: '#FF6B6B',
  errorSurface: '#3D1717',
  success: '#48B16E',
  successText: '#7EE2A0',
  successSurface: '#16351F',
  info: '#8FE0E6',
  infoSurface: '#153B3E',
  recordLine: '#FF4444',
  recordFill: '#D92D20',
  recordRing: 'rgba(217, 45, 32, 0.3)',
  meterHigh: '#F5C542',
  transparent: 'transparent',
};

export const gradients = {
  primary: ['#FE954A', '#FC6C14'],
  active: ['#FF6F02', '#FF7E85'],
};

/** Assigned to cast members in list order. */
export const castColors = [
  '#FFB27A',
  '#8FE0E6',
  '#C9B3FF',
  '#9BE5A8',
  '#FFA8C5',
  '#F5DD7A',
  '#9EC5FF',
  '#D9C7B0',
];

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const radii = {
  badge: 5,
  banner: 8,
  card: 12,
  dialog: 16,
  sheet: 24,
  pill: 999,
};

export const sizes = {
  touchTarget: 44,
  button: 52,
  contentMaxWidth: 680,
  sheetMaxWidth: 560,
  dialogMaxWidth: 400,
};

/** The style of a screen's padded, centred column. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.contentMaxWidth,
  alignSelf: 'center',
  paddingHorizontal: spacing.lg,
};

/** PostScript names, which are also the file names in assets/fonts/. */
export const fonts = {
  title: 'BricolageGrotesque-Bold',
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mono: 'JetBrainsMono-Regular',
  monoBold: 'JetBrainsMono-Bold',
};

export const MAX_FONT_SCALE = 1.4;

export const typography = {
  title: {
    fontFamily: fonts.title,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
  },
  cardTitle: {
    fontFamily: fonts.title,
    fontSize: 19,
    lineHeight: 24,
    letterSpacing: -0.3,
  },
  figure: {fontFamily: fonts.bold, fontSize: 22, lineHeight: 28},
  bodyBold: {fontFamily: fonts.bold, fontSize: 16, lineHeight: 24},
  bodyStrong: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 24},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 24},
  smallStrong: {fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20},
  small: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 20},
  captionStrong: {fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 18},
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 18},
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  badge: {
    fontFamily: fonts.bold,
    fontSize: 10,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  monoDisplay: {fontFamily: fonts.monoBold, fontSize: 44, lineHeight: 56},
  mono: {fontFamily: fonts.mono, fontSize: 16, lineHeight: 24},
  monoBold: {fontFamily: fonts.monoBold, fontSize: 16, lineHeight: 24},
  monoSmall: {fontFamily: fonts.mono, fontSize: 12, lineHeight: 18},
};
