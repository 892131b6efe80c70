import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { translate } from '@/i18n';
import { colors, radii, sizes, spacing } from '@/theme';

export function InviteShortcut() {
  const label = translate('discover.haveInvite');
  return (
    <Touchable aria-label={label} onPress={() => router.navigate('/invite')} style={styles.row}>
      <Icon name="ticket-outline" size={18} color="accent" />
      <Text variant="control" style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  label: { flex: 1 },
});
