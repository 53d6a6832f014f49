import type { ScopeKey } from '@owner-dashboard/shared';
import { ARTICLES, COMMON_NAME_WORDS, SAME_PLACES } from '../vocabulary/places';
import { isKnown } from './phrase-book';
import { isSlip } from './slips';
import { soundsAlike } from './sounds';
import { stemsOf, wordsOf } from './words';

/** Something of the company's own that a question can name. */
export type Named = { names: (string | null)[] } & (
  | { kind: 'branch'; scope: ScopeKey; brand: ScopeKey }
  | { kind: 'brand' | 'company'; scope: ScopeKey }
  | { kind: 'card'; id: string }
);

export interface NameMatch {
  length: number;
  /** Everything that the words fit equally well. */
  candidates: Named[];
  /** False when the words may as well mean something else: "karak" for Karak House, "Doha" for Doha Port. */
  sure: boolean;
}

/** One way of saying a name, whole or in part. */
interface Spelling {
  named: Named;
  words: string[];
  whole: boolean;
}

/** Every run of a name's words is a spelling, so a name as long as a paragraph is known by its start. */
const MOST_NAME_WORDS = 12;

const articles = new Set(wordsOf(ARTICLES));
const bare = (word: string): string => word.replace(/^ال(?=..)/, '');
const nameWords = (name: string): string[] =>
  wordsOf(name)
    .filter((word) => !articles.has(word))
    .map(bare);
const common = new Set(nameWords(COMMON_NAME_WORDS));
const samePlaces = SAME_PLACES.map((names) => names.map((name) => nameWords(name).join(' ')));

function spellingsOf(named: Named): Spelling[] {
  const given = named.names
    .flatMap((name) => (name ? nameWords(name).slice(0, MOST_NAME_WORDS).join(' ') : []))
    .filter(Boolean);
  const translated = samePlaces.filter((names) => names.some((name) => given.includes(name))).flat();
  return [...new Set([...given, ...translated])].flatMap((name) => {
    const words = name.split(' ');
    const runs = [...words.keys()].flatMap((from) =>
      words.slice(from).map((_, more) => words.slice(from, from + more + 1)),
    );
    const parts = named.kind === 'branch' || named.kind === 'brand' ? runs : [words];
    const spellings = parts.map((part) => ({ named, words: part, whole: part.length === words.length }));
    const joined = [words.join(''), `al${words.join('')}`];
    return [...spellings, ...joined.map((word) => ({ named, words: [word], whole: true }))];
  });
}

/** A word of a question, with what matching needs worked out once. */
interface Heard {
  word: string;
  stems: string[];
  known: boolean;
}

const [EXACT, NEAR, NO_FIT] = [0, 1, Infinity];

function fitOf({ stems, known }: Heard, meant: string, hasCompany: boolean): number {
  if (stems.includes(meant)) return EXACT;
  // An everyday word is taken for a name only beside the rest of that name.
  if (known && !hasCompany) return NO_FIT;
  return stems.some((stem) => isSlip(stem, meant) || soundsAlike(stem, meant)) ? NEAR : NO_FIT;
}

/** How many words from `at` the spelling takes up, and its rank: the lower, the better the fit. */
function attempt(
  { words, whole }: Spelling,
  heard: readonly Heard[],
  at: number,
): { length: number; rank: number } | null {
  let [next, fit, allKnown] = [at, EXACT, true];
  for (const meant of words) {
    while (articles.has(heard[next]?.word ?? '') && (next > at || /^[ae]l$/.test(heard[at]?.word ?? '')))
      next++;
    const word = heard[next++];
    fit = Math.max(fit, word ? fitOf(word, meant, words.length > 1) : NO_FIT);
    if (!word || fit === NO_FIT) return null;
    allKnown &&= word.known || /^\d/.test(word.word);
  }
  if (allKnown && !(whole && fit === EXACT)) return null;
  return { length: next - at, rank: fit * 2 + (whole ? 0 : 1) };
}

const isSure = ({ named, words, whole }: Spelling): boolean =>
  whole || (named.kind === 'branch' && words.some((word) => word.length > 2 && !common.has(word)));

/** A company's names, ready to be found in questions. */
export class NameBook {
  private readonly spellings: Spelling[];

  constructor(readonly named: readonly Named[]) {
    this.spellings = named.flatMap(spellingsOf);
  }

  /** Gives the longest name that starts at a place in these words. */
  finderIn(words: readonly string[]): (at: number) => NameMatch | null {
    const heard = words.map((word) => ({ word, stems: stemsOf(word), known: isKnown(word) }));
    return (at) => {
      const fits = this.spellings
        .flatMap((spelling) => {
          const fit = attempt(spelling, heard, at);
          return fit ? { ...fit, spelling } : [];
        })
        .sort((a, b) => b.length - a.length || a.rank - b.rank);
      const [best] = fits;
      if (!best) return null;
      const equals = fits.filter(({ length, rank }) => length === best.length && rank === best.rank);
      return {
        length: best.length,
        candidates: [...new Set(equals.map(({ spelling }) => spelling.named))],
        sure: equals.every(({ spelling }) => isSure(spelling)),
      };
    };
  }
}
