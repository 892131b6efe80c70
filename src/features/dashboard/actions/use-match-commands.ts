import { useRouter } from 'expo-router';

import { NetworkError, type Match } from '@/api';
import { showToast } from '@/components/ui';
import { describeRefusal } from '@/components/volleyball';
import { translate } from '@/i18n';
import { useMatchControlMutation } from '@/queries/dashboard';
import { useDecideResultMutation } from '@/queries/results';
import { useMatchSnapshot } from '@/queries/snapshots';
import { useAccount } from '@/session';

// These commands use `mutateAsync` because their button unmounts when the match's status changes,
// and the callbacks of `mutate` do not run after an unmount.

function showRefusal(error: Error) {
  showToast(describeRefusal(error), 'danger');
}

/** Starts `match`, and opens the console when the organizer is its scorer. */
export function useStartCommand(match: Match) {
  const router = useRouter();
  const userId = useAccount()?.id;
  const { mutateAsync, isPending } = useMatchControlMutation(match, 'start');

  function handleStarted({ scorer }: Match) {
    if (!scorer || scorer.id === userId) router.navigate(`/matches/${match.id}/console`);
    else showToast(translate('dashboard.actions.started', { name: scorer.displayName }));
  }

  // An assigned match is stored on the device, and its first synced point starts it.
  function handleFailure(error: Error) {
    if (!(error instanceof NetworkError) || match.scorer?.id !== userId) return showRefusal(error);
    showToast(translate('dashboard.actions.startedOffline'));
    handleStarted(match);
  }

  return {
    isStarting: isPending,
    startMatch: () => mutateAsync().then(handleStarted, handleFailure),
  };
}

/** Finalises the score that is on screen; the server refuses if it has changed since. */
export function useFinaliseCommand(match: Match) {
  const { matchVersion } = useMatchSnapshot(match);
  const { mutateAsync, isPending } = useDecideResultMutation(match);
  return {
    isFinalising: isPending,
    finaliseResult: () =>
      mutateAsync({ action: 'finalise', expectedMatchVersion: matchVersion }).then(
        () => showToast(translate('dashboard.actions.finalised')),
        showRefusal,
      ),
  };
}
