import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listPersonalRecipes, type PersonalSortOrder } from '@domain/recipes/personal-recipes';
import { formatCount } from '@domain/text/format-count';
import type { Option } from '@presentation/components/base/selection';
import { Text } from '@presentation/components/base/text';
import { PageList } from '@presentation/components/layout/page-list';
import { PageScrollView } from '@presentation/components/layout/page-scroll-view';
import { SortChip } from '@presentation/components/overlays/option-chips';
import { useAppState } from '@presentation/hooks/use-app';
import { SIZES, SPACING } from '@presentation/theme/tokens';

import { RecipeFootnote } from './recipe-footnote';
import { RecipeRow } from './recipe-row';

const SORT_OPTIONS: readonly Option<PersonalSortOrder>[] = [
  { value: 'updated', label: 'Last updated' },
  { value: 'name', label: 'A–Z' },
];

interface PersonalRecipeListProps {
  /** Limits the list to the members of this collection. */
  collectionId?: string;
  emptyState: ReactElement;
}

export function PersonalRecipeList({
  collectionId,
  emptyState,
}: PersonalRecipeListProps): ReactNode {
  const [sortOrder, setSortOrder] = useState<PersonalSortOrder>('updated');
  const recipeIndex = useAppState((state) => state.recipeIndex);
  const recipes = listPersonalRecipes(recipeIndex, sortOrder, collectionId);
  if (recipes.length === 0) {
    return <PageScrollView>{emptyState}</PageScrollView>;
  }
  return (
    <PageList
      data={recipes}
      keyExtractor={(recipe) => recipe.id}
      renderItem={({ item }) => (
        <RecipeRow recipe={item} footnote={<RecipeFootnote recipe={item} hasOwner={false} />} />
      )}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <Text variant="sectionLabel" color="textSecondary">
            {formatCount(recipes.length, 'recipe')}
          </Text>
          <SortChip options={SORT_OPTIONS} value={sortOrder} onChange={setSortOrder} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SIZES.floatingButtonClearance },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: SPACING.sm,
  },
});
