import { useState } from 'react';

import { getErrorMessage, type DecisionInput, type Match } from '@/api';
import { Button, ConfirmDialog, Row, showToast } from '@/components/ui';
import { formatResult } from '@/components/volleyball';
import { formatScore, translate } from '@/i18n';
import { useDecideResultMutation } from '@/queries/results';
import { findResultError } from '@/scoring/rules/result-validation';

function UpholdDialog({ match, onClose }: { match: Match; onClose: () => void }) {
  const decideResult = useDecideResultMutation(match);
  const { status, matchVersion } = match.snapshot;
  const decision: DecisionInput =
    status === 'disputed'
      ? { action: 'resolve' }
      : { action: 'finalise', expectedMatchVersion: matchVersion };

  // The dialog unmounts as the match turns final, which would drop `mutate`'s callbacks.
  async function upholdResult() {
    try {
      await decideResult.mutateAsync(decision);
      showToast(translate('results.review.decided'));
    } catch (error) {
      showToast(getErrorMessage(error), 'danger');
    }
    onClose();
  }

  return (
    <ConfirmDialog
      title={translate('results.review.upholdTitle', {
        result: formatResult(match, match.snapshot),
      })}
      message={translate('results.review.upholdMessage')}
      confirmLabel={translate('results.review.upholdConfirm')}
      isLoading={decideResult.isPending}
      onConfirm={upholdResult}
      onCancel={onClose}
    />
  );
}

/** The organizer's two ways to settle a result that is disputed or unconfirmed. */
export function ReviewActions({ match, onSetScore }: { match: Match; onSetScore: () => void }) {
  const [isUpholding, setIsUpholding] = useState(false);
  const { setScores, setsWon } = match.snapshot;
  // The scorer can undo the winning point before a dispute, which leaves nothing to uphold.
  const canUphold = findResultError(match.rules, setScores) === null;

  return (
    <Row gap="md" align="stretch">
      <Button
        fill={!canUphold}
        variant={canUphold ? 'secondary' : 'primary'}
        label={translate('results.review.setScore')}
        onPress={onSetScore}
      />
      {canUphold && (
        <Button
          fill
          label={translate('results.review.uphold', { score: formatScore(setsWon) })}
          onPress={() => setIsUpholding(true)}
        />
      )}
      {isUpholding && <UpholdDialog match={match} onClose={() => setIsUpholding(false)} />}
    </Row>
  );
}
