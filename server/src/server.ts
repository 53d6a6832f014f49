import { once } from 'node:events';
import { createServer as createHttpServer, type Server } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import type { Express, Router } from 'express';
import { createApp } from '@/app';
import { localCertificateIn, type KeyPair } from '@/config/certificates';
import type { AppContext } from '@/context';
import { codeOf } from '@/failure';
import { Activity } from '@/modules/access/activity';
import { invalid } from '@/refusal';

export const LOOPBACK = '127.0.0.1';

/** Longer than the 30-second poll and than common proxies' idle time, so that connections are reused. */
const KEEP_ALIVE_MS = 75_000;
/** Time enough for a 200 MB till export on a slow line. */
const REQUEST_MS = 30 * 60_000;
const CLOSE_GRACE_MS = 5000;

export interface ServerOptions {
  /** 0 takes any free port. */
  port: number;
  host?: string;
  /** `https://localhost:PORT` unless given. */
  publicUrl?: string;
  /** The company's own. With neither it nor `trustedProxies`, the data folder's local one serves. */
  certificate?: KeyPair;
  /** Speak plain HTTP to the company's TLS proxy at these addresses. */
  trustedProxies?: string;
  preview?: boolean;
  /** Mounted at the root, behind no guard. */
  extraRoutes?: Router;
}

export interface RunningServer {
  /** Where phones and Head Office reach it, with no slash at the end. */
  url: string;
  port: number;
  app: Express;
  /** Lets requests in progress finish. The database stays open. */
  close(): Promise<void>;
}

async function listen(server: Server, port: number, host: string): Promise<number> {
  try {
    await once(server.listen(port, host), 'listening');
    return (server.address() as AddressInfo).port;
  } catch (error) {
    const code = codeOf(error);
    if (code === 'EADDRINUSE')
      throw invalid(`Port ${port} is in use; stop what is using it, or choose another with --port.`);
    if (code === 'EACCES')
      throw invalid(`This user may not listen on port ${port}; choose another with --port.`);
    throw invalid(`Cannot listen on ${host} (${code}); --host must be one of this computer's addresses.`);
  }
}

async function drain(server: Server): Promise<void> {
  const closed = once(server.close(), 'close');
  // `close` ends only the connections that are idle at that instant.
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), CLOSE_GRACE_MS);
  await closed;
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function startServer(context: AppContext, options: ServerOptions): Promise<RunningServer> {
  const timeouts = { keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: REQUEST_MS };
  const server = options.trustedProxies
    ? createHttpServer(timeouts)
    : createHttpsServer({
        ...timeouts,
        ...(options.certificate ?? (await localCertificateIn(context.dataDir))),
      });
  const port = await listen(server, options.port, options.host ?? LOOPBACK);

  const url = options.publicUrl ?? `https://localhost:${port}`;
  const activity = new Activity(context);
  const app = createApp(context, activity, {
    ...options,
    publicUrl: url,
    pinHttps: new URL(url).hostname !== 'localhost',
    // The bundle, cli.cjs, sits beside the built pages.
    pagesDir: __dirname,
  });
  server.on('request', app);
  const close = async (): Promise<void> => {
    await drain(server);
    await activity.close();
  };
  return { url, port, app, close };
}
