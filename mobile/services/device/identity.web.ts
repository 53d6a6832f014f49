import type { PairingLink } from '@owner-dashboard/shared';

let linkedCode = new URLSearchParams(location.hash.slice(1)).get('code') ?? '';
// A pairing code does not belong in the address bar or the history.
if (linkedCode) history.replaceState(null, '', location.pathname);

export const nameOfDevice = (): string => 'Browser preview';

/** The link's code is offered once, since it is used up by the time Connect shows again. */
export function connectDefaults(): PairingLink {
  const defaults = { address: location.origin, code: linkedCode };
  linkedCode = '';
  return defaults;
}
