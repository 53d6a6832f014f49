import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import axios from 'axios';
import { generate } from 'selfsigned';
import { localCertificateFilesIn, localCertificateIn } from '@/config/certificates';
import { serverOptionsOf } from '@/config/network';
import { clientFor, ok, setUpCompany } from '@test/client';
import { startEmptyServer } from '@test/company';
import { newStorage } from '@test/database';
import { inTurn, outcomeOf } from '@test/owners';

const publicUrl = 'https://owners.example.com';
let storage, good, lapsed;

async function certificateFiles(name, dates = {}) {
  const made = await generate([{ name: 'commonName', value: name }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 2, value: 'owners.example.com' }] }],
    ...dates,
  });
  const files = { cert: join(storage.dataDir, `${name}.crt`), key: join(storage.dataDir, `${name}.key`) };
  writeFileSync(files.cert, made.cert);
  writeFileSync(files.key, made.private);
  return files;
}

beforeAll(async () => {
  storage = await newStorage();
  good = await certificateFiles('good');
  lapsed = await certificateFiles('lapsed', {
    notBeforeDate: new Date('2020-01-01'),
    notAfterDate: new Date('2021-01-01'),
  });
});
afterAll(() => storage.remove());

describe("serve's flags", () => {
  test("only the company's own certificate opens the server to the network unasked", () => {
    const hostFor = (flags) => serverOptionsOf(flags).host;
    expect([{}, { publicUrl, proxy: '127.0.0.1' }, { publicUrl, ...good }].map(hostFor)).toEqual([
      '127.0.0.1',
      '127.0.0.1',
      '0.0.0.0',
    ]);
  });

  test.each([
    [() => ({ host: '0.0.0.0' }), /give the company's --cert and --key, or its --proxy/],
    [() => ({ publicUrl }), /give the company's --cert and --key, or its --proxy/],
    [() => ({ proxy: '127.0.0.1' }), /Give the address that phones will use/],
    [() => ({ publicUrl, proxy: 'true' }), /--proxy must be the proxy's IP addresses/],
    [() => ({ publicUrl: 'http://owners.example.com', ...good }), /must be an HTTPS address/],
    [() => ({ publicUrl, ...good, preview: true }), /only on loopback/],
    [() => ({ publicUrl, proxy: '127.0.0.1', now: '2027-01-06T13:00' }), /only on loopback/],
    [() => ({ publicUrl, cert: good.cert }), /go together/],
    [() => ({ publicUrl, ...good, proxy: '127.0.0.1' }), /not both/],
    [() => ({ publicUrl, ...good, cert: `${good.cert}.missing` }), /^Cannot read .*missing \(ENOENT\)\.$/],
    [() => ({ publicUrl, cert: good.key, key: good.cert }), /is not a certificate in PEM form/],
    [() => ({ publicUrl, ...good, key: good.cert }), /is not an unencrypted private key/],
    [() => ({ publicUrl, ...good, key: lapsed.key }), /does not belong to the certificate/],
    [() => ({ publicUrl, ...lapsed }), /is good only from .*2020.* to .*2021/],
    [() => ({ publicUrl: 'https://other.example.com', ...good }), /is not for other\.example\.com/],
  ])('mixture %# is refused', (flags, sentence) => {
    expect(() => serverOptionsOf(flags())).toThrow(sentence);
  });
});

test('the local certificate is kept between starts, and replaced when damaged', async () => {
  const first = await localCertificateIn(storage.dataDir);
  expect(await localCertificateIn(storage.dataDir)).toEqual(first);
  writeFileSync(localCertificateFilesIn(storage.dataDir).key, '');
  expect((await localCertificateIn(storage.dataDir)).cert).not.toBe(first.cert);
});

test("the company's certificate is served under its name, and plain HTTP gets no answer", async () => {
  const options = serverOptionsOf({ port: 0, host: '127.0.0.1', publicUrl, ...good });
  const server = await startEmptyServer(options);
  const client = clientFor(`https://127.0.0.1:${server.port}`, options.certificate.cert);
  try {
    const { status, headers } = await client.as({ Host: 'owners.example.com' }).get('/health');
    expect([status, headers['strict-transport-security']]).toEqual([200, 'max-age=31536000']);
    await expect(axios.get(`http://127.0.0.1:${server.port}/health`, { proxy: false })).rejects.toThrow();
  } finally {
    client.close();
    await server.stop();
  }
});

describe("behind the company's proxy", () => {
  let server;
  const start = async (proxy) => {
    server = await startEmptyServer(serverOptionsOf({ port: 0, publicUrl: `${publicUrl}/owners/`, proxy }));
  };
  afterEach(() => server.stop());

  const direct = (headers = {}) => clientFor(`http://127.0.0.1:${server.port}`, undefined).as(headers);
  const from = (addresses, headers = {}) =>
    direct({ 'X-Forwarded-Proto': 'https', 'X-Forwarded-For': addresses, ...headers });

  test('links carry the public address, and limits follow the address that the proxy saw', async () => {
    await start('127.0.0.1');
    const company = await setUpCompany((headers) => from('192.0.2.1', headers), server.setupToken);
    expect((await company.newCode()).link).toMatch(
      /^https:\/\/owners\.example\.com\/owners\/pair#[A-Z]{12}$/,
    );
    const key = await ok(company.office.post('/office/api/integration-keys', { name: 'Kiosks' }));
    expect(key.address).toBe('https://owners.example.com/owners');
    const { events } = await ok(company.office.get('/office/api/security-log'));
    expect(events.find(({ kind }) => kind === 'signed_in').address).toBe('192.0.2.1');

    const guess = async (addresses) =>
      outcomeOf(await from(addresses).post('/pair/resolve', { code: 'BBBBBBBBBBBB' }));
    let next = 0;
    expect(await inTurn(11, () => guess(`198.51.100.${++next}, 192.0.2.7`))).toBe('429 too_many_tries');
    expect(await inTurn(11, () => guess(`2001:db8::${++next}`))).toBe('429 too_many_tries');
    expect(await guess('192.0.2.8')).toBe('404 not_found');
    expect(outcomeOf(await direct().post('/pair/resolve', {}))).toBe('403 https_only');
  });

  test('a caller that is not the proxy gets nothing but the health check', async () => {
    await start('192.0.2.0/24');
    expect(outcomeOf(await from('192.0.2.1').get('/pair'))).toBe('403 https_only');
    await ok(direct().get('/health'));
  });
});
