// Paths are under /office/api. Until the server is set up, every route but POST /setup answers
// 503 `not_set_up`. Without a good cookie, every route but POST /setup and POST /session answers 401 `signed_out`.

export const MIN_PASSWORD_LENGTH = 10;

/** POST /setup → OfficeSession, and sets the cookie. 403 `bad_setup_link`; 409 once set up. */
export interface SetUpRequest {
  /** From the link's `#setup=`. */
  token: string;
  companyName: string;
  timeZone?: string;
  email: string;
  password: string;
}

/** POST /session → OfficeSession, and sets the cookie. 401 `wrong_password`; 429 `too_many_tries`. */
export interface OfficeSignInRequest {
  email: string;
  password: string;
}

/** GET /session. DELETE /session signs out (204). */
export interface OfficeSession {
  email: string;
  companyName: string;
  timeZone: string;
}

/** POST /password → OfficeSession. Signs every other browser out. 400 if the current one is wrong. */
export interface NewPasswordRequest {
  currentPassword: string;
  newPassword: string;
}

/**
 * An owner. POST /staff/{id}/deactivate (which signs their phones out) and POST /staff/{id}/activate
 * answer 204.
 */
export interface StaffMember {
  id: string;
  name: string;
  active: boolean;
  authenticator: boolean;
  locked: boolean;
  /** While locked: when it lifts, or null when only a new PIN unlocks. */
  lockedUntil: string | null;
  /** Paired phones that are not signed out. */
  phones: number;
  createdAt: string;
}

/** GET /staff, by name. */
export interface StaffList {
  staff: StaffMember[];
}

/** POST /staff → NewStaff. An easy PIN is a 400. */
export interface NewStaffRequest {
  name: string;
  pin: string;
  authenticator?: boolean;
}

/** Shown once. `otpauthQr` is an image as a `data:` URL, and `otpSecret` is for typing in instead. */
export interface AuthenticatorEnrolment {
  otpauthUrl: string;
  otpauthQr: string;
  otpSecret: string;
}

export interface NewStaff extends Partial<AuthenticatorEnrolment> {
  id: string;
}

/** POST /staff/{id}/pin (204). Lifts any lock and ends the owner's sessions. */
export interface NewPinRequest {
  pin: string;
}

/** POST /staff/{id}/authenticator → NewStaff. `true` always makes a new enrolment, and ends their sessions. */
export interface AuthenticatorRequest {
  required: boolean;
}

/** POST /pairing-codes {staffId} */
export interface PairingCode {
  /** In groups of four: `BCDF-GHJK-LMNP`. */
  code: string;
  link: string;
  /** The link's QR code, as a `data:` URL. */
  qr: string;
  /** The server's address, to type beside the code. */
  address: string;
  /** The id that the phone will have in GET /devices once it has paired. */
  deviceId: string;
  expiresAt: string;
}

/** POST /devices/{id}/revoke signs it out (204). */
export interface PairedDevice {
  id: string;
  name: string;
  staffId: string;
  staffName: string;
  pairedAt: string;
  lastSeenAt: string;
  revokedAt: string | null;
}

/** GET /devices: every paired phone, newest first, then the 50 most recently signed out. */
export interface DeviceList {
  devices: PairedDevice[];
}

export type SecurityEventKind =
  | 'company_set_up'
  | 'office_signed_in'
  | 'office_wrong_password'
  | 'office_password_changed'
  | 'owner_added'
  | 'owner_deactivated'
  | 'owner_activated'
  | 'pin_changed'
  | 'authenticator_required'
  | 'authenticator_removed'
  | 'code_issued'
  | 'too_many_codes'
  | 'paired'
  | 'signed_in'
  | 'wrong_pin'
  | 'wrong_otp'
  | 'locked'
  | 'revoked'
  | 'disconnected'
  | 'key_made'
  | 'key_revoked';

interface SecurityEvent {
  id: string;
  at: string;
  kind: SecurityEventKind;
  /** What happened, ready to show: "Wrong PIN". */
  summary: string;
  /** A failure or a lockout, worth highlighting. */
  warning: boolean;
  staffName: string | null;
  /** The phone's name, or the integration key's. */
  deviceName: string | null;
  /** The network address that a pairing or sign-in came from. */
  address: string | null;
}

/** GET /security-log?cursor=, newest first. */
export interface SecurityLogPage {
  events: SecurityEvent[];
  nextCursor: string | null;
}

/** POST /integration-keys/{id}/revoke answers 204. */
export interface IntegrationKey {
  id: string;
  name: string;
  createdAt: string;
  revokedAt: string | null;
  lastSuccessAt: string | null;
  lastRefusal: { at: string; message: string } | null;
}

/** GET /integration-keys, newest first. */
export interface IntegrationKeyList {
  keys: IntegrationKey[];
}

/** POST /integration-keys {name}. The key is shown once. */
export interface NewIntegrationKey {
  id: string;
  key: string;
  /** The server's public address, which `/records/…` follows. */
  address: string;
}
