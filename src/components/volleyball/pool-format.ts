import { translate } from '@/i18n';

export const MIN_POOL_SIZE = 2;
const MAX_POOL_SIZE = 16;
const MAX_QUALIFIER_COUNT = 64;

export interface NumberRange {
  min: number;
  max: number;
}

/** The values of the two steppers; null is an empty input. */
export interface PoolFormat {
  poolCount: number | null;
  advancePerPool: number | null;
}

export type PoolFormatErrors = Partial<Record<keyof PoolFormat, string>>;

export function isInRange(value: number | null, { min, max }: NumberRange): value is number {
  return value !== null && value >= min && value <= max;
}

export function getPoolCountRange(teamCount: number): NumberRange {
  return {
    min: Math.max(1, Math.ceil(teamCount / MAX_POOL_SIZE)),
    max: Math.max(1, Math.floor(teamCount / MIN_POOL_SIZE)),
  };
}

export function getAdvanceRange(teamCount: number, poolCount: number): NumberRange {
  return { min: 1, max: Math.floor(Math.min(teamCount, MAX_QUALIFIER_COUNT) / poolCount) };
}

/** Returns a pool count that gives pools of about four teams. */
export function suggestPoolCount(teamCount: number): number {
  return Math.max(1, Math.round(teamCount / 4));
}

/** "4", or "3–4" when the teams do not divide evenly. */
export function formatPoolSize(teamCount: number, poolCount: number): string {
  const smallestSize = Math.floor(teamCount / poolCount);
  return teamCount % poolCount === 0 ? `${smallestSize}` : `${smallestSize}–${smallestSize + 1}`;
}

export function findPoolFormatErrors(
  teamCount: number,
  { poolCount, advancePerPool }: PoolFormat,
): PoolFormatErrors {
  const poolCountRange = getPoolCountRange(teamCount);
  if (!isInRange(poolCount, poolCountRange)) {
    const key = poolCountRange.max === 1 ? 'singlePoolOnly' : 'poolCountRange';
    return { poolCount: translate(`poolFormat.${key}`, { ...poolCountRange, teamCount }) };
  }
  const advanceRange = getAdvanceRange(teamCount, poolCount);
  if (isInRange(advancePerPool, advanceRange)) return {};
  return { advancePerPool: translate('poolFormat.advanceRange', { ...advanceRange }) };
}
