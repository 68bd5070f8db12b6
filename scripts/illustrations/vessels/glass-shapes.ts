import type { Glass } from '@domain/recipes/glass';

import {
  drawDiamondCuts,
  drawFacets,
  drawNoPattern,
  drawRibs,
  drawScrewThreads,
} from './glass-patterns';
import type { GlassShape } from './glassware';

export const GLASS_SHAPES = {
  Rocks: {
    wall: 'M134 0L125 246Q125 258 116 260',
    fillY: 48,
    baseHeight: 38,
    patterns: [drawNoPattern, drawDiamondCuts, drawRibs],
    contentScale: 1.08,
  },
  Highball: {
    wall: 'M98 0L89 358Q89 370 80 372',
    fillY: 38,
    baseHeight: 32,
    patterns: [drawNoPattern, drawNoPattern, drawDiamondCuts, drawRibs],
  },
  Collins: {
    wall: 'M80 0L78 390Q78 402 70 404',
    fillY: 36,
    baseHeight: 30,
    patterns: [drawNoPattern, drawNoPattern, drawRibs],
    contentScale: 0.95,
  },
  Coupe: {
    wall: 'M152 0C156 84 92 130 14 142',
    fillY: 24,
    foot: { y: 336, radius: 88 },
    patterns: [drawNoPattern, drawNoPattern, drawRibs],
  },
  Martini: { wall: 'M166 0L13 186', fillY: 25, foot: { y: 376, radius: 90 } },
  'Nick and Nora': {
    wall: 'M110 0C118 96 84 166 14 184',
    fillY: 26,
    foot: { y: 372, radius: 78 },
    patterns: [drawNoPattern, drawNoPattern, drawRibs],
  },
  Margarita: {
    wall: 'M164 0C164 54 124 80 76 90C58 94 56 106 55 122C53 158 38 178 15 186',
    fillY: 22,
    foot: { y: 364, radius: 90 },
  },
  Flute: {
    wall: 'M54 0C68 100 70 226 13 292',
    fillY: 36,
    foot: { y: 450, radius: 66 },
    contentScale: 0.8,
  },
  'Wine glass': {
    wall: 'M96 0C108 44 124 90 122 136C119 202 72 240 14 252',
    fillY: 52,
    foot: { y: 392, radius: 84 },
    contentScale: 0.95,
  },
  Hurricane: {
    wall: 'M92 0C78 34 70 60 72 92C75 140 102 176 102 232C102 290 62 322 20 334',
    fillY: 30,
    foot: { y: 404, radius: 76 },
    contentScale: 0.92,
  },
  'Shot glass': {
    wall: 'M96 0C84 70 70 150 68 236Q68 252 58 254',
    fillY: 28,
    baseHeight: 56,
    patterns: [drawNoPattern, drawFacets],
  },
  Pint: {
    wall: 'M108 0L105 42C105 58 114 66 113 86C112 106 102 114 100 134L80 376Q79 388 70 390',
    fillY: 30,
    baseHeight: 22,
  },
  Tumbler: {
    wall: 'M116 0L92 318Q91 332 80 334',
    fillY: 34,
    baseHeight: 24,
    patterns: [drawNoPattern, drawNoPattern, drawFacets, drawRibs],
  },
  'Small glass': {
    wall: 'M116 0C116 80 104 170 88 236Q85 248 76 250',
    fillY: 34,
    baseHeight: 26,
    patterns: [drawNoPattern, drawFacets],
  },
  'Can glass': {
    wall: 'M90 0V14C90 32 105 36 105 60V308Q105 340 80 346',
    fillY: 32,
    baseHeight: 12,
  },
  Jar: {
    wall: 'M92 0V46C92 64 116 68 116 104V292Q116 326 88 332',
    fillY: 36,
    baseHeight: 14,
    patterns: [drawScrewThreads],
  },
  'Milkshake glass': {
    wall: 'M114 0C114 40 104 64 96 100C84 156 74 224 60 272Q53 298 26 306',
    fillY: 22,
    baseHeight: 14,
    foot: { y: 348, radius: 82 },
    patterns: [drawRibs, drawFacets],
    contentScale: 0.95,
  },
  'Irish coffee glass': {
    wall: 'M98 0C92 24 90 50 90 80V190C90 246 62 272 24 282',
    fillY: 24,
    baseHeight: 12,
    foot: { y: 350, radius: 80 },
    handle: 'M84 62C176 36 180 186 80 196',
  },
  'Glass mug': {
    wall: 'M116 0V212Q116 268 74 276',
    fillY: 34,
    baseHeight: 18,
    handle: 'M108 58C216 28 220 212 106 204',
    patterns: [drawNoPattern, drawNoPattern, drawRibs],
  },
  'Tea glass': {
    wall: 'M96 0C90 50 66 88 66 136C66 176 88 198 88 236C88 266 72 284 56 290',
    fillY: 34,
    baseHeight: 20,
    saucerRadius: 150,
    contentScale: 0.92,
  },
  Pitcher: {
    wall: 'M100 0C90 34 86 58 90 90C98 150 140 204 140 286C140 346 120 378 92 388',
    fillY: 66,
    baseHeight: 16,
    handle: 'M82 56C226 22 240 240 130 276',
    spout: 'M-99 -3Q-120 -12 -140 -12Q-104 22 -89 62',
    contentScale: 0.8,
  },
  'Punch bowl': {
    wall: 'M214 0C220 124 150 206 52 224',
    fillY: 42,
    baseHeight: 12,
    foot: { y: 272, radius: 112 },
    patterns: [drawNoPattern, drawFacets],
    contentScale: 0.8,
    utensil: 'ladle',
  },
} satisfies Partial<Record<Glass, GlassShape>>;
