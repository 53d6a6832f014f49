import type { OwnerSession } from '@owner-dashboard/shared';

const LOCK_AFTER_MS = 60_000;
/** The two clocks are read a moment apart, and a network time update nudges the wall clock. */
const CLOCK_SLACK_MS = 2_000;

export interface Pairing {
  serverUrl: string;
  serverName: string;
  companyName: string;
  companyId: string;
  companyKey: string;
  deviceId: string;
  deviceName: string;
  pairedAt: string;
}

/** Anyone can set `wall`, and `steady` may stop while the phone sleeps, so time away is judged on both. */
export interface Moment {
  wall: number;
  steady: number;
}

/** Why the phone is back on Connect. `disconnected_unheard`: the server could not be told. */
export type Farewell = 'revoked' | 'disconnected' | 'disconnected_unheard';

export interface GateState {
  passcode: 'unknown' | 'set' | 'missing';
  /** False from leaving the app until the passcode has been looked for again. */
  checked: boolean;
  storage: 'unread' | 'unreadable' | 'read';
  pairing: Pairing | null;
  session: OwnerSession | null;
  lock: 'due' | 'prompting' | 'refused' | 'open';
  needsOtp: boolean;
  /** When the app left the foreground; null while it is there. */
  leftAt: Moment | null;
  /** Rises whenever the pairing is dropped, so that work begun before then can be told apart. */
  era: number;
  /** Whether figures have shown in this era, and so whether there is a place to come back to. */
  entered: boolean;
  farewell: Farewell | null;
}

export type GateEvent =
  | { type: 'passcode_checked'; set: boolean }
  | { type: 'storage_read'; era: number; pairing: Pairing | null; session: OwnerSession | null }
  | { type: 'storage_failed'; era: number }
  | { type: 'paired'; era: number; pairing: Pairing }
  | { type: 'prompt_opened' }
  | { type: 'prompt_closed'; era: number; passed: boolean; at: Moment }
  | { type: 'left'; at: Moment }
  | { type: 'returned'; at: Moment }
  | { type: 'otp_requested'; era: number }
  | { type: 'otp_abandoned'; era: number }
  | { type: 'signed_in'; era: number; session: OwnerSession }
  | { type: 'expired'; era: number; token: string }
  | { type: 'unpaired'; era: number; farewell: Farewell }
  | { type: 'disconnect_unheard'; era: number };

export type Stage =
  'starting' | 'no_passcode' | 'storage_unreadable' | 'connect' | 'unlock' | 'pin' | 'otp' | 'figures';

export const COLD_START: GateState = {
  passcode: 'unknown',
  checked: false,
  storage: 'unread',
  pairing: null,
  session: null,
  lock: 'due',
  needsOtp: false,
  leftAt: null,
  era: 0,
  entered: false,
  farewell: null,
};

export function stageOf(state: GateState): Stage {
  if (state.passcode === 'missing') return 'no_passcode';
  if (state.passcode === 'unknown' || state.storage === 'unread') return 'starting';
  if (state.storage === 'unreadable') return 'storage_unreadable';
  if (!state.pairing) return 'connect';
  if (state.lock !== 'open') return 'unlock';
  if (!state.session) return state.needsOtp ? 'otp' : 'pin';
  return 'figures';
}

export const isSigningIn = (state: GateState): boolean => ['pin', 'otp'].includes(stageOf(state));

/** Whether the logo hides whatever stage the app is at. */
export const isCovered = (state: GateState): boolean => state.leftAt !== null || !state.checked;

export const showsFigures = (state: GateState): boolean => stageOf(state) === 'figures' && !isCovered(state);

function awayTooLong(left: Moment, back: Moment): boolean {
  const wall = back.wall - left.wall;
  const steady = back.steady - left.steady;
  const setBackwards = wall < 0 || wall < steady - CLOCK_SLACK_MS;
  return setBackwards || Math.max(wall, steady) > LOCK_AFTER_MS;
}

function forgetPairing({ passcode, checked, leftAt, era }: GateState): GateState {
  return { ...COLD_START, passcode, checked, leftAt, era: era + 1 };
}

function apply(state: GateState, event: GateEvent): GateState {
  switch (event.type) {
    case 'passcode_checked': {
      const checked = state.leftAt === null;
      // iOS deletes the secrets along with the passcode, so they are read afresh once there is one again.
      return event.set
        ? { ...state, passcode: 'set', checked }
        : { ...forgetPairing(state), passcode: 'missing', checked };
    }
    case 'storage_read':
      if (state.passcode !== 'set' || state.storage === 'read') return state;
      return { ...state, storage: 'read', pairing: event.pairing, session: event.pairing && event.session };
    case 'storage_failed':
      return state.storage === 'read' ? state : { ...state, storage: 'unreadable' };
    case 'paired':
      return stageOf(state) === 'connect' ? { ...state, pairing: event.pairing, farewell: null } : state;
    case 'prompt_opened':
      return stageOf(state) === 'unlock' ? { ...state, lock: 'prompting' } : state;
    case 'prompt_closed':
      if (state.lock !== 'prompting') return state;
      // The prompt itself takes the app out of the foreground, so time away counts from its end.
      return { ...state, lock: event.passed ? 'open' : 'refused', leftAt: state.leftAt && event.at };
    case 'left':
      return { ...state, leftAt: state.leftAt ?? event.at, checked: false };
    case 'returned': {
      if (!state.leftAt) return state;
      const locks = state.lock !== 'prompting' && awayTooLong(state.leftAt, event.at);
      return { ...state, leftAt: null, lock: locks ? 'due' : state.lock };
    }
    case 'otp_requested':
      return state.pairing && !state.session ? { ...state, needsOtp: true } : state;
    case 'otp_abandoned':
      return { ...state, needsOtp: false };
    case 'signed_in':
      return state.pairing ? { ...state, session: event.session, needsOtp: false } : state;
    case 'expired':
      return state.session?.token === event.token ? { ...state, session: null } : state;
    case 'unpaired':
      return { ...forgetPairing(state), storage: 'read', farewell: event.farewell };
    case 'disconnect_unheard':
      return state.farewell === 'disconnected' ? { ...state, farewell: 'disconnected_unheard' } : state;
  }
}

/** The one decision of what may show: device check → connect → unlock → PIN → authenticator → figures. */
export function advance(state: GateState, event: GateEvent): GateState {
  if ('era' in event && event.era !== state.era) return state;
  const next = apply(state, event);
  return !next.entered && showsFigures(next) ? { ...next, entered: true } : next;
}
