import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '@/components/ui';
import { translate } from '@/i18n';
import { useLogState } from '@/scoring';
import { colors, radii, spacing } from '@/theme';

export function StorageErrorBanner() {
  const hasStorageError = useLogState((state) => state.hasStorageError);
  if (!hasStorageError) return null;

  return (
    <Row accessible role="alert" style={styles.banner}>
      <Icon name="alert-circle" color="consoleBackground" />
      <Text variant="captionStrong" color="consoleBackground" style={styles.message}>
        {translate('console.storageError')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.sm, borderRadius: radii.inner, backgroundColor: colors.danger },
  message: { flex: 1 },
});
