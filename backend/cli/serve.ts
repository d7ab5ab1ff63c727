import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Server as TlsServer } from 'node:tls';
import { minutes } from '../durations';
import { tidy } from '../housekeeping';
import type { Api } from '../http/api';
import { checkExposure, exposureWarnings } from '../operations/exposure';
import { unknownVariables } from '../operations/settings';
import { stopOnSignal } from '../operations/shutdown';
import { loadIdentity, type Identity } from '../operations/tls';
import { previewSettings } from '../previews/settings';
import { createServer } from '../server';
import { prepareDemo } from './demo';
import { dataSettings, openData, serveSettings, type ServeSettings } from './settings';

/** So that a renewed certificate needs no restart. A bad one leaves the old one in use. */
function reloadOnHangUp(api: Api, load: () => Identity) {
  process.on('SIGHUP', () => {
    try {
      (api.server as unknown as TlsServer).setSecureContext(load());
      api.log.info('The certificate was read again.');
    } catch (error) {
      api.log.error(error);
    }
  });
}

export async function serve(options: ServeSettings): Promise<void> {
  const { port, host, web, publicUrl, tlsCert, tlsKey } = options;
  checkExposure(options);
  if (options.rclone) process.env.SATCHEL_RCLONE = options.rclone;
  const identity = tlsCert && tlsKey ? () => loadIdentity(tlsCert, tlsKey) : undefined;
  const tls = identity?.();
  const context = await openData(options);
  const webDir = existsSync(join(web, 'index.html')) ? web : undefined;
  const api = await createServer(context, {
    ...options,
    webDir,
    tls,
    log: { level: options.logLevel ?? (publicUrl ? 'info' : 'warn') },
    previews: previewSettings({
      ...process.env,
      SATCHEL_SOFFICE: options.soffice,
      SATCHEL_FFMPEG: options.ffmpeg,
      SATCHEL_OFFICE_SECONDS: String(options.officeSeconds),
      SATCHEL_PREVIEWS: options.previews,
    }),
  });
  stopOnSignal(api, context, options.shutdownSeconds);
  if (identity) reloadOnHangUp(api, identity);
  for (const warning of exposureWarnings(options)) api.log.warn(warning);
  for (const name of unknownVariables({ ...dataSettings, ...serveSettings })) {
    api.log.warn(`${name} is not a setting of the server.`);
  }

  let accounts: Awaited<ReturnType<typeof prepareDemo>> = [];
  let address: string;
  try {
    if (options.demo) accounts = await prepareDemo(context);
    address = await api.listen({ port, host });
  } catch (error) {
    await api.close();
    throw error;
  }

  const lines = [`Satchel is at ${publicUrl?.origin ?? address}`];
  if (publicUrl) lines.push(`It listens on ${address}`);
  if (!webDir) lines.push(`There is no web app in ${web}, so only the API is served.`);
  if (options.demo) lines.push('Organisation code: demo');
  for (const { email, password } of accounts) lines.push(`  ${email.padEnd(21)}${password}`);
  console.log(lines.join('\n'));

  const sweep = () => tidy(context).catch((error) => api.log.error(error));
  setInterval(sweep, minutes(60)).unref();
  await sweep();
}
