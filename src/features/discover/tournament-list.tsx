import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { Button, FLOATING_BUTTON_INSET, useRefreshControl } from '@/components/ui';
import { translate } from '@/i18n';
import type { DiscoverQuery } from '@/queries/tournaments';
import { spacing, useCardColumnCount } from '@/theme';

import { InviteShortcut } from './invite-shortcut';
import { TournamentCard } from './tournament-card';

export function TournamentList({ query }: { query: DiscoverQuery }) {
  const refreshControl = useRefreshControl(query.refetch);
  const columnCount = useCardColumnCount();

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }

  return (
    <FlashList
      data={query.data}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <TournamentCard tournament={item} style={styles.card} />}
      // A refresh can add a sooner tournament, which must not appear above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <InviteShortcut />
        </View>
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            label={translate('discover.loadMore')}
            variant="text"
            isLoading={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen - spacing.sm, paddingBottom: FLOATING_BUTTON_INSET },
  header: { marginHorizontal: spacing.sm, marginBottom: spacing.md },
  card: { flexGrow: 1, marginHorizontal: spacing.sm, marginBottom: spacing.lg },
});
