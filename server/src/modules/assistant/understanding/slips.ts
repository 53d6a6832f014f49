import { distance } from 'fastest-levenshtein';

const sorted = (word: string): string => [...word].sort().join('');

function isSwap(typed: string, meant: string): boolean {
  const at = [...typed].findIndex((letter, index) => letter !== meant[index]);
  return typed.slice(at + 2) === meant.slice(at + 2) && sorted(typed) === sorted(meant);
}

/** Whether `typed` is a small slip for `meant`. The shorter the word, the less is forgiven. */
export function isSlip(typed: string, meant: string): boolean {
  if (typed[0] !== meant[0] || Math.abs(typed.length - meant.length) > 2 || /\d/.test(typed + meant))
    return false;
  const edits = distance(typed, meant);
  if (edits === 1) return meant.length >= (typed.length === meant.length ? 6 : 5);
  return edits === 2 && (meant.length >= 9 || isSwap(typed, meant));
}
