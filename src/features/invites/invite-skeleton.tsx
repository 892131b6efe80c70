import { StyleSheet } from 'react-native';

import { Card, Column, Skeleton } from '@/components/ui';
import { radii, spacing } from '@/theme';

export function InviteSkeleton() {
  return (
    <Card isFlush>
      <Skeleton height={84} radius={0} />
      <Column align="center" style={styles.content}>
        <Skeleton width="60%" height={24} />
        <Skeleton width="45%" height={14} />
        <Skeleton width={180} height={180} radius={radii.card} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg } });
