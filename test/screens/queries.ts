import { screen, within } from '@testing-library/react-native';
import { TextInput, View } from 'react-native';

import { readStoredData } from '@application/storage/read-stored-data';
import type { PersonalRecipe } from '@domain/recipes/recipe';
import type { FakeServices } from '@test/fakes/fake-services';

// The preset replaces native methods with mocks that all instances share.
const focusMock = jest.mocked(TextInput.prototype.focus);

beforeEach(() => {
  focusMock.mockClear();
});

/** Returns the recipe names of the mounted list rows from top to bottom, also after recycling. */
export function listRecipeNames(): string[] {
  // FlashList passes `index` to the view of each cell.
  return screen
    .UNSAFE_queryAllByType(View)
    .filter((view) => view.props.index !== undefined)
    .sort((a, b) => a.props.index - b.props.index)
    .flatMap((cell) => within(cell).queryAllByRole('checkbox', { name: /^Favorite / }))
    .map((star) => String(star.props.accessibilityLabel).replace('Favorite ', ''));
}

export function listInputValues(label: RegExp): string[] {
  return screen.queryAllByLabelText(label).map((input) => String(input.props.value));
}

/** Returns the label of the input whose `focus` method was called last. */
export function getFocusedLabel(): string | undefined {
  const input: TextInput | undefined = focusMock.mock.contexts.at(-1);
  return input?.props['aria-label'];
}

export async function readStoredRecipes({ storage }: FakeServices): Promise<PersonalRecipe[]> {
  const { userData } = await readStoredData(storage);
  return [...userData.recipesById.values()];
}
