import bcrypt from 'bcrypt';
import { ok } from '@test/client';
import { startCompany } from '@test/company';
import { atOnce, inTurn, MINUTE, newOwner, outcomeOf, pairPhoneOf, tally, WRONG_PIN } from '@test/owners';

let company;
beforeAll(async () => (company = await startCompany()));
afterEach(() => jest.restoreAllMocks());
afterAll(() => company.stop());

const act = (path, body = undefined) => ok(company.office.post(`/office/api/${path}`, body));
const listed = async (id) =>
  (await ok(company.office.get('/office/api/staff'))).staff.find((one) => one.id === id);

/** Lets `meanwhile` happen between the spending of a try and the verdict on its PIN. */
function duringNextCheck(meanwhile) {
  const compare = bcrypt.compare;
  jest.spyOn(bcrypt, 'compare').mockImplementationOnce(async (pin, hash) => {
    await meanwhile();
    return compare(pin, hash);
  });
}

test('the right PIN gives a token that lasts twelve hours', async () => {
  const { id, pin, phone } = await newOwner(company);
  const session = await ok(phone.pin(pin));
  expect(session).toEqual({
    token: expect.stringMatching(/^[\w-]{43}$/),
    expiresAt: new Date(company.context.clock() + 720 * MINUTE).toISOString(),
    ownerId: id,
    ownerName: 'Second Owner',
  });
  await company.wait(720 * MINUTE - 1);
  expect(outcomeOf(await phone.open(session.token))).toBe('200');
  company.moveClock(1);
  expect(outcomeOf(await phone.open(session.token))).toBe('401 expired');
});

test("leading zeros count, Arabic-Indic digits are the same, and another owner's PIN is wrong", async () => {
  const { phone } = await newOwner(company, { pin: '004821' });
  expect(outcomeOf(await phone.pin('4821'))).toBe('401 wrong_pin');
  expect(outcomeOf(await phone.pin('482915'))).toBe('401 wrong_pin');
  expect(outcomeOf(await phone.pin('٠٠٤٨٢١'))).toBe('200');
});

test('what cannot be a PIN is refused without being repeated or counted', async () => {
  const { phone } = await newOwner(company);
  for (const pin of ['123', '123456789', '12a456', 270418, null, ['270418'], '']) {
    expect((await phone.pin(pin)).data).toEqual({ error: 'invalid', message: 'A PIN is 4 to 8 digits.' });
  }
  expect((await phone.pin(WRONG_PIN)).data.attemptsRemaining).toBe(4);
});

test('wrong PINs count down, and a right one, even as the fifth, starts the count again', async () => {
  const { pin, phone } = await newOwner(company);
  for (const attemptsRemaining of [4, 3, 2, 1]) {
    expect((await phone.pin(WRONG_PIN)).data).toMatchObject({ error: 'wrong_pin', attemptsRemaining });
  }
  await ok(phone.pin(pin));
  expect((await phone.pin(WRONG_PIN)).data.attemptsRemaining).toBe(4);
});

test('locks last 15, 30 and 60 minutes, and at twenty only a new PIN unlocks', async () => {
  const { id, pin, phone } = await newOwner(company);
  for (const minutes of [15, 30, 60]) {
    const retryAt = new Date(company.context.clock() + minutes * MINUTE).toISOString();
    const { status, data } = await inTurn(5, () => phone.pin(WRONG_PIN));
    expect([status, data.error, data.retryAt]).toEqual([429, 'locked', retryAt]);
    expect(await listed(id)).toMatchObject({ locked: true, lockedUntil: retryAt });
    company.moveClock(minutes * MINUTE - 1);
    expect((await phone.pin(pin)).data).toEqual({
      error: 'locked',
      message: 'Too many wrong tries. Try again in 1 minute.',
      retryAt,
    });
    company.moveClock(1);
  }
  expect((await inTurn(5, () => phone.pin(WRONG_PIN))).data).toMatchObject({
    error: 'locked',
    retryAt: null,
  });
  await company.wait(365 * 1440 * MINUTE);
  expect((await phone.pin(pin)).data).toMatchObject({ error: 'locked', retryAt: null });
  expect(await listed(id)).toMatchObject({ locked: true, lockedUntil: null });

  await act(`staff/${id}/pin`, { pin: '815203' });
  expect((await phone.pin(pin)).data.attemptsRemaining).toBe(4);
  await ok(phone.pin('815203'));
});

test("fifty wrong PINs at once, from two of an owner's phones, get five checked", async () => {
  const { id, pin, phone } = await newOwner(company);
  const phones = [phone, await pairPhoneOf(company, id)];
  const compare = jest.spyOn(bcrypt, 'compare');
  const replies = await atOnce(50, (index) => phones[index % 2].pin(String(500_000 + index)));
  expect(compare).toHaveBeenCalledTimes(5);
  expect(tally(replies)).toEqual({ '401 wrong_pin': 4, '429 locked': 46 });
  expect(outcomeOf(await (await pairPhoneOf(company, id)).pin(pin))).toBe('429 locked');
  // Nobody else is locked out.
  await company.signIn();
});

test("a new PIN ends that owner's sessions and nobody else's", async () => {
  const { id, pin, phone } = await newOwner(company);
  const { token } = await ok(phone.pin(pin));
  await act(`staff/${id}/pin`, { pin: '815203' });
  expect(outcomeOf(await phone.open(token))).toBe('401 expired');
  await ok(company.phone.get('/company'));
});

test('a PIN that Head Office replaces while it is being checked gives no session', async () => {
  const { id, pin, phone } = await newOwner(company);
  duringNextCheck(() => act(`staff/${id}/pin`, { pin: '815203' }));
  expect(outcomeOf(await phone.pin(pin))).toBe('401 wrong_pin');
});

test('a phone that is signed out while its PIN is being checked gets no session', async () => {
  const { pin, phone } = await newOwner(company);
  duringNextCheck(() => act(`devices/${phone.deviceId}/revoke`));
  expect(outcomeOf(await phone.pin(pin))).toBe('401 revoked');
});

test("signing a phone out holds at once, and leaves the owner's other phone alone", async () => {
  const { id, pin, phone } = await newOwner(company);
  const other = await pairPhoneOf(company, id);
  const [lost, kept] = [await ok(phone.pin(pin)), await ok(other.pin(pin))];
  await inTurn(2, () => act(`devices/${phone.deviceId}/revoke`));
  expect(tally([await phone.open(lost.token), await phone.pin(pin)])).toEqual({ '401 revoked': 2 });
  await ok(other.open(kept.token));
  expect(await listed(id)).toMatchObject({ phones: 1 });
});

test('deactivating an owner revokes their phones for good', async () => {
  const { id, pin, phone } = await newOwner(company);
  const { token } = await ok(phone.pin(pin));
  await act(`staff/${id}/deactivate`);
  expect(await listed(id)).toMatchObject({ active: false, phones: 0 });
  await act(`staff/${id}/activate`);
  expect(outcomeOf(await phone.open(token))).toBe('401 revoked');
  await ok((await pairPhoneOf(company, id)).pin(pin));
});

test('a phone can disconnect with its key alone, and the log tells the whole story', async () => {
  const { pin, phone } = await newOwner(company, { name: 'Logged Owner' });
  await ok(phone.pin(pin));
  await inTurn(7, () => phone.pin(WRONG_PIN));
  await ok(phone.client.post('/device/disconnect'));
  expect(outcomeOf(await phone.pin(pin))).toBe('401 revoked');

  const { events } = await ok(company.office.get('/office/api/security-log'));
  const theirs = events.filter(({ staffName }) => staffName === 'Logged Owner').reverse();
  expect(theirs.map(({ kind }) => kind).join(' ')).toBe(
    `owner_added code_issued paired signed_in ${'wrong_pin '.repeat(5)}locked disconnected`,
  );
  expect(theirs[4]).toMatchObject({
    summary: 'Wrong PIN',
    warning: true,
    deviceName: 'Second phone',
    address: '127.0.0.1',
  });
});
