import type { ReactNode } from 'react';

import type { BuiltInRecipe } from '@domain/recipes/recipe';
import { Card } from '@presentation/components/base/card';
import { MenuRow } from '@presentation/components/base/menu-row';

import { useDuplicateAction } from './use-duplicate-action';

export function DuplicateCard({ recipe }: { recipe: BuiltInRecipe }): ReactNode {
  const duplicateAction = useDuplicateAction(recipe);
  return (
    <Card>
      <MenuRow {...duplicateAction} hasChevron subtitle="Add your own twist, notes and photos" />
    </Card>
  );
}
