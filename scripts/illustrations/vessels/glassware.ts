import {
  drawGlassDisk,
  drawGlassEdge,
  drawGlassHandle,
  drawStem,
  GLASS_FILL,
  GLASS_TILT,
} from './glass-parts';
import { drawNoPattern, type GlassPattern } from './glass-patterns';
import { drawReflections, drawShadow } from './lighting';
import type { Vessel, VesselContext } from './vessel';
import { fadeColor, fadeWhite, lightenColor } from '../graphics/color';
import { applyClip } from '../graphics/compositing';
import { spreadEvenly, tracePoints } from '../graphics/geometry';
import { createHorizontalGradient } from '../graphics/gradients';
import {
  createProfile,
  getRadius,
  getWallPoint,
  insetProfile,
  sliceProfile,
  traceCrossSection,
  traceFrontArc,
  traceSilhouette,
  type Profile,
} from '../graphics/profile';
import { fillPath, strokePath } from '../graphics/shapes';
import type { Drawing } from '../graphics/svg';

export interface GlassShape extends Pick<Vessel, 'fillY' | 'utensil'> {
  /** The path data of the right outer wall, from the rim down. */
  wall: string;
  /** The thickness of the solid glass under the cavity. */
  baseHeight?: number;
  foot?: { y: number; radius: number };
  saucerRadius?: number;
  handle?: string;
  spout?: string;
  /** One is chosen for each drink. */
  patterns?: readonly GlassPattern[];
  contentScale?: number;
}

const WALL_THICKNESS = 6.5;
const BELOW_RIM = 'M-400 0H400V800H-400Z';

/** Draws the solid glass below `topY`, which takes on the color of the drink above it. */
function drawBase(wall: Profile, topY: number, liquidColor: string): Drawing {
  const silhouette = traceSilhouette(sliceProfile(wall, topY, wall.bottomY));
  const height = wall.bottomY - topY;
  const tints = [0.8, 0.22, 0.3, 0.7].map((fraction) =>
    fadeColor(lightenColor(liquidColor, fraction), 0.6),
  );
  const reflection = spreadEvenly(25, 155, 24).map((angle) =>
    getWallPoint(wall, angle, topY + height * 0.52),
  );
  return [
    fillPath(silhouette, createHorizontalGradient(...tints)),
    strokePath(
      tracePoints(reflection),
      createHorizontalGradient(
        fadeWhite(0.1),
        fadeWhite(0.75),
        fadeWhite(0.1),
        fadeWhite(0.4),
        fadeWhite(0),
      ),
      Math.min(7, height / 5),
    ),
  ];
}

export function createGlassVessel(
  shape: GlassShape,
  { random, liquidColor }: VesselContext,
): Vessel {
  const {
    baseHeight = 10,
    foot,
    saucerRadius,
    handle,
    spout,
    patterns = [drawNoPattern],
    contentScale = 1,
  } = shape;
  const wall = createProfile(shape.wall, GLASS_TILT);
  const cavity = sliceProfile(
    insetProfile(wall, WALL_THICKNESS),
    -WALL_THICKNESS,
    wall.bottomY - baseHeight,
  );
  const silhouette = traceSilhouette(wall);
  const bottomRadius = getRadius(wall, wall.bottomY);
  const drawPattern = random.pickItem(patterns);
  return {
    cavity,
    fillY: shape.fillY,
    isOpaque: false,
    hasSpout: spout !== undefined,
    contentScale,
    ...(shape.utensil && { utensil: shape.utensil }),
    shadow: drawShadow([0, foot?.y ?? wall.bottomY], foot?.radius ?? saucerRadius ?? bottomRadius),
    back: [
      saucerRadius !== undefined && drawGlassDisk(wall.bottomY, saucerRadius),
      foot !== undefined && [
        drawGlassDisk(foot.y, foot.radius),
        drawStem(wall.bottomY, foot.y, bottomRadius),
      ],
      handle !== undefined && drawGlassHandle(handle, silhouette),
      spout !== undefined && [fillPath(spout, fadeWhite(0.42)), drawGlassEdge(spout)],
      fillPath(silhouette, GLASS_FILL),
      drawBase(wall, cavity.bottomY, liquidColor),
      drawGlassEdge(traceCrossSection(wall, 0)),
    ],
    front: [
      drawPattern(wall, cavity.bottomY),
      drawReflections(wall, shape.fillY, cavity.bottomY * 0.94, 0.55),
      applyClip(BELOW_RIM, drawGlassEdge(silhouette)),
      drawGlassEdge(traceFrontArc(wall, 0)),
    ],
  };
}
