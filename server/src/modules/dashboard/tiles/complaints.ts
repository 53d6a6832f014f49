import { defineText, type DetailRow, type InboxItem } from '@owner-dashboard/shared';
import { comparisonText } from '@/modules/comparison/comparison.text';
import type { Window } from '@/modules/comparison/windows';
import type { Compared, Figures } from '@/modules/figures/figures';
import { COMPLAINT_STARS, countInScope, listInScope } from '@/modules/inbox/inbox-reads';
import { momentOf } from '@/time/wall-clock';
import { sharesText } from './shares';
import type { TileDefinition } from './tile';

const LISTED = 200;

const complaintsText = defineText(
  (f) => ({
    title: 'Complaints',
    noReviews: 'No reviews',
    ofReviews: (count: number) => `Of ${f.number(count)} ${count === 1 ? 'review' : 'reviews'}`,
    rows: 'Reviews of one or two stars',
    stars: (count: number) => `${f.number(count)} of ${f.number(5)} stars`,
    against: (count: number, window: string) => `Against ${f.number(count)} on ${window}.`,
    latest: `These are the latest ${f.number(LISTED)}. The inbox has them all.`,
  }),
  (f) => ({
    title: 'الشكاوى',
    noReviews: 'لا تقييمات',
    ofReviews: (count) => `عدد التقييمات ${f.number(count)}`,
    rows: 'تقييمات بنجمة أو نجمتين',
    stars: (count) => `${f.number(count)} من ${f.number(5)} نجوم`,
    against: (count, window) => `مقابل ${f.number(count)} في ${window}.`,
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
    caption: [item.review?.channel, when].filter(Boolean).join(' · '),
  };
}

/** The earlier window, when the same branches were trading in it and reviews were being collected. */
async function fairEarlier(figures: Figures, { windows, comparison }: Compared): Promise<Window | null> {
  const window = comparison.comparable ? windows.earlier : null;
  return window && (await countInScope(figures, { kind: 'review', window })) > 0 ? window : null;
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
      headline: count === null ? text.noReviews : format.number(count),
      caption: count === null ? sharesText(format).noneInPeriod : text.ofReviews(reviews),
      value: count,
      comparable: earlier !== null,
      async detail() {
        const items = await listInScope(figures, complaintsIn(current), LISTED);
        const against = earlier
          ? text.against(await countInScope(figures, complaintsIn(earlier)), wording.window(earlier))
          : comparisonText(format).noFairComparison;
        return {
          windowLabel: wording.window(current),
          rowsTitle: text.rows,
          rows: items.map((item) => reviewRow(figures, item)),
          notes: (count ?? 0) > LISTED ? [against, text.latest] : [against],
        };
      },
    };
  },
};
