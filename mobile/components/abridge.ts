import { keepAmountsWhole } from './figures/amounts';

/** The characters that each kind of place keeps from each end. Any amount fits in the fewest. */
const ROOM = {
  headline: { start: 24, end: 24 },
  line: { start: 76, end: 24 },
  sentence: { start: 200, end: 160 },
};

/**
 * Leaves out the middle of text that holds a very long name, since a till may send 5,000 characters. A
 * limit on lines would cut off the figure that follows the name. No amount is cut in two.
 */
export function abridge(text: string, place: keyof typeof ROOM): string {
  const { start, end } = ROOM[place];
  if (text.length <= start + end) return text;
  const glyphs = [...keepAmountsWhole(text)];
  if (glyphs.length <= start + end) return text;
  const head = glyphs
    .slice(0, start)
    .join('')
    .replace(/ [^ ]*$/, '');
  const tail = glyphs
    .slice(-end)
    .join('')
    .replace(/^[^ ]* /, '');
  return `${head}… ${tail}`.replaceAll('\u00A0', ' ');
}
