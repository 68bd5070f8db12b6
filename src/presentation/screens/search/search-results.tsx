import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { createMatchDescriber } from '@domain/search/describe-match';
import type { SearchQuery } from '@domain/search/search-query';
import { searchRecipes, type SearchResult } from '@domain/search/search-recipes';
import { formatCount, formatInteger } from '@domain/text/format-count';
import { SectionHeader } from '@presentation/components/base/section-header';
import { PageList } from '@presentation/components/layout/page-list';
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

  return (
    <>
      <Announcement text={formatResultCount(result)} />
      {result.totalCount === 0 ? (
        <NoResults
          query={query}
          unfilteredCount={result.unfilteredCount}
          onQueryChange={onQueryChange}
        />
      ) : (
        <PageList
          scrollResetKey={query}
          data={result.entries}
          keyExtractor={({ recipe }) => recipe.id}
          renderItem={({ item }) => (
            <SearchResultRow
              recipe={item.recipe}
              match={describeMatch(item)}
              onOpen={onOpenResult}
            />
          )}
          ListHeaderComponent={<SectionHeader title={formatResultCount(result)} />}
        />
      )}
    </>
  );
}

function Announcement({ text }: { text: string }): null {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return null;
}
