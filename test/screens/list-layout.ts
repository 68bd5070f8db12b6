import { screen, within } from '@testing-library/react-native';
import { View, type MeasureLayoutOnSuccessCallback } from 'react-native';

const VIEWPORT_WIDTH = 390;

export const ROW_HEIGHT = 80;
export const VIEWPORT_ROW_COUNT = 10;

/** FlashList passes `index` to the view of each cell. */
interface MeasuredView {
  props: { index?: number };
}

function measureLayout(
  this: MeasuredView,
  _ancestor: unknown,
  onSuccess: MeasureLayoutOnSuccessCallback,
): void {
  const rowCount = this.props.index === undefined ? VIEWPORT_ROW_COUNT : 1;
  onSuccess(0, 0, VIEWPORT_WIDTH, rowCount * ROW_HEIGHT);
}

// The test renderer computes no layout, and FlashList mounts every row whose height is 0.
beforeAll(() => {
  jest.mocked(View.prototype.measureLayout).mockImplementation(measureLayout);
});

/** Returns the recipe names of the mounted list rows from top to bottom, also after recycling. */
export function listRowNames(): string[] {
  return screen
    .UNSAFE_queryAllByType(View)
    .filter((view) => view.props.index !== undefined)
    .sort((a, b) => a.props.index - b.props.index)
    .flatMap((cell) => within(cell).queryAllByRole('checkbox', { name: /^Favorite / }))
    .map((star) => String(star.props.accessibilityLabel).replace('Favorite ', ''));
}
