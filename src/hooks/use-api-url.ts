import { usePlatform } from '../platform';

/** Returns a function that makes a response's relative URL (`/files/...`) absolute. */
export function useApiUrl(): (url: string) => string {
  const { apiUrl } = usePlatform().config;
  return url => (url.startsWith('/') ? apiUrl + url : url);
}
