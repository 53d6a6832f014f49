import fc from 'fast-check';
import { arabicPlural, createFormat, percentOf, toDirhams, toLatinDigits, toRiyals, wallClockAt } from '.';

const english = createFormat({ language: 'en', arabicDigits: false });
const arabic = createFormat({ language: 'ar', arabicDigits: true });

test('every amount in range survives the wire and the screen to the dirham', () => {
  const survives = (dirhams) => {
    expect(toDirhams(JSON.parse(JSON.stringify(toRiyals(dirhams))))).toBe(dirhams);
    for (const format of [english, arabic]) {
      expect(Number(toLatinDigits(format.money(toRiyals(dirhams))).replace(/\D/g, ''))).toBe(
        Math.abs(dirhams),
      );
    }
  };
  fc.assert(fc.property(fc.integer({ min: -1e11, max: 1e11 }), survives), { seed: 1, numRuns: 2000 });
});

test('a fraction of a dirham is refused, not rounded', () => {
  expect([1.005, NaN, Infinity, 0.1 + 0.2, -0].map(toDirhams)).toEqual([null, null, null, 30, 0]);
});

test('percentages round halves away from zero and never give minus zero', () => {
  expect([percentOf(1, 2000), percentOf(-1, 2000), percentOf(-1, 2001), percentOf(1, 3)]).toEqual([
    0.1, -0.1, 0, 33.3,
  ]);
});

test('amounts, dates and plurals read as each language writes them', () => {
  const { day, minute } = wallClockAt('2027-01-05T21:30:00Z', 180);
  expect([
    english.money(12345.5),
    english.money(-32.5),
    english.dateRange(day - 5, day),
    english.time(minute),
  ]).toEqual(['QAR 12,345.50', '−QAR 32.50', '1–6 January', '00:30']);
  expect([arabic.money(12345.5), arabic.date(day)]).toEqual(['١٢٬٣٤٥٫٥٠ ر.ق', '٦ يناير']);
  const forms = { zero: 'zero', one: 'one', two: 'two', few: 'few', many: 'many', other: 'other' };
  for (let count = 0; count < 250; count++)
    expect(arabicPlural(count, forms)).toBe(new Intl.PluralRules('ar').select(count));
});
