import { useRouter } from 'expo-router';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { TournamentInput } from '@/api';
import {
  Button,
  ConfirmDialog,
  DetailLine,
  ListSkeleton,
  Row,
  Screen,
  SkeletonGroup,
  useGoBack,
} from '@/components/ui';
import { useDevice } from '@/device';
import { translate } from '@/i18n';
import { usePublishTournamentMutation } from '@/queries/tournaments';
import { useAccount } from '@/session';

import { createDraftStore, type DraftStore } from './draft-store';
import { useBackInterceptor } from './use-back-interceptor';
import { Wizard } from './wizard';

export function NewTournamentScreen() {
  const { storage } = useDevice();
  const userId = useAccount()?.id;
  const store = useMemo(() => userId && createDraftStore(storage, userId), [storage, userId]);
  return store ? <RestoredDraft store={store} /> : null;
}

function RestoredDraft({ store }: { store: DraftStore }) {
  const isRestored = useStore(store, (state) => state.isRestored);
  if (isRestored) return <DraftWizard store={store} />;
  return (
    <Screen title={translate('wizard.newTitle')}>
      <SkeletonGroup>
        <ListSkeleton />
      </SkeletonGroup>
    </Screen>
  );
}

function DraftWizard({ store }: { store: DraftStore }) {
  const router = useRouter();
  const goBack = useGoBack();
  const { draft, updateDraft, resetDraft } = useStore(store);
  const publish = usePublishTournamentMutation();
  const [resumedDraft] = useState(draft.values.name.trim() === '' ? null : draft);
  const leaveScreen = useBackInterceptor(draft.stepIndex > 0, () =>
    updateDraft({ stepIndex: draft.stepIndex - 1 }),
  );
  const isResumed =
    draft.requestId === resumedDraft?.requestId && draft.stepIndex === resumedDraft.stepIndex;

  async function publishDraft(input: TournamentInput) {
    const tournament = await publish.mutateAsync({ requestId: draft.requestId, input });
    // Resetting the store instead would show step 1 during the transition.
    store.persist.clearStorage();
    leaveScreen(() => router.replace(`/tournaments/${tournament.id}`));
  }

  return (
    <Wizard
      progress={draft}
      isSubmitting={publish.isPending || publish.isSuccess}
      onProgress={updateDraft}
      onSubmit={publishDraft}
      onLeave={() => leaveScreen(goBack)}
    >
      {isResumed && <ResumedDraftNote onStartOver={resetDraft} />}
    </Wizard>
  );
}

function ResumedDraftNote({ onStartOver }: { onStartOver: () => void }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Row justify="space-between">
      <DetailLine icon="document-text-outline" text={translate('wizard.resumed')} />
      <Button
        label={translate('wizard.startOver.action')}
        variant="text"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={translate('wizard.startOver.title')}
        message={translate('wizard.startOver.message')}
        confirmLabel={translate('wizard.startOver.confirm')}
        onConfirm={onStartOver}
        onCancel={() => setIsConfirming(false)}
      />
    </Row>
  );
}
