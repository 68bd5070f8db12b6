import type { Point } from './geometry';
import { createProfile, getClearance, getRadius, getWallPoint, insetProfile } from './profile';

const CYLINDER = createProfile('M100 0V200', 0.2);
const CONE = createProfile('M100 0L20 200', 0.2);

test.each([
  { y: -10, expectedRadius: 100 },
  { y: 100, expectedRadius: 60 },
  { y: 250, expectedRadius: 20 },
])('getRadius returns $expectedRadius at y = $y of a cone', ({ y, expectedRadius }) => {
  expect(getRadius(CONE, y)).toBeCloseTo(expectedRadius);
});

test('insetProfile reduces the radius by the distance', () => {
  expect(getRadius(insetProfile(CYLINDER, 8), 100)).toBeCloseTo(92);
});

test('getWallPoint lowers the front of the wall by radius times tilt', () => {
  expect(getWallPoint(CYLINDER, 90, 50)).toEqual([expect.closeTo(0), expect.closeTo(70)]);
});

test.each<{ position: string; point: Point; expectedClearance: number }>([
  { position: 'near the left wall', point: [-70, 100], expectedClearance: 30 },
  { position: 'near the floor', point: [0, 190], expectedClearance: 10 },
  { position: 'outside the wall', point: [120, 100], expectedClearance: -20 },
])('getClearance returns $expectedClearance $position', ({ point, expectedClearance }) => {
  expect(getClearance(CYLINDER, point)).toBeCloseTo(expectedClearance, 1);
});
