/** An amount as `Format.money` writes it, in either language and either set of digits. */
const AMOUNT = /[−+]?(?:QAR [\d,.]*\d|[\d٠-٩][\d٠-٩,.٬٫]* ر\.ق)/g;

/** Upper bounds of the bundled bold face's glyph widths, in ems. Digits share one width. */
function glyphWidth(glyph: string): number {
  if (/[ ,.٬٫]/.test(glyph)) return 0.31;
  return /[A-Zق]/.test(glyph) ? 0.72 : 0.61;
}

/** The width of the widest amount in the text, in ems; zero when it has none. */
export function widestAmount(text: string): number {
  const widths = (text.match(AMOUNT) ?? []).map((amount) =>
    [...amount].reduce((width, glyph) => width + glyphWidth(glyph), 0),
  );
  return Math.max(0, ...widths);
}

export function isAmount(text: string): boolean {
  return text.match(AMOUNT)?.[0] === text;
}

/** Stops a line of a sentence from ending between an amount and its currency. */
export function keepAmountsWhole(text: string): string {
  return text.replace(AMOUNT, (amount) => amount.replace(' ', '\u00A0'));
}

/** Makes a long window's label or a verdict wrap before "to 14:02", not inside it. */
export function keepCutWhole(label: string): string {
  return label.replace(/ (?=\S+:\S+$)/, '\u00A0');
}
