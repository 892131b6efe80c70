import {
  formatDateRange,
  formatDuration,
  formatVenueDay,
  formatVenueStart,
  formatVenueTime,
} from './format';

const MINUTE_MS = 60_000;

describe('formatDateRange', () => {
  beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-03-01T12:00:00Z') }));
  afterEach(() => jest.useRealTimers());

  it.each([
    ['2027-06-12', '2027-06-12', 'Sat 12 Jun'],
    ['2027-06-19', '2027-06-20', '19–20 Jun'],
    ['2027-06-30', '2027-07-02', '30 Jun – 2 Jul'],
    ['2027-12-30', '2028-01-02', '30 Dec – 2 Jan 2028'],
  ])('formats %s to %s as %s', (startDate, endDate, expected) => {
    expect(formatDateRange(startDate, endDate)).toBe(expected);
  });
});

describe('venue times', () => {
  const eveningInCalifornia = '2027-06-12T21:30:00-07:00';

  it('keeps the clock time of the timestamp’s offset', () => {
    expect(formatVenueTime(eveningInCalifornia)).toBe('21:30');
  });

  it('counts days by the venue’s calendar', () => {
    expect(formatVenueDay(eveningInCalifornia, Date.parse('2027-06-13T02:00:00Z'))).toBe('Today');
  });

  it('adds the weekday to a start on another day', () => {
    const dayBefore = Date.parse('2027-06-11T20:00:00Z');
    expect(formatVenueStart(eveningInCalifornia, dayBefore)).toBe('Sat 21:30');
  });
});

describe('formatDuration', () => {
  it.each([
    [-5000, '0 s'],
    [20_000, '20 s'],
    [38 * MINUTE_MS, '38 min'],
    [60 * MINUTE_MS, '1 h'],
    [70 * MINUTE_MS, '1 h 10 min'],
    [72 * 60 * MINUTE_MS, '3 days'],
  ])('formats %d ms as %s', (milliseconds, expected) => {
    expect(formatDuration(milliseconds)).toBe(expected);
  });
});
