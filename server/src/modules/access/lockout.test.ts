import fc from 'fast-check';
import { MINUTE } from '@test/owners';
import { lockOf, NO_STRIKES, returnTry, spendTry } from './lockout';

const step = fc.oneof(
  fc.constantFrom('wrong', 'right PIN awaiting its code'),
  fc.integer({ min: 0, max: 90 * MINUTE }),
);

test('however tries and waits are mixed, a guesser gets five at a time and twenty in all', () => {
  const property = fc.property(fc.array(step, { maxLength: 150, size: 'max' }), (steps) => {
    let [strikes, now] = [NO_STRIKES, 1];
    const wrongAt = [];
    for (const next of steps) {
      if (typeof next === 'number') now += next;
      else if (lockOf(strikes, now)) continue;
      else if (next === 'wrong') {
        strikes = spendTry(strikes, now);
        wrongAt.push(now);
      } else {
        strikes = returnTry(spendTry(strikes, now));
        expect(lockOf(strikes, now)).toBeNull();
      }
    }
    expect(strikes.failures).toBe(wrongAt.length);
    expect(wrongAt.length).toBeLessThanOrEqual(20);
    for (const [index, minutes] of Object.entries({ 5: 15, 10: 30, 15: 60 })) {
      if (index in wrongAt)
        expect(wrongAt[index] - wrongAt[Number(index) - 1]).toBeGreaterThanOrEqual(minutes * MINUTE);
    }
  });
  fc.assert(property, { seed: 3101, numRuns: 200 });
});
