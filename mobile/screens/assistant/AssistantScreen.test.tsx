import { fireEvent, screen } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import * as Speech from 'expo-speech';
import { ExpoSpeechRecognitionModule as recogniser } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import * as app from '../../test/app';
import { fakeServer } from '../../test/fakeServer';
import { OTP } from '../../test/fixtures';

jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: async () => [{ identifier: 'en-gb-x-gba-local', language: 'en-GB' }],
}));

app.useFreshPhone();
const ANSWER = /Takings today are/;
const asked = () =>
  fakeServer.requests.filter(({ path }) => path === '/assistant/ask').map(({ body }) => body.text);
let events;

async function openAssistant({ onDevice = true } = {}) {
  events = new EventEmitter();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  Object.assign(recogniser, {
    supportsOnDeviceRecognition: () => onDevice,
    getSupportedLocales: async () => ({ installedLocales: ['en-QA'] }),
    requestMicrophonePermissionsAsync: async () => ({ granted: true }),
    addListener: (name, listener) =>
      events.on(name, listener) && { remove: () => events.off(name, listener) },
    start: jest.fn(),
    stop: () => events.emit('end'),
    abort: jest.fn(),
  });
  await app.signIn();
  await app.tap('Assistant');
}

async function holdAndSay(transcript) {
  await app.happen(() => fireEvent(screen.getByLabelText('Hold to talk'), 'pressIn'));
  await app.happen(() => events.emit('result', { results: [{ transcript }], isFinal: false }));
}

test('the microphone is hidden without on-device recognition', async () => {
  await openAssistant({ onDevice: false });
  expect(screen.queryByLabelText('Hold to talk')).toBeNull();
});

test('what is said while the microphone is held is asked on letting go', async () => {
  await openAssistant();
  await holdAndSay('sales today');
  expect(app.shows('sales today')).toBe(true);
  expect(asked()).toEqual([]);
  await app.happen(() => fireEvent(screen.getByLabelText('Hold to talk'), 'pressOut'));
  expect(asked()).toEqual(['sales today']);
  expect(app.shows(ANSWER)).toBe(true);
});

test('leaving the app stops the listening and asks nothing', async () => {
  await openAssistant();
  await holdAndSay('sales today');
  await app.leave();
  await app.comeBack();
  expect(recogniser.abort).toHaveBeenCalledTimes(1);
  expect(asked()).toEqual([]);
});

test.each([
  ['leaving the app', app.leave],
  ['closing the assistant', () => app.tap('Close')],
  ['Stop reading', () => app.tap('Stop reading')],
])('%s silences an answer', async (_, act) => {
  await openAssistant();
  await app.tap('How are sales today?');
  jest.clearAllMocks();
  await app.tap('Read aloud');
  expect(Speech.speak).toHaveBeenCalledWith('Takings today are 8123.45 riyals.', expect.anything());
  expect(Speech.stop).not.toHaveBeenCalled();
  await act();
  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

test('an expired session takes the PIN and the authenticator inline, then resends once', async () => {
  await openAssistant();
  fakeServer.expire();
  fakeServer.needsOtp = true;
  await app.tap('How are sales today?');
  await app.enterPin();
  expect(asked()).toHaveLength(1);
  await app.tapDigits(OTP);
  await app.pass(60_000);
  expect(asked()).toEqual(['How are sales today?', 'How are sales today?']);
  expect(app.shows(ANSWER)).toBe(true);
});
