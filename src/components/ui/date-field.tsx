import { useState } from 'react';

import { formatDate, translate } from '@/i18n';

import { DatePicker, type DateLimits } from './date-picker';
import { PickerField, type FieldProps } from './field';
import { Sheet } from './sheet';

type DateFieldProps = FieldProps &
  DateLimits & {
    /** A calendar date, "YYYY-MM-DD". */
    value: string | null;
    onChange: (date: string) => void;
    /** Opens on the year grid while there is no value, for a birth date. */
    startsWithYear?: boolean;
    disabled?: boolean;
  };

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  startsWithYear,
  ...fieldProps
}: DateFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        valueText={value ? formatDate(value, 'full') : null}
        placeholder={translate('common.calendar.chooseDate')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={fieldProps.label} onClose={() => setIsOpen(false)}>
        <DatePicker
          selection={value ? { startDate: value, endDate: value } : null}
          minDate={minDate}
          maxDate={maxDate}
          startsWithYear={startsWithYear && !value}
          onSelectDate={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      </Sheet>
    </>
  );
}
