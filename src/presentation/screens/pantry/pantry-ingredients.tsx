import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { togglePantryItem } from '@application/pantry/toggle-pantry-item';
import type { IngredientGroup } from '@domain/ingredients/group-by-ingredient-category';
import { listPantryGroups, type PantryItem } from '@domain/pantry/pantry-list';
import { capitalize } from '@domain/text/capitalize';
import { formatCount } from '@domain/text/format-count';
import { setMembership } from '@domain/user-data/set-membership';
import { Button } from '@presentation/components/base/button';
import { CardSegment } from '@presentation/components/base/card';
import { CheckboxRow } from '@presentation/components/base/checkbox-row';
import { EmptyState } from '@presentation/components/base/empty-state';
import { Icon } from '@presentation/components/base/icon';
import { Text } from '@presentation/components/base/text';
import { Touchable } from '@presentation/components/base/touchable';
import { SearchField } from '@presentation/components/form/search-field';
import { PageList } from '@presentation/components/layout/page-list';
import { PageSection } from '@presentation/components/layout/page-section';
import { showSaveError } from '@presentation/components/overlays/toast';
import { useApp, useAppState } from '@presentation/hooks/use-app';
import { SPACING } from '@presentation/theme/tokens';

interface Row {
  group: IngredientGroup<PantryItem>;
  /** Null for the header row of `group`. */
  item: PantryItem | null;
  isExpanded: boolean;
  isLast: boolean;
}

function listGroupRows(group: IngredientGroup<PantryItem>, isExpanded: boolean): Row[] {
  const items = isExpanded ? group.items : [];
  const headerRow = { group, item: null, isExpanded, isLast: items.length === 0 };
  const itemRows = items.map((item) => ({
    group,
    item,
    isExpanded,
    isLast: item === items.at(-1),
  }));
  return [headerRow, ...itemRows];
}

function getRowKey({ group, item }: Row): string {
  return item === null ? group.category : `${group.category}/${item.ingredientId}`;
}

interface GroupHeaderProps {
  group: IngredientGroup<PantryItem>;
  isExpanded: boolean;
  onToggle: () => void;
}

function GroupHeader({ group, isExpanded, onToggle }: GroupHeaderProps): ReactNode {
  const pantry = useAppState((state) => state.pantry);
  const ownedNames = group.items
    .filter((item) => pantry.includes(item.ingredientId))
    .map((item) => item.name);
  const hasOwnedItems = ownedNames.length > 0;
  return (
    <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.groupHeader}>
      <View style={styles.groupText}>
        <Text variant="rowTitle">{group.label}</Text>
        <Text
          variant="caption"
          color={hasOwnedItems ? 'primary' : 'textSecondary'}
          numberOfLines={1}
        >
          {hasOwnedItems
            ? capitalize(ownedNames.join(', '))
            : formatCount(group.items.length, 'ingredient')}
        </Text>
      </View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
    </Touchable>
  );
}

function ItemRow({ item: { ingredientId, name } }: { item: PantryItem }): ReactNode {
  const app = useApp();
  const isOwned = useAppState((state) => state.pantry.includes(ingredientId));
  return (
    <CheckboxRow
      label={capitalize(name)}
      isChecked={isOwned}
      onPress={() => togglePantryItem(app, ingredientId).catch(showSaveError)}
    >
      <Text>{capitalize(name)}</Text>
    </CheckboxRow>
  );
}

export function PantryIngredients(): ReactNode {
  const recipeIndex = useAppState((state) => state.recipeIndex);
  const pantry = useAppState((state) => state.pantry);
  const [searchText, setSearchText] = useState('');
  // Groups start collapsed, or expanded during a search. These are the ones that differ.
  const [toggledCategories, setToggledCategories] = useState<string[]>([]);

  function changeSearchText(text: string): void {
    setSearchText(text);
    setToggledCategories([]);
  }

  function toggleGroup(category: string): void {
    setToggledCategories(
      setMembership(toggledCategories, category, !toggledCategories.includes(category)),
    );
  }

  const isSearching = searchText.trim() !== '';
  const rows = listPantryGroups(recipeIndex, pantry, searchText).flatMap((group) => {
    const isToggled = toggledCategories.includes(group.category);
    const isExpanded = isSearching ? !isToggled : isToggled;
    return listGroupRows(group, isExpanded);
  });

  return (
    <>
      <PageSection>
        <SearchField
          placeholder="Search ingredients"
          value={searchText}
          onChangeText={changeSearchText}
        />
      </PageSection>
      <PageList
        data={rows}
        scrollResetKey={searchText}
        keyExtractor={getRowKey}
        getItemType={({ item }) => (item ? 'item' : 'header')}
        renderItem={({ item: { group, item, isExpanded, isLast } }) => (
          <View style={isLast && styles.lastRow}>
            <CardSegment isFirst={item === null} isLast={isLast}>
              {item ? (
                <ItemRow item={item} />
              ) : (
                <GroupHeader
                  group={group}
                  isExpanded={isExpanded}
                  onToggle={() => toggleGroup(group.category)}
                />
              )}
            </CardSegment>
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            artwork="noResults"
            title="No ingredients match"
            message="Check the spelling, or try a shorter word."
          >
            <Button label="Clear search" onPress={() => changeSearchText('')} />
          </EmptyState>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  groupHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  groupText: { flex: 1 },
  lastRow: { paddingBottom: SPACING.sm },
});
