import { router } from 'expo-router';

import { Button, Screen, SkeletonGroup } from '@/components/ui';
import { translate } from '@/i18n';
import { useSearchAreaQuery } from '@/queries/search-area';

import { AreaTournaments } from './area-tournaments';
import { InviteShortcut } from './invite-shortcut';
import { LocationPrompt } from './location-prompt';
import { TournamentCardsSkeleton } from './tournament-card';

export function DiscoverScreen() {
  const { data: area, isPending } = useSearchAreaQuery();
  if (area) return <AreaTournaments area={area} />;

  return (
    <Screen
      isTab
      isWide
      title={translate('discover.title')}
      headerRight={
        !isPending && (
          <Button
            label={translate('discover.create')}
            icon="add"
            variant="secondary"
            size="small"
            onPress={() => router.navigate('/tournaments/new')}
          />
        )
      }
    >
      <InviteShortcut />
      {isPending ? (
        <SkeletonGroup>
          <TournamentCardsSkeleton />
        </SkeletonGroup>
      ) : (
        <LocationPrompt />
      )}
    </Screen>
  );
}
