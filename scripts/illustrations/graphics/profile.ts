import { svgPathProperties } from 'svg-path-properties';

import {
  getDistance,
  getEllipsePoint,
  spreadEvenly,
  traceEllipse,
  tracePoints,
  type Point,
} from './geometry';

/** A solid of revolution around x = 0, seen from slightly above. */
export interface Profile {
  /** The right wall from top to bottom, so that each x is a radius. */
  points: readonly Point[];
  bottomY: number;
  /** The height-to-width ratio of the ellipse that a horizontal circle projects to. */
  tilt: number;
}

const SILHOUETTE_ROW_COUNT = 150;

function createProfileFromPoints(points: readonly Point[], tilt: number): Profile {
  return { points, bottomY: Math.max(...points.map(([, y]) => y)), tilt };
}

/** Samples `pathData`, the right wall from top to bottom, once per unit of length. */
export function createProfile(pathData: string, tilt: number): Profile {
  const path = new svgPathProperties(pathData);
  const length = path.getTotalLength();
  const points = spreadEvenly(0, length, Math.ceil(length))
    .map((distance) => path.getPointAtLength(distance))
    .map(({ x, y }): Point => [x, y]);
  return createProfileFromPoints(points, tilt);
}

export function sliceProfile({ points, tilt }: Profile, topY: number, bottomY: number): Profile {
  return createProfileFromPoints(
    points.filter(([, y]) => y >= topY && y <= bottomY),
    tilt,
  );
}

/** Moves the wall inward by `distance` along its normal. */
export function insetProfile({ points, tilt }: Profile, distance: number): Profile {
  const insetPoints = points.map((point, index): Point => {
    const previous = points[index - 1] ?? point;
    const next = points[index + 1] ?? point;
    const ratio = distance / getDistance(previous, next);
    return [point[0] - (next[1] - previous[1]) * ratio, point[1] + (next[0] - previous[0]) * ratio];
  });
  return createProfileFromPoints(
    insetPoints.filter(([radius]) => radius > 0),
    tilt,
  );
}

/** Returns the wall's radius at `y`, or that of the nearer end if `y` is out of range. */
export function getRadius({ points }: Profile, y: number): number {
  const index = points.findIndex((point) => point[1] >= y);
  const below = points.at(index);
  const above = points[index - 1];
  if (below === undefined || above === undefined) {
    return below?.[0] ?? 0;
  }
  return above[0] + ((below[0] - above[0]) * (y - above[1])) / (below[1] - above[1]);
}

/** Returns the distance from the point to the nearest wall or the floor, negative if outside. */
export function getClearance(profile: Profile, [x, y]: Point): number {
  const radius = Math.abs(x);
  const squaredDistances = profile.points.map(
    (point) => (point[0] - radius) ** 2 + (point[1] - y) ** 2,
  );
  const wallDistance = Math.sqrt(Math.min(...squaredDistances));
  const isInside = radius < getRadius(profile, y);
  return Math.min(isInside ? wallDistance : -wallDistance, profile.bottomY - y);
}

/** Projects the wall at height `y` and `angle`, where 0 is right, 90 is front and 180 is left. */
export function getWallPoint(profile: Profile, angle: number, y: number): Point {
  const [x, offsetY] = getEllipsePoint(angle, getRadius(profile, y), profile.tilt);
  return [x, y + offsetY];
}

/** Returns the points of a line that follows the wall from `startY` to `endY` at one angle. */
export function getMeridian(
  profile: Profile,
  angle: number,
  startY: number,
  endY: number,
): Point[] {
  return spreadEvenly(startY, endY, 48).map((y) => getWallPoint(profile, angle, y));
}

export function traceCrossSection(profile: Profile, y: number): string {
  const radius = getRadius(profile, y);
  return traceEllipse([0, y], [radius, radius * profile.tilt]);
}

/** Traces the front half of the cross section at `y`, from left to right. */
export function traceFrontArc(profile: Profile, y: number): string {
  const radius = getRadius(profile, y);
  return `M${-radius} ${y}A${radius} ${radius * profile.tilt} 0 0 0 ${radius} ${y}`;
}

/** Returns half the width of the widest projected cross section that reaches `rowY`. */
function getSilhouetteRadius({ points, tilt }: Profile, rowY: number): number {
  const maxSquare = points.reduce((max, point) => {
    const depth = (rowY - point[1]) / tilt;
    const square = point[0] * point[0] - depth * depth;
    return square > max ? square : max;
  }, 0);
  return Math.sqrt(maxSquare);
}

/** Traces the outline of the solid, which is the union of all its cross sections. */
export function traceSilhouette(profile: Profile): string {
  const { points, tilt } = profile;
  const top = Math.min(...points.map(([radius, y]) => y - radius * tilt));
  const bottom = Math.max(...points.map(([radius, y]) => y + radius * tilt));
  // Cosine spacing puts more rows at the top and bottom, where the outline is almost horizontal.
  const rightSide = spreadEvenly(0, Math.PI, SILHOUETTE_ROW_COUNT).map((phase): Point => {
    const rowY = top + ((bottom - top) * (1 - Math.cos(phase))) / 2;
    return [getSilhouetteRadius(profile, rowY), rowY];
  });
  const leftSide = rightSide.map(([x, y]): Point => [-x, y]).reverse();
  return `${tracePoints([...rightSide, ...leftSide])}Z`;
}

/** Traces the front wall between two heights, for use as a clip path. */
export function traceFrontWall(profile: Profile, topY: number, bottomY = profile.bottomY): string {
  return traceSilhouette(sliceProfile(profile, topY, bottomY)) + traceCrossSection(profile, topY);
}
