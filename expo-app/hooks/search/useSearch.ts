import type { SearchResults } from '@loadcall/shared/models/event';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServerQuery } from '@/hooks/api/useServerQuery';
import { api } from '@/services/api/httpClient';
import { cacheCompetition } from '@/services/api/records';

const DEBOUNCE_MS = 200;

async function fetchResults(query: string): Promise<SearchResults> {
  const results = await api.get<SearchResults>('/search', { q: query });
  results.competitions.forEach(cacheCompetition);
  return results;
}

/** Searches once typing pauses. An empty `text` lists what is live or upcoming. */
export function useSearch(text: string): UseQueryResult<SearchResults> {
  const [query, setQuery] = useState(text.trim());
  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return useServerQuery<SearchResults>('/search', {
    params: { q: query },
    queryFn: () => fetchResults(query),
    placeholderData: keepPreviousData,
    // Past searches would evict useful data from the device's cache.
    gcTime: 0,
  });
}
