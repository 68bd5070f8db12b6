import { spreadEvenly } from './geometry';
import { fillRectangle } from './shapes';
import { createDefinition, createElement, type Drawing } from './svg';

export interface Transform {
  x?: number;
  y?: number;
  angle?: number;
  scale?: number;
  /** Replaces `scale` on the y axis. */
  scaleY?: number;
}

/** Contains every drawing. The default region of masks and filters would crop thin shapes. */
const EFFECT_REGION = { x: -600, y: -600, width: 1200, height: 1400 };
const FILTER_ATTRIBUTES = {
  filterUnits: 'userSpaceOnUse',
  'color-interpolation-filters': 'sRGB',
  ...EFFECT_REGION,
};

/** Scales, then rotates, then translates `drawing`. */
export function applyTransform(
  { x = 0, y = 0, angle = 0, scale = 1, scaleY = scale }: Transform,
  drawing: Drawing,
): Drawing {
  const transform = `translate(${x} ${y}) rotate(${angle}) scale(${scale} ${scaleY})`;
  return createElement('g', { transform }, drawing);
}

export function applyOpacity(opacity: number, drawing: Drawing): Drawing {
  return createElement('g', { opacity }, drawing);
}

/** Keeps the part of `drawing` inside `pathData`. A nested subpath is a hole. */
export function applyClip(pathData: string, drawing: Drawing): Drawing {
  const path = createElement('path', { d: pathData, 'clip-rule': 'evenodd' });
  return createElement('g', { 'clip-path': createDefinition('clipPath', {}, path) }, drawing);
}

/** Hides `drawing` where `cover` is black, and partly where it is gray. */
export function applyMask(cover: Drawing, drawing: Drawing): Drawing {
  const { x, y, width, height } = EFFECT_REGION;
  const mask = createDefinition('mask', { maskUnits: 'userSpaceOnUse', ...EFFECT_REGION }, [
    fillRectangle([x, y], [width, height], 'white'),
    cover,
  ]);
  return createElement('g', { mask }, drawing);
}

export function applyBlur(stdDeviation: number, drawing: Drawing): Drawing {
  const filter = createDefinition(
    'filter',
    FILTER_ATTRIBUTES,
    createElement('feGaussianBlur', { stdDeviation }),
  );
  return createElement('g', { filter }, drawing);
}

/** Surrounds `drawing` with a band of `color`, which is widest on the side away from the light. */
export function applyOutline(color: string, drawing: Drawing): Drawing {
  const amplifyAlpha = createElement('feFuncA', { type: 'linear', slope: 9, intercept: -0.8 });
  const filter = createDefinition('filter', FILTER_ATTRIBUTES, [
    // Translucent glass counts as solid, so that the outline does not show through it.
    createElement('feComponentTransfer', { in: 'SourceAlpha', result: 'silhouette' }, amplifyAlpha),
    // Blurring and amplifying dilates with round corners, which feMorphology does not.
    createElement('feGaussianBlur', { stdDeviation: 4 }),
    createElement('feComponentTransfer', {}, amplifyAlpha),
    createElement('feOffset', { dx: 2, dy: 1, result: 'dilated' }),
    createElement('feFlood', { 'flood-color': color }),
    createElement('feComposite', { in2: 'dilated', operator: 'in' }),
    createElement('feComposite', { in2: 'silhouette', operator: 'out', result: 'outline' }),
    createElement('feComposite', { in: 'SourceGraphic', in2: 'outline' }),
  ]);
  return createElement('g', { filter }, drawing);
}

/** Returns `drawing` and its reflection across the y axis. */
export function addMirrorImage(drawing: Drawing): Drawing {
  return [drawing, applyTransform({ scale: -1, scaleY: 1 }, drawing)];
}

/** Returns `count` copies of `drawing`, rotated evenly around the origin. */
export function repeatRadially(count: number, drawing: Drawing): Drawing {
  return spreadEvenly(0, 360 - 360 / count, count).map((angle) =>
    applyTransform({ angle }, drawing),
  );
}

export function repeatDrawing(count: number, drawItem: () => Drawing): Drawing {
  return Array.from({ length: Math.round(count) }, drawItem);
}
