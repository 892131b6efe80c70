import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  /** When set, the chip is a checkbox; otherwise it is a button. */
  isSelected?: boolean;
  icon?: IconName;
  disabled?: boolean;
};

export function Chip({ label, onPress, isSelected, icon, disabled }: ChipProps) {
  const unselectedColor = disabled ? 'textDisabled' : 'text';
  const color = isSelected ? 'onAccent' : unselectedColor;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
});
