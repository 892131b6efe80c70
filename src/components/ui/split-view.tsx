import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './stack';

type SplitViewProps = { isSplit: boolean; children: ReactNode };

/**
 * Renders its first child in the left column and the others in the right one, or stacks them all
 * when `isSplit` is false. Both layouts have the same tree, so a rotation preserves state.
 */
export function SplitView({ isSplit, children }: SplitViewProps) {
  const [firstChild, ...otherChildren] = Children.toArray(children);
  return (
    <Column gap={isSplit ? 'screen' : 'md'} style={isSplit && styles.split}>
      <Column fill={isSplit}>{firstChild}</Column>
      <Column fill={isSplit}>{otherChildren}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({ split: { flexDirection: 'row' } });
