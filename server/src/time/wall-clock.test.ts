import fc from 'fast-check';
import { IANAZone } from 'luxon';
import { utcOffsetAt } from './wall-clock';

const CHANGES = [
  ['Europe/London', '2027-03-28T01:00Z'],
  ['Europe/London', '2027-10-31T01:00Z'],
  ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
  ['Asia/Beirut', '2027-03-27T22:00Z'],
  // Exactly at the end of a UTC day.
  ['Europe/Chisinau', '2015-03-29T00:00Z'],
];

test.each(CHANGES)('kept offsets are right in %s around %s', (zone, at) => {
  const change = Date.parse(at);
  expect(utcOffsetAt(change - 1, zone)).not.toBe(utcOffsetAt(change, zone));
  fc.assert(
    fc.property(fc.integer({ min: -2e8, max: 2e8 }), (shift) => {
      expect(utcOffsetAt(change + shift, zone)).toBe(IANAZone.create(zone).offset(change + shift));
    }),
    { seed: 7 },
  );
});
