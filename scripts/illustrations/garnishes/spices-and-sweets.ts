import { fadeWhite } from '../graphics/color';
import { addMirrorImage, applyTransform, repeatRadially } from '../graphics/compositing';
import { ORIGIN, spreadEvenly } from '../graphics/geometry';
import { createCylinderGradient, createSphereGradient } from '../graphics/gradients';
import {
  fillCircle,
  fillEllipse,
  fillPath,
  fillRectangle,
  strokeCircle,
  strokePath,
} from '../graphics/shapes';
import { createElement, type Drawing } from '../graphics/svg';

/** In a deeper vessel the stick floats instead of reaching the floor. */
const MAX_CINNAMON_LENGTH = 290;

export function drawCinnamonStick(depth: number): Drawing {
  const length = Math.min(74 + depth, MAX_CINNAMON_LENGTH);
  const drawQuill = (x: number, y: number, color: string): Drawing => [
    fillRectangle([x - 8, y], [16, length], createCylinderGradient(color), 4),
    fillEllipse([x, y + 2], [8, 4.5], '#D39558'),
    fillEllipse([x, y + 2], [4.4, 2.2], '#5A2C12'),
  ];
  return [drawQuill(6, -78, '#93491F'), drawQuill(-6, -82, '#AE602B')];
}

export function drawStarAnise(): Drawing {
  const pod = 'M0 0C-13 -14 -10 -30 0 -42C10 -30 13 -14 0 0Z';
  const star = repeatRadially(8, [
    fillPath(pod, '#7E3F1C'),
    strokePath(pod, '#54260F', 1.6),
    fillEllipse([0, -21], [3.4, 7.5], '#DDA05A'),
  ]);
  return applyTransform(
    { scaleY: 0.68 },
    applyTransform({ angle: 12 }, [star, fillCircle(ORIGIN, 5, '#54260F')]),
  );
}

export function drawCoffeeBeans(): Drawing {
  const bean = [
    fillEllipse(ORIGIN, [16, 10.5], createSphereGradient('#55301A')),
    strokePath('M-14 1C-5 -4 5 4 14 -1', '#1F0F07', 2.2),
    strokePath('M-8 -6Q-2 -8 4 -7', fadeWhite(0.35), 1.6),
  ];
  return [
    applyTransform({ y: -6, angle: 6 }, bean),
    applyTransform({ x: -23, y: 6, angle: -20 }, bean),
    applyTransform({ x: 22, y: 7, angle: 22 }, bean),
  ];
}

export function drawSpeculoos(): Drawing {
  const color = '#BF7433';
  const scallops = spreadEvenly(-48, 36, 7).map((y) => fillCircle([26, y], 8, color));
  return [
    addMirrorImage(scallops),
    fillRectangle([-28, -56], [56, 100], color, 4),
    strokePath('M-20 -46H20V34H-20ZM0 -30L11 -6L0 18L-11 -6Z', '#8F4D1C', 3.5),
  ];
}

export function drawSandwichCookie(): Drawing {
  const reliefColor = '#63463A';
  return [
    fillCircle([14, 5], 44, '#2A1A14'),
    fillCircle([8, 3], 43, '#FFF9EC'),
    fillCircle(ORIGIN, 44, '#38241C'),
    repeatRadially(24, strokePath('M0 -35V-41', reliefColor, 3)),
    strokeCircle(ORIGIN, 29, reliefColor, 2.5),
    repeatRadially(6, fillEllipse([0, -15], [4, 7], reliefColor)),
  ];
}

export function drawLadyfinger(depth: number): Drawing {
  const sugarGrains = spreadEvenly(-76, 20, 24).map((y, index) =>
    fillCircle([12 * Math.sin(index * 2.4), y], 1.7, fadeWhite(0.9)),
  );
  return [
    fillRectangle([-20, -88], [40, 70 + depth], createCylinderGradient('#EBBE72'), 20),
    sugarGrains,
  ];
}

export function drawCandyCane(depth: number): Drawing {
  const cane = `M0 ${depth - 8}V-84A25 25 0 0 1 50 -84V-72`;
  return [
    strokePath(cane, '#E5D3D0', 17),
    strokePath(cane, '#FFFFFF', 13),
    createElement('path', {
      d: cane,
      fill: 'none',
      stroke: '#DE2238',
      'stroke-width': 17,
      'stroke-dasharray': '12 13',
      'stroke-linecap': 'butt',
    }),
    applyTransform({ x: -3, y: -2 }, strokePath(cane, fadeWhite(0.45), 3)),
  ];
}
