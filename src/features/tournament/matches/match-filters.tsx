import { useState } from 'react';

import type { Schedule, TeamLabel } from '@/api';
import { CheckRow, Chip, EmptyState, ListCard, Sheet } from '@/components/ui';
import { TeamCrest } from '@/components/volleyball';
import { translate } from '@/i18n';

import { HorizontalScroll } from '../horizontal-scroll';
import { NO_FILTER, type MatchFilter } from './match-rows';

type MatchFiltersProps = {
  schedule: Schedule;
  ownTeamIds: readonly string[];
  filter: MatchFilter;
  hasResults: boolean;
  onChange: (filter: MatchFilter) => void;
};

export function MatchFilters({
  schedule,
  ownTeamIds,
  filter,
  hasResults,
  onChange,
}: MatchFiltersProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const teams = schedule.pools.flatMap((pool) => pool.standings.map(({ team }) => team));
  const isOwnTeamSelected = filter.teamIds.some((teamId) => ownTeamIds.includes(teamId));
  const otherTeam = isOwnTeamSelected
    ? undefined
    : teams.find(({ id }) => id === filter.teamIds[0]);

  function selectTeams(teamIds: readonly string[]) {
    setIsPickerOpen(false);
    onChange({ ...filter, teamIds });
  }

  return (
    <>
      <HorizontalScroll>
        {ownTeamIds.length > 0 && (
          <Chip
            label={translate('tournament.matches.myTeam')}
            isSelected={isOwnTeamSelected}
            onPress={() => selectTeams(isOwnTeamSelected ? [] : ownTeamIds)}
          />
        )}
        <Chip
          label={translate('tournament.matches.hideFinished')}
          isSelected={filter.hidesFinished}
          onPress={() => onChange({ ...filter, hidesFinished: !filter.hidesFinished })}
        />
        {otherTeam ? (
          <Chip icon="close" label={otherTeam.name} isSelected onPress={() => selectTeams([])} />
        ) : (
          <Chip
            icon="search"
            label={translate('tournament.matches.pickTeam')}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </HorizontalScroll>
      {!hasResults && (
        <EmptyState
          icon="calendar-outline"
          title={translate('tournament.matches.emptyTitle')}
          message={translate('tournament.matches.emptyMessage')}
          secondaryAction={{
            label: translate('tournament.matches.showAll'),
            onPress: () => onChange(NO_FILTER),
          }}
        />
      )}
      {isPickerOpen && (
        <TeamPicker
          teams={teams}
          selectedTeamIds={filter.teamIds}
          onSelect={(teamId) => selectTeams([teamId])}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

type TeamPickerProps = {
  teams: TeamLabel[];
  selectedTeamIds: readonly string[];
  onSelect: (teamId: string) => void;
  onClose: () => void;
};

function TeamPicker({ teams, selectedTeamIds, onSelect, onClose }: TeamPickerProps) {
  const sortedTeams = [...teams].sort((first, second) => first.name.localeCompare(second.name));
  return (
    <Sheet title={translate('tournament.matches.pickTeamTitle')} onClose={onClose}>
      <ListCard>
        {sortedTeams.map((team) => (
          <CheckRow
            key={team.id}
            role="radio"
            leading={<TeamCrest team={team} size={32} />}
            title={team.name}
            isChecked={selectedTeamIds.includes(team.id)}
            onChange={() => onSelect(team.id)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
