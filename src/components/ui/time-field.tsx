import { useState } from 'react';

import { translate, type TranslationKey } from '@/i18n';

import { Button } from './button';
import { Field, PickerField, type FieldProps } from './field';
import { OptionGrid } from './option-grid';
import { Sheet } from './sheet';

const HOURS = Array.from({ length: 24 }, (_, index) => index);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

type TimeFieldProps = FieldProps & {
  /** A 24-hour time, "HH:mm". */
  value: string;
  onChange: (value: string) => void;
  disabled?: boolean;
};

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [hour = 0, minute = 0] = value.split(':').map(Number);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="time-outline"
        valueText={value || null}
        placeholder={translate('common.select')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={`${fieldProps.label} ${value}`}
        onClose={closeSheet}
        footer={<Button label={translate('common.done')} onPress={closeSheet} />}
      >
        <Field label={translate('common.time.hour')}>
          <OptionGrid
            label={translate('common.time.hour')}
            options={buildOptions(HOURS, 'common.time.hourOption')}
            value={hour}
            columnCount={6}
            onChange={(nextHour) => onChange(`${padNumber(nextHour)}:${padNumber(minute)}`)}
          />
        </Field>
        <Field label={translate('common.time.minute')}>
          <OptionGrid
            label={translate('common.time.minute')}
            options={buildOptions(MINUTES, 'common.time.minuteOption')}
            value={minute}
            columnCount={6}
            onChange={(nextMinute) => onChange(`${padNumber(hour)}:${padNumber(nextMinute)}`)}
          />
        </Field>
      </Sheet>
    </>
  );
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

function buildOptions(values: number[], accessibleNameKey: TranslationKey) {
  return values.map((value) => ({
    value,
    label: padNumber(value),
    accessibleName: translate(accessibleNameKey, { value: padNumber(value) }),
  }));
}
