import type { Format, Language, Tile } from '@owner-dashboard/shared';
import { LRUCache } from 'lru-cache';
import type { Db } from '@/database/database';
import { formatFor } from '@/middleware/locale';
import { requireCompany } from '@/modules/company/company.repository';
import { loadDirectory, type Directory } from '@/modules/company/directory';
import { listCustomCards } from '@/modules/dashboard/tiles.repository';
import { Figures } from '@/modules/figures/figures';
import { select } from '@/modules/figures/scope';
import { cutAt } from '@/time/wall-clock';
import { answerTo } from './answers/answer';
import { answersText } from './answers/answers.text';
import { spoken } from './answers/sentences';
import { contextOf, type EarlierTurn } from './conversation';
import { NameBook, type Named } from './understanding/names';
import { choiceOf } from './understanding/periods';
import { understand, type Query } from './understanding/understand';

export interface Question {
  conversationId: string;
  text: string;
  lastTurns: EarlierTurn[];
  lang?: Language;
  scope: string;
  period: string;
}

export interface Reply {
  text: string;
  cards: Tile[];
  lang: Language;
  /** Null for a refusal or a question back. */
  query: Query | null;
  /** The query in a line, for Head Office. */
  summary: string | null;
}

/** Keyed by the names themselves, so a rename is seen at once. */
const nameBooks = new LRUCache<string, NameBook, Named[]>({
  max: 4,
  memoMethod: (_key, _stale, { context }) => new NameBook(context),
});

async function nameBookOf(db: Db, companyName: string, { brands, branches }: Directory): Promise<NameBook> {
  const named: Named[] = [
    {
      kind: 'company',
      scope: 'all',
      names: brands.some(({ name }) => name === companyName) ? [] : [companyName],
    },
    ...brands.map((row): Named => ({
      kind: 'brand',
      scope: `brand:${row.id}`,
      names: [row.name, row.name_ar],
    })),
    ...branches.map((row): Named => ({
      kind: 'branch',
      scope: `branch:${row.id}`,
      brand: `brand:${row.brand_id}`,
      names: [row.name, row.name_ar],
    })),
    ...(await listCustomCards(db)).map((card): Named => ({
      kind: 'card',
      id: card.id,
      names: [card.name, card.name_ar],
    })),
  ];
  return nameBooks.memo(JSON.stringify(named), { context: named });
}

/** `asked` is the request's own locale, which gives the digits and the last word on the language. */
export async function replyTo(db: Db, question: Question, instant: number, asked: Format): Promise<Reply> {
  const company = await requireCompany(db);
  const directory = await loadDirectory(db, 'en');
  const setting = {
    names: await nameBookOf(db, company.name, directory),
    today: cutAt(instant, company.timeZone).day,
  };
  const outcome = understand(question.text, contextOf(question, question.lastTurns, setting), setting);
  const lang = outcome.language ?? question.lang ?? asked.language;
  const format = formatFor({ language: lang, arabicDigits: asked.arabicDigits });
  const text = answersText(format);
  const saying = (sentence: string): Reply => ({
    text: sentence,
    cards: [],
    lang,
    query: null,
    summary: null,
  });
  if (outcome.kind === 'refuse') return saying(text.refusal);
  if (outcome.kind === 'ask') {
    const labelled = await loadDirectory(db, lang);
    const names = outcome.options.map((key) => select(key, labelled, format).scope.label);
    return saying(names.length > 1 ? text.which(names) : text.confirm(format.list(names)));
  }

  const { query } = outcome;
  const choice = choiceOf(query.period, setting.today);
  if (!choice) return saying(text.refusal);
  const figures = await Figures.open(db, { instant, scope: query.scope, format });
  // A day or month before the records begin is unknown, not zero.
  const { to } = figures.windows(choice).current;
  const recorded = [...figures.feeds.values()].some(({ firstSale }) => firstSale && firstSale.day <= to);
  if (typeof choice !== 'string' && !recorded) return saying(text.refusal);
  const { lines, cards } = await answerTo(figures, query, choice);
  const summary = [cards[0]?.title, figures.scope.label, cards[0]?.detail?.windowLabel].join(' · ');
  return { text: spoken(lines), cards, lang, query, summary };
}
