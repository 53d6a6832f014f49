const ARABIC_INDIC = '٠١٢٣٤٥٦٧٨٩';
const PERSIAN = '۰۱۲۳۴۵۶۷۸۹';

/** Rewrites Arabic-Indic and Persian digits as 0–9 and leaves everything else alone. */
export function toLatinDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, (digit) =>
    String(Math.max(ARABIC_INDIC.indexOf(digit), PERSIAN.indexOf(digit))),
  );
}

/** Rewrites the digits of a formatted number, and the separators between them, in Arabic-Indic form. */
export function toArabicDigits(text: string): string {
  return text
    .replace(/(\d),(?=\d)/g, '$1٬')
    .replace(/(\d)\.(?=\d)/g, '$1٫')
    .replace(/%/g, '٪')
    .replace(/\d/g, (digit) => ARABIC_INDIC.charAt(Number(digit)));
}
