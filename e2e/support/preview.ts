import { expect, test as baseTest, type Locator, type Page } from '@playwright/test';

import { findLayoutProblems } from './layout-problems';

/** Longer than every animation in the app. */
const SETTLE_DURATION_MS = 450;
const MIN_NOTCHED_VIEWPORT_HEIGHT = 800;

type Role = Parameters<Page['getByRole']>[0];

/** Opens the preview, and fails a test on a console error or a request that leaves localhost. */
export const test = baseTest.extend({
  page: async ({ page, context, viewport }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') {
        problems.push(message.text());
      }
    });
    await context.route(
      (url) => url.protocol.startsWith('http') && url.hostname !== 'localhost',
      (route) => {
        problems.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    const hasNotch = (viewport?.height ?? 0) >= MIN_NOTCHED_VIEWPORT_HEIGHT;
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: hasNotch ? { top: 47, bottom: 24 } : { top: 20 },
    });
    await page.goto('/');

    await runTest(page);

    expect(problems).toEqual([]);
  },
});

/** A string `name` must match exactly. Covered screens are hidden from role queries. */
export function getByRole(page: Page, role: Role, name: string | RegExp): Locator {
  return page.getByRole(role, { name, exact: true }).last();
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getByRole(page, 'button', name).click();
}

export function chooseOption(page: Page, name: string | RegExp): Promise<void> {
  return getByRole(page, 'radio', name).click();
}

export function toggleCheckbox(page: Page, name: string | RegExp): Promise<void> {
  return getByRole(page, 'checkbox', name).click();
}

export function fillField(page: Page, name: string | RegExp, text: string): Promise<void> {
  return getByRole(page, 'textbox', name).fill(text);
}

export function openTab(page: Page, name: string): Promise<void> {
  return getByRole(page, 'tab', name).click();
}

export async function openRecipe(page: Page, name: string): Promise<void> {
  await openTab(page, 'Search');
  await fillField(page, 'Search drinks', name);
  await page
    .getByRole('button', { name: new RegExp(`^${name} .* min$`) })
    .first()
    .click();
}

export async function loadSampleData(page: Page): Promise<void> {
  await openTab(page, 'My Recipes');
  await pressButton(page, 'Load sample data');
  await expectText(page, '6 recipes');
}

export function expectText(page: Page, text: string | RegExp): Promise<void> {
  return expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
}

/** Checks the layout of the current state and saves it to screenshots/<project>/<name>.png. */
export async function captureState(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });
  await expect
    .poll(() => page.evaluate(findLayoutProblems), { message: `Layout of ${name}` })
    .toEqual([]);
}
