import { getErrorMessage, type Match } from '@/api';
import { Button, showToast } from '@/components/ui';
import { useDevice } from '@/device';
import { translate } from '@/i18n';
import { useDecideResultMutation } from '@/queries/results';

export type AcceptAction = 'confirm' | 'finalise';

interface AcceptResultButtonProps {
  match: Match;
  action: AcceptAction;
  onAccepted?: () => void;
}

/** Makes the score in `match.snapshot` final; the server refuses if it has changed since. */
export function AcceptResultButton({ match, action, onAccepted }: AcceptResultButtonProps) {
  const { playHaptic } = useDevice();
  const decideResult = useDecideResultMutation(match);

  // The button unmounts as the match turns final, which would drop `mutate`'s callbacks.
  async function acceptResult() {
    try {
      await decideResult.mutateAsync({ action, expectedMatchVersion: match.snapshot.matchVersion });
      playHaptic('success');
      showToast(translate('results.confirm.confirmed'));
      onAccepted?.();
    } catch (error) {
      showToast(getErrorMessage(error), 'danger');
    }
  }

  return (
    <Button
      fill
      label={translate(`results.confirm.${action}`)}
      isLoading={decideResult.isPending}
      onPress={acceptResult}
    />
  );
}
