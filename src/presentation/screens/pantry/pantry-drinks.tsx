import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { describePantryMatch } from '@domain/pantry/describe-pantry-match';
import type { PantryMatch } from '@domain/pantry/match-entries';
import { matchPantry } from '@domain/pantry/match-pantry';
import { hasActiveFilters, NO_FILTERS } from '@domain/search/recipe-filters';
import { Button } from '@presentation/components/base/button';
import { EmptyState } from '@presentation/components/base/empty-state';
import { SectionHeader } from '@presentation/components/base/section-header';
import { Text } from '@presentation/components/base/text';
import { PageList } from '@presentation/components/layout/page-list';
import { RecipeFilterChips } from '@presentation/components/recipes/recipe-filter-chips';
import { RecipeRow } from '@presentation/components/recipes/recipe-row';
import { useAppState } from '@presentation/hooks/use-app';
import { SPACING } from '@presentation/theme/tokens';

import { BuyNextCard } from './buy-next-card';

function PantryMatchRow({ match }: { match: PantryMatch }): ReactNode {
  const recipeIndex = useAppState((state) => state.recipeIndex);
  const { missingName, substitutions } = describePantryMatch(recipeIndex, match);
  const substitutionNotes = substitutions.map(
    ({ ingredientName, substituteName }) => `Use ${substituteName} for ${ingredientName}`,
  );
  const notes =
    missingName === null ? substitutionNotes : [`Needs ${missingName}`, ...substitutionNotes];
  const footnote = (
    <Text variant="footnote" color="primary">
      {notes.join(' · ')}
    </Text>
  );
  return (
    <RecipeRow recipe={match.entry.recipe} footnote={notes.length > 0 ? footnote : undefined} />
  );
}

export function PantryDrinks({ onEditPantry }: { onEditPantry: () => void }): ReactNode {
  const recipeIndex = useAppState((state) => state.recipeIndex);
  const pantry = useAppState((state) => state.pantry);
  const [filters, setFilters] = useState(NO_FILTERS);
  const { ready, oneAway, bestPurchase } = matchPantry(recipeIndex, pantry, filters);

  return (
    <PageList
      data={[...ready, ...oneAway]}
      keyExtractor={({ entry }) => entry.recipe.id}
      renderItem={({ item }) => (
        <>
          {item === ready[0] && <SectionHeader title="Ready to make" count={ready.length} />}
          {item === oneAway[0] && (
            <SectionHeader title="One ingredient away" count={oneAway.length} />
          )}
          <PantryMatchRow match={item} />
        </>
      )}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          <RecipeFilterChips filters={filters} onChange={setFilters} />
          {bestPurchase !== null && <BuyNextCard purchase={bestPurchase} />}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          artwork="emptyPantry"
          title="Nothing to make yet"
          message="Tick a few more things that you have."
        >
          <Button label="Add ingredients" onPress={onEditPantry} />
          {hasActiveFilters(filters) && (
            <Button
              label="Clear filters"
              variant="secondary"
              onPress={() => setFilters(NO_FILTERS)}
            />
          )}
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
});
