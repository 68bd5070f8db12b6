import { ingredientCategorySchema, type IngredientCategory } from './ingredient';
import { INGREDIENT_CATEGORY_LABELS, type IngredientCatalog } from './ingredient-catalog';

export interface IngredientGroup<Item> {
  /** "other" holds the ingredients that are not in the catalog. */
  category: IngredientCategory | 'other';
  label: string;
  items: Item[];
}

const GROUP_CATEGORIES = [...ingredientCategorySchema.options, 'other'] as const;
const GROUP_LABELS = { ...INGREDIENT_CATEGORY_LABELS, other: 'Other' };

/** Returns the non-empty groups in display order. Each group keeps the order of `items`. */
export function groupByIngredientCategory<Item extends { ingredientId: string }>(
  catalog: IngredientCatalog,
  items: readonly Item[],
): IngredientGroup<Item>[] {
  const groups = new Map<string, IngredientGroup<Item>>();
  for (const category of GROUP_CATEGORIES) {
    groups.set(category, { category, label: GROUP_LABELS[category], items: [] });
  }
  for (const item of items) {
    const category = catalog.ingredientsById.get(item.ingredientId)?.ingredientCategory ?? 'other';
    groups.get(category)?.items.push(item);
  }
  return [...groups.values()].filter((group) => group.items.length > 0);
}
