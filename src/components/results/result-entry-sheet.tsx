import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { DecisionAction, Match, MatchStatus, SetScore } from '@/api';
import { Field, SegmentedControl, Sheet } from '@/components/ui';
import { getMatchName, getSideName, SubmitFooter } from '@/components/volleyball';
import { SetScoresForm } from '@/components/volleyball/set-scores-form';
import { translate } from '@/i18n';
import { useDecideResultMutation } from '@/queries/results';
import { useMatchSnapshot } from '@/queries/snapshots';

import { ConcedingSideField } from './conceding-side-field';
import { ReasonField } from './reason-field';
import { useResultForm } from './use-result-form';

const RESULT_TYPES = ['played', 'forfeit', 'retired'] as const;

const ACTIONS: Record<MatchStatus, DecisionAction> = {
  scheduled: 'enter',
  live: 'enter',
  awaiting_confirmation: 'enter',
  disputed: 'resolve',
  final: 'correct',
};

interface ResultEntrySheetProps {
  match: Match;
  title: string;
  /** Defaults to the two teams. */
  subtitle?: string;
  submitLabel: string;
  /** Adds a field for an optional note. A correction asks for its reason instead. */
  noteLabel?: string;
  /** Starts the form from these scores instead of the match's own result. */
  proposedScores?: SetScore[];
  onSaved: () => void;
  onClose: () => void;
}

/** The organizer's form for a final result. The match's status on opening selects the action. */
export function ResultEntrySheet(props: ResultEntrySheetProps) {
  const { match, noteLabel } = props;
  const [initialSnapshot] = useState(useMatchSnapshot(match));
  const form = useResultForm(match, initialSnapshot, props.proposedScores);
  const { control, handleSubmit, formState } = useForm({ defaultValues: { reason: '' } });
  const { isDirty: hasReason } = formState;
  const decideResult = useDecideResultMutation(match);
  const action = ACTIONS[initialSnapshot.status];

  const saveResult = handleSubmit(({ reason }) =>
    decideResult.mutate(
      { action, ...form.result, reason: reason.trim() || undefined },
      { onSuccess: () => props.onSaved() },
    ),
  );

  return (
    <Sheet
      title={props.title}
      subtitle={props.subtitle ?? getMatchName(match)}
      hasChanges={form.hasTypedScores || hasReason}
      onClose={props.onClose}
      footer={
        <SubmitFooter
          label={props.submitLabel}
          error={decideResult.error}
          disabled={form.problem !== undefined}
          disabledReason={form.problem}
          isLoading={decideResult.isPending}
          onPress={saveResult}
        />
      }
    >
      <SegmentedControl
        label={translate('results.entry.type')}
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
          label={translate('results.entry.scoreSoFar')}
          isLabelHidden={form.resultType === 'played'}
        >
          <SetScoresForm
            form={form.scoresForm}
            teamNames={{ home: getSideName(match, 'home'), away: getSideName(match, 'away') }}
          />
        </Field>
      )}
      {action === 'correct' ? (
        <ReasonField
          control={control}
          label={translate('results.entry.reason')}
          placeholder={translate('results.entry.reasonHint')}
        />
      ) : (
        noteLabel && <ReasonField control={control} label={noteLabel} isOptional />
      )}
    </Sheet>
  );
}
