import type { ReactNode } from 'react';

import { KID_FRIENDLY_TAG } from '@domain/recipes/tag';
import type { RecipeFilters } from '@domain/search/recipe-filters';
import { CheckboxChip } from '@presentation/components/base/chip';
import { HorizontalScroller } from '@presentation/components/layout/horizontal-scroller';
import { FilterChip } from '@presentation/components/overlays/option-chips';

import {
  ALCOHOL_FILTER_OPTIONS,
  CATEGORY_FILTER_OPTIONS,
  SOURCE_FILTER_OPTIONS,
} from './filter-options';

interface RecipeFilterChipsProps {
  filters: RecipeFilters;
  onChange: (filters: RecipeFilters) => void;
}

export function RecipeFilterChips({ filters, onChange }: RecipeFilterChipsProps): ReactNode {
  const isKidFriendly = filters.tag === KID_FRIENDLY_TAG;
  return (
    <HorizontalScroller>
      <FilterChip
        label="Category"
        options={CATEGORY_FILTER_OPTIONS}
        value={filters.category}
        onChange={(category) => onChange({ ...filters, category })}
      />
      <FilterChip
        label="Alcohol"
        options={ALCOHOL_FILTER_OPTIONS}
        value={filters.alcoholic}
        onChange={(alcoholic) => onChange({ ...filters, alcoholic })}
      />
      <FilterChip
        label="Source"
        options={SOURCE_FILTER_OPTIONS}
        value={filters.source}
        onChange={(source) => onChange({ ...filters, source })}
      />
      <CheckboxChip
        label={KID_FRIENDLY_TAG}
        isChecked={isKidFriendly}
        onPress={() => onChange({ ...filters, tag: isKidFriendly ? null : KID_FRIENDLY_TAG })}
      />
    </HorizontalScroller>
  );
}
