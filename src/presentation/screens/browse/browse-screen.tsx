import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { reloadLibrary } from '@application/start-app';
import { formatCount } from '@domain/text/format-count';
import { Button } from '@presentation/components/base/button';
import { CardList } from '@presentation/components/base/card';
import { EmptyState } from '@presentation/components/base/empty-state';
import { MenuRow } from '@presentation/components/base/menu-row';
import { TabHeader } from '@presentation/components/layout/headers';
import { PageScrollView } from '@presentation/components/layout/page-scroll-view';
import { Screen } from '@presentation/components/layout/screen';
import { useApp, useAppState } from '@presentation/hooks/use-app';

import { CategoryGrid } from './category-grid';
import { RandomDrink } from './random-drink';

export function BrowseScreen(): ReactNode {
  const app = useApp();
  const navigation = useNavigation();
  const library = useAppState((state) => state.library);
  const pantryCount = useAppState((state) => state.pantry.length);
  const toBuyCount = useAppState(
    (state) => state.shoppingList.filter((item) => !item.isBought).length,
  );
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen>
      <TabHeader overline="Brimful" title="Browse" />
      <PageScrollView ref={scrollViewRef}>
        {library === null ? (
          <EmptyState
            artwork="error"
            title="Couldn’t load the library"
            message="Your own recipes are still in My Recipes and Search."
          >
            <Button label="Retry" icon="refresh" onPress={() => reloadLibrary(app)} />
          </EmptyState>
        ) : (
          <>
            <CategoryGrid />
            <RandomDrink recipes={library.recipes} />
          </>
        )}
        <CardList>
          <MenuRow
            hasChevron
            icon="basket-outline"
            title="What can I make?"
            subtitle={
              pantryCount === 0
                ? 'Drinks from what you already have'
                : `From your ${formatCount(pantryCount, 'ingredient')}`
            }
            onPress={() => navigation.navigate('Pantry')}
          />
          <MenuRow
            hasChevron
            icon="cart-outline"
            title="Shopping list"
            subtitle={
              toBuyCount === 0 ? 'Nothing to buy' : `${formatCount(toBuyCount, 'item')} to buy`
            }
            onPress={() => navigation.navigate('ShoppingList')}
          />
        </CardList>
      </PageScrollView>
    </Screen>
  );
}
