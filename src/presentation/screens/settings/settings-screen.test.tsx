import { screen } from '@testing-library/react-native';
import { Platform, useColorScheme } from 'react-native';

import { THEMES } from '@presentation/theme/theme';
import { buildPersonalRecipe } from '@test/builders';
import { buildLine } from '@test/library-fixtures';
import { chooseOption, openPersonalRecipe, pressButton } from '@test/screens/actions';
import { restartApp } from '@test/screens/render-app';
import { renderSettings } from '@test/screens/render-settings';

test('the US units setting converts amounts after a restart', async () => {
  const recipe = buildPersonalRecipe({ ingredients: [buildLine('Lemon juice', 30)] });
  const services = await renderSettings({ recipes: [recipe] });

  await chooseOption('US');

  await restartApp(services);
  await openPersonalRecipe(recipe.name);
  expect(screen.getByText('1 oz')).toBeOnTheScreen();
});

test('a failed save keeps the previous setting and shows a toast', async () => {
  const { storage } = await renderSettings();
  storage.remainingWriteCount = 0;

  await chooseOption('US');

  expect(screen.getByRole('radio', { name: 'Metric' })).toBeChecked();
  expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
});

test.each([
  ['Dark', 'light', 'dark'],
  ['Light', 'dark', 'light'],
  ['System', 'dark', 'dark'],
] as const)(
  'the appearance %s on a %s system uses the %s theme',
  async (option, systemScheme, expectedScheme) => {
    jest.mocked(useColorScheme).mockReturnValue(systemScheme);
    await renderSettings();

    await chooseOption(option);

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: THEMES[expectedScheme].colors.text,
    });
  },
);

test('sample data cannot be loaded again until it is removed', async () => {
  await renderSettings();

  await pressButton('Load sample data');
  expect(screen.getByRole('button', { name: 'Load sample data' })).toBeDisabled();
  await pressButton('Remove sample data');

  expect(screen.getByRole('button', { name: 'Load sample data' })).toBeEnabled();
});

describe('About', () => {
  beforeEach(async () => {
    await renderSettings();
    await pressButton('About Brimful');
  });

  test('shows the version and the privacy statement', () => {
    expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
    expect(screen.getByText('All your data stays on this device')).toBeOnTheScreen();
  });

  test('says whether the backup of the platform includes the data', () => {
    const expectedText =
      Platform.OS === 'ios' ? /iCloud .* includes Brimful/ : /backup does not include Brimful/;

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
