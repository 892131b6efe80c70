import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui';
import { translate } from '@/i18n';
import { radii } from '@/theme';

type SetPipsProps = { wonCount: number; requiredCount: number; color: string };

/** One pip per set needed to win the match, filled for each set won. */
export const SetPips = memo(function SetPips({ wonCount, requiredCount, color }: SetPipsProps) {
  return (
    <Row
      accessible
      role="img"
      aria-label={translate('labels.setsWon', { count: wonCount })}
      style={styles.row}
    >
      {Array.from({ length: requiredCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.pip,
            { borderColor: color },
            index < wonCount && { backgroundColor: color },
          ]}
        />
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { gap: 6 },
  pip: { width: 30, height: 10, flexShrink: 1, borderWidth: 2, borderRadius: radii.pill },
});
