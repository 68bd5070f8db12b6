import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { groupRecipesByCollection } from '@domain/collections/collection-list';
import { Button } from '@presentation/components/base/button';
import { EmptyState } from '@presentation/components/base/empty-state';
import { Icon } from '@presentation/components/base/icon';
import { Text } from '@presentation/components/base/text';
import { Touchable } from '@presentation/components/base/touchable';
import { CollectionNameDialog } from '@presentation/components/collections/collection-name-dialog';
import { PageList } from '@presentation/components/layout/page-list';
import { useAppState } from '@presentation/hooks/use-app';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';
import { usePageLayout } from '@presentation/theme/use-page-layout';

import { CollectionCard } from './collection-card';

const NEW_COLLECTION_CELL = 'newCollection';
const CELL_PADDING = SPACING.md / 2;
const TABLET_CARD_WIDTH = 220;

export function CollectionGrid(): ReactNode {
  const styles = useStyles();
  const { pageMargin, contentWidth, hasLargeText } = usePageLayout();
  const collections = useAppState((state) => state.collections);
  const recipes = useAppState((state) => state.recipeIndex.recentRecipes);
  const [isCreating, setIsCreating] = useState(false);
  const groups = groupRecipesByCollection(collections, recipes);
  const columnCount = hasLargeText ? 1 : Math.max(2, Math.floor(contentWidth / TABLET_CARD_WIDTH));

  return (
    <>
      <PageList
        data={groups.length === 0 ? [] : ([...groups, NEW_COLLECTION_CELL] as const)}
        numColumns={columnCount}
        keyExtractor={(cell) => (cell === NEW_COLLECTION_CELL ? cell : cell.collection.id)}
        contentContainerStyle={{
          paddingHorizontal: pageMargin - CELL_PADDING,
          paddingBottom: SIZES.floatingButtonClearance,
        }}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            {item === NEW_COLLECTION_CELL ? (
              <Touchable onPress={() => setIsCreating(true)} style={styles.newCollection}>
                <View style={styles.newCollectionIcon}>
                  <Icon name="folder-open-outline" color="primary" />
                </View>
                <Text variant="bodyStrong" color="primary">
                  New collection
                </Text>
              </Touchable>
            ) : (
              <CollectionCard {...item} />
            )}
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            artwork="noCollections"
            title="No collections yet"
            message="Group your recipes by season, occasion or the people who love them."
          >
            <Button label="New collection" icon="add" onPress={() => setIsCreating(true)} />
          </EmptyState>
        }
      />
      {isCreating && <CollectionNameDialog onClose={() => setIsCreating(false)} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { flexGrow: 1, padding: CELL_PADDING },
  newCollection: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xxl,
    borderColor: colors.outline,
    borderRadius: RADII.card,
    borderStyle: 'dashed',
    borderWidth: 1,
  },
  newCollectionIcon: {
    padding: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
