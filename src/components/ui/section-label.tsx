import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Row } from './stack';
import { Text } from './text';

type SectionLabelProps = { title: string; detail?: string };

export function SectionLabel({ title, detail }: SectionLabelProps) {
  return (
    <Row justify="space-between" style={styles.row}>
      <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginTop: spacing.md }, title: { flexShrink: 1 } });
