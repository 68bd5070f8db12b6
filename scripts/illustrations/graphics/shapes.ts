import type { Point } from './geometry';
import { createElement, type Drawing, type Paint } from './svg';

export function fillPath(pathData: string, fill: Paint): Drawing {
  return createElement('path', { d: pathData, fill });
}

export function strokePath(pathData: string, stroke: Paint, width: number): Drawing {
  return createElement('path', { d: pathData, fill: 'none', stroke, 'stroke-width': width });
}

/** Fills the path and grows it by `cornerRadius`, which rounds its corners. */
export function fillRoundedPath(pathData: string, fill: Paint, cornerRadius: number): Drawing {
  return createElement('path', {
    d: pathData,
    fill,
    stroke: fill,
    'stroke-width': cornerRadius * 2,
  });
}

export function fillEllipse([cx, cy]: Point, [rx, ry]: Point, fill: Paint): Drawing {
  return createElement('ellipse', { cx, cy, rx, ry, fill });
}

export function fillCircle(center: Point, radius: number, fill: Paint): Drawing {
  return fillEllipse(center, [radius, radius], fill);
}

export function strokeCircle([cx, cy]: Point, r: number, stroke: Paint, width: number): Drawing {
  return createElement('circle', { cx, cy, r, fill: 'none', stroke, 'stroke-width': width });
}

export function fillRectangle(
  [x, y]: Point,
  [width, height]: Point,
  fill: Paint,
  cornerRadius = 0,
): Drawing {
  return createElement('rect', { x, y, width, height, rx: cornerRadius, fill });
}
