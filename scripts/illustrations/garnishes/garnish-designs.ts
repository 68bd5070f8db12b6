import * as berries from './berries';
import { drawCitrusTwist, drawCitrusWedge, drawCitrusWheel } from './citrus';
import * as herbs from './herbs';
import { drawAppleSlice, drawPeachFan, drawPearSlice } from './orchard-fruit';
import * as spices from './spices-and-sweets';
import * as tropicalFruit from './tropical-fruit';
import * as vegetables from './vegetables';
import type { Garnish } from '../../library/illustration-spec';
import type { Drawing } from '../graphics/svg';

/** Cut onto the rim or hung over it. The origin of `drawing` touches the rim. */
export interface RimDesign {
  kind: 'rim';
  drawing: Drawing;
}

/** Stands in the drink. `draw` puts the origin at the rim and the lower end at y = `depth`. */
export interface StalkDesign {
  kind: 'stalk';
  draw: (depth: number) => Drawing;
}

/** A bunch of leaves that is planted in the drink. */
export interface SprigDesign {
  kind: 'sprig';
  drawing: Drawing;
}

/** Rests on top of the drink, with the origin of `drawing` raised by `elevation`. */
export interface FloatDesign {
  kind: 'float';
  drawing: Drawing;
  elevation: number;
}

/** Small fruit that is heaped on a drink thick enough to carry it, and otherwise skewered. */
export interface PieceDesign {
  kind: 'piece';
  drawing: Drawing;
  radius: number;
  count: number;
  /** Whether the pieces are always skewered, and sit in the drink if it is clear. */
  isImmersed?: boolean;
}

export type GarnishDesign = RimDesign | StalkDesign | SprigDesign | FloatDesign | PieceDesign;

export const GARNISH_DESIGNS: Record<Garnish, GarnishDesign> = {
  'lemon-wheel': { kind: 'rim', drawing: drawCitrusWheel('lemon') },
  'lime-wheel': { kind: 'rim', drawing: drawCitrusWheel('lime') },
  'orange-wheel': { kind: 'rim', drawing: drawCitrusWheel('orange') },
  'grapefruit-wheel': { kind: 'rim', drawing: drawCitrusWheel('grapefruit') },
  'lemon-wedge': { kind: 'rim', drawing: drawCitrusWedge('lemon') },
  'lime-wedge': { kind: 'rim', drawing: drawCitrusWedge('lime') },
  'orange-wedge': { kind: 'rim', drawing: drawCitrusWedge('orange') },
  'grapefruit-wedge': { kind: 'rim', drawing: drawCitrusWedge('grapefruit') },
  'lemon-twist': { kind: 'rim', drawing: drawCitrusTwist('lemon') },
  'lime-twist': { kind: 'rim', drawing: drawCitrusTwist('lime') },
  'orange-twist': { kind: 'rim', drawing: drawCitrusTwist('orange') },
  'grapefruit-twist': { kind: 'rim', drawing: drawCitrusTwist('grapefruit') },
  pineapple: { kind: 'rim', drawing: tropicalFruit.drawPineappleWedge() },
  strawberry: { kind: 'rim', drawing: berries.drawStrawberry() },
  apple: { kind: 'rim', drawing: drawAppleSlice('#DA2F36') },
  'green-apple': { kind: 'rim', drawing: drawAppleSlice('#7DBE31') },
  pear: { kind: 'rim', drawing: drawPearSlice() },
  peach: { kind: 'rim', drawing: drawPeachFan() },
  mango: { kind: 'rim', drawing: tropicalFruit.drawMangoCheek() },
  banana: { kind: 'rim', drawing: tropicalFruit.drawBananaSlices() },
  kiwi: { kind: 'rim', drawing: tropicalFruit.drawKiwiSlice() },
  watermelon: { kind: 'rim', drawing: tropicalFruit.drawWatermelonWedge() },
  melon: { kind: 'rim', drawing: tropicalFruit.drawMelonWedge() },
  honeydew: { kind: 'rim', drawing: tropicalFruit.drawHoneydewWedge() },
  cucumber: { kind: 'rim', drawing: vegetables.drawCucumberSlice() },
  chili: { kind: 'rim', drawing: vegetables.drawChili('#E6261F') },
  'green-chili': { kind: 'rim', drawing: vegetables.drawChili('#58B030') },
  speculoos: { kind: 'rim', drawing: spices.drawSpeculoos() },
  'sandwich-cookie': { kind: 'rim', drawing: spices.drawSandwichCookie() },
  cherry: { kind: 'piece', drawing: berries.drawCherry(), radius: 25, count: 1 },
  olive: { kind: 'piece', drawing: vegetables.drawOlive(), radius: 20, count: 2, isImmersed: true },
  onion: { kind: 'piece', drawing: vegetables.drawOnion(), radius: 20, count: 2, isImmersed: true },
  raspberry: { kind: 'piece', drawing: berries.drawRaspberry(), radius: 22, count: 2 },
  blackberry: { kind: 'piece', drawing: berries.drawBlackberry(), radius: 23, count: 2 },
  blueberry: { kind: 'piece', drawing: berries.drawBlueberry(), radius: 17, count: 3 },
  cranberry: { kind: 'piece', drawing: berries.drawCranberry(), radius: 15.5, count: 3 },
  grape: { kind: 'piece', drawing: berries.drawGrape('#863A86'), radius: 21, count: 2 },
  'green-grape': { kind: 'piece', drawing: berries.drawGrape('#AFD453'), radius: 21, count: 2 },
  lychee: { kind: 'piece', drawing: berries.drawPeeledLychee(), radius: 25, count: 2 },
  ginger: { kind: 'piece', drawing: vegetables.drawGingerSlice(), radius: 20, count: 2 },
  mint: { kind: 'sprig', drawing: herbs.drawSprig(herbs.drawMintLeaf) },
  basil: { kind: 'sprig', drawing: herbs.drawSprig(herbs.drawBasilLeaf) },
  sage: { kind: 'sprig', drawing: herbs.drawSprig(herbs.drawSageLeaf) },
  'passion-fruit': { kind: 'float', drawing: tropicalFruit.drawPassionFruitHalf(), elevation: 10 },
  'star-anise': { kind: 'float', drawing: spices.drawStarAnise(), elevation: 8 },
  'coffee-beans': { kind: 'float', drawing: spices.drawCoffeeBeans(), elevation: 6 },
  celery: { kind: 'stalk', draw: vegetables.drawCelery },
  lemongrass: { kind: 'stalk', draw: vegetables.drawLemongrass },
  rosemary: { kind: 'stalk', draw: herbs.drawRosemary },
  thyme: { kind: 'stalk', draw: herbs.drawThyme },
  lavender: { kind: 'stalk', draw: herbs.drawLavender },
  'cinnamon-stick': { kind: 'stalk', draw: spices.drawCinnamonStick },
  ladyfinger: { kind: 'stalk', draw: spices.drawLadyfinger },
  'candy-cane': { kind: 'stalk', draw: spices.drawCandyCane },
};
