import type { IllustrationSpec } from '../../library/illustration-spec';
import { BLACK, getLightness, lightenColor } from '../graphics/color';
import { applyClip, applyMask } from '../graphics/compositing';
import { traceFrontArc, traceFrontWall } from '../graphics/profile';
import { fillPath } from '../graphics/shapes';
import type { Drawing } from '../graphics/svg';
import type { Serving } from '../serving';
import { fillBand } from './liquid';

/** The opacity of an object that is seen through a pale liquid. A dark liquid hides more. */
const SUBMERGED_OPACITY: Record<IllustrationSpec['texture'], number> = {
  clear: 0.68,
  cloudy: 0.4,
  creamy: 0,
  speckled: 0,
  frozen: 0,
};

/** Fades the part of `drawing` under the surface, to no less than `minOpacity`. */
export function submergeDrawing(serving: Serving, drawing: Drawing, minOpacity = 0): Drawing {
  const {
    spec,
    vessel: { cavity, isOpaque },
    surfaceY,
    surfaceRadius,
    silhouette,
    head,
    topColor,
  } = serving;
  const submergedOpacity = SUBMERGED_OPACITY[spec.texture] * Math.sqrt(getLightness(topColor));
  const opacity = isOpaque ? 0 : Math.max(minOpacity, submergedOpacity);
  const waterline = `Q0 ${surfaceY + surfaceRadius * cavity.tilt * 0.6} ${-surfaceRadius} ${surfaceY}`;
  const cover = [
    applyClip(traceFrontWall(cavity, surfaceY - 1), [
      fillPath(silhouette, lightenColor(BLACK, opacity)),
      head !== undefined && fillBand(serving, surfaceY + head.height, BLACK),
    ]),
    fillPath(
      traceFrontArc(cavity, surfaceY) + waterline,
      lightenColor(BLACK, head ? 0 : opacity * 0.6),
    ),
  ];
  return applyMask(cover, drawing);
}
