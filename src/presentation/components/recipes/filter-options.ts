import { CATEGORY_IDS, CATEGORY_LABELS, type CategoryId } from '@domain/recipes/category';
import type { RecipeFilters } from '@domain/search/recipe-filters';
import type { Option } from '@presentation/components/base/selection';

export const CATEGORY_OPTIONS: readonly Option<CategoryId>[] = CATEGORY_IDS.map((category) => ({
  value: category,
  label: CATEGORY_LABELS[category],
}));

export const CATEGORY_FILTER_OPTIONS: readonly Option<RecipeFilters['category']>[] = [
  { value: null, label: 'Any category' },
  ...CATEGORY_OPTIONS,
];

export const ALCOHOL_FILTER_OPTIONS: readonly Option<RecipeFilters['alcoholic']>[] = [
  { value: null, label: 'With or without' },
  { value: true, label: 'Alcoholic' },
  { value: false, label: 'Non-alcoholic' },
];

export const SOURCE_FILTER_OPTIONS: readonly Option<RecipeFilters['source']>[] = [
  { value: null, label: 'All recipes' },
  { value: 'builtin', label: 'Built-in' },
  { value: 'personal', label: 'Mine' },
];
