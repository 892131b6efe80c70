import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** Bottom padding that lets a list's last item scroll clear of a FloatingButton. */
export const FLOATING_BUTTON_INSET = sizes.control + 2 * spacing.lg;

type FloatingButtonProps = { label: string; icon: IconName; onPress: () => void };

export function FloatingButton({ label, icon, onPress }: FloatingButtonProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} color="onAccent" size={22} />
      <Text variant="button" color="onAccent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.screen,
    bottom: spacing.lg,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 6px 18px ${colors.scrim}`,
  },
});
