import { useRouter } from 'expo-router';
import { useState } from 'react';

import { hasErrorCode, type Match, type Person } from '@/api';
import {
  Button,
  ConfirmDialog,
  FieldMessage,
  ListCard,
  Notice,
  QueryContent,
  Sheet,
  SwitchRow,
} from '@/components/ui';
import { describeRefusal, getMatchName } from '@/components/volleyball';
import { translate } from '@/i18n';
import {
  useAssignCourtScorerMutation,
  useAssignScorerMutation,
  useScorerCandidatesQuery,
} from '@/queries/dashboard';

import { useDashboard } from '../dashboard-context';
import { ScorerList } from './scorer-list';
import { useFinishAction } from './use-finish-action';

export function ScorerSheet({ match }: { match: Match }) {
  const router = useRouter();
  const { closeDialog } = useDashboard();
  const finishAction = useFinishAction();
  const candidatesQuery = useScorerCandidatesQuery(match.tournamentId);
  const assignMatch = useAssignScorerMutation(match);
  const assignCourt = useAssignCourtScorerMutation(match.tournamentId, match.court.id);
  const [isWholeCourt, setIsWholeCourt] = useState(false);
  const [selectedScorer, setSelectedScorer] = useState<Person>();
  const needsHandOver = hasErrorCode(assignMatch.error, 'hand_over_unconfirmed');
  const error = isWholeCourt ? assignCourt.error : assignMatch.error;
  const isPending = assignMatch.isPending || assignCourt.isPending;

  function setMatchScorer(scorer: Person | undefined, confirmHandOver?: boolean) {
    setSelectedScorer(scorer);
    const message = scorer
      ? translate('dashboard.scorer.assigned', { name: scorer.displayName })
      : translate('dashboard.scorer.removed');
    assignMatch.mutate(
      { scorerId: scorer?.id, confirmHandOver },
      { onSuccess: () => finishAction(message) },
    );
  }

  function setCourtScorer(scorer: Person) {
    setSelectedScorer(scorer);
    assignCourt.mutate(scorer.id, {
      onSuccess({ assignedCount, skippedCount }) {
        const params = { name: scorer.displayName, court: match.court.label };
        const assigned = translate('dashboard.scorer.courtAssigned', {
          ...params,
          count: assignedCount,
        });
        const skipped = translate('dashboard.scorer.courtSkipped', { count: skippedCount });
        finishAction(skippedCount > 0 ? `${assigned} ${skipped}` : assigned);
      },
    });
  }

  return (
    <Sheet
      title={translate('dashboard.actions.assignScorer')}
      subtitle={getMatchName(match)}
      onClose={closeDialog}
      footer={error && !needsHandOver && <FieldMessage error={describeRefusal(error)} />}
    >
      <ListCard>
        <SwitchRow
          title={translate('dashboard.scorer.wholeCourt', { court: match.court.label })}
          value={isWholeCourt}
          onChange={setIsWholeCourt}
        />
      </ListCard>
      <QueryContent query={candidatesQuery} hasBanner={false}>
        {(candidates) => (
          <ScorerList
            match={match}
            candidates={candidates}
            selectedId={isPending ? selectedScorer?.id : match.scorer?.id}
            disabled={isPending}
            onSelect={isWholeCourt ? setCourtScorer : setMatchScorer}
          />
        )}
      </QueryContent>
      {match.scorer && !isWholeCourt && (
        <Button
          label={translate('dashboard.scorer.remove')}
          variant="dangerText"
          disabled={isPending}
          onPress={() => setMatchScorer(undefined)}
        />
      )}
      <Notice message={translate('dashboard.scorer.inviteHint')}>
        <Button
          label={translate('dashboard.scorer.shareInvite')}
          variant="secondary"
          size="small"
          onPress={() => {
            closeDialog();
            router.navigate(`/tournaments/${match.tournamentId}/share`);
          }}
        />
      </Notice>
      <ConfirmDialog
        isVisible={needsHandOver}
        title={translate('dashboard.scorer.takeOverTitle', {
          name: match.scorer?.displayName ?? '',
        })}
        message={translate('dashboard.scorer.takeOverMessage')}
        confirmLabel={translate('dashboard.handOver.confirm')}
        onConfirm={() => setMatchScorer(selectedScorer, true)}
        onCancel={assignMatch.reset}
      />
    </Sheet>
  );
}
