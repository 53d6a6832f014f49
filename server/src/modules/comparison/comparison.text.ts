import { arabicPlural, defineText, type Day } from '@owner-dashboard/shared';

export const comparisonText = defineText(
  (f) => ({
    noFairComparison: 'No fair comparison',
    level: 'Level',
    change: (percent: number) => `${f.percent(Math.abs(percent))} ${percent > 0 ? 'up' : 'down'}`,
    changeOn: (change: string, earlier: string) => `${change} on ${earlier}`,
    levelWith: (earlier: string) => `Level with ${earlier}`,
    lastWeekBy: (day: Day, cut: number) => `last ${f.date(day, 'dddd')} by ${f.time(cut)}`,
    weekdayBefore: (day: Day) => `the ${f.date(day, 'dddd')} before`,
    previous7: 'the previous 7 days',
    upTo: (days: string, cut: number) => `${days}, to ${f.time(cut)}`,
    receivedUpTo: (when: string) => `Sales received up to ${when}`,
    weekdayPattern: 'ddd',
    moreBranches: (count: number) => `${f.number(count)} other branches`,

    filesEnd: (names: string, when: string) => `Sales from ${names} have been received only up to ${when}.`,
    unfinishedImport: (names: string, days: string) =>
      `An import of sales from ${names} for ${days} has not finished.`,
    gap: (names: string, days: string) => `Sales from ${names} are missing for ${days}.`,
    noSuchDate: (month: string, date: string) => `${month} has no day ${date} to compare with.`,
    unequalMonths: (month: string, before: string) =>
      `${month} and ${before} do not have the same number of days.`,
    specialDays: (name: string, days: string) =>
      `${name} (${days}) does not fall on the same days in both weeks.`,
    recordsStart: (day: string) => `Your records start on ${day}, too late to compare.`,
    opened: (name: string, day: string) => `${name} was not trading then: its first sale was on ${day}.`,
    shut: (name: string, days: string) => `${name} was not trading on ${days}.`,
    fewerDays: (name: string, now: number, then: number) =>
      `${name} has traded on ${f.number(now)} days, against only ${f.number(then)} then.`,
    closed: (names: string, day: string) => `${names} closed on ${day}.`,
    severalShut: (names: string) => `${names} were not trading then.`,
    severalChanged: (names: string) => `${names} were not trading in both periods.`,
    noEarlierSales: (window: string) => `There were no takings on ${window}.`,
    refundsOutweigh: (window: string) => `Refunds were more than sales on ${window}.`,
  }),
  (f) => ({
    noFairComparison: 'لا توجد مقارنة عادلة',
    level: 'دون تغيّر',
    change: (percent) => `${percent > 0 ? 'ارتفاع' : 'انخفاض'} ${f.percent(Math.abs(percent))}`,
    changeOn: (change, earlier) => `${change} عن ${earlier}`,
    levelWith: (earlier) => `دون تغيّر عن ${earlier}`,
    lastWeekBy: (day, cut) => `يوم ${f.date(day, 'dddd')} الماضي حتى ${f.time(cut)}`,
    weekdayBefore: (day) => `يوم ${f.date(day, 'dddd')} الذي قبله`,
    previous7: 'الأيام السبعة السابقة',
    upTo: (days, cut) => `${days}، حتى ${f.time(cut)}`,
    receivedUpTo: (when) => `وصلت المبيعات حتى ${when}`,
    weekdayPattern: 'dddd',
    moreBranches: (count) =>
      arabicPlural(count, {
        one: 'فرع آخر',
        two: 'فرعين آخرين',
        few: `${f.number(count)} فروع أخرى`,
        many: `${f.number(count)} فرعًا آخر`,
        other: `${f.number(count)} فرع آخر`,
      }),

    filesEnd: (names, when) => `لم تصل مبيعات ${names} إلا حتى ${when}.`,
    unfinishedImport: (names, days) => `لم يكتمل استيراد مبيعات ${names} عن ${days}.`,
    gap: (names, days) => `مبيعات ${names} ناقصة عن ${days}.`,
    noSuchDate: (month, date) => `ليس في ${month} يوم ${date} للمقارنة به.`,
    unequalMonths: (month, before) => `عدد أيام ${month} يختلف عن عدد أيام ${before}.`,
    specialDays: (name, days) => `أيام ${name} (${days}) لا تتطابق في الأسبوعين.`,
    recordsStart: (day) => `تبدأ سجلاتك في ${day}، فلا تكفي للمقارنة.`,
    opened: (name, day) => `فرع ${name} لم يكن يعمل حينها: أول بيع له كان في ${day}.`,
    shut: (name, days) => `فرع ${name} لم يكن يعمل في ${days}.`,
    fewerDays: (name, now, then) =>
      `عدد أيام عمل فرع ${name} الآن ${f.number(now)}، مقابل ${f.number(then)} فقط حينها.`,
    closed: (names, day) => `أُغلق فرع ${names} في ${day}.`,
    severalShut: (names) => `لم يكن هناك بيع حينها في ${names}.`,
    severalChanged: (names) => `لم يستمر البيع في الفترتين معًا في ${names}.`,
    noEarlierSales: (window) => `لم تكن هناك مبيعات في ${window}.`,
    refundsOutweigh: (window) => `زادت المبالغ المستردة على المبيعات في ${window}.`,
  }),
);
