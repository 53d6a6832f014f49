import { screen } from '@testing-library/react-native';
import * as app from '../../test/app';
import { holds, shows, TODAY } from '../../test/app';
import { fakePhone } from '../../test/fakePhone';
import { fakeServer } from '../../test/fakeServer';
import { OTP, PIN } from '../../test/fixtures';

app.useFreshPhone();

test('the PIN is masked, takes 4 to 8 digits, and is cleared once sent', async () => {
  await app.pair();
  await app.tapDigits('048');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  await app.tapDigits('2917777');
  expect(holds(/048/)).toBe(false);
  expect(screen.getByLabelText('Digits entered: 8')).toBeOnTheScreen();

  await app.tap('Delete');
  await app.tap('Sign in');
  expect(fakeServer.requests.at(-1).body).toEqual({ pin: '0482917' });
  expect(shows('Wrong PIN. 4 attempts left.')).toBe(true);
  expect(screen.getByLabelText('Digits entered: 0')).toBeOnTheScreen();
});

test('a lockout says when it ends, or that only Head Office can end it', async () => {
  await app.pair();
  Object.assign(fakeServer, {
    attemptsRemaining: 1,
    retryAt: new Date(2027, 0, 6, 14, 17, 20).toISOString(),
  });
  await app.enterPin('1111');
  expect(shows('Too many wrong tries. Try again at 14:18.')).toBe(true);

  fakeServer.retryAt = null;
  await app.enterPin(PIN);
  expect(shows('Too many wrong tries. Ask Head Office for a new PIN.')).toBe(true);
});

test('the authenticator step survives a trip to another app, and falls back to the PIN when it lapses', async () => {
  fakeServer.needsOtp = true;
  await app.signIn();
  await app.tapDigits('000000');
  expect(shows('Wrong code. 4 attempts left.')).toBe(true);

  await app.leave();
  await app.pass(20_000);
  await app.comeBack();
  fakeServer.pinPassed = false;
  await app.tapDigits(OTP);
  expect(shows('Enter your PIN') && shows('That took too long. Enter your PIN again.')).toBe(true);
});

test('an expired session asks for the PIN and returns to the same place', async () => {
  await app.signIn();
  await app.tap('Settings');
  fakeServer.expire();
  await app.pass(30_000);
  expect(shows('Enter your PIN')).toBe(true);
  expect(shows('Settings') || shows(TODAY)).toBe(false);

  await app.enterPin();
  expect(shows('Settings')).toBe(true);
});

test('a restart, even offline, does not skip the PIN after an expiry', async () => {
  await app.signIn();
  fakeServer.expire();
  await app.pass(30_000);
  fakePhone.online = false;
  await app.relaunch();
  await app.answerPrompt(true);
  expect(shows('Enter your PIN')).toBe(true);
  expect(holds(TODAY)).toBe(false);

  await app.enterPin();
  expect(shows(/Can’t reach the server/)).toBe(true);
});

test('the assistant asks for the PIN in place, and closing it brings up the PIN screen', async () => {
  await app.signIn();
  await app.tap(/assistant/i);
  fakeServer.expire();
  await app.tap('How are sales today?');
  expect(shows('Assistant') && shows('Your session has ended.')).toBe(true);
  expect(shows(TODAY) || shows('Disconnect this phone')).toBe(false);

  await app.leave();
  expect(shows('Assistant')).toBe(false);
  await app.comeBack();
  await app.tap('Close');
  expect(shows('Enter your PIN') && shows('Disconnect this phone')).toBe(true);
  expect(shows(TODAY)).toBe(false);
});

test('Disconnect asks first, then tells the server and wipes', async () => {
  await app.pair();
  await app.tap('Disconnect this phone');
  await app.tap('Cancel');
  expect(fakePhone.keychain.has('pairing')).toBe(true);

  await app.tap('Disconnect this phone');
  await app.tap('Disconnect');
  expect(shows('This phone is disconnected, and its figures were removed.')).toBe(true);
  expect(fakeServer.companyKey).toBeNull();
  app.expectNothingStored();
});

test('Disconnect wipes without waiting for a silent server, and then says that it was not told', async () => {
  await app.signIn();
  await app.tap('Settings');
  fakeServer.fault = 'timeout';
  await app.tap('Disconnect this phone');
  await app.tap('Disconnect');
  app.expectNothingStored();
  await app.pass(10_000);
  expect(shows(/ask Head Office to sign it out too/)).toBe(true);
});
