import { PDF_MARGIN_POINTS } from '@domain/ports/pdf-renderer';
import { LIGHT_COLORS } from '@presentation/theme/colors';

const { background, border, primary, primaryContainer, text, textSecondary } = LIGHT_COLORS;

// Content that can cross a page break is laid out in blocks and floats, because WebKit can cut
// through a line of text inside a flex or grid container. All text is dark, so that it stays
// readable when a printer omits backgrounds. iOS loads no font file while printing.
export const RECIPE_CARD_STYLES = `
@page { margin: ${PDF_MARGIN_POINTS}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  padding: 0 1pt;
  color: ${text};
  font: 10.5pt/1.45 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
ol, ul { list-style: none; }
li, .facts, .serving-tip { break-inside: avoid; }
p { white-space: pre-wrap; unicode-bidi: plaintext; }

header { display: flex; align-items: center; gap: 26pt; }
.summary { flex: 1; min-width: 0; }
.cover { flex: none; width: 184pt; height: 184pt; border-radius: 18pt; object-fit: cover; }
.overline { color: ${textSecondary}; font-size: 11pt; }
.overline strong { color: ${primary}; }
h1 { margin-top: 3pt; font-size: 32pt; font-weight: 800; line-height: 1.1; letter-spacing: -0.02em; }
h1.long { font-size: 22pt; line-height: 1.15; }
.tags { margin-top: 8pt; }
.tags li {
  display: inline-block;
  margin: 4pt 4pt 0 0;
  padding: 2.5pt 9pt;
  border-radius: 10pt;
  background: ${primaryContainer};
  color: ${primary};
  font-size: 8.5pt;
  font-weight: 600;
}

.facts { display: flex; margin-top: 18pt; padding: 10pt 0; border: 0.75pt solid ${border}; border-radius: 12pt; }
.facts div { flex: 1; min-width: 0; padding: 0 8pt; text-align: center; }
.facts div + div { border-left: 0.75pt solid ${border}; }
.facts dt { color: ${textSecondary}; font-size: 8.5pt; }
.facts dd { font-size: 11pt; font-weight: 700; }

section { margin-top: 20pt; }
h2 {
  display: flex;
  align-items: center;
  gap: 8pt;
  padding-bottom: 5pt;
  color: ${textSecondary};
  font-size: 8.5pt;
  letter-spacing: 0.08em;
  text-transform: uppercase;
  break-inside: avoid;
  break-after: avoid;
}
h2::after { content: ''; flex: 1; border-top: 0.75pt solid ${border}; }
.columns { display: flow-root; }
.columns .ingredients { float: left; width: 41%; }
.columns .method { float: right; width: 54%; }

.ingredients { width: 60%; }
.ingredients li { display: flex; gap: 10pt; padding: 4.5pt 0; line-height: 1.3; }
.ingredients li + li { border-top: 0.75pt solid ${border}; }
.ingredient-name { flex: 1; min-width: 0; }
.amount { flex: none; max-width: 50%; text-align: right; font-variant-numeric: tabular-nums; }
.advice { color: ${textSecondary}; font-size: 9.5pt; }
small { display: block; color: ${textSecondary}; font-size: 8.5pt; }

.method li { position: relative; padding: 4.5pt 0 4.5pt 27pt; }
.step-number {
  position: absolute;
  top: 3pt;
  left: 0;
  width: 18pt;
  border-radius: 9pt;
  background: ${primaryContainer};
  color: ${primary};
  font-size: 9pt;
  font-weight: 700;
  line-height: 18pt;
  text-align: center;
  white-space: nowrap;
}
.serving-tip { margin-top: 10pt; padding: 10pt 12pt; border-radius: 12pt; background: ${background}; }
.serving-tip h3 { color: ${primary}; font-size: 10pt; }
`;
