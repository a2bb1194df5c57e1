const SHARED_COLORS = {
  transparent: 'transparent',
  heroStart: '#2E7D32',
  heroEnd: '#14532D',
  onHero: '#FFFFFF',
  heroTrack: 'rgba(255, 255, 255, 0.22)',
  heroPill: 'rgba(0, 0, 0, 0.26)',
  heroShadow: 'rgba(20, 83, 45, 0.16)',
  shadow: 'rgba(0, 0, 0, 0.18)',
  accent: '#FACC15',
  onAccent: '#143615',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F9FAF5',
  surface: '#FFFFFF',
  border: '#E5E7EB',
  inputBorder: '#CDD1D6',
  track: '#EDEEE8',
  text: '#171717',
  /** Text and icons on a solid primary, danger or skill colour. */
  onSolid: '#FFFFFF',
  selected: '#1B4D1E',
  highlight: '#FEF0C0',
  muted: '#5F6670',
  mutedTint: '#EDEEE8',
  primary: '#2E7D32',
  primaryTint: '#E7F6E9',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  warning: '#92400E',
  warningTint: '#FEF7DC',
  listening: '#0E7490',
  listeningTint: '#E2F1F4',
  reading: '#4F46E5',
  readingTint: '#EAE9FC',
  writing: '#B45309',
  writingTint: '#FCF1E7',
  speaking: '#BE185D',
  speakingTint: '#F9E5ED',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  ...SHARED_COLORS,
  background: '#0C0E0D',
  surface: '#161A18',
  border: '#2A2E2C',
  inputBorder: '#3D4440',
  track: '#252A27',
  text: '#F0F2F1',
  onSolid: '#0C0E0D',
  selected: '#4ADE80',
  highlight: '#4A3D0C',
  muted: '#9AA39E',
  mutedTint: '#252A27',
  primary: '#4ADE80',
  primaryTint: '#143615',
  danger: '#FCA5A5',
  dangerTint: '#451A1A',
  warning: '#FCD34D',
  warningTint: '#2E2710',
  listening: '#22D3EE',
  listeningTint: '#173032',
  reading: '#A5B4FC',
  readingTint: '#272C38',
  writing: '#FBBF24',
  writingTint: '#322E19',
  speaking: '#F9A8D4',
  speakingTint: '#342A30',
};

/** A colour that has a matching background, named `${tone}Tint`. */
export type Tone =
  'muted' | 'primary' | 'danger' | 'warning' | 'listening' | 'reading' | 'writing' | 'speaking';

/** systemWeight applies to Chinese, Japanese and Korean, which the bundled fonts do not cover. */
export const FONTS = {
  heading: { family: 'Nunito-ExtraBold', systemWeight: '700' },
  strong: { family: 'HankenGrotesk-SemiBold', systemWeight: '600' },
  regular: { family: 'HankenGrotesk-Regular', systemWeight: '400' },
} as const;

export const TEXT_VARIANTS = {
  display: { font: 'heading', fontSize: 36, lineHeight: 46 },
  title: { font: 'heading', fontSize: 26, lineHeight: 34 },
  heading: { font: 'heading', fontSize: 20, lineHeight: 27 },
  subheading: { font: 'heading', fontSize: 17, lineHeight: 23 },
  body: { font: 'regular', fontSize: 16, lineHeight: 22 },
  bodyStrong: { font: 'strong', fontSize: 16, lineHeight: 22 },
  caption: { font: 'regular', fontSize: 13, lineHeight: 18 },
  captionStrong: { font: 'strong', fontSize: 13, lineHeight: 18 },
  label: { font: 'strong', fontSize: 12, lineHeight: 16 },
  passage: { font: 'regular', fontSize: 17, lineHeight: 27 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
