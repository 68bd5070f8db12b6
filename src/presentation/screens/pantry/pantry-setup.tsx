import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { togglePantryItem } from '@application/pantry/toggle-pantry-item';
import { countReadyRecipes } from '@domain/pantry/match-pantry';
import { listStarterIngredients } from '@domain/pantry/pantry-list';
import { capitalize } from '@domain/text/capitalize';
import { formatCount } from '@domain/text/format-count';
import { Artwork } from '@presentation/components/base/artwork';
import { Button } from '@presentation/components/base/button';
import { CheckboxChip, Chip } from '@presentation/components/base/chip';
import { ChipGroup } from '@presentation/components/base/chip-group';
import { Text } from '@presentation/components/base/text';
import { Footer } from '@presentation/components/layout/footer';
import { PageScrollView } from '@presentation/components/layout/page-scroll-view';
import { showSaveError } from '@presentation/components/overlays/toast';
import { useApp, useAppState } from '@presentation/hooks/use-app';
import { SPACING } from '@presentation/theme/tokens';

const STARTER_COUNT = 30;
const ARTWORK_DIAMETER = 96;

interface PantrySetupProps {
  onShowDrinks: () => void;
  onShowAllIngredients: () => void;
}

export function PantrySetup({ onShowDrinks, onShowAllIngredients }: PantrySetupProps): ReactNode {
  const app = useApp();
  const recipeIndex = useAppState((state) => state.recipeIndex);
  const pantry = useAppState((state) => state.pantry);
  const readyCount = countReadyRecipes(recipeIndex, pantry);
  return (
    <>
      <PageScrollView>
        <View style={styles.introduction}>
          <Artwork name="emptyPantry" diameter={ARTWORK_DIAMETER} />
          <View style={styles.fill}>
            <Text role="heading" variant="subtitle">
              What do you have?
            </Text>
            <Text color="textSecondary">Tap what’s in your kitchen. Water and ice are on us.</Text>
          </View>
        </View>
        <ChipGroup>
          {listStarterIngredients(recipeIndex, STARTER_COUNT).map(({ ingredientId, name }) => (
            <CheckboxChip
              key={ingredientId}
              label={capitalize(name)}
              isChecked={pantry.includes(ingredientId)}
              onPress={() => togglePantryItem(app, ingredientId).catch(showSaveError)}
            />
          ))}
          <Chip
            label="All ingredients"
            variant="secondary"
            trailingIcon="chevron-forward"
            onPress={onShowAllIngredients}
          />
        </ChipGroup>
      </PageScrollView>
      <Footer>
        <Button
          label={readyCount === 0 ? 'Show drinks' : `Show ${formatCount(readyCount, 'drink')}`}
          disabled={pantry.length === 0}
          onPress={onShowDrinks}
          style={styles.fill}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  fill: { flex: 1 },
});
