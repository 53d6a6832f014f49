import { screen, within } from '@testing-library/react-native';
import ScreenCapture from 'expo-screen-capture/build/ExpoScreenCapture';
import { ActivityIndicator, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import * as app from './app';
import { holds, shows, TODAY } from './app';
import { fakePhone } from './fakePhone';
import { fakeServer } from './fakeServer';
import { CODE, LOGO, OTP, PIN } from './fixtures';

app.useFreshPhone();

test('check 1: with no device passcode, the app blocks and asks the server for nothing', async () => {
  fakePhone.securityLevel = 0;
  await app.launch();
  await app.pass(120_000);
  expect(shows('Set a passcode on this phone to view figures')).toBe(true);
  expect(holds('Scan QR code')).toBe(false);
  expect(fakeServer.requests).toEqual([]);

  await app.leave();
  fakePhone.securityLevel = 1;
  await app.comeBack();
  expect(shows('Scan QR code')).toBe(true);
});

test('check 2: a scanned code shows the server, and Cancel stores nothing', async () => {
  await app.launch();
  await app.scan();
  for (const fact of ['Doha office', 'Test Group', 'office.example.com']) expect(shows(fact)).toBe(true);
  expect(screen.getByRole('button', { name: 'Connect' })).toBeEnabled();

  await app.tap('Cancel');
  expect(shows('Connect to your company')).toBe(true);
  expect(fakeServer.requests.map(({ path }) => path)).toEqual(['/pair/resolve']);
  app.expectNothingStored();
});

test('check 3: after PIN and authenticator Home loads, and storage holds a token but no PIN or figure', async () => {
  fakeServer.needsOtp = true;
  await app.signIn();
  expect(shows('Enter your authenticator code')).toBe(true);
  expect(fakeServer.count('/dashboard')).toBe(0);

  await app.tapDigits(OTP);
  expect(shows(TODAY)).toBe(true);
  expect(fakePhone.keychain.get('session')).toContain(fakeServer.token);
  expect(fakePhone.snapshots().length).toBeGreaterThan(0);
  const stored = fakePhone.everythingStored();
  for (const secret of [PIN, OTP, CODE, '8123.45', 'takings', 'West Bay'])
    expect(stored).not.toContain(secret);
  expect(fakePhone.database.serialize().toString('latin1')).not.toMatch(/company-key|session-token/);
});

test('check 7: reopened in airplane mode, the last figures show as not live, with their time', async () => {
  await app.signIn();
  await app.happen(() => fakePhone.setOnline(false));
  // Long enough for the token to lapse, which only the server may act on.
  jest.setSystemTime(Date.now() + 13 * 3_600_000);
  await app.relaunch();
  expect(holds(TODAY)).toBe(false);

  await app.answerPrompt(true);
  expect(shows(TODAY)).toBe(true);
  expect(shows(/^Not live · updated .*14:02/)).toBe(true);
  expect(screen.UNSAFE_queryByType(ActivityIndicator)).toBeNull();

  await app.happen(() => fakePhone.setOnline(true));
  expect(shows(/Not live/)).toBe(false);
});

test('check 9: revoked on the next poll, the app returns to Connect and the figures are gone', async () => {
  await app.signIn();
  fakeServer.revoke();
  await app.pass(30_000);
  expect(shows('Connect to your company')).toBe(true);
  expect(shows(/Head Office signed this phone out/)).toBe(true);
  expect(holds(TODAY)).toBe(false);
  app.expectNothingStored();

  await app.relaunch();
  expect(shows('Connect to your company')).toBe(true);
});

test('check 12: the app switcher shows no figures, and a return after 2 minutes asks to unlock', async () => {
  await app.signIn();
  await app.tap(/^Period/);
  await app.leave();
  expect(screen.queryAllByText(/./)).toEqual([]);
  const cover = screen.getByTestId('logo-cover');
  expect(within(cover).getByTestId('company-logo', { includeHiddenElements: true })).toHaveProp('source', {
    uri: LOGO,
  });
  for (const figure of screen.getAllByText(TODAY, { includeHiddenElements: true }))
    expect(figure).not.toBeVisible();
  if (Platform.OS === 'ios') {
    expect(within(screen.UNSAFE_getByType(FullWindowOverlay)).getByTestId('logo-cover')).toBe(cover);
    expect(ScreenCapture.enableAppSwitcherProtection).toHaveBeenCalled();
    // On iOS this one would blank the logo too.
    expect(ScreenCapture.preventScreenCapture).not.toHaveBeenCalled();
  } else {
    expect(ScreenCapture.preventScreenCapture).toHaveBeenCalled();
  }

  const asked = fakeServer.requests.length;
  await app.pass(120_000);
  await app.comeBack();
  expect(fakePhone.prompts).toHaveLength(1);
  expect(shows('Locked')).toBe(true);
  expect(shows(TODAY) || shows('Yesterday')).toBe(false);
  expect(fakeServer.requests).toHaveLength(asked);

  await app.answerPrompt(true);
  expect(shows('Yesterday')).toBe(true);
});
