import type { Inclusion } from '../../library/illustration-spec';
import {
  drawBlackberry,
  drawBlueberry,
  drawCranberry,
  drawGlossyBall,
  drawRaspberry,
  drawStrawberryHalf,
} from '../garnishes/berries';
import { drawCitrusWheel } from '../garnishes/citrus';
import { drawBasilLeaf, drawMintLeaf } from '../garnishes/herbs';
import { drawAppleWedge, drawPeachWedge } from '../garnishes/orchard-fruit';
import { drawPineappleChunk } from '../garnishes/tropical-fruit';
import { drawCucumberSlice, drawGingerSlice } from '../garnishes/vegetables';
import { applyClip, applyOpacity, applyTransform, repeatDrawing } from '../graphics/compositing';
import { getEllipsePoint, ORIGIN, type Circle } from '../graphics/geometry';
import { getRadius, traceFrontWall } from '../graphics/profile';
import { fillEllipse } from '../graphics/shapes';
import type { Drawing } from '../graphics/svg';
import { isTranslucent, type Serving } from '../serving';
import { findFreeCenter } from './scattering';
import { drawSediment, isSediment, type Sediment } from './sediment';

interface InclusionDesign {
  drawing: Drawing;
  /** The radius of the circle around `drawing`. */
  radius: number;
  scale: number;
  /** The number of pieces in a highball that has no other inclusion. */
  count: number;
}

const SEED = fillEllipse(ORIGIN, [1.8, 3], '#2B2320');
const SLICE_LAYOUT = { radius: 58, scale: 0.7, count: 3 };
const WEDGE_LAYOUT = { radius: 60, scale: 0.62, count: 4 };
const LEAF_LAYOUT = { radius: 38, scale: 0.68, count: 7 };

const INCLUSION_DESIGNS: Record<Exclude<Inclusion, Sediment>, InclusionDesign> = {
  lemon: { drawing: drawCitrusWheel('lemon'), ...SLICE_LAYOUT },
  lime: { drawing: drawCitrusWheel('lime'), ...SLICE_LAYOUT },
  orange: { drawing: drawCitrusWheel('orange'), ...SLICE_LAYOUT },
  grapefruit: { drawing: drawCitrusWheel('grapefruit'), ...SLICE_LAYOUT },
  cucumber: { drawing: drawCucumberSlice(), ...SLICE_LAYOUT },
  mint: { drawing: applyTransform({ y: 37 }, drawMintLeaf()), ...LEAF_LAYOUT },
  basil: { drawing: applyTransform({ y: 39 }, drawBasilLeaf()), ...LEAF_LAYOUT },
  strawberry: { drawing: drawStrawberryHalf(), radius: 46, scale: 0.62, count: 5 },
  raspberry: { drawing: drawRaspberry(), radius: 25, scale: 0.85, count: 7 },
  blackberry: { drawing: drawBlackberry(), radius: 26, scale: 0.85, count: 7 },
  blueberry: { drawing: drawBlueberry(), radius: 18, scale: 0.8, count: 11 },
  cranberry: { drawing: drawCranberry(), radius: 16, scale: 0.85, count: 11 },
  pomegranate: {
    drawing: applyTransform({ scale: 0.75, scaleY: 1 }, drawGlossyBall(10, '#D01F48')),
    radius: 10,
    scale: 1,
    count: 20,
  },
  apple: { drawing: drawAppleWedge(), ...WEDGE_LAYOUT },
  peach: { drawing: drawPeachWedge(), ...WEDGE_LAYOUT },
  pineapple: { drawing: drawPineappleChunk(), radius: 32, scale: 0.85, count: 5 },
  ginger: { drawing: drawGingerSlice(), radius: 31, scale: 0.85, count: 4 },
  seeds: { drawing: SEED, radius: 6, scale: 1, count: 50 },
};

const HIGHBALL_SECTION_AREA = 27000;

function drawSuspendedPieces(serving: Serving, designs: readonly InclusionDesign[]): Drawing {
  const {
    vessel: { cavity, contentScale },
    surfaceY,
    random,
  } = serving;
  const sectionArea =
    ((cavity.bottomY - surfaceY) * getRadius(cavity, cavity.bottomY / 2)) / contentScale;
  const countFactor = sectionArea / HIGHBALL_SECTION_AREA / Math.sqrt(designs.length);
  const placedCircles: Circle[] = [];
  return designs.map((design) =>
    repeatDrawing(Math.max(1, design.count * countFactor), () => {
      const scale = design.scale * Math.sqrt(contentScale) * random.getNumber(0.88, 1.04);
      const radius = design.radius * scale;
      const center = findFreeCenter(serving, radius, placedCircles);
      if (center === undefined) {
        return [];
      }
      placedCircles.push({ center, radius });
      return applyTransform(
        { x: center[0], y: center[1], scale, angle: random.getNumber(-100, 100) },
        design.drawing,
      );
    }),
  );
}

/** Lays the pieces on the surface, where slices and leaves are foreshortened and berries are not. */
function drawFloatingPieces(
  { vessel: { cavity }, surfaceY, surfaceRadius, random }: Serving,
  designs: readonly InclusionDesign[],
): Drawing {
  const pieces = designs.flatMap((design) =>
    Array<InclusionDesign>(design.radius > 40 ? 1 : 3).fill(design),
  );
  const startAngle = random.getNumber(0, 360);
  return pieces.map(({ drawing, radius }, index) => {
    const [x, y] = getEllipsePoint(
      startAngle + (360 * index) / pieces.length,
      (surfaceRadius - radius) * 0.6,
      cavity.tilt,
    );
    const scaleY = radius > 30 ? cavity.tilt + 0.08 : 0.85;
    return applyTransform(
      { x, y: surfaceY + y - 4, scale: 0.92, scaleY },
      applyTransform({ angle: random.getNumber(-80, 80) }, drawing),
    );
  });
}

export function drawInclusions(serving: Serving): Drawing {
  const { spec, vessel, surfaceY } = serving;
  // Large pieces are placed first, while there is room for them.
  const designs = spec.inclusions
    .flatMap((inclusion) => (isSediment(inclusion) ? [] : INCLUSION_DESIGNS[inclusion]))
    .sort((first, second) => second.radius - first.radius);
  if (vessel.isOpaque) {
    return drawFloatingPieces(serving, designs);
  }
  return applyClip(
    traceFrontWall(vessel.cavity, surfaceY),
    applyOpacity(isTranslucent(spec) ? 0.9 : 0.85, [
      drawSuspendedPieces(serving, designs),
      drawSediment(serving),
    ]),
  );
}
