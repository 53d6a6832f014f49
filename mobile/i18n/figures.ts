import { defineText } from '@owner-dashboard/shared';

export const figuresText = defineText(
  (format) => ({
    notLive: 'Not live',
    notLiveSince: (updated: string) => `Not live · updated ${updated}`,
    stars: (count: number) => `${format.number(count)} of 5 stars`,
    takings: 'Takings',
    allTakings: 'All takings',
    notCompared: 'Not compared',
    chart: (readings: string[]) => `Chart. ${readings.join('. ')}`,
    reading: (label: string, riyals: number) => `${label}: ${format.money(riyals)}`,
    against: (now: string, before: string) => `${now}, against ${before}`,
    showAll: (count: number) => `Show all ${format.number(count)}`,
  }),
  (format) => ({
    notLive: 'غير مباشر',
    notLiveSince: (updated) => `غير مباشر، آخر تحديث ${updated}`,
    stars: (count) => `${format.number(count)} من ${format.number(5)} نجوم`,
    takings: 'المبيعات',
    allTakings: 'إجمالي المبيعات',
    notCompared: 'خارج المقارنة',
    chart: (readings) => `رسم بياني. ${readings.join('. ')}`,
    reading: (label, riyals) => `${label}: ${format.money(riyals)}`,
    against: (now, before) => `${now}، مقابل ${before}`,
    showAll: (count) => `عرض الكل (${format.number(count)})`,
  }),
);
