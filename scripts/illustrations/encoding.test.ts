import sharp from 'sharp';

import { ICON_SVGS } from './artwork/icons';
import { encodePng } from './encoding';

test.each([
  { name: 'icon', hasAlpha: false },
  { name: 'adaptive-foreground', hasAlpha: true },
] as const)('encodes $name at 1024 px with hasAlpha $hasAlpha', async ({ name, hasAlpha }) => {
  const png = await encodePng(ICON_SVGS[name]);

  expect(await sharp(png).metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha });
});
