import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import { colors, type ColorName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** A decorative icon. The control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
});
