import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing, useLayout, type ColorName } from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { background: colors.accent, foreground: 'onAccent' },
  secondary: { background: colors.surfaceRaised, foreground: 'text' },
  danger: { background: colors.danger, foreground: 'onAccent' },
  text: { background: 'transparent', foreground: 'accent' },
  dangerText: { background: 'transparent', foreground: 'danger' },
} satisfies Record<string, { background: string; foreground: ColorName }>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  /** Shown above the button while it is disabled. */
  disabledReason?: string;
  /** Takes the remaining width of a row. */
  fill?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
  testID?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  disabledReason,
  fill,
  style,
  'aria-label': accessibleName = label,
  testID,
}: ButtonProps) {
  const { isCompact } = useLayout();
  const isText = variant === 'text' || variant === 'dangerText';
  const isSmall = isText || size === 'small';
  const foreground = disabled ? 'textDisabled' : VARIANTS[variant].foreground;
  const backgroundColor = disabled && !isText ? colors.surfaceRaised : VARIANTS[variant].background;
  const filledTextVariant = isSmall ? 'buttonSmall' : 'button';

  return (
    <View style={[styles.container, fill && styles.fill, style]}>
      {disabled && disabledReason ? (
        <Text variant="caption" color="textSecondary" align="center">
          {disabledReason}
        </Text>
      ) : null}
      <Touchable
        aria-label={accessibleName}
        aria-busy={isLoading}
        accessibilityHint={disabled ? disabledReason : undefined}
        disabled={disabled || isLoading}
        onPress={() => onPress()}
        testID={testID}
        style={[
          styles.button,
          isSmall && styles.small,
          isCompact && styles.compact,
          { backgroundColor },
        ]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
        {!isLoading && icon && <Icon name={icon} color={foreground} size={isSmall ? 18 : 21} />}
        <Text
          variant={isText ? 'bodyStrong' : filledTextVariant}
          color={foreground}
          align="center"
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, justifyContent: 'flex-end' },
  fill: { flex: 1 },
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  compact: { paddingHorizontal: 10 },
  label: { flexShrink: 1 },
});
