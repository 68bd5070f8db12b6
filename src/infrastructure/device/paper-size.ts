/** In points. */
interface PaperSize {
  width: number;
  height: number;
}

const A4: PaperSize = { width: 595, height: 842 };

const LETTER: PaperSize = { width: 612, height: 792 };

const LETTER_REGION_PATTERN = /-(BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)\b/;

/** Returns the customary paper size in the region of a BCP 47 `locale`. */
export function getPaperSize(locale: string): PaperSize {
  return LETTER_REGION_PATTERN.test(locale) ? LETTER : A4;
}
