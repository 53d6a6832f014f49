import { arabicPlural, defineText, type Day } from '@owner-dashboard/shared';
import { partsText } from './page-parts';

/** For the two tiles about who has sold today. */
export const todayText = defineText(
  (f) => ({
    branchesSelling: 'Branches selling',
    needsLook: 'Needs a look',
    someOf: (selling: number, open: number) => `${f.number(selling)} of ${f.number(open)}`,
    branches: (count: number) => `${f.number(count)} branches`,
    leads: (name: string) => `${name} leads`,
    noSalesYet: 'No sales yet today',
    notKnownYet: 'Not known yet',
    noRecords: partsText(f).noRecords,
    nothingUnusual: 'Nothing unusual',
    unchecked: (names: string) => `Not checked: ${names}`,
    noneSilent: 'No branch has gone quiet',
    noneLastWeek: 'No sales by now last week to check against',
    everyBranch: 'Every open branch',
    silentBranches: 'Sold by now last week, and not today',
    lastSale: (when: string) => `Last sale ${when}`,
    arrived: (when: string) => `arrived ${when}`,
    lastWeek: (day: Day, amount: string) => `${amount} by now last ${f.date(day, 'dddd')}`,
    notChecked: (names: string) => `Not checked, because today's sales have not all been received: ${names}.`,
  }),
  (f) => ({
    branchesSelling: 'فروع تبيع',
    needsLook: 'يحتاج متابعة',
    someOf: (selling, open) => `${f.number(selling)} من ${f.number(open)}`,
    branches: (count) =>
      arabicPlural(count, {
        one: 'فرع واحد',
        two: 'فرعان',
        few: `${f.number(count)} فروع`,
        many: `${f.number(count)} فرعًا`,
        other: `${f.number(count)} فرع`,
      }),
    leads: (name) => `${name} في الصدارة`,
    noSalesYet: 'لا مبيعات اليوم بعد',
    notKnownYet: 'غير معروف بعد',
    noRecords: partsText(f).noRecords,
    nothingUnusual: 'لا شيء غير معتاد',
    unchecked: (names) => `لم يشمل الفحص: ${names}`,
    noneSilent: 'لم يتوقف أي فرع عن البيع',
    noneLastWeek: 'لا مبيعات حتى هذا الوقت الأسبوع الماضي للمقارنة',
    everyBranch: 'كل الفروع المفتوحة',
    silentBranches: 'باعت حتى هذا الوقت الأسبوع الماضي، ولم تبع اليوم',
    lastSale: (when) => `آخر بيع ${when}`,
    arrived: (when) => `وصل ${when}`,
    lastWeek: (day, amount) => `${amount} حتى هذا الوقت يوم ${f.date(day, 'dddd')} الماضي`,
    notChecked: (names) => `لم يشملها الفحص لأن مبيعات اليوم لم تصل كلها: ${names}.`,
  }),
);
