import type {
  FloatDesign,
  PieceDesign,
  RimDesign,
  SprigDesign,
  StalkDesign,
} from './garnish-designs';
import { STEM_COLOR } from './herbs';
import { drawPick } from './utensils';
import { darkenColor, fadeColor } from '../graphics/color';
import { applyTransform } from '../graphics/compositing';
import { convertToDegrees, getEllipsePoint, spreadEvenly } from '../graphics/geometry';
import { getClearance, getRadius } from '../graphics/profile';
import { fillEllipse, strokePath } from '../graphics/shapes';
import type { Drawing } from '../graphics/svg';
import { submergeDrawing } from '../liquid/submersion';
import type { Serving } from '../serving';
import { getTopPoint, getTopRadius } from '../toppings/drink-top';

/** The position of a straight object that stands in the vessel and crosses the rim plane at `x`. */
interface StandingPose {
  x: number;
  angle: number;
  scale: number;
  /** The unscaled length from the rim plane down to the wall or the floor. */
  depth: number;
}

/** Half the width of the widest stalk, which keeps it off the wall. */
const STALK_CLEARANCE = 14;
const MIN_DEPTH = 84;
const DEPTH_STEP = 4;
/** Puts a garnish just in front of a mound's peak. */
const RESTING_DEPTH = 0.14;
const MAX_LEAN_ANGLE = 34;
const MAX_SPRIG_Y = 16;

/** `offset` runs from -1 at the left of the rim to 1 at the right. */
function getStandingPose(
  { vessel: { cavity, contentScale }, random }: Serving,
  offset: number,
): StandingPose {
  const x = offset * getRadius(cavity, 0);
  const footX = -offset * getRadius(cavity, cavity.bottomY - 10);
  const angle =
    convertToDegrees(Math.atan2(x - footX, cavity.bottomY)) + random.getNumber(-1.5, 1.5);
  const [directionX, directionY] = getEllipsePoint(angle + 90, 1);
  let depth = MIN_DEPTH;
  while (getClearance(cavity, [x + directionX * depth, directionY * depth]) > STALK_CLEARANCE) {
    depth += DEPTH_STEP;
  }
  return { x, angle, scale: contentScale, depth: depth / contentScale };
}

/** `rimAngle` is 0 at the right of the rim, 90 at the front and 180 at the left. */
export function placeOnRim(
  { vessel: { cavity, contentScale }, random }: Serving,
  { drawing }: RimDesign,
  rimAngle: number,
): Drawing {
  const rimRadius = getRadius(cavity, 0) + 6;
  const [x, y] = getEllipsePoint(rimAngle, rimRadius, cavity.tilt);
  const angle = (x / rimRadius) * random.getNumber(14, 26);
  const scale = contentScale * random.getNumber(0.97, 1.05);
  // Rim designs are drawn for the left side. Mirroring keeps a twist outside the glass on the right.
  return applyTransform(
    { x, y: y - 6, angle, scale: x > 0 ? -scale : scale, scaleY: scale },
    drawing,
  );
}

export function placeStalk(serving: Serving, { draw }: StalkDesign, offset: number): Drawing {
  const { depth, ...transform } = getStandingPose(serving, offset);
  // A stalk behind a mound is raised, so that its tip stays visible.
  const [, topY] = getTopPoint(serving, [transform.x / getTopRadius(serving), 0]);
  const elevation = Math.max(0, -topY) * 0.75;
  return submergeDrawing(
    serving,
    applyTransform(transform, applyTransform({ y: -elevation }, draw(depth + elevation))),
  );
}

export function placeSkewer(
  serving: Serving,
  { drawing, radius, count, isImmersed }: PieceDesign,
  offset: number,
): Drawing {
  const { spec, vessel } = serving;
  const { depth, ...transform } = getStandingPose(serving, offset);
  const isVisibleInDrink =
    spec.texture === 'clear' || (spec.texture === 'cloudy' && spec.ice === undefined);
  const tipY = Math.min(depth, 170);
  const lowestY =
    isImmersed && isVisibleInDrink && !vessel.isOpaque ? tipY - radius * 2.2 : -radius * 0.3;
  const highestY = lowestY - (count - 1) * radius * 2;
  const skewer = [
    drawPick(Math.min(-56, highestY - radius - 22), tipY),
    spreadEvenly(lowestY, highestY, count).map((y) =>
      applyTransform({ y, angle: count === 1 ? -60 : 0 }, drawing),
    ),
  ];
  return submergeDrawing(serving, applyTransform(transform, skewer), isVisibleInDrink ? 0.9 : 0);
}

export function placeFloat(
  serving: Serving,
  { drawing, elevation }: FloatDesign,
  offset: number,
): Drawing {
  const { vessel, surfaceColor, moundKind, random } = serving;
  const [x, y] = getTopPoint(serving, [offset, moundKind ? RESTING_DEPTH : 0]);
  const angle = (moundKind ? offset * MAX_LEAN_ANGLE : 0) + random.getNumber(-4, 4);
  return applyTransform({ x, y, scale: vessel.contentScale }, [
    moundKind === undefined &&
      fillEllipse([2, 6], [40, 8], fadeColor(darkenColor(surfaceColor, 0.7), 0.3)),
    applyTransform({ y: -elevation, angle }, drawing),
  ]);
}

/** Over a low surface, a stem holds the leaves up at the rim, where they clear the wall. */
export function placeSprig(serving: Serving, { drawing }: SprigDesign, offset: number): Drawing {
  const { vessel, random } = serving;
  const [x, topY] = getTopPoint(serving, [offset, RESTING_DEPTH]);
  const y = Math.min(topY + 6, MAX_SPRIG_Y);
  const angle = offset * MAX_LEAN_ANGLE + random.getNumber(-4, 4);
  return [
    strokePath(`M${x} ${y}V${topY}`, STEM_COLOR, 5),
    applyTransform({ x, y, angle, scale: vessel.contentScale }, drawing),
  ];
}

/** Returns the pieces as a heap of three, or alone if the design has a single piece. */
export function createHeap({ drawing, radius, count }: PieceDesign): FloatDesign {
  const heap = [
    applyTransform({ x: radius * 0.1, y: -radius * 0.9, angle: 8, scale: 0.9 }, drawing),
    [-1, 1].map((side) =>
      applyTransform({ x: side * radius * 0.84, y: 3, angle: side * 22, scale: 0.9 }, drawing),
    ),
  ];
  return { kind: 'float', drawing: count === 1 ? drawing : heap, elevation: radius * 0.5 };
}
