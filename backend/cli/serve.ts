import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { minutes } from '../durations';
import { tidy } from '../housekeeping';
import { createServer } from '../server';
import { prepareDemo } from './demo';
import { openData, type ServeSettings } from './settings';

export async function serve(options: ServeSettings): Promise<void> {
  const { port, host, web, publicUrl, trustProxy } = options;
  const context = await openData(options);
  const webDir = existsSync(join(web, 'index.html')) ? web : undefined;
  const api = await createServer(context, { publicUrl, trustProxy, webDir });

  // Every acknowledged write is already durable, so nothing needs to be waited for.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      await api.close();
      await context.db.destroy();
      process.exit(0);
    });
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
