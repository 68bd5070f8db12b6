import { Fragment, type ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { formatInlineName } from '@domain/recipes/ingredient-summary';
import { isPersonalRecipe, type Recipe } from '@domain/recipes/recipe';
import type { MatchDescription } from '@domain/search/describe-match';
import { formatCount } from '@domain/text/format-count';
import { splitHighlightedText, type HighlightedText } from '@domain/text/highlight-text';
import { RecipeRow } from '@presentation/components/recipes/recipe-row';
import { useAppState } from '@presentation/hooks/use-app';
import { createThemedStyles } from '@presentation/theme/theme';
import { FONT_FAMILIES } from '@presentation/theme/typography';

function Highlight(highlightedText: HighlightedText): ReactNode {
  const styles = useStyles();
  return splitHighlightedText(highlightedText).map(({ text, isHighlighted }, segmentIndex) =>
    isHighlighted ? (
      <NativeText key={segmentIndex} style={styles.highlight}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}

function formatExtraCount(recipe: Recipe, extraCount: number): string {
  const countText =
    extraCount === 0 ? 'Nothing else needed' : formatCount(extraCount, 'more ingredient');
  return isPersonalRecipe(recipe) ? `My recipe · ${countText}` : countText;
}

interface SearchResultRowProps {
  recipe: Recipe;
  match: MatchDescription;
  onOpen: () => void;
}

export function SearchResultRow({ recipe, match, onOpen }: SearchResultRowProps): ReactNode {
  const catalog = useAppState((state) => state.recipeIndex.catalog);
  // extraCount is null when the query has no ingredient terms.
  if (match.extraCount === null) {
    const aliasCaption = match.alias && (
      <>
        Also called <Highlight {...match.alias} />
      </>
    );
    return (
      <RecipeRow
        recipe={recipe}
        title={<Highlight {...match.name} />}
        caption={aliasCaption}
        onOpen={onOpen}
      />
    );
  }
  const ingredientCaption = match.ingredients.map(({ text, ranges }, lineIndex) => (
    <Fragment key={lineIndex}>
      {lineIndex > 0 && ', '}
      <Highlight text={lineIndex === 0 ? text : formatInlineName(catalog, text)} ranges={ranges} />
    </Fragment>
  ));
  return (
    <RecipeRow
      recipe={recipe}
      caption={ingredientCaption}
      footnote={formatExtraCount(recipe, match.extraCount)}
      onOpen={onOpen}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  highlight: { color: colors.primary, fontFamily: FONT_FAMILIES.bold },
}));
