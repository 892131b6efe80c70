import type { AgeCategory, Discipline, Gender, Surface, Tournament } from '@/api';
import type { ColorName } from '@/theme';

export const DISCIPLINES: Discipline[] = ['indoor6', 'beach2', 'beach3', 'beach4', 'green'];

export const AGE_CATEGORIES: AgeCategory[] = [
  'open',
  'u14',
  'u16',
  'u18',
  'u20',
  'over35',
  'over45',
];

export const GENDERS: Gender[] = ['female', 'male', 'other'];

const FEW_SPOTS = 3;

export function getUsualSurface(discipline: Discipline): Surface {
  if (discipline === 'indoor6') return 'indoor';
  return discipline === 'green' ? 'grass' : 'sand';
}

/** The list of teams can change only until the schedule exists. */
export function isBeforeSchedule({ status }: Tournament): boolean {
  return status === 'draft' || status === 'open';
}

export function getOpenSpotsColor(openSpots: number): ColorName {
  if (openSpots === 0) return 'textSecondary';
  return openSpots <= FEW_SPOTS ? 'warning' : 'success';
}
