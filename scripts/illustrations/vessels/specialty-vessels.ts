import { wrapMotif } from './ceramics';
import { createOpaqueVessel } from './opaque-vessel';
import type { Vessel, VesselContext } from './vessel';
import { darkenColor, fadeColor, hasContrast, lightenColor } from '../graphics/color';
import { addMirrorImage, applyTransform } from '../graphics/compositing';
import { ORIGIN, spreadEvenly, tracePoints } from '../graphics/geometry';
import {
  createDiagonalGradient,
  createHorizontalGradient,
  createSphereGradient,
} from '../graphics/gradients';
import {
  getWallPoint,
  sliceProfile,
  traceFrontArc,
  traceSilhouette,
  type Profile,
} from '../graphics/profile';
import { fillCircle, fillEllipse, fillPath, fillRectangle, strokePath } from '../graphics/shapes';
import type { Drawing } from '../graphics/svg';

const COPPER = createHorizontalGradient(
  '#A9502A',
  [0.14, '#E58F5C'],
  [0.28, '#FFD0A8'],
  [0.46, '#DD8350'],
  [0.76, '#96421F'],
  [0.92, '#CB7343'],
  '#8A3B1C',
);
const SILVER = createHorizontalGradient(
  '#9AA9B3',
  [0.14, '#DDE6EB'],
  [0.28, '#FFFFFF'],
  [0.48, '#C5D0D7'],
  [0.76, '#82929E'],
  [0.92, '#C9D4DB'],
  '#8796A1',
);
const TIKI_GLAZES = ['#B9713A', '#3FA58F', '#DDA04A', '#7FA843', '#CB5B3C'];

/** Draws a line that is cut into a surface of `color`. */
function drawGroove(pathData: string, color: string, width: number): Drawing {
  return [
    applyTransform({ y: width * 0.55 }, strokePath(pathData, lightenColor(color, 0.4), width)),
    strokePath(pathData, darkenColor(color, 0.7), width),
  ];
}

function traceZigzag(wall: Profile, topY: number, height: number): string {
  return tracePoints(
    spreadEvenly(0, 180, 15).map((angle, index) =>
      getWallPoint(wall, angle, topY + (index % 2) * height),
    ),
  );
}

function drawBeading(wall: Profile, y: number): Drawing {
  const bead = [fillCircle([0.8, 1.4], 4.8, '#6B7B87'), fillCircle(ORIGIN, 4, '#F3F7F9')];
  return wrapMotif(wall, y, spreadEvenly(8, 172, 28), bead);
}

function drawHammerMarks(wall: Profile): Drawing {
  const dent = fillEllipse(
    ORIGIN,
    [14, 12],
    createDiagonalGradient(
      fadeColor('#6E2A10', 0.3),
      fadeColor('#DD8350', 0.05),
      fadeColor('#FFE6CF', 0.45),
    ),
  );
  return [
    spreadEvenly(54, 198, 7).map((y, index) =>
      wrapMotif(
        wall,
        y,
        index % 2 === 0 ? spreadEvenly(15, 165, 11) : spreadEvenly(22.5, 157.5, 10),
        dent,
      ),
    ),
    [26, 224].map((y) => drawGroove(traceFrontArc(wall, y), '#DD8350', 2.5)),
  ];
}

function drawTikiFace(color: string): Drawing {
  const darkColor = darkenColor(color, 0.95);
  const mouth = 'M-70 218Q0 248 70 218C76 256 50 296 0 298C-50 296 -76 256 -70 218Z';
  const eye = 'M20 146C10 84 90 80 82 142Q52 154 20 146Z';
  const nose = 'M-11 112L-17 168C-44 174 -42 204 -20 204Q0 216 20 204C42 204 44 174 17 168L11 112';
  return [
    addMirrorImage([
      drawGroove('M8 90C26 62 70 60 92 84', color, 7),
      fillPath(eye, lightenColor(color, 0.3)),
      drawGroove(eye, color, 6),
      strokePath('M35 132Q50 110 66 130', darkColor, 8),
      drawGroove('M56 172Q74 174 88 162M58 192Q76 194 90 182', color, 4),
    ]),
    fillPath(nose, createSphereGradient(lightenColor(color, 0.12))),
    drawGroove(nose, color, 4.5),
    strokePath(mouth, darkenColor(color, 0.6), 23),
    fillPath(mouth, darkColor),
    spreadEvenly(-48, 48, 5).map((x) =>
      fillRectangle([x - 10.5, 234 - Math.abs(x) * 0.12], [21, 28], '#FFF1D2', 5),
    ),
    strokePath(mouth, lightenColor(color, 0.22), 14),
  ];
}

export function createCopperMug(): Vessel {
  return createOpaqueVessel(
    {
      wall: 'M114 0C118 30 132 70 132 124C132 180 120 220 106 246',
      tilt: 0.26,
      handle: { pathData: 'M116 52H176Q204 52 203 82C202 140 180 190 116 194', width: 17 },
    },
    {
      color: '#E39A55',
      paint: COPPER,
      rimColor: '#F8C39A',
      interiorColor: '#D98A5A',
      drawDecoration: drawHammerMarks,
    },
  );
}

export function createJulepCup(): Vessel {
  return createOpaqueVessel(
    { wall: 'M116 0L88 256Q88 264 98 270V286', tilt: 0.24 },
    {
      color: '#B4C6D4',
      paint: SILVER,
      rimColor: '#F3F7F9',
      interiorColor: '#C5D5E0',
      drawDecoration: (wall) => [
        drawBeading(wall, 18),
        drawBeading(wall, 275),
        [32, 254].map((y) => drawGroove(traceFrontArc(wall, y), '#B4C6D4', 2)),
      ],
    },
  );
}

export function createTikiMug(context: VesselContext): Vessel {
  const color = context.random.pickItem(
    TIKI_GLAZES.filter((glaze) => hasContrast(glaze, context.backgroundColor)),
  );
  return createOpaqueVessel(
    {
      wall: 'M100 0C98 30 106 60 106 110C106 150 99 170 100 196C101 226 108 250 104 290Q100 316 96 324Q104 332 102 350',
      tilt: 0.22,
    },
    {
      color,
      rimColor: lightenColor(color, 0.35),
      interiorColor: darkenColor(color, 0.2),
      drawDecoration: (wall) => [
        drawGroove(traceZigzag(wall, 18, 22), color, 4),
        applyTransform({ y: 12 }, drawTikiFace(color)),
        drawGroove(traceFrontArc(wall, 324), color, 4),
      ],
    },
  );
}

export function createGourd(): Vessel {
  const color = '#96552C';
  const vessel = createOpaqueVessel(
    { wall: 'M104 0C98 14 98 28 104 42C118 70 142 100 142 150C142 208 106 244 66 254', tilt: 0.3 },
    {
      color,
      paint: createSphereGradient(color),
      rimColor: '#F3F7F9',
      interiorColor: '#B99364',
      drawDecoration: (wall) => [
        fillPath(traceSilhouette(sliceProfile(wall, 0, 42)), SILVER),
        drawBeading(wall, 34),
        strokePath(
          traceZigzag(wall, 116, 30) + traceFrontArc(wall, 104) + traceFrontArc(wall, 158),
          '#EBC48F',
          3.5,
        ),
      ],
    },
  );
  return { ...vessel, utensil: 'bombilla' };
}
