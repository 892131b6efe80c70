import { router } from 'expo-router';

import { Button, EmptyState, Notice, Screen, type IconName } from '@/components/ui';
import { MatchCard } from '@/components/volleyball';
import { formatScore, translate } from '@/i18n';
import { useLogState, useUserScoring } from '@/scoring';
import {
  getMatchState,
  getPendingCount,
  type LocalLog,
  type Refusal,
} from '@/scoring/log/local-log';
import { getSetScores } from '@/scoring/rules/match-state';
import { replayEvents } from '@/scoring/rules/replay';

import { StorageErrorBanner } from './storage-error-banner';
import { SyncIndicator } from './sync-indicator';
import { useLiveLog } from './use-live-log';

interface RefusalScreenProps {
  log: LocalLog;
  refusal: Exclude<Refusal, 'match_discarded'>;
}

const ICONS: Record<RefusalScreenProps['refusal'], IconName> = {
  another_scorer_active: 'phone-portrait-outline',
  not_scorer: 'person-outline',
  match_closed: 'lock-closed-outline',
  tournament_cancelled: 'ban-outline',
  teams_unknown: 'hourglass-outline',
  epoch_stale: 'phone-portrait-outline',
  log_rejected: 'git-compare-outline',
};

/** Says why the match cannot be scored here. It gives way to the scoreboard when that changes. */
export function RefusalScreen({ log, refusal }: RefusalScreenProps) {
  const { isOrganizer } = useLiveLog(log);
  const { refreshMatch } = useUserScoring();

  return (
    <Screen
      title={translate('console.title')}
      fallbackHref="/my-games"
      headerRight={<SyncIndicator pendingCount={getPendingCount(log)} />}
      onRefresh={() => refreshMatch(log.match.id)}
      footer={<RefusalAction log={log} refusal={refusal} isOrganizer={isOrganizer} />}
    >
      <StorageErrorBanner />
      <EmptyState
        icon={ICONS[refusal]}
        title={translate(`console.refusals.${refusal}.title`)}
        message={translate(`console.refusals.${refusal}.message`)}
      />
      <RejectedLogNotice log={log} />
      <MatchCard match={log.match} />
    </Screen>
  );
}

function RefusalAction({
  log,
  refusal,
  isOrganizer,
}: RefusalScreenProps & { isOrganizer: boolean }) {
  const { dismissRejection } = useUserScoring();
  const { id, tournamentId } = log.match;

  if (refusal === 'log_rejected' || refusal === 'epoch_stale') {
    const score = formatScore(getMatchState(log).currentSet);
    return (
      <Button
        label={
          log.isAwaitingDownload
            ? translate('console.refusalActions.continue')
            : translate('console.refusalActions.continueFrom', { score })
        }
        disabled={log.isAwaitingDownload}
        disabledReason={translate('console.refusalActions.waitingForScore')}
        onPress={() => dismissRejection(id)}
      />
    );
  }
  return isOrganizer ? (
    <Button
      label={translate('console.refusalActions.openDashboard')}
      onPress={() => router.navigate(`/tournaments/${tournamentId}/dashboard`)}
    />
  ) : (
    <Button
      label={translate('console.refusalActions.watchLive')}
      onPress={() => router.navigate(`/matches/${id}`)}
    />
  );
}

function RejectedLogNotice({ log: { match, rejection } }: { log: LocalLog }) {
  const rejectedLog = useLogState((state) => rejection && state.rejectedLogs[rejection.logId]);
  if (!rejectedLog) return null;

  const { state } = replayEvents(match.rules, rejectedLog.events);
  const scores = getSetScores(state).map(formatScore).join(', ');
  return (
    <Notice
      icon="archive-outline"
      title={translate('console.rejectedLog.title', { scores })}
      message={translate('console.rejectedLog.message')}
    />
  );
}
