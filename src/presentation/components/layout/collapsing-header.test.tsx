import { screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { buildBuiltInRecipe } from '@test/builders';
import { pressButton, scrollToOffset } from '@test/screens/actions';
import { advanceTime, renderApp } from '@test/screens/render-app';

import { CollapsingHeader } from './collapsing-header';

const OFFSET_BELOW_HERO = 1000;

async function renderCategoryList(): Promise<void> {
  await renderApp({
    library: { recipes: [buildBuiltInRecipe({ name: 'Gimlet', category: 'cocktail' })] },
  });
  await pressButton('Cocktails');
}

async function renderBuiltInRecipe(): Promise<void> {
  await renderCategoryList();
  await pressButton('Gimlet');
}

describe.each([
  ['Category List', 'Cocktails', renderCategoryList],
  ['Recipe Detail', 'Gimlet', renderBuiltInRecipe],
])('the header of %s', (_screenName, title, renderScreen) => {
  async function scrollPage(y: number): Promise<void> {
    await scrollToOffset(screen.getByRole('heading', { name: title }), { x: 0, y });
    // The fade starts only after the render that the scroll causes.
    await advanceTime();
  }

  function getHeader(): typeof screen.root {
    return screen.root.find((node) => node.type === CollapsingHeader && node.props.title === title);
  }

  function getTitleOpacity(): unknown {
    const titleView = getHeader().find((node) => node.type === View && node.props['aria-hidden']);
    return getAnimatedStyle(titleView).opacity;
  }

  function getStatusBarStyle(): string {
    return getHeader().findByType(StatusBar).props.style;
  }

  beforeEach(renderScreen);

  test('starts expanded, with no title and the status bar style of the hero', () => {
    expect(getTitleOpacity()).toBe(0);
    expect(getStatusBarStyle()).toBe('light');
  });

  test('collapses below the hero, with the title and the status bar style of the theme', async () => {
    await scrollPage(OFFSET_BELOW_HERO);

    expect(getTitleOpacity()).toBe(1);
    expect(getStatusBarStyle()).toBe('dark');
  });

  test('expands again at the top', async () => {
    await scrollPage(OFFSET_BELOW_HERO);

    await scrollPage(0);

    expect(getTitleOpacity()).toBe(0);
    expect(getStatusBarStyle()).toBe('light');
  });
});
