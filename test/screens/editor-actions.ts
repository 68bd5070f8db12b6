import { fireEvent, screen } from '@testing-library/react-native';

import { chooseOption, fillField, openTab, pressButton } from './actions';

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

export async function focusAndFillField(label: string, text: string): Promise<void> {
  fireEvent(screen.getByLabelText(label), 'focus');
  await fillField(label, text);
}
