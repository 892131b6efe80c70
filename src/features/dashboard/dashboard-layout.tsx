import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';

import { Column, Row, Screen, SegmentedControl } from '@/components/ui';
import { ChampionBanner } from '@/components/volleyball';
import { translate } from '@/i18n';
import { useLayout } from '@/theme';

import { ConfirmationQueue } from './confirmation-queue';
import { CourtGrid } from './courts/court-grid';
import { useDashboard } from './dashboard-context';
import { HeaderActions, StageSubtitle, Statistics } from './dashboard-header';
import { DisputeQueue, NoDisputes } from './dispute-queue';
import { MatchList } from './matches/match-list';
import { StandingsList } from './standings-list';

const SEGMENTS = ['courts', 'disputes', 'standings'] as const;
type Segment = (typeof SEGMENTS)[number];

interface DashboardLayoutProps {
  banner: ReactNode;
  onRefresh: () => unknown;
}

export function DashboardLayout({ banner, onRefresh }: DashboardLayoutProps) {
  const { tournament, matchesByStatus } = useDashboard();
  const { isTablet } = useLayout();
  const [segment, setSegment] = useState<Segment>('courts');
  const scrollRef = useRef<ScrollView>(null);
  const segmentOptions = SEGMENTS.map((value) => ({
    value,
    label: translate(`dashboard.segments.${value}`, { count: matchesByStatus.disputed.length }),
  }));

  function selectSegment(value: Segment) {
    setSegment(value);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      isWide
      scrollRef={scrollRef}
      title={tournament.settings.name}
      preserveTitleCase
      subtitle={<StageSubtitle />}
      headerRight={<HeaderActions />}
      fallbackHref={`/tournaments/${tournament.id}`}
      onRefresh={onRefresh}
      toolbar={
        !isTablet && (
          <SegmentedControl
            role="tab"
            label={translate('dashboard.segments.label')}
            options={segmentOptions}
            value={segment}
            onChange={selectSegment}
          />
        )
      }
    >
      {banner}
      {isTablet ? <Columns /> : <SegmentContent segment={segment} />}
    </Screen>
  );
}

function Columns() {
  const { isWide } = useLayout();
  return (
    <>
      {!isWide && <Statistics />}
      <Row gap="lg" align="flex-start">
        <Column fill>
          <CourtsOrChampion />
          <MatchList />
        </Column>
        <Column style={isWide ? styles.wideSideColumn : styles.sideColumn}>
          <DisputeQueue />
          <ConfirmationQueue />
          <StandingsList />
        </Column>
      </Row>
    </>
  );
}

function SegmentContent({ segment }: { segment: Segment }) {
  const { matchesByStatus } = useDashboard();
  if (segment === 'standings') return <StandingsList />;
  if (segment === 'disputes') {
    return matchesByStatus.disputed.length > 0 ? <DisputeQueue /> : <NoDisputes />;
  }
  return (
    <>
      <Statistics />
      <ConfirmationQueue />
      <CourtsOrChampion />
      <MatchList />
    </>
  );
}

function CourtsOrChampion() {
  const { tournament, schedule } = useDashboard();
  return (
    <>
      {schedule.champion && <ChampionBanner team={schedule.champion} />}
      {tournament.status === 'running' && <CourtGrid />}
    </>
  );
}

const styles = StyleSheet.create({
  sideColumn: { width: '44%' },
  wideSideColumn: { width: '34%' },
});
