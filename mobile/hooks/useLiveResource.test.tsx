import { useState } from 'react';
import { GateProvider } from '../context/GateContext';
import { LocaleProvider } from '../context/LocaleContext';
import { ScreenContext } from '../context/ScreenContext';
import { Gate } from '../navigators/Gate';
import * as app from '../test/app';
import { fakePhone } from '../test/fakePhone';
import { fakeServer } from '../test/fakeServer';
import { SERVER_URL } from '../test/fixtures';
import { useLiveResource } from './useLiveResource';

/** What every render was given, oldest first. */
let renders;
let show;
const latest = () => renders.at(-1);
const polls = () => fakeServer.count('/dashboard');

function Reader({ period, options }) {
  const { data, ...resource } = useLiveResource('/dashboard', { period }, options);
  renders.push({ period, takings: data?.takings ?? null, ...resource });
  return null;
}

function Screen() {
  const [{ focused, ...props }, setProps] = useState({ focused: true, period: 'today' });
  show = (change) => app.happen(() => setProps((last) => ({ ...last, ...change })));
  return (
    <ScreenContext value={{ key: 'screen', focused }}>
      <Reader {...props} />
    </ScreenContext>
  );
}

app.useFreshPhone();
beforeEach(() => {
  renders = [];
  return app.signIn(
    <LocaleProvider>
      <GateProvider>
        <Gate>
          <Screen />
        </Gate>
      </GateProvider>
    </LocaleProvider>,
  );
});

test('a poll is one request every 30 seconds, with the key and the token', async () => {
  expect(polls()).toBe(1);
  fakeServer.requests = [];
  fakeServer.takings.today = 9000;
  await app.pass(29_999);
  expect(latest().takings).toBe(8123.45);
  await app.pass(1);
  expect(latest()).toMatchObject({ takings: 9000, live: true });
  expect(fakeServer.requests.map(({ headers }) => Object.fromEntries(headers))).toMatchObject([
    {
      'x-company-key': fakeServer.companyKey,
      authorization: `Bearer ${fakeServer.token}`,
      'accept-language': 'en',
    },
  ]);
});

test('three failures slow it to 60 seconds, and one success brings it back', async () => {
  fakeServer.fault = '5xx';
  const counts = [];
  for (let beat = 1; beat <= 8; beat++) {
    if (beat === 7) fakeServer.fault = null;
    await app.pass(30_000);
    counts.push(polls());
  }
  expect(counts).toEqual([2, 3, 4, 4, 5, 5, 6, 7]);
});

test.each(['5xx', 'timeout', 'portal page', 'portal JSON', 'proxy 401', 'proxy 401 page', 'redirect'])(
  'on a %s the figures stay, not live, and nothing is wiped or sent elsewhere',
  async (fault) => {
    const stored = fakePhone.everythingStored();
    fakeServer.fault = fault;
    await app.pass(40_000);
    expect(latest()).toMatchObject({ takings: 8123.45, live: false, loading: false });
    expect(app.shows(/./)).toBe(false);
    expect(fakePhone.everythingStored()).toBe(stored);
    expect(fakeServer.requests.filter(({ origin }) => origin !== SERVER_URL)).toEqual([]);
  },
);

test('it rests in the background and under another screen, and asks at once on return', async () => {
  await app.leave();
  await app.pass(45_000);
  expect(polls()).toBe(1);
  fakeServer.held = [];
  await app.comeBack();
  expect(polls()).toBe(2);
  expect(latest()).toMatchObject({ takings: 8123.45, live: false, loading: true });
  fakeServer.held = null;

  await show({ focused: false });
  await app.pass(90_000);
  expect(polls()).toBe(2);
  await show({ options: { alwaysPoll: true } });
  expect(polls()).toBe(3);
});

test.each([false, true])(
  'it asks once when its screen is back in front (alwaysPoll: %s)',
  async (alwaysPoll) => {
    await show({ focused: false, options: { alwaysPoll } });
    expect(polls()).toBe(1);
    fakeServer.takings.today = 9000;
    await show({ focused: true });
    expect(polls()).toBe(2);
    expect(latest()).toMatchObject({ takings: 9000, live: true });
  },
);

test('a slow reply for one period is never shown under another', async () => {
  const held = (fakeServer.held = []);
  await app.pass(30_000);
  await show({ period: 'yesterday' });
  expect(latest()).toMatchObject({ takings: null, loading: true });
  await app.happen(held.pop());
  await app.happen(held.pop());
  const seen = renders.filter(({ period }) => period === 'yesterday').map(({ takings }) => takings);
  expect(new Set(seen)).toEqual(new Set([null, 6543.21]));
});

test('a period seen before has its figures in the very first render', async () => {
  await show({ period: 'yesterday' });
  renders = [];
  await show({ period: 'today' });
  expect(renders[0]).toMatchObject({ period: 'today', takings: 8123.45, live: false });
});

test('a refresh overtakes a slow poll, whose older figures are dropped', async () => {
  const held = (fakeServer.held = []);
  await app.pass(30_000);
  fakeServer.held = null;
  fakeServer.takings.today = 9000;
  await app.happen(latest().refresh);
  await app.happen(held.pop());
  expect(latest().takings).toBe(9000);
});
