import { useRouter } from 'expo-router';

import type { Tournament } from '@/api';
import { EmptyState, type IconName } from '@/components/ui';
import { translate } from '@/i18n';

const TAB_ICONS = {
  pools: 'podium-outline',
  bracket: 'trophy-outline',
  matches: 'calendar-outline',
} satisfies Record<string, IconName>;

type NotScheduledProps = { tournament: Tournament; tab: keyof typeof TAB_ICONS };

export function NotScheduled({ tournament, tab }: NotScheduledProps) {
  const router = useRouter();
  const { id, status, isOrganizer } = tournament;
  if (status === 'cancelled') return null;

  return (
    <EmptyState
      icon={TAB_ICONS[tab]}
      title={translate('tournament.notScheduled.title')}
      message={translate(`tournament.notScheduled.${tab}`)}
      action={
        isOrganizer && status === 'open'
          ? {
              label: translate('tournament.actions.generateSchedule'),
              variant: 'secondary',
              onPress: () => router.navigate(`/tournaments/${id}/schedule`),
            }
          : undefined
      }
    />
  );
}
