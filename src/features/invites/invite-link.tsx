import { StyleSheet } from 'react-native';

import { Card, IconButton, Text } from '@/components/ui';
import { translate } from '@/i18n';
import { radii, spacing } from '@/theme';

export function InviteLink({ url, onCopy }: { url: string; onCopy: () => void }) {
  return (
    <Card isFlush style={styles.row}>
      <Text variant="caption" numberOfLines={1} ellipsizeMode="middle" style={styles.url}>
        {url.replace(/^https?:\/\//, '')}
      </Text>
      <IconButton icon="copy-outline" label={translate('invites.share.copy')} onPress={onCopy} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radii.control,
  },
  url: { flex: 1 },
});
