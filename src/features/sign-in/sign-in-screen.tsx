import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Row, Screen, Text } from '@/components/ui';
import { useIsKeyboardVisible } from '@/components/ui/use-is-keyboard-visible';
import { CourtArtwork, Mark } from '@/components/volleyball';
import { translate } from '@/i18n';
import { useSession } from '@/session';
import { sizes, spacing, useLayout } from '@/theme';

import { EmailForm } from './email-form';

/** The artwork takes the height that the form leaves, up to a share of the window. */
const FORM_HEIGHT = 420;
const MIN_ARTWORK_HEIGHT = 120;
const MAX_ARTWORK_SHARE = 0.44;

export function SignInScreen() {
  const insets = useSafeAreaInsets();
  const { height } = useLayout();
  const isFocused = useIsFocused();
  const hasArtwork = !useIsKeyboardVisible();
  const hasInvite = useSession((state) => state.redirectPath?.includes('invite/') ?? false);
  const artworkHeight = Math.min(height * MAX_ARTWORK_SHARE, height - FORM_HEIGHT);

  return (
    <Screen isFullBleed={hasArtwork}>
      {hasArtwork && isFocused && <StatusBar style="dark" />}
      {hasArtwork && (
        <CourtArtwork
          surface="sand"
          height={Math.max(MIN_ARTWORK_HEIGHT, artworkHeight)}
          style={{ paddingTop: insets.top }}
        />
      )}
      <Column gap="xl" style={[styles.content, hasArtwork && styles.margins]}>
        <Column gap="sm">
          <Row gap="md">
            <Mark size={48} />
            <Text role="heading" variant="display">
              {translate('common.appName')}
            </Text>
          </Row>
          <Text variant="lead" color="textSecondary">
            {translate(hasInvite ? 'signIn.inviteWaiting' : 'signIn.tagline')}
          </Text>
        </Column>
        <EmailForm />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    alignSelf: 'center',
    paddingTop: spacing.md,
  },
  margins: { paddingHorizontal: spacing.screen },
});
