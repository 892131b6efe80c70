import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '@/theme';

import { Text } from './text';
import { Touchable } from './touchable';

type OptionGridProps = {
  label: string;
  options: { value: number; label: string; accessibleName?: string; disabled?: boolean }[];
  value: number | null;
  columnCount: number;
  onChange: (value: number) => void;
};

/** A radio group of short numeric options: years, months, hours or minutes. */
export function OptionGrid({ label, options, value, columnCount, onChange }: OptionGridProps) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const unselectedColor = option.disabled ? 'borderStrong' : 'text';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.accessibleName ?? option.label}
            aria-checked={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.cell, { width: `${Math.floor(10000 / columnCount) / 100}%` }]}
          >
            <View style={[styles.option, isSelected && styles.selected]}>
              <Text variant="bodyStrong" color={isSelected ? 'onAccent' : unselectedColor}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  cell: { padding: 2 },
  option: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.inner,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.text },
});
