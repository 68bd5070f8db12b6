import { drawGlossyBall } from './berries';
import { fadeWhite } from '../graphics/color';
import { addMirrorImage, applyTransform, repeatRadially } from '../graphics/compositing';
import { ORIGIN } from '../graphics/geometry';
import {
  createCylinderGradient,
  createRadialGradient,
  createSphereGradient,
  createVerticalGradient,
} from '../graphics/gradients';
import {
  fillCircle,
  fillEllipse,
  fillPath,
  fillRectangle,
  fillRoundedPath,
  strokePath,
} from '../graphics/shapes';
import type { Drawing } from '../graphics/svg';

export function drawCucumberSlice(): Drawing {
  const seeds = [-26, 0, 26].map((angle) =>
    applyTransform({ angle }, fillEllipse([0, -19], [2.6, 6], '#F8FCE8')),
  );
  return [
    fillCircle([1.5, 1], 53, '#27692F'),
    fillCircle(
      ORIGIN,
      48,
      createRadialGradient([0.6, '#E9F6CE'], [0.85, '#D5EDAE'], [1, '#9FD070']),
    ),
    repeatRadially(3, [fillRoundedPath('M0 -6L-20 -20Q0 -38 20 -20Z', '#BBDE8E', 2.5), seeds]),
  ];
}

export function drawGingerSlice(): Drawing {
  const outline =
    'M-28 -4C-28 -18 -12 -21 0 -18C14 -22 30 -14 28 2C28 16 12 20 -2 18C-16 21 -28 12 -28 -4Z';
  return [
    fillRoundedPath(outline, '#B98848', 3),
    fillPath(outline, createRadialGradient('#F3D26E', '#FAE7A6')),
    applyTransform({ scale: 0.68 }, strokePath(outline, '#E0B95C', 2.4)),
    strokePath('M-8 -3H-4M3 -5H7M-2 4H3', '#D9AE52', 1.8),
  ];
}

export function drawOlive(): Drawing {
  return [
    applyTransform({ scale: 1.22, scaleY: 1 }, drawGlossyBall(20, '#8CA82E')),
    fillEllipse([15, 1], [6.5, 9], '#5F7A1C'),
    fillEllipse([16, 1], [5, 7], '#E2432A'),
  ];
}

export function drawOnion(): Drawing {
  return [
    drawGlossyBall(20, '#F8F2DC'),
    addMirrorImage(strokePath('M2 -19C16 -10 16 10 2 19M1 -19C6 -8 6 8 1 19', '#D5C79C', 1.3)),
  ];
}

export function drawChili(color: string): Drawing {
  return [
    strokePath('M2 -46Q0 -64 14 -72', '#3C8A34', 6),
    fillPath(
      'M-14 -40C-24 0 -22 44 -48 76C-6 62 18 10 18 -38C14 -50 -10 -52 -14 -40Z',
      createSphereGradient(color),
    ),
    fillRoundedPath('M-14 -40C-10 -54 14 -54 18 -38L9 -41L2 -35L-5 -42Z', '#49A03E', 1.5),
    strokePath('M-8 -26Q-11 6 -17 30', fadeWhite(0.55), 3.5),
  ];
}

export function drawCelery(depth: number): Drawing {
  const leaf =
    'M0 0L-18 -10L-26 -26L-15 -25L-19 -42L-8 -37L0 -56L8 -37L19 -42L15 -25L26 -26L18 -10Z';
  const leaves = [
    { angle: -46, color: '#4C9E3A' },
    { angle: 44, color: '#4C9E3A' },
    { angle: -2, color: '#72BC48' },
  ];
  return [
    leaves.map(({ angle, color }) =>
      applyTransform({ y: -76, angle }, [
        applyTransform({ y: -18, scale: 0.9 }, fillRoundedPath(leaf, color, 3)),
        strokePath('M0 0V-22', '#A9D670', 7),
        strokePath('M0 -20V-52', '#A9D670', 2),
      ]),
    ),
    fillRectangle([-14, -84], [28, depth + 84], createCylinderGradient('#AED975'), 9),
    strokePath(`M-5 -76V${depth - 8}M5 -76V${depth - 8}`, '#86B952', 2),
  ];
}

export function drawLemongrass(depth: number): Drawing {
  return [
    fillPath('M-6 -50Q-8 -104 -26 -142Q2 -110 4 -50Z', '#6FA844'),
    fillPath('M-2 -50Q6 -104 22 -132Q12 -96 7 -50Z', '#5A9638'),
    fillRoundedPath(
      `M-4 -124L4 -130L9 ${depth}H-9Z`,
      createVerticalGradient('#8FBF55', '#D9E39A', '#F6F0C8'),
      1.5,
    ),
    strokePath('M-5 -60L5 -84M-6 -8L6 -36', '#8AAE52', 1.6),
  ];
}
