import type { ReactNode } from 'react';

import type { RecipeFilters } from '@domain/search/recipe-filters';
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
    </HorizontalScroller>
  );
}
