import { hasContrast } from '../graphics/color';
import { spreadEvenly } from '../graphics/geometry';
import type { Drawing } from '../graphics/svg';
import { isSediment } from '../liquid/sediment';
import { isTranslucent, type Serving } from '../serving';
import {
  GARNISH_DESIGNS,
  type GarnishDesign,
  type RimDesign,
  type StalkDesign,
} from './garnish-designs';
import {
  createHeap,
  placeFloat,
  placeOnRim,
  placeSkewer,
  placeSprig,
  placeStalk,
} from './placement';
import { drawBombilla, drawLadle, drawPaperStraw, drawWideStraw } from './utensils';

type InteriorDesign = Exclude<GarnishDesign, RimDesign>;

interface GarnishLayers {
  /** Stalks, skewers and the straw, drawn behind any mound. */
  standing: Drawing;
  /** Garnishes on top of the drink and on the rim, drawn over the front of the vessel. */
  resting: Drawing;
}

const STRAW_COLORS = ['#E5484D', '#12897F', '#F5A623', '#EE6C9A', '#3B82D6'];
const LEFT_TO_RIGHT_ORDER: readonly InteriorDesign['kind'][] = ['sprig', 'float', 'piece', 'stalk'];
/** The offset of each kind when no other garnish is near it. */
const PREFERRED_OFFSETS = { sprig: -0.25, float: 0, piece: 0.8, stalk: 0.62 };
/** Keeps the spout, on the left, uncovered. */
const PITCHER_RIM_ANGLES = [10, 70, 120];

function getUtensils({ spec, vessel, random, backgroundColor }: Serving): StalkDesign[] {
  if (vessel.utensil !== undefined) {
    return [{ kind: 'stalk', draw: vessel.utensil === 'ladle' ? drawLadle : drawBombilla }];
  }
  if (!spec.effects.includes('straw')) {
    return [];
  }
  const color = random.pickItem(
    STRAW_COLORS.filter((strawColor) => hasContrast(strawColor, backgroundColor)),
  );
  const drawStraw = spec.inclusions.some(isSediment) ? drawWideStraw : drawPaperStraw;
  return [{ kind: 'stalk', draw: (depth) => drawStraw(depth, color) }];
}

/** Returns the position of each rim garnish. They are grouped on the left if the right is occupied. */
function getRimAngles(count: number, hasInteriorGarnish: boolean): number[] {
  if (count === 2 && hasInteriorGarnish) {
    return [186, 116];
  }
  return [180, 0, 110];
}

/** Returns the position of each design, from -1 at the left of the opening to 1 at the right. */
function getOffsets(designs: readonly InteriorDesign[], hasRimGarnish: boolean): number[] {
  const minOffset = hasRimGarnish ? -0.05 : -0.45;
  const offsets = designs.map(({ kind }) => Math.max(minOffset, PREFERRED_OFFSETS[kind]));
  const isCrowded = offsets.some(
    (offset, index) => offset - (offsets[index - 1] ?? -Infinity) < 0.45,
  );
  return isCrowded ? spreadEvenly(minOffset, 0.62, designs.length) : offsets;
}

export function arrangeGarnishes(serving: Serving): GarnishLayers {
  const { spec, vessel, moundKind } = serving;
  const designs = [
    ...spec.garnishes.map((garnish) => GARNISH_DESIGNS[garnish]),
    ...getUtensils(serving),
  ];
  // A skewer leans on the right of the rim, so it needs that position to be free of stalks.
  const canUseSkewer =
    moundKind === undefined && isTranslucent(spec) && designs.every(({ kind }) => kind !== 'stalk');
  const rimDesigns = designs.filter((design) => design.kind === 'rim');
  const interiorDesigns = designs
    .filter((design) => design.kind !== 'rim')
    .map((design) =>
      design.kind === 'piece' && !canUseSkewer && !design.isImmersed ? createHeap(design) : design,
    )
    .sort(
      (first, second) =>
        LEFT_TO_RIGHT_ORDER.indexOf(first.kind) - LEFT_TO_RIGHT_ORDER.indexOf(second.kind),
    );
  const offsets = getOffsets(interiorDesigns, rimDesigns.length > 0 && !vessel.hasSpout);
  const rimAngles = vessel.hasSpout
    ? PITCHER_RIM_ANGLES
    : getRimAngles(rimDesigns.length, interiorDesigns.length > 0);

  const standing: Drawing[] = [];
  const resting: Drawing[] = [];
  interiorDesigns.forEach((design, index) => {
    const offset = offsets[index] ?? 0;
    if (design.kind === 'stalk') {
      standing.unshift(placeStalk(serving, design, offset));
    } else if (design.kind === 'piece') {
      standing.push(placeSkewer(serving, design, offset));
    } else if (design.kind === 'sprig') {
      resting.push(placeSprig(serving, design, offset));
    } else {
      resting.push(placeFloat(serving, design, offset));
    }
  });
  const rim = rimDesigns.map((design, index) => placeOnRim(serving, design, rimAngles[index] ?? 0));
  return { standing, resting: [resting, rim] };
}
