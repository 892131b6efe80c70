import { useEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import type { Side } from '@/api';
import { Card, Column, FieldMessage, NumberInput, Row, Text } from '@/components/ui';
import { translate } from '@/i18n';
import { SIDES } from '@/scoring/rules/sets';

import type { SetScoresFormState } from './use-set-scores-form';

interface SetScoresFormProps {
  form: SetScoresFormState;
  teamNames: Record<Side, string>;
}

const MIN_TWO_DIGIT_POINTS = 10;

/** One row of inputs per set. A further set appears when the match needs it. */
export function SetScoresForm({ form, teamNames }: SetScoresFormProps) {
  const inputs = useRef<(TextInput | null)[]>([]);
  const values = form.visibleSets.flatMap(({ home, away }) => [home, away]);
  const editedIndex = useRef<number | null>(null);
  const [startsEmpty] = useState(values[0] === null);

  // Not `autoFocus`: a menu that closes as this form opens would take the focus back.
  useEffect(() => {
    if (startsEmpty) inputs.current[0]?.focus();
  }, [startsEmpty]);

  // Two digits complete a score, so the next empty input takes the focus without a tap.
  // It is an effect because the deciding set's inputs appear only with this render.
  useEffect(() => {
    const index = editedIndex.current;
    editedIndex.current = null;
    if (index === null || (values[index] ?? 0) < MIN_TWO_DIGIT_POINTS) return;
    if (values[index + 1] === null) inputs.current[index + 1]?.focus();
  });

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
        const renderInput = (side: Side) => {
          const inputIndex = 2 * setIndex + SIDES.indexOf(side);
          return (
            <NumberInput
              ref={(input) => void (inputs.current[inputIndex] = input)}
              label={`${setName}, ${teamNames[side]}`}
              value={score[side]}
              hasError={isInvalid}
              onChange={(points) => {
                form.setPoints(setIndex, side, points);
                editedIndex.current = inputIndex;
              }}
            />
          );
        };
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
