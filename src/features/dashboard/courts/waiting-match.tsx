import { StyleSheet } from 'react-native';

import type { Match, TeamLabel } from '@/api';
import { Button, DetailLine, Row, Text } from '@/components/ui';
import { getStageName, hasBothTeams } from '@/components/volleyball';
import { formatVenueStart, joinDetails, translate } from '@/i18n';
import { spacing } from '@/theme';

import { useStartCommand } from '../actions/use-match-commands';
import { useDashboard } from '../dashboard-context';
import { useScorerLabel } from '../matches/use-scorer-label';
import { computeDelayMs } from './court-state';
import { TileMatch } from './tile-match';

/** The next match of a court that is not in play, with the buttons that get it going. */
export function WaitingMatch({ match, now }: { match: Match; now: number }) {
  const { scorerLabel } = useScorerLabel(match);
  const isDelayed = computeDelayMs(match, now) > 0;
  const time = formatVenueStart(match.scheduledAt, now);
  const caption = isDelayed
    ? joinDetails(getStageName(match), translate('dashboard.court.wasDue', { time }), scorerLabel)
    : joinDetails(translate('dashboard.court.next', { time }), getStageName(match), scorerLabel);

  return (
    <>
      <TileMatch match={match} caption={caption} />
      <BusyTeamWarning match={match} />
      <Row style={styles.actions}>
        {hasBothTeams(match) ? (
          <StartButtons match={match} isUrgent={isDelayed} />
        ) : (
          <DetailLine
            icon="hourglass-outline"
            text={translate('dashboard.court.waitingForTeams')}
          />
        )}
      </Row>
    </>
  );
}

/** Names a team of `match` that is still playing on another court. */
function BusyTeamWarning({ match }: { match: Match }) {
  const { matchesByStatus } = useDashboard();
  const findLiveMatch = (team: TeamLabel) =>
    matchesByStatus.live.find(({ homeTeam, awayTeam }) =>
      [homeTeam?.id, awayTeam?.id].includes(team.id),
    );
  const busyTeam = [match.homeTeam, match.awayTeam].find((team) => team && findLiveMatch(team));
  const court = busyTeam && findLiveMatch(busyTeam)?.court;
  if (!busyTeam || !court) return null;
  return (
    <Text variant="caption" color="warning" numberOfLines={1}>
      {translate('dashboard.court.teamBusy', { team: busyTeam.name, court: court.label })}
    </Text>
  );
}

function StartButtons({ match, isUrgent }: { match: Match; isUrgent: boolean }) {
  const { hasOtherScorers, openDialog } = useDashboard();
  const { startMatch, isStarting } = useStartCommand(match);
  const mainProps = {
    fill: true,
    size: 'small',
    variant: isUrgent ? 'primary' : 'secondary',
  } as const;
  const startProps = { isLoading: isStarting, onPress: startMatch };

  if (match.scorer) {
    return (
      <Button {...mainProps} {...startProps} label={translate('dashboard.actions.startNow')} />
    );
  }
  return (
    <>
      <Button
        {...mainProps}
        label={translate(`dashboard.actions.${hasOtherScorers ? 'assignScorer' : 'enterResult'}`)}
        onPress={() =>
          openDialog({ type: hasOtherScorers ? 'scorer' : 'result', matchId: match.id })
        }
      />
      <Button
        {...startProps}
        label={translate('dashboard.actions.start')}
        size="small"
        variant="secondary"
      />
    </>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: spacing.sm } });
