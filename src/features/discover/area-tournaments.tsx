import { router } from 'expo-router';
import { useState } from 'react';

import { ConnectionBanner, FloatingButton, QueryPlaceholder, Screen } from '@/components/ui';
import { useDevice } from '@/device';
import { translate } from '@/i18n';
import type { SearchArea } from '@/queries/search-area';
import { useDiscoverQuery } from '@/queries/tournaments';
import { useRefetchOnReturn } from '@/queries/use-refetch-on-return';

import { AreaButton } from './area-button';
import { FilterBar } from './filter-bar';
import { buildSearch, countFilters, NO_FILTERS } from './filters';
import { InviteShortcut } from './invite-shortcut';
import { NoTournaments } from './no-tournaments';
import { TournamentCardsSkeleton } from './tournament-card';
import { TournamentList } from './tournament-list';
import { TournamentMap } from './tournament-map';
import { ViewToggle, type ResultView } from './view-toggle';

export function AreaTournaments({ area }: { area: SearchArea }) {
  const { map } = useDevice();
  const [view, setView] = useState<ResultView>('list');
  const [filters, setFilters] = useState(NO_FILTERS);
  const search = buildSearch(area, filters);
  const query = useDiscoverQuery(search);
  useRefetchOnReturn(query.refetch);
  const hasResults = query.data !== undefined && query.data.length > 0;
  // A new search resets the scroll position and the selected marker.
  const searchKey = JSON.stringify(search);

  return (
    <Screen
      isTab
      isWide
      title={translate('discover.title')}
      subtitle={<AreaButton area={area} />}
      headerRight={map.isAvailable && <ViewToggle view={view} onChange={setView} />}
      toolbar={
        <>
          <FilterBar filters={filters} radiusKm={area.radiusKm} onChange={setFilters} />
          {query.data && <ConnectionBanner error={query.error} />}
        </>
      }
      floatingButton={
        hasResults &&
        view === 'list' && (
          <FloatingButton
            label={translate('discover.create')}
            icon="add"
            onPress={() => router.navigate('/tournaments/new')}
          />
        )
      }
      isScrollable={!hasResults}
      onRefresh={query.refetch}
    >
      {hasResults && view === 'list' && <TournamentList key={searchKey} query={query} />}
      {hasResults && view === 'map' && <TournamentMap key={searchKey} area={area} query={query} />}
      {!hasResults && <InviteShortcut />}
      {!query.data && <QueryPlaceholder query={query} skeleton={<TournamentCardsSkeleton />} />}
      {query.data?.length === 0 && (
        <NoTournaments
          area={area}
          hasFilters={countFilters(filters) > 0}
          onClearFilters={() => setFilters(NO_FILTERS)}
        />
      )}
    </Screen>
  );
}
