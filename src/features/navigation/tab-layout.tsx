import { Tabs } from 'expo-router/js-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text } from '@/components/ui';
import { translate } from '@/i18n';
import { useAccountRefresh } from '@/queries/account';
import { countTasks, useMyGamesQuery } from '@/queries/my-games';
import { useAssignmentDownloads } from '@/scoring';
import { colors, fontFamilies, spacing } from '@/theme';

import { useOpenRedirectPath } from './use-open-redirect-path';
import { useResumeConsole } from './use-resume-console';

const TAB_BAR_HEIGHT = 62;

const TABS = [
  { name: 'index', titleKey: 'discover', icon: 'compass' },
  { name: 'my-games', titleKey: 'myGames', icon: 'calendar' },
  { name: 'my-teams', titleKey: 'myTeams', icon: 'people' },
  { name: 'profile', titleKey: 'profile', icon: 'person-circle' },
] as const;

/** The default label follows Android's text size without limit, and overflows the bar. */
function renderTabLabel({ focused, children }: { focused: boolean; children: string }) {
  return (
    <Text
      variant="captionStrong"
      color={focused ? 'accent' : 'textSecondary'}
      align="center"
      maxFontSizeMultiplier={1.2}
      numberOfLines={1}
      style={styles.label}
    >
      {children}
    </Text>
  );
}

export function TabLayout() {
  useOpenRedirectPath();
  useResumeConsole();
  useAccountRefresh();
  const insets = useSafeAreaInsets();
  const { data: myGames } = useMyGamesQuery();
  useAssignmentDownloads(myGames?.matchesToScore);
  const taskCount = myGames ? countTasks(myGames) : 0;

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabel: renderTabLabel,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      {TABS.map(({ name, titleKey, icon }) => {
        const title = translate(`navigation.tabs.${titleKey}`);
        const hasBadge = name === 'my-games' && taskCount > 0;
        return (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title,
              tabBarBadge: hasBadge ? taskCount : undefined,
              tabBarAccessibilityLabel: hasBadge
                ? translate('navigation.tabWithTasks', { title, count: taskCount })
                : title,
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? icon : `${icon}-outline`}
                  size={25}
                  color={focused ? 'accent' : 'textSecondary'}
                />
              ),
            }}
          />
        );
      })}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.xs, backgroundColor: colors.surface, borderTopColor: colors.border },
  label: { fontSize: 12, lineHeight: 16 },
  badge: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 11,
    color: colors.onAccent,
    backgroundColor: colors.live,
  },
});
