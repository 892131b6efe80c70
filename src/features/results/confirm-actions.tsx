import { router } from 'expo-router';

import { getErrorMessage, type Match, type MatchDetail } from '@/api';
import { Button, Row, showToast } from '@/components/ui';
import { useDevice } from '@/device';
import { translate } from '@/i18n';
import { useDecideResultMutation } from '@/queries/results';

type AcceptAction = 'confirm' | 'finalise';

function getAcceptAction({ match, isConfirmer, isOrganizer }: MatchDetail): AcceptAction | null {
  if (match.snapshot.status !== 'awaiting_confirmation') return null;
  if (isConfirmer) return 'confirm';
  return isOrganizer ? 'finalise' : null;
}

/** A dispute stays possible after the scorer reopens a match that had ended. */
function canDispute({ match, isCaptain }: MatchDetail): boolean {
  const { status, endedAt } = match.snapshot;
  return (
    isCaptain && (status === 'awaiting_confirmation' || (status === 'live' && Boolean(endedAt)))
  );
}

function AcceptButton({ match, action }: { match: Match; action: AcceptAction }) {
  const { playHaptic } = useDevice();
  const decideResult = useDecideResultMutation(match);

  // The button unmounts as the match turns final, which would drop `mutate`'s callbacks.
  async function acceptResult() {
    try {
      await decideResult.mutateAsync({ action, expectedMatchVersion: match.snapshot.matchVersion });
      playHaptic('success');
      showToast(translate('results.confirm.confirmed'));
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

interface ConfirmActionsProps {
  detail: MatchDetail;
  onDispute: () => void;
}

export function ConfirmActions({ detail, onDispute }: ConfirmActionsProps) {
  const { match, isOrganizer } = detail;
  const acceptAction = getAcceptAction(detail);

  if (acceptAction || canDispute(detail)) {
    return (
      <Row gap="md">
        {canDispute(detail) && (
          <Button
            variant="secondary"
            fill={!acceptAction}
            label={translate('results.confirm.dispute')}
            onPress={onDispute}
          />
        )}
        {acceptAction && <AcceptButton match={match} action={acceptAction} />}
      </Row>
    );
  }
  if (isOrganizer && match.snapshot.status === 'disputed') {
    return (
      <Button
        label={translate('results.confirm.review')}
        onPress={() => router.push(`/matches/${match.id}/review`)}
      />
    );
  }
  return (
    <Button
      variant="secondary"
      label={translate('results.confirm.seeTournament')}
      onPress={() => router.dismissTo(`/tournaments/${match.tournamentId}`)}
    />
  );
}
