import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { Icon, type IconName } from './icon';
import { Column } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';
import { useAlertAnnouncement } from './use-alert-announcement';

export type FieldProps = {
  label: string;
  /** Keeps the label as the accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  /** Takes the remaining width of a row. */
  fill?: boolean;
};

/** A label above a control, and its hint or error below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  fill,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="sm" fill={fill}>
      {!isLabelHidden && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      <FieldMessage hint={hint} error={error} />
    </Column>
  );
}

export function FieldMessage({ hint, error }: Pick<FieldProps, 'hint' | 'error'>) {
  useAlertAnnouncement(error);
  if (error) {
    return (
      <Text role="alert" aria-live="polite" variant="caption" color="danger">
        {error}
      </Text>
    );
  }
  if (!hint) return null;
  return (
    <Text variant="caption" color="textSecondary">
      {hint}
    </Text>
  );
}

type PickerFieldProps = FieldProps & {
  icon: IconName;
  valueText: string | null;
  placeholder: string;
  disabled?: boolean;
  onPress: () => void;
};

/** A field that displays a value and opens a picker. Its accessible name is "label, value". */
export function PickerField({
  icon,
  valueText,
  placeholder,
  disabled,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${valueText ?? placeholder}`}
        disabled={disabled}
        onPress={() => onPress()}
        style={[fieldStyles.box, Boolean(fieldProps.error) && fieldStyles.invalid]}
      >
        <Icon name={icon} color="textSecondary" />
        <Text color={valueText && !disabled ? 'text' : 'textDisabled'} style={styles.value}>
          {valueText ?? placeholder}
        </Text>
      </Touchable>
    </Field>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // The box's border is the focus indicator.
  input: { color: colors.text, outlineStyle: 'solid', outlineWidth: 0 },
});

const styles = StyleSheet.create({ value: { flex: 1, fontSize: 16 } });
