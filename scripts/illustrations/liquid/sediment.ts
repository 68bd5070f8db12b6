import type { Inclusion } from '../../library/illustration-spec';
import { drawGlossyBall } from '../garnishes/berries';
import { drawFruitCube } from '../garnishes/tropical-fruit';
import { applyTransform } from '../graphics/compositing';
import { ORIGIN, spreadEvenly } from '../graphics/geometry';
import { getRadius } from '../graphics/profile';
import { strokeCircle, strokePath } from '../graphics/shapes';
import type { Drawing } from '../graphics/svg';
import type { Serving } from '../serving';

interface SedimentDesign {
  drawing: Drawing;
  radius: number;
}

const CENDOL_STRAND = 'M-11 3Q0 -6 11 1';
const SEDIMENT_HEIGHT = 90;
/** The distance between rows, in radii of a piece. */
const ROW_SPACING = 1.6;

function createJellyDesign(color: string): SedimentDesign {
  return { drawing: applyTransform({ scale: 0.8 }, drawFruitCube(color)), radius: 15 };
}

const SEDIMENT_DESIGNS = {
  tapioca: { drawing: drawGlossyBall(13, '#3A2018'), radius: 13 },
  sago: {
    drawing: [drawGlossyBall(7, '#FFFBF0'), strokeCircle(ORIGIN, 7, '#D9C08E', 1)],
    radius: 8,
  },
  'popping-boba': { drawing: drawGlossyBall(12, '#F4600C'), radius: 12 },
  jelly: createJellyDesign('#4D2A17'),
  'coconut-jelly': createJellyDesign('#FBF8F0'),
  cendol: {
    drawing: [strokePath(CENDOL_STRAND, '#459A35', 14), strokePath(CENDOL_STRAND, '#7CCB52', 10)],
    radius: 13,
  },
} satisfies Partial<Record<Inclusion, SedimentDesign>>;

/** An inclusion that settles at the bottom of the drink. */
export type Sediment = keyof typeof SEDIMENT_DESIGNS;

export function isSediment(inclusion: Inclusion): inclusion is Sediment {
  return inclusion in SEDIMENT_DESIGNS;
}

/** Mixes the drink's sediments in staggered rows, and leaves the top row half empty. */
export function drawSediment({ spec, vessel: { cavity }, random }: Serving): Drawing {
  const designs = spec.inclusions.filter(isSediment).map((sediment) => SEDIMENT_DESIGNS[sediment]);
  if (designs.length === 0) {
    return [];
  }
  const pieceRadius = Math.max(...designs.map(({ radius }) => radius));
  const rowCount = Math.round(SEDIMENT_HEIGHT / (pieceRadius * ROW_SPACING));
  const rows = Array.from({ length: rowCount }, (_, rowIndex) => {
    const y = cavity.bottomY - pieceRadius * (1 + rowIndex * ROW_SPACING);
    const wallRadius = Math.max(pieceRadius, getRadius(cavity, y));
    const maxX = Math.max(0, wallRadius - pieceRadius * (1 + (rowIndex % 2)));
    return spreadEvenly(-maxX, maxX, Math.floor(maxX / pieceRadius) + 1)
      .filter(() => rowIndex < rowCount - 1 || random.getNumber(0, 1) < 0.5)
      .map((x) => {
        const frontY =
          y + Math.sqrt(wallRadius ** 2 - x ** 2) * cavity.tilt + random.getNumber(-3, 3);
        return applyTransform(
          { x, y: frontY, angle: random.getNumber(-25, 25) },
          random.pickItem(designs).drawing,
        );
      });
  });
  return rows.reverse();
}
