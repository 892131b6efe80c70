import { Sheet } from '@/components/ui';
import { getMatchName, getStageName } from '@/components/volleyball';
import { joinDetails, translate } from '@/i18n';

import { useDashboard } from '../dashboard-context';
import { SearchableList } from '../row-list';
import { MatchRow } from './match-row';

export function FindMatchSheet() {
  const { schedule, closeDialog } = useDashboard();
  return (
    <Sheet title={translate('dashboard.matches.find')} onClose={closeDialog}>
      <SearchableList
        items={schedule.matches}
        searchLabel={translate('dashboard.matches.findLabel')}
        emptyMessage={translate('dashboard.matches.noneFound')}
        autoFocus
        getText={(match) =>
          joinDetails(getMatchName(match), getStageName(match), match.court.label)
        }
        renderRow={(match) => <MatchRow match={match} />}
      />
    </Sheet>
  );
}
