import {
  arabicPlural,
  defineText,
  type DetailRow,
  type Format,
  type InboxItem,
} from '@owner-dashboard/shared';
import { comparisonText } from '@/modules/comparison/comparison.text';
import type { Window } from '@/modules/comparison/windows';
import type { Compared, Figures } from '@/modules/figures/figures';
import { COMPLAINT_STARS, countInScope, listInScope } from '@/modules/inbox/inbox-reads';
import { momentOf } from '@/time/wall-clock';
import { sharesText } from './shares';
import type { TileDefinition } from './tile';

const LISTED = 200;

const counted = (f: Format, count: number, noun: string): string =>
  `${f.number(count)} ${noun}${count === 1 ? '' : 's'}`;

const complaintsText = defineText(
  (f) => ({
    title: 'Complaints',
    noReviews: 'No reviews',
    complaints: (count: number) => (count === 0 ? 'No complaints' : counted(f, count, 'complaint')),
    received: (reviews: number) => `${counted(f, reviews, 'review')} received`,
    rows: 'Reviews of one or two stars',
    stars: (count: number) => `${f.number(count)} of ${f.number(5)} stars`,
    earlier: (window: string, complaints: string, received: string) =>
      `The earlier period (${window}): ${complaints}, ${received}.`,
    noneEarlier: 'No reviews were received in the earlier period.',
    latest: `These are the latest ${f.number(LISTED)}. The inbox has them all.`,
  }),
  (f) => ({
    title: 'الشكاوى',
    noReviews: 'لا تقييمات',
    complaints: (count) =>
      count === 0
        ? 'لا شكاوى'
        : arabicPlural(count, {
            one: 'شكوى واحدة',
            two: 'شكويان',
            few: `${f.number(count)} شكاوى`,
            many: `${f.number(count)} شكوى`,
            other: `${f.number(count)} شكوى`,
          }),
    received: (reviews) => `عدد التقييمات الواردة ${f.number(reviews)}`,
    rows: 'تقييمات بنجمة أو نجمتين',
    stars: (count) => `${f.number(count)} من ${f.number(5)} نجوم`,
    earlier: (window, complaints, received) => `الفترة السابقة (${window}): ${complaints}، ${received}.`,
    noneEarlier: 'لم يصل أي تقييم في الفترة السابقة.',
    latest: `هذه أحدث ${f.number(LISTED)} شكوى، وكلها في الوارد.`,
  }),
);

const complaintsIn = (window: Window) => ({ kind: 'review', maxStars: COMPLAINT_STARS, window }) as const;

/** A review in full, as a row of a page. */
export function reviewRow({ format, wording, company }: Figures, item: InboxItem): DetailRow {
  const stars = item.review?.stars ?? 0;
  const when = wording.moment(momentOf(Date.parse(item.createdAt), company.timeZone));
  return {
    label: item.branchName ?? item.title,
    value: stars,
    share: null,
    display: complaintsText(format).stars(stars),
    text: item.review?.text || item.body || item.title,
    caption: format.phrases(item.review?.channel, when),
  };
}

/** The earlier window, when the same branches were trading in it and reviews were being collected. */
async function fairEarlier(figures: Figures, { windows, comparison }: Compared): Promise<Window | null> {
  const window = comparison.comparable ? windows.earlier : null;
  return window && (await countInScope(figures, { kind: 'review', window })) > 0 ? window : null;
}

async function earlierNote(
  figures: Figures,
  { comparison }: Compared,
  window: Window | null,
): Promise<string> {
  const { format, wording } = figures;
  const text = complaintsText(format);
  if (!window)
    return `${comparisonText(format).noFairComparison}. ${comparison.reasonText ?? text.noneEarlier}`;
  return text.earlier(
    wording.window(window),
    text.complaints(await countInScope(figures, complaintsIn(window))),
    text.received(await countInScope(figures, { kind: 'review', window })),
  );
}

export const complaintsTile: TileDefinition = {
  followsPeriod: true,
  title: (format) => complaintsText(format).title,
  async answer(figures, period) {
    const { format, wording } = figures;
    const text = complaintsText(format);
    const compared = await figures.compare(period);
    const { current } = compared.windows;
    const reviews = await countInScope(figures, { kind: 'review', window: current });
    const count = reviews > 0 ? await countInScope(figures, complaintsIn(current)) : null;
    const earlier = count === null ? null : await fairEarlier(figures, compared);
    return {
      headline: count === null ? text.noReviews : text.complaints(count),
      caption: count === null ? sharesText(format).noneInPeriod : text.received(reviews),
      value: count,
      comparable: earlier !== null,
      async detail() {
        const items = await listInScope(figures, complaintsIn(current), LISTED);
        const against = await earlierNote(figures, compared, earlier);
        return {
          windowLabel: wording.window(current),
          rowsTitle: text.rows,
          rows: items.map((item) => reviewRow(figures, item)),
          notes: count === null ? [] : [against, ...(count > LISTED ? [text.latest] : [])],
        };
      },
    };
  },
};
