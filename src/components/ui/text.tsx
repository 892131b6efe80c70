import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { colors, typography, type ColorName, type TextVariant } from '@/theme';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Turns off the variant's upper-casing, for text that a user typed. */
  preserveCase?: boolean;
};

export const MAX_FONT_SCALE = 1.5;

/** Type that is large already grows less, so that one word still fits a small phone's width. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.1,
  title: 1.2,
  scoreLarge: 1.2,
  heading: 1.3,
  scoreMedium: 1.3,
};

export function Text({
  variant = 'body',
  color = 'text',
  align,
  preserveCase = false,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        preserveCase && styles.preserveCase,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ preserveCase: { textTransform: 'none' } });
