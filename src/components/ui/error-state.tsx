import { getErrorMessage, NetworkError } from '@/api';
import { translate } from '@/i18n';

import { EmptyState } from './empty-state';

type ErrorStateProps = { error: unknown; onRetry: () => void; isRetrying?: boolean };

export function ErrorState({ error, onRetry, isRetrying }: ErrorStateProps) {
  const isOffline = error instanceof NetworkError;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={translate(isOffline ? 'common.offlineTitle' : 'common.errorTitle')}
      message={getErrorMessage(error)}
      action={{
        label: translate('common.retry'),
        icon: 'refresh',
        isLoading: isRetrying,
        onPress: onRetry,
      }}
    />
  );
}
