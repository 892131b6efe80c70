import { useRouter } from 'expo-router';

import { getErrorMessage, type Tournament } from '@/api';
import {
  Button,
  ConnectionBanner,
  EmptyState,
  ListCard,
  ListRow,
  Screen,
  showToast,
} from '@/components/ui';
import { CourtIllustration } from '@/components/volleyball';
import { MIN_POOL_SIZE } from '@/components/volleyball/pool-format';
import { translate } from '@/i18n';
import { useOpenEnrolmentMutation } from '@/queries/tournaments';

interface SetupViewProps {
  tournament: Tournament;
  refreshError: unknown;
  onRefresh: () => unknown;
}

/** The dashboard of a tournament that has no schedule yet. */
export function SetupView({ tournament, refreshError, onRefresh }: SetupViewProps) {
  const router = useRouter();
  const { id, settings, confirmedCount, facilities } = tournament;

  return (
    <Screen
      title={settings.name}
      preserveTitleCase
      subtitle={translate('dashboard.stage.setup')}
      fallbackHref={`/tournaments/${id}`}
      onRefresh={onRefresh}
      footer={<NextStepButton tournament={tournament} />}
    >
      <ConnectionBanner error={refreshError} />
      <EmptyState
        artwork={<CourtIllustration surface={facilities[0]?.surface} />}
        title={translate('dashboard.setup.title')}
        message={translate('dashboard.setup.message')}
      />
      <ListCard>
        <ListRow
          icon="people-outline"
          title={translate('dashboard.setup.teams')}
          subtitle={translate('dashboard.setup.teamCount', {
            count: confirmedCount,
            capacity: settings.capacity,
          })}
          onPress={() => router.navigate(`/tournaments/${id}/teams`)}
        />
        <ListRow
          icon="share-outline"
          title={translate('dashboard.setup.invite')}
          subtitle={translate('dashboard.setup.inviteHint')}
          onPress={() => router.navigate(`/tournaments/${id}/share`)}
        />
      </ListCard>
    </Screen>
  );
}

function NextStepButton({
  tournament: { id, status, confirmedCount },
}: {
  tournament: Tournament;
}) {
  const router = useRouter();
  const openEnrolment = useOpenEnrolmentMutation(id);

  if (status === 'draft') {
    return (
      <Button
        label={translate('dashboard.setup.openEnrolment')}
        isLoading={openEnrolment.isPending}
        onPress={() =>
          openEnrolment.mutate(undefined, {
            onError: (error) => showToast(getErrorMessage(error), 'danger'),
          })
        }
      />
    );
  }
  return (
    <Button
      label={translate('dashboard.schedule.title')}
      icon="calendar-outline"
      disabled={confirmedCount < MIN_POOL_SIZE}
      disabledReason={translate('dashboard.setup.tooFewTeams')}
      onPress={() => router.navigate(`/tournaments/${id}/schedule`)}
    />
  );
}
