import { StyleSheet } from 'react-native';

import type { Side } from '@/api';
import { Card, Column, FieldMessage, NumberInput, Row, Text } from '@/components/ui';
import { translate } from '@/i18n';
import { SIDES } from '@/scoring/rules/sets';

import type { SetScoresFormState } from './use-set-scores-form';

interface SetScoresFormProps {
  form: SetScoresFormState;
  teamNames: Record<Side, string>;
}

/** One row of inputs per set. A further set appears when the match needs it. */
export function SetScoresForm({ form, teamNames }: SetScoresFormProps) {
  return (
    <Card>
      <Row align="flex-end">
        {SIDES.map((side) => (
          <Text
            key={side}
            variant="bodyStrong"
            align="center"
            numberOfLines={2}
            style={styles.name}
          >
            {teamNames[side]}
          </Text>
        ))}
      </Row>
      {form.visibleSets.map((score, setIndex) => {
        const setName = translate('labels.setNumber', { number: setIndex + 1 });
        const isInvalid = setIndex === form.invalidSetIndex;
        const renderInput = (side: Side) => (
          <NumberInput
            label={`${setName}, ${teamNames[side]}`}
            value={score[side]}
            hasError={isInvalid}
            onChange={(points) => form.setPoints(setIndex, side, points)}
          />
        );
        return (
          <Column key={setIndex} gap="sm">
            <Row justify="space-evenly">
              {renderInput('home')}
              <Text variant="label" color="textSecondary" align="center" style={styles.setName}>
                {setName}
              </Text>
              {renderInput('away')}
            </Row>
            {isInvalid && <FieldMessage error={form.problem} />}
          </Column>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  setName: { minWidth: 48 },
});
