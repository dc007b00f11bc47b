import { WeatherResponse, type WeatherMeta } from '@capsule/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../../../api/ApiContext';
import type { Coordinates } from '../../../services/location';

/** Fails at once when offline. The result is dropped as soon as its sheet unmounts. */
export function useCurrentWeather(
  { lat, lng }: Coordinates,
  isEnabled: boolean,
): UseQueryResult<WeatherMeta> {
  const api = useApi();
  return useQuery({
    queryKey: ['weather', lat, lng],
    queryFn: async ({ signal }) => {
      const query = { lat: String(lat), lng: String(lng) };
      const { weather } = await api.requestJson('GET', '/weather', WeatherResponse, {
        query,
        signal,
      });
      return { ...weather, lat, lng };
    },
    enabled: isEnabled,
    networkMode: 'always',
    retry: false,
    refetchOnReconnect: false,
    gcTime: 0,
    refetchOnWindowFocus: false,
  });
}
