import { router } from 'expo-router';
import { useState } from 'react';

import type { MatchDetail } from '@/api';
import {
  ConnectionBanner,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryPlaceholder,
  Screen,
} from '@/components/ui';
import { MatchStatusTag, ResultCard, ScoreboardSkeleton } from '@/components/volleyball';
import { translate } from '@/i18n';

import { ConfirmActions } from './confirm-actions';
import { DisputeSheet } from './dispute-sheet';
import { ResultNote } from './result-note';
import { useRouteMatch } from './use-route-match';

function ResultLinks({ detail: { match, isOrganizer, isCaptain } }: { detail: MatchDetail }) {
  const { status } = match.snapshot;
  const canChangeScore = isOrganizer && status === 'awaiting_confirmation';
  const hasHistory = (isOrganizer || isCaptain) && (status === 'disputed' || status === 'final');
  return (
    <ListCard>
      <ListRow
        icon="list-outline"
        title={translate('results.confirm.seePoints')}
        onPress={() => router.navigate(`/matches/${match.id}/points`)}
      />
      {(canChangeScore || hasHistory) && (
        <ListRow
          icon={canChangeScore ? 'create-outline' : 'chatbox-outline'}
          title={translate(`results.confirm.${canChangeScore ? 'changeScore' : 'seeHistory'}`)}
          onPress={() => router.navigate(`/matches/${match.id}/review`)}
        />
      )}
    </ListCard>
  );
}

export function ConfirmResultScreen() {
  const { query, detail } = useRouteMatch();
  const [isDisputing, setIsDisputing] = useState(false);

  if (!detail) {
    const skeleton = (
      <>
        <ScoreboardSkeleton />
        <ListSkeleton rowCount={1} />
      </>
    );
    return (
      <Screen title={translate('results.confirm.title')}>
        <QueryPlaceholder query={query} skeleton={skeleton} />
      </Screen>
    );
  }

  const { match, isConfirmer } = detail;
  const needsAnswer = isConfirmer && match.snapshot.status === 'awaiting_confirmation';
  return (
    <Screen
      title={translate(needsAnswer ? 'results.confirm.title' : 'results.confirm.readOnlyTitle')}
      onRefresh={query.refetch}
      footer={<ConfirmActions detail={detail} onDispute={() => setIsDisputing(true)} />}
    >
      <ConnectionBanner error={query.error} />
      <ResultCard
        match={match}
        setScores={match.snapshot.setScores}
        tag={<MatchStatusTag snapshot={match.snapshot} />}
      />
      <ResultLinks detail={detail} />
      <ResultNote detail={detail} />
      <DisputeSheet match={match} isVisible={isDisputing} onClose={() => setIsDisputing(false)} />
    </Screen>
  );
}
