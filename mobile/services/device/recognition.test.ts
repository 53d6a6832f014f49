import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as recogniser } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { listen, onDeviceLocale } from './recognition';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-speech-recognition', () => {
  const events = new (require('node:events').EventEmitter)();
  return {
    ExpoSpeechRecognitionModule: {
      events,
      addListener(name, listener) {
        events.on(name, listener);
        return { remove: () => events.off(name, listener) };
      },
      supportsOnDeviceRecognition: jest.fn(),
      getSupportedLocales: jest.fn(),
      requestMicrophonePermissionsAsync: jest.fn(),
      start: jest.fn(),
      stop: jest.fn(),
      abort: jest.fn(),
    },
  };
});

const android = Platform.OS === 'android';

function phone({ tag = 'en-GB', installed = ['ar-SA', 'en-US', 'en-GB'], onDevice = true, api = 34 } = {}) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(android ? api : '18.0');
  getLocales.mockReturnValue([{ languageTag: tag }]);
  recogniser.supportsOnDeviceRecognition.mockReturnValue(onDevice);
  recogniser.getSupportedLocales.mockResolvedValue({
    locales: ['ar-SA', 'en-US', 'en-GB'],
    installedLocales: installed,
  });
}

describe('the microphone is offered', () => {
  test("in exactly the phone's own locale", async () => {
    phone();
    expect(await onDeviceLocale('en')).toBe('en-GB');
  });

  test('in another installed locale on Android, but never on iOS', async () => {
    phone({ tag: 'en-QA' });
    expect([await onDeviceLocale('ar'), await onDeviceLocale('en')]).toEqual(
      android ? ['ar-SA', 'en-US'] : [null, null],
    );
  });

  test('not for a language that is supported but not installed', async () => {
    phone({ tag: 'ar-SA', installed: ['en-US'] });
    expect(await onDeviceLocale('ar')).toBeNull();
  });

  test('not without on-device recognition, or when the phone cannot say', async () => {
    phone({ onDevice: false });
    expect(await onDeviceLocale('en')).toBeNull();
    phone();
    recogniser.getSupportedLocales.mockRejectedValue(new Error('error_14'));
    expect(await onDeviceLocale('en')).toBeNull();
  });

  test('on Android only from API 33, whatever the support check says', async () => {
    phone({ api: 32 });
    expect(await onDeviceLocale('en')).toBe(android ? null : 'en-GB');
  });
});

describe('holding to talk', () => {
  const hear = (transcript, isFinal) =>
    recogniser.events.emit('result', { results: [{ transcript }], isFinal });

  function hold({ granted = true } = {}) {
    jest.clearAllMocks();
    const asked = Promise.resolve({ granted });
    recogniser.requestMicrophonePermissionsAsync.mockReturnValue(asked);
    const onEnd = jest.fn();
    return { asked, onEnd, ...listen('en-GB', { onWords: jest.fn(), onEnd }) };
  }

  test('demands on-device recognition, and joins the phrases around a pause', async () => {
    const { asked, onEnd, finish } = hold();
    await asked;
    expect(recogniser.start).toHaveBeenCalledWith(
      expect.objectContaining({ lang: 'en-GB', requiresOnDeviceRecognition: true }),
    );
    hear('sales', false);
    hear('sales today', true);
    hear(' in', false);
    finish();
    expect(recogniser.stop).toHaveBeenCalledTimes(1);
    hear(' in Lusail', true);
    recogniser.events.emit('end');
    expect(onEnd.mock.calls).toEqual([[{ words: 'sales today in Lusail' }]]);
    expect(recogniser.events.eventNames()).toEqual([]);
  });

  test('never opens the microphone when it is refused, or let go during the permission prompt', async () => {
    const refused = hold({ granted: false });
    await refused.asked;
    expect(refused.onEnd).toHaveBeenCalledWith({ problem: 'denied' });
    expect(recogniser.start).not.toHaveBeenCalled();
    const released = hold();
    released.finish();
    await released.asked;
    expect(released.onEnd.mock.calls).toEqual([[{ problem: 'unheard' }]]);
    expect(recogniser.start).not.toHaveBeenCalled();
  });

  test('cancelling drops what was heard', async () => {
    const { asked, onEnd, cancel } = hold();
    await asked;
    hear('sales', true);
    cancel();
    recogniser.events.emit('end');
    expect(recogniser.abort).toHaveBeenCalledTimes(1);
    expect(onEnd).not.toHaveBeenCalled();
  });
});
