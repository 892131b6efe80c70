import type { ErrorBoundaryProps } from 'expo-router';

import { EmptyState, Screen } from '@/components/ui';
import { translate } from '@/i18n';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title={translate('navigation.crash.title')}
        message={translate('navigation.crash.message')}
        action={{ label: translate('navigation.crash.action'), icon: 'refresh', onPress: retry }}
      />
    </Screen>
  );
}
