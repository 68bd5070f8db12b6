import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SearchInput, SearchMode } from '@domain/search/search-query';
import { capitalize } from '@domain/text/capitalize';
import { Card } from '@presentation/components/base/card';
import { SectionHeader } from '@presentation/components/base/section-header';
import { Text } from '@presentation/components/base/text';
import { Touchable } from '@presentation/components/base/touchable';
import { RecipeThumbnail } from '@presentation/components/recipes/recipe-thumbnail';
import { useRecipe } from '@presentation/hooks/use-recipe';
import { SIZES, SPACING } from '@presentation/theme/tokens';
import { usePageLayout } from '@presentation/theme/use-page-layout';

import { formatSearchInput } from './format-search-input';

/** Each idea's terms, by the id of the built-in recipe that illustrates it. */
const IDEAS: Record<SearchMode, Record<string, string[]>> = {
  name: {
    margarita: ['Margarita'],
    'classic-lemonade': ['Lemonade'],
    'iced-latte': ['Latte'],
    mojito: ['Mojito'],
    'matcha-latte': ['Matcha'],
    'red-sangria': ['Sangria'],
    'mango-lassi': ['Lassi'],
    'root-beer-float': ['Float'],
  },
  ingredient: {
    mojito: ['mint', 'lime'],
    'strawberry-banana-smoothie': ['banana', 'yogurt'],
    'honey-lemon-tea': ['honey', 'lemon'],
    cappuccino: ['espresso', 'milk'],
    'french-75': ['gin', 'lemon'],
    'green-juice': ['apple', 'ginger'],
  },
};

interface IdeaCardProps {
  recipeId: string;
  input: SearchInput;
  onSearch: (input: SearchInput) => void;
}

function IdeaCard({ recipeId, input, onSearch }: IdeaCardProps): ReactNode {
  const recipe = useRecipe(recipeId);
  const { hasLargeText } = usePageLayout();
  if (recipe === undefined) {
    return null;
  }
  return (
    <Card style={hasLargeText ? styles.fullWidthCard : styles.card}>
      <Touchable onPress={() => onSearch(input)} style={styles.content}>
        <RecipeThumbnail recipe={recipe} style={styles.thumbnail} />
        <Text variant="label" style={styles.label}>
          {capitalize(formatSearchInput(input))}
        </Text>
      </Touchable>
    </Card>
  );
}

interface SearchIdeasProps {
  mode: SearchMode;
  onSearch: (input: SearchInput) => void;
}

export function SearchIdeas({ mode, onSearch }: SearchIdeasProps): ReactNode {
  return (
    <>
      <SectionHeader title="Try searching for" />
      <View style={styles.grid}>
        {Object.entries(IDEAS[mode]).map(([recipeId, terms]) => (
          <IdeaCard
            key={recipeId}
            recipeId={recipeId}
            input={
              mode === 'name'
                ? { mode, text: terms.join(' '), chips: [] }
                : { mode, text: '', chips: terms }
            }
            onSearch={onSearch}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  card: { flexGrow: 1, flexBasis: '40%' },
  fullWidthCard: { flexBasis: '100%' },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.xs },
  thumbnail: { width: SIZES.field },
  label: { flex: 1 },
});
