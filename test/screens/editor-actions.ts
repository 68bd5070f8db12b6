import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { readStoredData } from '@application/storage/read-stored-data';
import type { PersonalRecipe } from '@domain/recipes/recipe';
import type { TestData } from '@test/create-test-app';
import type { FakeServices } from '@test/fakes/fake-services';

import { openPersonalRecipe, pressButton } from './actions';
import { advanceTime, renderApp } from './render-app';

/** Launches the app with `recipe` as the only personal recipe, and opens it in the editor. */
export async function renderEditor(
  recipe: PersonalRecipe,
  testData: TestData = {},
): Promise<FakeServices> {
  const services = await renderApp({ ...testData, recipes: [recipe] });
  await openPersonalRecipe(recipe.name);
  await pressButton('Edit');
  return services;
}

/** Presses Android's back button, or reports the iOS back swipe that the native stack canceled. */
export async function performSystemBack(): Promise<void> {
  await act(async () => {
    if (Platform.OS === 'android') {
      DeviceEventEmitter.emit('hardwareBackPress');
    } else {
      const { props } = screen.UNSAFE_getByProps({ preventNativeDismiss: true });
      props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } });
    }
  });
  await advanceTime();
}

export async function readStoredRecipes({ storage }: FakeServices): Promise<PersonalRecipe[]> {
  const { userData } = await readStoredData(storage);
  return [...userData.recipesById.values()];
}
