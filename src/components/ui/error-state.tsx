import { router } from 'expo-router';

import { getErrorMessage, hasErrorCode, NetworkError } from '@/api';
import { translate } from '@/i18n';

import { EmptyState } from './empty-state';

type ErrorStateProps = { error: unknown; onRetry: () => void; isRetrying?: boolean };

export function isNotFoundError(error: unknown): boolean {
  return hasErrorCode(error, 'not_found', 'match_not_found');
}

/** Offers a retry or, when the resource no longer exists for this user, a way to other screens. */
export function ErrorState({ error, onRetry, isRetrying }: ErrorStateProps) {
  if (isNotFoundError(error)) return <NotFoundState message={getErrorMessage(error)} />;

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

function NotFoundState({ message }: { message: string }) {
  return (
    <EmptyState
      icon="search-outline"
      title={translate('common.notFound.title')}
      message={message}
      action={{
        label: translate('common.notFound.myGames'),
        onPress: () => router.dismissTo('/my-games'),
      }}
      secondaryAction={{
        label: translate('common.notFound.discover'),
        onPress: () => router.dismissTo('/'),
      }}
    />
  );
}
