import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui';
import { translate } from '@/i18n';
import { useLogState } from '@/scoring';
import { colors, radii, spacing } from '@/theme';

import { ConsoleText } from './console-text';

function getAppearance(pendingCount: number, isServerReachable: boolean) {
  if (pendingCount > 0) {
    const label = translate('console.sync.pending', { count: pendingCount });
    const icon = isServerReachable ? 'cloud-upload-outline' : 'cloud-offline-outline';
    return { label, icon, color: 'warning' } as const;
  }
  if (!isServerReachable) {
    const label = translate('console.sync.offline');
    return { label, icon: 'cloud-offline-outline', color: 'textSecondary' } as const;
  }
  const label = translate('console.sync.synced');
  return { label, icon: 'checkmark-circle', color: 'success' } as const;
}

export const SyncIndicator = memo(function SyncIndicator(props: { pendingCount: number }) {
  const isServerReachable = useLogState((state) => state.isServerReachable);
  const { label, icon, color } = getAppearance(props.pendingCount, isServerReachable);

  return (
    <View style={[styles.pill, { borderColor: colors[color] }]}>
      <Icon name={icon} size={17} color={color} />
      <ConsoleText variant="control" size={14} color={color} testID="sync-indicator">
        {label}
      </ConsoleText>
    </View>
  );
});

const styles = StyleSheet.create({
  pill: {
    height: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm + 2,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
