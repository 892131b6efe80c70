import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Card,
  Column,
  Avatar,
  ListCard,
  ListRow,
  Row,
  Screen,
  SectionLabel,
  SplitView,
  Text,
} from '@/components/ui';
import { Mark } from '@/components/volleyball';
import { formatDate, joinDetails, translate } from '@/i18n';
import { useAccount } from '@/session';
import { spacing, useLayout } from '@/theme';

import { NOTIFICATION_TOPICS } from './notification-topics';
import { SignOutDialog } from './sign-out-dialog';

export function ProfileScreen() {
  const account = useAccount();
  const { isTablet } = useLayout();
  const [isSigningOut, setIsSigningOut] = useState(false);
  if (!account?.profile) return null;

  const { email, profile, notificationPreferences } = account;
  const enabledTopics = NOTIFICATION_TOPICS.filter(({ name }) => notificationPreferences[name]);

  return (
    <Screen isTab isWide title={translate('profile.title')}>
      <Card>
        <Row gap="lg">
          <Avatar name={profile.displayName} size={64} />
          <Column fill gap="none">
            <Text variant="heading" preserveCase numberOfLines={3}>
              {profile.displayName}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {email}
            </Text>
          </Column>
        </Row>
      </Card>
      <SplitView isSplit={isTablet}>
        <>
          <SectionLabel title={translate('profile.sections.settings')} />
          <ListCard>
            <ListRow
              icon="person-outline"
              title={translate('profile.details.title')}
              subtitle={joinDetails(
                formatDate(profile.birthDate, 'full'),
                translate(`labels.gender.${profile.gender}`),
              )}
              onPress={() => router.navigate('/account/edit')}
            />
            <ListRow
              icon="notifications-outline"
              title={translate('profile.notifications.title')}
              subtitle={translate('profile.notifications.summary', { count: enabledTopics.length })}
              onPress={() => router.navigate('/account/notifications')}
            />
            <ListRow
              icon="heart-outline"
              title={translate('profile.credits.title')}
              onPress={() => router.navigate('/account/credits')}
            />
          </ListCard>
        </>
        <SectionLabel title={translate('profile.sections.account')} />
        <ListCard>
          <ListRow
            icon="log-out-outline"
            title={translate('profile.signOut.action')}
            trailing={null}
            onPress={() => setIsSigningOut(true)}
          />
          <ListRow
            icon="trash-outline"
            title={translate('profile.deletion.title')}
            isDestructive
            onPress={() => router.navigate('/account/delete')}
          />
        </ListCard>
      </SplitView>
      <Row justify="center" style={styles.version}>
        <Mark size={16} />
        <Text variant="caption" color="textSecondary">
          {translate('profile.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </Row>
      {isSigningOut && <SignOutDialog email={email} onCancel={() => setIsSigningOut(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { paddingTop: spacing.md } });
