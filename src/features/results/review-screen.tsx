import { useState } from 'react';

import type { Match, MatchHistory, SetScore } from '@/api';
import {
  Card,
  ConnectionBanner,
  QueryContent,
  QueryPlaceholder,
  Screen,
  SectionLabel,
  Skeleton,
  SplitView,
} from '@/components/ui';
import { MatchStatusTag, TeamScoreRows } from '@/components/volleyball';
import { translate } from '@/i18n';
import { useMatchHistoryQuery } from '@/queries/results';
import { radii, useLayout } from '@/theme';

import { AcceptedLog } from './accepted-log';
import { DecisionHistory, DisputeReason } from './decisions';
import { FinalScoreSheet } from './final-score-sheet';
import { LogSkeleton } from './log-skeleton';
import { RejectedLogs } from './rejected-logs';
import { ReviewActions } from './review-actions';
import { useRouteMatch } from './use-route-match';

interface HistoryProps {
  match: Match;
  onUseScore: (setScores: SetScore[]) => void;
}

function splitDecisions({ snapshot }: Match, { decisions }: MatchHistory) {
  const lastDecision = decisions.at(-1);
  const isOpen = snapshot.status === 'disputed' && lastDecision?.action === 'dispute';
  return isOpen
    ? { openDispute: lastDecision, pastDecisions: decisions.slice(0, -1) }
    : { pastDecisions: decisions };
}

function History({ match, onUseScore }: HistoryProps) {
  const query = useMatchHistoryQuery(match.id);
  return (
    <QueryContent
      query={query}
      hasBanner={false}
      skeleton={<Skeleton height={96} radius={radii.card} />}
    >
      {(history) => {
        const { openDispute, pastDecisions } = splitDecisions(match, history);
        return (
          <>
            {openDispute && <DisputeReason match={match} decision={openDispute} />}
            <DecisionHistory match={match} decisions={pastDecisions} />
            <RejectedLogs match={match} logs={history.rejectedLogs} onUseScore={onUseScore} />
          </>
        );
      }}
    </QueryContent>
  );
}

/** Dispute review for the organizer. The two captains see the same record without the actions. */
export function ReviewScreen() {
  const { query, detail, refreshMatch } = useRouteMatch();
  const { isWide } = useLayout();
  const [editedScores, setEditedScores] = useState<SetScore[] | null>(null);

  if (!detail) {
    return (
      <Screen title={translate('results.review.title')}>
        <QueryPlaceholder query={query} skeleton={<LogSkeleton />} />
      </Screen>
    );
  }

  const { match, isOrganizer, isCaptain } = detail;
  const { status, setScores } = match.snapshot;
  const canSettle = isOrganizer && (status === 'disputed' || status === 'awaiting_confirmation');

  return (
    <Screen
      title={translate(
        status === 'disputed' ? 'results.review.disputeTitle' : 'results.review.title',
      )}
      headerRight={<MatchStatusTag snapshot={match.snapshot} />}
      isWide={isWide}
      onRefresh={refreshMatch}
      footer={
        canSettle && <ReviewActions match={match} onSetScore={() => setEditedScores(setScores)} />
      }
    >
      <ConnectionBanner error={query.error} />
      <SplitView isSplit={isWide}>
        <>
          <Card>
            <TeamScoreRows match={match} hasSideColors />
          </Card>
          {(isOrganizer || isCaptain) && <History match={match} onUseScore={setEditedScores} />}
        </>
        <SectionLabel title={translate('results.log.title')} />
        <AcceptedLog match={match} />
      </SplitView>
      {editedScores && (
        <FinalScoreSheet
          match={match}
          initialScores={editedScores}
          onClose={() => setEditedScores(null)}
        />
      )}
    </Screen>
  );
}
