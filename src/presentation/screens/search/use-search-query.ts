import { useEffect, useState } from 'react';

import { NO_FILTERS } from '@domain/search/recipe-filters';
import { setQueryText, type SearchQuery } from '@domain/search/search-query';

const DEBOUNCE_MS = 150;

export const EMPTY_QUERY: SearchQuery = { mode: 'name', text: '', chips: [], filters: NO_FILTERS };

interface SearchQueryState {
  /** What the controls show. */
  query: SearchQuery;
  /** What the results show. It is the debounced `query`. */
  appliedQuery: SearchQuery;
  typeText: (text: string) => void;
  /** Applies `changes` without the debounce. */
  updateQuery: (changes: Partial<SearchQuery>) => void;
}

export function useSearchQuery(): SearchQueryState {
  const [query, setQuery] = useState(EMPTY_QUERY);
  const [appliedQuery, setAppliedQuery] = useState(EMPTY_QUERY);

  useEffect(() => {
    const timeout = setTimeout(() => setAppliedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [query]);

  return {
    query,
    appliedQuery,
    typeText: (text) => setQuery(setQueryText(query, text)),
    updateQuery: (changes) => {
      const nextQuery = { ...query, ...changes };
      setQuery(nextQuery);
      setAppliedQuery(nextQuery);
    },
  };
}
