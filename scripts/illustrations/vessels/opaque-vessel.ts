import { drawReflections, drawShadow } from './lighting';
import type { Vessel } from './vessel';
import { darkenColor, fadeColor, fadeWhite, lightenColor } from '../graphics/color';
import { applyClip, applyTransform } from '../graphics/compositing';
import { traceEllipse } from '../graphics/geometry';
import {
  createCylinderGradient,
  createHorizontalGradient,
  createRadialGradient,
  createVerticalGradient,
} from '../graphics/gradients';
import {
  createProfile,
  getRadius,
  insetProfile,
  traceCrossSection,
  traceFrontArc,
  traceFrontWall,
  traceSilhouette,
  type Profile,
} from '../graphics/profile';
import { fillEllipse, fillPath, strokePath } from '../graphics/shapes';
import type { Drawing, Paint } from '../graphics/svg';

export interface OpaqueShape {
  /** The path data of the right outer wall, from the rim down. */
  wall: string;
  /** Steeper than that of glassware, because only the surface shows the drink. */
  tilt: number;
  handle?: { pathData: string; width: number };
  saucerRadius?: number;
}

interface Finish {
  color: string;
  rimColor: string;
  interiorColor: string;
  /** Replaces the matte shading of `color`. */
  paint?: Paint;
  drawDecoration: (wall: Profile) => Drawing;
}

const RIM_WIDTH = 8;

function drawSaucer(y: number, radius: number, { color, rimColor }: Finish): Drawing {
  const radiusY = radius * 0.25;
  const shadowColor = darkenColor(color, 0.75);
  return applyTransform({ y }, [
    fillEllipse([0, 9], [radius - 5, radiusY + 1], darkenColor(color, 0.36)),
    fillEllipse(
      [0, 0],
      [radius, radiusY],
      createHorizontalGradient(lightenColor(color, 0.2), color, darkenColor(color, 0.12)),
    ),
    strokePath(traceEllipse([0, 0], [radius - 1, radiusY]), rimColor, 3.5),
    strokePath(
      traceEllipse([0, 3], [radius * 0.6, radiusY * 0.62]),
      fadeColor(shadowColor, 0.16),
      2.5,
    ),
    fillEllipse(
      [16, 4],
      [radius * 0.66, radiusY * 0.72],
      createRadialGradient([0.4, fadeColor(shadowColor, 0.5)], [1, fadeColor(shadowColor, 0)]),
    ),
  ]);
}

function drawHandle(pathData: string, width: number, color: string): Drawing {
  return [
    strokePath(pathData, darkenColor(color, 0.3), width),
    applyTransform(
      { x: -1, y: -2 },
      strokePath(
        pathData,
        createHorizontalGradient(darkenColor(color, 0.4), color, color),
        width * 0.68,
      ),
    ),
    applyTransform(
      { y: -width * 0.2 },
      strokePath(
        pathData,
        createVerticalGradient(fadeWhite(0.5), fadeWhite(0), fadeWhite(0)),
        width * 0.2,
      ),
    ),
  ];
}

export function createOpaqueVessel(shape: OpaqueShape, finish: Finish): Vessel {
  const { handle, saucerRadius, tilt } = shape;
  const { color, rimColor, interiorColor, paint = createCylinderGradient(color) } = finish;
  const wall = createProfile(shape.wall, tilt);
  const rim = insetProfile(wall, RIM_WIDTH / 2 - 1);
  const silhouette = traceSilhouette(wall);
  const shadeColor = darkenColor(color, 0.8);
  return {
    cavity: insetProfile(wall, RIM_WIDTH - 1),
    fillY: 13,
    isOpaque: true,
    hasSpout: false,
    contentScale: 1,
    shadow:
      saucerRadius === undefined
        ? drawShadow([0, wall.bottomY], getRadius(wall, wall.bottomY) + 4, tilt)
        : drawShadow([-8, wall.bottomY + 12], saucerRadius - 24, 0.28),
    back: [
      saucerRadius !== undefined && drawSaucer(wall.bottomY - 2, saucerRadius, finish),
      handle !== undefined && drawHandle(handle.pathData, handle.width, color),
      fillPath(
        traceCrossSection(rim, 0),
        createHorizontalGradient(
          darkenColor(interiorColor, 0.36),
          darkenColor(interiorColor, 0.08),
        ),
      ),
      strokePath(traceCrossSection(rim, 0), rimColor, RIM_WIDTH - 1),
    ],
    front: [
      applyClip(traceFrontWall(wall, 0), [
        fillPath(silhouette, paint),
        finish.drawDecoration(wall),
        fillPath(
          silhouette,
          createVerticalGradient([0.6, fadeColor(shadeColor, 0)], [1, fadeColor(shadeColor, 0.26)]),
        ),
        drawReflections(wall, 14, wall.bottomY * 0.85, 0.34),
      ]),
      strokePath(traceFrontArc(rim, 0), rimColor, RIM_WIDTH - 1),
    ],
  };
}
