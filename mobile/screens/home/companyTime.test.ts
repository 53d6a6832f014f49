import { createFormat } from '@owner-dashboard/shared';
import { isFromAnotherDay, partOfDay, stampLabel, windowDates } from './companyTime';

const QATAR = 180;
const format = createFormat({ language: 'en', arabicDigits: false });
const inQatar = (wall) => Date.parse(`${wall}+03:00`);

test.each([
  ['03:59', 'evening'],
  ['04:00', 'morning'],
  ['11:59', 'morning'],
  ['12:00', 'afternoon'],
  ['16:59', 'afternoon'],
  ['17:00', 'evening'],
])("%s on the company's clock is %s", (time, part) => {
  expect(partOfDay(inQatar(`2027-01-06T${time}`), QATAR)).toBe(part);
});

test("figures become another day's at the company's midnight", () => {
  const stamp = { asOf: '2027-01-05T11:02:00Z', utcOffset: QATAR };
  expect(isFromAnotherDay(stamp, inQatar('2027-01-05T23:59'))).toBe(false);
  expect(isFromAnotherDay(stamp, inQatar('2027-01-06T00:00'))).toBe(true);
  expect(stampLabel(format, stamp, false)).toBe('14:02');
  expect(stampLabel(format, stamp, true)).toBe('5 January 14:02');
});

test('a window is named by its dates', () => {
  expect(windowDates(format, { from: '2027-01-05T00:00', to: '2027-01-05T23:59' })).toBe('5 January');
  expect(windowDates(format, { from: '2026-12-31T00:00', to: '2027-01-06T00:00' })).toBe(
    '31 December – 6 January',
  );
});
