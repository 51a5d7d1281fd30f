import { Lexend_300Light } from '@expo-google-fonts/lexend/300Light';
import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { Lexend_700Bold } from '@expo-google-fonts/lexend/700Bold';

export const fontFiles = {
  Lexend_300Light,
  Lexend_400Regular,
  Lexend_500Medium,
  Lexend_600SemiBold,
  Lexend_700Bold,
};

const style = (fontFamily: keyof typeof fontFiles, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const typography = {
  display: { ...style('Lexend_700Bold', 34, 42), letterSpacing: -0.8 },
  title: { ...style('Lexend_700Bold', 24, 32), letterSpacing: -0.4 },
  figure: { ...style('Lexend_600SemiBold', 22, 28), letterSpacing: -0.3 },
  heading: style('Lexend_700Bold', 17, 24),
  strong: style('Lexend_600SemiBold', 16, 24),
  row: style('Lexend_400Regular', 16, 24),
  /** iOS draws an input's text off center when it has a line height. Inputs show focus by their border. */
  input: { fontFamily: 'Lexend_400Regular', fontSize: 16, outlineStyle: 'solid', outlineWidth: 0 } as const,
  body: style('Lexend_300Light', 16, 24),
  label: style('Lexend_500Medium', 14, 20),
  small: style('Lexend_400Regular', 14, 20),
  caption: style('Lexend_400Regular', 13, 18),
  tag: style('Lexend_500Medium', 12, 16),
  axis: style('Lexend_400Regular', 11, 14),
};

export type TextVariant = keyof typeof typography;

/** How far large text may grow where the height is fixed, as in the header. */
export const TIGHT_FONT_SCALE = 1.4;
