import { defineText, toRiyals, type DetailRow, type Dirhams } from '@owner-dashboard/shared';
import type { Slice } from '@/modules/figures/breakdowns';
import type { Compared, Figures } from '@/modules/figures/figures';
import { costsText } from './costs.text';
import { amountRow, money, unrecordedRow } from './page-parts';
import { answerOn, named, shareOf, sharesText, totalOf } from './shares';
import { lastMonthSection } from './spending';
import type { TileDefinition } from './tile';

const NO_APP = 0;

export const platformsText = defineText(
  (f) => ({
    title: 'Delivery platforms',
    byPlatform: 'Commission by platform',
    ofAppSales: (percent: number) => `${f.percent(percent)} of app sales`,
    thisMonth: 'Commission this month',
    lacking: 'No commission this month',
    partly: 'Some app sales carry no commission',
    sales: (sales: string) => `Sales ${sales}`,
    net: (net: string) => `net ${net}`,
    noApp: 'No app named',
  }),
  (f) => ({
    title: 'منصات التوصيل',
    byPlatform: 'العمولة حسب المنصة',
    ofAppSales: (percent) => `${f.percent(percent)} من مبيعات التطبيقات`,
    thisMonth: 'عمولات هذا الشهر',
    lacking: 'لا عمولات هذا الشهر',
    partly: 'بعض مبيعات التطبيقات بلا عمولة',
    sales: (sales) => `المبيعات ${sales}`,
    net: (net) => `الصافي ${net}`,
    noApp: 'دون تطبيق',
  }),
);

export interface Commission {
  apps: Slice[];
  /** By app. */
  fees: Slice[];
  /** Null when no sale carries any. */
  amount: Dirhams | null;
  /** Whether every sale through an app says what the app kept. */
  whole: boolean;
}

const feeOf = (fees: readonly Slice[], id: number): Slice | undefined => fees.find((fee) => fee.id === id);

export async function commissionIn({ breakdowns }: Figures, { windows }: Compared): Promise<Commission> {
  const apps = await breakdowns.by('deliveryApp', windows.current);
  // A till that writes a commission of 0 on every counter sale has said nothing about the platforms.
  const fees = (await breakdowns.by('commission', windows.current)).filter(
    ({ id, amount }) => id !== NO_APP || amount !== 0,
  );
  const whole = apps.every(({ id, records }) => feeOf(fees, id)?.records === records);
  return { apps, fees, amount: fees.length > 0 ? totalOf(fees) : null, whole };
}

async function platformRows(figures: Figures, month: Compared): Promise<DetailRow[]> {
  const { format } = figures;
  const text = platformsText(format);
  const { apps, fees, amount } = await commissionIn(figures, month);
  const rows = (await named(figures, apps)).map((app): DetailRow => {
    const fee = feeOf(fees, app.id);
    const sales = text.sales(money(format, app.amount));
    if (!fee) return { ...unrecordedRow(format, app.label), caption: sales };
    const rest = fee.records === app.records ? text.net(money(format, app.amount - fee.amount)) : text.partly;
    return { ...amountRow(format, app.label, fee.amount, amount ?? 0), caption: format.phrases(sales, rest) };
  });
  const unnamed = feeOf(fees, NO_APP);
  if (unnamed) rows.push(amountRow(format, text.noApp, unnamed.amount, amount ?? 0));
  return rows.length > 0 ? rows : [unrecordedRow(format, costsText(format).commission)];
}

export const deliveryPlatformsTile: TileDefinition = {
  followsPeriod: false,
  title: (format) => platformsText(format).title,
  async answer(figures) {
    const { format } = figures;
    const text = platformsText(format);
    const month = await figures.compare('month');
    const { apps, fees, amount, whole } = await commissionIn(figures, month);
    const rate = amount === null || feeOf(fees, NO_APP) ? null : shareOf(amount, totalOf(apps));
    const caption = rate === null ? text.thisMonth : text.ofAppSales(rate);
    const headline =
      amount === null
        ? { headline: sharesText(format).notRecorded, caption: text.lacking, value: null }
        : {
            headline: money(format, amount),
            caption: whole ? caption : text.partly,
            value: toRiyals(amount),
          };
    return answerOn(figures, month, headline, async () => ({
      rowsTitle: text.byPlatform,
      rows: await platformRows(figures, month),
      sections: [await lastMonthSection(figures, (last) => platformRows(figures, last))],
    }));
  },
};
