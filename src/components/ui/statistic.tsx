import type { ColorName } from '@/theme';

import { Column } from './stack';
import { Text } from './text';

type StatisticProps = { value: string | number; label: string; color?: ColorName; fill?: boolean };

/** A large figure above its caption. */
export function Statistic({ value, label, color, fill }: StatisticProps) {
  return (
    <Column accessible gap="none" fill={fill}>
      <Text variant="scoreMedium" color={color} numberOfLines={1}>
        {value}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Column>
  );
}
