import { useDeferredValue, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme';

import { ToastHost } from './toast';

type OverlayProps = {
  label: string;
  position: 'bottom' | 'center';
  onClose: () => void;
  children: ReactNode;
};

/** A modal layer that avoids the keyboard. The scrim and Android's back button call `onClose`. */
export function Overlay({ label, position, onClose, children }: OverlayProps) {
  const insets = useSafeAreaInsets();
  // iOS refuses to present a modal before the previous one is dismissed. Presenting in a later
  // commit keeps that order when one overlay replaces another.
  const isPresented = useDeferredValue(true, false);
  return (
    <Modal
      visible={isPresented}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.content, styles[position], { paddingTop: insets.top + spacing.lg }]}>
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </View>
      </KeyboardAvoidingView>
      <ToastHost isInModal />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flex: 1, alignItems: 'center' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', padding: spacing.screen },
});
