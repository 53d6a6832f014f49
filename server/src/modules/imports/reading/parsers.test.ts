import fc from 'fast-check';
import { isoDay } from '@/time/calendar';
import { SERIAL_EPOCH } from './cells';
import { parseStamp } from './dates';
import { parseNumber } from './numbers';

test.each([
  ['14/12/26 1:05\u202fPM', 785],
  ['Monday, December 14, 2026 at 12:05 am', 5],
  ['14-Dec-26 13:05:00', 785],
  ['١٤/١٢/٢٠٢٦ ٠١:٠٥ م', 785],
  [46370.5, 720],
])('%s is on 14 December', (cell, minute) => {
  const { day, time } = parseStamp(cell, 'dmy', SERIAL_EPOCH);
  expect([isoDay(day), time / 60_000]).toEqual(['2026-12-14', minute]);
});

test('an amount survives the way each locale writes it', () => {
  const marks = { 'en-US': 'point', 'en-IN': 'point', 'ar-QA': 'point', 'de-DE': 'comma', 'fr-FR': 'comma' };
  const property = fc.property(fc.integer(), fc.constantFrom(...Object.keys(marks)), (dirhams, locale) => {
    const text = (dirhams / 100).toLocaleString(locale, { style: 'currency', currency: 'QAR' });
    expect(parseNumber(text, marks[locale])).toBe(dirhams / 100);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test.each([
  ['2.0E+00', 'point', 2],
  ['-1,2455E+03', 'comma', -1245.5],
  ['5.5e-17', 'point', 5.5e-17],
  ['1.25E+03', 'point', null],
  ['1.25E+02', 'point', null],
  ['1.25E+00', 'point', 1.25],
  ['2.0E+00', 'comma', null],
])('%s with a decimal %s is %s', (cell, mark, value) => expect(parseNumber(cell, mark)).toBe(value));

test('any cell gives finite values or none', () => {
  const likely = fc.string({
    unit: fc.constantFrom(...'0112٣.,:/-+() TZEpm$', '2026', 'Dec'),
    maxLength: 20,
  });
  const cells = fc.oneof(
    likely,
    fc.string({ unit: 'binary' }),
    fc.double({ noNaN: true, noDefaultInfinity: true }),
  );
  const property = fc.property(cells, (cell) => {
    const values = [
      parseNumber(cell, 'comma') ?? 0,
      ...Object.values(parseStamp(cell, 'mdy', SERIAL_EPOCH) ?? {}),
    ];
    expect(values.every(Number.isFinite)).toBe(true);
  });
  fc.assert(property, { seed: 2, numRuns: 5000 });
});
