import { OTP_LENGTH, type AuthenticatorEnrolment } from '@owner-dashboard/shared';
import { Secret, TOTP } from 'otpauth';
import { qrImageOf } from './qr-image';

const RFC_6238 = { algorithm: 'SHA1', digits: OTP_LENGTH, period: 30 };

export const newOtpSecret = (): string => new Secret({ size: 20 }).base32;

export async function enrolmentOf(
  secret: string,
  company: string,
  owner: string,
): Promise<AuthenticatorEnrolment> {
  // Authenticator apps split the label at a colon, and a long one would not fit in a QR code.
  const asLabel = (name: string): string => [...name.replaceAll(':', ' ')].slice(0, 40).join('');
  const otpauthUrl = new TOTP({
    ...RFC_6238,
    secret,
    issuer: asLabel(company),
    label: asLabel(owner),
  }).toString();
  return { otpauthUrl, otpauthQr: await qrImageOf(otpauthUrl), otpSecret: secret };
}

/** The 30-second step that this code belongs to, if that is now or one step either way. */
export function stepOfCode(secret: string, code: string, now: number): number | null {
  const totp = new TOTP({ ...RFC_6238, secret });
  const drift = totp.validate({ token: code, timestamp: now, window: 1 });
  return drift === null ? null : totp.counter({ timestamp: now }) + drift;
}
