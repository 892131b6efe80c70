import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';

import type { Tournament } from '@/api';
import {
  Button,
  EmptyState,
  getVisibleData,
  QueryContent,
  QueryPlaceholder,
  Screen,
} from '@/components/ui';
import { CourtIllustration, isBeforeSchedule } from '@/components/volleyball';
import { translate } from '@/i18n';
import { useEnrolmentsQuery } from '@/queries/enrolments';
import { useTournamentRoom } from '@/queries/rooms';
import { useTournamentQuery } from '@/queries/tournaments';

import { AddTeamsSheet } from './add-teams-sheet';
import { EnrolmentSections } from './enrolment-sections';

/** The organizer's list of a tournament's teams. */
export function TeamListScreen() {
  const { tournamentId } = useLocalSearchParams<{ tournamentId: string }>();
  const tournamentQuery = useTournamentQuery(tournamentId);
  const tournament = getVisibleData(tournamentQuery);
  useTournamentRoom(tournamentId, { isSettled: true });

  if (tournament?.isOrganizer)
    return <OrganizerTeamList tournament={tournament} onRefresh={tournamentQuery.refetch} />;
  return (
    <Screen
      title={translate('enrolment.organizer.title')}
      fallbackHref={`/tournaments/${tournamentId}`}
    >
      {tournament ? (
        <EmptyState
          icon="lock-closed-outline"
          title={translate('enrolment.organizer.notOrganizerTitle')}
          message={translate('enrolment.organizer.notOrganizerMessage')}
        />
      ) : (
        <QueryPlaceholder query={tournamentQuery} />
      )}
    </Screen>
  );
}

function OrganizerTeamList({
  tournament,
  onRefresh,
}: {
  tournament: Tournament;
  onRefresh: () => unknown;
}) {
  const router = useRouter();
  const enrolmentsQuery = useEnrolmentsQuery(tournament.id);
  const [isAddingTeams, setIsAddingTeams] = useState(false);
  const isEditable = isBeforeSchedule(tournament);
  const shareAction = {
    label: translate('enrolment.organizer.shareInvite'),
    onPress: () => router.navigate(`/tournaments/${tournament.id}/share`),
  };

  return (
    <Screen
      title={translate('enrolment.organizer.title')}
      subtitle={tournament.settings.name}
      fallbackHref={`/tournaments/${tournament.id}`}
      onRefresh={() => Promise.all([onRefresh(), enrolmentsQuery.refetch()])}
      footer={
        isEditable && (
          <Button
            icon="add"
            label={translate('enrolment.addTeams.action')}
            disabled={tournament.openSpots === 0}
            disabledReason={translate('enrolment.organizer.full')}
            onPress={() => setIsAddingTeams(true)}
          />
        )
      }
    >
      <QueryContent query={enrolmentsQuery}>
        {(enrolments) =>
          enrolments.length > 0 ? (
            <EnrolmentSections tournament={tournament} enrolments={enrolments} />
          ) : (
            <EmptyState
              artwork={<CourtIllustration />}
              title={translate('enrolment.organizer.emptyTitle')}
              message={translate(
                isEditable ? 'enrolment.organizer.emptyMessage' : 'enrolment.closed.message',
              )}
              secondaryAction={isEditable ? shareAction : undefined}
            />
          )
        }
      </QueryContent>
      <AddTeamsSheet
        isVisible={isAddingTeams}
        tournament={tournament}
        onClose={() => setIsAddingTeams(false)}
      />
    </Screen>
  );
}
