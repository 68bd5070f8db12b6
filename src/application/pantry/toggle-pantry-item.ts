import type { AppContext } from '@application/app-context';
import { addToPantry, removeFromPantry } from '@domain/pantry/pantry';

export function togglePantryItem(app: AppContext, ingredientId: string): Promise<void> {
  return app.commitChange(({ pantry }) => ({
    pantry: pantry.includes(ingredientId)
      ? removeFromPantry(pantry, ingredientId)
      : addToPantry(pantry, [ingredientId]),
  }));
}
