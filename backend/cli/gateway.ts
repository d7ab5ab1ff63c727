import type { Command } from 'commander';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { parseTarget } from '../gateway/targets';
import { readToken } from '../gateway/token';
import { setting, withSettings, type SettingsOf } from '../operations/settings';
import { webOrigin } from './settings';

const targets = z
  .string()
  .transform((text) => text.split(',').map((part) => parseTarget(part.trim())))
  .refine((all) => all.every(Boolean), 'Give each as host:port, such as files.corp.example:445.')
  .transform((all) => all.filter((target) => target !== undefined));

const settings = {
  server: setting('url', 'where the Satchel server is', webOrigin),
  allow: setting('hosts', 'each host:port that it may reach, by commas or repeated', targets),
  tokenFile: setting(
    'file',
    'holds the token, unless SATCHEL_GATEWAY_TOKEN does',
    z.string().optional(),
  ),
};

/** No flag takes the token itself, since every user of a machine can read its command lines. */
async function tokenText(file?: string): Promise<string> {
  if (file) {
    return readFile(file, 'utf8').catch(({ code }: NodeJS.ErrnoException) => {
      throw new Error(`The token file cannot be read (${code}).`);
    });
  }
  if (process.env.SATCHEL_GATEWAY_TOKEN) return process.env.SATCHEL_GATEWAY_TOKEN;
  throw new Error('Give --token-file, or set SATCHEL_GATEWAY_TOKEN.');
}

async function gateway({ server, allow, tokenFile }: SettingsOf<typeof settings>) {
  const token = readToken(await tokenText(tokenFile));
  const stopping = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stopping.abort());
  const log = (line: string) => console.log(`${new Date().toISOString()} ${line}`);
  const { runGateway } = await import('../gateway/run');
  await runGateway({ server, token, allow, log, signal: stopping.signal });
}

export function addGatewayCommand(program: Command): void {
  const command = program
    .command('gateway')
    .description("Let the server reach listed hosts inside this machine's network.");
  withSettings(command, settings).action(gateway);
  command.options
    .find((option) => option.name() === 'allow')
    ?.argParser((hosts, earlier?: string) => (earlier ? `${earlier},${hosts}` : hosts));
}
