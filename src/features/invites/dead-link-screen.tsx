import { router } from 'expo-router';

import { EmptyState, Screen } from '@/components/ui';
import { translate } from '@/i18n';

export function DeadLinkScreen() {
  return (
    <Screen title={translate('invites.title')}>
      <EmptyState
        icon="unlink-outline"
        title={translate('invites.deadLink.title')}
        message={translate('invites.deadLink.message')}
        action={{
          label: translate('invites.deadLink.action'),
          onPress: () => router.replace('/invite'),
        }}
        secondaryAction={{
          label: translate('invites.discover'),
          onPress: () => router.dismissTo('/'),
        }}
      />
    </Screen>
  );
}
