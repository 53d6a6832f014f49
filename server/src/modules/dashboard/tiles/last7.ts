import { defineText } from '@owner-dashboard/shared';
import { branchRows, takingsHeadline } from './page-parts';
import { answerOn, sharesText } from './shares';
import { calendarNotes } from './takings';
import type { TileDefinition } from './tile';

const weekText = defineText(
  (f) => ({ title: 'Last 7 days', upTo: (cut: number) => `To ${f.time(cut)} today` }),
  (f) => ({ title: `آخر ${f.number(7)} أيام`, upTo: (cut) => `حتى ${f.time(cut)} اليوم` }),
);

export const last7Tile: TileDefinition = {
  followsPeriod: false,
  title: (format) => weekText(format).title,
  async answer(figures) {
    const { format, wording, now } = figures;
    const week = await figures.compare('last7');
    const { headline, value } = takingsHeadline(figures, week);
    const caption = wording.received(week.verdict) ?? weekText(format).upTo(now.minute);
    return answerOn(figures, week, { headline, value, caption }, () => ({
      rowsTitle: sharesText(format).byBranch,
      rows: branchRows(figures, week),
      notes: calendarNotes(figures, week),
    }));
  },
};
