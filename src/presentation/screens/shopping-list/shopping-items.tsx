import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { markItemBought } from '@application/shopping/shopping-workflows';
import { groupShoppingItems } from '@domain/shopping/format-shopping-list';
import type { ShoppingItem } from '@domain/shopping/shopping-item';
import type { ShoppingList } from '@domain/shopping/shopping-list';
import { CardSegment } from '@presentation/components/base/card';
import { IconButton } from '@presentation/components/base/icon-button';
import { SectionHeader } from '@presentation/components/base/section-header';
import { PageList } from '@presentation/components/layout/page-list';
import { showSaveError } from '@presentation/components/overlays/toast';
import { ShoppingItemCheckbox } from '@presentation/components/shopping/shopping-item-checkbox';
import { useApp, useAppState } from '@presentation/hooks/use-app';

import { useRemoveItems } from './use-remove-items';

function ShoppingItemRow({
  item,
  onRemove,
}: {
  item: ShoppingItem;
  onRemove: () => void;
}): ReactNode {
  const app = useApp();
  return (
    <View style={styles.row}>
      <ShoppingItemCheckbox
        item={item}
        caption={[...item.notes, ...item.recipeNames].join(', ')}
        isChecked={item.isBought}
        onChange={(isBought) =>
          markItemBought(app, item.ingredientId, isBought).catch(showSaveError)
        }
        style={styles.checkbox}
      />
      <IconButton icon="close" label={`Remove ${item.name}`} variant="plain" onPress={onRemove} />
    </View>
  );
}

export function ShoppingItems({ shoppingList }: { shoppingList: ShoppingList }): ReactNode {
  const catalog = useAppState((state) => state.recipeIndex.catalog);
  const removeItems = useRemoveItems();
  const rows = groupShoppingItems(catalog, shoppingList).flatMap((group) =>
    group.items.map((item) => ({ group, item })),
  );
  return (
    <PageList
      data={rows}
      keyExtractor={({ item }) => item.ingredientId}
      renderItem={({ item: { group, item } }) => (
        <>
          {item === group.items[0] && <SectionHeader title={group.label} />}
          <CardSegment isFirst={item === group.items[0]} isLast={item === group.items.at(-1)}>
            <ShoppingItemRow
              item={item}
              onRemove={() => removeItems([item], `Removed ${item.name}`)}
            />
          </CardSegment>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  checkbox: { flex: 1, paddingRight: 0 },
});
