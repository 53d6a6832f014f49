import fc from 'fast-check';
import { showsFigures, stageOf } from '../session/gate';
import { fakePhone } from '../test/fakePhone';
import { fakeServer } from '../test/fakeServer';
import { CODE, PIN, SERVER_URL } from '../test/fixtures';
import { confirmPairing, disconnect, signIn } from './access';
import { Gatekeeper } from './gatekeeper';

const DASHBOARD = { method: 'GET', path: '/dashboard' };
const LINK = { address: SERVER_URL, code: CODE };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function rest() {
  await jest.advanceTimersByTimeAsync(0);
  await jest.advanceTimersByTimeAsync(0);
}

/** A phone and a server, and beside them an account of the truth that is kept without asking the gate. */
function createWorld() {
  fakePhone.reset();
  fakeServer.reset();
  const replies = [];
  let stop;
  const world = {
    keeper: null,
    /** Whether a prompt has been passed since the app opened, or was last away too long. */
    unlocked: false,
    away: null,
    stop: () => stop?.(),

    restart() {
      stop?.();
      Object.assign(world, { keeper: new Gatekeeper(), unlocked: false, away: null });
      Object.assign(fakePhone, { appState: 'active', prompts: [] });
      // A closed app hears no replies.
      replies.length = 0;
      stop = world.keeper.start();
    },
    leave() {
      world.away ??= { ms: 0, clockSetBack: false };
      fakePhone.setAppState('background');
    },
    comeBack() {
      if (world.away?.ms > 60_000 || world.away?.clockSetBack) world.unlocked = false;
      world.away = null;
      fakePhone.setAppState('active');
    },
    wait(ms) {
      if (world.away) world.away.ms += ms;
      jest.advanceTimersByTime(ms);
    },
    setClockBack() {
      if (world.away) world.away.clockSetBack = true;
      jest.setSystemTime(Date.now() - 86_400_000);
    },
    togglePasscode() {
      world.leave();
      fakePhone.securityLevel = 1 - fakePhone.securityLevel;
    },
    answerPrompt(passed) {
      if (fakePhone.prompts.length === 0) return;
      world.unlocked = passed;
      world.away &&= { ms: 0, clockSetBack: false };
      fakePhone.prompts.shift()(passed);
    },
    /** Does what the screen in front asks for. */
    proceed() {
      const { keeper } = world;
      const stage = stageOf(keeper.gate);
      if (world.away) world.comeBack();
      else if (stage === 'connect') void confirmPairing(keeper, LINK, 'en');
      else if (stage === 'unlock' && fakePhone.prompts.length > 0) world.answerPrompt(true);
      else if (stage === 'unlock') void keeper.unlock('Unlock', 'Cancel');
      else if (stage === 'pin') void signIn(keeper, PIN, 'en');
      else if (stage === 'no_passcode') world.togglePasscode();
      else world.poll();
    },
    /** Tried at any stage, as a careless screen might. */
    poll() {
      const { keeper } = world;
      const { era } = keeper.gate;
      void keeper.recall('figures');
      void keeper.refreshCompany('en');
      void keeper
        .request(DASHBOARD, 'en')
        .then((result) => result.ok && keeper.keep(era, 'figures', result.data));
    },
    slowDown: () => (fakeServer.held = replies),
    speedUp: () => (fakeServer.held = null),
    deliverOldest: () => replies.shift()?.(),
    deliverNewest: () => replies.pop()?.(),
    expire: () => fakeServer.expire(),
    revoke: () => fakeServer.revoke(),
    disconnect: () => void (world.keeper.gate.pairing && disconnect(world.keeper, 'en')),
  };
  return world;
}

async function signedInWorld() {
  const world = createWorld();
  world.restart();
  await rest();
  for (let step = 0; step < 5; step++) {
    world.proceed();
    await rest();
  }
  expect(world.keeper.peek('figures')).toMatchObject({ takings: 8123.45 });
  return world;
}

const step = fc.oneof(
  { weight: 4, arbitrary: fc.constant(['proceed']) },
  {
    weight: 2,
    arbitrary: fc.constantFrom(['poll'], ['leave'], ['comeBack'], ['deliverOldest'], ['deliverNewest']),
  },
  {
    weight: 2,
    arbitrary: fc.constantFrom(['slowDown'], ['speedUp'], ['expire'], ['revoke'], ['setClockBack']),
  },
  fc.tuple(fc.constant('wait'), fc.constantFrom(1_000, 59_000, 61_000)),
  fc.constantFrom(
    ['restart'],
    ['togglePasscode'],
    ['answerPrompt', false],
    ['answerPrompt', true],
    ['disconnect'],
  ),
);

test('whatever happens, figures are asked for and shown only at the last stage, and none outlives a revocation', async () => {
  const seen = { shown: 0, revoked: 0 };
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 40, size: 'max' }), async (steps) => {
      const world = await signedInWorld();
      try {
        for (const [action, value] of steps) {
          fakeServer.requests = [];
          const wasOpen = stageOf(world.keeper.gate) === 'figures';
          world[action](value);
          await rest();
          const { keeper } = world;

          if (!wasOpen) expect(fakeServer.count('/dashboard') + fakeServer.count('/company')).toBe(0);
          if (showsFigures(keeper.gate)) {
            seen.shown += 1;
            expect(world).toMatchObject({ unlocked: true, away: null });
            expect(fakePhone.securityLevel).toBe(1);
            expect(fakePhone.keychain.has('session')).toBe(true);
          }
          if (stageOf(keeper.gate) === 'connect') {
            if (keeper.gate.farewell === 'revoked') seen.revoked += 1;
            expect(keeper.peek('figures')).toBeNull();
            expect(keeper.state.get()).toMatchObject({ company: null, logo: null });
            expect([...fakePhone.keychain.keys(), ...fakePhone.snapshots()]).toEqual([]);
          }
        }
      } finally {
        world.stop();
        jest.clearAllTimers();
      }
    }),
    { seed: 20270106, numRuns: 150 },
  );
  expect(seen.shown).toBeGreaterThan(500);
  expect(seen.revoked).toBeGreaterThan(50);
});

test('figures still in flight when the phone is revoked are not written back', async () => {
  const world = await signedInWorld();
  for (const action of ['slowDown', 'poll', 'speedUp', 'revoke', 'poll', 'deliverOldest', 'deliverOldest']) {
    world[action]();
    await rest();
  }
  world.stop();
  expect(world.keeper.gate.farewell).toBe('revoked');
  expect([...fakePhone.keychain.keys(), ...fakePhone.snapshots()]).toEqual([]);
});

test('a late refusal of an old token keeps the new session, and the call is made again with it', async () => {
  const world = await signedInWorld();
  world.expire();
  world.slowDown();
  const late = world.keeper.request(DASHBOARD, 'en');
  await rest();
  for (const action of ['speedUp', 'poll', 'proceed', 'deliverOldest']) {
    world[action]();
    await rest();
  }
  world.stop();
  expect(await late).toMatchObject({ ok: true });
  expect(fakePhone.keychain.get('session')).toContain(fakeServer.token);
});
