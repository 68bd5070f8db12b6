// \p{So} covers checkboxes, check marks, geometric shapes and emoji. Word exports its bullets as
// private use characters, \p{Co}.
const BULLETS = /^(?:(?:[-*+>•◦‣⁃·∙・→–—\p{So}\p{Co}]|\ufe0f|\u200d|\[[ xX]?\]|o\t)\s?)+/u;
// The lookahead tells the item number "1." from the amount "1.5".
const ITEM_NUMBER = /^(?:\d{1,2}\.?\)|\(\d{1,2}\)|\d{1,2}\.(?!\d)|\d\ufe0f?\u20e3|[①-⑳])\s?/;

/** Returns `line` without its leading bullet, checkbox or item number. */
export function removeListMarker(line: string): string {
  return line.replace(BULLETS, '').replace(ITEM_NUMBER, '').replace(BULLETS, '');
}
