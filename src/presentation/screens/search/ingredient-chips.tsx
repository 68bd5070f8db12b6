import type { ReactNode } from 'react';

import { addChips, type SearchQuery } from '@domain/search/search-query';
import { suggestIngredients } from '@domain/search/suggest-ingredients';
import { Chip } from '@presentation/components/base/chip';
import { ChipGroup } from '@presentation/components/base/chip-group';
import { HorizontalScroller } from '@presentation/components/layout/horizontal-scroller';
import { useAppState } from '@presentation/hooks/use-app';

const SUGGESTION_COUNT = 10;
/** With more chips than this, they would push the suggestions off a shared line. */
const MAX_INLINE_CHIP_COUNT = 2;

interface IngredientChipsProps {
  chips: readonly string[];
  appliedQuery: SearchQuery;
  onChange: (changes: Partial<SearchQuery>) => void;
}

export function IngredientChips({
  chips,
  appliedQuery,
  onChange,
}: IngredientChipsProps): ReactNode {
  const recipeIndex = useAppState((state) => state.recipeIndex);
  const suggestions = suggestIngredients(recipeIndex, appliedQuery, SUGGESTION_COUNT);
  const isInline = chips.length <= MAX_INLINE_CHIP_COUNT;
  const selectedChips = chips.map((chip) => (
    <Chip
      key={chip}
      label={chip}
      aria-label={`Remove ${chip}`}
      variant="primary"
      trailingIcon="close"
      onPress={() => onChange({ chips: chips.filter((otherChip) => otherChip !== chip) })}
    />
  ));

  return (
    <>
      {!isInline && <ChipGroup>{selectedChips}</ChipGroup>}
      {/* The key returns the line to its start when a chip is added or removed. */}
      <HorizontalScroller key={chips.length}>
        {isInline && selectedChips}
        {suggestions.map((name) => (
          <Chip
            key={name}
            label={name}
            aria-label={`Add ${name}`}
            variant="secondary"
            leadingIcon="add"
            onPress={() => onChange({ text: '', chips: addChips(chips, name) })}
          />
        ))}
      </HorizontalScroller>
    </>
  );
}
