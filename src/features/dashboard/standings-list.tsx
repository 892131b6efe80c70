import { StandingsLegend, StandingsTable } from '@/components/volleyball';

import { useDashboard } from './dashboard-context';
import { PagedList } from './paged-list';

export function StandingsList() {
  const { schedule } = useDashboard();
  return (
    <>
      <PagedList
        items={schedule.pools}
        pageSize={4}
        renderItem={(pool) => <StandingsTable key={pool.id} pool={pool} schedule={schedule} />}
      />
      <StandingsLegend />
    </>
  );
}
