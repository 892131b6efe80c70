import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { colors, radii, sizes, spacing } from '@/theme';

import { Appear } from './appear';
import { Icon } from './icon';
import { Text } from './text';
import { useIsKeyboardVisible } from './use-is-keyboard-visible';

const VISIBLE_DURATION_MS = { success: 3000, danger: 6000 };
/** Clears the tab bar, or a footer with one button and its caption. */
const BOTTOM_OFFSET = 112;

type Toast = { message: string; tone: 'success' | 'danger' };

const useToastStore = create<{ toast: Toast | null; modalHostCount: number }>(() => ({
  toast: null,
  modalHostCount: 0,
}));

export function showToast(message: string, tone: Toast['tone'] = 'success') {
  useToastStore.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

function changeModalHostCount(delta: number) {
  useToastStore.setState((state) => ({ modalHostCount: state.modalHostCount + delta }));
}

/** Mounted once at the root, and by each modal, because a modal covers the root's host. */
export function ToastHost({ isInModal = false }: { isInModal?: boolean }) {
  const { toast, modalHostCount } = useToastStore();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();

  useEffect(() => {
    if (!isInModal) return;
    changeModalHostCount(1);
    return () => changeModalHostCount(-1);
  }, [isInModal]);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => useToastStore.setState({ toast: null }),
      VISIBLE_DURATION_MS[toast.tone],
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast || (!isInModal && modalHostCount > 0)) return null;
  const isBottomCovered = isInModal || isKeyboardVisible;
  const position = isBottomCovered
    ? { top: insets.top + spacing.sm }
    : { bottom: insets.bottom + BOTTOM_OFFSET };
  return (
    <View style={[styles.host, position, { left: insets.left, right: insets.right }]}>
      <Appear key={toast.message} role="status" style={styles.toast}>
        <Icon
          name={toast.tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
          size={22}
          color={toast.tone}
        />
        <Text variant="bodyStrong" style={styles.message}>
          {toast.message}
        </Text>
      </Appear>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    paddingHorizontal: spacing.screen,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  message: { flex: 1 },
});
