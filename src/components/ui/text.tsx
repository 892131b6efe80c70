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
      maxFontSizeMultiplier={MAX_FONT_SCALE}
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
