import { useRouter } from 'expo-router';

import { EmptyState, FloatingButton, Grid, QueryContent, Screen } from '@/components/ui';
import { CourtIllustration } from '@/components/volleyball';
import { translate } from '@/i18n';
import { useTeamListQuery } from '@/queries/teams';
import { useRefetchOnReturn } from '@/queries/use-refetch-on-return';
import { useCardColumnCount } from '@/theme';

import { TeamCard, TeamCardSkeleton } from './team-card';

const SKELETON_CARDS = [0, 1, 2].map((index) => <TeamCardSkeleton key={index} />);

export function MyTeamsScreen() {
  const router = useRouter();
  const teamsQuery = useTeamListQuery();
  const columnCount = useCardColumnCount();
  useRefetchOnReturn(teamsQuery.refetch);
  const openNewTeam = () => router.navigate('/teams/new');

  const emptyState = (
    <EmptyState
      artwork={<CourtIllustration />}
      title={translate('teams.list.emptyTitle')}
      message={translate('teams.list.emptyMessage')}
      action={{ label: translate('teams.list.create'), onPress: openNewTeam }}
      secondaryAction={{
        label: translate('teams.list.joinWithInvite'),
        onPress: () => router.navigate('/invite'),
      }}
    />
  );

  return (
    <Screen
      isTab
      isWide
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
      <QueryContent
        query={teamsQuery}
        skeleton={<Grid columnCount={columnCount}>{SKELETON_CARDS}</Grid>}
      >
        {(teams) =>
          teams.length === 0 ? (
            emptyState
          ) : (
            <Grid columnCount={columnCount}>
              {teams.map((team) => (
                <TeamCard
                  key={team.id}
                  team={team}
                  onPress={() => router.navigate(`/teams/${team.id}`)}
                />
              ))}
            </Grid>
          )
        }
      </QueryContent>
    </Screen>
  );
}
