import { BUILT_IN_TILES } from '@owner-dashboard/shared';
import { ok } from '@test/client';
import { screenshot, useBrowser } from './support/browser';
import { choosePeriod, chooseScope, goBack, heroShowing, spoiltText } from './support/home';
import { openPhone } from './support/phone';
import { serveCompany } from './support/server';

const newPage = useBrowser();
const withClock = { prepare: (page) => page.clock.install() };
const sale = (branch, total, day = '2027-01-06') => ({ branch, total, at: `${day}T12:00:00` });
const showTiles = (tiles) => ok(company.office.put('/office/api/tiles', { tiles }));

let company;
beforeEach(async () => {
  company = await serveCompany();
  await company.sell([sale('West Bay', 100), sale('West Bay', 80, '2026-12-30')]);
});
afterEach(() => company.remove());

test('check 6: a new sale reaches the hero within 30 seconds, unaided', async () => {
  const { page, frame } = await openPhone(newPage, company, withClock);
  await heroShowing(frame, 'QAR 100.00');
  await company.sell([sale('West Bay', 20.5)]);
  await page.clock.runFor(30_000);
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 500));
  expect(await (await heroShowing(frame, 'QAR 120.50')).innerText()).toContain('50.6% up');
});

test('no frame mixes one period with another, and a period seen before is whole in its first', async () => {
  await company.sell([sale('West Bay', 55, '2027-01-05')]);
  await showTiles(['busiest_hour']);
  const { frame } = await openPhone(newPage, company);
  await heroShowing(frame, 'QAR 100.00');
  await frame.evaluate((screen) => {
    const parts = ['[aria-label^=Period]', '[data-testid=hero-takings]', '[data-testid=tile-busiest_hour]'];
    const read = (part) => /Today|Yesterday|QAR.*/.exec(screen.querySelector(part)?.innerText)?.[0] ?? '-';
    screen.frames = [];
    const note = () => {
      const shown = parts.map(read).join(' ').replaceAll('\u00A0', ' ');
      if (shown !== screen.frames.at(-1)) screen.frames.push(shown);
      requestAnimationFrame(note);
    };
    note();
  });
  await choosePeriod(frame, 'Yesterday');
  await heroShowing(frame, 'QAR 55.00');
  await choosePeriod(frame, 'Today');
  await heroShowing(frame, 'QAR 100.00');
  await frame.getByRole('dialog').waitFor({ state: 'detached' });
  const frames = await frame.evaluate((screen) => screen.frames);
  expect(frames.filter((shown) => shown !== 'Yesterday - -')).toEqual([
    'Today QAR 100.00 QAR 100.00',
    'Yesterday QAR 55.00 QAR 55.00',
    'Today QAR 100.00 QAR 100.00',
  ]);
});

test('figures kept past midnight say their date and are not headed Today', async () => {
  const { page, frame, panel } = await openPhone(newPage, company, withClock);
  const hero = await heroShowing(frame, 'QAR 100.00');
  await panel.setAirplane(true);
  await frame.getByText(/^Not live · updated 13:0\d$/).waitFor();
  await page.clock.fastForward('11:30:00');
  await frame.getByText(/^Not live · updated 6 January/).waitFor();
  expect(await hero.innerText()).toContain('Takings, 6 January');
  expect(await hero.innerText()).not.toMatch(/today|yesterday|last Wednesday/i);
  expect(await frame.getByText('Today', { exact: true }).count()).toBe(0);
  await screenshot(frame, 'home-dated');
});

test('a scope that the server no longer knows falls back to all branches', async () => {
  const { page, frame } = await openPhone(newPage, company);
  await heroShowing(frame, 'QAR 100.00');
  await page.route(/dashboard\?.*scope=branch/, (route) =>
    route.continue({ url: `${company.url}/dashboard?period=today&scope=branch:gone` }),
  );
  const refused = page.waitForResponse((reply) => reply.status() === 404);
  await chooseScope(frame, 'West Bay');
  await refused;
  await frame.getByRole('button', { name: 'Brand or branch: All branches' }).waitFor();
  await heroShowing(frame, 'QAR 100.00');
});

test('a branch that Head Office renames has its new name on Home and on its pages', async () => {
  const { frame, panel } = await openPhone(newPage, company);
  await chooseScope(frame, 'West Bay');
  const hero = await heroShowing(frame, 'QAR 100.00');
  const id = (await company.scopeOf('West Bay')).replace('branch:', '');
  await ok(company.office.patch(`/office/api/branches/${id}`, { name: 'Corniche' }));
  await panel.poll();
  await frame.getByRole('button', { name: 'Brand or branch: Corniche' }).waitFor();
  await hero.getByTestId('hero-takings').click();
  await frame.getByRole('button', { name: 'Back' }).waitFor();
  expect(await frame.innerText()).not.toContain('West Bay');
});

test('Back returns to the same place, and an empty grid says why', async () => {
  await showTiles(BUILT_IN_TILES);
  const { frame, panel } = await openPhone(newPage, company);
  const tile = frame.getByTestId('tile-payroll');
  await tile.scrollIntoViewIfNeeded();
  const place = await tile.boundingBox();
  await tile.click();
  await goBack(frame);
  await tile.waitFor();
  expect(await tile.boundingBox()).toEqual(place);

  await showTiles([]);
  await panel.poll();
  await frame.getByText("Head Office hasn't chosen any cards yet").waitFor();
});

test('awkward names and the largest amounts show whole, as text, on the narrowest phone', async () => {
  const branch = '<b>"Pearl"</b> 🍽 اللؤلؤة Waterfront Terrace';
  const item = `<img src=x> ${'W'.repeat(60)}`;
  const total = 123_456_689;
  await company.sell([
    { ...sale(branch, total), lines: [{ item, quantity: 1, amount: total }] },
    sale(branch, 100_000_000, '2026-12-30'),
  ]);
  await showTiles(BUILT_IN_TILES);
  const { frame } = await openPhone(newPage, company, { width: 320, height: 1400 });
  const hero = await heroShowing(frame, 'QAR 123,456,789.00');
  await screenshot(frame, 'home-awkward');
  expect(await spoiltText(frame)).toEqual([]);

  for (const [opener, name] of [
    [hero.getByTestId('hero-takings'), branch],
    [frame.getByTestId('tile-top_seller'), item],
  ]) {
    await opener.click();
    await frame.getByRole('listitem').getByText(name, { exact: true }).last().waitFor();
    await screenshot(frame, name === item ? 'tile-awkward' : 'takings-awkward');
    expect(await spoiltText(frame)).toEqual([]);
    await goBack(frame);
  }
});

test('a 5,000-character name is shortened, and leaves the figures beside it in view', async () => {
  const name = 'Grand Waterfront Terrace '.repeat(200).trim();
  await company.sell([{ ...sale(name, 900), payments: [{ method: name, amount: 900 }] }]);
  await showTiles(['payment']);
  const { frame } = await openPhone(newPage, company, { width: 320 });
  const longestText = async () =>
    Math.max(...(await frame.innerText()).split('\n').map((line) => line.length));
  await frame
    .getByTestId('tile-payment')
    .getByText(/^Grand.*… .*90\.0%$/)
    .waitFor();
  await frame.getByRole('button', { name: /^Brand or branch/ }).click();
  expect(await longestText()).toBeLessThan(400);
  await frame
    .getByRole('radio', { name: /^Grand/ })
    .last()
    .click();
  await (await heroShowing(frame, 'QAR 900.00')).getByTestId('hero-takings').click();
  await frame
    .getByRole('listitem')
    .getByText(/^Grand/)
    .first()
    .waitFor();
  expect(await longestText()).toBeLessThan(400);
  expect(await spoiltText(frame)).toEqual([]);
});

test('Needs a look names two silent branches in full', async () => {
  const names = ['Hamad International Airport North', 'Katara Cultural Village'];
  await company.sell(names.map((name) => sale(name, 40, '2026-12-30')));
  await showTiles(['needs_look']);
  const { frame } = await openPhone(newPage, company);
  const tile = frame.getByTestId('tile-needs_look');
  await tile.getByText(/Katara/).waitFor();
  for (const name of names) expect(await tile.innerText()).toContain(name);
});

test('the verdict on all takings is not passed off as that of a tile whose amount happens to equal them', async () => {
  await company.sell([{ ...sale('Lusail', 50), deliveryApp: 'Talabat' }, sale('Lusail', 25, '2026-12-30')]);
  await showTiles(['delivery_apps']);
  const { frame } = await openPhone(newPage, company);
  await chooseScope(frame, 'Lusail');
  await heroShowing(frame, 'QAR 50.00');
  await frame.getByTestId('tile-delivery_apps').click();
  await frame.getByRole('listitem').getByText('Talabat').waitFor();
  expect(await frame.innerText()).toMatch(/QAR 50\.00[^]*All takings[^]*100\.0% up/);
});
