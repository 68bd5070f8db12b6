import { darkenColor, lightenColor } from './color';
import { createDefinition, createElement, type Definition, type Drawing } from './svg';

/** A color with its offset from 0 to 1. Colors without an offset are spaced evenly. */
export type ColorStop = string | readonly [offset: number, color: string];

function createStops(stops: readonly ColorStop[]): Drawing {
  return stops.map((stop, index) => {
    const [offset, color] = typeof stop === 'string' ? [index / (stops.length - 1), stop] : stop;
    return createElement('stop', { offset, 'stop-color': color });
  });
}

export function createHorizontalGradient(...stops: ColorStop[]): Definition {
  return createDefinition('linearGradient', {}, createStops(stops));
}

export function createVerticalGradient(...stops: ColorStop[]): Definition {
  return createDefinition('linearGradient', { x2: 0, y2: 1 }, createStops(stops));
}

export function createDiagonalGradient(...stops: ColorStop[]): Definition {
  return createDefinition('linearGradient', { x2: 1, y2: 1 }, createStops(stops));
}

export function createRadialGradient(...stops: ColorStop[]): Definition {
  return createDefinition('radialGradient', {}, createStops(stops));
}

/** Shades a round object of `color` that is lit from the top left. */
export function createSphereGradient(color: string): Definition {
  const stops = createStops([lightenColor(color, 0.22), [0.45, color], darkenColor(color, 0.42)]);
  return createDefinition('radialGradient', { cx: 0.36, cy: 0.3, r: 0.8 }, stops);
}

/** Shades an upright cylinder of `color` that is lit from the left. */
export function createCylinderGradient(color: string): Definition {
  return createHorizontalGradient(
    darkenColor(color, 0.1),
    [0.24, lightenColor(color, 0.2)],
    [0.55, color],
    darkenColor(color, 0.36),
  );
}
