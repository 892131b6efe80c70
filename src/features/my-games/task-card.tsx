import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, ListRow, type IconName } from '@/components/ui';
import { colors, radii, spacing, type ColorName } from '@/theme';

interface TaskCardProps {
  title: string;
  detail: string;
  icon: IconName;
  color: ColorName;
  href: string;
}

export function TaskCard({ title, detail, icon, color, href }: TaskCardProps) {
  return (
    <Card
      isFlush
      borderColor={color}
      aria-label={`${title}, ${detail}`}
      onPress={() => router.navigate(href)}
      style={styles.card}
    >
      <ListRow
        title={title}
        subtitle={detail}
        leading={
          <View style={[styles.badge, { backgroundColor: colors[color] }]}>
            <Icon name={icon} size={18} color="onAccent" />
          </View>
        }
        trailing={<Icon name="chevron-forward" color="textSecondary" />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  badge: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
