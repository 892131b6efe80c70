import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, toneColors, type ColorName, type Tone } from '@/theme';

import type { IconName } from './icon';
import { Text } from './text';

type TagProps = { label: string; tone?: Tone; icon?: IconName; isLive?: boolean };

export function Tag({ label, tone = 'neutral', icon, isLive }: TagProps) {
  const { foreground, background } = toneColors[isLive ? 'danger' : tone];
  return (
    <View style={[styles.tag, { backgroundColor: background }]}>
      {isLive && <Dot color="live" />}
      {icon && <Ionicons aria-hidden name={icon} size={13} color={foreground} />}
      <Text variant="tag" numberOfLines={1} style={[styles.label, { color: foreground }]}>
        {label}
      </Text>
    </View>
  );
}

export function Dot({ color }: { color: ColorName }) {
  return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  tag: {
    minHeight: 24,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.tag,
  },
  label: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
