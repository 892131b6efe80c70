import { useForm } from 'react-hook-form';

import type { DecisionAction, Match, MatchStatus, SetScore } from '@/api';
import { Button, FieldMessage, Sheet, showToast } from '@/components/ui';
import { getSideName } from '@/components/volleyball';
import { SetScoresForm } from '@/components/volleyball/set-scores-form';
import { useSetScoresForm } from '@/components/volleyball/use-set-scores-form';
import { translate } from '@/i18n';
import { useDecideResultMutation } from '@/queries/results';

import { showDecisionError } from './decision-errors';
import { ReasonField } from './reason-field';

const ACTIONS: Record<MatchStatus, DecisionAction> = {
  scheduled: 'enter',
  live: 'enter',
  awaiting_confirmation: 'enter',
  disputed: 'resolve',
  final: 'correct',
};

interface FinalScoreSheetProps {
  match: Match;
  initialScores: SetScore[];
  onClose: () => void;
}

export function FinalScoreSheet({ match, initialScores, onClose }: FinalScoreSheetProps) {
  const scoresForm = useSetScoresForm(match.rules, initialScores);
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { reason: '' } });
  const decideResult = useDecideResultMutation(match);
  const action = ACTIONS[match.snapshot.status];
  const { setScores } = scoresForm;
  const { isDirty: hasReason, errors } = formState;

  const saveScore = handleSubmit(({ reason }) => {
    if (!setScores) return;
    decideResult.mutate(
      { action, setScores, reason: reason.trim() || undefined },
      {
        onSuccess() {
          onClose();
          showToast(translate('results.review.decided'));
        },
        onError: (error) => showDecisionError(error, setError),
      },
    );
  });

  return (
    <Sheet
      title={translate('results.finalScore.title')}
      subtitle={translate('results.finalScore.subtitle')}
      hasChanges={scoresForm.isDirty || hasReason}
      onClose={onClose}
      footer={
        <>
          <FieldMessage error={errors.root?.message} />
          <Button
            label={translate('results.finalScore.save')}
            disabled={!setScores}
            disabledReason={scoresForm.invalidSetIndex === null ? scoresForm.problem : undefined}
            isLoading={decideResult.isPending}
            onPress={saveScore}
          />
        </>
      }
    >
      <SetScoresForm
        form={scoresForm}
        teamNames={{ home: getSideName(match, 'home'), away: getSideName(match, 'away') }}
      />
      <ReasonField
        control={control}
        label={translate(`results.finalScore.${action === 'correct' ? 'reason' : 'note'}`)}
        isOptional={action !== 'correct'}
      />
    </Sheet>
  );
}
