import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../App';
import { fakePhone } from './fakePhone';
import { fakeServer } from './fakeServer';
import { LINK, PIN } from './fixtures';

export const TODAY = /8,123\.45/;

/** A new phone and a new server for each test, at 14:02 in Qatar, on a clock that the test moves. */
export function useFreshPhone() {
  beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse('2027-01-06T14:02:00+03:00') });
    fakePhone.reset();
    fakeServer.reset();
  });
  afterEach(async () => {
    await pass(0);
    jest.useRealTimers();
  });
}

/** Moves the clock on, and lets whatever that sets off come to rest. */
export async function pass(ms) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  for (let round = 0; round < 4; round++) await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Does something to the phone, and waits for the app to react. */
export async function happen(event) {
  await act(async () => void event());
  await pass(0);
}

export async function launch(app = <App />) {
  render(app);
  await pass(0);
}

export async function relaunch() {
  screen.unmount();
  await launch();
}

export async function tap(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass(0);
}

export async function choose(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await pass(0);
}

export function tapDigits(digits) {
  for (const digit of digits) fireEvent.press(screen.getByLabelText(digit));
  return pass(0);
}

export async function enterPin(pin = PIN) {
  await tapDigits(pin);
  await tap('Sign in');
}

export async function scan(data = LINK) {
  if (!screen.queryByTestId('camera')) await tap('Scan QR code');
  fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data });
  await pass(0);
}

export const answerPrompt = (passed) => happen(() => fakePhone.prompts.shift()(passed));

/** iOS passes through `inactive` on its way out; Android has no such state. */
export async function leave() {
  if (Platform.OS === 'ios') await happen(() => fakePhone.setAppState('inactive'));
  await happen(() => fakePhone.setAppState('background'));
}

export const comeBack = () => happen(() => fakePhone.setAppState('active'));

/** From a fresh install to the PIN screen. */
export async function pair(app = undefined) {
  await launch(app);
  await scan();
  await tap('Connect');
  await answerPrompt(true);
}

/** From a fresh install to Home. */
export async function signIn(app = undefined) {
  await pair(app);
  await enterPin();
}

/** Whether an owner, or their screen reader, can get at this text. */
export const shows = (text) => screen.queryAllByText(text).length > 0;

/** Whether this text is anywhere in the tree, hidden or not. */
export const holds = (text) => screen.queryAllByText(text, { includeHiddenElements: true }).length > 0;

export function expectNothingStored() {
  expect([...fakePhone.keychain.keys()]).toEqual([]);
  expect(fakePhone.snapshots()).toEqual([]);
}
