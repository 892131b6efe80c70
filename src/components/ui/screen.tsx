import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing, useLayout } from '@/theme';

import { FLOATING_BUTTON_INSET } from './floating-button';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { useIsKeyboardVisible } from './use-is-keyboard-visible';
import { useRefreshControl } from './use-refresh-control';

type ScreenProps = Partial<ScreenHeaderProps> & {
  /** Stays between the header and the scrolling content: tabs, filters, step progress. */
  toolbar?: ReactNode;
  /** Stays below the content and above the keyboard. A column; use a Row for two buttons. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** Enables pull to refresh. The spinner shows until a returned promise settles. */
  onRefresh?: () => unknown;
  /** Set to false when the child is its own list or map; it then has no padding. */
  isScrollable?: boolean;
  /** Lets the content reach the top and side edges, for artwork. It handles the top inset. */
  isFullBleed?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
};

/** The scaffold of every screen. Without `title` it has no header. */
export function Screen({
  title,
  toolbar,
  footer,
  floatingButton,
  onRefresh,
  isScrollable = true,
  isFullBleed,
  scrollRef,
  children,
  ...headerProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { isShort } = useLayout();
  const barStyle = isShort && isKeyboardVisible && styles.collapsedBar;
  const refreshControl = useRefreshControl(onRefresh);
  const column = [styles.column, headerProps.isWide && styles.wideColumn];
  const bottomInset = headerProps.isTab || isKeyboardVisible ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const scrollPadding = contentInset + (floatingButton ? FLOATING_BUTTON_INSET : spacing.xl);
  const safeArea = {
    paddingTop: isFullBleed ? 0 : insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, safeArea]}>
      <View style={[column, barStyle]}>
        {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      </View>
      <View style={styles.fill}>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.scrollContent,
              !isFullBleed && [column, styles.padded],
              { paddingBottom: scrollPadding },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, !isFullBleed && column, { paddingBottom: contentInset }]}>
            {children}
          </View>
        )}
        {floatingButton}
      </View>
      {footer ? (
        <View style={[styles.footerBar, { paddingBottom: bottomInset }, barStyle]}>
          <View style={[styles.column, styles.footer]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
  wideColumn: { maxWidth: sizes.wideContentMaxWidth },
  toolbar: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  scrollContent: { flexGrow: 1, gap: spacing.md },
  padded: { paddingHorizontal: spacing.screen },
  // Leaves the height to the field being typed in. Unmounting a bar would close its sheets.
  collapsedBar: { height: 0, overflow: 'hidden' },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.border },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
});
