import { toLatinDigits } from './digits';

/** Node, browsers and Expo all have it, but this package takes the types of none of them. */
declare const URL: new (text: string) => { host: string; pathname: string };

/** What a pairing QR code holds. `address` is `https://HOST[:PORT][/PATH]`, with no slash at the end. */
export interface PairingLink {
  address: string;
  code: string;
}

type AddressFault = 'empty' | 'not_https' | 'has_user' | 'malformed';
type ParsedAddress = { ok: true; address: string } | { ok: false; fault: AddressFault };

const LINK_MARK = '/pair#';
const SCHEME = /^([a-z][a-z\d+.-]*):\/\//i;
/** ASCII only, so that the host on the confirm screen cannot pass for another. */
const HOST_AND_PATH = /^(?:[a-z\d][a-z\d.-]*|\[[a-f\d:]+\])(?::\d{1,5})?(?:\/[\w.~-]*)*$/i;
/** Text copied from an Arabic message often carries these unseen. */
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

const tidy = (text: string): string => toLatinDigits(text).replace(DIRECTION_MARKS, '').trim();

/** A typed code in capitals, without its spaces and dashes. Null unless it is 8–12 letters and digits. */
export function parsePairingCode(text: string): string | null {
  const code = tidy(text).replace(/[\s\u2010-\u2015-]/g, '');
  return /^[a-z\d]{8,12}$/i.test(code) ? code.toUpperCase() : null;
}

/** An address with no scheme means `https`. */
export function parseServerAddress(text: string): ParsedAddress {
  const typed = tidy(text);
  if (!typed) return { ok: false, fault: 'empty' };
  const scheme = SCHEME.exec(typed)?.[1] ?? 'https';
  if (scheme.toLowerCase() !== 'https') return { ok: false, fault: 'not_https' };
  const rest = typed.replace(SCHEME, '');
  if (/^[^/]*@/.test(rest)) return { ok: false, fault: 'has_user' };
  if (!HOST_AND_PATH.test(rest)) return { ok: false, fault: 'malformed' };
  try {
    const { host, pathname } = new URL(`https://${rest}`);
    return { ok: true, address: [`https://${host}`, ...pathname.split('/').filter(Boolean)].join('/') };
  } catch {
    return { ok: false, fault: 'malformed' };
  }
}

/** Reads a scanned or pasted link. A link that is ours in shape but unsafe gets its address's fault. */
export function parsePairingLink(
  text: string,
): ({ ok: true } & PairingLink) | { ok: false; fault: 'not_https' | 'has_user' | 'not_a_link' } {
  const link = tidy(text);
  const mark = link.indexOf(LINK_MARK);
  const code = parsePairingCode(link.slice(mark + LINK_MARK.length));
  if (mark < 0 || !code || !SCHEME.test(link)) return { ok: false, fault: 'not_a_link' };
  const parsed = parseServerAddress(link.slice(0, mark));
  if (parsed.ok) return { ...parsed, code };
  const { fault } = parsed;
  return { ok: false, fault: fault === 'not_https' || fault === 'has_user' ? fault : 'not_a_link' };
}

export const buildPairingLink = ({ address, code }: PairingLink): string => address + LINK_MARK + code;

/** The host, and the port unless it is 443. */
export const hostOf = (address: string): string => new URL(address).host;
