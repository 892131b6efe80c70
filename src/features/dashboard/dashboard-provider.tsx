import { useMemo, useState, type ReactNode } from 'react';

import type { Schedule, Tournament } from '@/api';
import { useScorerCandidatesQuery } from '@/queries/dashboard';
import { useMatchesByStatus } from '@/queries/snapshots';

import { DashboardDialog } from './actions/dashboard-dialog';
import { listCourts } from './courts/court-state';
import { DashboardContext, type Dashboard, type Dialog } from './dashboard-context';

interface DashboardProviderProps {
  tournament: Tournament;
  schedule: Schedule;
  children: ReactNode;
}

/** Shares the tournament with the dashboard's blocks, and shows the one open dialog. */
export function DashboardProvider({ tournament, schedule, children }: DashboardProviderProps) {
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const matchesByStatus = useMatchesByStatus(schedule.matches);
  const { data: scorers = [] } = useScorerCandidatesQuery(tournament.id);
  const hasOtherScorers = scorers.some((scorer) => !scorer.isOrganizer);
  const dashboard = useMemo<Dashboard>(
    () => ({
      tournament,
      schedule,
      matchesByStatus,
      courts: listCourts(tournament),
      hasOtherScorers,
      openDialog: setDialog,
      closeDialog: () => setDialog(null),
    }),
    [tournament, schedule, matchesByStatus, hasOtherScorers],
  );

  return (
    <DashboardContext value={dashboard}>
      {children}
      {dialog && <DashboardDialog dialog={dialog} />}
    </DashboardContext>
  );
}
