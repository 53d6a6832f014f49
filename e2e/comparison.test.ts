import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ok } from '@test/client';
import { screenshot, useBrowser } from './support/browser';
import { choosePeriod, chooseScope, heroShowing, spoiltText } from './support/home';
import { openPhone, resizePhone } from './support/phone';
import { runCommand, serveCompany } from './support/server';

const newPage = useBrowser();
// A Wednesday whose date February lacks.
const NOW = '2021-03-31T13:00:00+03:00';
const march = (date) => `2021-03-${String(date).padStart(2, '0')}`;

/** Every day of March: half of `byOne` at 09:30, half at 12:15, and a dinner that today has not reached. */
function trading(branch, byOne, today) {
  return Array.from({ length: 31 }, (_, index) => index + 1).flatMap((date) => {
    const half = (date === 31 ? today : byOne) / 2;
    return [
      ['09:30', half],
      ['12:15', half],
      ['20:00', date === 31 ? 0 : 5000],
    ]
      .filter(([, total]) => total > 0)
      .map(([time, total]) => ({ branch, brand: 'Grill', at: `${march(date)}T${time}:00`, total }));
  });
}

async function serveBranches(env) {
  const served = await serveCompany({ now: NOW, env });
  await served.sell([
    ...trading('West Bay', 10_000, 8000),
    ...trading('The Pearl', 4000, 5000),
    ...trading('Al Sadd', 3000, 3000),
    ...trading('Al Wakrah', 2000, 0),
    ...trading('Katara', 0, 0),
    { branch: 'Lusail', brand: 'Grill', at: `${march(30)}T10:00:00`, total: 500 },
    { branch: 'Lusail', brand: 'Grill', at: `${march(31)}T10:00:00`, total: 700 },
  ]);
  return served;
}

async function expectWholeAtBothWidths(frame, name) {
  for (const width of [320, 430]) {
    await resizePhone(frame, width, 620);
    await screenshot(frame, `hero-${name}-${width}`);
    expect(await spoiltText(frame)).toEqual([]);
  }
}

let company;
beforeAll(async () => {
  company = await serveBranches({ TZ: 'Asia/Qatar' });
});
afterAll(() => company.remove());

test('check 4: QAR 8,000 now against QAR 10,000 by 13:00 last week is 20.0% down', async () => {
  const { frame } = await openPhone(newPage, company);
  await chooseScope(frame, 'West Bay');
  const hero = await heroShowing(frame, 'QAR 8,000.00');
  expect(await hero.innerText()).toMatch(/20\.0% down on last Wednesday by\s13:0\d[^]*QAR 10,000\.00/);

  const chart = hero.getByRole('img', { name: /^Chart/ });
  const { width } = await chart.boundingBox();
  await chart.click({ position: { x: (width * 10) / 24, y: 40 } });
  expect(await frame.getByTestId('chart-reading').innerText()).toMatch(/10:00[^]*4,000\.00[^]*5,000\.00/);
  await screenshot(frame, 'hero-touched');
});

test('check 5: a branch opened yesterday has no fair comparison', async () => {
  const { frame } = await openPhone(newPage, company);
  await chooseScope(frame, 'Lusail');
  const words = await (await heroShowing(frame, 'QAR 700.00')).innerText();
  expect(words).toMatch(/No fair comparison\s+Lusail was not trading/);
  expect(words).not.toContain('%');
});

test('the takings page adds like for like, and gives each branch its own verdict', async () => {
  const { frame } = await openPhone(newPage, company, { height: 1400 });
  const hero = await heroShowing(frame, 'QAR 16,700.00');
  expect(await hero.innerText()).not.toContain('%');
  await hero.getByTestId('hero-takings').click();
  expect(await frame.getByTestId('like-for-like').innerText()).toMatch(
    /15\.8% down[^]*QAR 16,000\.00[^]*QAR 19,000\.00/,
  );
  const row = (name) => frame.getByRole('listitem').filter({ hasText: name }).last().innerText();
  expect(await row('The Pearl')).toContain('25.0% up');
  expect(await row('Lusail')).toContain('No fair comparison');
  await screenshot(frame, 'takings-page');
});

test("nothing on screen depends on the server's or the phone's time zone", async () => {
  const elsewhere = await serveBranches({ TZ: 'Pacific/Honolulu' });
  const read = async (served, timezoneId) => {
    const { frame } = await openPhone(newPage, served, { timezoneId });
    await heroShowing(frame, 'QAR 16,700.00');
    // The two servers' clocks started some seconds apart.
    return (await frame.innerText()).replace(/13:0\d/g, '13:00');
  };
  try {
    const inQatar = await read(company, 'Asia/Qatar');
    expect(inQatar).toMatch(/Good afternoon[^]*Live 13:00/);
    expect(await read(elsewhere, 'Pacific/Kiritimati')).toBe(inQatar);
  } finally {
    await elsewhere.remove();
  }
});

test('every verdict is spelled out whole on the narrowest and widest phones', async () => {
  await ok(company.office.post('/office/api/special-days', { name: 'Eid', from: march(30), to: march(30) }));

  const { frame } = await openPhone(newPage, company, { height: 620 });
  for (const [name, branch, period, takings, words] of [
    ['up', 'The Pearl', 'Today', '5,000.00', '25.0% up on last Wednesday'],
    ['down', 'West Bay', 'Today', '8,000.00', '20.0% down on last Wednesday'],
    ['level', 'Al Sadd', 'Today', '3,000.00', 'Level with last Wednesday'],
    ['no-sales', 'Al Wakrah', 'Today', '0.00', '100.0% down'],
    ['not-trading', 'Lusail', 'Today', '700.00', 'Lusail was not trading'],
    ['no-earlier-sales', 'Katara', 'Today', '0.00', 'There were no takings'],
    ['special-days', 'West Bay', 'Yesterday', '15,000.00', 'Eid'],
    ['no-matching-day', 'West Bay', 'This month', '458,000.00', 'February 2021 has no day 31'],
  ]) {
    await chooseScope(frame, branch);
    await choosePeriod(frame, period);
    expect(await (await heroShowing(frame, `QAR ${takings}`)).innerText()).toContain(words);
    await expectWholeAtBothWidths(frame, name);
  }
});

test('a tile of a type that the app does not know still shows', async () => {
  const real = await company.dashboard();
  const json = {
    ...real,
    tiles: [{ ...real.tiles[0], id: 'tables', type: 'newer', title: 'Tables', headline: '41 seated' }],
  };
  const prepare = (page) => page.route(/\/dashboard\?/, (route) => route.fulfill({ json }));
  const { frame } = await openPhone(newPage, company, { prepare });
  expect(await frame.getByTestId('tile-tables').innerText()).toMatch(/Tables\s+41 seated/);
});

test('figures from files that stop short are not called live', async () => {
  const filed = await serveCompany({ now: '2023-06-14T13:00:00+03:00' });
  try {
    const file = join(filed.dataDir, 'sales.csv');
    writeFileSync(
      file,
      'Receipt,Branch,Date,Total\n1,Lusail,2023-06-07 10:00,80\n2,Lusail,2023-06-13 16:00,90\n',
    );
    expect(runCommand(['import', file, '--data', filed.dataDir]).status).toBe(0);
    const { frame } = await openPhone(newPage, filed);
    const words = await (await heroShowing(frame, 'QAR 0.00')).innerText();
    expect(words).toMatch(/Sales received up to Tue 23:59[^]*No fair comparison/);
    expect(words).not.toContain('Live');
    await expectWholeAtBothWidths(frame, 'records-incomplete');
  } finally {
    await filed.remove();
  }
});
