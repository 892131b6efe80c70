import type { Match } from '@/api';
import { SectionLabel } from '@/components/ui';
import { translate } from '@/i18n';
import type { StoredMatch } from '@/scoring';

import { ExpandableList } from './expandable-list';
import { MatchRow } from './match-row';
import type { ScoringAssignment } from './scoring-assignments';
import { ScoringCard } from './scoring-card';
import { ConfirmTask, DisputeTask, StoredLogTask } from './tasks';

export interface Tasks {
  storedLogs: StoredMatch[];
  disputes: Match[];
  confirmations: Match[];
  assignments: ScoringAssignment[];
}

export function hasTasks({ storedLogs, disputes, confirmations, assignments }: Tasks): boolean {
  return storedLogs.length + disputes.length + confirmations.length + assignments.length > 0;
}

export function TaskSection({ tasks }: { tasks: Tasks }) {
  if (!hasTasks(tasks)) return null;
  const [nextAssignment, ...laterAssignments] = tasks.assignments;

  return (
    <>
      <SectionLabel title={translate('myGames.sections.tasks')} />
      {tasks.storedLogs.map((stored) => (
        <StoredLogTask key={stored.match.id} stored={stored} />
      ))}
      {tasks.disputes.map((match) => (
        <DisputeTask key={match.id} match={match} />
      ))}
      {tasks.confirmations.map((match) => (
        <ConfirmTask key={match.id} match={match} />
      ))}
      {nextAssignment && <ScoringCard assignment={nextAssignment} />}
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
