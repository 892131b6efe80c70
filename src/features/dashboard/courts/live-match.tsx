import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { Match, MatchSnapshot } from '@/api';
import { Button, Text, Touchable } from '@/components/ui';
import { getCurrentSetName, getMatchName, getStageName } from '@/components/volleyball';
import { formatDuration, formatVenueStart, joinDetails, translate } from '@/i18n';
import { useMatchSnapshot } from '@/queries/snapshots';
import { colors, sizes, spacing } from '@/theme';

import { useDashboard } from '../dashboard-context';
import { useScorerLabel } from '../matches/use-scorer-label';
import { TileMatch } from './tile-match';

type TileMatchProps = { match: Match; now: number };

function getHighlight({ play }: MatchSnapshot, now: number): string | undefined {
  if (play?.timeout && Date.parse(play.timeout.endsAt) > now) {
    return translate('dashboard.court.timeout');
  }
  if (play?.matchPointSide) return translate('labels.matchPoint');
  return play?.setPointSide && translate('labels.setPoint');
}

export function LiveMatch({ match, now }: TileMatchProps) {
  const router = useRouter();
  const snapshot = useMatchSnapshot(match);
  const { scorerLabel, isOwnMatch } = useScorerLabel(match);
  const highlight = getHighlight(snapshot, now);
  const activity = snapshot.lastEventAt
    ? translate('dashboard.court.lastPoint', {
        duration: formatDuration(now - Date.parse(snapshot.lastEventAt)),
      })
    : scorerLabel;

  const caption = (
    <>
      {joinDetails(getStageName(match), getCurrentSetName(snapshot))}
      {' · '}
      {highlight ? (
        <Text variant="captionStrong" color="accent">
          {highlight}
        </Text>
      ) : (
        activity
      )}
    </>
  );

  return (
    <>
      <TileMatch match={match} caption={caption} />
      {isOwnMatch && (
        <Button
          label={translate('dashboard.actions.openConsole')}
          size="small"
          style={styles.button}
          onPress={() => router.navigate(`/matches/${match.id}/console`)}
        />
      )}
    </>
  );
}

export function NextMatchLine({ match, now }: TileMatchProps) {
  const { openDialog } = useDashboard();
  const time = formatVenueStart(match.scheduledAt, now);
  return (
    <Touchable
      accessibilityHint={translate('dashboard.matches.opensActions')}
      onPress={() => openDialog({ type: 'matchMenu', matchId: match.id })}
      style={styles.nextLine}
    >
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {joinDetails(translate('dashboard.court.next', { time }), getMatchName(match))}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.sm },
  nextLine: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginTop: spacing.sm,
    marginBottom: -spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
