import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@presentation/components/base/button';
import { EmptyState } from '@presentation/components/base/empty-state';
import { StackHeader } from '@presentation/components/layout/headers';
import { PageScrollView } from '@presentation/components/layout/page-scroll-view';
import { Screen } from '@presentation/components/layout/screen';

/** Replaces a screen whose recipe was deleted while the screen was lower in the stack. */
export function MissingRecipe(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen>
      <StackHeader title="Recipe" />
      <PageScrollView>
        <EmptyState
          artwork="noResults"
          title="This recipe is gone"
          message="It was deleted from this device."
        >
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      </PageScrollView>
    </Screen>
  );
}
