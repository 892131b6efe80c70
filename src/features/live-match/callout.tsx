import moment from 'moment';
import { StyleSheet, View } from 'react-native';

import type { Match, Side } from '@/api';
import { Text, useNow } from '@/components/ui';
import { describeSets, getSideName } from '@/components/volleyball';
import { joinDetails, translate } from '@/i18n';
import { getMatchWinner } from '@/scoring/rules/sets';
import { colors, radii, sizes, spacing, useLayout } from '@/theme';

const COUNTDOWN_INTERVAL_MS = 500;
const IDLE_INTERVAL_MS = 60_000;

/** The strip under the score. It shows the format between highlights, so its height is constant. */
export function Callout({ match }: { match: Match }) {
  const now = useNow(match.snapshot.play?.timeout ? COUNTDOWN_INTERVAL_MS : IDLE_INTERVAL_MS);
  const highlight = getHighlight(match, now);
  const { isCompact } = useLayout();
  if (!highlight) {
    return (
      <View style={styles.strip}>
        <Text variant="caption" color="textSecondary" align="center">
          {describeSets(match.rules)}
        </Text>
      </View>
    );
  }
  return (
    <View style={[styles.strip, { backgroundColor: colors[highlight.side] }]}>
      <Text
        variant={isCompact ? 'subheading' : 'heading'}
        color="onAccent"
        align="center"
        numberOfLines={2}
      >
        {joinDetails(highlight.label, getSideName(match, highlight.side))}
      </Text>
    </View>
  );
}

function getHighlight(match: Match, now: number): { label: string; side: Side } | undefined {
  const { play, status, winnerSide, setScores } = match.snapshot;
  if (status === 'final' && winnerSide) {
    return { label: translate('liveMatch.callout.winner'), side: winnerSide };
  }
  if (!play) return undefined;

  const lastScore = setScores.at(-1);
  if (play.isSetWon && lastScore) {
    const outcome = getMatchWinner(match.rules, setScores) ? 'matchWon' : 'setWon';
    const side = lastScore.home > lastScore.away ? 'home' : 'away';
    return { label: translate(`liveMatch.callout.${outcome}`), side };
  }

  const remainingMs = play.timeout ? moment(play.timeout.endsAt).diff(now) : 0;
  if (play.timeout && remainingMs > 0) {
    // The cap absorbs a device clock that runs behind the scorer's.
    const seconds = Math.min(match.rules.timeoutSeconds, Math.ceil(remainingMs / 1000));
    const time = moment.utc(seconds * 1000).format('m:ss');
    return { label: translate('liveMatch.callout.timeout', { time }), side: play.timeout.side };
  }
  if (play.matchPointSide) {
    return { label: translate('labels.matchPoint'), side: play.matchPointSide };
  }
  return play.setPointSide && { label: translate('labels.setPoint'), side: play.setPointSide };
}

const styles = StyleSheet.create({
  strip: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
});
