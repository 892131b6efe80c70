import { router } from 'expo-router';

import type { MatchDetail } from '@/api';
import { Button, Row } from '@/components/ui';
import { canDispute } from '@/components/volleyball';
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
