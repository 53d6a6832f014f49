import { toLatinDigits } from '@owner-dashboard/shared';

const SAME_LETTER: Readonly<Record<string, string>> = {
  ى: 'ي',
  ی: 'ي',
  ة: 'ه',
  ٱ: 'ا',
  ک: 'ك',
  گ: 'ق',
  ڤ: 'ف',
  پ: 'ب',
  '%': ' percent ',
  '٪': ' percent ',
  '&': ' and ',
};
const VARIANT_LETTER = new RegExp(`[${Object.keys(SAME_LETTER).join('')}]`, 'g');

const WORD = new RegExp(
  [
    String.raw`\d{4}[\-\/]\d\d?[\-\/]\d\d?|\d{4}-\d\d|\d\d?[\-\/.]\d\d?[\-\/.]\d{4}|\d\d?/\d\d?`,
    String.raw`\d+[a-z]*|[\p{sc=Arabic}&&\p{L}]+|[[\p{L}\p{N}]--[\p{sc=Arabic}\d]]+`,
    // Arithmetic and pictures of things can change a question. Faces, hands and hearts cannot.
    String.raw`[+<>=×÷≠$€£]|[\p{Extended_Pictographic}--[\u{1F600}-\u{1F64F}👍👋👌❤]]`,
  ].join('|'),
  'gv',
);

/** Text as the words that count: no case, accents, vowel marks, hamza seats, stretching or punctuation. */
export function wordsOf(text: string): string[] {
  const plain = toLatinDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}ـ]/gu, '')
    .replace(VARIANT_LETTER, (letter) => SAME_LETTER[letter] ?? letter)
    .replace(/['’`]s\b|['’`]/g, '')
    .replace(/(\p{L})\1{3,}|([اوي])\2{2}/gu, '$1$2');
  return plain.match(WORD) ?? [];
}

export const isArabic = (word: string): boolean => /\p{sc=Arabic}/u.test(word);

const PREFIXES: readonly [joined: string, leaves: string][] = [
  ['بال', 'ال'],
  ['فال', 'ال'],
  ['عال', 'ال'],
  ['لل', 'ال'],
  ['لل', 'الل'],
  ['ال', ''],
  ['بال', ''],
  ['فال', ''],
  ['عال', ''],
  ['لل', ''],
  ['ب', ''],
  ['ل', ''],
];

/** A word as written and, if it may begin with Arabic's "and", without that. */
export const withoutAnd = (word: string): string[] =>
  word.length > 2 && word.startsWith('و') ? [word, word.slice(1)] : [word];

/** What an Arabic word may be once its joined particles are taken off, the least changed first. */
export function stemsOf(word: string): string[] {
  if (!isArabic(word)) return [word];
  const whole = withoutAnd(word);
  const bare = whole.flatMap((form) =>
    PREFIXES.filter(([joined]) => form.startsWith(joined) && form.length >= joined.length + 2).map(
      ([joined, leaves]) => leaves + form.slice(joined.length),
    ),
  );
  const forms = [...whole, ...bare];
  const ours = forms
    .filter((form) => form.length > 4 && form.endsWith('نا'))
    .map((form) => form.slice(0, -2));
  return [...forms, ...ours, ...ours.map((form) => form.replace(/ت$/, 'ه'))];
}
