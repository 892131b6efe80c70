import { StyleSheet } from 'react-native';

import { colors, radii, sizes, type ColorName } from '@/theme';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const BACKGROUNDS = {
  raised: colors.surfaceRaised,
  overlay: colors.background,
  plain: 'transparent',
};

type IconButtonProps = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof BACKGROUNDS;
  color?: ColorName;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  color = 'text',
  disabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: BACKGROUNDS[variant] }]}
    >
      <Icon name={icon} size={22} color={disabled ? 'borderStrong' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
