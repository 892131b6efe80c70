import { useLocalSearchParams } from 'expo-router';

import type { Team, Tournament } from '@/api';
import { getUsualSurface } from '@/components/volleyball';
import { formatDateRange, translate } from '@/i18n';
import { useTeamQuery } from '@/queries/teams';
import { useTournamentQuery } from '@/queries/tournaments';

import type { InviteSubject } from './invite-card';
import { ShareInvite } from './share-invite';

function describeTournament({ status, settings, facilities }: Tournament): InviteSubject {
  const { name, visibility, startDate, endDate, discipline } = settings;
  const [venue] = facilities;
  return {
    name,
    surface: venue?.surface ?? getUsualSurface(discipline),
    audience: status === 'draft' || status === 'cancelled' ? status : visibility,
    message: translate('invites.share.tournamentMessage', {
      name,
      dates: formatDateRange(startDate, endDate, 'long'),
      venueName: venue?.name ?? '',
    }),
  };
}

function describeTeam({ name, discipline }: Team): InviteSubject {
  return {
    name,
    surface: getUsualSurface(discipline),
    audience: 'team',
    message: translate('invites.share.teamMessage', { name }),
  };
}

export function ShareTournamentScreen() {
  const { tournamentId } = useLocalSearchParams<{ tournamentId: string }>();
  return (
    <ShareInvite
      target={{ kind: 'tournament', id: tournamentId }}
      subjectQuery={useTournamentQuery(tournamentId)}
      describeSubject={describeTournament}
    />
  );
}

export function ShareTeamScreen() {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  return (
    <ShareInvite
      target={{ kind: 'team', id: teamId }}
      subjectQuery={useTeamQuery(teamId)}
      describeSubject={describeTeam}
    />
  );
}
