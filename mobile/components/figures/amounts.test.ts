import { createFormat } from '@owner-dashboard/shared';
import fc from 'fast-check';
import { isAmount, keepAmountsWhole, widestAmount } from './amounts';

const LOCALES = [
  { language: 'en', arabicDigits: false },
  { language: 'ar', arabicDigits: false },
  { language: 'ar', arabicDigits: true },
];

test('every amount that can be written is known for one, alone or in a sentence', () => {
  const dirhams = fc.integer({ min: -1e13, max: 1e13 });
  fc.assert(
    fc.property(fc.constantFrom(...LOCALES), dirhams, (locale, value) => {
      const amount = createFormat(locale).money(value / 100);
      expect(isAmount(amount)).toBe(true);
      expect(isAmount(`Took ${amount}`)).toBe(false);
      expect(keepAmountsWhole(`Took ${amount}, then more.`)).toBe(
        `Took ${amount.replace(' ', '\u00A0')}, then more.`,
      );
      expect(widestAmount(`Took ${amount}.`)).toBe(widestAmount(amount));
    }),
    { seed: 1 },
  );
});

test('words need no room of their own, and the longest amount decides', () => {
  expect(widestAmount('Karak chai, 412 sold')).toBe(0);
  expect(widestAmount('QAR 1.00 of QAR 1,000.00')).toBe(widestAmount('QAR 1,000.00'));
});
