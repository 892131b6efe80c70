import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { spacing } from '@/theme';

/** Scrolls sideways across the screen margins, starting in line with the other content. */
export function HorizontalScroll(props: ScrollViewProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      {...props}
      style={styles.fullBleed}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  fullBleed: { marginHorizontal: -spacing.screen },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
