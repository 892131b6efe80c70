import { translate } from '@/i18n';

/** "under 1 km" or "12 km". The user's position is rounded, so decimals would mislead. */
export function formatDistance(distanceKm: number): string {
  if (distanceKm < 1) return translate('location.underOneKilometre');
  return translate('location.kilometres', { distance: Math.round(distanceKm) });
}
