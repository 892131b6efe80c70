import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';

import { translate } from '@/i18n';
import { colors, fontFamilies, radii, spacing } from '@/theme';

import { Field, fieldStyles, type FieldProps } from './field';
import { Icon } from './icon';
import { MAX_FONT_SCALE, Text } from './text';
import { Touchable } from './touchable';

const OPTION_HEIGHT = 48;
const VISIBLE_OPTION_COUNT = 7.5;

type SelectProps<Value> = FieldProps & {
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  placeholder?: string;
  disabled?: boolean;
};

/** A button named "label, value" that expands into a list of radio options. */
export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  placeholder = translate('common.select'),
  disabled,
  ...fieldProps
}: SelectProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find((option) => option.value === value)?.label ?? placeholder;

  function selectValue(nextValue: Value) {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <Field {...fieldProps}>
      <DropDownPicker<Value>
        items={[...options]}
        value={value}
        setValue={(getNextValue) => selectValue(getNextValue(value))}
        open={isOpen}
        setOpen={setIsOpen}
        onOpen={Keyboard.dismiss}
        disabled={disabled}
        placeholder={placeholder}
        theme="DARK"
        listMode="SCROLLVIEW"
        dropDownDirection="BOTTOM"
        disableBorderRadius={false}
        closeOnBackPressed
        zIndex={0}
        maxHeight={OPTION_HEIGHT * VISIBLE_OPTION_COUNT}
        scrollViewProps={{ nestedScrollEnabled: true, keyboardShouldPersistTaps: 'handled' }}
        props={{
          accessibilityRole: 'button',
          'aria-label': `${fieldProps.label}, ${valueText}`,
          'aria-expanded': isOpen,
          activeOpacity: 0.7,
        }}
        labelProps={{ maxFontSizeMultiplier: MAX_FONT_SCALE }}
        style={[
          fieldStyles.box,
          isOpen && fieldStyles.focused,
          Boolean(fieldProps.error) && fieldStyles.invalid,
        ]}
        textStyle={[styles.text, disabled && styles.placeholder]}
        placeholderStyle={styles.placeholder}
        dropDownContainerStyle={styles.list}
        ArrowDownIconComponent={ExpandIcon}
        ArrowUpIconComponent={CollapseIcon}
        renderListItem={(item) => (
          <Touchable
            role="radio"
            aria-label={item.label}
            aria-checked={item.isSelected}
            onPress={() => selectValue(item.value)}
            style={styles.option}
          >
            <Text variant={item.isSelected ? 'bodyStrong' : 'body'} style={styles.optionLabel}>
              {item.label}
            </Text>
            {item.isSelected && <Icon name="checkmark" color="accent" />}
          </Touchable>
        )}
      />
    </Field>
  );
}

function ExpandIcon() {
  return <Icon name="chevron-down" color="textSecondary" />;
}

function CollapseIcon() {
  return <Icon name="chevron-up" color="textSecondary" />;
}

const styles = StyleSheet.create({
  text: { fontFamily: fontFamilies.regular, fontSize: 16, color: colors.text },
  placeholder: { color: colors.textDisabled },
  // In the layout flow: an absolute list is clipped by scroll views and misses touches on Android.
  list: {
    position: 'relative',
    top: 0,
    marginTop: spacing.xs,
    borderRadius: radii.control,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  option: {
    minHeight: OPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
  },
  optionLabel: { flex: 1 },
});
