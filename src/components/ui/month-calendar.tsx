import { StyleSheet, View } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';

import { formatDate, getToday, getWeekdayNames } from '@/i18n';
import { colors, radii, sizes, toneColors, useLayout } from '@/theme';

import { Row } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

export type DateRange = { startDate: string; endDate: string };

const MONDAY = 1;
const THEME: CalendarProps['theme'] = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

type MonthCalendarProps = {
  /** Any date in the month to show. */
  month: string;
  selection: DateRange | null;
  minDate?: string;
  maxDate?: string;
  onSelectDate: (date: string) => void;
};

/** One month's grid. Each day is a button named by its full date, such as "12 June 2027". */
export function MonthCalendar({ month, minDate, maxDate, ...dayProps }: MonthCalendarProps) {
  const isOutOfRange = (date: string) => date < (minDate ?? date) || date > (maxDate ?? date);
  const { isCompact } = useLayout();
  return (
    <Calendar
      key={month}
      current={month}
      firstDay={MONDAY}
      hideExtraDays
      theme={THEME}
      style={[styles.calendar, isCompact && styles.compactCalendar]}
      customHeader={WeekdayHeader}
      dayComponent={({ date }) =>
        date && (
          <Day {...dayProps} date={date.dateString} disabled={isOutOfRange(date.dateString)} />
        )
      }
    />
  );
}

function WeekdayHeader() {
  return (
    <Row aria-hidden gap="none" style={styles.weekdays}>
      {getWeekdayNames().map((name) => (
        <Text key={name} variant="label" color="textSecondary" align="center" style={styles.fill}>
          {name}
        </Text>
      ))}
    </Row>
  );
}

type DayProps = Pick<MonthCalendarProps, 'selection' | 'onSelectDate'> & {
  date: string;
  disabled: boolean;
};

function Day({ date, disabled, selection, onSelectDate }: DayProps) {
  const isStart = date === selection?.startDate;
  const isEnd = date === selection?.endDate;
  const isInRange = selection !== null && date >= selection.startDate && date <= selection.endDate;
  const enabledColor = date === getToday() ? 'accent' : 'text';
  const unselectedColor = disabled ? 'borderStrong' : enabledColor;

  return (
    <Touchable
      aria-label={formatDate(date, 'full')}
      accessibilityState={{ selected: isInRange }}
      disabled={disabled}
      onPress={() => onSelectDate(date)}
      style={[
        styles.cell,
        isInRange && styles.inRange,
        isStart && styles.rangeStart,
        isEnd && styles.rangeEnd,
      ]}
    >
      <View style={[styles.day, (isStart || isEnd) && styles.endpoint]}>
        <Text variant="bodyStrong" color={isStart || isEnd ? 'onAccent' : unselectedColor}>
          {Number(date.slice(-2))}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Six weeks high, so that the sheet keeps its height from month to month.
  calendar: { minHeight: 6 * (sizes.touchTarget + 2) + 28, paddingLeft: 0, paddingRight: 0 },
  // Seven 44-point columns need most of the sheet's side margins on a 320-point screen.
  compactCalendar: { marginHorizontal: -14 },
  weekdays: { height: 28 },
  fill: { flex: 1 },
  cell: { alignSelf: 'stretch' },
  day: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.inner,
  },
  inRange: { backgroundColor: toneColors.accent.background },
  rangeStart: { borderTopLeftRadius: radii.inner, borderBottomLeftRadius: radii.inner },
  rangeEnd: { borderTopRightRadius: radii.inner, borderBottomRightRadius: radii.inner },
  endpoint: { backgroundColor: colors.accent },
});
