import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CATEGORY_LABELS } from '@domain/recipes/category';
import {
  filterAndSortEntries,
  listCategoryEntries,
  listFilterTags,
  type CategorySortOrder,
} from '@domain/recipes/category-list';
import type { IndexEntry } from '@domain/search/recipe-index';
import { Chip } from '@presentation/components/base/chip';
import type { Option } from '@presentation/components/base/selection';
import { CollapsingHeader } from '@presentation/components/layout/collapsing-header';
import { HorizontalScroller } from '@presentation/components/layout/horizontal-scroller';
import { PageList } from '@presentation/components/layout/page-list';
import { Screen } from '@presentation/components/layout/screen';
import { SortChip } from '@presentation/components/overlays/option-chips';
import { RecipeFootnote } from '@presentation/components/recipes/recipe-footnote';
import { RecipeRow } from '@presentation/components/recipes/recipe-row';
import { useAppState } from '@presentation/hooks/use-app';
import type { ScreenProps } from '@presentation/navigation/routes';
import { CATEGORY_COLORS } from '@presentation/theme/colors';
import { SIZES, SPACING } from '@presentation/theme/tokens';

import { CategoryHero } from './category-hero';
import { LetterPicker } from './letter-picker';

/** The scroll offset at which the hero's title reaches the back button. */
const COLLAPSE_OFFSET = 32;

const SORT_OPTIONS: readonly Option<CategorySortOrder>[] = [
  { value: 'name', label: 'A–Z' },
  { value: 'prepTime', label: 'Prep time' },
];

export function CategoryListScreen({ route }: ScreenProps<'CategoryList'>): ReactNode {
  const { category } = route.params;
  const insets = useSafeAreaInsets();
  const recipeIndex = useAppState((state) => state.recipeIndex);
  const [sortOrder, setSortOrder] = useState<CategorySortOrder>('name');
  const [chosenTag, setChosenTag] = useState<string | null>(null);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const listRef = useRef<FlashListRef<IndexEntry>>(null);

  const categoryEntries = listCategoryEntries(recipeIndex, category);
  const tags = listFilterTags(categoryEntries);
  // An edit or a deletion can remove the chosen tag from the chips.
  const activeTag = chosenTag !== null && tags.includes(chosenTag) ? chosenTag : null;
  const entries = filterAndSortEntries(categoryEntries, activeTag, sortOrder);

  function scrollToEntry(index: number): void {
    void listRef.current?.scrollToIndex({
      index,
      animated: false,
      viewOffset: -(insets.top + SIZES.header),
    });
  }

  return (
    <Screen>
      <CollapsingHeader
        title={CATEGORY_LABELS[category]}
        isCollapsed={isCollapsed}
        heroStatusBarStyle={CATEGORY_COLORS[category].statusBarStyle}
      >
        {sortOrder === 'name' && <LetterPicker entries={entries} onPick={scrollToEntry} />}
      </CollapsingHeader>
      <PageList
        ref={listRef}
        data={entries}
        keyExtractor={({ recipe }) => recipe.id}
        renderItem={({ item: { recipe } }) => (
          <RecipeRow
            recipe={recipe}
            footnote={<RecipeFootnote recipe={recipe} hasCategory={false} />}
          />
        )}
        onScroll={({ nativeEvent }) =>
          setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET)
        }
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            <CategoryHero category={category} recipeCount={entries.length} />
            <HorizontalScroller>
              <SortChip options={SORT_OPTIONS} value={sortOrder} onChange={setSortOrder} />
              {[null, ...tags].map((tag) => (
                <Chip
                  key={tag ?? ''}
                  role="radio"
                  label={tag ?? 'All'}
                  aria-checked={tag === activeTag}
                  variant={tag === activeTag ? 'primary' : 'surface'}
                  onPress={() => setChosenTag(tag)}
                />
              ))}
            </HorizontalScroller>
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
