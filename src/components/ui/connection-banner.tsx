import { StyleSheet } from 'react-native';

import { NetworkError } from '@/api';
import { translate } from '@/i18n';
import { useIsOnline } from '@/queries/client';
import { radii, spacing, toneColors } from '@/theme';

import { Icon } from './icon';
import { Row } from './stack';
import { Text } from './text';

type ConnectionBannerProps = {
  /** The error of the last refetch of the cached content below the banner. */
  error?: unknown;
  /** Shows the banner with this text, whatever the connection state. */
  message?: string;
};

/** Renders nothing while the device is online and neither `error` nor `message` is set. */
export function ConnectionBanner({ error, message }: ConnectionBannerProps) {
  const isOnline = useIsOnline();
  if (isOnline && !error && !message) return null;

  const isOffline = !isOnline || error instanceof NetworkError;
  return (
    <Row role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color="warning" />
      <Text variant="captionStrong" color="warning" style={styles.message}>
        {message ?? translate(isOffline ? 'common.offlineBanner' : 'common.refreshFailedBanner')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.inner,
    backgroundColor: toneColors.warning.background,
  },
  message: { flex: 1 },
});
