import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, fontFamilies, sizes, spacing } from '@/theme';

import { Field, fieldStyles, type FieldProps } from './field';
import { Icon, type IconName } from './icon';
import { MAX_FONT_SCALE } from './text';

export type TextFieldProps = FieldProps &
  TextInputProps & { icon?: IconName; trailing?: ReactNode; ref?: Ref<TextInput> };

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  fill,
  icon,
  trailing,
  style,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} fill={fill}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
          Boolean(trailing) && styles.boxWithTrailing,
        ]}
      >
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textDisabled}
          selectionColor={colors.accent}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            fieldStyles.input,
            styles.input,
            inputProps.multiline && styles.multiline,
            inputProps.editable === false && styles.readOnly,
            style,
          ]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxWithTrailing: { paddingRight: spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: 0,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 120, maxHeight: 220, paddingVertical: 14, textAlignVertical: 'top' },
  readOnly: { color: colors.textDisabled },
});
