import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CATEGORY_LABELS } from '@domain/recipes/category';
import { isPersonalRecipe, type Recipe } from '@domain/recipes/recipe';
import { deriveRecipeFacts } from '@domain/recipes/recipe-facts';
import { Text } from '@presentation/components/base/text';
import { useAppState } from '@presentation/hooks/use-app';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';

import { ContainsLine } from './contains-line';
import { StatStrip } from './stat-strip';

/** The name length from which the title variant would take more than two lines on a phone. */
const LONG_NAME_LENGTH = 40;

function formatOverline(recipe: Recipe): string {
  const categoryLabel = CATEGORY_LABELS[recipe.category];
  if (!isPersonalRecipe(recipe)) {
    return categoryLabel;
  }
  return `${categoryLabel} · ${recipe.isSample ? 'Sample recipe' : 'My recipe'}`;
}

export function RecipeOverview({ recipe }: { recipe: Recipe }): ReactNode {
  const styles = useStyles();
  const catalog = useAppState((state) => state.recipeIndex.catalog);
  const facts = deriveRecipeFacts(recipe, catalog);
  return (
    <View style={styles.overview}>
      <View>
        <Text variant="captionStrong" color="primary">
          {formatOverline(recipe)}
        </Text>
        <Text role="heading" variant={recipe.name.length < LONG_NAME_LENGTH ? 'title' : 'subtitle'}>
          {recipe.name}
        </Text>
        {!isPersonalRecipe(recipe) && recipe.aliases.length > 0 && (
          <Text variant="caption" color="textSecondary">
            Also called {recipe.aliases.join(', ')}
          </Text>
        )}
      </View>
      {recipe.tags.length > 0 && (
        <View style={styles.tags}>
          {recipe.tags.map((tag) => (
            <View key={tag} style={styles.tag}>
              <Text variant="footnote" color="primary">
                {tag}
              </Text>
            </View>
          ))}
        </View>
      )}
      <StatStrip recipe={recipe} strengthPercent={facts?.strengthPercent ?? null} />
      {facts !== null && (
        <ContainsLine allergens={facts.allergens} hasCaffeine={facts.hasCaffeine} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overview: { gap: SPACING.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.card,
    backgroundColor: colors.primaryContainer,
  },
}));
