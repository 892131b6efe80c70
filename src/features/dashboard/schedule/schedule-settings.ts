import moment from 'moment';

import type { ScheduleSettings, Tournament } from '@/api';
import {
  findPoolFormatErrors,
  getAdvanceRange,
  getPoolCountRange,
  isInRange,
  suggestPoolCount,
  type PoolFormat,
} from '@/components/volleyball/pool-format';
import { getToday, translate } from '@/i18n';

/** A number is null while its input is empty. */
export type SettingsValues = Omit<ScheduleSettings, keyof PoolFormat | 'slotMinutes'> &
  PoolFormat & { slotMinutes: number | null };

export type SettingsErrors = Partial<Record<keyof ScheduleSettings, string>>;

export const SLOT_RANGE = { min: 10, max: 240 };
const DEFAULT_HOURS = { dayStartTime: '09:00', dayEndTime: '21:00' };
const MIN_THIRD_PLACE_QUALIFIERS = 4;

/** A one-day tournament that is scheduled on the day starts at the next quarter of an hour. */
function getDefaultHours({ startDate, endDate }: Tournament['settings'], now: number) {
  const nextQuarter = moment(now).add(15 - (moment(now).minute() % 15), 'minutes');
  const dayStartTime = nextQuarter.format('HH:mm');
  const isPlayedToday = startDate === getToday(now) && endDate === startDate;
  if (!isPlayedToday || dayStartTime <= DEFAULT_HOURS.dayStartTime) return DEFAULT_HOURS;
  return { dayStartTime, dayEndTime: '23:55' };
}

/** Starts from the tournament's format, adjusted when too few teams have enrolled for it. */
export function createDefaultSettings(tournament: Tournament, now: number): SettingsValues {
  const { settings, confirmedCount } = tournament;
  const poolCount = isInRange(settings.poolCount, getPoolCountRange(confirmedCount))
    ? settings.poolCount
    : suggestPoolCount(confirmedCount);
  return {
    ...getDefaultHours(settings, now),
    poolCount,
    advancePerPool: Math.min(
      settings.advancePerPool,
      getAdvanceRange(confirmedCount, poolCount).max,
    ),
    slotMinutes: 60,
    hasThirdPlaceMatch: false,
  };
}

export function allowsThirdPlaceMatch({ poolCount, advancePerPool }: PoolFormat): boolean {
  return (poolCount ?? 0) * (advancePerPool ?? 0) >= MIN_THIRD_PLACE_QUALIFIERS;
}

/** Returns the settings to send, or null with the errors that rule them out. */
export function parseSettings(values: SettingsValues, teamCount: number) {
  const { poolCount, advancePerPool, slotMinutes } = values;
  const errors: SettingsErrors = findPoolFormatErrors(teamCount, values);
  if (!isInRange(slotMinutes, SLOT_RANGE)) {
    errors.slotMinutes = translate('dashboard.schedule.slotRange', SLOT_RANGE);
  }
  if (!poolCount || !advancePerPool || !slotMinutes || Object.keys(errors).length > 0) {
    return { settings: null, errors };
  }
  const hasThirdPlaceMatch = values.hasThirdPlaceMatch && allowsThirdPlaceMatch(values);
  return {
    settings: { ...values, poolCount, advancePerPool, slotMinutes, hasThirdPlaceMatch },
    errors,
  };
}
