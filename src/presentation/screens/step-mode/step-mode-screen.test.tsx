import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { Dimensions } from 'react-native';

import { buildPersonalRecipe } from '@test/builders';
import type { FakeServices } from '@test/fakes/fake-services';
import { buildLine } from '@test/library-fixtures';
import { chooseOption, pressButton, scrollToOffset } from '@test/screens/actions';
import { advanceTime } from '@test/screens/render-app';
import { renderRecipeDetail } from '@test/screens/render-screens';

jest.mock('expo-keep-awake');

const RENDER_INTERVAL_MS = 100;

const recipe = buildPersonalRecipe({
  name: 'Milk Tea',
  ingredients: [buildLine('Black tea', 2, 'tsp'), buildLine('Milk', 30, 'ml')],
  steps: [
    'Steep the tea for 3–4 minutes.',
    'Whisk in the milk for 20 seconds.',
    'Chill for 2 hours.',
  ],
});

async function renderStepMode(): Promise<FakeServices> {
  const services = await renderRecipeDetail(recipe);
  await pressButton('Step by step');
  return services;
}

/** `advanceTime` renders only at its end, whereas a phone renders between two ticks. */
async function advanceTimeInForeground(durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += RENDER_INTERVAL_MS) {
    await advanceTime(RENDER_INTERVAL_MS);
  }
}

/** Moves the clock without running timers, as time in the background does. */
async function advanceTimeInBackground(durationMs: number): Promise<void> {
  jest.setSystemTime(Date.now() + durationMs);
  await advanceTimeInForeground(300);
}

function swipeToSecondStep(): Promise<void> {
  return scrollToOffset(screen.getByText('Step 1 of 3'), {
    x: Dimensions.get('window').width,
    y: 0,
  });
}

test('keeps the screen awake', async () => {
  await renderRecipeDetail(recipe);
  jest.mocked(useKeepAwake).mockClear();

  await pressButton('Step by step');

  expect(useKeepAwake).toHaveBeenCalled();
});

describe('the steps', () => {
  test('show the ingredients that they mention, at the chosen servings and units', async () => {
    await renderRecipeDetail(recipe);
    await pressButton('More servings');
    await pressButton('More servings');
    await chooseOption('US');

    await pressButton('Step by step');

    expect(screen.getByText('6 tsp')).toBeOnTheScreen();
    expect(screen.queryByText('Milk')).not.toBeOnTheScreen();
    await pressButton('Next step');
    expect(screen.getByText('3.04 oz')).toBeOnTheScreen();
    expect(screen.queryByText('Black tea')).not.toBeOnTheScreen();
  });

  test('show every ingredient after one tap', async () => {
    await renderStepMode();

    await pressButton('All ingredients');

    expect(screen.getByText('Black tea')).toBeOnTheScreen();
    expect(screen.getByText('Milk')).toBeOnTheScreen();
  });

  test('advance on a swipe', async () => {
    await renderStepMode();

    await swipeToSecondStep();

    expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
  });

  test('go back on "Back"', async () => {
    await renderStepMode();
    await swipeToSecondStep();

    await pressButton('Back');

    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  });

  test('end on a page that returns to Recipe Detail', async () => {
    await renderStepMode();
    await pressButton('Next step');
    await pressButton('Next step');

    await pressButton('Finish');

    expect(screen.getByText('Milk Tea is ready.')).toBeOnTheScreen();
    await pressButton('Done');
    expect(screen.getByText('Step by step')).toBeOnTheScreen();
  });
});

describe('a timer', () => {
  test('is offered only for a duration of up to an hour', async () => {
    await renderStepMode();
    expect(screen.getByRole('timer')).toHaveTextContent('3:00');

    await pressButton('Next step');
    expect(screen.getByRole('timer')).toHaveTextContent('0:20');

    await pressButton('Next step');
    expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
  });

  test('does not count the time while it is paused', async () => {
    await renderStepMode();
    await pressButton('Start timer');
    await advanceTimeInForeground(2000);
    await pressButton('Pause timer');

    await advanceTimeInForeground(5000);
    await pressButton('Start timer');
    await advanceTimeInForeground(1000);

    expect(screen.getByRole('timer')).toHaveTextContent('2:57');
  });

  test('stops at its full duration after a reset', async () => {
    await renderStepMode();
    await pressButton('Start timer');
    await advanceTimeInForeground(2000);

    await pressButton('Reset timer');
    await advanceTimeInForeground(2000);

    expect(screen.getByRole('timer')).toHaveTextContent('3:00');
  });

  test('keeps running on another step, which links back to it', async () => {
    await renderStepMode();
    await pressButton('Start timer');
    await pressButton('Next step');

    await advanceTimeInForeground(2000);
    await pressButton('Step 1 · 2:58');

    expect(screen.getByRole('timer')).toHaveTextContent('2:58');
  });

  test('counts the time in the background', async () => {
    await renderStepMode();
    await pressButton('Start timer');

    await advanceTimeInBackground(120_000);

    expect(screen.getByRole('timer')).toHaveTextContent('1:00');
  });

  test('finishes when its end passed in the background', async () => {
    const services = await renderStepMode();
    await pressButton('Start timer');

    await advanceTimeInBackground(600_000);

    expect(screen.getByText('Time’s up')).toBeOnTheScreen();
    expect(services.timerAlertCount).toBe(1);
  });

  test('alerts once when it ends on another step while a second timer runs', async () => {
    const services = await renderStepMode();
    await pressButton('Start timer');
    await advanceTimeInBackground(178_000);
    await pressButton('Next step');
    await pressButton('Start timer');

    await advanceTimeInForeground(3000);

    expect(screen.getByText('Time’s up for step 1')).toBeOnTheScreen();
    expect(services.timerAlertCount).toBe(1);
  });

  test('stops after the user confirms leaving', async () => {
    const services = await renderStepMode();
    await pressButton('Start timer');

    await pressButton('Close');
    await pressButton('Stop and leave');
    await advanceTimeInBackground(600_000);

    expect(services.timerAlertCount).toBe(0);
  });
});
