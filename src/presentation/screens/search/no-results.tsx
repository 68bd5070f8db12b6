import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { NO_FILTERS } from '@domain/search/recipe-filters';
import { addChips, type SearchQuery } from '@domain/search/search-query';
import { suggestCorrection } from '@domain/search/suggest-correction';
import { formatCount } from '@domain/text/format-count';
import { Button } from '@presentation/components/base/button';
import { EmptyState } from '@presentation/components/base/empty-state';
import { PageScrollView } from '@presentation/components/layout/page-scroll-view';
import { useAppState } from '@presentation/hooks/use-app';

interface NoResultsProps {
  query: SearchQuery;
  /** The number of matches that the filters hide. */
  unfilteredCount: number;
  onQueryChange: (changes: Partial<SearchQuery>) => void;
}

function getAdvice({ mode, chips }: SearchQuery, unfilteredCount: number): string {
  if (unfilteredCount > 0) {
    return `Your filters hide ${formatCount(unfilteredCount, 'drink')}.`;
  }
  if (mode === 'name') {
    return 'Check the spelling, or add it yourself.';
  }
  return chips.length > 1
    ? 'Remove an ingredient, or invent a drink.'
    : 'Check the spelling, and put commas between ingredients.';
}

export function NoResults({ query, unfilteredCount, onQueryChange }: NoResultsProps): ReactNode {
  const navigation = useNavigation();
  const recipeIndex = useAppState((state) => state.recipeIndex);
  const isFilteredOut = unfilteredCount > 0;
  const correction = isFilteredOut ? null : suggestCorrection(recipeIndex, query);

  function openEditor(): void {
    navigation.navigate(
      'RecipeEditor',
      query.mode === 'name'
        ? { name: query.text.trim() }
        : { ingredientNames: addChips(query.chips, query.text) },
    );
  }

  return (
    <PageScrollView>
      <EmptyState
        artwork="noResults"
        title="No drinks match"
        message={getAdvice(query, unfilteredCount)}
      >
        {isFilteredOut && (
          <Button label="Clear filters" onPress={() => onQueryChange({ filters: NO_FILTERS })} />
        )}
        {correction !== null && (
          <Button
            label={`Did you mean ${correction}?`}
            onPress={() => onQueryChange({ text: correction })}
          />
        )}
        <Button
          label="Create this recipe"
          icon="add"
          variant={isFilteredOut || correction !== null ? 'secondary' : 'primary'}
          onPress={openEditor}
        />
      </EmptyState>
    </PageScrollView>
  );
}
