import { useState, type ReactNode } from 'react';

import type { PersonalRecipe } from '@domain/recipes/recipe';
import { sortByName } from '@domain/text/sort-by-name';
import { Card } from '@presentation/components/base/card';
import { MenuRow } from '@presentation/components/base/menu-row';
import { useAppState } from '@presentation/hooks/use-app';

import { CollectionSheet } from './collection-sheet';

export function CollectionsCard({ recipe }: { recipe: PersonalRecipe }): ReactNode {
  const collections = useAppState((state) => state.collections);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const collectionNames = sortByName(collections)
    .filter(({ id }) => recipe.collectionIds.includes(id))
    .map(({ name }) => name);
  return (
    <Card>
      <MenuRow
        hasChevron
        icon="folder-open-outline"
        title="Add to collection"
        subtitle={
          collectionNames.length === 0
            ? 'Not in a collection yet'
            : `In ${collectionNames.join(', ')}`
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <CollectionSheet recipe={recipe} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
