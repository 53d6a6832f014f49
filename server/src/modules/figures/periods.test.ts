import fc from 'fast-check';
import { monthPeriod, yearPeriod } from '@/modules/sales/parts';
import { monthOf, parseDay, rangeOf } from '@/time/calendar';
import { periodsOf } from './periods';

test('the periods of a window count each of its recorded days once, and no other day', () => {
  const days = rangeOf(parseDay('2026-01-01'), parseDay('2029-12-31'));
  const start = fc.oneof(
    fc.constantFrom(parseDay('2027-01-01'), parseDay('2028-01-01')),
    fc.constantFrom(...days.slice(365, 1000)),
  );
  const countsOnce = (from, length, recordedAfter) => {
    const to = from + length - 1;
    const { plus, minus } = periodsOf(from, to, to + recordedAfter);
    expect(new Set([...plus, ...minus]).size).toBe(plus.length + minus.length);
    const times = (day) =>
      [day, monthPeriod(monthOf(day)), yearPeriod(monthOf(day))].reduce(
        (sum, period) => sum + plus.includes(period) - minus.includes(period),
        0,
      );
    expect(
      days.filter((day) => day <= to + recordedAfter && times(day) !== Number(from <= day && day <= to)),
    ).toEqual([]);
  };
  fc.assert(fc.property(start, fc.nat(400), fc.constantFrom(-40, -1, 0, 1, 7, 30, 365), countsOnce), {
    seed: 7,
    numRuns: 600,
  });
});
