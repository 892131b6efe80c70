import { useState } from 'react';

import { formatDateRange, translate } from '@/i18n';

import { Button } from './button';
import { DatePicker, type DateLimits } from './date-picker';
import { PickerField, type FieldProps } from './field';
import type { DateRange } from './month-calendar';
import { Sheet } from './sheet';

type DateRangeFieldProps = FieldProps &
  DateLimits & {
    value: DateRange | null;
    onChange: (range: DateRange) => void;
    disabled?: boolean;
  };

/** The first tap selects one day; a second tap on a later day extends the range to it. */
export function DateRangeField({
  value,
  onChange,
  minDate,
  maxDate,
  ...fieldProps
}: DateRangeFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [anchorDate, setAnchorDate] = useState<string | null>(null);

  function selectDate(date: string) {
    const isExtending = anchorDate !== null && date > anchorDate;
    onChange({ startDate: isExtending ? anchorDate : date, endDate: date });
    setAnchorDate(isExtending ? null : date);
  }

  function closeSheet() {
    setIsOpen(false);
    setAnchorDate(null);
  }

  const valueText = value ? formatDateRange(value.startDate, value.endDate, 'long') : null;
  const restingSubtitle = valueText ?? translate('common.calendar.chooseFirstDay');
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        valueText={valueText}
        placeholder={translate('common.calendar.chooseDates')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={fieldProps.label}
        subtitle={anchorDate ? translate('common.calendar.chooseLastDay') : restingSubtitle}
        onClose={closeSheet}
        footer={<Button label={translate('common.done')} onPress={closeSheet} />}
      >
        <DatePicker
          selection={value}
          minDate={minDate}
          maxDate={maxDate}
          onSelectDate={selectDate}
        />
      </Sheet>
    </>
  );
}
