import { useEffect, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { TournamentSummary } from '@/api';
import { Tag } from '@/components/ui';
import { useDevice, type MapMarker } from '@/device';
import { translate } from '@/i18n';
import type { SearchArea } from '@/queries/search-area';
import type { DiscoverQuery } from '@/queries/tournaments';
import { spacing, useLayout } from '@/theme';

import { TournamentCard } from './tournament-card';
import { VenueMarker } from './venue-marker';

const MAX_TOURNAMENT_COUNT = 100;
const MAX_CARD_WIDTH = 380;
/** Keeps the map's legal link and logo, which both providers require, clear of the cards. */
const ATTRIBUTION_HEIGHT = 32;

/** The tournaments at one position, soonest first. */
type Venue = [TournamentSummary, ...TournamentSummary[]];

function groupByVenue(tournaments: TournamentSummary[]): Map<string, Venue> {
  const venuesById = new Map<string, Venue>();
  for (const tournament of tournaments) {
    const venueId = `${tournament.lat},${tournament.lng}`;
    const venue = venuesById.get(venueId);
    venuesById.set(venueId, venue ? [...venue, tournament] : [tournament]);
  }
  return venuesById;
}

function buildMarker(id: string, [soonest, ...later]: Venue, isSelected: boolean): MapMarker {
  const { name, venueName, lat, lng } = soonest;
  const count = later.length + 1;
  return {
    id,
    coordinate: { lat, lng },
    isSelected,
    accessibilityLabel: translate('discover.map.marker', { name, venueName, count }),
    content: <VenueMarker soonest={soonest} laterCount={later.length} isSelected={isSelected} />,
  };
}

/** A map has no end to scroll to, so it loads pages by itself, up to a limit. */
function useAutomaticPaging({
  data = [],
  hasNextPage,
  isFetching,
  isError,
  fetchNextPage,
}: DiscoverQuery) {
  const shouldFetch = hasNextPage && !isFetching && !isError && data.length < MAX_TOURNAMENT_COUNT;
  useEffect(() => {
    if (shouldFetch) void fetchNextPage();
  }, [shouldFetch, data.length, fetchNextPage]);
}

export function TournamentMap({ area, query }: { area: SearchArea; query: DiscoverQuery }) {
  const { map } = useDevice();
  const [selectedVenueId, setSelectedVenueId] = useState<string | null>(null);
  useAutomaticPaging(query);
  const tournaments = query.data ?? [];
  const venuesById = groupByVenue(tournaments);
  const selectedVenue = selectedVenueId && venuesById.get(selectedVenueId);
  const farthestKm = Math.max(...tournaments.map(({ distanceKm = 0 }) => distanceKm));

  return (
    <View style={styles.fill}>
      <map.MapView
        center={area}
        // Fits the results, with a margin, rather than the whole search radius.
        radiusKm={Math.max(2, Math.ceil(farthestKm * 1.25))}
        markers={Array.from(venuesById, ([id, venue]) =>
          buildMarker(id, venue, id === selectedVenueId),
        )}
        onMarkerPress={setSelectedVenueId}
        onPress={() => setSelectedVenueId(null)}
        style={styles.fill}
      />
      {query.hasNextPage && !query.isFetching && (
        <View style={styles.caption}>
          <Tag label={translate('discover.map.truncated', { count: tournaments.length })} />
        </View>
      )}
      {selectedVenue ? <VenuePreview key={selectedVenueId} venue={selectedVenue} /> : null}
    </View>
  );
}

function VenuePreview({ venue }: { venue: Venue }) {
  const layout = useLayout();
  // The next card shows at the edge when there is one.
  const nextCardInset = venue.length > 1 ? spacing.lg : 0;
  const width = Math.min(MAX_CARD_WIDTH, layout.width - 2 * spacing.screen - nextCardInset);
  // On a small screen the taller card would cover the selected marker.
  const hasArtwork = !layout.isCompact && !layout.isShort;
  return (
    <FlatList
      horizontal
      data={venue}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <TournamentCard isCompact hasArtwork={hasArtwork} tournament={item} style={{ width }} />
      )}
      snapToInterval={width + spacing.md}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      style={styles.preview}
      contentContainerStyle={styles.cards}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  caption: { position: 'absolute', top: spacing.md, alignSelf: 'center' },
  preview: { position: 'absolute', left: 0, right: 0, bottom: ATTRIBUTION_HEIGHT },
  cards: { alignItems: 'flex-end', gap: spacing.md, paddingHorizontal: spacing.screen },
});
