import { router } from 'expo-router';

import { EmptyState, Screen } from '@/components/ui';
import { translate } from '@/i18n';
import { useAccount } from '@/session';

export function NotFoundScreen() {
  const account = useAccount();
  const signedInPath = account?.profile ? '/' : '/welcome';
  return (
    <Screen>
      <EmptyState
        icon="flag-outline"
        title={translate('navigation.notFound.title')}
        message={translate('navigation.notFound.message')}
        action={{
          label: translate('navigation.notFound.action'),
          onPress: () => router.dismissTo(account ? signedInPath : '/sign-in'),
        }}
      />
    </Screen>
  );
}
