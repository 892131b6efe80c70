import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { unwrap, useApi, type FacilityInput } from '@/api';
import type { Coordinate } from '@/device';

import { queryKeys } from './keys';

export const MAX_SEARCH_TEXT_LENGTH = 200;

const SEARCH_DEBOUNCE_MS = 200;

const searchOptions = {
  placeholderData: keepPreviousData,
  gcTime: 60_000,
  meta: { isPersisted: false },
};

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

/** Debounces `text`. The data is undefined until a search for non-blank text has answered. */
export function useCitySearchQuery(text: string) {
  const api = useApi();
  const q = useDebouncedText(text.trim());
  return useQuery({
    ...searchOptions,
    queryKey: [...queryKeys.places, 'cities', q],
    queryFn: () => unwrap(api.GET('/geo/city', { params: { query: { q } } })),
    enabled: q !== '',
    placeholderData: q === '' ? undefined : keepPreviousData,
  });
}

/** Debounces `text`. Blank text lists the facilities nearest to `near`, or the user's own. */
export function useFacilitySearchQuery(text: string, near?: Coordinate) {
  const api = useApi();
  const query = { q: useDebouncedText(text.trim()), lat: near?.lat, lng: near?.lng };
  return useQuery({
    ...searchOptions,
    queryKey: [...queryKeys.places, 'facilities', query],
    queryFn: () => unwrap(api.GET('/facilities', { params: { query } })),
  });
}

export function useAddFacilityMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: FacilityInput) => unwrap(api.POST('/facilities', { body })),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: queryKeys.places }),
  });
}
