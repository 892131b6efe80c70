import { StyleSheet, View } from 'react-native';

import { translate } from '@/i18n';
import { colors, radii } from '@/theme';

import { Row } from './stack';

/** `step` counts from 1. */
export function StepProgress({ step, stepCount }: { step: number; stepCount: number }) {
  return (
    <Row
      accessible
      gap="xs"
      role="progressbar"
      aria-label={translate('common.stepProgress', { step, stepCount })}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={step}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < step && styles.reached]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 5, borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
  reached: { backgroundColor: colors.accent },
});
