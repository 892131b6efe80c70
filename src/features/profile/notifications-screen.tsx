import { getErrorMessage, type NotificationPreferences } from '@/api';
import { ListCard, Notice, Screen, SectionLabel, showToast, SwitchRow } from '@/components/ui';
import { translate } from '@/i18n';
import { useUpdateNotificationPreferencesMutation } from '@/queries/account';
import { useAccount } from '@/session';

import { NOTIFICATION_TOPICS } from './notification-topics';

export function NotificationsScreen() {
  const account = useAccount();
  const update = useUpdateNotificationPreferencesMutation();
  if (!account) return null;

  // A switch moves at once, and falls back to the saved value if the request fails.
  const preferences = update.isPending ? update.variables : account.notificationPreferences;

  function savePreference(name: keyof NotificationPreferences, isEnabled: boolean) {
    update.mutate(
      { ...preferences, [name]: isEnabled },
      { onError: (error) => showToast(getErrorMessage(error), 'danger') },
    );
  }

  return (
    <Screen title={translate('profile.notifications.title')} fallbackHref="/profile">
      <SectionLabel title={translate('profile.notifications.topics')} />
      <ListCard>
        {NOTIFICATION_TOPICS.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            icon={icon}
            title={translate(`profile.notifications.${name}.title`)}
            subtitle={translate(`profile.notifications.${name}.detail`)}
            value={preferences[name]}
            onChange={(isEnabled) => savePreference(name, isEnabled)}
          />
        ))}
      </ListCard>
      <SectionLabel title={translate('profile.notifications.delivery')} />
      <ListCard>
        <SwitchRow
          icon="mail-outline"
          title={translate('profile.notifications.email.title')}
          subtitle={translate('profile.notifications.email.detail', { email: account.email })}
          value={preferences.email}
          onChange={(isEnabled) => savePreference('email', isEnabled)}
        />
      </ListCard>
      <Notice message={translate('profile.notifications.myGamesNote')} />
    </Screen>
  );
}
