import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing, useLayout } from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type SegmentedControlProps<Value> = {
  /** The group's accessible name. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** `tab` switches between views; `radio` sets a form value. */
  role?: 'tab' | 'radio';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value extends string | number | boolean>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
  disabled,
  style,
}: SegmentedControlProps<Value>) {
  const { isCompact } = useLayout();
  const isTabList = role === 'tab';
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, disabled && styles.disabled, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onAccent' : 'textSecondary';
        return (
          <Touchable
            key={String(option.value)}
            role={role}
            aria-label={option.label}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[styles.segment, isCompact && styles.compact, isSelected && styles.selected]}
            >
              {option.icon && <Icon name={option.icon} size={16} color={color} />}
              <Text variant="control" color={color} align="center" style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget + 2,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.inner,
  },
  compact: { paddingHorizontal: spacing.xs },
  selected: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.6 },
});
