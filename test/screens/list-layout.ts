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

/** Without this, every row measures 0 under the test renderer, and FlashList mounts them all. */
export function mockListLayout(): void {
  jest.mocked(View.prototype.measureLayout).mockImplementation(measureLayout);
}
