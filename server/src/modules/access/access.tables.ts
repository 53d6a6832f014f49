import type { SecurityEventKind } from '@owner-dashboard/shared';
import type { Generated } from 'kysely';

/** Instants are milliseconds, and 0 is "never". */
export interface AccessTables {
  /** One for each start of a server that is not set up, so that any process's link works on every other. */
  setup_links: { token_hash: string; expires_at: number };
  /** One row once the server is set up. */
  office_account: { email: string; password_hash: string };
  office_sessions: { token_hash: string; expires_at: number };
  staff: {
    id: string;
    name: string;
    pin_hash: string;
    otp_secret: string | null;
    /** The 30-second step of the last code accepted. Neither it nor an earlier one works again. */
    otp_last_step: Generated<number>;
    /** Wrong PINs and authenticator codes in a row, and PINs still being checked. */
    failures: Generated<number>;
    locked_until: Generated<number>;
    active: Generated<number>;
    created_at: number;
  };
  pairing_codes: {
    code_hash: string;
    staff_id: string;
    device_id: string;
    used: Generated<number>;
    expires_at: number;
  };
  devices: {
    id: string;
    staff_id: string;
    name: string;
    key_hash: string;
    /** After a right PIN, how long this phone has to send the authenticator's code. */
    otp_due_by: Generated<number>;
    paired_at: number;
    last_seen_at: number;
    revoked_at: number | null;
  };
  phone_sessions: { token_hash: string; device_id: string; expires_at: number };
  integration_keys: {
    id: string;
    name: string;
    key_hash: string;
    created_at: number;
    revoked_at: number | null;
    last_success_at: Generated<number>;
    last_refusal_at: Generated<number>;
    last_refusal: string | null;
  };
  wrong_tries: { kind: string; network: string; tries: number; expires_at: number };
  /** Names are copied in, so that the log still reads after a backup has left the phones out. */
  security_events: {
    id: Generated<number>;
    at: number;
    kind: SecurityEventKind;
    staff_name: string | null;
    device_name: string | null;
    address: string | null;
  };
}

/** What a backup leaves out, so that restoring it lets nobody back in. In an order that is safe to delete. */
export const NOT_BACKED_UP = [
  'phone_sessions',
  'devices',
  'pairing_codes',
  'office_sessions',
  'setup_links',
] as const satisfies readonly (keyof AccessTables)[];
