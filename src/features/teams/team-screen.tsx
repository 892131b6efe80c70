import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';

import type { Team } from '@/api';
import {
  Button,
  Column,
  getVisibleData,
  IconButton,
  ListSkeleton,
  Notice,
  QueryContent,
  Screen,
} from '@/components/ui';
import { translate } from '@/i18n';
import { useTeamQuery } from '@/queries/teams';
import { useRefetchOnReturn } from '@/queries/use-refetch-on-return';

import { EditTeamSheet } from './edit-team-sheet';
import { Roster } from './roster';
import { TeamCardSkeleton } from './team-card';
import { DeleteTeamButton, LeaveTeamButton } from './team-exit-buttons';
import { TeamSummary } from './team-summary';

const SKELETON = (
  <Column gap="xl">
    <TeamCardSkeleton />
    <ListSkeleton />
  </Column>
);

/** The editor for the captain, and a read-only view for the other members. */
export function TeamScreen() {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  const router = useRouter();
  const teamQuery = useTeamQuery(teamId);
  useRefetchOnReturn(teamQuery.refetch);
  const [isEditing, setIsEditing] = useState(false);
  const isCaptain = getVisibleData(teamQuery)?.isCaptain;

  return (
    <Screen
      title={translate('teams.title')}
      fallbackHref="/my-teams"
      onRefresh={teamQuery.refetch}
      headerRight={
        isCaptain && (
          <IconButton
            icon="create-outline"
            label={translate('teams.form.editTitle')}
            onPress={() => setIsEditing(true)}
          />
        )
      }
      footer={
        isCaptain && (
          <Button
            icon="person-add-outline"
            label={translate('teams.invitePlayers')}
            onPress={() => router.navigate(`/teams/${teamId}/share`)}
          />
        )
      }
    >
      <QueryContent query={teamQuery} skeleton={SKELETON}>
        {(team) => (
          <>
            <TeamSummary team={team} />
            <Roster team={team} />
            {team.isCaptain ? <DeleteTeamButton team={team} /> : <MemberOptions team={team} />}
            {isEditing && <EditTeamSheet team={team} onClose={() => setIsEditing(false)} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function MemberOptions({ team }: { team: Team }) {
  const captain = team.members.find((member) => member.isCaptain);
  const ownMember = team.members.find((member) => member.isSelf);
  const message = captain
    ? translate('teams.memberNote', { name: captain.name })
    : translate('teams.noCaptainNote');
  return (
    <>
      <Notice message={message} />
      {ownMember && <LeaveTeamButton team={team} memberId={ownMember.id} />}
    </>
  );
}
