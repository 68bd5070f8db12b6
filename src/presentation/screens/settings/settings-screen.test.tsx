import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { DEFAULT_SETTINGS } from '@domain/settings/settings';
import { THEMES } from '@presentation/theme/theme';
import { buildPersonalRecipe } from '@test/builders';
import { buildLine } from '@test/library-fixtures';
import { chooseOption, openPersonalRecipe, pressButton } from '@test/screens/actions';
import { renderApp, restartApp } from '@test/screens/render-app';
import { renderSettings } from '@test/screens/render-screens';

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

describe('the native color scheme', () => {
  test('is set to the stored appearance at launch', async () => {
    const services = await renderApp({ settings: { ...DEFAULT_SETTINGS, colorScheme: 'dark' } });

    expect(services.nativeColorScheme).toBe('dark');
  });

  test.each([
    ['system', 'dark', 'Dark'],
    ['dark', 'light', 'Light'],
    ['dark', 'system', 'System'],
  ] as const)(
    'changes from %s to %s with the appearance',
    async (colorScheme, expectedScheme, option) => {
      const services = await renderSettings({ settings: { ...DEFAULT_SETTINGS, colorScheme } });

      await chooseOption(option);

      expect(services.nativeColorScheme).toBe(expectedScheme);
    },
  );
});

describe('sample data', () => {
  test('cannot be loaded twice', async () => {
    await renderSettings();

    await pressButton('Load sample data');

    expect(screen.getByRole('button', { name: 'Load sample data' })).toBeDisabled();
  });

  test('can be loaded again after it is removed', async () => {
    await renderSettings();
    await pressButton('Load sample data');

    await pressButton('Remove sample data');

    expect(screen.getByRole('button', { name: 'Load sample data' })).toBeEnabled();
  });
});
