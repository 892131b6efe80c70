import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, SCREEN_HEADER_HEIGHT, ScreenHeader, useRefreshControl } from '@/components/ui';
import { colors, spacing } from '@/theme';

import { contentStyles } from './content-layout';

type CollapsingListProps<Row> = {
  title: string;
  hero: ReactNode;
  tabBar: ReactNode;
  banner: ReactNode;
  /** A change scrolls back to the start of the content, keeping the hero collapsed. */
  contentKey: string;
  /** Content between the tab bar and `rows`. It is not virtualised. */
  children: ReactNode;
  rows: readonly Row[];
  renderRow: (row: Row) => ReactElement;
  onRefresh: () => unknown;
};

/** A virtualised list under a hero. Past the hero, a compact header pins the tab bar and banner. */
export function CollapsingList<Row extends { key: string; type: string }>({
  title,
  hero,
  tabBar,
  banner,
  contentKey,
  children,
  rows,
  renderRow,
  onRefresh,
}: CollapsingListProps<Row>) {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Row>>(null);
  const refreshControl = useRefreshControl(onRefresh, insets.top);
  const [heroHeight, setHeroHeight] = useState(Infinity);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const collapseOffset = heroHeight - insets.top - SCREEN_HEADER_HEIGHT;

  const scrollToContent = useEffectEvent(() => {
    if (isCollapsed) listRef.current?.scrollToOffset({ offset: collapseOffset + 1 });
  });
  useEffect(() => scrollToContent(), [contentKey]);

  const toolbar = (
    <Column style={[contentStyles.padded, styles.toolbar]}>
      {tabBar}
      {banner}
    </Column>
  );

  return (
    <>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => <View style={contentStyles.padded}>{renderRow(item)}</View>}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        onScroll={({ nativeEvent }) =>
          setIsCollapsed(nativeEvent.contentOffset.y >= collapseOffset)
        }
        scrollEventThrottle={16}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            <View
              style={isCollapsed && styles.hidden}
              aria-hidden={isCollapsed}
              onLayout={({ nativeEvent }) => setHeroHeight(nativeEvent.layout.height)}
            >
              {hero}
            </View>
            <View style={isCollapsed && styles.hidden} aria-hidden={isCollapsed}>
              {toolbar}
            </View>
            <Column style={contentStyles.padded}>{children}</Column>
          </>
        }
      />
      {isCollapsed && (
        <View style={[styles.pinnedHeader, { paddingTop: insets.top }]}>
          <View style={contentStyles.unpadded}>
            <ScreenHeader title={title} preserveTitleCase />
          </View>
          {toolbar}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.xl },
  toolbar: { paddingBottom: spacing.md },
  hidden: { opacity: 0, pointerEvents: 'none' },
  pinnedHeader: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
  },
});
