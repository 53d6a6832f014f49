import { NEUTRAL, TOPIC_RULES, type Topic } from '../vocabulary/topics';
import { has, type Mark } from './marks';

export interface Asked {
  topic: Topic;
  /** `best`, `worst`, `each`, `attention`, a custom card's id, or the rows or kinds asked for by name. */
  focus?: string | undefined;
}

function byRule(kinds: readonly string[]): Asked | null {
  const rule = TOPIC_RULES.find(({ needs, allows = [] }) => {
    const accounted: string[] = [...needs.flat(), ...allows, ...NEUTRAL];
    return (
      needs.every((any) => any.some((kind) => kinds.includes(kind))) &&
      kinds.every((kind) => accounted.includes(kind))
    );
  });
  if (!rule) return null;
  const named = rule.needs[0]?.filter((kind) => kinds.includes(kind)).join(' ');
  return { topic: rule.topic, focus: rule.focus === 'named' ? named : rule.focus };
}

/** These are the takings over one period, so a follow-up is free to change it. */
const VIEWS_OF_TAKINGS: readonly Topic[] = ['month_so_far', 'last7', 'vs_previous7'];
const NOT_MONEY: readonly Topic[] = [
  'inbox',
  'reviews',
  'complaints',
  'needs_look',
  'branches_selling',
  'top_seller',
  'busiest_hour',
];
const MOST_LISTED = 5;

/** The topic that accounts for all that is left of a question, or null when none does. */
export function topicOf(marks: readonly Mark[], earlier: Asked): Asked | null {
  const isCount = ({ kind, value = 0 }: Mark): boolean =>
    kind === 'number' && value <= MOST_LISTED && has(marks, 'best');
  const kinds = marks.filter((mark) => !isCount(mark)).map(({ kind }) => kind);
  const only = (...allowed: string[]): boolean => kinds.every((kind) => allowed.includes(kind));
  if (only(...NEUTRAL)) {
    const afresh = has(marks, 'status', 'total') || VIEWS_OF_TAKINGS.includes(earlier.topic);
    return afresh || (has(marks, 'howMuch') && NOT_MONEY.includes(earlier.topic))
      ? { topic: 'takings' }
      : earlier;
  }
  if (only(...NEUTRAL, 'best', 'worst')) {
    if (earlier.topic === 'brands') kinds.push('brand');
    else if (earlier.topic === 'takings' && earlier.focus) kinds.push('branch');
  }
  const asked = byRule(kinds);
  // The list by branch shows best and worst takings, which are not the biggest rise or fall.
  if (asked?.focus === 'each' && has(marks, 'trend') && has(marks, 'best', 'worst')) return null;
  return asked?.focus === 'best' && marks.some(isCount) ? { ...asked, focus: 'each' } : asked;
}
