import type { DetailRow, TilePage } from '@owner-dashboard/shared';
import { isClosedBy } from '@/modules/comparison/branch-facts';
import { comparisonText } from '@/modules/comparison/comparison.text';
import { needsALook } from '@/modules/comparison/trading';
import type { PeriodChoice } from '@/modules/comparison/windows';
import { tilePage } from '@/modules/dashboard/tiles.service';
import { sharesText } from '@/modules/dashboard/tiles/shares';
import type { Figures } from '@/modules/figures/figures';
import { has, read } from '../understanding/marks';
import { NameBook } from '../understanding/names';
import type { Query } from '../understanding/understand';
import { APPS, METHODS, ORDER_TYPES } from '../vocabulary/concepts';
import type { Topic } from '../vocabulary/topics';
import { answersText } from './answers.text';
import { inboxAnswer, REVIEWS_READ, reviewsAnswer } from './inbox-answers';
import { heading, rowLine, rowLines, runOn, verdictLines, type Answer } from './sentences';

const ROWS_READ = 12;
const RUNNERS_UP = 4;
const NO_NAMES = new NameBook([]);
/** Their rows are the answer, and no headline sums them up. */
const SPLITS: readonly Topic[] = ['payment', 'order_types'];
/** Their headline is a bare percentage, which the card's title explains and a voice does not. */
const SHARES: readonly Topic[] = ['food_cost', 'loyalty'];
const READ_OUT: readonly Topic[] = [
  'delivery_apps',
  'delivery_platforms',
  'brands',
  'needs_look',
  'branches_selling',
];

const rowsOf = (page: TilePage): DetailRow[] => page.detail.rows ?? [];

/** A card that leads with the chosen rows. The whole scope's chart and comparison would read as theirs, so they go. */
function rankCard(
  { wording }: Figures,
  page: TilePage,
  title: string,
  rows: DetailRow[],
  chosen: DetailRow[],
): TilePage {
  const { windowLabel, rowsTitle, notes } = page.detail;
  const [first] = chosen;
  const comparison = chosen.length === 1 ? first?.comparison : undefined;
  return {
    ...page,
    title,
    headline: wording.names(chosen.map(({ label }) => label)),
    caption: first?.display ?? '',
    value: first?.value ?? null,
    comparable: comparison?.comparable ?? false,
    changePercent: null,
    likeForLike: null,
    detail: { windowLabel, rowsTitle, rows, notes },
  };
}

/** The leading or trailing row with any that tie with it, or every row. */
function ranked(figures: Figures, page: TilePage, { topic, focus, period }: Query): Answer {
  const text = answersText(figures.format);
  const rank = focus === 'best' || focus === 'worst' ? focus : 'each';
  const rows = rank === 'worst' ? [...rowsOf(page)].reverse() : rowsOf(page);
  const title = topic === 'brands' ? text.lowestBrand : text.ranks[rank];
  const top = heading(figures, title, page.detail.windowLabel, period);
  if (rows.every(({ value }) => !value)) return { lines: [`${top}: ${text.noSales}`], cards: [page] };
  const chosen = rank === 'each' ? rows : rows.filter(({ value }) => value === rows[0]?.value);
  const whole = page.detail.comparison;
  const reason = whole?.reason === 'records_incomplete' || rank === 'each' ? whole : chosen[0]?.comparison;
  const [first, ...rest] = rowLines(figures, chosen, ROWS_READ);
  return {
    lines: [`${top}: ${first}`, ...rest, reason?.reasonText ?? ''],
    cards: [rank === 'each' ? page : rankCard(figures, page, title, rows, chosen)],
  };
}

/** What a tile's page says, after its heading. */
function tileLines(figures: Figures, page: TilePage, { topic, focus = '' }: Query): string[] {
  const text = answersText(figures.format);
  const rows = rowsOf(page);
  const { comparison, notes = [] } = page.detail;
  if (comparison && ['takings', 'month_so_far', 'last7', 'vs_previous7'].includes(topic)) {
    const like = page.likeForLike
      ? `${page.likeForLike.label.replace(' · ', text.comma)}: ${page.likeForLike.changeLabel}`
      : '';
    return [figures.format.money(comparison.takings), ...verdictLines(comparison), like];
  }
  // These answers compare nothing, but missing sales still leave their figures short.
  const explains = comparison?.reason === 'records_incomplete' || topic === 'brands';
  const { noFairComparison } = comparisonText(figures.format);
  const isShare =
    SHARES.includes(topic) && page.value !== null && page.headline === figures.format.percent(page.value);
  const lead = isShare ? sharesText(figures.format).ofTakings(page.value ?? 0) : page.headline;
  const summary = runOn(figures, lead, page.caption);
  const asked = [...METHODS, ...ORDER_TYPES, ...APPS].filter((kind) => focus.split(' ').includes(kind));
  const named = rows.filter(({ label }) =>
    has(read(label.replace(/^طلبات$/, 'talabat'), NO_NAMES).marks, ...asked),
  );
  const body = (): string[] => {
    if (topic === 'complaints') return [summary, ...rowLines(figures, rows, REVIEWS_READ)];
    if (page.value === null) return [summary];
    if (named.length > 0) return rowLines(figures, named, ROWS_READ);
    if (asked.length > 0) return [text.notAsked, ...rowLines(figures, rows, ROWS_READ)];
    if (SPLITS.includes(topic)) return rowLines(figures, rows, ROWS_READ);
    if (topic === 'top_seller')
      return [summary, ...rows.slice(1, 1 + RUNNERS_UP).map((row) => rowLine(figures, row))];
    return READ_OUT.includes(topic) ? [summary, ...rowLines(figures, rows, ROWS_READ)] : [summary];
  };
  return [
    ...body(),
    ...notes.filter((note) => !note.startsWith(noFairComparison)),
    (explains && comparison?.reasonText) || '',
  ];
}

/** Open branches with no sale that Needs a look leaves out, as they had none by this time last week either. */
async function unsoldLine(figures: Figures): Promise<string> {
  const { branches, windows } = await figures.compare('today');
  const names = branches
    .filter(
      (branch) =>
        !branch.current.soldByCut && !isClosedBy(branch, figures.now.day) && !needsALook(branch, windows),
    )
    .map(({ label }) => label);
  return names.length > 0 ? answersText(figures.format).notSold(figures.wording.names(names)) : '';
}

/** Answers an understood question from the same pages that Home opens. */
export async function answerTo(figures: Figures, query: Query, choice: PeriodChoice): Promise<Answer> {
  const { topic, focus, period } = query;
  if (topic === 'inbox') return inboxAnswer(figures, focus);
  if (topic === 'reviews') return reviewsAnswer(figures, choice, period);
  const page = await tilePage(figures, topic === 'custom' ? (focus ?? '') : topic, choice);
  if (focus && (topic === 'takings' || topic === 'brands')) return ranked(figures, page, query);

  const text = answersText(figures.format);
  const title = topic === 'vs_previous7' ? text.takings : page.title;
  const top =
    topic === 'month_by_month'
      ? heading(figures, title, text.twelveMonths)
      : heading(figures, title, page.detail.windowLabel, period);
  const [first, ...rest] = tileLines(figures, page, query);
  const lines = [`${top}: ${first ?? page.headline}`, ...rest];
  if (topic === 'needs_look') lines.push(await unsoldLine(figures));
  if (focus !== 'attention') return { lines, cards: [page] };
  const inbox = await inboxAnswer(figures);
  return { lines: [...lines, ...inbox.lines], cards: [page, ...inbox.cards] };
}
