import { fadeWhite } from '../graphics/color';
import { addMirrorImage, applyMask, applyTransform } from '../graphics/compositing';
import { traceEllipse } from '../graphics/geometry';
import { fillPath, strokePath } from '../graphics/shapes';
import type { Drawing } from '../graphics/svg';

export const GLASS_TILT = 0.19;

export const GLASS_FILL = fadeWhite(0.24);

export function drawGlassEdge(pathData: string): Drawing {
  return strokePath(pathData, fadeWhite(0.92), 3.2);
}

/** Draws a flat disk of glass: the foot of a stem, or a saucer. */
export function drawGlassDisk(y: number, radius: number): Drawing {
  const radiusY = radius * GLASS_TILT;
  const disk = traceEllipse([0, 0], [radius, radiusY]);
  const edge = `M${-radius} 0A${radius} ${radiusY + 6} 0 0 0 ${radius} 0A${radius} ${radiusY} 0 0 1 ${-radius} 0`;
  const reflection = `M${-radius * 0.72} 1Q${-radius * 0.6} ${radiusY * 0.55} ${-radius * 0.2} ${radiusY * 0.64}`;
  return applyTransform({ y }, [
    fillPath(disk, GLASS_FILL),
    fillPath(edge, fadeWhite(0.5)),
    drawGlassEdge(disk),
    strokePath(reflection, fadeWhite(0.6), 3),
  ]);
}

/** Draws a stem that flares from a bowl of `topRadius` at `topY` into the foot at `footY`. */
export function drawStem(topY: number, footY: number, topRadius: number): Drawing {
  const radius = topRadius * 0.46;
  const flare = Math.min(38, (footY - topY) / 2 - 1);
  const rightWall = `${topRadius} ${topY}Q${radius} ${topY + 8} ${radius} ${topY + flare}V${footY - flare}Q${radius} ${footY - 7} ${radius + 20} ${footY - 2}`;
  const rightHalf = `M0 ${topY + topRadius * GLASS_TILT}L${rightWall}Q${radius + 10} ${footY + 4} 0 ${footY + 4}Z`;
  return addMirrorImage([fillPath(rightHalf, fadeWhite(0.5)), drawGlassEdge(`M${rightWall}`)]);
}

/** Draws a glass rod along `pathData`, except where `bodySilhouette` covers it. */
export function drawGlassHandle(pathData: string, bodySilhouette: string): Drawing {
  const cover = [strokePath(pathData, '#606060', 17), fillPath(bodySilhouette, 'black')];
  return applyMask(cover, strokePath(pathData, fadeWhite(0.92), 23));
}
