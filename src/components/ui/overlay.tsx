import { useIsFocused } from 'expo-router';
import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme';

import { ModalLayer } from './modal-layer';
import { ToastHost } from './toast';
import { useIsKeyboardVisible } from './use-is-keyboard-visible';

type OverlayProps = {
  label: string;
  position: 'bottom' | 'center';
  onClose: () => void;
  children: ReactNode;
};

/** A modal layer that avoids the keyboard. The scrim and Android's back button call `onClose`. */
export function Overlay(props: OverlayProps) {
  // A link can push a screen while the overlay is open, and the overlay would cover that screen.
  return useIsFocused() ? <VisibleOverlay {...props} /> : null;
}

function VisibleOverlay({ label, position, onClose, children }: OverlayProps) {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const margin = position === 'center' ? spacing.screen : 0;
  // A bottom panel pads its own content, so that its background reaches the screen's edge.
  const bottomInset = position === 'center' && !isKeyboardVisible ? insets.bottom : 0;
  const safeArea = {
    paddingTop: insets.top + spacing.lg,
    paddingBottom: bottomInset + margin,
    paddingLeft: insets.left + margin,
    paddingRight: insets.right + margin,
  };

  // The keyboard of a field under the overlay would cover the panel.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  return (
    <ModalLayer label={label} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.content, styles[position], safeArea]}>
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            testID="scrim"
            onPress={() => (isKeyboardVisible ? Keyboard.dismiss() : onClose())}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </View>
      </KeyboardAvoidingView>
      <ToastHost isInModal />
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flex: 1, alignItems: 'center' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
});
