import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme';

import { ListRow, type ListRowProps } from './list-row';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled' | 'testID'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, so the track is only drawn and is not a second control. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn, props.disabled && styles.disabled]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.textSecondary },
  thumbOn: { backgroundColor: colors.onAccent },
  disabled: { opacity: 0.5 },
});
