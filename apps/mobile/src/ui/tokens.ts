import type { TextStyle } from 'react-native';

export const lightColors = {
  background: '#FFF9F0',
  surface: '#FFFFFF',
  surfaceMuted: '#F5EEE2',
  border: '#EFE6D8',
  borderStrong: '#E4D8C3',
  control: '#8C87AB',
  text: '#232046',
  textSecondary: '#625E80',
  inverse: '#232046',
  onInverse: '#FFFFFF',
  primary: '#5B3DF5',
  primaryEdge: '#3F27BD',
  primaryHighlight: '#6F54FA',
  primarySoft: '#B7A8FF',
  primaryText: '#4A2FD6',
  primaryTint: '#ECE7FF',
  onPrimary: '#FFFFFF',
  accent: '#FFC633',
  accentEdge: '#D99A00',
  accentStrong: '#FFA51F',
  accentSoft: '#FFE29A',
  onAccent: '#232046',
  success: '#12A574',
  successText: '#0B6B49',
  successTint: '#DDF6EA',
  cautionText: '#7A4B00',
  cautionTint: '#FFF0C7',
  danger: '#B3261E',
  dangerEdge: '#801912',
  dangerText: '#B3261E',
  dangerTint: '#FFE9E2',
  infoTint: '#E1F1FF',
  disabled: '#E7E2F0',
  pictureBlue: '#E1F1FF',
  pictureYellow: '#FFF0C7',
  pictureRed: '#FFE9E2',
  pictureGreen: '#DDF6EA',
  picturePurple: '#ECE7FF',
  scrim: 'rgba(35, 32, 70, 0.55)',
  shadow: 'rgba(122, 75, 0, 0.07)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#16142B',
  surface: '#242145',
  surfaceMuted: '#322E5A',
  border: '#35315E',
  borderStrong: '#47427A',
  control: '#918BBD',
  text: '#F6F3FF',
  textSecondary: '#BDB8DD',
  inverse: '#F0ECFF',
  onInverse: '#232046',
  primary: '#6547FA',
  primaryEdge: '#4329C4',
  primaryHighlight: '#7157FC',
  primarySoft: '#9C8BF0',
  primaryText: '#C3B5FF',
  primaryTint: '#312970',
  onPrimary: '#FFFFFF',
  accent: '#FFC633',
  accentEdge: '#C28900',
  accentStrong: '#FFA51F',
  accentSoft: '#EBCB7C',
  onAccent: '#232046',
  success: '#1DB883',
  successText: '#86E5BE',
  successTint: '#143D33',
  cautionText: '#FFDA7A',
  cautionTint: '#40320F',
  danger: '#C7382E',
  dangerEdge: '#8F2019',
  dangerText: '#FFB4A8',
  dangerTint: '#4A2024',
  infoTint: '#1F3359',
  disabled: '#2D2950',
  // Illustrations have dark outlines and labels, so their backgrounds stay light.
  pictureBlue: '#C6DCF2',
  pictureYellow: '#F0DDA8',
  pictureRed: '#F0D0C6',
  pictureGreen: '#BFE3D1',
  picturePurple: '#D3CBF5',
  scrim: 'rgba(6, 5, 16, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.25)',
};

const PICTURE_COLORS = [
  'pictureBlue',
  'pictureYellow',
  'pictureRed',
  'pictureGreen',
  'picturePurple',
] as const;

export type PictureColor = (typeof PICTURE_COLORS)[number];

/** Returns the same picture background for the same `key` on every screen. */
export function selectPictureColor(key: string): PictureColor {
  const checksum = [...key].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return PICTURE_COLORS[checksum % PICTURE_COLORS.length] ?? 'pictureBlue';
}

/** Pairs of a background and the text color that has AA contrast on it. */
export const tones = {
  neutral: { background: 'surfaceMuted', text: 'text' },
  primary: { background: 'primaryTint', text: 'primaryText' },
  success: { background: 'successTint', text: 'successText' },
  caution: { background: 'cautionTint', text: 'cautionText' },
  danger: { background: 'dangerTint', text: 'dangerText' },
  inverse: { background: 'inverse', text: 'onInverse' },
} as const satisfies Record<string, { background: ColorName; text: ColorName }>;

export type Tone = keyof typeof tones;

export const fontFamilies = {
  heading: 'Fredoka_600SemiBold',
  body: 'Nunito_600SemiBold',
  strong: 'Nunito_800ExtraBold',
} as const;

export const textStyles = {
  display: { fontFamily: fontFamilies.heading, fontSize: 38, lineHeight: 44 },
  title: { fontFamily: fontFamilies.heading, fontSize: 30, lineHeight: 34 },
  heading: { fontFamily: fontFamilies.heading, fontSize: 21, lineHeight: 26 },
  subheading: { fontFamily: fontFamilies.heading, fontSize: 18, lineHeight: 22 },
  guideLarge: { fontFamily: fontFamilies.body, fontSize: 22, lineHeight: 32 },
  guide: { fontFamily: fontFamilies.body, fontSize: 20, lineHeight: 28 },
  body: { fontFamily: fontFamilies.body, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.strong, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.body, fontSize: 14, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.strong, fontSize: 14, lineHeight: 18 },
  tag: { fontFamily: fontFamilies.strong, fontSize: 13, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

export const radii = { picture: 16, button: 18, card: 22, hero: 28, pill: 999 } as const;

/** The 4-point spacing scale, with a half step for stacked lines of text. */
export type Spacing = 0 | 2 | 4 | 8 | 12 | 16 | 20 | 24 | 32;

export const SCREEN_MARGIN = 20;
export const MAX_CONTENT_WIDTH = 640;
export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.7;
/** The largest text scale of a button or tile, at which its longest word still fits a line. */
export const MAX_CONTROL_FONT_SCALE = 1.5;
