import type { IllustrationSpec } from '../library/illustration-spec';
import { lightenColor, mixColors, WHITE } from './graphics/color';
import { applyTransform } from './graphics/compositing';
import { getRadius, sliceProfile, traceSilhouette } from './graphics/profile';
import type { Random } from './graphics/random';
import type { Drawing } from './graphics/svg';
import type { Vessel, VesselContext } from './vessels/vessel';

export type MoundKind = 'whipped-cream' | 'ice-cream' | 'marshmallows' | 'crushed-ice' | 'slush';

/** A flat layer of foam or cream at the top of the liquid. */
interface Head {
  color: string;
  height: number;
}

/** A drink in its vessel: the measurements that all layers of an illustration share. */
export interface Serving {
  spec: IllustrationSpec;
  vessel: Vessel;
  random: Random;
  backgroundColor: string;
  /** The color of the uppermost liquid, under any head. */
  topColor: string;
  surfaceColor: string;
  surfaceY: number;
  surfaceRadius: number;
  /** The path data of the liquid's outline, surface included. */
  silhouette: string;
  head: Head | undefined;
  /** What is heaped above the surface. */
  moundKind: MoundKind | undefined;
}

/** A mound starts just under the rim, so that it rises out of the vessel. */
const MOUND_SURFACE_Y = 10;

function getMoundKind({ topping, ice, texture }: IllustrationSpec): MoundKind | undefined {
  if (topping === 'whipped-cream' || topping === 'ice-cream' || topping === 'marshmallows') {
    return topping;
  }
  if (topping !== undefined) {
    return undefined;
  }
  if (texture === 'frozen') {
    return 'slush';
  }
  return ice === 'crushed' ? 'crushed-ice' : undefined;
}

function getHead({ topping, toppingColor }: IllustrationSpec, topColor: string): Head | undefined {
  switch (topping) {
    case 'foam':
      return { color: toppingColor ?? mixColors('#FFFBF0', topColor, 0.12), height: 28 };
    case 'cream':
      return { color: toppingColor ?? '#FFF8EA', height: 42 };
    case 'crema':
      return { color: toppingColor ?? '#CB8F50', height: 16 };
    case 'latte-art':
      return { color: toppingColor ?? '#FFF6E4', height: 20 };
    default:
      return undefined;
  }
}

export function getBottomColor(spec: IllustrationSpec): string {
  return spec.colors.at(-1) ?? WHITE;
}

export function isTranslucent({ texture }: IllustrationSpec): boolean {
  return texture === 'clear' || texture === 'cloudy';
}

function getSurfaceY(spec: IllustrationSpec, { fillY, isOpaque }: Vessel): number {
  if (getMoundKind(spec) !== undefined) {
    return MOUND_SURFACE_Y;
  }
  // A decorated surface is raised, so that the front of a glass's rim does not cross its middle.
  const isDecorated = spec.topping !== undefined || spec.dusting !== undefined;
  return isDecorated && !isOpaque ? fillY * 0.45 : fillY;
}

export function createServing(
  spec: IllustrationSpec,
  vessel: Vessel,
  { random, backgroundColor }: VesselContext,
): Serving {
  const topColor = spec.colors[0] ?? WHITE;
  const head = getHead(spec, topColor);
  const moundKind = getMoundKind(spec);
  const surfaceY = getSurfaceY(spec, vessel) * random.getNumber(0.85, 1.1);
  return {
    spec,
    vessel,
    random,
    backgroundColor,
    topColor,
    surfaceColor: head?.color ?? lightenColor(topColor, vessel.isOpaque ? 0 : 0.2),
    surfaceY,
    surfaceRadius: getRadius(vessel.cavity, surfaceY),
    silhouette: traceSilhouette(sliceProfile(vessel.cavity, surfaceY, vessel.cavity.bottomY)),
    head,
    moundKind,
  };
}

/** Projects `drawing`, a top view in which the surface has radius 100, onto the surface. */
export function projectOntoSurface(
  { surfaceY, surfaceRadius, vessel }: Serving,
  drawing: Drawing,
): Drawing {
  const scale = surfaceRadius / 100;
  return applyTransform({ y: surfaceY, scale, scaleY: scale * vessel.cavity.tilt }, drawing);
}
