import type { Match, MyTournament } from '@/api';
import { SectionLabel } from '@/components/ui';
import { translate } from '@/i18n';
import type { StoredMatch } from '@/scoring';

import { ExpandableList } from './expandable-list';
import { MatchRow } from './match-row';
import type { ScoringAssignment } from './scoring-assignments';
import { ScoringCard } from './scoring-card';
import { ApprovalTask, ConfirmTask, DisputeTask, StoredLogTask } from './tasks';

export interface Tasks {
  storedLogs: StoredMatch[];
  disputes: Match[];
  confirmations: Match[];
  approvals: MyTournament[];
  assignments: ScoringAssignment[];
}

export function hasTasks(tasks: Tasks): boolean {
  return Object.values(tasks).some((list) => list.length > 0);
}

/** The next match to score comes first, since unsent results pile up while there is no signal. */
export function TaskSection({ tasks }: { tasks: Tasks }) {
  if (!hasTasks(tasks)) return null;
  const [nextAssignment, ...laterAssignments] = tasks.assignments;

  return (
    <>
      <SectionLabel title={translate('myGames.sections.tasks')} />
      {nextAssignment && <ScoringCard assignment={nextAssignment} />}
      {tasks.storedLogs.map((stored) => (
        <StoredLogTask key={stored.match.id} stored={stored} />
      ))}
      {tasks.disputes.map((match) => (
        <DisputeTask key={match.id} match={match} />
      ))}
      {tasks.confirmations.map((match) => (
        <ConfirmTask key={match.id} match={match} />
      ))}
      {tasks.approvals.map((tournament) => (
        <ApprovalTask key={tournament.summary.id} tournament={tournament} />
      ))}
      <ExpandableList>
        {laterAssignments.map(({ match, stored }) => (
          <MatchRow
            key={match.id}
            match={match}
            note={translate(stored ? 'myGames.scoring.readyOffline' : 'myGames.scoring.youScore')}
            href={`/matches/${match.id}/console`}
          />
        ))}
      </ExpandableList>
    </>
  );
}
