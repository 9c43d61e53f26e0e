import { Dimensions } from 'react-native';

const REFERENCE_WIDTH = 375;
const MIN_SCALE_FACTOR = 0.9;
const MAX_SCALE_FACTOR = 1.1;
const MIN_FONT_SIZE = 12;

const { width, height } = Dimensions.get('window');
const widthRatio = Math.min(width, height) / REFERENCE_WIDTH;
const scaleFactor = Math.min(Math.max(widthRatio, MIN_SCALE_FACTOR), MAX_SCALE_FACTOR);
const fontScaleFactor = (1 + scaleFactor) / 2;

const scaleSize = (size) => Math.floor(size * scaleFactor);

const createTextStyle = (fontSize, lineHeight, fontWeight, letterSpacing = 0) => ({
  fontSize: Math.max(MIN_FONT_SIZE, Math.round(fontSize * fontScaleFactor)),
  lineHeight: Math.round(lineHeight * fontScaleFactor),
  fontWeight,
  letterSpacing,
});

export const spacing = {
  xs: 4,
  sm: scaleSize(8),
  md: scaleSize(12),
  lg: scaleSize(16),
  xl: scaleSize(24),
  xxl: scaleSize(32),
};

export const radius = { sm: 8, md: 12, lg: 20, pill: 999 };

export const GUTTER = spacing.lg;
export const TOUCH_TARGET = 48;
export const CONTROL_HEIGHT = 52;
const MAX_CONTENT_WIDTH = 720;
export const MAX_FONT_MULTIPLIER = 1.6;
export const PHOTO_BACKDROP_COLOR = '#000000';

/** Centers text and forms on a tablet. */
export const contentColumn = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' };

export const typography = {
  display: createTextStyle(34, 40, '700', -0.8),
  title: createTextStyle(28, 34, '700', -0.5),
  heading: createTextStyle(18, 23, '700', -0.2),
  body: createTextStyle(16, 21, '400'),
  strong: createTextStyle(16, 21, '600'),
  subtitle: createTextStyle(14, 19, '400'),
  label: createTextStyle(14, 18, '600'),
  detail: createTextStyle(13, 17, '400'),
  overline: { ...createTextStyle(12, 16, '600', 1), textTransform: 'uppercase' },
  caption: createTextStyle(12, 15, '400'),
};

const photoOverlayColors = { overlay: '#010914B8', onOverlay: '#FFFFFF' };

export const darkTheme = {
  isDark: true,
  colors: {
    ...photoOverlayColors,
    background: '#010914',
    surface: '#06142A',
    input: '#111D2E',
    border: '#1A2D45',
    text: '#FFFFFF',
    body: '#C5D0DC',
    muted: '#9FB1C7',
    inactive: '#52647B',
    primary: '#2F8CFF',
    onPrimary: '#010914',
    accent: '#7FB6FF',
    accentTint: '#0A1F3C',
    accentBorder: '#33527A',
    highlight: '#33527A',
    success: '#7BC47F',
    successTint: '#0B1A1D',
    successBorder: '#2F5039',
    warning: '#F5A623',
    warningFill: '#F5A623',
    warningTint: '#1C1A16',
    warningBorder: '#62481A',
    danger: '#FF6B6B',
    dangerTint: '#1C131D',
    dangerBorder: '#733540',
    scrim: '#000000A6',
  },
};

export const lightTheme = {
  isDark: false,
  colors: {
    ...photoOverlayColors,
    background: '#F3F6FA',
    surface: '#FFFFFF',
    input: '#E7EDF5',
    border: '#D3DDEA',
    text: '#06142A',
    body: '#2B3C52',
    muted: '#52647B',
    inactive: '#8293A9',
    primary: '#0B5FD0',
    onPrimary: '#FFFFFF',
    accent: '#0B5FD0',
    accentTint: '#DEEAFB',
    accentBorder: '#94B7E8',
    highlight: '#C9DDFA',
    success: '#1E7A35',
    successTint: '#E8F5EA',
    successBorder: '#9CC8A7',
    warning: '#8F5400',
    warningFill: '#D17D00',
    warningTint: '#FDF1DC',
    warningBorder: '#E0BC80',
    danger: '#C22B2B',
    dangerTint: '#FCECEC',
    dangerBorder: '#E0A0A0',
    scrim: '#06142A73',
  },
};
