import type { ReactNode } from 'react';

import { createMatchDescriber } from '@domain/search/describe-match';
import type { SearchQuery } from '@domain/search/search-query';
import { searchRecipes, type SearchResult } from '@domain/search/search-recipes';
import { formatCount, formatInteger } from '@domain/text/format-count';
import { SectionHeader } from '@presentation/components/base/section-header';
import { PageList } from '@presentation/components/layout/page-list';
import { useAnnouncement } from '@presentation/hooks/use-announcement';
import { useAppState } from '@presentation/hooks/use-app';

import { NoResults } from './no-results';
import { SearchResultRow } from './search-result-row';

function formatResultCount({ entries, totalCount }: SearchResult): string {
  return entries.length < totalCount
    ? `Showing the first ${entries.length} of ${formatInteger(totalCount)}`
    : formatCount(totalCount, 'drink');
}

interface SearchResultsProps {
  query: SearchQuery;
  onQueryChange: (changes: Partial<SearchQuery>) => void;
  onOpenResult: () => void;
}

export function SearchResults({
  query,
  onQueryChange,
  onOpenResult,
}: SearchResultsProps): ReactNode {
  const recipeIndex = useAppState((state) => state.recipeIndex);
  const result = searchRecipes(recipeIndex, query);
  const describeMatch = createMatchDescriber(recipeIndex.catalog, query);
  const countText = formatResultCount(result);
  useAnnouncement(countText);

  if (result.totalCount === 0) {
    return (
      <NoResults
        query={query}
        unfilteredCount={result.unfilteredCount}
        onQueryChange={onQueryChange}
      />
    );
  }
  return (
    <PageList
      scrollResetKey={query}
      data={result.entries}
      keyExtractor={({ recipe }) => recipe.id}
      renderItem={({ item }) => (
        <SearchResultRow recipe={item.recipe} match={describeMatch(item)} onOpen={onOpenResult} />
      )}
      ListHeaderComponent={<SectionHeader title={countText} />}
    />
  );
}
