import { ok } from '@test/client';
import { screenshot, useBrowser } from './support/browser';
import { AWKWARD_TEXT, ITEMS, raise } from './support/inbox';
import { openPhone } from './support/phone';
import { serveCompany } from './support/server';

const newPage = useBrowser();
let company;
beforeEach(async () => {
  company = await serveCompany();
  await company.sell([{ branch: 'West Bay', at: '2027-01-06T09:00:00', total: 100 }]);
});
afterEach(() => company.remove());

async function openInbox(options = {}) {
  const phone = await openPhone(newPage, company, options);
  const button = (name) => phone.frame.getByRole('button', { name });
  const words = (text) => phone.frame.getByText(text, { exact: true }).filter({ visible: true });
  await button(/^Inbox/).click();
  return { ...phone, button, words, reason: phone.frame.getByLabel('Reason') };
}

const stored = async () => (await ok(company.phone.get('/inbox'))).items;

test('check 8: a money note clears only with a reason, and the list and Home show it', async () => {
  await raise(company, [ITEMS.money_note, ITEMS.stock]);
  const { frame, button, words, reason } = await openInbox();
  await button(ITEMS.money_note.title).click();

  for (const tooShort of ['', '  ok   ']) {
    await reason.fill(tooShort);
    await button('Mark handled').click();
    await words('Write a reason of at least 5 characters.').waitFor();
  }
  await screenshot(frame, 'inbox-reason-missing');
  expect((await stored()).map(({ status }) => status)).toEqual(['open', 'open']);

  await reason.fill('Counted twice, fine');
  await button('Mark handled').click();
  await words('Handled').waitFor();
  await screenshot(frame, 'inbox-handled');
  expect(await stored()).toContainEqual(
    expect.objectContaining({ kind: 'money_note', status: 'handled', handledReason: 'Counted twice, fine' }),
  );

  await button('Back').click();
  expect(await button(ITEMS.money_note.title).innerText()).toContain('Handled');
  expect(await button(ITEMS.stock.title).innerText()).toContain('New');
  await button('Back').click();
  await button(/^Inbox, 1 /).waitFor();
});

test('each kind has its filter and its page, and says so when it is empty', async () => {
  const { frame, panel, button, words, reason } = await openInbox();
  const filters = ['Day closes', 'Money notes', 'Reviews', 'Alarms', 'Stock', 'People'];
  for (const name of [...filters, 'All']) {
    await frame.getByRole('tab', { name }).click();
    await words('Nothing needs you').waitFor();
  }
  await screenshot(frame, 'inbox-empty');

  await raise(company, Object.values(ITEMS));
  await panel.poll();
  await button(ITEMS.people.title).waitFor();
  await screenshot(frame, 'inbox-list');

  const shown = {};
  for (const [index, { kind, title }] of Object.values(ITEMS).entries()) {
    await frame.getByRole('tab', { name: filters[index] }).click();
    await button(title).waitFor();
    expect(await button(/Jan · /).count()).toBe(1);
    await button(title).click();
    await button('Mark handled').waitFor();
    expect(await reason.count()).toBe(['day_close', 'money_note'].includes(kind) ? 1 : 0);
    expect(await button(/approve/i).count()).toBe(0);
    shown[kind] = (await frame.innerText()).replace(/\s+/g, ' ');
    await screenshot(frame, `inbox-${kind}`);
    await button('Back').click();
  }
  expect(shown.day_close).toContain('Tuesday 5 January · 23:48');
  expect(shown.day_close).toContain(
    'Float QAR 500.00 Expected QAR 2,840.00 Counted QAR 2,795.00 Short QAR 45.00',
  );
  expect(shown.day_close).toContain('Card QAR 7,410.50 Cash QAR 2,340.00');
  expect(shown.money_note).toContain('Approve in Head Office');
  expect(shown.review).toContain(ITEMS.review.review.text);
  for (const kind of ['alarm', 'stock', 'people']) expect(shown[kind]).toContain(ITEMS[kind].body);

  await button(ITEMS.people.title).click();
  await button('Mark handled').click();
  await words('Handled').waitFor();
  expect((await stored()).every(({ read }) => read)).toBe(true);
});

test('a typed reason outlasts going back, a lost connection and a failed save', async () => {
  await raise(company, [ITEMS.day_close]);
  const { page, frame, panel, button, words, reason } = await openInbox();
  await button(ITEMS.day_close.title).click();
  await reason.fill('Change given twice');
  await panel.setAirplane(true);
  await button('Back').click();
  await words('Not live').waitFor();
  await button(ITEMS.day_close.title).click();
  await words('Needs connection').waitFor();
  expect(await button('Mark handled').isDisabled()).toBe(true);
  await screenshot(frame, 'inbox-offline');

  await panel.setAirplane(false);
  await page.route('**/handle', (route) => route.abort(), { times: 1 });
  await button('Mark handled').click();
  await words('Not saved. Check your connection and try again.').waitFor();
  expect(await reason.inputValue()).toBe('Change given twice');
  await button('Mark handled').click();
  await words('Handled').waitFor();
  expect((await stored())[0].handledReason).toBe('Change given twice');
});

test('older items come a page at a time, and one handled there stays handled', async () => {
  const numbers = Array.from({ length: 60 }, (_, index) => String(index).padStart(2, '0'));
  await raise(
    company,
    numbers.map((number) => ({
      ...ITEMS.stock,
      id: number,
      title: `Order ${number}`,
      createdAt: `2027-01-05T10:${number}:00`,
    })),
  );
  const { button, words } = await openInbox();
  await button('Order 59').waitFor();
  expect((await stored()).map(({ title }) => title)).not.toContain('Order 00');

  // The list draws only the rows near the screen.
  const scrollTo = async (target) => {
    while ((await target.count()) === 0)
      await button(/^Order/)
        .last()
        .evaluate((row) => row.scrollIntoView());
  };
  await scrollTo(button('Order 10'));
  await button('Show older').click();
  await scrollTo(button('Order 00'));
  await button('Order 00').click();
  await button('Mark handled').click();
  await words('Handled').waitFor();
  await button('Back').click();
  expect(await button('Order 00').innerText()).toContain('Handled');
  expect(await button('Show older').count()).toBe(0);
});

test('a new item raises a notice with no figures, on whatever screen is open, until the owner leaves it', async () => {
  await raise(company, [ITEMS.stock]);
  const { page, frame, button } = await openInbox({ prepare: (page) => page.clock.install() });
  await button('Back').click();
  await button(/^Inbox, 1 /).waitFor();
  await button('Settings').click();
  const notice = button('Something new is in your inbox');
  expect(await notice.count()).toBe(0);

  await raise(company, [ITEMS.day_close]);
  await page.clock.fastForward(30_000);
  await notice.waitFor();
  await screenshot(frame, 'inbox-notice');
  expect(await notice.innerText()).not.toMatch(/\d/);
  await notice.click();
  await button(ITEMS.day_close.title).waitFor();

  await raise(company, [ITEMS.review]);
  await page.clock.fastForward(30_000);
  await notice.waitFor();
  await button(ITEMS.day_close.title).click();
  await button('Mark handled').waitFor();
  expect(await notice.count()).toBe(0);
});

test('markup, quotes, emoji, mixed scripts and 5,000 characters show as text, whole', async () => {
  const title = `<b>"Zaatar" & زعتر</b> 😋 ${'W'.repeat(60)}`;
  await raise(company, [
    { ...ITEMS.review, title, review: { stars: 1, channel: '<i>Maps</i>', text: AWKWARD_TEXT } },
  ]);
  const { frame, button, words } = await openInbox({ width: 320, height: 568 });
  await button(title).waitFor();
  await screenshot(frame, 'inbox-awkward-list');
  await button(title).click();
  await words('<i>Maps</i>').waitFor();
  await screenshot(frame, 'inbox-awkward');
  for (const text of [title, AWKWARD_TEXT]) {
    const seen = await words(text).evaluate((node) => ({
      text: node.textContent,
      clipped: node.scrollHeight > node.clientHeight + 4 || node.scrollWidth > node.clientWidth,
    }));
    expect(seen).toEqual({ text, clipped: false });
  }
});
