import type { AgeCategory, Discipline, Surface } from '@/api';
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

const FEW_SPOTS = 3;

export function getUsualSurface(discipline: Discipline): Surface {
  if (discipline === 'indoor6') return 'indoor';
  return discipline === 'green' ? 'grass' : 'sand';
}

export function getOpenSpotsColor(openSpots: number): ColorName {
  if (openSpots === 0) return 'textSecondary';
  return openSpots <= FEW_SPOTS ? 'warning' : 'success';
}
