import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ok, OWNER } from '@test/client';
import { useBrowser } from './support/browser';
import { AWKWARD_TEXT, ITEMS, raise } from './support/inbox';
import { openOffice, signIn } from './support/office';
import { openPhone } from './support/phone';
import { serveCompany } from './support/server';

const newPage = useBrowser();
let company;
beforeAll(async () => {
  company = await serveCompany();
  const lines = [{ item: 'Karak chai', quantity: 3, amount: 15 }];
  await company.sell([
    { brand: 'Karak House', branch: 'West Bay', at: '2027-01-06T09:05', total: 100, lines },
    { brand: 'Karak House', branch: 'LSL-01', at: '2027-01-05T23:30', total: 40 },
  ]);
});
afterAll(() => company.remove());

const open = (pageName) => openOffice(newPage, company, pageName);
const stored = (path) => ok(company.office.get(`/office/api${path}`));

test('reordered tiles, a raised item and its approval each reach the phone at its next poll', async () => {
  const { frame, panel } = await openPhone(newPage, company);
  const { page, press, submit, go, see, picture } = await open('Tiles');
  await press('Move Top seller to the top');
  await Promise.all([
    page.waitForResponse((reply) => reply.request().postData()?.includes('"payment"') === false),
    press('Hide Payment'),
  ]);
  await picture('tiles');
  await panel.poll();
  await frame.getByTestId('tile-payment').waitFor({ state: 'detached' });
  await frame
    .getByTestId(/^tile-/)
    .first()
    .and(frame.getByTestId('tile-top_seller'))
    .waitFor();

  await go('Inbox');
  await press('Raise an item');
  await submit('Send to owners', { Title: 'Banquet refund', 'Needs approval in Head Office': true });
  await panel.poll();
  await frame.getByRole('button', { name: /^Inbox, 1 / }).click();
  await frame.getByRole('button', { name: /Banquet refund/ }).click();
  await frame.getByText('Approve in Head Office').last().waitFor();

  await press('Approve');
  expect((await stored('/inbox')).items[0].approval).toBe('pending');
  await submit('Approve');
  await see(/^Approved 6 Jan 2027, 13:/);
  await panel.poll();
  await frame.getByText('Approved in Head Office').last().waitFor();
});

test("the inbox raises a drawer and a review, shows the owner's reason, and keeps text as text", async () => {
  const { page, press, fill, submit, see, picture } = await open('Inbox');
  await press('Raise an item');
  await submit('Send to owners', {
    Kind: 'Review',
    Title: 'Cold',
    Rating: '2 stars',
    'The guest’s words': AWKWARD_TEXT,
  });
  const review = page.getByText('THE END');
  expect(await review.textContent()).toBe(AWKWARD_TEXT);
  expect(await review.evaluate((text) => text.scrollWidth <= text.clientWidth)).toBe(true);
  expect(await page.locator('main img').count()).toBe(0);

  await press('Raise an item');
  await fill({ Kind: 'Day close', Branch: 'West Bay', Title: 'Evening drawer' });
  await press('Add a payment method');
  await fill({ 'Float (QAR)': '500', 'Expected (QAR)': '2,840', 'Counted (QAR)': '27,95' });
  await press('Send to owners');
  await see('Type riyals, such as 1250.50.');
  await submit('Send to owners', {
    'Counted (QAR)': '2795',
    'Payment method': 'Card',
    'Taken (QAR)': '7410.5',
  });
  await see('QAR 45.00 short');

  const [drawer] = (await stored('/inbox')).items;
  await ok(company.phone.post(`/inbox/${drawer.id}/handle`, { reason: 'Counted twice, fine' }));
  await raise(company, [{ ...ITEMS.money_note, createdAt: undefined }]);
  await page.reload();
  await see('Counted twice, fine');
  await picture('inbox');
  await press('Decline');
  await submit('Decline');
  await see(/^Declined/);
});

test('a custom card sums the chosen items', async () => {
  const { page, press, field, submit, row } = await open('Tiles');
  await press('New custom card');
  await page.getByRole('combobox', { name: 'Items' }).fill('kar');
  await page.getByRole('option', { name: 'Karak chai' }).click();
  await field('Title').fill('Hot drinks');
  await submit('Save');
  expect((await company.dashboard()).tiles.at(-1)).toMatchObject({ title: 'Hot drinks', value: 15 });
  await press('Edit');
  await submit('Save', { 'Arabic title': 'مشروبات ساخنة' });
  expect((await stored('/custom-cards')).cards).toMatchObject([{ names: ['Karak chai'] }]);
  await press('Delete', row('Hot drinks'));
  await submit('Delete');
  expect((await stored('/custom-cards')).cards).toEqual([]);
});

test('a cost survives a failed save and a lapsed session, and is corrected and deleted', async () => {
  const office = await open('Costs');
  const { page, press, fill, field, submit, see, picture } = office;
  await press('Add cost');
  await fill({ 'Amount (QAR)': '1,250.50', Category: 'Payroll', Branch: 'West Bay' });
  await page.keyboard.press('Escape');
  await press('Keep editing');
  await page.context().setOffline(true);
  await press('Save');
  await see('The server cannot be reached');
  await page.context().setOffline(false);
  await page.context().clearCookies();
  await press('Save');
  await see('Your session has ended');
  await signIn(office);
  expect(await field('Amount (QAR)').inputValue()).toBe('1,250.50');
  await submit('Save');
  expect((await stored('/costs')).costs).toMatchObject([
    { amount: 1250.5, date: '2027-01-06', branchName: 'West Bay' },
  ]);

  await press('Correct');
  await submit('Save', { 'Amount (QAR)': '900' });
  await see('QAR 900.00');
  await picture('costs');
  await press('Delete');
  await submit('Delete');
  await see('No costs yet');
});

test("a branch shows its last sale on the company's clock, and is renamed, moved and closed", async () => {
  const { press, fill, submit, see, row, go, picture } = await open('Brands and branches');
  expect(await row('LSL-01').innerText()).toContain('5 Jan 2027, 23:30');
  await press('Add brand');
  await submit('Save', { Name: 'Grill' });
  await press('Edit', row('LSL-01'));
  await fill({ Name: 'west bay' });
  await press('Save');
  await see('already has a branch called');
  await submit('Save', { Name: 'Lusail', 'Arabic name': 'لوسيل', Brand: 'Grill' });
  await press('Mark closed', row('Lusail'));
  await submit('Mark closed');
  expect(await row('Lusail').innerText()).toMatch(/لوسيل\s+Grill.*Closed from 6 January 2027/s);
  await picture('branches');

  await go('Special days');
  await press('Add special days');
  await submit('Save', { Name: 'Ramadan', 'First day': '2027-02-08', 'Last day': '2027-03-08' });
  await see('8 February – 8 March 2027');
  await picture('special-days');
});

test('a large logo is shrunk for the phone, and a file that is no picture is refused', async () => {
  const { page, press, submit, see, chooseFile, picture } = await open('Company');
  await press('Rename');
  await submit('Save', { Name: 'Pearl <Group>' });
  await chooseFile('logo.png', 'not a picture');
  await see('That file is not a picture');
  await chooseFile('logo.png', readFileSync(join(__dirname, '../mobile/assets/icon.png')));
  await page.getByRole('button', { name: 'Remove' }).waitFor();
  await picture('company');
  const { name, logo } = await ok(company.phone.get('/company'));
  expect([name, Buffer.from(logo.split(',')[1], 'base64').readUInt32BE(16)]).toEqual(['Pearl <Group>', 192]);
});

test('a new key works, shows its last refusal, and stops when revoked', async () => {
  const { page, press, field, submit, row, picture } = await open('Integration keys');
  await press('New key');
  await submit('Make key', { Name: 'Kiosks' });
  const kiosk = company.as({ Authorization: `Bearer ${await field('Integration key').inputValue()}` });
  expect(await field('Address for sales').inputValue()).toBe(`${company.url}/records/sales`);
  await submit('Done');
  const { data } = await kiosk.post('/records/sales', { sales: [{ id: 1 }] });
  await page.reload();
  await row('Kiosks').getByText(data.message).waitFor();
  await picture('keys');
  await press('Revoke', row('Kiosks'));
  await submit('Revoke');
  expect((await kiosk.post('/records/sales', { sales: [] })).status).toBe(401);
});

test('an answer marked wrong is listed with its question', async () => {
  const question = {
    conversationId: 'c1',
    text: 'sales yesterday',
    lastTurns: [],
    lang: 'en',
    scope: 'all',
    period: 'today',
  };
  const turn = await ok(company.phone.post('/assistant/ask', question));
  await ok(company.phone.post('/assistant/flag', { turnId: turn.id }));
  const { row, picture } = await open('Wrong answers');
  expect(await row('sales yesterday').textContent()).toContain(turn.text);
  await picture('wrong-answers');
});

test("an owner's PIN, authenticator and phone are managed, and the log records it", async () => {
  const { page, press, submit, see, row, go, picture } = await open('Owners');
  await press('New PIN');
  await submit('Save', { PIN: '073958' });
  expect((await company.phone.post('/auth/pin', { pin: OWNER.pin })).data.error).toBe('wrong_pin');
  await press('Authenticator');
  await submit('Continue');
  await page.getByRole('img', { name: 'Authenticator QR code' }).waitFor();
  await submit('Done');
  expect((await company.phone.post('/auth/pin', { pin: '073958' })).data.error).toBe('otp_required');
  await picture('owners');

  await go('Phones');
  await press('Sign out', row('Test client'));
  await submit('Sign out');
  expect((await company.phone.get('/company')).data.error).toBe('revoked');
  await picture('phones');
  await go('Owners');
  await press('Deactivate');
  await submit('Deactivate');
  await see('Deactivated');
  await go('Security log');
  await row('Wrong PIN').waitFor();
  await picture('security-log');

  await press('Sign out');
  await see('Sign in to run');
  expect(await page.getByRole('navigation', { includeHidden: true }).count()).toBe(0);
});
