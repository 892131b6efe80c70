import type { Court, Match, MatchStatus, Schedule, Tournament } from '@/api';
import { createRequiredContext } from '@/device/create-required-context';

export type MatchDialogType =
  'matchMenu' | 'scorer' | 'reschedule' | 'result' | 'handOver' | 'reset';
export type TournamentDialogType = 'menu' | 'findMatch' | 'shift' | 'withdraw' | 'discard';

export type Dialog = { type: MatchDialogType; matchId: string } | { type: TournamentDialogType };

export interface Dashboard {
  tournament: Tournament;
  schedule: Schedule;
  /** Changes with a match's status, not with its points. Each list is in time order. */
  matchesByStatus: Record<MatchStatus, Match[]>;
  courts: Court[];
  /** False while the organizer is the only possible scorer, and so types results instead. */
  hasOtherScorers: boolean;
  openDialog: (dialog: Dialog) => void;
  closeDialog: () => void;
}

export const [DashboardContext, useDashboard] =
  createRequiredContext<Dashboard>('DashboardContext');
