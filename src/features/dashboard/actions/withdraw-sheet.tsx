import { useState } from 'react';

import type { TeamLabel } from '@/api';
import { ConfirmDialog, ListRow, Sheet } from '@/components/ui';
import { describeRefusal, getPoolName, TeamCrest } from '@/components/volleyball';
import { translate } from '@/i18n';
import { useWithdrawRunningTeamMutation } from '@/queries/dashboard';

import { useDashboard } from '../dashboard-context';
import { SearchableList } from '../row-list';
import { useFinishAction } from './use-finish-action';

export function WithdrawSheet() {
  const { schedule, closeDialog } = useDashboard();
  const [selectedTeam, setSelectedTeam] = useState<TeamLabel | null>(null);
  const teams = schedule.pools
    .flatMap(({ name, standings }) =>
      standings
        .filter(({ isWithdrawn }) => !isWithdrawn)
        .map(({ team }) => ({ ...team, poolName: name })),
    )
    .sort((first, second) => first.name.localeCompare(second.name));

  return (
    <Sheet
      title={translate('dashboard.menu.withdraw')}
      subtitle={translate('dashboard.withdraw.subtitle')}
      onClose={closeDialog}
    >
      <SearchableList
        items={teams}
        searchLabel={translate('dashboard.withdraw.search')}
        emptyMessage={translate('dashboard.withdraw.noneFound')}
        getText={(team) => team.name}
        renderRow={(team) => (
          <ListRow
            title={team.name}
            subtitle={getPoolName(team.poolName)}
            leading={<TeamCrest team={team} size={32} />}
            onPress={() => setSelectedTeam(team)}
          />
        )}
      />
      {selectedTeam && (
        <WithdrawDialog team={selectedTeam} onCancel={() => setSelectedTeam(null)} />
      )}
    </Sheet>
  );
}

function WithdrawDialog({ team, onCancel }: { team: TeamLabel; onCancel: () => void }) {
  const { tournament } = useDashboard();
  const finishAction = useFinishAction();
  const { mutate, isPending, error } = useWithdrawRunningTeamMutation(tournament.id);
  const onSuccess = () => finishAction(translate('dashboard.withdraw.done', { team: team.name }));

  return (
    <ConfirmDialog
      isDestructive
      title={translate('dashboard.withdraw.title', { team: team.name })}
      message={translate('dashboard.withdraw.message')}
      confirmLabel={translate('dashboard.withdraw.confirm')}
      isLoading={isPending}
      error={error ? describeRefusal(error) : undefined}
      onConfirm={() => mutate(team.id, { onSuccess })}
      onCancel={onCancel}
    />
  );
}
