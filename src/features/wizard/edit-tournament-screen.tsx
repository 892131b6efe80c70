import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';

import type { Tournament, TournamentInput } from '@/api';
import {
  DiscardChangesDialog,
  EmptyState,
  getVisibleData,
  QueryContent,
  Screen,
  showToast,
  useGoBack,
} from '@/components/ui';
import { translate } from '@/i18n';
import { useTournamentQuery, useUpdateTournamentMutation } from '@/queries/tournaments';

import type { WizardProgress } from './draft-store';
import { useBackInterceptor } from './use-back-interceptor';
import { toWizardValues } from './values';
import { Wizard } from './wizard';

function isEditable({ isOrganizer, status }: Tournament): boolean {
  return isOrganizer && status !== 'finished' && status !== 'cancelled';
}

export function EditTournamentScreen() {
  const { tournamentId } = useLocalSearchParams<{ tournamentId: string }>();
  const query = useTournamentQuery(tournamentId);
  const tournament = getVisibleData(query);
  if (tournament && isEditable(tournament)) return <EditWizard tournament={tournament} />;

  return (
    <Screen title={translate('wizard.editTitle')} fallbackHref={`/tournaments/${tournamentId}`}>
      <QueryContent query={query}>
        {({ isOrganizer }) => (
          <EmptyState
            icon="lock-closed-outline"
            title={translate('wizard.notEditable.title')}
            message={translate(`wizard.notEditable.${isOrganizer ? 'ended' : 'notOrganizer'}`)}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function EditWizard({ tournament }: { tournament: Tournament }) {
  const router = useRouter();
  const goBack = useGoBack(`/tournaments/${tournament.id}`);
  const update = useUpdateTournamentMutation(tournament.id);
  // The values follow the server's until the first edit, since the cached tournament may be stale.
  const [edits, setEdits] = useState<Partial<WizardProgress>>({});
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);
  const progress = { values: toWizardValues(tournament), stepIndex: 0, ...edits };
  const hasChanges = edits.values !== undefined;

  const updateProgress = (changes: Partial<WizardProgress>) =>
    setEdits((current) => ({ ...current, ...changes }));

  const leaveScreen = useBackInterceptor(progress.stepIndex > 0 || hasChanges, () => {
    if (progress.stepIndex > 0) updateProgress({ stepIndex: progress.stepIndex - 1 });
    else setIsConfirmingLeave(true);
  });

  async function saveChanges(input: TournamentInput) {
    await update.mutateAsync(input);
    showToast(translate('wizard.saved'));
    leaveScreen(() => router.dismissTo(`/tournaments/${tournament.id}`));
  }

  return (
    <>
      <Wizard
        progress={progress}
        saved={tournament}
        isSubmitting={update.isPending}
        onProgress={updateProgress}
        onSubmit={saveChanges}
        onLeave={() => (hasChanges ? setIsConfirmingLeave(true) : leaveScreen(goBack))}
      />
      {isConfirmingLeave && (
        <DiscardChangesDialog
          onDiscard={() => {
            setIsConfirmingLeave(false);
            leaveScreen(goBack);
          }}
          onCancel={() => setIsConfirmingLeave(false)}
        />
      )}
    </>
  );
}
