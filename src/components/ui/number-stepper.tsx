import { useState, type Ref } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { translate } from '@/i18n';
import { colors, fontFamilies, radii, sizes, spacing, useLayout } from '@/theme';

import { FieldMessage, fieldStyles } from './field';
import { IconButton } from './icon-button';
import { Column, Row } from './stack';
import { Text } from './text';

type NumberInputProps = {
  /** The accessible name. */
  label: string;
  /** `null` is an empty input. Typed values are not clamped, so that validation can report them. */
  value: number | null;
  onChange: (value: number | null) => void;
  hasError?: boolean;
  disabled?: boolean;
  ref?: Ref<TextInput>;
};

export function NumberInput(props: NumberInputProps) {
  const { label, value, onChange, hasError, disabled, ref } = props;
  const [isFocused, setIsFocused] = useState(false);

  function handleChangeText(text: string) {
    const digits = text.trim();
    if (/^\d{0,3}$/.test(digits)) onChange(digits === '' ? null : Number(digits));
  }

  return (
    <TextInput
      ref={ref}
      aria-label={label}
      value={value === null ? '' : String(value)}
      onChangeText={handleChangeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      editable={!disabled}
      inputMode="numeric"
      returnKeyType="done"
      keyboardAppearance="dark"
      maxFontSizeMultiplier={1.2}
      selectionColor={colors.accent}
      selectTextOnFocus
      style={[
        fieldStyles.input,
        styles.input,
        isFocused && fieldStyles.focused,
        hasError && fieldStyles.invalid,
        disabled && styles.disabled,
      ]}
    />
  );
}

type NumberStepperProps = Omit<NumberInputProps, 'hasError'> & {
  min: number;
  max: number;
  step?: number;
  hint?: string;
  error?: string;
};

/** A row for a ListCard: a label, and a number that can be typed or stepped. */
export function NumberStepper({ min, max, step = 1, hint, error, ...input }: NumberStepperProps) {
  const { label, value, onChange, disabled } = input;
  const { isCompact } = useLayout();

  function stepBy(delta: number) {
    onChange(value === null ? min : Math.min(max, Math.max(min, value + delta)));
  }

  return (
    <Row style={[styles.row, isCompact && styles.compactRow]}>
      <Column fill gap="none">
        <Text variant="bodyStrong">{label}</Text>
        <FieldMessage hint={hint} error={error} />
      </Column>
      <Row gap={isCompact ? 'xs' : 'sm'}>
        <IconButton
          icon="remove"
          label={translate('common.decrease', { label })}
          disabled={disabled || (value !== null && value <= min)}
          onPress={() => stepBy(-step)}
        />
        <NumberInput {...input} hasError={Boolean(error)} />
        <IconButton
          icon="add"
          label={translate('common.increase', { label })}
          disabled={disabled || (value !== null && value >= max)}
          onPress={() => stepBy(step)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
  compactRow: { paddingLeft: spacing.md, paddingRight: spacing.sm },
  input: {
    width: 52,
    height: sizes.touchTarget,
    padding: 0,
    borderRadius: radii.inner,
    borderWidth: 1,
    borderColor: colors.border,
    fontFamily: fontFamilies.score,
    fontSize: 26,
    textAlign: 'center',
  },
  disabled: { color: colors.textDisabled },
});
