import type { AgeCategory, Discipline } from '@/api';
import type { SearchArea } from '@/queries/search-area';
import type { DiscoverSearch } from '@/queries/tournaments';

export interface Filters {
  disciplines: Discipline[];
  ageCategory?: AgeCategory;
  /** Undefined accepts tournaments with and without a quota. */
  hasWomenQuota?: boolean;
  hasOpenSpots: boolean;
}

export const NO_FILTERS: Filters = { disciplines: [], hasOpenSpots: false };

export function countFilters(filters: Filters): number {
  return [
    filters.disciplines.length > 0,
    filters.ageCategory !== undefined,
    filters.hasWomenQuota !== undefined,
    filters.hasOpenSpots,
  ].filter(Boolean).length;
}

export function hasDisciplines(filters: Filters, group: readonly Discipline[]): boolean {
  return group.every((discipline) => filters.disciplines.includes(discipline));
}

/** Deselects `group` if all of it is selected, and selects all of it otherwise. */
export function toggleDisciplines(filters: Filters, group: readonly Discipline[]): Filters {
  const others = filters.disciplines.filter((discipline) => !group.includes(discipline));
  // The order is part of the query key.
  const disciplines = hasDisciplines(filters, group) ? others : [...others, ...group].sort();
  return { ...filters, disciplines };
}

export function buildSearch({ lat, lng, radiusKm }: SearchArea, filters: Filters): DiscoverSearch {
  return {
    lat,
    lng,
    radius: radiusKm,
    discipline: filters.disciplines,
    ageCategory: filters.ageCategory,
    hasWomenQuota: filters.hasWomenQuota,
    hasOpenSpots: filters.hasOpenSpots || undefined,
  };
}
