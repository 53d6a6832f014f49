import { parseServerAddress } from '@owner-dashboard/shared';
import express from 'express';
import { invalid } from '@/refusal';
import { LOOPBACK, type ServerOptions } from '@/server';
import { readCertificate } from './certificates';

export interface NetworkFlags {
  port: number;
  host?: string;
  publicUrl?: string;
  cert?: string;
  key?: string;
  proxy?: string;
  preview?: boolean;
  now?: string;
}

const isLoopback = (host: string): boolean => [LOOPBACK, '::1', 'localhost'].includes(host);

function checkedUrl(text: string): string {
  const parsed = parseServerAddress(text);
  if (parsed.ok) return parsed.address;
  throw invalid('--public-url must be an HTTPS address such as https://owners.example.com.');
}

function checkedProxies(addresses: string): string {
  try {
    express().set('trust proxy', addresses);
    return addresses;
  } catch {
    throw invalid("--proxy must be the proxy's IP addresses or ranges, such as 127.0.0.1 or 10.0.0.0/24.");
  }
}

/** Turns `serve`'s flags into how it listens, refusing any mixture that is unsafe or that no phone could use. */
export function serverOptionsOf(flags: NetworkFlags): ServerOptions {
  const { port, cert, key, proxy, preview } = flags;
  if (!cert !== !key) throw invalid('--cert and --key go together.');
  if (cert && proxy) throw invalid('Give either --cert and --key, or --proxy, but not both.');

  const publicUrl = flags.publicUrl ? checkedUrl(flags.publicUrl) : undefined;
  const publicHost = publicUrl ? new URL(publicUrl).hostname.replace(/^\[|\]$/g, '') : 'localhost';
  const host = flags.host || (cert && !isLoopback(publicHost) ? '0.0.0.0' : LOOPBACK);
  const onlyThisComputer = isLoopback(host) && isLoopback(publicHost) && !proxy;

  if (!onlyThisComputer && (preview || flags.now)) {
    throw invalid('--preview and --now work only on loopback, with no proxy and no public address.');
  }
  if (!onlyThisComputer && !cert && !proxy) {
    throw invalid("To be reached from other computers, give the company's --cert and --key, or its --proxy.");
  }
  if (!onlyThisComputer && !publicUrl) {
    throw invalid('Give the address that phones will use, as --public-url https://owners.example.com.');
  }
  return {
    port,
    host,
    publicUrl,
    preview,
    certificate: cert && key ? readCertificate({ cert, key }, publicHost) : undefined,
    trustedProxies: proxy ? checkedProxies(proxy) : undefined,
  };
}
