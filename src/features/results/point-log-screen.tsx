import { Card, ConnectionBanner, QueryPlaceholder, Screen } from '@/components/ui';
import { MatchStatusTag, TeamScoreRows } from '@/components/volleyball';
import { translate } from '@/i18n';

import { AcceptedLog } from './accepted-log';
import { LogSkeleton } from './log-skeleton';
import { useRouteMatch } from './use-route-match';

export function PointLogScreen() {
  const { query, detail, refreshMatch } = useRouteMatch();
  const match = detail?.match;

  return (
    <Screen
      title={translate('results.log.title')}
      headerRight={match && <MatchStatusTag snapshot={match.snapshot} />}
      onRefresh={refreshMatch}
    >
      {match ? (
        <>
          <ConnectionBanner error={query.error} />
          <Card>
            <TeamScoreRows match={match} hasSideColors />
          </Card>
          <AcceptedLog match={match} />
        </>
      ) : (
        <QueryPlaceholder query={query} skeleton={<LogSkeleton />} />
      )}
    </Screen>
  );
}
