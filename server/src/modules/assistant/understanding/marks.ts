import type { Language } from '@owner-dashboard/shared';
import type { NameBook, NameMatch } from './names';
import { keysOf, phraseAt, type Meaning } from './phrase-book';
import { isArabic, wordsOf } from './words';

/** One meaningful piece of a question. */
export interface Mark {
  kind: Meaning['kind'] | 'name' | 'date' | 'unknown';
  value?: number;
  name?: NameMatch;
  /** A date in digits, as it was written. */
  digits?: string;
}

export interface Reading {
  marks: Mark[];
  /** Null when the script does not settle it, as with a Latin name alone. */
  language: Language | null;
}

function markOfDigits(word: string): Mark {
  if (/^(19|20)\d\d$/.test(word)) return { kind: 'year', value: Number(word) };
  if (/^\d\d?$/.test(word)) return { kind: 'number', value: Number(word) };
  if (/^\d\d?(st|nd|rd|th)$/.test(word)) return { kind: 'ordinal', value: parseInt(word) };
  return /^\d+[-/.]/.test(word) ? { kind: 'date', digits: word } : { kind: 'unknown' };
}

function languageOf(words: readonly string[], nameWords: readonly string[]): Language | null {
  const arabic = words.filter(isArabic).length;
  const latin = words.filter((word) => /^[a-z]/.test(word)).length;
  if (arabic === latin) return arabic === 0 && nameWords.some(isArabic) ? 'ar' : null;
  return arabic > latin ? 'ar' : 'en';
}

/** Turns every word of a question into a mark, longest phrase first, and drops the filler. */
export function read(text: string, names: NameBook): Reading {
  // Anywhere but at the start, these greetings are parts of a day.
  const words = wordsOf(text.replace(/^\s*(morning|afternoon|evening)\b(?=\s*[,.!]|\s+(what|how|any))/i, ''));
  const keys = keysOf(words);
  const nameAt = names.finderIn(words);
  const marks: Mark[] = [];
  const [plainWords, nameWords]: [string[], string[]] = [[], []];
  let lost = false;
  for (let at = 0; at < words.length;) {
    const word = words[at] ?? '';
    const phrase = phraseAt(keys, at);
    // One unknown word already decides the answer, so the costly search for names stops there.
    const found: NameMatch | null = lost ? null : nameAt(at);
    const name: NameMatch | null = found && found.length >= (phrase?.length ?? 0) ? found : null;
    const length = name?.length ?? phrase?.length ?? 1;
    // "On the 3rd" is a date, where a bare "3rd" may be a rank.
    if (/^on the \d\d?(st|nd|rd|th)$/.test(words.slice(Math.max(at - 2, 0), at + 1).join(' ')))
      marks.push({ kind: 'dayUnit' });
    if (name && word.startsWith('و')) marks.push({ kind: 'and' });
    marks.push(...(name ? [{ kind: 'name' as const, name }] : (phrase?.meanings ?? [markOfDigits(word)])));
    lost ||= marks.at(-1)?.kind === 'unknown';
    (name ? nameWords : plainWords).push(...words.slice(at, at + length));
    at += length;
  }
  return {
    marks: marks.filter(({ kind }) => kind !== 'filler'),
    language: languageOf(plainWords, nameWords),
  };
}

export const has = (marks: readonly Mark[], ...kinds: Mark['kind'][]): boolean =>
  marks.some(({ kind }) => kinds.includes(kind));

export const without = (marks: readonly Mark[], ...kinds: Mark['kind'][]): Mark[] =>
  marks.filter(({ kind }) => !kinds.includes(kind));
