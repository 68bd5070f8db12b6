import { darkenColor, fadeColor, lightenColor } from '../graphics/color';
import { addMirrorImage, applyTransform } from '../graphics/compositing';
import { spreadEvenly } from '../graphics/geometry';
import { createVerticalGradient } from '../graphics/gradients';
import { fillEllipse, fillPath, strokePath } from '../graphics/shapes';
import type { Drawing } from '../graphics/svg';

export const STEM_COLOR = '#4E9444';

/** Draws a leaf that points up from the origin, given the path data of its right half. */
function drawLeaf(halfOutline: string, color: string, veins: string): Drawing {
  const veinColor = fadeColor(lightenColor(color, 0.6), 0.7);
  return [
    addMirrorImage(strokePath(halfOutline, darkenColor(color, 0.42), 1.8)),
    applyTransform(
      { scale: -1, scaleY: 1 },
      fillPath(halfOutline, createVerticalGradient(lightenColor(color, 0.22), color)),
    ),
    fillPath(halfOutline, createVerticalGradient(color, darkenColor(color, 0.28))),
    addMirrorImage(strokePath(veins, veinColor, 1.2)),
    strokePath('M0 0V-66', veinColor, 2),
  ];
}

export function drawMintLeaf(shade = 0): Drawing {
  const halfOutline =
    'M0 0Q16 0 22 -12L21 -15Q27 -20 27 -27L24 -29Q28 -36 25 -43L21 -43Q22 -52 18 -57L14 -56Q13 -64 8 -67L6 -66Q4 -72 0 -75';
  return drawLeaf(
    halfOutline,
    darkenColor('#4DB653', shade),
    'M0 -10Q10 -14 17 -24M0 -25Q10 -30 16 -40M0 -41Q7 -45 10 -53',
  );
}

export function drawBasilLeaf(shade = 0): Drawing {
  return drawLeaf(
    'M0 0C36 -6 34 -52 0 -78',
    darkenColor('#49A532', shade),
    'M0 -12Q14 -20 18 -36M0 -32Q10 -40 11 -52',
  );
}

export function drawSageLeaf(shade = 0): Drawing {
  return drawLeaf(
    'M0 0C20 -16 22 -70 0 -88',
    darkenColor('#93B58E', shade),
    'M0 -16L9 -28M0 -30L11 -43M0 -45L9 -58',
  );
}

/** Draws a bunch of leaves whose stem ends at the origin. */
export function drawSprig(drawHerbLeaf: (shade: number) => Drawing): Drawing {
  const leaves = [
    { y: -34, angle: -30, scale: 0.92, shade: 0.3 },
    { y: -34, angle: 34, scale: 0.88, shade: 0.34 },
    { y: -14, angle: -76, scale: 0.92, shade: 0.12 },
    { y: -14, angle: 74, scale: 0.88, shade: 0.16 },
    { y: -40, angle: 2, scale: 0.95, shade: 0.05 },
    { y: -16, angle: -28, scale: 0.58, shade: 0 },
    { y: -16, angle: 32, scale: 0.54, shade: 0 },
  ];
  return [
    strokePath('M0 0V-44', STEM_COLOR, 5),
    leaves.map(({ shade, ...transform }) => applyTransform(transform, drawHerbLeaf(shade))),
  ];
}

/** Repeats `whorl` up a stem from `bottomY` to `topY`, smaller toward the tip. */
function repeatAlongStem(bottomY: number, topY: number, count: number, whorl: Drawing): Drawing {
  return spreadEvenly(topY, bottomY, count).map((y, index) =>
    applyTransform(
      { y, angle: index % 2 === 0 ? 6 : -6, scale: Math.min(1, 0.66 + index * 0.1) },
      whorl,
    ),
  );
}

export function drawRosemary(depth: number): Drawing {
  const drawNeedle = (angle: number, color: string): Drawing =>
    applyTransform({ angle }, fillPath('M0 0C-6 -12 -5 -30 0 -40C5 -30 6 -12 0 0Z', color));
  const whorl = [
    drawNeedle(-50, '#3F8452'),
    drawNeedle(48, '#2F6E46'),
    drawNeedle(-18, '#7DB580'),
    drawNeedle(22, '#58A066'),
  ];
  return [strokePath(`M0 -100V${depth}`, '#7A6A3C', 4.5), repeatAlongStem(4, -102, 8, whorl)];
}

export function drawThyme(depth: number): Drawing {
  const drawLeaflet = (angle: number, color: string): Drawing =>
    applyTransform({ angle }, fillEllipse([0, -10], [4.6, 9], color));
  const whorl = [drawLeaflet(-56, '#7DB35E'), drawLeaflet(52, '#4C8C46')];
  const branch = [
    strokePath('M0 0V-112', '#80683E', 2.6),
    repeatAlongStem(-30, -112, 6, whorl),
    fillEllipse([0, -119], [3.4, 7], '#8CC06A'),
  ];
  return [
    strokePath(`M0 0V${depth}`, '#80683E', 3),
    applyTransform({ angle: -24, scale: 0.82 }, branch),
    applyTransform({ angle: 23, scale: 0.74 }, branch),
    branch,
  ];
}

export function drawLavender(depth: number): Drawing {
  const drawBud = (angle: number, color: string): Drawing =>
    applyTransform({ angle }, fillEllipse([0, -9], [5.4, 9.5], color));
  const whorl = [drawBud(-54, '#8462CC'), drawBud(54, '#6546AE'), drawBud(0, '#AE92EA')];
  const spike = [strokePath('M0 0V-110', '#6F9A66', 3.4), repeatAlongStem(-52, -122, 6, whorl)];
  return [
    strokePath(`M0 0V${depth}`, '#6F9A66', 3.6),
    applyTransform({ angle: -21, scale: 0.84 }, spike),
    spike,
  ];
}
