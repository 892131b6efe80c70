import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';

import type { Enrolment, Team, Tournament } from '@/api';
import {
  Column,
  ConnectionBanner,
  EmptyState,
  getVisibleData,
  ListSkeleton,
  QueryPlaceholder,
  Screen,
} from '@/components/ui';
import { CourtIllustration } from '@/components/volleyball';
import { translate } from '@/i18n';
import { useEnrolmentsQuery } from '@/queries/enrolments';
import { useTeamListQuery } from '@/queries/teams';
import { useTournamentQuery } from '@/queries/tournaments';
import { useRefetchOnReturn } from '@/queries/use-refetch-on-return';

import { CreateTeamSheet } from './create-team-sheet';
import { EnrolmentForm } from './enrolment-form';
import { TeamPicker } from './team-picker';

const SKELETON = (
  <Column gap="xl">
    <ListSkeleton rowCount={1} />
    <ListSkeleton />
  </Column>
);

/** Enrols a team, or manages the enrolment that the user already captains. */
export function EnrolmentScreen() {
  const { tournamentId } = useLocalSearchParams<{ tournamentId: string }>();
  const tournamentQuery = useTournamentQuery(tournamentId);
  const enrolmentsQuery = useEnrolmentsQuery(tournamentId);
  const teamsQuery = useTeamListQuery();
  useRefetchOnReturn(teamsQuery.refetch);

  const queries = [tournamentQuery, enrolmentsQuery, teamsQuery];
  const error = queries.find((query) => query.error)?.error ?? null;
  const refetch = () => Promise.all(queries.map((query) => query.refetch()));
  const tournament = getVisibleData(tournamentQuery);

  if (!tournament || !enrolmentsQuery.data || !teamsQuery.data) {
    const isFetching = queries.some((query) => query.isFetching);
    return (
      <Screen title={translate('enrolment.title')} fallbackHref={`/tournaments/${tournamentId}`}>
        <QueryPlaceholder
          query={{ data: undefined, error, isFetching, refetch }}
          skeleton={SKELETON}
        />
      </Screen>
    );
  }

  const enrolment = enrolmentsQuery.data.find(({ isCaptain }) => isCaptain);
  const isOpen = tournament.status === 'open' || (enrolment && tournament.status === 'running');
  if (!isOpen) return <EnrolmentClosed tournament={tournament} />;
  return (
    <OpenEnrolment
      tournament={tournament}
      enrolment={enrolment}
      teams={teamsQuery.data.filter(({ isCaptain }) => isCaptain)}
      error={error}
      onRefresh={refetch}
    />
  );
}

type OpenEnrolmentProps = {
  tournament: Tournament;
  enrolment: Enrolment | undefined;
  /** The teams that the user captains. */
  teams: Team[];
  error: Error | null;
  onRefresh: () => unknown;
};

function OpenEnrolment({ tournament, enrolment, teams, error, onRefresh }: OpenEnrolmentProps) {
  const { discipline } = tournament.settings;
  const [chosenTeamId, setChosenTeamId] = useState(enrolment?.team.id);
  const [isCreatingTeam, setIsCreatingTeam] = useState(false);
  const openCreateTeam = () => setIsCreatingTeam(true);
  const team =
    teams.find(({ id }) => id === (enrolment?.team.id ?? chosenTeamId)) ??
    teams.find((candidate) => candidate.discipline === discipline);

  return (
    <>
      {team ? (
        <EnrolmentForm
          key={team.id}
          tournament={tournament}
          team={team}
          enrolment={enrolment}
          onRefresh={onRefresh}
        >
          <ConnectionBanner error={error} />
          <TeamPicker
            team={team}
            teams={teams}
            settings={tournament.settings}
            isLocked={enrolment !== undefined}
            onChoose={setChosenTeamId}
            onCreate={openCreateTeam}
          />
        </EnrolmentForm>
      ) : (
        <Screen
          title={translate('enrolment.title')}
          fallbackHref={`/tournaments/${tournament.id}`}
          onRefresh={onRefresh}
        >
          <ConnectionBanner error={error} />
          <EmptyState
            artwork={<CourtIllustration />}
            title={translate('enrolment.noTeam.title')}
            message={translate('enrolment.noTeam.message', {
              discipline: translate(`labels.discipline.${discipline}`),
            })}
            action={{ label: translate('teams.list.create'), onPress: openCreateTeam }}
          />
        </Screen>
      )}
      {isCreatingTeam && (
        <CreateTeamSheet
          settings={tournament.settings}
          onCreated={setChosenTeamId}
          onClose={() => setIsCreatingTeam(false)}
        />
      )}
    </>
  );
}

function EnrolmentClosed({ tournament }: { tournament: Tournament }) {
  const router = useRouter();
  const tournamentHref = `/tournaments/${tournament.id}` as const;
  const isDraft = tournament.status === 'draft';
  return (
    <Screen title={translate('enrolment.title')} fallbackHref={tournamentHref}>
      <EmptyState
        artwork={<CourtIllustration />}
        title={translate(isDraft ? 'enrolment.closed.draftTitle' : 'enrolment.closed.title')}
        message={translate(isDraft ? 'enrolment.closed.draftMessage' : 'enrolment.closed.message')}
        action={{
          label: translate('enrolment.closed.back'),
          onPress: () => router.dismissTo(tournamentHref),
        }}
      />
    </Screen>
  );
}
