import { useEffect } from 'react';

import type { Match } from '@/api';
import { ListSkeleton, QueryContent } from '@/components/ui';
import { useMatchLogQuery } from '@/queries/matches';

import { PointLog } from './point-log';

/** The log that counts. A snapshot carries no events, so a newer one triggers a download. */
export function AcceptedLog({ match }: { match: Match }) {
  const query = useMatchLogQuery(match.id);
  const { data, refetch } = query;
  const { matchVersion } = match.snapshot;
  const logVersion = data?.match.snapshot.matchVersion;

  useEffect(() => {
    if (logVersion !== undefined && logVersion < matchVersion)
      void refetch({ cancelRefetch: false });
  }, [logVersion, matchVersion, refetch]);

  return (
    <QueryContent query={query} hasBanner={false} skeleton={<ListSkeleton rowCount={6} />}>
      {({ events }) => <PointLog match={match} events={events} />}
    </QueryContent>
  );
}
