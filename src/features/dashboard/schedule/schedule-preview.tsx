import moment from 'moment';
import { StyleSheet } from 'react-native';

import type { PoolPreview, SchedulePreview } from '@/api';
import { Card, Column, Notice, Row, SectionLabel, Statistic, Text, useNow } from '@/components/ui';
import { getPoolName, TeamCrest } from '@/components/volleyball';
import { formatDate, formatDuration, formatVenueTime, getVenueDate, translate } from '@/i18n';

import { PagedList } from '../paged-list';

type PreviewProps = { preview: SchedulePreview };

const formatDay = (timestamp: string) => formatDate(getVenueDate(timestamp));

export function PreviewSummary({ preview }: PreviewProps) {
  const { poolMatchCount, bracketMatchCount, qualifierCount, startsAt, endsAt } = preview;
  return (
    <Card>
      <Row align="flex-start">
        <Statistic
          fill
          value={poolMatchCount + bracketMatchCount}
          label={translate('dashboard.schedule.matchCount', {
            count: poolMatchCount + bracketMatchCount,
          })}
        />
        <Statistic
          fill
          value={formatVenueTime(startsAt)}
          label={translate('dashboard.schedule.starts', { day: formatDay(startsAt) })}
        />
        <Statistic
          fill
          value={formatVenueTime(endsAt)}
          color={preview.overrunMinutes > 0 ? 'warning' : 'text'}
          label={translate('dashboard.schedule.ends', { day: formatDay(endsAt) })}
        />
      </Row>
      <Text variant="bodyStrong" aria-live="polite">
        {translate(
          `dashboard.schedule.${bracketMatchCount > 0 ? 'withBracket' : 'withoutBracket'}`,
          {
            poolMatches: translate('dashboard.schedule.poolMatches', { count: poolMatchCount }),
            teamCount: qualifierCount,
          },
        )}
      </Text>
    </Card>
  );
}

export function PreviewWarnings({
  preview: { overrunMinutes, typicalMatchMinutes, startsAt },
}: PreviewProps) {
  const hasStartPassed = Date.parse(startsAt) < useNow(60_000);
  const duration = formatDuration(moment.duration(overrunMinutes, 'minutes').asMilliseconds());
  return (
    <>
      {hasStartPassed && (
        <Notice tone="warning" message={translate('dashboard.schedule.startPassed')} />
      )}
      {overrunMinutes > 0 && (
        <Notice
          tone="warning"
          title={translate('dashboard.schedule.overrunTitle', { duration })}
          message={translate('dashboard.schedule.overrun')}
        />
      )}
      {typicalMatchMinutes !== undefined && (
        <Notice
          icon="time-outline"
          message={translate('dashboard.schedule.shortSlot', { minutes: typicalMatchMinutes })}
        />
      )}
    </>
  );
}

export function PreviewPools({ preview }: PreviewProps) {
  return (
    <>
      <SectionLabel
        title={translate('dashboard.schedule.pools')}
        detail={translate('dashboard.schedule.poolsDetail')}
      />
      <PagedList
        items={preview.pools}
        pageSize={4}
        renderItem={(pool) => <PoolCard key={pool.name} pool={pool} />}
      />
    </>
  );
}

function PoolCard({ pool }: { pool: PoolPreview }) {
  return (
    <Card aria-label={getPoolName(pool.name)}>
      <Text role="heading" variant="subheading">
        {getPoolName(pool.name)}
      </Text>
      <Column gap="sm">
        {pool.teams.map((team) => (
          <Row key={team.id}>
            <TeamCrest team={team} />
            <Text numberOfLines={1} style={styles.teamName}>
              {team.name}
            </Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ teamName: { flex: 1 } });
