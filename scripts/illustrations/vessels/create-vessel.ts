import type { Glass } from '@domain/recipes/glass';

import { CERAMIC_SHAPES, createCeramicVessel } from './ceramics';
import { GLASS_SHAPES } from './glass-shapes';
import { createGlassVessel } from './glassware';
import { createCopperMug, createGourd, createJulepCup, createTikiMug } from './specialty-vessels';
import type { Vessel, VesselContext } from './vessel';

export function createVessel(glass: Glass, context: VesselContext): Vessel {
  switch (glass) {
    case 'Copper mug':
      return createCopperMug();
    case 'Julep cup':
      return createJulepCup();
    case 'Tiki mug':
      return createTikiMug(context);
    case 'Gourd':
      return createGourd();
    case 'Mug':
    case 'Espresso cup':
    case 'Coffee cup':
    case 'Teacup':
    case 'Tea bowl':
      return createCeramicVessel(CERAMIC_SHAPES[glass], context);
    default:
      return createGlassVessel(GLASS_SHAPES[glass], context);
  }
}
