import fc from 'fast-check';
import { toArabicDigits } from './digits';
import {
  buildPairingLink,
  hostOf,
  parsePairingCode,
  parsePairingLink,
  parseServerAddress,
} from './pairing-link';

const SEEDED = { seed: 20270106, numRuns: 2000 };

test.each([
  ['bcdf-ghjk-lmnp', 'BCDFGHJKLMNP'],
  [' BCDF GHJK\tLMNP\n', 'BCDFGHJKLMNP'],
  ['BCDF–GHJK', 'BCDFGHJK'],
  [`\u200fABCD${toArabicDigits('1234')}`, 'ABCD1234'],
  ['BCDFGHJ', null],
  ['BCDFGHJKLMNPQ', null],
  ['BCDF_GHJK', null],
  ['straße12', null],
  ['', null],
])('the code %j reads as %j', (typed, code) => {
  expect(parsePairingCode(typed)).toBe(code);
});

test.each([
  ['office.example.com', 'https://office.example.com'],
  [' HTTPS://Office.Example.com:443/ ', 'https://office.example.com'],
  ['localhost:3101', 'https://localhost:3101'],
  ['example.com/Owners/app/', 'https://example.com/Owners/app'],
  ['[::1]:3101', 'https://[::1]:3101'],
])('the address %j means %s', (typed, address) => {
  expect(parseServerAddress(typed)).toEqual({ ok: true, address });
});

test.each([
  ['  ', 'empty'],
  ['http://office.example.com', 'not_https'],
  ['HTTP://localhost', 'not_https'],
  ['ftp://office.example.com', 'not_https'],
  ['https://office.example.com@evil.example', 'has_user'],
  ['owner:secret@office.example.com', 'has_user'],
  ['https://evil.example\\@office.example.com', 'has_user'],
  ['http:office.example.com', 'malformed'],
  ['javascript:alert(1)', 'malformed'],
  ['//office.example.com', 'malformed'],
  ['office.example.com:99999', 'malformed'],
  ['office.example.com/?next=1', 'malformed'],
  ['office example.com', 'malformed'],
  ['\u043effice.example.com', 'malformed'],
])('the address %j is refused as %s', (typed, fault) => {
  expect(parseServerAddress(typed)).toEqual({ ok: false, fault });
});

test.each([
  ['http://office.example.com/pair#BCDFGHJKLMNP', 'not_https'],
  ['https://office.example.com@evil.example/pair#BCDFGHJKLMNP', 'has_user'],
  ['https://office.example.com/menu#BCDFGHJKLMNP', 'not_a_link'],
  ['https://office.example.com/pair#SHORT', 'not_a_link'],
  ['office.example.com/pair#BCDFGHJKLMNP', 'not_a_link'],
  ['https://pair#BCDFGHJKLMNP', 'not_a_link'],
  ['WIFI:T:WPA;S:Guests;P:password;;', 'not_a_link'],
  ['BCDFGHJKLMNP', 'not_a_link'],
])('the QR code %j is refused as %s', (scanned, fault) => {
  expect(parsePairingLink(scanned)).toEqual({ ok: false, fault });
});

test('any link that Head Office can build reads back as it was built', () => {
  const address = fc
    .tuple(fc.domain(), fc.constantFrom('', ':8443'), fc.constantFrom('', '/owners', '/pair', '/a/b-c'))
    .filter(([host]) => !host.includes('xn--'))
    .map((parts) => `https://${parts.join('')}`);
  fc.assert(
    fc.property(fc.record({ address, code: fc.stringMatching(/^[A-Z0-9]{8,12}$/) }), (link) => {
      expect(parsePairingLink(buildPairingLink(link))).toEqual({ ok: true, ...link });
    }),
    SEEDED,
  );
});

test('whatever is scanned, requests go over HTTPS to the very host that the owner is shown', () => {
  const piece = fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom('a.example', 'b', '.', '/', '..', ':8443', '0x7f', '-') },
    fc.constantFrom('@', '\\', '#', '?', '%40', '%2f', ':', '//', 'http://', '[::1]', '\n', '\u202e', '。'),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  let accepted = 0;
  fc.assert(
    fc.property(
      fc.constantFrom('https://', 'http://', ''),
      fc.array(piece, { maxLength: 6 }),
      (scheme, pieces) => {
        const link = parsePairingLink(`${scheme}${pieces.join('')}/pair#BCDFGHJKLMNP`);
        if (!link.ok) return;
        accepted += 1;
        const target = new URL(`${link.address}/auth/pin`);
        expect(target).toMatchObject({
          protocol: 'https:',
          host: hostOf(link.address),
          username: '',
          search: '',
          hash: '',
        });
        expect(target.pathname).toMatch(/\/auth\/pin$/);
        expect(parseServerAddress(link.address)).toEqual({ ok: true, address: link.address });
      },
    ),
    SEEDED,
  );
  expect(accepted).toBeGreaterThan(50);
});
