import fc from 'fast-check';
import { DateTime } from 'luxon';
import { ok } from '@test/client';
import { startCompany } from '@test/company';

const PERIODS = ['today', 'yesterday', 'last7', 'month', 'year'];
const BRANCHES = [
  ['A', 'Grill'],
  ['B', 'Grill'],
  ['C', 'Tea'],
];
// Month and year ends, 29 February, and days around London's clock changes.
const DAYS = [
  '2027-01-01',
  '2027-01-06',
  '2027-03-28',
  '2027-03-31',
  '2027-04-04',
  '2027-10-31',
  '2027-11-07',
  '2027-12-31',
  '2028-02-29',
  '2028-03-01',
  '2028-03-29',
];
const EDGES = [0, 239, 240, 779, 780, 781, 1439];

const minute = fc.oneof(fc.constantFrom(...EDGES), fc.nat(1439));
const record = fc.record({
  id: fc.nat(3),
  branch: fc.nat(2),
  back: fc.constantFrom({}, {}, { days: 7 }, { months: 1 }, { years: 1 }),
  days: fc.oneof({ weight: 3, arbitrary: fc.integer({ min: -1, max: 1 }) }, fc.integer({ min: -40, max: 3 })),
  minute,
  dirhams: fc.oneof(
    { weight: 5, arbitrary: fc.integer({ min: 1, max: 99_999 }) },
    fc.integer({ min: -9_999, max: 0 }),
  ),
  method: fc.constantFrom('Card', 'Cash', undefined),
  voided: fc.oneof({ weight: 5, arbitrary: fc.constant(false) }, fc.constant(true)),
});
const scenario = fc.record({
  day: fc.constantFrom(...DAYS),
  minute,
  steady: fc.subarray([0, 1, 2]),
  batches: fc.array(fc.array(record, { minLength: 10, maxLength: 60 }), { minLength: 1, maxLength: 3 }),
});

const atMinute = (day, minutes) => day.set({ hour: Math.floor(minutes / 60), minute: minutes % 60 });
const wall = (time) => time.toISO().slice(0, 16);
const dirhams = (riyals) => Math.round(riyals * 100);
const sum = (amounts) => amounts.reduce((a, b) => a + b, 0);

/** The windows as text on the wall clock, worked out apart from the server's own calendar code. */
function plainWindows(period, now) {
  const shift = { month: { months: 1 }, year: { years: 1 } }[period] ?? { days: 7 };
  const end = period === 'yesterday' ? now.minus({ days: 1 }).endOf('day') : now;
  const start =
    period === 'last7'
      ? now.minus({ days: 6 })
      : end.startOf(period === 'month' || period === 'year' ? period : 'day');
  const text = (from, to) => [`${from.toISODate()}T00:00`, `${to.toISODate()}T${wall(end).slice(11)}`];
  const matches = shift.days || end.minus(shift).day === end.day;
  return [text(start, end), matches ? text(start.minus(shift), end.minus(shift)) : null];
}

test.each(['Asia/Qatar', 'Europe/London'])(
  'rollups agree with a plain sum over raw sales in %s',
  async (zone) => {
    let compared = 0;
    const check = async ({ day, minute: cut, steady, batches }) => {
      const today = DateTime.fromISO(day, { zone });
      const now = atMinute(today, cut);
      const company = await startCompany({ now: now.toISO(), timeZone: zone });
      try {
        // Branches that sell every day keep many comparisons fair, so that the earlier side is tested too.
        const backdrop = steady.flatMap((branch) =>
          Array.from({ length: 740 }, (_, back) => ({
            id: 9,
            branch,
            back: {},
            days: -back,
            minute: 300,
            dirhams: 500,
          })),
        );
        const kept = new Map();
        for (const batch of [backdrop, ...batches]) {
          const sales = batch.map((each) => ({
            ...each,
            time: atMinute(today.minus(each.back).plus({ days: each.days }), each.minute),
          }));
          for (const sale of sales) {
            const key = [sale.branch, sale.time.toISODate(), sale.id, sale.dirhams < 0].join();
            if (!kept.get(key)?.voided) kept.set(key, { ...sale, wall: wall(sale.time) });
          }
          await company.sell(
            sales.map(({ id, branch, time, dirhams: amount, method, voided }) => ({
              id,
              voided,
              branch: BRANCHES[branch][0],
              brand: BRANCHES[branch][1],
              at: time.toISO(),
              total: amount / 100,
              payments: method && [{ method, amount: amount / 100 }],
            })),
          );
        }

        const { brands, branches } = await ok(company.phone.get('/company'));
        for (const { name, sellingToday, needsLook } of branches) {
          const [sold, soldThen] = plainWindows('today', now).map(([from, to]) =>
            [...kept.values()].some(
              (s) =>
                !s.voided &&
                s.dirhams > 0 &&
                BRANCHES[s.branch][0] === name &&
                from <= s.wall &&
                s.wall <= to,
            ),
          );
          expect({ sellingToday, needsLook }).toEqual({ sellingToday: sold, needsLook: soldThen && !sold });
        }
        const scopes = [
          ['all', () => true],
          ...brands.map(({ id, name }) => [`brand:${id}`, (sale) => BRANCHES[sale.branch][1] === name]),
          ...branches.map(({ id, name }) => [`branch:${id}`, (sale) => BRANCHES[sale.branch][0] === name]),
        ];
        for (const [scope, inScope] of scopes) {
          const plainSum = ([from, to], also = () => true) =>
            sum(
              [...kept.values()]
                .filter((s) => !s.voided && inScope(s) && from <= s.wall && s.wall <= to && also(s))
                .map((s) => s.dirhams),
            );
          for (const period of PERIODS) {
            const [current, earlier] = plainWindows(period, now);
            const { detail } = await company.tile('takings', period, scope);
            const { takings, compareTakings, comparable, changePercent } = detail.comparison;
            expect(dirhams(takings)).toBe(plainSum(current));
            expect(sum(detail.rows.map((row) => dirhams(row.value)))).toBe(plainSum(current));
            expect(detail.series.at(-1).value).toBe(takings);
            for (const { t, value } of detail.series.slice(0, -1)) {
              const end = t.includes(':') ? `${current[1].slice(0, 11)}${t.slice(0, 2)}:59` : `${t}~`;
              expect(dirhams(value)).toBe(plainSum([current[0], end]));
            }
            for (const row of (await company.tile('payment', period, scope)).detail.rows ?? []) {
              expect(dirhams(row.value)).toBe(
                plainSum(current, (sale) => (sale.method ?? 'Not recorded') === row.label),
              );
            }
            if (!earlier) expect(detail.comparison.reason).toBe('no_matching_day');
            if (!comparable) continue;
            compared++;
            expect(dirhams(compareTakings)).toBe(plainSum(earlier));
            expect(detail.compareSeries.at(-1).value).toBe(compareTakings);
            expect(Math.abs(changePercent - (takings / compareTakings - 1) * 100)).toBeLessThan(0.050001);
          }
        }
      } finally {
        await company.stop();
      }
    };
    await fc.assert(fc.asyncProperty(scenario, check), { seed: 20270106, numRuns: 14, endOnFailure: true });
    expect(compared).toBeGreaterThan(80);
  },
);
