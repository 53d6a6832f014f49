/** Every refusal. `message` is a sentence for people, in the request's language on phone routes. */
export interface ErrorReply {
  error: string;
  message: string;
  /** With `wrong_pin` and `wrong_otp`. */
  attemptsRemaining?: number;
  /** With `locked`; null when only Head Office can unlock. */
  retryAt?: string | null;
}

export interface ResolvedPairing {
  serverName: string;
  companyName: string;
  companyId: string;
  deviceId: string;
}

export interface ConfirmedPairing extends ResolvedPairing {
  companyKey: string;
}

export interface OwnerSession {
  token: string;
  expiresAt: string;
  ownerId: string;
  ownerName: string;
}

export const PIN_LENGTH = { min: 4, max: 8 } as const;
export const OTP_LENGTH = 6;
