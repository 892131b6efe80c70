import type { Match, Person, ScorerCandidate } from '@/api';
import { Avatar, CheckRow } from '@/components/ui';
import { formatVenueTime, joinDetails, translate } from '@/i18n';

import { useDashboard } from '../dashboard-context';
import { SearchableList } from '../row-list';

interface ScorerListProps {
  match: Match;
  candidates: ScorerCandidate[];
  selectedId: string | undefined;
  disabled: boolean;
  onSelect: (scorer: Person) => void;
}

/** Lists people without a team first, and last those whose team plays at the time of `match`. */
export function ScorerList({ match, candidates, selectedId, disabled, onSelect }: ScorerListProps) {
  const { scheduled, live } = useDashboard().matchesByStatus;
  const playingTeamNames = [...scheduled, ...live]
    .filter(({ scheduledAt }) => scheduledAt === match.scheduledAt)
    .flatMap(({ homeTeam, awayTeam }) => [homeTeam?.name, awayTeam?.name]);
  const isPlaying = ({ teamName }: ScorerCandidate) =>
    teamName !== undefined && playingTeamNames.includes(teamName);
  const getRank = (candidate: ScorerCandidate) =>
    Number(candidate.teamName !== undefined) + Number(isPlaying(candidate));
  const time = formatVenueTime(match.scheduledAt);

  return (
    <SearchableList
      items={[...candidates].sort((first, second) => getRank(first) - getRank(second))}
      searchLabel={translate('dashboard.scorer.search')}
      emptyMessage={translate('dashboard.scorer.noneFound')}
      getText={({ displayName, teamName }) => joinDetails(displayName, teamName)}
      renderRow={(candidate) => (
        <CheckRow
          role="radio"
          title={candidate.displayName}
          subtitle={joinDetails(
            candidate.isOrganizer && translate('dashboard.scorer.you'),
            candidate.teamName,
            isPlaying(candidate) && translate('dashboard.scorer.isPlaying', { time }),
          )}
          leading={<Avatar name={candidate.displayName} size={36} />}
          isChecked={candidate.id === selectedId}
          disabled={disabled}
          onChange={() => onSelect(candidate)}
        />
      )}
    />
  );
}
