import type { Day, Language, ScopeKey } from '@owner-dashboard/shared';
import { OWN_WINDOW } from '../vocabulary/topics';
import { has, read, without, type Mark } from './marks';
import type { NameBook } from './names';
import { takePeriod } from './periods';
import { takeScope } from './scopes';
import { topicOf, type Asked } from './topics';

export interface Query extends Asked {
  scope: ScopeKey;
  period: string;
}

/** What the conversation has settled, and the scopes of a question back that waits for its reply. */
export interface Context {
  query: Query;
  /** True until a question is understood, while the query is only what Home shows. */
  opening?: boolean;
  waiting?: { query: Query; options: ScopeKey[] } | undefined;
}

export type Outcome =
  { kind: 'answer'; query: Query } | { kind: 'ask'; query: Query; options: ScopeKey[] } | { kind: 'refuse' };

export interface Setting {
  names: NameBook;
  today: Day;
}

const REFUSE: Outcome = { kind: 'refuse' };

/** Which of a question back's options a reply picks: by name, by brand, by place in the list, or with a yes. */
function picked(all: readonly Mark[], options: ScopeKey[], names: NameBook): ScopeKey | undefined {
  const marks = without(all, 'branch', 'brand', 'and', 'from');
  const [mark] = marks;
  if (!mark || marks.length > 1) return undefined;
  if (mark.kind === 'yes') return options.length === 1 ? options[0] : undefined;
  if (mark.kind === 'ordinal' || mark.kind === 'number') return options[(mark.value ?? 0) - 1];
  const said = mark.name?.candidates.flatMap((each) => (each.kind === 'card' ? [] : each.scope)) ?? [];
  const inBrand = names.named.flatMap((each) =>
    each.kind === 'branch' && said.includes(each.brand) ? each.scope : [],
  );
  const fitting = options.filter((option) => said.includes(option) || inBrand.includes(option));
  return fitting.length === 1 ? fitting[0] : undefined;
}

function interpret(all: readonly Mark[], earlier: Query, today: Day, opening: boolean): Outcome {
  const marks = without(all, 'yes').filter(
    ({ kind }, at) => kind !== 'whatOrNot' || at > (all[0]?.kind === 'and' ? 1 : 0),
  );
  if (without(marks, 'and', 'from', 'which').length === 0) return REFUSE;
  const when = takePeriod(marks, earlier.period, today, opening);
  const where = when && takeScope(when.rest, earlier.scope);
  if (!when || !where) return REFUSE;
  // In "the best day yesterday", the word "day" only repeats the period.
  const rest = without(
    where.rest,
    'and',
    ...(when.period === 'today' || when.period === 'yesterday' ? ['dayUnit' as const] : []),
  );
  const asked = topicOf(rest, earlier);
  // Part of a brand's name beside "sold" is more likely something on its menu.
  if (!asked || (where.unsure && where.options.length === 1 && has(rest, 'sell'))) return REFUSE;

  let { topic } = asked;
  const summed =
    asked.focus === 'each' && has(marks, 'overall', 'total') && !has(rest, 'each', 'which', 'best');
  const focus = where.cardId ?? (summed ? undefined : asked.focus);
  const own = OWN_WINDOW[topic];
  if (when.period && !(own?.some((period) => period === when.period) ?? when.period !== 'twelveMonths'))
    return REFUSE;
  const recent = has(rest, 'latest') && has(rest, 'reviews', 'complaints') ? 'last7' : earlier.period;
  const period = own ? (own[0] === 'twelveMonths' ? 'year' : (own[0] ?? recent)) : (when.period ?? recent);
  if (topic === 'takings' && !focus) {
    if (has(rest, 'monthSoFar')) topic = 'month_so_far';
    if (has(rest, 'trend') && period === 'last7') topic = 'vs_previous7';
  }

  // Branches or brands are ranked across a scope that holds several.
  const ranks =
    topic === 'brands' || (topic === 'takings' && focus !== undefined) || has(rest, 'branch', 'who');
  const tooNarrow = (scope: ScopeKey): boolean =>
    ranks && (topic === 'brands' ? scope !== 'all' : scope.startsWith('branch'));
  const [named] = where.options;
  if (named && tooNarrow(named) && has(rest, 'best', 'worst')) return REFUSE;
  const query: Query =
    named && tooNarrow(named) && (topic === 'brands' || topic === 'takings')
      ? { topic: 'takings', scope: named, period }
      : { topic, focus, scope: named ?? (tooNarrow(earlier.scope) ? 'all' : earlier.scope), period };
  return where.unsure ? { kind: 'ask', query, options: where.options } : { kind: 'answer', query };
}

/** A question as a topic, a scope and a period. Unless every word is accounted for, it is refused. */
export function understand(
  text: string,
  { query, waiting, opening = false }: Context,
  { names, today }: Setting,
): Outcome & { language: Language | null } {
  const { marks, language } = read(text, names);
  const scope = waiting && picked(marks, waiting.options, names);
  if (scope) return { kind: 'answer', query: { ...waiting.query, scope }, language };
  const outcome = interpret(
    marks,
    waiting ? { ...waiting.query, scope: query.scope } : query,
    today,
    opening,
  );
  // A follow-up that leaves the question back unanswered has still not said which scope it means.
  const stillOpen =
    waiting &&
    outcome.kind === 'answer' &&
    marks[0]?.kind === 'and' &&
    !has(marks, 'name', 'everywhere', 'overall');
  return stillOpen
    ? { kind: 'ask', query: outcome.query, options: waiting.options, language }
    : { ...outcome, language };
}

/** The context that a question leaves behind. A refusal changes nothing. */
export function after(context: Context, outcome: Outcome): Context {
  if (outcome.kind === 'refuse') return context;
  return outcome.kind === 'answer' ? { query: outcome.query } : { query: context.query, waiting: outcome };
}
