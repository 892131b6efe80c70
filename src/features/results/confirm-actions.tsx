import { router } from 'expo-router';

import type { MatchDetail } from '@/api';
import { Button, Row } from '@/components/ui';
import {
  AcceptResultButton,
  type AcceptAction,
} from '@/components/volleyball/accept-result-button';
import { translate } from '@/i18n';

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
        {acceptAction && <AcceptResultButton match={match} action={acceptAction} />}
      </Row>
    );
  }
  if (isOrganizer && match.snapshot.status === 'disputed') {
    return (
      <Button
        label={translate('results.confirm.review')}
        onPress={() => router.navigate(`/matches/${match.id}/review`)}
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
