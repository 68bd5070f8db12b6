/** SVG coordinates: y increases downward, and angles are clockwise degrees. */
export type Point = readonly [x: number, y: number];

export interface Circle {
  center: Point;
  radius: number;
}

export const ORIGIN: Point = [0, 0];

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function convertToDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns `count` evenly spaced numbers from `start` to `end`, or their mean if `count` is 1. */
export function spreadEvenly(start: number, end: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => {
    const fraction = count === 1 ? 0.5 : index / (count - 1);
    return start + (end - start) * fraction;
  });
}

/** Returns the point at `angle` on an ellipse around the origin. 0 is right and 90 is down. */
export function getEllipsePoint(angle: number, radius: number, heightRatio = 1): Point {
  const radians = convertToRadians(angle);
  return [radius * Math.cos(radians), radius * heightRatio * Math.sin(radians)];
}

export function getDistance([x1, y1]: Point, [x2, y2]: Point): number {
  return Math.hypot(x2 - x1, y2 - y1);
}

/** Returns the path data of a polyline through `points`. */
export function tracePoints(points: readonly Point[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;
}

export function traceEllipse([x, y]: Point, [radiusX, radiusY]: Point): string {
  const arc = `A${radiusX} ${radiusY} 0 0 0`;
  return `M${x - radiusX} ${y}${arc} ${x + radiusX} ${y}${arc} ${x - radiusX} ${y}Z`;
}

/** Returns the path data of a star around the origin with one point facing up. */
export function traceStar(pointCount: number, outerRadius: number, innerRadius: number): string {
  const points = spreadEvenly(-90, 270, pointCount * 2 + 1).map((angle, index) =>
    getEllipsePoint(angle, index % 2 === 0 ? outerRadius : innerRadius),
  );
  return `${tracePoints(points)}Z`;
}
