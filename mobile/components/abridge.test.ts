import fc from 'fast-check';
import { abridge } from './abridge';

test('text that fits is left alone', () => {
  expect(abridge('Card 56.1%', 'headline')).toBe('Card 56.1%');
  expect(abridge('🍽'.repeat(48), 'headline')).toBe('🍽'.repeat(48));
});

test('a long name loses its middle, and the figure after it stays', () => {
  const name = 'The Grand Waterfront Terrace '.repeat(170);
  expect(abridge(`${name}56.1%`, 'headline')).toBe('The Grand Waterfront… Terrace 56.1%');
});

test.each(['−QAR 1,000,000,000.00', '١٬٢٥٠٫٥٠ ر.ق'])('%s is shown whole or not at all', (amount) => {
  const words = fc.string({ unit: fc.constantFrom('w', 'w', 'w', ' ', '🍽'), maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(words, words, (before, after) => {
      const shown = abridge(`${before} ${amount} ${after}`, 'headline');
      expect(shown.replace(amount, '')).toMatch(/^[w 🍽…]*$/u);
      expect([...shown].length).toBeLessThanOrEqual(50);
    }),
    { seed: 7, numRuns: 500 },
  );
});
