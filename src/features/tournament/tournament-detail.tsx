import { useMemo, useState } from 'react';

import type { Enrolment, Schedule, Tournament } from '@/api';
import { ConnectionBanner, Notice, QueryContent, Screen, type QueryState } from '@/components/ui';
import { ChampionBanner } from '@/components/volleyball';
import { translate } from '@/i18n';

import { BracketTab } from './bracket/bracket-tab';
import { CollapsingList } from './collapsing-list';
import { useColumnCount } from './content-layout';
import { InfoTab } from './info/info-tab';
import { IneligibleNotice } from './info/own-team';
import { MatchFilters } from './matches/match-filters';
import { MatchListItem } from './matches/match-list-item';
import { buildMatchRows, NO_FILTER } from './matches/match-rows';
import { NotScheduled } from './not-scheduled';
import { OrganizerButtons } from './organizer-buttons';
import { PoolsTab } from './pools-tab';
import { getDefaultTab, SectionTabs, type SectionTab } from './section-tabs';
import { getFooterActions, TournamentFooter } from './tournament-footer';
import { TournamentHero } from './tournament-hero';

type TournamentDetailProps = {
  tournament: Tournament;
  enrolmentsQuery: QueryState<Enrolment[]>;
  scheduleQuery: QueryState<Schedule>;
  refreshError: unknown;
  areScoresStale: boolean;
  onRefresh: () => unknown;
};

export function TournamentDetail({
  tournament,
  enrolmentsQuery,
  scheduleQuery,
  refreshError,
  areScoresStale,
  onRefresh,
}: TournamentDetailProps) {
  const [selectedTab, setTab] = useState<SectionTab>();
  // Derived on each render, because the first status can come from an outdated cache.
  const tab = selectedTab ?? getDefaultTab(tournament.status);
  const [filter, setFilter] = useState(NO_FILTER);
  const columnCount = useColumnCount();
  const schedule = scheduleQuery.data;
  const ownEnrolments = useMemo(
    () => enrolmentsQuery.data?.filter((enrolment) => enrolment.isMember) ?? [],
    [enrolmentsQuery.data],
  );
  const ownTeamIds = useMemo(() => ownEnrolments.map(({ team }) => team.id), [ownEnrolments]);
  const matchRows = useMemo(
    () => buildMatchRows(schedule?.matches ?? [], filter, columnCount),
    [schedule?.matches, filter, columnCount],
  );
  const footerActions = getFooterActions(tournament, ownEnrolments);

  function showTeamMatches(teamId: string) {
    setFilter({ ...NO_FILTER, teamIds: [teamId] });
    setTab('matches');
  }

  function renderScheduleTab(data: Schedule) {
    if (tab === 'info') return null;
    if (data.matches.length === 0) return <NotScheduled tournament={tournament} tab={tab} />;
    if (tab === 'pools') return <PoolsTab schedule={data} ownTeamIds={ownTeamIds} />;
    if (tab === 'bracket') return <BracketTab matches={data.matches} ownTeamIds={ownTeamIds} />;
    return (
      <MatchFilters
        schedule={data}
        ownTeamIds={ownTeamIds}
        filter={filter}
        hasResults={matchRows.length > 0}
        onChange={setFilter}
      />
    );
  }

  return (
    <Screen
      isFullBleed
      isScrollable={false}
      footer={
        footerActions.length > 0 && (
          <TournamentFooter tournament={tournament} actions={footerActions} />
        )
      }
    >
      <CollapsingList
        title={tournament.settings.name}
        hero={
          <TournamentHero
            tournament={tournament}
            firstMatchAt={schedule?.matches[0]?.scheduledAt}
            buttons={tournament.isOrganizer && <OrganizerButtons tournament={tournament} />}
          />
        }
        tabBar={<SectionTabs tab={tab} onChange={setTab} />}
        banner={
          <ConnectionBanner
            error={refreshError ?? (schedule && scheduleQuery.error)}
            message={areScoresStale ? translate('tournament.staleScores') : undefined}
          />
        }
        contentKey={tab}
        rows={tab === 'matches' ? matchRows : []}
        renderRow={(row) => <MatchListItem row={row} ownTeamIds={ownTeamIds} />}
        onRefresh={onRefresh}
      >
        {tournament.status === 'cancelled' && (
          <Notice tone="danger" message={translate('tournament.cancelled')} />
        )}
        <IneligibleNotice tournament={tournament} ownEnrolments={ownEnrolments} />
        {schedule?.champion && tab !== 'matches' && <ChampionBanner team={schedule.champion} />}
        {tab === 'info' ? (
          <InfoTab
            tournament={tournament}
            enrolmentsQuery={enrolmentsQuery}
            ownEnrolments={ownEnrolments}
            onSelectTeam={schedule?.matches.length ? showTeamMatches : undefined}
          />
        ) : (
          <QueryContent query={scheduleQuery} hasBanner={false}>
            {renderScheduleTab}
          </QueryContent>
        )}
      </CollapsingList>
    </Screen>
  );
}
