import { useQuery, useQueryClient } from '@tanstack/react-query';

import { hasErrorCode, unwrap, useApi, type ApiClient, type City } from '@/api';
import { useDevice, type Coordinate, type LocationAdapter } from '@/device';

import { queryKeys } from './keys';

export const RADIUS_KM = { min: 5, max: 200, default: 50 } as const;

/** Where the user looks for tournaments. It is in the query cache so that sign-out clears it. */
export interface SearchArea extends Coordinate {
  /** A `device` area follows the phone's position; a `city` area stays as chosen. */
  source: 'device' | 'city';
  cityName?: string;
  radiusKm: number;
}

/** About a kilometre: the exact position stays on the phone, and small moves reuse the cache. */
function roundCoordinate({ lat, lng }: Coordinate): Coordinate {
  return { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) };
}

async function fetchCityName(api: ApiClient, query: Coordinate): Promise<string | undefined> {
  try {
    return (await unwrap(api.GET('/geo/nearest-city', { params: { query } }))).name;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return undefined;
    throw error;
  }
}

/** Never prompts. Without a position or a connection it keeps `saved`, whose list is cached. */
async function refreshSearchArea(
  api: ApiClient,
  location: LocationAdapter,
  saved: SearchArea | null,
): Promise<SearchArea | null> {
  if (saved?.source === 'city' || (await location.getPermission()) !== 'granted') return saved;
  const position = await location.getPosition().then(roundCoordinate, () => null);
  if (!position) return saved;
  const radiusKm = saved?.radiusKm ?? RADIUS_KM.default;
  const area: SearchArea = { ...position, source: 'device', radiusKm };
  return fetchCityName(api, position).then(
    (cityName) => ({ ...area, cityName }),
    () => saved ?? area,
  );
}

/** The data is null when the user has neither allowed location access nor chosen a city. */
export function useSearchAreaQuery() {
  const api = useApi();
  const { location } = useDevice();
  return useQuery({
    queryKey: queryKeys.searchArea,
    queryFn: ({ client, queryKey }) =>
      refreshSearchArea(api, location, client.getQueryData<SearchArea>(queryKey) ?? null),
  });
}

export function useSearchAreaActions() {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.searchArea;
  const getSavedArea = () => queryClient.getQueryData<SearchArea | null>(queryKey);
  const getRadiusKm = () => getSavedArea()?.radiusKm ?? RADIUS_KM.default;

  async function saveArea(area: SearchArea) {
    // A refresh that is still waiting for a position would overwrite the choice.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, area);
  }

  return {
    selectCity: ({ lat, lng, name }: City) =>
      saveArea({ lat, lng, cityName: name, source: 'city', radiusKm: getRadiusKm() }),
    async selectPosition(position: Coordinate) {
      await saveArea({ ...roundCoordinate(position), source: 'device', radiusKm: getRadiusKm() });
      // The refresh adds the city's name.
      await queryClient.invalidateQueries({ queryKey });
    },
    async setRadius(radiusKm: number) {
      const area = getSavedArea();
      if (area) await saveArea({ ...area, radiusKm });
    },
  };
}
