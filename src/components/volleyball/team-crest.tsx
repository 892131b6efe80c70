import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Match, Side, TeamLabel } from '@/api';
import { getInitials, Text } from '@/components/ui';
import { useDevice } from '@/device';
import { useSession } from '@/session';
import { colors, fontFamilies } from '@/theme';

import { getCrestColor } from './crest-color';
import { getSideTeam } from './match-labels';

type TeamCrestProps = {
  /** Without a team, the crest is the dashed placeholder of an unfilled bracket slot. */
  team: TeamLabel | undefined;
  size?: number;
  /** Replaces the colour derived from the team's id, to match the home or away colour. */
  color?: string;
};

/** A team's logo, or its initials until one has loaded. Decorative: the name is beside it. */
export function TeamCrest({ team, size = 26, color }: TeamCrestProps) {
  const frame = { width: size, height: size, borderRadius: size * 0.28 };
  if (!team) return <View style={[frame, styles.placeholder]} />;

  return (
    <View
      aria-hidden
      style={[frame, styles.crest, { backgroundColor: color ?? getCrestColor(team.id) }]}
    >
      <Text
        allowFontScaling={false}
        color="onAccent"
        style={[styles.initials, { fontSize: size * 0.48, lineHeight: size * 0.6 }]}
      >
        {getInitials(team.name)}
      </Text>
      {team.logoPath && <Logo key={team.logoPath} logoPath={team.logoPath} />}
    </View>
  );
}

type SideCrestProps = Omit<TeamCrestProps, 'team'> & { match: Match; side: Side };

/** The crest of one side of `match`, in a colour that differs from the other side's. */
export function SideCrest({ match, side, size, color }: SideCrestProps) {
  const team = getSideTeam(match, side);
  const opponentId = side === 'away' ? match.homeTeam?.id : undefined;
  const distinctColor = team && getCrestColor(team.id, opponentId);
  return <TeamCrest team={team} size={size} color={color ?? distinctColor} />;
}

function Logo({ logoPath }: { logoPath: string }) {
  const { apiBaseUrl } = useDevice();
  const token = useSession((state) => state.session?.token);
  const [isLoaded, setIsLoaded] = useState(false);
  const source = useMemo(
    () => ({ uri: apiBaseUrl + logoPath, headers: { Authorization: `Bearer ${token}` } }),
    [apiBaseUrl, logoPath, token],
  );
  if (!token) return null;

  return (
    <Image
      source={source}
      accessibilityLabel=""
      contentFit="cover"
      onLoad={() => setIsLoaded(true)}
      style={[StyleSheet.absoluteFill, isLoaded && styles.logoBackground]}
    />
  );
}

const styles = StyleSheet.create({
  crest: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initials: { fontFamily: fontFamilies.score },
  placeholder: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.borderStrong },
  // Hides the initials behind a logo with transparency.
  logoBackground: { backgroundColor: colors.white },
});
