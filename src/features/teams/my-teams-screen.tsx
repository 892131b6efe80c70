import { useRouter } from 'expo-router';

import { EmptyState, FloatingButton, QueryContent, Screen } from '@/components/ui';
import { CourtIllustration } from '@/components/volleyball';
import { translate } from '@/i18n';
import { useTeamListQuery } from '@/queries/teams';
import { useRefetchOnReturn } from '@/queries/use-refetch-on-return';

import { TeamCard, TeamCardSkeleton } from './team-card';

const SKELETON = [0, 1, 2].map((index) => <TeamCardSkeleton key={index} />);

export function MyTeamsScreen() {
  const router = useRouter();
  const teamsQuery = useTeamListQuery();
  useRefetchOnReturn(teamsQuery.refetch);
  const openNewTeam = () => router.push('/teams/new');

  const emptyState = (
    <EmptyState
      artwork={<CourtIllustration />}
      title={translate('teams.list.emptyTitle')}
      message={translate('teams.list.emptyMessage')}
      action={{ label: translate('teams.list.create'), onPress: openNewTeam }}
      secondaryAction={{
        label: translate('teams.list.joinWithInvite'),
        onPress: () => router.push('/invite'),
      }}
    />
  );

  return (
    <Screen
      isTab
      title={translate('teams.list.title')}
      onRefresh={teamsQuery.refetch}
      floatingButton={
        Boolean(teamsQuery.data?.length) && (
          <FloatingButton
            icon="add"
            label={translate('teams.list.newTeam')}
            onPress={openNewTeam}
          />
        )
      }
    >
      <QueryContent query={teamsQuery} skeleton={SKELETON}>
        {(teams) =>
          teams.length === 0
            ? emptyState
            : teams.map((team) => (
                <TeamCard
                  key={team.id}
                  team={team}
                  onPress={() => router.push(`/teams/${team.id}`)}
                />
              ))
        }
      </QueryContent>
    </Screen>
  );
}
