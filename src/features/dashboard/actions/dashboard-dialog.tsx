import type { ComponentType } from 'react';

import type { Match } from '@/api';

import {
  useDashboard,
  type Dialog,
  type MatchDialogType,
  type TournamentDialogType,
} from '../dashboard-context';
import { FindMatchSheet } from '../matches/find-match-sheet';
import { DiscardDialog, HandOverDialog, ResetDialog } from './confirm-dialogs';
import { MatchMenu } from './match-menu';
import { RescheduleSheet } from './reschedule-sheet';
import { ResultSheet } from './result-sheet';
import { ScorerSheet } from './scorer-sheet';
import { ShiftSheet } from './shift-sheet';
import { TournamentMenu } from './tournament-menu';
import { WithdrawSheet } from './withdraw-sheet';

const TOURNAMENT_DIALOGS: Record<TournamentDialogType, ComponentType> = {
  menu: TournamentMenu,
  findMatch: FindMatchSheet,
  shift: ShiftSheet,
  withdraw: WithdrawSheet,
  discard: DiscardDialog,
};

const MATCH_DIALOGS: Record<MatchDialogType, ComponentType<{ match: Match }>> = {
  matchMenu: MatchMenu,
  scorer: ScorerSheet,
  reschedule: RescheduleSheet,
  result: ResultSheet,
  handOver: HandOverDialog,
  reset: ResetDialog,
};

export function DashboardDialog({ dialog }: { dialog: Dialog }) {
  const { schedule } = useDashboard();
  if (!('matchId' in dialog)) {
    const TournamentDialog = TOURNAMENT_DIALOGS[dialog.type];
    return <TournamentDialog />;
  }
  const MatchDialog = MATCH_DIALOGS[dialog.type];
  const match = schedule.matches.find(({ id }) => id === dialog.matchId);
  return match ? <MatchDialog match={match} /> : null;
}
