import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing, type ColorName } from '@/theme';

import { Touchable } from './touchable';

type CardProps = {
  children: ReactNode;
  /** Makes the whole card one button; do not nest other controls in it. */
  onPress?: () => void;
  borderColor?: ColorName;
  /** Removes the padding and the gap, for artwork or rows that reach the edges. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
  testID?: string;
};

export function Card({ onPress, borderColor = 'border', isFlush, style, ...props }: CardProps) {
  const cardStyle = [
    styles.card,
    !isFlush && styles.padded,
    { borderColor: colors[borderColor] },
    style,
  ];
  if (onPress) return <Touchable {...props} onPress={() => onPress()} style={cardStyle} />;
  return <View {...props} role={props['aria-label'] ? 'group' : undefined} style={cardStyle} />;
}

export function Divider() {
  return <View style={styles.divider} />;
}

/** A flush card with a divider between its children. */
export function ListCard({ children, ...props }: Omit<CardProps, 'isFlush' | 'onPress'>) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...props} isFlush>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  divider: { height: 1, backgroundColor: colors.border },
});
