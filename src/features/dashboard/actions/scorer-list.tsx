import type { Person, ScorerCandidate } from '@/api';
import { Avatar, CheckRow } from '@/components/ui';
import { joinDetails, translate } from '@/i18n';

import { SearchableList } from '../row-list';

interface ScorerListProps {
  candidates: ScorerCandidate[];
  selectedId: string | undefined;
  disabled: boolean;
  onSelect: (scorer: Person) => void;
}

export function ScorerList({ candidates, selectedId, disabled, onSelect }: ScorerListProps) {
  return (
    <SearchableList
      items={candidates}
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
