import { createHash } from 'node:crypto';

/** An element that others reference by id: a gradient, clip path, mask or filter. */
export interface Definition {
  id: string;
  markup: string;
}

export type Paint = string | Definition;
export type Attributes = Record<string, number | string | Definition>;

/** SVG markup, or a nested list of it in back-to-front order. `false` entries are skipped. */
export type Drawing = string | false | readonly Drawing[];

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export function serializeDrawing(drawing: Drawing): string {
  if (drawing === false) {
    return '';
  }
  return typeof drawing === 'string' ? drawing : drawing.map(serializeDrawing).join('');
}

/** Returns the element's markup, preceded by the definitions that its attributes reference. */
export function createElement(
  tagName: string,
  attributes: Attributes,
  children: Drawing = '',
): string {
  const definitions = Object.values(attributes)
    .filter((value) => typeof value === 'object')
    .map(({ markup }) => markup);
  const attributeList = Object.entries(attributes).map(
    ([name, value]) => ` ${name}="${typeof value === 'object' ? `url(#${value.id})` : value}"`,
  );
  return `${definitions.join('')}<${tagName}${attributeList.join('')}>${serializeDrawing(children)}</${tagName}>`;
}

/** The id is a hash of the content, so drawings combine without a shared id counter. */
export function createDefinition(
  tagName: string,
  attributes: Attributes,
  children: Drawing,
): Definition {
  const hash = createHash('sha256').update(createElement(tagName, attributes, children));
  const id = `${tagName}-${hash.digest('hex').slice(0, 12)}`;
  return { id, markup: createElement(tagName, { id, ...attributes }, children) };
}

export function createSvgDocument(drawing: Drawing, viewBox: Box, pixelWidth: number): string {
  return createElement(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      width: pixelWidth,
      height: Math.round((pixelWidth * viewBox.height) / viewBox.width),
      viewBox: `${viewBox.left} ${viewBox.top} ${viewBox.width} ${viewBox.height}`,
      'stroke-linecap': 'round',
      'stroke-linejoin': 'round',
    },
    drawing,
  );
}
