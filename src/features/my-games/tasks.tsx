import type { Match, MyTournament } from '@/api';
import { useNow } from '@/components/ui';
import { formatResult, getConfirmationDeadline, getMatchName } from '@/components/volleyball';
import { formatDuration, formatSetScores, joinDetails, translate } from '@/i18n';
import type { StoredMatch } from '@/scoring';

import { TaskCard } from './task-card';

const HOUR_MS = 60 * 60_000;

export function ConfirmTask({ match }: { match: Match }) {
  const remainingMs = getConfirmationDeadline(match.snapshot) - useNow(60_000);
  const roundedMs = remainingMs > HOUR_MS ? remainingMs - (remainingMs % HOUR_MS) : remainingMs;
  const timeLeft = translate('myGames.tasks.timeLeft', { duration: formatDuration(roundedMs) });
  return (
    <TaskCard
      title={translate('myGames.tasks.confirm')}
      detail={joinDetails(formatResult(match, match.snapshot), timeLeft)}
      icon="checkmark-done"
      color="accent"
      href={`/matches/${match.id}/confirm`}
    />
  );
}

export function DisputeTask({ match }: { match: Match }) {
  return (
    <TaskCard
      title={translate('myGames.tasks.resolve')}
      detail={joinDetails(formatResult(match, match.snapshot), match.tournamentName)}
      icon="flag"
      color="danger"
      href={`/matches/${match.id}/review`}
    />
  );
}

export function ApprovalTask({ tournament }: { tournament: MyTournament }) {
  const { summary, pendingTeamCount = 0 } = tournament;
  return (
    <TaskCard
      title={translate('myGames.tasks.approve', { count: pendingTeamCount })}
      detail={summary.name}
      icon="people"
      color="accent"
      href={`/tournaments/${summary.id}/teams`}
    />
  );
}

function getLogProblem({ isDiscarded, hasUnseenRejection }: StoredMatch) {
  if (isDiscarded) return 'discarded';
  return hasUnseenRejection ? 'rejected' : 'unsent';
}

/** A log on this device that has not reached the server, or cannot. The console explains it. */
export function StoredLogTask({ stored }: { stored: StoredMatch }) {
  const problem = getLogProblem(stored);
  return (
    <TaskCard
      title={translate(`myGames.tasks.${problem}`)}
      detail={joinDetails(
        getMatchName(stored.match),
        problem !== 'rejected' && formatSetScores(stored.setScores),
        translate(`myGames.tasks.${problem}Detail`),
      )}
      icon={problem === 'unsent' ? 'cloud-upload' : 'alert'}
      color="warning"
      href={`/matches/${stored.match.id}/console`}
    />
  );
}
