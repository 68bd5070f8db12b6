import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { addToShoppingList, transferBoughtItems } from '@application/shopping/shopping-workflows';
import { parseShoppingItems } from '@domain/parsing/parse-shopping-items';
import { formatShoppingList } from '@domain/shopping/format-shopping-list';
import { formatCount } from '@domain/text/format-count';
import { Button } from '@presentation/components/base/button';
import { EmptyState } from '@presentation/components/base/empty-state';
import { IconButton } from '@presentation/components/base/icon-button';
import { SearchField } from '@presentation/components/form/search-field';
import { Footer } from '@presentation/components/layout/footer';
import { StackHeader } from '@presentation/components/layout/headers';
import { PageScrollView } from '@presentation/components/layout/page-scroll-view';
import { PageSection } from '@presentation/components/layout/page-section';
import { Screen } from '@presentation/components/layout/screen';
import { showErrorToast, showSaveError, showToast } from '@presentation/components/overlays/toast';
import { describeShareError } from '@presentation/error-messages';
import { useApp, useAppState } from '@presentation/hooks/use-app';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import type { ScreenProps } from '@presentation/navigation/routes';

import { ShoppingItems } from './shopping-items';

function AddItemField(): ReactNode {
  const app = useApp();
  const catalog = useAppState((state) => state.recipeIndex.catalog);
  const [text, setText] = useState('');
  const [addTypedItems] = useExclusiveAction(() =>
    addToShoppingList(app, parseShoppingItems(catalog, text)).then(
      // Keeps what was typed during the commit.
      () => setText((currentText) => currentText.replace(text, '')),
      showSaveError,
    ),
  );
  return (
    <PageSection>
      <SearchField
        icon="add"
        placeholder="Add an item, such as 6 limes"
        enterKeyHint="done"
        submitBehavior={text === '' ? 'blurAndSubmit' : 'submit'}
        value={text}
        onChangeText={setText}
        onSubmitEditing={addTypedItems}
      />
    </PageSection>
  );
}

export function ShoppingListScreen({ navigation }: ScreenProps<'ShoppingList'>): ReactNode {
  const app = useApp();
  const shoppingList = useAppState((state) => state.shoppingList);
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
