export const colors = {
  primary: '#213EA7',
  primaryDark: '#172D85',
  accent: '#2F58EE',
  tint: '#EAEEFF',
  tintBorder: '#CBD7FB',
  background: '#F3F3F6',
  transparentBackground: '#F3F3F600',
  surface: '#FFFFFF',
  surfaceMuted: '#F7F8FC',
  divider: '#E2E6EF',
  track: '#D4D9E6',
  controlBorder: '#7C869E',
  text: '#171C30',
  textMuted: '#555E74',
  textInverse: '#FFFFFF',
  emergency: '#B72835',
  emergencyBorder: '#E5A3AA',
  success: '#176040',
  successFill: '#218653',
  warning: '#725000',
  error: '#A22532',
  star: '#B47A00',
  backdrop: 'rgba(23, 28, 48, 0.55)',
  viewerBackground: '#0B0E1A',
  accentHalo: 'rgba(47, 88, 238, 0.16)',
  emergencyHalo: 'rgba(183, 40, 53, 0.14)',
};

export const tones = {
  primary: { foreground: colors.primary, background: colors.tint },
  success: { foreground: colors.success, background: '#E7F4EA' },
  warning: { foreground: colors.warning, background: '#FDF3E0' },
  error: { foreground: colors.error, background: '#FBE9EB' },
  neutral: { foreground: colors.textMuted, background: '#ECEEF3' },
  brand: { foreground: colors.textInverse, background: colors.primary },
  emergency: { foreground: colors.textInverse, background: colors.emergency },
};

export const avatarColors = [colors.primary, colors.success, '#6741D9', '#0B6477', '#8A4B0F'];

export const fonts = {
  heading: 'DMSans_800ExtraBold',
  subheading: 'DMSans_700Bold',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'DMMono_500Medium',
};

export const typography = {
  hero: { fontFamily: fonts.heading, fontSize: 42, lineHeight: 50, letterSpacing: -1.05 },
  display: { fontFamily: fonts.heading, fontSize: 30, lineHeight: 36, letterSpacing: -0.75 },
  amount: { fontFamily: fonts.heading, fontSize: 24, lineHeight: 30, letterSpacing: -0.6 },
  title: { fontFamily: fonts.heading, fontSize: 22, lineHeight: 28, letterSpacing: -0.55 },
  heading: { fontFamily: fonts.subheading, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22, letterSpacing: 0 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22, letterSpacing: 0 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  label: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.5 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22, letterSpacing: 0 },
  mono: { fontFamily: fonts.mono, fontSize: 14, lineHeight: 20, letterSpacing: 0 },
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = {
  small: 8,
  field: 14,
  button: 16,
  card: 18,
  tabBar: 24,
  sheet: 28,
  pill: 999,
};

export const sizes = {
  touchTarget: 44,
  field: 54,
  button: 56,
  tabBar: 72,
  tabBarInset: 14,
  tabDisc: 58,
};

export const shadows = {
  floating: { boxShadow: '0 4px 16px rgba(23, 28, 48, 0.14)' },
  emergency: { boxShadow: '0 6px 16px rgba(183, 40, 53, 0.28)' },
};

export const opacity = { pressed: 0.7, disabled: 0.5 };

export const MAX_FONT_SCALE = 1.5;
