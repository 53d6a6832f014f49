import { fireEvent, screen } from '@testing-library/react-native';
import * as app from '../../test/app';
import { shows } from '../../test/app';
import { fakePhone } from '../../test/fakePhone';
import { fakeServer } from '../../test/fakeServer';
import { CODE, LINK, SERVER_URL } from '../../test/fixtures';

app.useFreshPhone();

async function type(address, code) {
  fireEvent.changeText(screen.getByLabelText('Server address'), address);
  fireEvent.changeText(screen.getByLabelText('Pairing code'), code);
  await app.tap('Continue');
}

test('with the camera denied, a note says so and a typed code pairs', async () => {
  fakePhone.cameraAllowed = false;
  await app.launch();
  await app.tap('Scan QR code');
  expect(shows(/The camera is off for this app/)).toBe(true);
  expect(shows('Scan QR code')).toBe(false);

  await type('Office.Example.com', 'bcdf ghjk-lmnp');
  await app.tap('Connect');
  await app.answerPrompt(true);
  expect(shows('Enter your PIN')).toBe(true);
  expect(fakeServer.requests.at(-1).body).toEqual({ code: CODE, deviceName: 'Test phone' });
});

test('a pasted link fills both fields, and one typed letter by letter works too', async () => {
  await app.launch();
  fireEvent.changeText(screen.getByLabelText('Pairing code'), LINK);
  expect(screen.getByLabelText('Server address')).toHaveDisplayValue(SERVER_URL);
  expect(screen.getByLabelText('Pairing code')).toHaveDisplayValue(CODE);

  fireEvent.changeText(screen.getByLabelText('Pairing code'), '');
  for (let end = 1; end <= LINK.length; end++) {
    fireEvent.changeText(screen.getByLabelText('Server address'), LINK.slice(0, end));
  }
  await app.tap('Continue');
  expect(shows('Doha office')).toBe(true);
});

test('an unsafe address, a short code and a stranger’s QR code are refused before any request', async () => {
  await app.launch();
  await type('http://office.example.com', 'BCDF');
  expect(shows(/must start with https/) && shows('A code has 8 to 12 letters and digits.')).toBe(true);
  await type('office.example.com@evil.example', CODE);
  expect(shows(/can’t have a user name/)).toBe(true);
  await app.scan('https://example.com/menu');
  expect(shows(/isn’t a pairing QR code/)).toBe(true);
  await app.scan(LINK.replace('https', 'http'));
  expect(shows(/must start with https/)).toBe(true);
  expect(fakeServer.requests).toEqual([]);
});

test.each([
  [null, 'office.example.com', /^Code not recognised$/],
  [null, 'www.example.com', /isn’t a company server/],
  ['portal JSON', 'office.example.com', /isn’t a company server/],
  ['bad certificate', 'office.example.com', /doesn’t trust the server’s certificate/],
  ['too many', 'office.example.com', /Too many tries/],
  ['timeout', 'office.example.com', /Can’t reach the server/],
])('fault %s at %s has its own message, and what was typed stays', async (fault, address, message) => {
  fakeServer.fault = fault;
  await app.launch();
  await type(address, 'ZZZZ-ZZZZ');
  await app.pass(10_000);
  expect(shows(message)).toBe(true);
  expect(screen.getByLabelText('Pairing code')).toHaveDisplayValue('ZZZZ-ZZZZ');
});

test('a camera that reports one code many times makes one request', async () => {
  await app.launch();
  await app.tap('Scan QR code');
  const { onBarcodeScanned } = screen.getByTestId('camera').props;
  await app.happen(() => [1, 2, 3].forEach(() => onBarcodeScanned({ data: LINK })));
  expect(fakeServer.count('/pair/resolve')).toBe(1);
});

test('a phone that cannot store its key says so, and gives the key back', async () => {
  await app.launch();
  await app.scan();
  fakePhone.keychainFaults.add('write');
  await app.tap('Connect');
  expect(shows(/couldn’t store the connection/)).toBe(true);
  expect(fakeServer.count('/device/disconnect')).toBe(1);
  expect(fakeServer.companyKey).toBeNull();
});

test('the language can be chosen before pairing, keeps what was typed, and is remembered', async () => {
  await app.launch();
  fireEvent.changeText(screen.getByLabelText('Server address'), SERVER_URL);
  fireEvent.changeText(screen.getByLabelText('Pairing code'), CODE);
  await app.tap('العربية');
  await app.tap('متابعة');
  expect(shows('هل تريد الاتصال بهذا الخادم؟')).toBe(true);
  expect(fakeServer.requests.at(-1).headers.get('Accept-Language')).toMatch(/^ar/);

  await app.relaunch();
  await app.tap('English');
  expect(shows('Connect to your company')).toBe(true);
});
