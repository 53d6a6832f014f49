import fc from 'fast-check';
import { advance, COLD_START, showsFigures, stageOf } from './gate';

const pairing = { companyKey: 'key' };
const session = { token: 'token' };
const at = (wall, steady = wall) => ({ wall, steady });
const run = (events, from = COLD_START) => events.reduce(advance, from);

const OPENING = [
  { type: 'passcode_checked', set: true },
  { type: 'storage_read', era: 0, pairing: null, session: null },
  { type: 'paired', era: 0, pairing },
  { type: 'prompt_opened' },
  { type: 'prompt_closed', era: 0, passed: true, at: at(0) },
  { type: 'otp_requested', era: 0 },
  { type: 'signed_in', era: 0, session },
];
const OPEN = run(OPENING);

test('the gate opens in order', () => {
  expect(OPENING.map((_, count) => stageOf(run(OPENING.slice(0, count + 1))))).toEqual([
    'starting',
    'connect',
    'unlock',
    'unlock',
    'pin',
    'otp',
    'figures',
  ]);
});

test('no step but the authenticator can be left out', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(OPENING), (events) => {
      const missing = OPENING.filter((event) => !events.includes(event) && event.type !== 'otp_requested');
      if (missing.length > 0) expect(showsFigures(run(events))).toBe(false);
    }),
    { seed: 4, numRuns: 1000 },
  );
});

test.each([
  ['a minute', at(60_000), 'figures'],
  ['over a minute', at(60_001), 'unlock'],
  ['an hour asleep, which the steady clock misses', at(3_600_000, 5_000), 'unlock'],
  ['an hour, with the clock set back to hide it', at(30_000, 3_600_000), 'unlock'],
  ['a moment, with the clock set back', at(-1, 500), 'unlock'],
  ['half a minute, with the clock set back a little', at(10_000, 30_000), 'unlock'],
])('back after %s', (_, back, stage) => {
  expect(
    stageOf(
      run(
        [
          { type: 'left', at: at(0) },
          { type: 'returned', at: back },
        ],
        OPEN,
      ),
    ),
  ).toBe(stage);
});

test('on return the cover stays until the passcode has been found again', () => {
  const back = run(
    [
      { type: 'left', at: at(0) },
      { type: 'returned', at: at(1) },
    ],
    OPEN,
  );
  expect(showsFigures(back)).toBe(false);
  expect(showsFigures(advance(back, { type: 'passcode_checked', set: true }))).toBe(true);
});

test('an old token’s expiry, or an old pairing’s revocation, ends nothing', () => {
  expect(advance(OPEN, { type: 'expired', era: 0, token: 'older' })).toBe(OPEN);
  expect(advance(OPEN, { type: 'unpaired', era: -1, farewell: 'revoked' })).toBe(OPEN);
});
