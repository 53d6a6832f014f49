import { Secret } from 'otpauth';
import { ok } from '@test/client';
import { startCompany } from '@test/company';
import { inTurn, MINUTE, newOwner, otpAt, outcomeOf, pairPhoneOf, tally, WRONG_PIN } from '@test/owners';
import { stepOfCode } from './authenticator';

// The SHA-1 rows of RFC 6238, appendix B. Its codes have eight digits, of which ours are the last six.
test.each([
  [59, '94287082'],
  [1111111109, '07081804'],
  [1111111111, '14050471'],
  [1234567890, '89005924'],
  [2000000000, '69279037'],
  [20000000000, '65353130'],
])("RFC 6238's test vector at %i seconds", (seconds, code) => {
  const { base32 } = Secret.fromUTF8('12345678901234567890');
  expect(stepOfCode(base32, code.slice(2), seconds * 1000)).toBe(Math.floor(seconds / 30));
});

describe('signing in with an authenticator', () => {
  let company;
  beforeAll(async () => (company = await startCompany()));
  afterAll(() => company.stop());

  const codeIn = (otpauthUrl, steps = 0) => otpAt(otpauthUrl, company.context.clock() + steps * 30_000);
  const enrolled = async () => {
    const owner = await newOwner(company, { authenticator: true });
    return { ...owner, code: (steps = 0) => codeIn(owner.otpauthUrl, steps) };
  };
  const requireOtp = (id, required) =>
    ok(company.office.post(`/office/api/staff/${id}/authenticator`, { required }));

  test('check 3: the right PIN asks for the code, and only the code gives a token', async () => {
    const { pin, phone, code } = await enrolled();
    const { status, data } = await phone.pin(pin);
    expect([status, data]).toEqual([401, { error: 'otp_required', message: expect.any(String) }]);
    await ok(phone.open((await ok(phone.otp(code()))).token));
    expect(outcomeOf(await phone.otp(code(1)))).toBe('401 pin_required');
  });

  test('a code is good one step either way, and no further', async () => {
    const { pin, phone, code } = await enrolled();
    const outcomes = [];
    for (const steps of [-2, 2, -1, 1]) {
      await phone.pin(pin);
      outcomes.push(outcomeOf(await phone.otp(code(steps))));
    }
    expect(outcomes).toEqual(['401 wrong_otp', '401 wrong_otp', '200', '200']);
  });

  test('a code cannot be used twice, even by two phones at once', async () => {
    const { id, pin, phone, code } = await enrolled();
    const phones = [phone, await pairPhoneOf(company, id)];
    for (const each of phones) await each.pin(pin);
    expect(tally(await Promise.all(phones.map((each) => each.otp(code()))))).toEqual({
      200: 1,
      '401 wrong_otp': 1,
    });
    await phone.pin(pin);
    expect(tally([await phone.otp(code()), await phone.otp(code(-1))])).toEqual({ '401 wrong_otp': 2 });
  });

  test('a code works only within five minutes of a right PIN from the same phone', async () => {
    const { id, pin, phone, code } = await enrolled();
    await phone.pin(WRONG_PIN);
    expect(outcomeOf(await phone.otp(code()))).toBe('401 pin_required');
    await phone.pin(pin);
    expect(outcomeOf(await (await pairPhoneOf(company, id)).otp(code()))).toBe('401 pin_required');
    company.moveClock(5 * MINUTE);
    expect(outcomeOf(await phone.otp(code()))).toBe('401 pin_required');
  });

  test("wrong codes share the PIN's count, which a right PIN neither resets nor adds to", async () => {
    const { pin, phone, code } = await enrolled();
    await inTurn(2, () => phone.pin(WRONG_PIN));
    for (const attemptsRemaining of [2, 1]) {
      expect(outcomeOf(await phone.pin(pin))).toBe('401 otp_required');
      expect((await phone.otp(code(9))).data).toMatchObject({ error: 'wrong_otp', attemptsRemaining });
    }
    expect(outcomeOf(await phone.pin(pin))).toBe('401 otp_required');
    expect(tally([await phone.otp(code(9)), await phone.otp(code())])).toEqual({ '429 locked': 2 });
  });

  test('a new PIN cancels a step that the old one began', async () => {
    const { id, pin, phone, code } = await enrolled();
    await phone.pin(pin);
    await ok(company.office.post(`/office/api/staff/${id}/pin`, { pin: '815203' }));
    expect(outcomeOf(await phone.otp(code()))).toBe('401 pin_required');
  });

  test('Head Office can require it, enrol it afresh and remove it, and sees each secret once', async () => {
    const { id, pin, phone } = await newOwner(company);
    const { token } = await ok(phone.pin(pin));
    const [first, second] = [await requireOtp(id, true), await requireOtp(id, true)];
    expect(second.otpauthUrl).toMatch(/^otpauth:\/\/totp\/Test%20Group:Second%20Owner\?/);
    expect(JSON.stringify(await ok(company.office.get('/office/api/staff')))).not.toContain(second.otpSecret);
    expect(outcomeOf(await phone.open(token))).toBe('401 expired');

    await phone.pin(pin);
    expect(outcomeOf(await phone.otp(codeIn(first.otpauthUrl)))).toBe('401 wrong_otp');
    await ok(phone.otp(codeIn(second.otpauthUrl)));
    await requireOtp(id, false);
    await ok(phone.pin(pin));
  });
});
