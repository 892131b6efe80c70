import { DarkTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';

import { ToastHost } from '@/components/ui';
import { useAccount } from '@/session';
import { colors } from '@/theme';

import { SIGNED_IN_ROUTES } from './signed-in-routes';

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    border: colors.border,
    text: colors.text,
  },
};

export function RootLayout() {
  const account = useAccount();
  const isSignedIn = account !== undefined;
  const hasProfile = account?.profile !== undefined;

  return (
    <View style={styles.root}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style="light" />
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={hasProfile}>
            {SIGNED_IN_ROUTES.map((name) => (
              <Stack.Screen key={name} name={name} />
            ))}
          </Stack.Protected>
          <Stack.Protected guard={isSignedIn && !hasProfile}>
            <Stack.Screen name="welcome" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="sign-in" />
            <Stack.Screen name="sign-in-code" />
          </Stack.Protected>
        </Stack>
        <ToastHost />
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
