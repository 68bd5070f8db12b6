import { fadeWhite } from '../graphics/color';
import { applyTransform, repeatRadially } from '../graphics/compositing';
import { getEllipsePoint, ORIGIN } from '../graphics/geometry';
import {
  createCylinderGradient,
  createRadialGradient,
  createSphereGradient,
} from '../graphics/gradients';
import {
  fillCircle,
  fillEllipse,
  fillPath,
  fillRectangle,
  fillRoundedPath,
  strokePath,
} from '../graphics/shapes';
import { createElement, type Drawing } from '../graphics/svg';

export function drawCinnamonStick(depth: number): Drawing {
  const length = 74 + depth;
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

export function drawCookie(): Drawing {
  const outline =
    'M0 -48C16 -50 26 -42 35 -34C46 -24 49 -12 48 2C48 18 42 28 32 37C20 46 10 49 -3 48C-18 48 -28 42 -37 31C-46 20 -49 10 -48 -4C-46 -18 -42 -28 -32 -36C-22 -45 -12 -47 0 -48Z';
  const chips = [8, 30, 27, 33, 24, 32, 34, 29].map((distance, index) => {
    const [x, y] = getEllipsePoint(index * 103, distance);
    return applyTransform(
      { x, y, angle: index * 70, scale: 1.1 - index * 0.05 },
      fillRoundedPath('M-4 -3L3 -5L5 3L-3 4Z', '#4A2612', 2),
    );
  });
  return [
    applyTransform({ x: 3, y: 2 }, fillPath(outline, '#A56A2C')),
    fillPath(outline, createRadialGradient('#EDC27E', [0.75, '#E2AE64'], '#CB8E44')),
    chips,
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
