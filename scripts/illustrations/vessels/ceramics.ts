import { createOpaqueVessel, type OpaqueShape } from './opaque-vessel';
import type { Vessel, VesselContext } from './vessel';
import type { GlazeName } from '../../library/illustration-spec';
import { darkenColor, fadeColor, getLightness, hasContrast, lightenColor } from '../graphics/color';
import { applyTransform, repeatDrawing, repeatRadially } from '../graphics/compositing';
import { convertToRadians, ORIGIN, spreadEvenly, tracePoints } from '../graphics/geometry';
import { createCylinderGradient } from '../graphics/gradients';
import {
  getMeridian,
  getRadius,
  getWallPoint,
  traceFrontArc,
  type Profile,
} from '../graphics/profile';
import type { Random } from '../graphics/random';
import { fillCircle, fillEllipse, fillPath, strokePath } from '../graphics/shapes';
import type { Drawing } from '../graphics/svg';

interface Glaze {
  color: string;
  accentColor: string;
}

type Decoration = (wall: Profile, glaze: Glaze, random: Random) => Drawing;

interface CeramicShape extends OpaqueShape {
  /** One is chosen for each drink. */
  decorations: readonly Decoration[];
  rimColor?: string;
}

const PORCELAIN = '#FFFBF3';
const GLAZES: Record<GlazeName, Glaze> = {
  'ivory-and-blue': { color: '#FAF4EA', accentColor: '#2F62A6' },
  'ivory-and-teal': { color: '#FAF4EA', accentColor: '#1F7F7A' },
  teal: { color: '#23827E', accentColor: PORCELAIN },
  navy: { color: '#30558F', accentColor: PORCELAIN },
  terracotta: { color: '#CF5540', accentColor: PORCELAIN },
  yellow: { color: '#F0B63F', accentColor: PORCELAIN },
  'light-blue': { color: '#86B7D6', accentColor: PORCELAIN },
  pink: { color: '#EFA9A4', accentColor: PORCELAIN },
  plum: { color: '#8A4F7D', accentColor: PORCELAIN },
  green: { color: '#3F7D55', accentColor: PORCELAIN },
};
/** A drink lighter than this would vanish against a white interior. */
const PALE_DRINK_LIGHTNESS = 0.86;

/** Repeats `motif` around the front of `wall` at `y`, foreshortened toward the sides. */
export function wrapMotif(
  wall: Profile,
  y: number,
  angles: readonly number[],
  motif: Drawing,
): Drawing {
  return angles.map((angle) => {
    const [x, wallY] = getWallPoint(wall, angle, y);
    return applyTransform(
      { x, y: wallY, scale: Math.sin(convertToRadians(angle)), scaleY: 1 },
      motif,
    );
  });
}

function drawPinstripes(wall: Profile, { accentColor }: Glaze): Drawing {
  return [
    strokePath(traceFrontArc(wall, 30), accentColor, 8),
    strokePath(traceFrontArc(wall, 44), accentColor, 2.5),
  ];
}

function drawDots(wall: Profile, { accentColor }: Glaze): Drawing {
  const dot = fillCircle(ORIGIN, 8, fadeColor(accentColor, 0.9));
  return spreadEvenly(36, wall.bottomY - 40, Math.round(wall.bottomY / 48)).map((y, index) =>
    wrapMotif(wall, y, index % 2 === 0 ? spreadEvenly(18, 162, 7) : spreadEvenly(30, 150, 6), dot),
  );
}

function drawFluting(wall: Profile, { color }: Glaze): Drawing {
  return spreadEvenly(14, 166, 14).map((angle) => [
    strokePath(
      tracePoints(getMeridian(wall, angle, 30, wall.bottomY - 16)),
      fadeColor(darkenColor(color, 0.7), 0.2),
      5,
    ),
    strokePath(
      tracePoints(getMeridian(wall, angle - 2, 30, wall.bottomY - 16)),
      fadeColor(lightenColor(color, 0.6), 0.3),
      2,
    ),
  ]);
}

function drawBlossoms(wall: Profile, { accentColor }: Glaze): Drawing {
  const blossom = [
    repeatRadially(5, fillEllipse([0, -12], [7.5, 10], accentColor)),
    fillCircle(ORIGIN, 5, '#E9B949'),
  ];
  const leaves = fillPath(
    'M0 0Q-4 -14 -15 -11Q-13 1 0 0Q4 14 15 11Q13 -1 0 0',
    fadeColor(accentColor, 0.7),
  );
  return [
    wrapMotif(wall, 52, spreadEvenly(22, 158, 5), blossom),
    wrapMotif(wall, 52, spreadEvenly(39, 141, 4), leaves),
  ];
}

/** Draws speckled stoneware whose lower part is left unglazed. */
function drawDippedGlaze(wall: Profile, { color }: Glaze, random: Random): Drawing {
  const phase = random.getNumber(0, 6);
  const edge = spreadEvenly(0, 180, 60).map((angle) =>
    getWallPoint(wall, angle, wall.bottomY * 0.6 + 5 * Math.sin(angle / 11 + phase)),
  );
  const radius = getRadius(wall, wall.bottomY * 0.5) + 4;
  return [
    fillPath(
      `${tracePoints(edge)}H${-radius}V${wall.bottomY + 60}H${radius}V${wall.bottomY * 0.6}Z`,
      createCylinderGradient('#EBD9BF'),
    ),
    repeatDrawing(60, () =>
      fillCircle(
        getWallPoint(wall, random.getNumber(10, 170), random.getNumber(12, wall.bottomY)),
        random.getNumber(0.8, 1.8),
        fadeColor(darkenColor(color, 1), 0.4),
      ),
    ),
  ];
}

export const CERAMIC_SHAPES = {
  Mug: {
    wall: 'M124 0V196Q124 238 92 244',
    tilt: 0.3,
    handle: { pathData: 'M116 56C226 26 228 204 114 190', width: 27 },
    decorations: [drawPinstripes, drawDots, drawFluting, drawDippedGlaze],
  },
  'Espresso cup': {
    wall: 'M108 0C108 70 96 126 56 150V160',
    tilt: 0.33,
    handle: { pathData: 'M100 38C172 16 172 112 84 108', width: 19 },
    saucerRadius: 170,
    decorations: [drawPinstripes, drawFluting, drawDippedGlaze],
  },
  'Coffee cup': {
    wall: 'M154 0C154 84 126 144 72 168V178',
    tilt: 0.34,
    handle: { pathData: 'M144 40C232 14 230 128 112 126', width: 22 },
    saucerRadius: 212,
    decorations: [drawPinstripes, drawFluting, drawDippedGlaze],
  },
  Teacup: {
    wall: 'M160 0C148 30 148 70 126 108C110 134 84 148 60 154Q58 164 68 172',
    tilt: 0.33,
    handle: { pathData: 'M142 42C190 -10 244 30 208 78C188 104 150 100 112 122', width: 14 },
    saucerRadius: 208,
    decorations: [drawBlossoms, drawBlossoms, drawFluting, drawDots],
    rimColor: '#EBC565',
  },
  'Tea bowl': {
    wall: 'M164 0C170 80 152 154 78 180V200',
    tilt: 0.35,
    decorations: [drawDippedGlaze, drawDippedGlaze, drawBlossoms, drawFluting],
  },
} satisfies Record<string, CeramicShape>;

function selectGlaze({ glazeName, backgroundColor, random }: VesselContext): Glaze {
  if (glazeName !== undefined) {
    return GLAZES[glazeName];
  }
  return random.pickItem(
    Object.values(GLAZES).filter(({ color }) => hasContrast(color, backgroundColor)),
  );
}

export function createCeramicVessel(shape: CeramicShape, context: VesselContext): Vessel {
  const glaze = selectGlaze(context);
  const drawDecoration = context.random.pickItem(shape.decorations);
  const darkerColor = glaze.accentColor === PORCELAIN ? glaze.color : glaze.accentColor;
  const interiorColor =
    getLightness(context.liquidColor) > PALE_DRINK_LIGHTNESS
      ? lightenColor(darkerColor, 0.25)
      : PORCELAIN;
  return createOpaqueVessel(shape, {
    color: glaze.color,
    rimColor: shape.rimColor ?? interiorColor,
    interiorColor,
    drawDecoration: (wall) => drawDecoration(wall, glaze, context.random),
  });
}
