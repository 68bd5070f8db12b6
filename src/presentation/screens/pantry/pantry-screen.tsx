import { useState, type ReactNode } from 'react';

import { IconButton } from '@presentation/components/base/icon-button';
import { SegmentedControl } from '@presentation/components/base/segmented-control';
import type { Option } from '@presentation/components/base/selection';
import { StackHeader } from '@presentation/components/layout/headers';
import { PageSection } from '@presentation/components/layout/page-section';
import { Screen } from '@presentation/components/layout/screen';
import { useAppState } from '@presentation/hooks/use-app';
import type { ScreenProps } from '@presentation/navigation/routes';

import { PantryDrinks } from './pantry-drinks';
import { PantryIngredients } from './pantry-ingredients';
import { PantrySetup } from './pantry-setup';

type Segment = 'drinks' | 'pantry';

export function PantryScreen({ navigation }: ScreenProps<'Pantry'>): ReactNode {
  const pantryCount = useAppState((state) => state.pantry.length);
  const drinksView = pantryCount === 0 ? 'setup' : 'drinks';
  // Not derived from pantryCount, so that the setup view stays open after the first item is checked.
  const [view, setView] = useState<Segment | 'setup'>(drinksView);
  const segmentOptions: Option<Segment>[] = [
    { value: 'drinks', label: 'Drinks' },
    { value: 'pantry', label: pantryCount === 0 ? 'My pantry' : `My pantry · ${pantryCount}` },
  ];

  return (
    <Screen hasTextInput>
      <StackHeader title="What can I make?">
        <IconButton
          icon="cart-outline"
          label="Shopping list"
          onPress={() => navigation.navigate('ShoppingList')}
        />
      </StackHeader>
      <PageSection>
        <SegmentedControl
          label="Show"
          options={segmentOptions}
          value={view === 'pantry' ? 'pantry' : 'drinks'}
          onChange={(segment) => setView(segment === 'pantry' ? segment : drinksView)}
        />
      </PageSection>
      {view === 'setup' && (
        <PantrySetup
          onShowDrinks={() => setView('drinks')}
          onShowAllIngredients={() => setView('pantry')}
        />
      )}
      {view === 'drinks' && <PantryDrinks onEditPantry={() => setView('pantry')} />}
      {view === 'pantry' && <PantryIngredients />}
    </Screen>
  );
}
