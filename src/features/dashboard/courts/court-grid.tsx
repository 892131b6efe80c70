import { Grid, useNow } from '@/components/ui';
import { useLayout } from '@/theme';

import { useDashboard } from '../dashboard-context';
import { CLOCK_INTERVAL_MS } from './court-state';
import { CourtTile } from './court-tile';

export function CourtGrid() {
  const { courts, matchesByStatus } = useDashboard();
  const { isWide } = useLayout();
  const now = useNow(CLOCK_INTERVAL_MS);
  const columnCount = isWide && courts.length > 1 ? 2 : 1;

  return (
    <Grid columnCount={columnCount}>
      {courts.map((court) => (
        <CourtTile
          key={court.id}
          court={court}
          now={now}
          liveMatches={matchesByStatus.live.filter((match) => match.court.id === court.id)}
          nextMatch={matchesByStatus.scheduled.find((match) => match.court.id === court.id)}
        />
      ))}
    </Grid>
  );
}
