/** The rows of a breakdown that can be asked for by name. */
export const METHODS = ['cash', 'card', 'wallet'] as const;
export const ORDER_TYPES = ['dineIn', 'takeaway', 'driveThrough', 'delivery'] as const;
export const APPS = ['talabat', 'snoonu', 'rafeeq', 'deliveroo', 'careem', 'keeta'] as const;

/** What a question is about. A topic rule has to account for every one of these that a question holds. */
export type Subject =
  | (typeof METHODS | typeof ORDER_TYPES | typeof APPS)[number]
  | ('sales' | 'money' | 'sell' | 'trend' | 'share' | 'total' | 'monthSoFar')
  | ('status' | 'howMuch' | 'howMany' | 'which' | 'who' | 'when' | 'where' | 'latest')
  | ('best' | 'worst' | 'each' | 'busy' | 'open' | 'silent' | 'attention')
  | ('crowded' | 'more' | 'usual' | 'not' | 'till' | 'last')
  | ('branch' | 'brand' | 'item' | 'hour' | 'dayUnit' | 'monthUnit' | 'guests' | 'staff' | 'food' | 'orders')
  | ('payment' | 'pay' | 'orderType' | 'apps' | 'commission' | 'loyalty' | 'cost' | 'keep' | 'profit')
  | ('payroll' | 'reviews' | 'complaints' | 'inbox' | 'versus' | 'customCard')
  | ('day_close' | 'money_note' | 'alarm' | 'stock' | 'people');

type PeriodWord =
  | ('today' | 'yesterday' | 'last7' | 'thisMonth' | 'thisYear' | 'twelveMonths')
  | ('lastWeek' | 'lastMonth' | 'lastYear' | 'twoDaysAgo' | 'twoMonthsAgo' | 'weekAgo')
  | ('sameDayLastWeek' | 'dayBefore' | 'monthBefore' | 'now' | 'soFar' | 'ago' | 'from');

/** `everywhere` is the whole company; `overall` is too, unless a name is given; `there` points back at one. */
type ScopeWord = 'everywhere' | 'overall' | 'there';

/**
 * `filler` changes nothing. `refused` is for phrases whose words would each pass alone. `whatOrNot` is
 * Arabic's ما, which asks at the start of a question and negates after it.
 */
type Grammar = 'filler' | 'refused' | 'and' | 'yes' | 'whatOrNot';

/** These carry a number: Sunday is 0, January is 0. */
export type Counted = 'number' | 'ordinal' | 'year' | 'weekday' | 'monthName';

export type Concept = Subject | PeriodWord | ScopeWord | Grammar;

/**
 * Phrases are separated by commas. In a phrase, `a|b` is either word, a trailing `?` makes a word optional,
 * a trailing `~` stands for all of a verb's regular forms,
 * and a leading `=` stops an Arabic word from matching with an article or a preposition joined to it.
 */
type Phrases = string;

export interface Vocabulary {
  phrases?: Partial<Record<Concept, Phrases>>;
  /** Phrases that say several things at once. */
  compounds?: [Concept[], Phrases][];
  /** Each list's place is its value. */
  counted?: Partial<Record<Counted, Phrases[]>>;
  /** The only words whose misspellings are put right, since a slip from most words is another word. */
  forgiven?: string;
}
