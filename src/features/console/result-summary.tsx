import { router } from 'expo-router';

import { Button, ListCard, ListRow, Notice, Row, Screen, Tag, useGoBack } from '@/components/ui';
import { MatchStatusTag, ResultCard } from '@/components/volleyball';
import { AcceptResultButton } from '@/components/volleyball/accept-result-button';
import { translate } from '@/i18n';
import { getPendingCount, type LocalLog } from '@/scoring/log/local-log';
import { getSetScores } from '@/scoring/rules/match-state';
import type { MatchState } from '@/scoring/rules/types';

import { StorageErrorBanner } from './storage-error-banner';
import { SyncIndicator } from './sync-indicator';
import { useLiveLog } from './use-live-log';
import { useRecordEvent } from './use-record-event';

const NOTICE_TONES = {
  unsent: 'warning',
  awaiting: 'success',
  disputed: 'warning',
  final: 'success',
} as const;

function getResultStatus(log: LocalLog): keyof typeof NOTICE_TONES {
  const { status } = log.match.snapshot;
  if (getPendingCount(log) > 0) return 'unsent';
  return status === 'disputed' || status === 'final' ? status : 'awaiting';
}

/** The console after the last set has ended. */
export function ResultSummary({ log, state }: { log: LocalLog; state: MatchState }) {
  const { match } = log;
  const { isOrganizer } = useLiveLog(log);
  const goBack = useGoBack('/my-games');
  const recordEvent = useRecordEvent(match.id);
  const status = getResultStatus(log);
  const isUnsent = status === 'unsent';
  const canFinalise = status === 'awaiting' && isOrganizer;

  return (
    <Screen
      title={translate('console.summary.title')}
      fallbackHref="/my-games"
      headerRight={<SyncIndicator pendingCount={getPendingCount(log)} />}
      footer={
        <Row gap="md">
          <Button
            fill={!canFinalise}
            variant={canFinalise ? 'secondary' : 'primary'}
            label={translate('common.done')}
            onPress={goBack}
          />
          {canFinalise && (
            <AcceptResultButton match={match} action="finalise" onAccepted={goBack} />
          )}
        </Row>
      }
    >
      <StorageErrorBanner />
      <Notice
        tone={NOTICE_TONES[status]}
        title={translate(`console.summary.${status}.title`)}
        message={translate(`console.summary.${status}.message`)}
      />
      <ResultCard
        match={match}
        setScores={isUnsent ? getSetScores(state) : match.snapshot.setScores}
        tag={
          isUnsent ? (
            <Tag tone="warning" label={translate('console.summary.unsentTag')} />
          ) : (
            <MatchStatusTag snapshot={match.snapshot} />
          )
        }
      />
      <ListCard>
        {!isUnsent && (
          <ListRow
            icon="list-outline"
            title={translate('console.summary.seePoints')}
            onPress={() => router.navigate(`/matches/${match.id}/points`)}
          />
        )}
        {(isUnsent || status === 'awaiting') && (
          <ListRow
            icon="arrow-undo-outline"
            title={translate('console.summary.reopen')}
            subtitle={translate('console.summary.reopenDetail')}
            onPress={() => recordEvent('undo')}
          />
        )}
      </ListCard>
    </Screen>
  );
}
