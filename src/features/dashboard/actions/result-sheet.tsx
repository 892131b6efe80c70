import { useState } from 'react';

import type { Match } from '@/api';
import { CheckRow, Field, ListCard, SegmentedControl, Sheet, TextField } from '@/components/ui';
import { getMatchName, getSideName, getSideTeam, TeamCrest } from '@/components/volleyball';
import { SetScoresForm } from '@/components/volleyball/set-scores-form';
import { translate } from '@/i18n';
import { validateReason } from '@/queries/form-errors';
import { useDecideResultMutation } from '@/queries/results';
import { useMatchSnapshot } from '@/queries/snapshots';

import { useDashboard } from '../dashboard-context';
import { SubmitFooter } from './submit-footer';
import { useFinishAction } from './use-finish-action';
import { useResultForm } from './use-result-form';

const RESULT_TYPES = ['played', 'forfeit', 'retired'] as const;

/** Enters a result, or corrects one that was final when the sheet opened. */
export function ResultSheet({ match }: { match: Match }) {
  const { closeDialog } = useDashboard();
  const finishAction = useFinishAction();
  const decide = useDecideResultMutation(match);
  const [initialSnapshot] = useState(useMatchSnapshot(match));
  const form = useResultForm(match, initialSnapshot);
  const [reason, setReason] = useState('');
  const [reasonError, setReasonError] = useState<string>();
  const isCorrection = initialSnapshot.status === 'final';

  function submit() {
    const reasonCheck = !isCorrection || validateReason(reason);
    if (reasonCheck !== true) return setReasonError(reasonCheck);
    const message = translate(`dashboard.result.${isCorrection ? 'corrected' : 'saved'}`);
    decide.mutate(
      isCorrection
        ? { action: 'correct', reason, ...form.result }
        : { action: 'enter', ...form.result },
      { onSuccess: () => finishAction(message) },
    );
  }

  return (
    <Sheet
      title={translate(`dashboard.actions.${isCorrection ? 'correctResult' : 'enterResult'}`)}
      subtitle={getMatchName(match)}
      hasChanges={form.hasTypedScores || reason !== ''}
      onClose={closeDialog}
      footer={
        <SubmitFooter
          label={translate('dashboard.result.submit')}
          error={decide.error}
          disabled={form.problem !== undefined}
          disabledReason={form.problem}
          isLoading={decide.isPending}
          onPress={submit}
        />
      }
    >
      <SegmentedControl
        label={translate('dashboard.result.type')}
        options={RESULT_TYPES.map((value) => ({
          value,
          label: translate(`labels.resultType.${value}`),
        }))}
        value={form.resultType}
        onChange={form.setResultType}
      />
      <ConcedingSideField match={match} form={form} />
      {form.scoresForm && (
        <Field
          label={translate('dashboard.result.scoreSoFar')}
          isLabelHidden={form.resultType === 'played'}
        >
          <SetScoresForm
            form={form.scoresForm}
            teamNames={{ home: getSideName(match, 'home'), away: getSideName(match, 'away') }}
          />
        </Field>
      )}
      {isCorrection && (
        <TextField
          label={translate('dashboard.result.reason')}
          hint={translate('dashboard.result.reasonHint')}
          value={reason}
          error={reasonError}
          returnKeyType="done"
          onChangeText={(text) => {
            setReason(text);
            setReasonError(undefined);
          }}
        />
      )}
    </Sheet>
  );
}

type ConcedingSideFieldProps = { match: Match; form: ReturnType<typeof useResultForm> };

function ConcedingSideField({ match, form }: ConcedingSideFieldProps) {
  const { resultType, result, sideOptions, selectSide } = form;
  if (resultType === 'played') return null;
  const hintType = result.concedingSide === 'both' ? 'both' : resultType;

  return (
    <Field
      label={translate(`dashboard.result.${resultType}Side`)}
      hint={translate(`dashboard.result.${hintType}Hint`)}
    >
      <ListCard>
        {sideOptions.map((side) => (
          <CheckRow
            key={side}
            role="radio"
            title={side === 'both' ? translate('dashboard.result.both') : getSideName(match, side)}
            leading={<TeamCrest team={side === 'both' ? undefined : getSideTeam(match, side)} />}
            isChecked={result.concedingSide === side}
            onChange={() => selectSide(side)}
          />
        ))}
      </ListCard>
    </Field>
  );
}
