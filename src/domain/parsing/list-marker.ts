// \p{So} covers checkboxes, check marks, geometric shapes and emoji. Word exports its bullets as
// private use characters, \p{Co}.
const BULLETS = /^(?:(?:[-*+>•◦‣⁃·∙・→–—\p{So}\p{Co}]|\ufe0f|\u200d|\[[ xX]?\]|o\t)\s?)+/u;
// The lookahead tells the item number "1." from the amount "1.5".
const ITEM_NUMBER = /^(?:\d{1,2}\.?\)|\(\d{1,2}\)|\d{1,2}\.(?!\d)|\d\ufe0f?\u20e3|[①-⑳])\s?/;
// In an ingredient list these forms would be amounts: "1 - lime", "1<tab>lime".
const STEP_NUMBER = /^(?:step ?\d{1,2}(?: of \d+)?\b[\s.:)–—-]*|\d{1,2}(?:$|\t| ?[:–—-] (?!\d)))/i;

/** Returns `line` without its leading bullet, checkbox or item number. */
export function removeListMarker(line: string): string {
  return line.replace(BULLETS, '').replace(ITEM_NUMBER, '').replace(BULLETS, '');
}

/** Returns `line` without its list marker or its step number, such as "Step 1:". */
export function removeStepMarker(line: string): string {
  return removeListMarker(line).replace(STEP_NUMBER, '');
}
