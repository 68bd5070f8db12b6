import type { Ingredient } from '@domain/ingredients/ingredient';
import { formatEquivalent } from '@domain/measurements/format-equivalent';
import { formatQuantity, type Quantity } from '@domain/measurements/format-quantity';
import {
  isVolumeUnit,
  MILLILITERS_PER_UNIT,
  type Unit,
  type UnitSystem,
  type VolumeUnit,
} from '@domain/measurements/unit';

/** Keeps a sum of thirds that exceeds an integer by a rounding error from counting one more. */
const COUNT_TOLERANCE = 1e-9;
const SLICES_PER_PIECE = 6;

/** Returns ml if either unit is metric, and the larger unit otherwise. */
function getCommonUnit(a: VolumeUnit, b: VolumeUnit): VolumeUnit {
  if ([a, b].some((unit) => unit === 'ml' || unit === 'cl')) {
    return 'ml';
  }
  return MILLILITERS_PER_UNIT[a] >= MILLILITERS_PER_UNIT[b] ? a : b;
}

/** Returns null if the units of `a` and `b` are not convertible. */
function sumQuantities(a: Quantity, b: Quantity): Quantity | null {
  if (a.unit === b.unit) {
    return { amount: a.amount + b.amount, unit: a.unit };
  }
  if (!isVolumeUnit(a.unit) || !isVolumeUnit(b.unit)) {
    return null;
  }
  const unit = getCommonUnit(a.unit, b.unit);
  const milliliters =
    a.amount * MILLILITERS_PER_UNIT[a.unit] + b.amount * MILLILITERS_PER_UNIT[b.unit];
  return { amount: milliliters / MILLILITERS_PER_UNIT[unit], unit };
}

/** Adds `addedQuantity` to the quantity that it is convertible to, or lists it beside the others. */
export function addQuantity(quantities: readonly Quantity[], addedQuantity: Quantity): Quantity[] {
  const sums = quantities.map((quantity) => sumQuantities(quantity, addedQuantity));
  if (sums.every((sum) => sum === null)) {
    // A count has no unit, so it reads well only in front: "6 + 1 slice".
    return addedQuantity.unit === 'piece'
      ? [addedQuantity, ...quantities]
      : [...quantities, addedQuantity];
  }
  return quantities.map((quantity, index) => sums[index] ?? quantity);
}

function roundUpAmount(amount: number): number {
  return Math.max(1, Math.ceil(amount - COUNT_TOLERANCE));
}

/** Counts and weights are stored unrounded, so that two half limes add up to one lime. */
function roundUpQuantity({ amount, unit }: Quantity): Quantity {
  const isBoughtWhole = unit === 'piece' || unit === 'slice' || unit === 'g';
  return { amount: isBoughtWhole ? roundUpAmount(amount) : amount, unit };
}

/** Returns text such as "90 ml" or "2 + 120 g", which is empty if there are no quantities. */
export function formatShoppingQuantities(
  quantities: readonly Quantity[],
  unitSystem: UnitSystem,
): string {
  return quantities
    .map((quantity) => formatQuantity(roundUpQuantity(quantity), unitSystem))
    .join(' + ');
}

/** Returns the number of whole pieces that supply `quantity`, or NaN for a volume. */
function convertToPieces({ amount, unit }: Quantity, gramsPerPiece: number): number {
  const amountsPerPiece: Partial<Record<Unit, number>> = {
    piece: 1,
    slice: SLICES_PER_PIECE,
    g: gramsPerPiece,
  };
  return amount / (amountsPerPiece[unit] ?? NaN);
}

/** Returns what to buy for `quantities`, such as "about 4 oranges", or null if that adds nothing. */
export function formatShoppingEquivalent(
  quantities: readonly Quantity[],
  unitSystem: UnitSystem,
  ingredient: Ingredient | undefined,
): string | null {
  const { gramsPerPiece, pieceNames } = ingredient ?? {};
  if (gramsPerPiece && pieceNames && quantities.some(({ unit }) => unit !== 'piece')) {
    const exactCount = quantities.reduce(
      (sum, quantity) => sum + convertToPieces(quantity, gramsPerPiece),
      0,
    );
    const count = roundUpAmount(exactCount);
    return Number.isNaN(count) ? null : `about ${count} ${pieceNames[count === 1 ? 0 : 1]}`;
  }
  const [quantity] = quantities;
  const equivalent =
    quantity && quantities.length === 1 ? formatEquivalent(quantity, unitSystem, ingredient) : null;
  return equivalent === null ? null : `about ${equivalent}`;
}
