import { Fragment } from 'react';

import type { Schedule } from '@/api';
import { Text } from '@/components/ui';
import { StandingsLegend, StandingsTable } from '@/components/volleyball';
import { translate } from '@/i18n';

import { splitIntoRows, useColumnCount } from './content-layout';
import { GridRow } from './grid-row';

type PoolsTabProps = { schedule: Schedule; ownTeamIds: readonly string[] };

export function PoolsTab({ schedule, ownTeamIds }: PoolsTabProps) {
  const columnCount = useColumnCount();
  return (
    <>
      {splitIntoRows(schedule.pools, columnCount).map((pools, rowIndex) => (
        <Fragment key={rowIndex}>
          <GridRow
            cells={pools.map((pool) => (
              <StandingsTable
                key={pool.id}
                pool={pool}
                schedule={schedule}
                ownTeamIds={ownTeamIds}
              />
            ))}
          />
          {rowIndex === 0 && <StandingsLegend />}
        </Fragment>
      ))}
      <Text variant="caption" color="textSecondary">
        {translate('tournament.pools.hint')}
      </Text>
    </>
  );
}
