import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button, Card, FieldMessage, Icon, Text } from '@/components/ui';
import { useDevice, type PermissionState } from '@/device';
import { translate } from '@/i18n';
import { colors, radii, spacing } from '@/theme';

import { parseInviteLink, type ParsedInvite } from './parse-invite';

type InviteScannerProps = { onScan: (invite: Required<ParsedInvite>) => void };

/** Explains the camera's use, asks for permission when pressed, and then shows the viewfinder. */
export function InviteScanner({ onScan }: InviteScannerProps) {
  const { scanner, openSettings } = useDevice();
  const [permission, setPermission] = useState<PermissionState>('undetermined');
  if (permission === 'granted') return <Viewfinder onScan={onScan} />;

  async function handleStart() {
    Keyboard.dismiss();
    setPermission(await scanner.requestPermission());
  }

  const messageKey = permission === 'undetermined' ? 'explanation' : permission;
  return (
    <Card>
      <View style={styles.badge}>
        <Icon name="qr-code-outline" size={40} color="accent" />
      </View>
      <Text variant="caption" color="textSecondary" align="center" aria-live="polite">
        {translate(`invites.scan.${messageKey}`)}
      </Text>
      <Button
        label={translate('invites.scan.action')}
        icon="scan-outline"
        variant="secondary"
        onPress={handleStart}
      />
      {permission === 'blocked' && (
        <Button
          label={translate('invites.scan.openSettings')}
          variant="text"
          onPress={openSettings}
        />
      )}
    </Card>
  );
}

function Viewfinder({ onScan }: InviteScannerProps) {
  const { scanner, playHaptic } = useDevice();
  const [error, setError] = useState<string>();
  // The camera reports the same code on every frame.
  const hasScanned = useRef(false);

  function handleScan(text: string) {
    if (hasScanned.current) return;
    const invite = parseInviteLink(text);
    if (!invite) return setError(translate('invites.scan.notAnInvite'));
    hasScanned.current = true;
    playHaptic('success');
    onScan(invite);
  }

  return (
    <>
      <FieldMessage hint={translate('invites.scan.instruction')} error={error} />
      <Card isFlush style={styles.viewfinder}>
        <scanner.ScannerView onScan={handleScan} style={StyleSheet.absoluteFill} />
        <View style={styles.frame} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center', paddingTop: spacing.sm },
  viewfinder: {
    flexGrow: 1,
    minHeight: 190,
    maxHeight: 420,
    alignItems: 'center',
    justifyContent: 'center',
  },
  frame: {
    height: '66%',
    aspectRatio: 1,
    borderRadius: radii.sheet,
    borderWidth: 3,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
});
