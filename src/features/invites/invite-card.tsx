import type { RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';

import type { Invite, Surface } from '@/api';
import { Card, Column, DetailLine, Text, type IconName } from '@/components/ui';
import { CourtArtwork } from '@/components/volleyball';
import { translate } from '@/i18n';
import { colors, radii, spacing, useLayout } from '@/theme';

import { formatInviteCode } from './parse-invite';

const AUDIENCE_ICONS = {
  private: 'lock-closed',
  public: 'globe-outline',
  draft: 'time-outline',
  cancelled: 'close-circle-outline',
  team: 'people-outline',
} satisfies Record<string, IconName>;

/** The share of the image's side that stays white, about the four modules that scanners need. */
const QUIET_ZONE_RATIO = 0.12;

/** The tournament or team of an invite, as the share screen presents it. */
export interface InviteSubject {
  name: string;
  surface: Surface;
  audience: keyof typeof AUDIENCE_ICONS;
  /** Precedes the link in the share sheet. */
  message: string;
}

type InviteCardProps = { subject: InviteSubject; invite: Invite; qrCodeRef: RefObject<Svg | null> };

export function InviteCard({ subject, invite, qrCodeRef }: InviteCardProps) {
  const { isCompact, isTablet } = useLayout();
  const phoneQrSize = isCompact ? 184 : 228;
  const qrSize = isTablet ? 300 : phoneQrSize;
  const spelledCode = Array.from(invite.code).join(' ');

  return (
    <Card isFlush>
      <CourtArtwork surface={subject.surface} framing="banner" height={isCompact ? 44 : 84} />
      <Column gap="md" align="center" style={styles.content}>
        <Column gap="xs" align="center" style={styles.heading}>
          <Text role="heading" variant="heading" preserveCase align="center">
            {subject.name}
          </Text>
          <DetailLine
            icon={AUDIENCE_ICONS[subject.audience]}
            text={translate(`invites.share.audience.${subject.audience}`)}
          />
        </Column>
        <View
          accessible
          role="img"
          aria-label={translate('invites.share.qrCode')}
          style={styles.qr}
        >
          <QRCode
            value={invite.url}
            size={qrSize}
            quietZone={qrSize * QUIET_ZONE_RATIO}
            color={colors.onAccent}
            backgroundColor={colors.white}
            getRef={(svg: Svg | null) => {
              qrCodeRef.current = svg;
            }}
          />
        </View>
        <Text
          selectable
          variant="scoreMedium"
          aria-label={translate('invites.share.code', { code: spelledCode })}
          style={styles.code}
        >
          {formatInviteCode(invite.code)}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingBottom: spacing.md },
  heading: { maxWidth: '100%' },
  qr: { overflow: 'hidden', borderRadius: radii.card },
  code: { fontSize: 32, lineHeight: 38, letterSpacing: 4 },
});
