import { getAuthHeaders, getServerUrl } from '@/services/api/httpClient';

export interface ImageSource {
  uri: string;
  headers?: Record<string, string>;
}

/** The source of a photo's `url` or `thumbUrl`. The web version returns null until it has the bytes. */
export function useImageSource(url: string, _onError: () => void): ImageSource | null {
  return { uri: getServerUrl() + url, headers: getAuthHeaders() };
}
