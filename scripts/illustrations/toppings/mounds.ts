import { darkenColor, fadeColor, fadeWhite, lightenColor, mixColors } from '../graphics/color';
import { applyClip, applyTransform, repeatDrawing } from '../graphics/compositing';
import { spreadEvenly } from '../graphics/geometry';
import {
  createDiagonalGradient,
  createHorizontalGradient,
  createVerticalGradient,
} from '../graphics/gradients';
import { fillCircle, fillEllipse, fillPath, strokePath } from '../graphics/shapes';
import type { Drawing } from '../graphics/svg';
import { drawIceShard } from '../liquid/ice';
import type { MoundKind, Serving } from '../serving';

/** A mound is drawn on a base of radius 100 around the origin. */
interface MoundDesign {
  draw: (serving: Serving) => Drawing;
  height: number;
  /** The outline is height × (1 - distance ^ exponent): 1 is a cone, and 2 or more is a dome. */
  exponent: number;
  /** The mound covers the whole surface up to this radius. */
  maxRadius: number;
}

const CREAM_TIERS = [
  'M-97 2C-110 -20 -96 -44 -70 -48L72 -56C100 -48 108 -18 97 2C80 25 -80 25 -97 2Z',
  'M-78 -38C-90 -62 -70 -80 -48 -82L52 -92C78 -86 86 -62 72 -48C40 -22 -50 -14 -78 -38Z',
  'M-52 -74C-62 -96 -42 -110 -24 -112L30 -120C52 -114 58 -96 46 -84C24 -64 -34 -56 -52 -74Z',
  'M-28 -104C-32 -126 -4 -126 0 -150C22 -144 38 -126 26 -112C14 -98 -18 -92 -28 -104Z',
];

function drawWhippedCream({ spec }: Serving): Drawing {
  const color = spec.toppingColor ?? '#FFF9EC';
  const shadeColor = darkenColor(mixColors(color, '#F0CFA0', 0.3), 0.24);
  const ridges =
    'M-84 -6C-40 12 50 2 92 -34M-66 -50C-30 -36 36 -48 68 -76M-42 -84C-16 -76 24 -88 42 -108M-12 -108C4 -112 14 -124 8 -138';
  return CREAM_TIERS.map((tier, index) => [
    fillPath(
      tier,
      createHorizontalGradient(
        color,
        [0.3, lightenColor(color, 0.6)],
        [0.62, color],
        mixColors(color, shadeColor, 0.7),
      ),
    ),
    applyClip(tier, [
      strokePath(ridges, fadeColor(shadeColor, 0.34), 3.5),
      applyTransform(
        { x: 3, y: 7 },
        fillPath(CREAM_TIERS[index + 1] ?? '', fadeColor(shadeColor, 0.6)),
      ),
    ]),
  ]);
}

function drawIceCream({ spec, random }: Serving): Drawing {
  const color = spec.toppingColor ?? '#FFF1CF';
  const paint = createDiagonalGradient(lightenColor(color, 0.5), color, darkenColor(color, 0.24));
  const ruffle =
    'M-84 -26C-104 -22 -104 4 -84 6C-80 20 -58 20 -50 13C-40 26 -16 24 -8 17C4 26 28 24 36 15C50 22 70 18 74 8C100 10 106 -20 84 -26C70 -12 56 -22 44 -12C28 -4 18 -16 2 -9C-14 -2 -26 -16 -42 -12C-58 -8 -66 -26 -84 -26Z';
  return [
    fillPath('M-84 -4C-98 -70 -54 -116 0 -116C54 -116 98 -70 84 -4Z', paint),
    strokePath('M-58 -66Q-46 -92 -18 -99', fadeWhite(0.6), 7),
    strokePath(
      'M20 -92Q44 -84 54 -66M-30 -46Q-6 -38 16 -46M40 -44Q56 -44 66 -52',
      fadeColor(darkenColor(color, 0.5), 0.25),
      3.5,
    ),
    repeatDrawing(18, () =>
      applyTransform(
        { y: -54 },
        fillCircle(random.getDiskPoint(54), 1.2, fadeColor(darkenColor(color, 1), 0.4)),
      ),
    ),
    applyTransform({ y: -3, scale: 0.98 }, fillPath(ruffle, darkenColor(color, 0.26))),
    fillPath(ruffle, paint),
  ];
}

function drawMarshmallows({ spec, random }: Serving): Drawing {
  const rows = [
    { y: -42, maxX: 22, count: 2 },
    { y: -22, maxX: 66, count: 4 },
    { y: 0, maxX: 46, count: 3 },
  ];
  return rows.map(({ y, maxX, count }) =>
    spreadEvenly(-maxX, maxX, count).map((x) => {
      const color = spec.toppingColor ?? random.pickItem(['#FFF8F0', '#FFF8F0', '#FFDDE2']);
      return applyTransform({ x, y: y + Math.abs(x) * 0.1, angle: random.getNumber(-40, 40) }, [
        fillPath(
          'M-22 -15V14C-22 26 22 26 22 14V-15Z',
          createHorizontalGradient(color, darkenColor(color, 0.24)),
        ),
        fillEllipse([0, -15], [22, 9.5], lightenColor(color, 0.7)),
      ]);
    }),
  );
}

function drawCrushedIceMound({ topColor, random }: Serving): Drawing {
  const iceColor = '#C6E2EC';
  const rows = [
    { y: -42, maxX: 24, count: 3 },
    { y: -28, maxX: 54, count: 6 },
    { y: -12, maxX: 78, count: 8 },
    { y: 2, maxX: 70, count: 7 },
  ];
  return [
    fillPath(
      'M-98 0C-70 -64 70 -64 98 0C80 22 -80 22 -98 0Z',
      createVerticalGradient(iceColor, mixColors(iceColor, topColor, 0.6)),
    ),
    rows.map(({ y, maxX, count }, rowIndex) =>
      spreadEvenly(-maxX, maxX, count).map((x) => {
        const color = lightenColor(
          mixColors(iceColor, topColor, rowIndex * 0.13),
          random.getNumber(0, 0.6),
        );
        return drawIceShard(
          [x + random.getNumber(-3, 3), y + random.getNumber(-4, 4)],
          color,
          random,
        );
      }),
    ),
  ];
}

function drawSlush({ surfaceColor, random }: Serving): Drawing {
  const outline =
    'M-99 0C-94 -20 -76 -26 -62 -30C-54 -46 -34 -48 -22 -52C-12 -60 0 -60 6 -70C22 -66 30 -56 34 -48C54 -46 64 -38 68 -28C86 -24 96 -14 99 0C80 22 -80 22 -99 0Z';
  const folds =
    'M-62 -30C-30 -12 36 -12 68 -28C40 -2 -36 -4 -62 -30ZM-22 -52C-6 -42 20 -42 34 -48C22 -32 -10 -34 -22 -52Z';
  const grains = repeatDrawing(130, () =>
    fillCircle(random.getDiskPoint(100), random.getNumber(0.8, 2.4), fadeWhite(0.5)),
  );
  return [
    fillPath(outline, createVerticalGradient(lightenColor(surfaceColor, 0.35), surfaceColor)),
    fillPath(folds, fadeColor(darkenColor(surfaceColor, 0.4), 0.3)),
    applyClip(outline, grains),
  ];
}

export const MOUND_DESIGNS: Record<MoundKind, MoundDesign> = {
  'whipped-cream': { draw: drawWhippedCream, height: 132, exponent: 1.5, maxRadius: 108 },
  'ice-cream': { draw: drawIceCream, height: 114, exponent: 2.6, maxRadius: 102 },
  marshmallows: { draw: drawMarshmallows, height: 60, exponent: 2, maxRadius: 112 },
  'crushed-ice': { draw: drawCrushedIceMound, height: 52, exponent: 2, maxRadius: 150 },
  slush: { draw: drawSlush, height: 60, exponent: 1.6, maxRadius: 152 },
};
