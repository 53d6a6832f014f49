import type { ConfirmedPairing, OwnerSession, PairingLink, ResolvedPairing } from '@owner-dashboard/shared';
import { stageOf, type Pairing } from '../session/gate';
import { callServer } from './api';
import type { ApiProblem, ApiResult } from './api.types';
import { nameOfDevice } from './device/identity';
import type { Gatekeeper } from './gatekeeper';
import { vault } from './vault';

/** `unsaved`: the server paired the phone, but the phone could not store its key. */
export type PairingProblem = ApiProblem | { kind: 'unsaved' };

/** Only looks: the code stays good and nothing is stored. */
export function resolveCode(
  { address, code }: PairingLink,
  language: string,
): Promise<ApiResult<ResolvedPairing>> {
  return callServer(
    { serverUrl: address, language },
    { method: 'POST', path: '/pair/resolve', body: { code } },
  );
}

/** Whether the server now knows that this key is given up. */
async function giveUpKey({ serverUrl, companyKey }: Pairing, language: string): Promise<boolean> {
  const result = await callServer(
    { serverUrl, companyKey, language },
    { method: 'POST', path: '/device/disconnect' },
  );
  return result.ok || result.problem.kind === 'revoked';
}

/** Uses the code up and stores this phone's own key. */
export async function confirmPairing(
  keeper: Gatekeeper,
  { address: serverUrl, code }: PairingLink,
  language: string,
): Promise<PairingProblem | null> {
  const { era } = keeper.gate;
  const deviceName = nameOfDevice();
  const result = await callServer<ConfirmedPairing>(
    { serverUrl, language },
    { method: 'POST', path: '/pair/confirm', body: { code, deviceName } },
  );
  if (!result.ok) return result.problem;

  const { serverName, companyName, companyId, companyKey, deviceId } = result.data;
  const pairedAt = new Date().toISOString();
  const pairing = {
    serverUrl,
    serverName,
    companyName,
    companyId,
    companyKey,
    deviceId,
    deviceName,
    pairedAt,
  };
  const wanted = era === keeper.gate.era && stageOf(keeper.gate) === 'connect';
  const saved =
    wanted &&
    (await vault.savePairing(pairing).then(
      () => true,
      () => false,
    ));
  if (!saved) {
    void giveUpKey(pairing, language);
    return { kind: 'unsaved' };
  }
  keeper.dispatch({ type: 'paired', era, pairing });
  return null;
}

/** Sends the PIN or the authenticator code, whichever the gate is waiting for. Neither is kept. */
export async function signIn(
  keeper: Gatekeeper,
  digits: string,
  language: string,
): Promise<ApiProblem | null> {
  const { era, needsOtp } = keeper.gate;
  const step = needsOtp
    ? { path: '/auth/otp', body: { code: digits } }
    : { path: '/auth/pin', body: { pin: digits } };
  const result = await keeper.send<OwnerSession>({ method: 'POST', ...step }, language);
  if (era !== keeper.gate.era) return null;
  if (result.ok) {
    const { token, expiresAt, ownerId, ownerName } = result.data;
    const session = { token, expiresAt, ownerId, ownerName };
    void vault.saveSession(session);
    keeper.dispatch({ type: 'signed_in', era, session });
    return null;
  }
  const error = result.problem.kind === 'refused' && result.problem.reply.error;
  if (error === 'otp_required') {
    keeper.dispatch({ type: 'otp_requested', era });
    return null;
  }
  if (error === 'pin_required' || error === 'locked') keeper.dispatch({ type: 'otp_abandoned', era });
  return result.problem;
}

/** Wipes at once, so that a slow server cannot hold the owner's data on the phone. */
export async function disconnect(keeper: Gatekeeper, language: string): Promise<void> {
  const { pairing } = keeper.gate;
  const wiped = keeper.unpair('disconnected');
  const { era } = keeper.gate;
  const heard = pairing !== null && (await giveUpKey(pairing, language));
  if (!heard) keeper.dispatch({ type: 'disconnect_unheard', era });
  await wiped;
}
