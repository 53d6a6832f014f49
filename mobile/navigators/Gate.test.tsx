import { screen } from '@testing-library/react-native';
import ScreenCapture from 'expo-screen-capture/build/ExpoScreenCapture';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import * as app from '../test/app';
import { holds, shows, TODAY } from '../test/app';
import { fakePhone } from '../test/fakePhone';
import { fakeServer } from '../test/fakeServer';

const ANSWER = /Takings today are/;

app.useFreshPhone();
beforeEach(() => app.signIn());

describe('the lock', () => {
  test('stays open for 60 seconds away, and no longer', async () => {
    await app.leave();
    await app.pass(60_000);
    await app.comeBack();
    expect(shows(TODAY)).toBe(true);

    await app.leave();
    await app.pass(60_001);
    await app.comeBack();
    expect(shows(TODAY)).toBe(false);
    expect(fakePhone.prompts).toHaveLength(1);
  });

  test('closes when the clock is set back', async () => {
    await app.leave();
    await app.pass(10_000);
    jest.setSystemTime(Date.now() - 3_600_000);
    await app.comeBack();
    expect(shows('Locked')).toBe(true);
  });

  test('a failed prompt leaves a retry button and a way out, and does not come back by itself', async () => {
    await app.relaunch();
    await app.leave();
    await app.pass(90_000);
    await app.answerPrompt(false);
    await app.comeBack();
    expect(fakePhone.prompts).toEqual([]);
    expect(shows('Disconnect this phone')).toBe(true);
    expect(holds(TODAY)).toBe(false);

    await app.tap('Try again');
    await app.answerPrompt(true);
    expect(shows(TODAY)).toBe(true);
  });

  test.each(['before', 'after'])(
    'a slow prompt that ends %s the app is back does not lock it again',
    async (order) => {
      await app.relaunch();
      await app.leave();
      await app.pass(90_000);
      if (order === 'after') await app.comeBack();
      expect(fakePhone.prompts).toHaveLength(1);
      await app.answerPrompt(true);
      if (order === 'before') await app.comeBack();
      expect(fakePhone.prompts).toEqual([]);
      expect(shows(TODAY)).toBe(true);
    },
  );

  if (Platform.OS === 'android') {
    test('Back leaves the app, and does not close a sheet behind the lock', async () => {
      const handlers = new Set();
      const listen = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
        handlers.add(handler);
        return { remove: () => handlers.delete(handler) };
      });
      const exit = jest.spyOn(BackHandler, 'exitApp');
      await app.tap(/^Period/);
      await app.leave();
      await app.pass(120_000);
      await app.comeBack();
      await app.happen(() => fakePhone.setOnline(false));
      await app.happen([...handlers].at(-1));
      expect(exit).toHaveBeenCalledTimes(1);
      await app.answerPrompt(true);
      expect(shows('Last 7 days')).toBe(true);
      listen.mockRestore();
    });

    test('a prompt that was lost with its window does not block the next one', async () => {
      await app.relaunch();
      await app.relaunch();
      expect(shows('Try again')).toBe(false);
      await app.answerPrompt(true);
      expect(shows(TODAY)).toBe(true);
    });

    test('a prompt that never shows is no dead end', async () => {
      await app.relaunch();
      await app.tap('Cancel');
      await app.tap('Try again');
      await app.answerPrompt(true);
      expect(shows(TODAY)).toBe(true);
    });
  }

  test('an answer that arrives behind it is not spoken by a screen reader until it opens', async () => {
    const answersSpoken = () =>
      AccessibilityInfo.announceForAccessibility.mock.calls.filter(([said]) => ANSWER.test(said)).length;
    await app.tap('Assistant');
    const held = (fakeServer.held = []);
    await app.tap(/today/i);
    fakeServer.held = null;
    await app.leave();
    // A suspended app's timers stand still, so its request outlives the timeout.
    jest.setSystemTime(Date.now() + 120_000);
    await app.comeBack();
    await app.happen(held.pop());
    expect(shows('Locked') && holds(ANSWER)).toBe(true);
    expect(answersSpoken()).toBe(0);

    await app.answerPrompt(true);
    await app.leave();
    await app.comeBack();
    expect(answersSpoken()).toBe(1);
  });

  test('a passcode removed while the app was away blocks it on return', async () => {
    await app.leave();
    fakePhone.securityLevel = 0;
    const asked = fakeServer.requests.length;
    await app.comeBack();
    await app.pass(60_000);
    expect(shows('Set a passcode on this phone to view figures')).toBe(true);
    expect(holds(TODAY)).toBe(false);
    expect(fakeServer.requests).toHaveLength(asked);
  });
});

test('each new Android window is hidden from the app switcher, and iOS is asked only once', async () => {
  ScreenCapture.preventScreenCapture.mockClear();
  await app.relaunch();
  expect(ScreenCapture.preventScreenCapture).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  expect(ScreenCapture.enableAppSwitcherProtection).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

if (Platform.OS === 'ios') {
  test('the assistant and the lock, which iOS puts outside the root view, find their own safe area', async () => {
    await app.tap('Assistant');
    const modal = screen.UNSAFE_getAllByProps({ stackPresentation: 'fullScreenModal' })[0];
    await app.leave();
    await app.pass(120_000);
    await app.comeBack();
    for (const outside of [modal, screen.UNSAFE_getByType(FullWindowOverlay)])
      expect(outside.findAllByType(SafeAreaProvider)).toHaveLength(1);
  });
}

test('a change of network in the background sends nothing until the app is back', async () => {
  await app.leave();
  await app.happen(() => fakePhone.setOnline(false));
  await app.pass(120_000);
  fakeServer.requests = [];
  await app.happen(() => fakePhone.setOnline(true));
  await app.comeBack();
  expect(fakeServer.requests).toEqual([]);
  await app.answerPrompt(true);
  expect(fakeServer.count('/company')).toBe(1);
});

describe('storage', () => {
  test('that cannot be read is retried, not taken as unpaired', async () => {
    fakePhone.keychainFaults.add('read');
    await app.relaunch();
    expect(shows('Can’t open this phone’s secure storage') && shows('Disconnect this phone')).toBe(true);

    fakePhone.keychainFaults.clear();
    await app.tap('Try again');
    await app.answerPrompt(true);
    expect(shows(TODAY)).toBe(true);
  });

  test('left in the keychain from before a reinstall is discarded', async () => {
    fakePhone.uninstall();
    await app.relaunch();
    expect(shows('Connect to your company')).toBe(true);
    app.expectNothingStored();
  });

  test('that a wipe could not reach is wiped at the next start', async () => {
    fakePhone.keychainFaults.add('remove');
    fakeServer.revoke();
    await app.pass(30_000);
    expect(fakePhone.keychain.has('pairing')).toBe(true);

    fakePhone.keychainFaults.clear();
    await app.relaunch();
    expect(shows('Connect to your company')).toBe(true);
    app.expectNothingStored();
  });

  test('gives up a snapshot that was moved to another period', async () => {
    await app.tap(/^Period/);
    await app.choose(/^Yesterday/);
    const sql = `UPDATE snapshots SET sealed = (SELECT sealed FROM snapshots WHERE key LIKE '%yesterday%')
      WHERE key LIKE '%today%'`;
    expect(fakePhone.database.prepare(sql).run().changes).toBe(1);
    fakePhone.online = false;
    await app.relaunch();
    await app.answerPrompt(true);
    expect(holds(/QAR/)).toBe(false);
    expect(fakePhone.snapshots().filter(({ key }) => key.includes('today'))).toEqual([]);
  });
});
