import { isDeepStrictEqual } from 'node:util';
import { arabic } from '../vocabulary/arabic';
import type { Concept, Counted, Vocabulary } from '../vocabulary/concepts';
import { english } from '../vocabulary/english';
import { formsOf, withoutEnding } from './inflections';
import { isSlip } from './slips';
import { stemsOf, withoutAnd, wordsOf } from './words';

export interface Meaning {
  kind: Concept | Counted;
  value?: number;
}

interface Node {
  next: Map<string, Node>;
  meanings?: Meaning[];
}

const root: Node = { next: new Map() };
const knownWords = new Set<string>();
const clashes = new Set<string>();

function keyOf(written: string): string {
  const word = wordsOf(written.replace('=', '')).join('');
  knownWords.add(word);
  return written.startsWith('=') ? `=${word}` : word;
}

function childOf(node: Node, key: string): Node {
  const child = node.next.get(key) ?? { next: new Map() };
  node.next.set(key, child);
  return child;
}

function learn(phrases: string, meanings: Meaning[]): void {
  for (const phrase of phrases.split(',')) {
    let ends = [root];
    for (const slot of phrase.split(/\s+/).filter(Boolean)) {
      const keys = slot
        .replace('?', '')
        .split('|')
        .flatMap((word) => (word.endsWith('~') ? formsOf(word.slice(0, -1)) : word))
        .map(keyOf);
      const after = ends.flatMap((node) => keys.map((key) => childOf(node, key)));
      ends = slot.endsWith('?') ? [...ends, ...after] : after;
    }
    for (const end of ends.filter((node) => node !== root)) {
      if (end.meanings && !isDeepStrictEqual(end.meanings, meanings)) clashes.add(phrase.trim());
      end.meanings = meanings;
    }
  }
}

function learnAll({ phrases = {}, compounds = [], counted = {} }: Vocabulary): void {
  for (const [kind, list] of Object.entries(phrases)) learn(list, [{ kind: kind as Concept }]);
  for (const [kinds, list] of compounds)
    learn(
      list,
      kinds.map((kind) => ({ kind })),
    );
  for (const [kind, lists] of Object.entries(counted)) {
    lists.forEach((list, value) => learn(list, [{ kind: kind as Counted, value }]));
  }
}

const vocabularies = [...english, ...arabic];
vocabularies.forEach(learnAll);
if (clashes.size > 0) throw new Error(`These phrases have two meanings:\n${[...clashes].join('\n')}`);
const forgiven = wordsOf(vocabularies.map((each) => each.forgiven ?? '').join(' '));

export const isKnown = (word: string): boolean => stemsOf(word).some((stem) => knownWords.has(stem));

/** The known word that an unknown one is a form of or a slip for, or else the word itself. */
function respelled(word: string): string {
  if (isKnown(word)) return word;
  const stem = withoutEnding(word).find(isKnown);
  if (stem) return stem;
  const meant = forgiven.filter((each) => withoutAnd(word).some((typed) => isSlip(typed, each)));
  const [first = word] = meant;
  return meant.every((each) => each.includes(first)) ? first : word;
}

/** The ways in which each word may stand in a phrase, the likeliest first. */
export function keysOf(words: readonly string[]): string[][] {
  return words
    .map(respelled)
    .map((word) => [...withoutAnd(word).map((form) => `=${form}`), ...stemsOf(word)]);
}

export interface Phrase {
  length: number;
  meanings: Meaning[];
}

/** The longest phrase that starts at a word. */
export function phraseAt(keys: readonly string[][], at: number, node = root, length = 0): Phrase | null {
  let best = node.meanings ? { length, meanings: node.meanings } : null;
  const forms = keys[at + length] ?? [];
  // A phrase never runs on across a joined "and".
  const joined = length > 0 && forms[0]?.startsWith('=و');
  for (const key of joined ? forms.filter((form) => /^=?و/.test(form)) : forms) {
    const child = node.next.get(key);
    const found = child && phraseAt(keys, at, child, length + 1);
    if (found && found.length > (best?.length ?? 0)) best = found;
  }
  return best;
}
