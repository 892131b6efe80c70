import { StyleSheet, TextInput, View } from 'react-native';

import type { ScannerAdapter, ScannerViewProps } from '@/device';
import { colors, spacing } from '@/theme';

/** In place of the camera, the text of a QR code is typed and submitted. */
function ScannerView({ onScan, style }: ScannerViewProps) {
  return (
    <View style={[styles.viewfinder, style]}>
      <TextInput
        accessibilityLabel="QR code text"
        placeholder="Paste a link"
        placeholderTextColor={colors.textSecondary}
        onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
        style={styles.input}
      />
    </View>
  );
}

export const scanner: ScannerAdapter = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  ScannerView,
};

const styles = StyleSheet.create({
  viewfinder: { justifyContent: 'center', backgroundColor: colors.surface },
  input: { padding: spacing.lg, color: colors.text, textAlign: 'center' },
});
