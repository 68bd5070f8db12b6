import type { GlazeName } from '../../library/illustration-spec';
import type { Profile } from '../graphics/profile';
import type { Random } from '../graphics/random';
import type { Drawing } from '../graphics/svg';

/** An empty vessel. The center of its rim is the origin. */
export interface Vessel {
  /** The inner wall. */
  cavity: Profile;
  /** The height of the drink's surface when nothing is heaped on it. */
  fillY: number;
  isOpaque: boolean;
  hasSpout: boolean;
  /** The size of garnishes and ice, which is smaller in a vessel that is drawn reduced. */
  contentScale: number;
  shadow: Drawing;
  /** Drawn behind the drink. */
  back: Drawing;
  /** Drawn over the drink. */
  front: Drawing;
  /** Stands in the drink in place of a straw. */
  utensil?: 'bombilla' | 'ladle';
}

export interface VesselContext {
  random: Random;
  /** Tints thick glass and the light that falls through it. */
  liquidColor: string;
  /** A glaze is chosen to contrast with this color. */
  backgroundColor: string;
  /** Overrides the random choice of a ceramic glaze. */
  glazeName?: GlazeName | undefined;
}
