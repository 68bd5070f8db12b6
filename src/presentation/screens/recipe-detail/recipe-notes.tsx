import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isPersonalRecipe, type Recipe } from '@domain/recipes/recipe';
import { formatDate } from '@domain/text/format-time';
import { Callout } from '@presentation/components/base/callout';
import { Text } from '@presentation/components/base/text';
import { TextSection } from '@presentation/components/base/text-section';
import { useAppState } from '@presentation/hooks/use-app';
import { SPACING } from '@presentation/theme/tokens';

import { CollectionsCard } from './collections-card';
import { DuplicateCard } from './duplicate-card';

export function RecipeNotes({ recipe }: { recipe: Recipe }): ReactNode {
  const libraryUpdatedAt = useAppState((state) => state.library?.updatedAt);
  const updatedAt = isPersonalRecipe(recipe) ? recipe.updatedAt : libraryUpdatedAt;
  return (
    <>
      <Callout icon="bulb-outline" title="Serving suggestion" text={recipe.servingTip} />
      {isPersonalRecipe(recipe) && <TextSection title="Notes" text={recipe.notes} />}
      <TextSection title="Good to know" text={recipe.info} />
      <View style={styles.footer}>
        {isPersonalRecipe(recipe) ? (
          <CollectionsCard recipe={recipe} />
        ) : (
          <DuplicateCard recipe={recipe} />
        )}
        {updatedAt !== undefined && (
          <Text variant="caption" color="textSecondary">
            Last updated {formatDate(updatedAt)}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.md, marginTop: SPACING.lg },
});
