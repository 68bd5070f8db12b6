import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import type { PersonalRecipe } from '@domain/recipes/recipe';
import { CATEGORY_IMAGES } from '@presentation/images/recipe-images';
import { buildBuiltInRecipe, buildPersonalRecipe, buildPhoto } from '@test/builders';
import type { FakeServices } from '@test/fakes/fake-services';
import { buildLine, TEST_CATALOG } from '@test/library-fixtures';
import { pressButton } from '@test/screens/actions';
import { renderApp } from '@test/screens/render-app';
import { renderRecipeDetail } from '@test/screens/render-screens';

jest.mock('expo-keep-awake');

const library = {
  updatedAt: new Date(2026, 2, 14).toISOString(),
  ingredients: TEST_CATALOG.ingredients,
  recipes: [
    buildBuiltInRecipe({
      name: 'Rum Coffee',
      category: 'cocktail',
      tags: ['Hot', 'Spiked'],
      alcoholic: true,
      glass: 'Glass mug',
      servings: 2,
      prepMinutes: 7,
      ingredients: [buildLine('Rum', 100), buildLine('Coffee', 250), buildLine('Milk', 50)],
      steps: ['Warm the mugs.', 'Pour in everything.'],
      servingTip: 'Serve after dinner.',
      info: 'Aged rum tastes rounder.',
    }),
    buildBuiltInRecipe({
      name: 'Café au Lait',
      category: 'coffee',
      ingredients: [buildLine('Coffee', 120), buildLine('Milk', 120)],
    }),
    buildBuiltInRecipe({ name: 'Limeade', ingredients: [buildLine('Lime juice', 60)] }),
  ],
};

async function renderRumCoffee(): Promise<FakeServices> {
  const services = await renderApp({ library });
  await pressButton('Cocktails, 1 drink');
  await pressButton('Rum Coffee');
  return services;
}

async function renderPersonalRecipe(fields: Partial<PersonalRecipe>): Promise<void> {
  await renderRecipeDetail(buildPersonalRecipe(fields), { library });
}

function listAbsentTexts(texts: string[]): string[] {
  return texts.filter((text) => screen.queryByText(text) === null);
}

describe('a built-in recipe', () => {
  test('shows every field', async () => {
    await renderRumCoffee();

    const expectedTexts = [
      'Rum Coffee',
      'Cocktails',
      'Hot',
      'Spiked',
      'Alcoholic',
      'Glass mug',
      '7 min',
      '100 ml',
      'Warm the mugs.',
      'Pour in everything.',
      'Serve after dinner.',
      'Aged rum tastes rounder.',
      'Last updated March 14, 2026',
    ];
    expect(listAbsentTexts(expectedTexts)).toEqual([]);
    expect(screen.getByLabelText('2 servings')).toBeOnTheScreen();
  });

  test('cannot be edited, deleted or added to a collection', async () => {
    await renderRumCoffee();

    await pressButton('More actions');

    expect(screen.getByRole('button', { name: 'Duplicate to My Recipes' })).toBeOnTheScreen();
    expect(
      screen.queryByLabelText(/^(Edit|Delete|Add to collection)/, { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('duplicates to an editable copy', async () => {
    await renderRumCoffee();

    await pressButton('Duplicate to My Recipes');
    await pressButton('Edit');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rum Coffee');
    expect(screen.getByLabelText('Step 2')).toHaveDisplayValue('Pour in everything.');
  });
});

describe('a personal recipe', () => {
  const knownLines = [buildLine('Rum', 50), buildLine('Coffee', 100), buildLine('Milk', 50)];

  test('shows its owner, notes and own update date', async () => {
    await renderPersonalRecipe({
      notes: 'Less sugar.',
      updatedAt: new Date(2026, 6, 4).toISOString(),
    });

    const expectedTexts = ['Lemonades · My recipe', 'Less sugar.', 'Last updated July 4, 2026'];
    expect(listAbsentTexts(expectedTexts)).toEqual([]);
  });

  test('shows derived facts when every ingredient is known', async () => {
    await renderPersonalRecipe({ alcoholic: true, ingredients: knownLines });

    expect(listAbsentTexts(['About 10%', 'Contains milk, caffeine'])).toEqual([]);
  });

  test('shows no derived facts when one ingredient is unknown', async () => {
    await renderPersonalRecipe({
      alcoholic: true,
      ingredients: [...knownLines, buildLine('House mix', 5)],
    });

    expect(screen.queryByText(/%|^Contains/)).toBeNull();
  });

  test('shows the category placeholder in place of a missing photo', async () => {
    await renderPersonalRecipe({ category: 'tea', photos: [buildPhoto()] });
    const photoButton = screen.getByRole('button', { name: 'Open photo 1 of 1' });

    fireEvent(photoButton.findByType(Image), 'error');

    expect(photoButton.findByType(Image).props.source).toBe(CATEGORY_IMAGES.tea);
  });
});

describe('similar drinks', () => {
  test('are those that share ingredients', async () => {
    await renderRumCoffee();

    expect(screen.getByRole('button', { name: 'Café au Lait' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Limeade' })).toBeNull();
  });

  test('are pushed onto the navigation stack', async () => {
    await renderRumCoffee();

    await pressButton('Café au Lait');

    expect(screen.getByRole('heading', { name: 'Café au Lait' })).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByRole('heading', { name: 'Rum Coffee' })).toBeOnTheScreen();
  });
});

describe('the wake lock', () => {
  let lockCount = 0;

  function useCountedLock(): void {
    useEffect(() => {
      lockCount += 1;
      return () => {
        lockCount -= 1;
      };
    }, []);
  }

  beforeEach(async () => {
    jest.mocked(useKeepAwake).mockImplementation(useCountedLock);
    await renderPersonalRecipe({});
  });

  test('is held while the screen is focused', () => {
    expect(lockCount).toBe(1);
  });

  test.each([
    ['covered', 'Edit'],
    ['closed', 'Back'],
  ])('is released when the screen is %s', async (_state, buttonName) => {
    await pressButton(buttonName);

    expect(lockCount).toBe(0);
  });
});

describe('Export PDF', () => {
  test('uses the chosen servings', async () => {
    const { pdfRenderer } = await renderRumCoffee();
    await pressButton('More servings');

    await pressButton('Export PDF');

    expect(pdfRenderer.renderedPdfs[0]?.html).toContain('375 ml');
  });

  test('shares the PDF on Retry after a failure', async () => {
    const { pdfRenderer, shareService } = await renderRumCoffee();
    pdfRenderer.renderError = new Error('The print job failed');
    await pressButton('Export PDF');
    expect(screen.getByText("Couldn't create PDF")).toBeOnTheScreen();
    pdfRenderer.renderError = null;

    await pressButton('Retry');

    expect(shareService.sharedFiles).toMatchObject([{ fileName: 'rum-coffee.pdf' }]);
  });
});
