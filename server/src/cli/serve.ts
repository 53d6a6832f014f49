import { Command, Option } from 'commander';
import { openContext } from '@/config/data-folder';
import { serverOptionsOf, type NetworkFlags } from '@/config/network';
import type { AppContext } from '@/context';
import { refuseDemoFolder } from '@/demo/state';
import { issueSetupToken } from '@/modules/access/office.service';
import { DEFAULT_TIME_ZONE } from '@/modules/company/company.repository';
import { invalid } from '@/refusal';
import { startServer, type RunningServer, type ServerOptions } from '@/server';
import { clockStartingAt, type Clock } from '@/time/clock';
import { parseInstant } from '@/time/wall-clock';
import { stopRequested } from './lifetime';
import { dataOption, portOption, storageOf } from './options';

function clockOf(now: string | undefined): Clock | undefined {
  if (now === undefined) return undefined;
  const instant = parseInstant(now, DEFAULT_TIME_ZONE);
  if (instant === null) throw invalid('--now must be a date and time such as 2027-01-06T13:00:00+03:00.');
  return clockStartingAt(instant);
}

async function greeting(
  context: AppContext,
  { url, port }: RunningServer,
  options: ServerOptions,
): Promise<string> {
  const token = await issueSetupToken(context);
  const { origin } = new URL(url);
  const lines = [
    token ? `Set up the company with this one-time link:\n  ${origin}/office/#setup=${token}\n` : '',
    `Head Office:    ${origin}/office/`,
    options.preview ? `Phone preview:  ${origin}/phone/` : '',
    `Listening on:   ${options.host} port ${port}${options.trustedProxies ? ', plain HTTP for the proxy' : ''}`,
    `Data folder:    ${context.dataDir}`,
    options.certificate || options.trustedProxies
      ? ''
      : "\nThe certificate is this computer's own, so your browser will ask once.\nPhones need the company's: see --cert and --proxy in --help.",
  ];
  return lines.filter(Boolean).join('\n');
}

async function serve(flags: NetworkFlags & { data: string }): Promise<void> {
  const options = serverOptionsOf(flags);
  const context = await openContext(storageOf(flags), clockOf(flags.now));
  let server: RunningServer | undefined;
  try {
    await refuseDemoFolder(context);
    server = await startServer(context, options);
    const stopped = stopRequested();
    console.log(await greeting(context, server, options));
    await stopped;
  } finally {
    await server?.close();
    await context.database.close();
  }
}

const setting = (flags: string, description: string, variable: string): Option =>
  new Option(flags, description).env(`OWNER_DASHBOARD_${variable}`);

export const serveCommand = (): Command =>
  new Command('serve')
    .description("run a real company's server; DATABASE_URL selects PostgreSQL")
    .addOption(dataOption())
    .addOption(portOption())
    .addOption(setting('--host <address>', 'the address to listen on', 'HOST'))
    .addOption(setting('--public-url <url>', 'the HTTPS address that phones use', 'PUBLIC_URL'))
    .addOption(setting('--cert <file>', "the company's certificate, with its chain, in PEM form", 'CERT'))
    .addOption(setting('--key <file>', "that certificate's private key", 'KEY'))
    .addOption(
      setting(
        '--proxy <addresses>',
        "speak plain HTTP to the company's TLS proxy at these IP addresses",
        'PROXY',
      ),
    )
    .option('--preview', 'also serve the phone app in a browser, at /phone/ (loopback only)')
    .option('--now <instant>', 'start the clock at this ISO instant, to replay past records (loopback only)')
    .action(serve);
