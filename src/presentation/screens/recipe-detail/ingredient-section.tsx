import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Recipe } from '@domain/recipes/recipe';
import { Card, CardList } from '@presentation/components/base/card';
import { SectionHeader } from '@presentation/components/base/section-header';
import { Text } from '@presentation/components/base/text';
import { ServingsStepper } from '@presentation/components/form/servings-stepper';
import { UnitsControl } from '@presentation/components/form/units-control';
import { useAmountOptions } from '@presentation/hooks/use-amount-options';
import { SPACING } from '@presentation/theme/tokens';

import { AddToListSheet } from './add-to-list-sheet';
import { IngredientChecklistRow } from './ingredient-checklist-row';

interface IngredientSectionProps {
  recipe: Recipe;
  servings: number;
  onServingsChange: (servings: number) => void;
}

export function IngredientSection({
  recipe,
  servings,
  onServingsChange,
}: IngredientSectionProps): ReactNode {
  const amountOptions = useAmountOptions(recipe, servings);
  const [isListSheetOpen, setIsListSheetOpen] = useState(false);
  return (
    <>
      <SectionHeader
        title="Ingredients"
        count={recipe.ingredients.length}
        action={{ label: 'Add to list', onPress: () => setIsListSheetOpen(true) }}
      />
      <View style={styles.cards}>
        <Card style={styles.servings}>
          <Text variant="bodyStrong">Servings</Text>
          <ServingsStepper
            servings={servings}
            onChange={onServingsChange}
            buttonVariant="secondary"
          />
        </Card>
        <CardList>
          {recipe.ingredients.map((line, lineIndex) => (
            <IngredientChecklistRow key={lineIndex} line={line} amountOptions={amountOptions} />
          ))}
        </CardList>
        <UnitsControl />
      </View>
      {isListSheetOpen && (
        <AddToListSheet
          recipe={recipe}
          servings={servings}
          onClose={() => setIsListSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.sm },
  servings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
});
