import { ok } from '@test/client';
import { screenshot, useBrowser } from './support/browser';
import { ITEMS, raise } from './support/inbox';
import { openOffice } from './support/office';
import { openPhone } from './support/phone';
import { serveCompany } from './support/server';

const newPage = useBrowser();
let company;
beforeAll(async () => (company = await serveCompany()));
afterAll(() => company.remove());

const open = (pageName) => openOffice(newPage, company, pageName);
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** Waits until exactly these texts are listed, in this order. */
async function expectListed(locator, texts) {
  await locator.nth(texts.length - 1).waitFor();
  await locator.nth(texts.length).waitFor({ state: 'detached' });
  expect(await locator.allInnerTexts()).toEqual(texts);
}

test('the inbox pages and filters, and a decision far down keeps its place', async () => {
  const at = (index) => new Date(Date.parse('2027-01-06T09:00Z') - index * 3_600_000).toISOString();
  const items = times(120, (index) => ({
    id: index,
    kind: index % 2 ? 'stock' : 'money_note',
    title: `Item ${index}`,
    createdAt: at(index),
    needsDesktopApproval: index === 110,
  }));
  await raise(company, items);
  await ok(company.phone.post('/inbox/3/handle', {}));
  const titles = items.map(({ title }) => title);
  const { page, press, fill, submit, see, picture } = await open('Inbox');
  const shown = page.getByRole('article').getByRole('heading');
  const view = (name) => page.getByRole('tab', { name }).click();

  await view('To approve');
  await expectListed(shown, ['Item 110']);
  await view('Handled');
  await see('Handled by');
  await expectListed(shown, ['Item 3']);
  await fill({ Show: 'Money note' });
  await see('No items match.');
  await picture('inbox-no-match');
  await view('Open');
  await press('Show more');
  await expectListed(
    shown,
    titles.filter((_, index) => index % 2 === 0),
  );

  await fill({ Show: 'Every kind' });
  await view('All');
  for (const count of [100, 120]) {
    await press('Show more');
    await expectListed(shown, titles.slice(0, count));
  }
  expect(await page.getByRole('button', { name: 'Show more' }).count()).toBe(0);
  await press('Approve');
  await submit('Approve');
  await picture('inbox-paged');
  const { y } = await page.getByText(/^Approved 6 Jan/).boundingBox();
  expect(y > 0 && y < page.viewportSize().height).toBe(true);
});

test('a decision goes to the item on screen, whatever its id looks like', async () => {
  const request = (id, title) => ({ id, title, kind: 'money_note', needsDesktopApproval: true });
  await raise(company, [
    request('large', 'New ovens'),
    request('large/decision?', 'Napkins'),
    request('PO/2027 #7', 'Fryer repair'),
  ]);
  const { page, press, submit } = await open('Inbox');
  for (const title of ['Napkins', 'Fryer repair']) {
    await press('Approve', page.getByRole('article').filter({ hasText: title }));
    await submit('Approve');
    const { items } = await ok(company.office.get('/office/api/inbox?approval=approved'));
    expect(items.map((item) => item.title)).toContain(title);
  }
  expect((await ok(company.phone.get('/inbox/large'))).approval).toBe('pending');
});

test('a handled drawer that the till corrects to short reaches a phone that is open', async () => {
  const drawer = (counted) => ({
    ...ITEMS.day_close,
    title: 'Night drawer',
    dayClose: { ...ITEMS.day_close.dayClose, counted },
  });
  await raise(company, [drawer(2840)]);
  await ok(company.phone.post('/inbox/day_close/handle', {}));
  const { frame, panel } = await openPhone(newPage, company);
  await raise(company, [drawer(2340)]);
  await panel.poll();
  await frame.getByRole('button', { name: /^Inbox, / }).click();
  await frame.getByRole('button', { name: /Corrected: Night drawer/ }).click();
  await frame.getByRole('button', { name: 'Mark handled' }).waitFor();
  await screenshot(frame, 'inbox-correction');

  const { page, picture } = await open('Inbox');
  expect(await page.getByRole('article').first().innerText()).toMatch(/5 January.*QAR 500.00 short/s);
  await picture('inbox-correction');
});

test('costs page through a day with many, and narrow to a month', async () => {
  const cost = (id) => ({ id, date: id < 5 ? '2026-12-31' : '2027-01-05', category: 'food', amount: id });
  await ok(company.till.post('/records/costs', { costs: times(70, cost) }));
  const records = times(70, (index) => `Record ${69 - index}`);
  const { page, press, fill, see, picture } = await open('Costs');
  const shown = page.getByRole('cell', { name: /^Record/ });
  await press('Show more');
  await expectListed(shown, records);
  await fill({ 'Show one month': '2026-12' });
  await expectListed(shown, records.slice(-5));
  await picture('costs-month');
  await fill({ 'Show one month': '2026-11' });
  await see('No costs in that month.');
});

test('the security log pages back to its first event, and opens at its top', async () => {
  for (const name of times(60, (index) => `Kiosk ${index}`))
    await ok(company.office.post('/office/api/integration-keys', { name }));
  const { page, press, see, go } = await open('Security log');
  await press('Show more');
  await see('Company set up');
  await expectListed(
    page.getByRole('cell', { name: /^Kiosk/ }),
    times(60, (index) => `Kiosk ${59 - index}`),
  );

  await go('Integration keys');
  await page.getByRole('cell', { name: 'Tills', exact: true }).scrollIntoViewIfNeeded();
  await go('Security log');
  await see('Company set up');
  expect(await page.evaluate(() => window.scrollY)).toBe(0);
});

test("a file replaces the live feed's day only when told to, and Undo brings that day back", async () => {
  await company.sell(times(3, () => ({ branch: 'West Bay', at: '2027-01-05T12:00', total: 100 })));
  const takings = async () => (await company.dashboard('yesterday')).takings;
  const { page, press, fill, submit, see, chooseFile, picture } = await open('Till exports');
  await chooseFile('tuesday.csv', 'Receipt,Branch,Date,Total\n1,West Bay,2027-01-05 13:00,80.00');
  const replace = 'Replace the sales already stored for these branches and days';
  await fill({ [replace]: true });
  await picture('import-overlap');
  await press('Check again');
  await see('1 new, 3 replaced');
  await picture('import-replace');
  await press('Replace and import');
  expect(await takings()).toBe(300);
  await submit('Replace and import');
  await page.getByText('Imported', { exact: true }).waitFor();
  expect(await takings()).toBe(80);

  await press('Undo');
  await submit('Undo');
  await see('Undone');
  await picture('import-undone');
  expect(await takings()).toBe(300);
});
