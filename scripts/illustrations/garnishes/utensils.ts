import { drawGlossyBall } from './berries';
import { fadeColor, fadeWhite, SHADOW_COLOR, WHITE } from '../graphics/color';
import { applyClip, applyTransform } from '../graphics/compositing';
import { createCylinderGradient, createHorizontalGradient } from '../graphics/gradients';
import { fillEllipse, fillPath, strokePath } from '../graphics/shapes';
import type { Drawing } from '../graphics/svg';

const STRAW_TOP_Y = -104;
const STRIPE_PITCH = 32;

function traceStraw(depth: number, radius: number): string {
  return `M${-radius} ${STRAW_TOP_Y}H${radius}V${depth}H${-radius}Z`;
}

function drawStrawOpening(radius: number, color: string): Drawing {
  return [
    fillEllipse([0, STRAW_TOP_Y], [radius, radius * 0.4], color),
    fillEllipse([0, STRAW_TOP_Y], [radius - 2, radius * 0.24], fadeColor(SHADOW_COLOR, 0.4)),
  ];
}

export function drawPaperStraw(depth: number, color: string): Drawing {
  const outline = traceStraw(depth, 8);
  const stripes = Array.from(
    { length: Math.ceil((depth - STRAW_TOP_Y) / STRIPE_PITCH) },
    (_, index) =>
      fillPath(`M-9 ${STRAW_TOP_Y + 16 + index * STRIPE_PITCH}l18 -12v16l-18 12Z`, color),
  );
  return [
    fillPath(outline, WHITE),
    applyClip(outline, stripes),
    fillPath(
      outline,
      createHorizontalGradient(
        fadeWhite(0.2),
        fadeColor(SHADOW_COLOR, 0),
        fadeColor(SHADOW_COLOR, 0.2),
      ),
    ),
    drawStrawOpening(8, WHITE),
  ];
}

/** Draws a straw that is wide enough for tapioca pearls. */
export function drawWideStraw(depth: number, color: string): Drawing {
  return [
    fillPath(traceStraw(depth, 13), createCylinderGradient(color)),
    drawStrawOpening(13, color),
  ];
}

function drawSteelRod(pathData: string, width: number): Drawing {
  return [
    strokePath(pathData, '#8796A1', width),
    applyTransform({ x: -1 }, strokePath(pathData, '#D5DEE4', width * 0.62)),
    applyTransform({ x: -2 }, strokePath(pathData, WHITE, width * 0.2)),
  ];
}

export function drawBombilla(depth: number): Drawing {
  return [
    drawSteelRod(`M0 ${depth}V-92Q0 -112 14 -126L26 -138`, 12),
    strokePath('M-6 -52H6M-6 -62H6', '#DDB04E', 7),
    strokePath('M16 -128L28 -140', '#DDB04E', 13),
  ];
}

export function drawLadle(depth: number): Drawing {
  const bowlY = depth - 84;
  const bowl = [
    fillPath('M-88 0C-88 56 0 56 0 0Z', createCylinderGradient('#C5D0D7')),
    fillEllipse([-44, 0], [44, 11], '#E9EFF2'),
  ];
  return [
    drawSteelRod(`M0 ${bowlY}V-112C0 -150 44 -152 50 -124`, 16),
    applyTransform({ x: 4, y: bowlY, angle: -20 }, bowl),
  ];
}

/** Draws a cocktail pick from `topY` down to `bottomY`. */
export function drawPick(topY: number, bottomY: number): Drawing {
  return [
    strokePath(`M0 ${topY}V${bottomY}`, '#DDB565', 4.5),
    applyTransform({ y: topY }, drawGlossyBall(8, '#E8BC5A')),
  ];
}
