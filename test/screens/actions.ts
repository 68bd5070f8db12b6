import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './render-app';

type Role = Parameters<typeof screen.getByRole>[0];

async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
  await advanceTime();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function chooseOption(name: string | RegExp): Promise<void> {
  return pressControl('radio', name);
}

export function toggleCheckbox(name: string | RegExp): Promise<void> {
  return pressControl('checkbox', name);
}

/** React Navigation gives a tab the button role on iOS. */
export function openTab(name: string): Promise<void> {
  return pressControl(/^(tab|button)$/, name);
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function pressReturnKey(label: string | RegExp): Promise<void> {
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await advanceTime();
}

/** Returns the names of the recipe rows on the current screen, in the order of mounting. */
export function listRecipeNames(): string[] {
  return screen
    .queryAllByRole('checkbox', { name: /^Favorite / })
    .map((star) => String(star.props.accessibilityLabel).replace('Favorite ', ''));
}

export async function openPersonalRecipe(name: string): Promise<void> {
  await openTab('My Recipes');
  await pressButton(name);
}

export async function openBlankEditor(): Promise<void> {
  await openTab('My Recipes');
  await pressButton(/^(Create|New) recipe$/);
}

/** Fills the editor's name and category. */
export async function fillRecipeBasics(name: string): Promise<void> {
  await fillField('Name', name);
  await pressButton('Category: Choose');
  await chooseOption('Lemonades');
}
