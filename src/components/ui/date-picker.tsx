import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  CALENDAR_DATE_FORMAT,
  formatDate,
  getMonthNames,
  getToday,
  parseCalendarDate,
  translate,
} from '@/i18n';
import { sizes, spacing } from '@/theme';

import { Field } from './field';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { MonthCalendar, type DateRange } from './month-calendar';
import { OptionGrid } from './option-grid';
import { Column, Row } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

const DEFAULT_PAST_YEAR_COUNT = 100;
const DEFAULT_FUTURE_YEAR_COUNT = 3;

export type DateLimits = { minDate?: string; maxDate?: string };

type DatePickerProps = DateLimits & {
  selection: DateRange | null;
  startsWithYear?: boolean;
  onSelectDate: (date: string) => void;
};

/** A month calendar whose title opens a year grid and then a month grid. */
export function DatePicker({ startsWithYear, ...calendarProps }: DatePickerProps) {
  const { selection, minDate, maxDate } = calendarProps;
  const [view, setView] = useState<'years' | 'months' | 'days'>(startsWithYear ? 'years' : 'days');
  const [month, setMonth] = useState(() =>
    parseCalendarDate(selection?.startDate ?? minDate ?? getToday()).startOf('month'),
  );

  function isMonthOutOfRange(candidate: typeof month): boolean {
    const isTooEarly = minDate && candidate.isBefore(parseCalendarDate(minDate), 'month');
    const isTooLate = maxDate && candidate.isAfter(parseCalendarDate(maxDate), 'month');
    return Boolean(isTooEarly || isTooLate);
  }

  if (view === 'years') {
    const label = translate('common.calendar.chooseYear');
    return (
      <Field label={label}>
        <OptionGrid
          label={label}
          options={listYears({ minDate, maxDate }).map((year) => ({
            value: year,
            label: `${year}`,
          }))}
          value={selection ? month.year() : null}
          columnCount={4}
          onChange={(year) => {
            setMonth(month.clone().year(year));
            setView('months');
          }}
        />
      </Field>
    );
  }

  if (view === 'months') {
    const label = translate('common.calendar.chooseMonth', { year: month.year() });
    return (
      <Field label={label}>
        <OptionGrid
          label={label}
          options={getMonthNames().map((name, index) => ({
            value: index,
            label: name,
            disabled: isMonthOutOfRange(month.clone().month(index)),
          }))}
          value={selection ? month.month() : null}
          columnCount={3}
          onChange={(index) => {
            setMonth(month.clone().month(index));
            setView('days');
          }}
        />
      </Field>
    );
  }

  const monthDate = month.format(CALENDAR_DATE_FORMAT);
  const monthName = formatDate(monthDate, 'monthAndYear');
  const previousMonth = month.clone().subtract(1, 'month');
  const nextMonth = month.clone().add(1, 'month');
  return (
    <Column gap="sm">
      <Row>
        <Touchable
          aria-label={translate('common.calendar.jumpToYear', { month: monthName })}
          onPress={() => setView('years')}
          style={styles.monthButton}
        >
          <Text variant="subheading">{monthName}</Text>
          <Icon name="chevron-down" size={18} color="accent" />
        </Touchable>
        <IconButton
          icon="chevron-back"
          label={translate('common.calendar.previousMonth')}
          disabled={isMonthOutOfRange(previousMonth)}
          onPress={() => setMonth(previousMonth)}
        />
        <IconButton
          icon="chevron-forward"
          label={translate('common.calendar.nextMonth')}
          disabled={isMonthOutOfRange(nextMonth)}
          onPress={() => setMonth(nextMonth)}
        />
      </Row>
      <MonthCalendar {...calendarProps} month={monthDate} />
    </Column>
  );
}

/** Lists the selectable years, nearest to the current year first. */
function listYears({ minDate, maxDate }: DateLimits): number[] {
  const currentYear = parseCalendarDate(getToday()).year();
  const first = minDate ? parseCalendarDate(minDate).year() : currentYear - DEFAULT_PAST_YEAR_COUNT;
  const last = maxDate
    ? parseCalendarDate(maxDate).year()
    : currentYear + DEFAULT_FUTURE_YEAR_COUNT;
  const years = Array.from({ length: last - first + 1 }, (_, index) => first + index);
  return currentYear - first > last - currentYear ? years.reverse() : years;
}

const styles = StyleSheet.create({
  monthButton: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
