import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { transferBoughtItems } from '@application/shopping/shopping-workflows';
import { formatShoppingList } from '@domain/shopping/format-shopping-list';
import { formatCount } from '@domain/text/format-count';
import { Button } from '@presentation/components/base/button';
import { EmptyState } from '@presentation/components/base/empty-state';
import { IconButton } from '@presentation/components/base/icon-button';
import { Footer } from '@presentation/components/layout/footer';
import { StackHeader } from '@presentation/components/layout/headers';
import { PageScrollView } from '@presentation/components/layout/page-scroll-view';
import { Screen } from '@presentation/components/layout/screen';
import { showErrorToast, showSaveError, showToast } from '@presentation/components/overlays/toast';
import { describeShareError } from '@presentation/error-messages';
import { useApp, useAppState } from '@presentation/hooks/use-app';
import type { ScreenProps } from '@presentation/navigation/routes';

import { AddItemField } from './add-item-field';
import { ShoppingItems } from './shopping-items';
import { useRemoveItems } from './use-remove-items';

export function ShoppingListScreen({ navigation }: ScreenProps<'ShoppingList'>): ReactNode {
  const app = useApp();
  const shoppingList = useAppState((state) => state.shoppingList);
  const removeItems = useRemoveItems();
  const boughtCount = shoppingList.filter((item) => item.isBought).length;
  const boughtText = formatCount(boughtCount, 'item');

  function shareList(): void {
    const { recipeIndex, settings } = app.store.getState();
    app.services.shareService
      .shareText(formatShoppingList(recipeIndex.catalog, shoppingList, settings.units))
      .catch((error: unknown) => showErrorToast(describeShareError(error)));
  }

  function moveToPantry(): void {
    transferBoughtItems(app).then(
      () => showToast({ title: `Moved ${boughtText} to your pantry` }),
      showSaveError,
    );
  }

  return (
    <Screen hasTextInput>
      <StackHeader title="Shopping list">
        {boughtCount < shoppingList.length && (
          <IconButton icon="share-outline" label="Share list" onPress={shareList} />
        )}
        {shoppingList.length > 0 && (
          <IconButton
            icon="trash-outline"
            label="Clear list"
            onPress={() => removeItems(shoppingList, 'List cleared')}
          />
        )}
      </StackHeader>
      <AddItemField />
      {shoppingList.length > 0 ? (
        <ShoppingItems shoppingList={shoppingList} />
      ) : (
        <PageScrollView>
          <EmptyState
            artwork="emptyShoppingList"
            title="Nothing to buy"
            message="Type an item above, or tap “Add to list” on any recipe."
          >
            <Button
              label="Browse drinks"
              onPress={() => navigation.popTo('Tabs', { screen: 'Browse' })}
            />
          </EmptyState>
        </PageScrollView>
      )}
      {boughtCount > 0 && (
        <Footer>
          <Button
            label={`Move ${boughtText} to my pantry`}
            icon="basket-outline"
            onPress={moveToPantry}
            style={styles.footerButton}
          />
        </Footer>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footerButton: { flex: 1 },
});
