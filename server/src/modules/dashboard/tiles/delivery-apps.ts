import { defineText, toRiyals } from '@owner-dashboard/shared';
import { money } from './page-parts';
import { answerOn, named, nothingRecorded, splitRows, shareCaption, totalOf, withRest } from './shares';
import type { TileDefinition } from './tile';

const appsText = defineText(
  () => ({ title: 'Delivery apps', byApp: 'By app', lacking: 'Sales that name no app' }),
  () => ({ title: 'تطبيقات التوصيل', byApp: 'حسب التطبيق', lacking: 'مبيعات لا تذكر تطبيقًا' }),
);

export const deliveryAppsTile: TileDefinition = {
  followsPeriod: true,
  title: (format) => appsText(format).title,
  async answer(figures, period) {
    const { format } = figures;
    const text = appsText(format);
    const compared = await figures.compare(period);
    const { takings } = compared.verdict;
    const apps = await figures.breakdowns.by('deliveryApp', compared.windows.current);
    const total = totalOf(apps);
    const headline =
      apps.length > 0
        ? {
            headline: money(format, total),
            caption: shareCaption(format, total, takings),
            value: toRiyals(total),
          }
        : nothingRecorded(format, compared, text.lacking);
    return answerOn(figures, compared, headline, async () => {
      const rows = splitRows(format, withRest(format, await named(figures, apps), takings));
      return {
        rowsTitle: text.byApp,
        rows: rows.map((row, index) => (index < apps.length ? row : { ...row, caption: text.lacking })),
      };
    });
  },
};
