import { useRouter } from 'expo-router';

import { ActionSheet } from '@/components/ui';
import { translate } from '@/i18n';

import { useDashboard } from '../dashboard-context';

export function TournamentMenu() {
  const router = useRouter();
  const { tournament, schedule, matchesByStatus, openDialog, closeDialog } = useDashboard();
  const isRunning = tournament.status === 'running';
  const scheduledCount = matchesByStatus.scheduled.length;
  // The server decides about results without play, since a withdrawn team's forfeits do not count.
  const hasStarted = schedule.matches.some(
    (match) =>
      match.snapshot.startedAt !== undefined ||
      match.snapshot.resultType === 'played' ||
      matchesByStatus.live.includes(match),
  );

  return (
    <ActionSheet
      title={translate('dashboard.menu.title')}
      onClose={closeDialog}
      actions={[
        {
          icon: 'search-outline',
          label: translate('dashboard.matches.find'),
          onPress: () => openDialog({ type: 'findMatch' }),
        },
        scheduledCount > 0 && {
          icon: 'time-outline',
          label: translate('dashboard.menu.shift'),
          description: translate('dashboard.menu.shiftHint'),
          onPress: () => openDialog({ type: 'shift' }),
        },
        {
          icon: 'share-outline',
          label: translate('dashboard.scorer.shareInvite'),
          onPress: () => router.navigate(`/tournaments/${tournament.id}/share`),
        },
        isRunning && {
          icon: 'exit-outline',
          label: translate('dashboard.menu.withdraw'),
          isDestructive: true,
          onPress: () => openDialog({ type: 'withdraw' }),
        },
        isRunning && {
          icon: 'trash-outline',
          label: translate('dashboard.menu.discard'),
          description: translate(`dashboard.menu.${hasStarted ? 'discardLocked' : 'discardHint'}`),
          isDestructive: !hasStarted,
          disabled: hasStarted,
          onPress: () => openDialog({ type: 'discard' }),
        },
      ]}
    />
  );
}
