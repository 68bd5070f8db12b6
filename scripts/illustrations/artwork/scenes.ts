import { CATEGORY_DRINKS } from '../category-drinks';
import { drawDrink, drawServing, createDrinkServing } from '../draw-drink';
import { createDrink } from '../drink';
import * as objects from './objects';
import { drawCherry } from '../garnishes/berries';
import { drawPaperStraw, drawPick } from '../garnishes/utensils';
import { drawOlive } from '../garnishes/vegetables';
import { darkenColor, fadeWhite, lightenColor, WHITE } from '../graphics/color';
import { addMirrorImage, applyClip, applyTransform } from '../graphics/compositing';
import { IMAGE_SIZE } from '../graphics/framing';
import { createVerticalGradient } from '../graphics/gradients';
import { traceSilhouette } from '../graphics/profile';
import { createRandom } from '../graphics/random';
import { fillCircle, fillEllipse, fillPath, fillRectangle, strokePath } from '../graphics/shapes';
import { createSvgDocument, type Drawing } from '../graphics/svg';
import { drawIceCube } from '../liquid/ice';
import { drawNoPattern } from '../vessels/glass-patterns';
import { GLASS_SHAPES } from '../vessels/glass-shapes';
import { createGlassVessel, type GlassShape } from '../vessels/glassware';
import { drawShadow } from '../vessels/lighting';
import type { Vessel } from '../vessels/vessel';

const VIEW_BOX = { left: -300, top: -300, width: 600, height: 600 };
const BOTTLE_SHAPE: GlassShape = {
  wall: 'M26 0V84C26 124 74 124 74 176V372Q74 390 58 392',
  fillY: 150,
  baseHeight: 18,
};

function createEmptyGlass(shape: GlassShape): Vessel {
  return createGlassVessel(shape, {
    random: createRandom('empty'),
    liquidColor: WHITE,
    backgroundColor: WHITE,
  });
}

function drawEmptyGlass(shape: GlassShape, contents: Drawing = []): Drawing {
  const { shadow, back, front } = createEmptyGlass(shape);
  return [shadow, back, contents, front];
}

function drawNoResults(): Drawing {
  const olive = applyTransform({ x: 12, y: 160, angle: -39 }, [
    drawPick(-262, 0),
    applyTransform({ y: -78, scale: 1.4 }, drawOlive()),
  ]);
  return [
    applyTransform({ x: -22, y: -172 }, drawEmptyGlass(GLASS_SHAPES.Martini, olive)),
    applyTransform({ x: 96, y: -14, angle: -34, scale: 0.96 }, objects.drawMagnifier()),
    applyTransform({ x: 96, y: -10 }, [
      strokePath('M-20 -20C-20 -46 22 -46 22 -20C22 -4 0 -4 0 12', WHITE, 11),
      fillCircle([0, 34], 7, WHITE),
    ]),
  ];
}

function drawNoRecipes(): Drawing {
  return [
    drawShadow([56, 176], 110),
    applyTransform({ x: 72, y: -2, angle: 7, scale: 1.14 }, objects.drawBlankCard()),
    applyTransform({ x: 142, y: 136, angle: 24 }, objects.drawPencil()),
    applyTransform({ x: -116, y: -72, scale: 0.76 }, drawDrink(CATEGORY_DRINKS.lemonade)),
  ];
}

function drawNoFavorites(): Drawing {
  const drink = createDrink('favorite', 'party', 'Coupe', {
    colors: ['#FF93AE', '#EE4474'],
    texture: 'clear',
    effects: ['bubbles'],
  });
  return [
    applyTransform({ x: -6, y: -128 }, drawDrink(drink)),
    applyTransform({ x: 128, y: -150, angle: 16 }, objects.drawStar()),
    objects.drawSparkle([-132, -200], 24, objects.GOLD),
    objects.drawSparkle([-190, 20], 17, WHITE),
    objects.drawSparkle([178, 44], 26, objects.GOLD),
    objects.drawSparkle([16, -226], 14, WHITE),
  ];
}

function drawNoCollections(): Drawing {
  return [
    applyTransform({ y: 132 }, objects.drawTray()),
    applyTransform({ y: -172, scale: 0.72 }, drawDrink(CATEGORY_DRINKS.mocktail)),
    applyTransform({ x: -132, y: -48, scale: 0.56 }, drawDrink(CATEGORY_DRINKS.healthy)),
    applyTransform(
      { x: 132, y: -48, scale: -0.56, scaleY: 0.56 },
      drawDrink(CATEGORY_DRINKS.smoothie),
    ),
  ];
}

function drawEmptyPantry(): Drawing {
  const label = [
    fillRectangle([-54, -44], [108, 88], '#FFFCF4', 12),
    strokePath('M-28 -12H28', '#12897F', 11),
    strokePath('M-18 16H18', '#C9D8D4', 9),
  ];
  return [
    applyTransform({ y: 122 }, objects.drawShelf()),
    applyTransform({ x: -112, y: -190, scale: 0.8 }, [
      fillRectangle([-20, -32], [40, 62], '#9C5F2E', 8),
      drawEmptyGlass(BOTTLE_SHAPE),
      applyTransform({ y: 268 }, label),
    ]),
    applyTransform({ x: 42, y: -88, scale: 0.63 }, [
      drawEmptyGlass(GLASS_SHAPES.Jar),
      fillRectangle([-102, -24], [204, 66], '#12897F', 16),
      applyTransform({ y: 200, scale: 1.27 }, label),
    ]),
    drawShadow([142, 130], 26),
    applyTransform({ x: 148, y: 98, angle: -10, scale: 0.86 }, objects.drawWholeLemon()),
  ];
}

function drawEmptyShoppingList(): Drawing {
  const list = applyTransform({ x: -4, y: -64, angle: -7, scale: 0.8 }, objects.drawBlankCard());
  return [
    drawShadow([-14, 186], 150, 0.1),
    applyTransform({ x: -6, y: 14 }, objects.drawBasket(list)),
    applyTransform({ x: 140, y: 172, angle: -8, scale: 0.84 }, objects.drawWholeLemon()),
  ];
}

function drawError(): Drawing {
  const color = '#7B3FA8';
  const glass = createEmptyGlass({ ...GLASS_SHAPES.Tumbler, patterns: [drawNoPattern] });
  const tippedPose = { x: 48, y: -22, angle: 86, scale: 0.84 };
  const puddle =
    'M20 66C60 46 110 58 150 62C220 64 258 90 226 112C206 126 216 146 160 156C110 164 90 150 40 160C-30 170 -90 150 -58 126C-36 110 -20 88 20 66Z';
  return [
    drawShadow([-104, 70], 124, 0.1),
    applyTransform({ y: 7 }, fillPath(puddle, darkenColor(color, 0.3))),
    applyTransform(tippedPose, glass.back),
    applyClip(
      'M-300 22Q-100 14 0 28Q56 36 70 62V90H-300Z',
      applyTransform(tippedPose, fillPath(traceSilhouette(glass.cavity), color)),
    ),
    fillPath(puddle, createVerticalGradient(color, color, lightenColor(color, 0.12))),
    applyTransform(tippedPose, glass.front),
    strokePath('M-28 134Q-6 144 24 140', fadeWhite(0.45), 6),
    fillEllipse([96, 188], [26, 9], color),
    applyTransform({ x: -118, y: 160, angle: -70, scale: 0.9 }, drawPaperStraw(130, '#12897F')),
    applyTransform({ x: 92, y: 106, angle: -10, scale: 0.8 }, drawIceCube(color)),
    applyTransform({ x: 176, y: 80, angle: 14, scale: 1.1 }, drawCherry()),
    strokePath('M84 -146L98 -184M122 -118L156 -144M138 -78L178 -84', WHITE, 10),
  ];
}

function drawCheers(): Drawing {
  const drink = createDrink('cheers', 'party', 'Flute', {
    colors: ['#FFE590', '#F7C244'],
    texture: 'clear',
    effects: ['bubbles'],
  });
  return [
    addMirrorImage([
      applyTransform(
        { x: 47, y: -150, angle: -14, scale: 0.86 },
        drawServing(createDrinkServing(drink)),
      ),
      strokePath('M36 -200L58 -232', objects.GOLD, 9),
      fillCircle([104, -204], 7, WHITE),
    ]),
    strokePath('M0 -206V-254', objects.GOLD, 9),
    objects.drawSparkle([-192, -96], 28, objects.GOLD),
    objects.drawSparkle([196, -60], 22, objects.GOLD),
    objects.drawSparkle([-210, 44], 14, WHITE),
    objects.drawSparkle([0, 128], 18, WHITE),
  ];
}

const SCENES = {
  'no-results': drawNoResults,
  'no-recipes': drawNoRecipes,
  'no-favorites': drawNoFavorites,
  'no-collections': drawNoCollections,
  'empty-pantry': drawEmptyPantry,
  'empty-shopping-list': drawEmptyShoppingList,
  error: drawError,
  cheers: drawCheers,
};

/** Returns each scene's SVG. The app shows a scene on a disk, so its corners are empty. */
export function createArtworkSvgs(): { name: string; svg: string }[] {
  return Object.entries(SCENES).map(([name, drawScene]) => ({
    name,
    svg: createSvgDocument(drawScene(), VIEW_BOX, IMAGE_SIZE),
  }));
}
