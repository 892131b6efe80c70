import { useRouter } from 'expo-router';

import type { Match, MatchStatus } from '@/api';
import { ActionSheet, type SheetAction } from '@/components/ui';
import { formatBooking, getMatchName, getStatusName, hasBothTeams } from '@/components/volleyball';
import { formatSetScores, joinDetails, translate } from '@/i18n';
import { useMatchSnapshot } from '@/queries/snapshots';

import { useDashboard, type MatchDialogType } from '../dashboard-context';
import { useScorerLabel } from '../matches/use-scorer-label';
import { useFinaliseCommand, useStartCommand } from './use-match-commands';

type ActionName = keyof ReturnType<typeof useMatchActions>;

const ACTIONS_BY_STATUS: Record<MatchStatus, ActionName[]> = {
  scheduled: ['start', 'enterResult', 'scorer', 'reschedule', 'history'],
  live: ['follow', 'enterResult', 'scorer', 'handOver', 'history', 'reset'],
  awaiting_confirmation: ['finalise', 'enterResult', 'history', 'reset'],
  disputed: ['reviewDispute', 'enterResult', 'reset'],
  final: ['correctResult', 'follow', 'history'],
};

export function MatchMenu({ match }: { match: Match }) {
  const { closeDialog } = useDashboard();
  const snapshot = useMatchSnapshot(match);
  const actions = useMatchActions(match);
  const hasStarted = snapshot.status !== 'scheduled';

  return (
    <ActionSheet
      title={getMatchName(match)}
      preserveTitleCase
      subtitle={joinDetails(
        formatBooking(match),
        hasStarted && getStatusName(snapshot),
        formatSetScores(snapshot.setScores),
      )}
      actions={ACTIONS_BY_STATUS[snapshot.status].map((name) => actions[name])}
      onClose={closeDialog}
    />
  );
}

function useMatchActions(match: Match) {
  const router = useRouter();
  const { openDialog } = useDashboard();
  const { status } = useMatchSnapshot(match);
  const { isOwnMatch } = useScorerLabel(match);
  const { startMatch } = useStartCommand(match);
  const { finaliseResult } = useFinaliseCommand(match);
  const createOpener = (type: MatchDialogType) => () => openDialog({ type, matchId: match.id });
  const openReview = () => router.navigate(`/matches/${match.id}/review`);
  const opensConsole = isOwnMatch && status === 'live';
  const isOrganizerScoring = isOwnMatch || !match.scorer;
  const unknownTeamsOverride = !hasBothTeams(match) && {
    disabled: true,
    description: translate('dashboard.actions.teamsUnknown'),
  };

  return {
    start: {
      icon: 'play-outline',
      label: translate('dashboard.actions.startNow'),
      description: isOrganizerScoring ? translate('dashboard.actions.startYourself') : undefined,
      onPress: startMatch,
      ...unknownTeamsOverride,
    },
    follow: {
      icon: opensConsole ? 'hand-left-outline' : 'eye-outline',
      label: translate(`dashboard.actions.${opensConsole ? 'openConsole' : 'viewMatch'}`),
      onPress: () =>
        router.navigate(opensConsole ? `/matches/${match.id}/console` : `/matches/${match.id}`),
    },
    enterResult: {
      icon: 'create-outline',
      label: translate('dashboard.actions.enterResult'),
      description: translate('dashboard.actions.enterResultHint'),
      onPress: createOpener('result'),
      ...unknownTeamsOverride,
    },
    correctResult: {
      icon: 'create-outline',
      label: translate('dashboard.actions.correctResult'),
      onPress: createOpener('result'),
      ...unknownTeamsOverride,
    },
    scorer: {
      icon: 'person-add-outline',
      label: translate(`dashboard.actions.${match.scorer ? 'changeScorer' : 'assignScorer'}`),
      description: match.scorer?.displayName,
      onPress: createOpener('scorer'),
    },
    reschedule: {
      icon: 'time-outline',
      label: translate('dashboard.actions.reschedule'),
      onPress: createOpener('reschedule'),
    },
    handOver: {
      icon: 'swap-horizontal-outline',
      label: translate('dashboard.actions.handOver'),
      description: translate('dashboard.actions.handOverHint'),
      onPress: createOpener('handOver'),
    },
    finalise: {
      icon: 'checkmark-done-outline',
      label: translate('dashboard.actions.finalise'),
      description: translate('dashboard.actions.finaliseHint'),
      onPress: finaliseResult,
    },
    reviewDispute: {
      icon: 'flag-outline',
      label: translate('dashboard.actions.reviewDispute'),
      onPress: openReview,
    },
    history: {
      icon: 'list-outline',
      label: translate('dashboard.actions.history'),
      description: translate('dashboard.actions.historyHint'),
      onPress: openReview,
    },
    reset: {
      icon: 'refresh-outline',
      label: translate('dashboard.actions.reset'),
      description: translate('dashboard.actions.resetHint'),
      isDestructive: true,
      onPress: createOpener('reset'),
    },
  } satisfies Record<string, SheetAction>;
}
