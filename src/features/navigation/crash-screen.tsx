import { useQueryClient } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';

import { EmptyState, Screen } from '@/components/ui';
import { translate } from '@/i18n';
import { removeCachedResponses } from '@/queries/client';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const queryClient = useQueryClient();

  // A cached response that caused the crash would cause it again, before any refetch.
  function retryWithoutCache() {
    removeCachedResponses(queryClient);
    void retry();
  }

  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title={translate('navigation.crash.title')}
        message={translate('navigation.crash.message')}
        action={{
          label: translate('navigation.crash.action'),
          icon: 'refresh',
          onPress: retryWithoutCache,
        }}
      />
    </Screen>
  );
}
