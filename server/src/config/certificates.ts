import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { join } from 'node:path';
import { DAY_MS } from '@owner-dashboard/shared';
import { generate } from 'selfsigned';
import { codeOf } from '@/failure';
import { invalid } from '@/refusal';

/** Apple's systems refuse a certificate that lasts more than 825 days, even one trusted by hand. */
const LOCAL_LIFE_MS = 820 * DAY_MS;
const RENEW_WITHIN_MS = 30 * DAY_MS;

/** A certificate and its private key: their PEM text, or the files that hold it. */
export interface KeyPair {
  cert: string;
  key: string;
}

function readPem<Parsed>(file: string, what: string, parse: (pem: string) => Parsed): [string, Parsed] {
  try {
    const pem = readFileSync(file, 'utf8');
    return [pem, parse(pem)];
  } catch (error) {
    const code = codeOf(error);
    throw invalid(
      /^E[A-Z]+$/.test(code) ? `Cannot read ${file} (${code}).` : `${file} is not ${what} in PEM form.`,
    );
  }
}

/** Refuses a certificate that every phone would refuse. Its dates go by the real time, whatever `--now` says. */
export function readCertificate(files: KeyPair, host: string, goodUntil = Date.now()): KeyPair {
  const [cert, certificate] = readPem(files.cert, 'a certificate', (pem) => new X509Certificate(pem));
  const [key, privateKey] = readPem(files.key, 'an unencrypted private key', createPrivateKey);
  if (!certificate.checkPrivateKey(privateKey)) {
    throw invalid(`The key in ${files.key} does not belong to the certificate in ${files.cert}.`);
  }
  if (Date.parse(certificate.validTo) < goodUntil || Date.parse(certificate.validFrom) > Date.now()) {
    throw invalid(
      `The certificate in ${files.cert} is good only from ${certificate.validFrom} to ${certificate.validTo}.`,
    );
  }
  if (!(isIP(host) ? certificate.checkIP(host) : certificate.checkHost(host))) {
    throw invalid(`The certificate in ${files.cert} is not for ${host}; give its name in --public-url.`);
  }
  return { cert, key };
}

export const localCertificateFilesIn = (dataDir: string): KeyPair => ({
  cert: join(dataDir, 'local-certificate.pem'),
  key: join(dataDir, 'local-key.pem'),
});

/** Good for this computer's own addresses alone. It is no authority, so trusting it trusts nothing else. */
export async function makeLocalCertificate(): Promise<KeyPair> {
  const made = await generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    notBeforeDate: new Date(Date.now() - DAY_MS),
    notAfterDate: new Date(Date.now() + LOCAL_LIFE_MS),
    extensions: [
      { name: 'basicConstraints', cA: false },
      { name: 'extKeyUsage', serverAuth: true },
      {
        name: 'subjectAltName',
        altNames: [
          { type: 2, value: 'localhost' },
          { type: 7, ip: '127.0.0.1' },
          { type: 7, ip: '::1' },
        ],
      },
    ],
  });
  return { cert: made.cert, key: made.private };
}

/** The data folder's own certificate, made anew when it is missing, damaged or nearly out of date. */
export async function localCertificateIn(dataDir: string): Promise<KeyPair> {
  const files = localCertificateFilesIn(dataDir);
  try {
    return readCertificate(files, 'localhost', Date.now() + RENEW_WITHIN_MS);
  } catch {
    const made = await makeLocalCertificate();
    writeFileSync(files.key, made.key, { mode: 0o600 });
    writeFileSync(files.cert, made.cert);
    return made;
  }
}
