import type { ScopeKey } from '@owner-dashboard/shared';
import { has, without, type Mark } from './marks';
import type { Named, NameMatch } from './names';

export interface ScopeReading {
  /** Empty when the question names no scope. */
  options: ScopeKey[];
  /** Whether the owner has to pick or confirm one of the options. */
  unsure: boolean;
  cardId: string | undefined;
  rest: Mark[];
}

const scopesOf = (named: readonly Named[]): ScopeKey[] => [
  ...new Set(named.flatMap((each) => (each.kind === 'card' ? [] : each.scope))),
];

/** "Lusail branch" says which kind of name Lusail is; "best branch in Karak House" does not. */
function absorbKindWords(marks: readonly Mark[]): Mark[] {
  const kept = [...marks];
  for (const mark of marks) {
    const at = kept.indexOf(mark);
    if (!mark.name) continue;
    const { name } = mark;
    const ofKind = (word: Mark | undefined): Named[] =>
      name.candidates.filter(({ kind }) => kind === word?.kind);
    const beside = [at - 1, at + 1].find((place) => ofKind(kept[place]).length > 0);
    if (beside === undefined) continue;
    kept[at] = { ...mark, name: { ...name, candidates: ofKind(kept[beside]) } };
    kept.splice(beside, 1);
  }
  return kept;
}

/** Two names are one scope only as a branch and its own brand. */
function branchesOfBrand(a: NameMatch, b: NameMatch): Named[] {
  const within = (inner: NameMatch, outer: NameMatch): Named[] =>
    inner.candidates.filter(
      (each) => each.kind === 'branch' && scopesOf(outer.candidates).includes(each.brand),
    );
  return [...within(a, b), ...within(b, a)];
}

/** Takes the scope and any custom card out of a question. Null when it has two scopes. */
export function takeScope(all: readonly Mark[], context: ScopeKey): ScopeReading | null {
  const marks = absorbKindWords(all);
  const matches = marks.flatMap(({ name }) => name ?? []);
  const cards = matches.flatMap(({ candidates }) => candidates.filter((each) => each.kind === 'card'));
  const [first, second, ...more] = matches.filter(({ candidates }) => scopesOf(candidates).length > 0);
  if (
    more.length > 0 ||
    cards.length > 1 ||
    matches.some(
      (match) =>
        scopesOf(match.candidates).length > 0 && match.candidates.some(({ kind }) => kind === 'card'),
    )
  )
    return null;

  const rest = without(marks, 'name', 'everywhere', 'overall', 'there');
  const common = {
    cardId: cards[0]?.id,
    rest: cards.length > 0 ? [...rest, { kind: 'customCard' as const }] : rest,
  };
  if (!first) {
    if (has(marks, 'there') && context === 'all') return null;
    return { ...common, options: has(marks, 'everywhere', 'overall') ? ['all'] : [], unsure: false };
  }
  const places = marks.flatMap((mark, at) => (mark.name ? at : []));
  if (second && has(marks.slice(places[0], places.at(-1)), 'and', 'trend')) return null;
  const options = scopesOf(second ? branchesOfBrand(first, second) : first.candidates);
  if (options.length === 0) return null;
  if (
    has(marks, 'everywhere') &&
    (has(marks.slice(1), 'and') || options.some((key) => key.startsWith('branch')))
  )
    return null;
  return { ...common, options, unsure: options.length > 1 || !(first.sure || second) };
}
