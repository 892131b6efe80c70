import { openURL } from 'expo-linking';

import { Icon, ListCard, ListRow, Screen, Text } from '@/components/ui';
import { translate } from '@/i18n';

const CREDITS = [
  { name: 'geoNames', icon: 'earth-outline', url: 'https://www.geonames.org' },
  { name: 'barlow', icon: 'text-outline', url: 'https://github.com/jpt/barlow' },
  { name: 'inter', icon: 'text-outline', url: 'https://rsms.me/inter' },
  { name: 'ionicons', icon: 'shapes-outline', url: 'https://ionic.io/ionicons' },
] as const;

export function CreditsScreen() {
  return (
    <Screen title={translate('profile.credits.title')} fallbackHref="/profile">
      <Text color="textSecondary">{translate('profile.credits.message')}</Text>
      <ListCard>
        {CREDITS.map(({ name, icon, url }) => (
          <ListRow
            key={name}
            role="link"
            icon={icon}
            title={translate(`profile.credits.${name}.title`)}
            subtitle={translate(`profile.credits.${name}.detail`)}
            trailing={<Icon name="open-outline" color="textSecondary" />}
            onPress={() => void openURL(url).catch(console.warn)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
