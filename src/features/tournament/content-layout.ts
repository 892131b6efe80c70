import { StyleSheet } from 'react-native';

import { spacing, useLayout } from '@/theme';

const MAX_CONTENT_WIDTH = 1080;

export function useColumnCount(): number {
  return useLayout().isTablet ? 2 : 1;
}

/** Returns the width inside `contentStyles.padded`. */
export function useContentWidth(): number {
  return Math.min(useLayout().width, MAX_CONTENT_WIDTH) - 2 * spacing.screen;
}

export const contentStyles = StyleSheet.create({
  unpadded: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  padded: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.screen,
  },
});

/** Splits `items` into rows of `columnCount`; the last row may be shorter. */
export function splitIntoRows<Item>(items: readonly Item[], columnCount: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}
