import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

type ModalLayerProps = { label: string; onRequestClose: () => void; children: ReactNode };

/**
 * Draws `children` over the whole window, above any layer that was mounted earlier.
 *
 * On iOS, `Modal` presents a view controller, and UIKit drops a presentation or a dismissal that
 * overlaps another. A sheet that unmounts together with its dialog can then stay on screen and
 * take every touch. `FullWindowOverlay` is a plain view, so layers can change in any order.
 */
export function ModalLayer({ label, onRequestClose, children }: ModalLayerProps) {
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        {/* As in `Modal`, touches must not bubble to the React ancestors under the layer. */}
        <View
          role="dialog"
          aria-label={label}
          collapsable={false}
          onStartShouldSetResponder={() => true}
          style={styles.layer}
        >
          {children}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
