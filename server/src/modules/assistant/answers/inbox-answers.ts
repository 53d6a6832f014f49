import { INBOX_KINDS, type Tile, type TileDetail } from '@owner-dashboard/shared';
import type { PeriodChoice } from '@/modules/comparison/windows';
import { reviewRow } from '@/modules/dashboard/tiles/complaints';
import type { Figures } from '@/modules/figures/figures';
import { countInScope, listInScope } from '@/modules/inbox/inbox-reads';
import { momentOf } from '@/time/wall-clock';
import { answersText } from './answers.text';
import { heading, rowLine, type Answer } from './sentences';

export const REVIEWS_READ = 10;
const ITEMS_READ = 5;

function cardOf(id: string, title: string, headline: string, value: number, detail: TileDetail): Tile {
  return { id, type: 'inbox', order: 0, title, headline, caption: '', value, comparable: false, detail };
}

/** The open items, of every kind or of the kinds in `focus`. */
export async function inboxAnswer(figures: Figures, focus = ''): Promise<Answer> {
  const { format, wording, company } = figures;
  const text = answersText(format);
  const kinds = INBOX_KINDS.filter((kind) => focus.split(' ').includes(kind));
  const answer: Answer = { lines: [], cards: [] };
  for (const kind of kinds.length > 0 ? kinds : [undefined]) {
    const count = await countInScope(figures, { status: 'open', kind });
    const rows = (await listInScope(figures, { status: 'open', kind }, ITEMS_READ)).map((item) => {
      if (item.review) return reviewRow(figures, item);
      const when = wording.moment(momentOf(Date.parse(item.createdAt), company.timeZone));
      return { label: item.title, value: null, share: null, display: item.branchName ?? '', caption: when };
    });
    const title = kind ? text.kinds[kind] : text.inbox;
    const notes = count > ITEMS_READ ? [text.latest(ITEMS_READ)] : [];
    answer.lines.push(
      `${heading(figures, title, text.now)}: ${text.open(count)}`,
      ...rows.map((row) => rowLine(figures, row)),
      ...notes,
    );
    answer.cards.push(
      cardOf('inbox', title, text.open(count), count, { windowLabel: text.now, rows, notes }),
    );
  }
  return answer;
}

export async function reviewsAnswer(figures: Figures, choice: PeriodChoice, period: string): Promise<Answer> {
  const text = answersText(figures.format);
  const question = { kind: 'review', window: figures.windows(choice).current } as const;
  const count = await countInScope(figures, question);
  const rows = (await listInScope(figures, question, REVIEWS_READ)).map((item) => reviewRow(figures, item));
  const windowLabel = figures.wording.window(question.window);
  const headline = count === 0 ? text.noReviews : figures.format.number(count);
  const notes = count > REVIEWS_READ ? [text.latest(REVIEWS_READ)] : [];
  return {
    lines: [
      `${heading(figures, text.reviews, windowLabel, period)}: ${headline}`,
      ...rows.map((row) => rowLine(figures, row)),
      ...notes,
    ],
    cards: [cardOf('reviews', text.reviews, headline, count, { windowLabel, rows, notes })],
  };
}
