// Samba's own client takes over the uploads that rclone fails: see `rclone-failures.ts`.
import type { Duplex } from 'node:stream';
import { text } from 'node:stream/consumers';
import { confine } from '../../programs/confine';
import type { BlobSource } from '../../storage/blob-store';
import { refused, sourceFull, unreachable } from './failures';
import { accountOf } from './rclone';
import type { Route } from './source';

/** It reads the file from standard input, which `confine` keeps for itself. */
const withInputFromThird = ['/bin/sh', '-c', 'exec "$@" <&3', 'sh'];

function failureIn(output: string) {
  if (/NT_STATUS_(DISK_FULL|QUOTA_EXCEEDED)/.test(output)) return sourceFull();
  if (/NT_STATUS_(ACCESS_DENIED|SHARING_VIOLATION)/.test(output))
    return refused('permission is denied');
  return unreachable('the SMB connection failed');
}

/** `names` runs from the share to the file. */
export async function putWithSmbclient(
  program: string,
  { via, username, password }: Route,
  names: string[],
  content: { bytes: BlobSource; sizeBytes: number; signal: AbortSignal },
): Promise<void> {
  const [share, folder, name] = [names[0], names.slice(1, -1).join('/'), names.at(-1)!];
  // The name becomes part of a command, and uploads go to names of our own making.
  if (!/^[\w.-]+$/.test(name)) throw new Error('smbclient takes only a plain name.');
  const { domain, user } = accountOf(username);
  const command = [
    ...[program, `//${via.host}/${share}`, `--port=${via.port}`, '--configfile=/dev/null'],
    ...[`--user=${user}`, `--workgroup=${domain}`, ...(password ? [] : ['--no-pass'])],
    ...[`--directory=/${folder}`, `--command=put - ${name}`, '--timeout=120'],
  ];
  const { child, exited, stop } = confine([...withInputFromThird, ...command], {
    env: { PASSWD: password },
    network: true,
    stdio: ['pipe', 'ignore', 'pipe'],
  });
  const input = (child.stdio[3] as Duplex).on('error', () => {});
  const output = text(child.stdout!);
  content.signal.addEventListener('abort', stop);
  // A file that is cut short here is found by its size, which the caller checks.
  await Promise.allSettled([content.bytes.copyTo(input, 0, content.sizeBytes)]);
  input.end();
  const code = await exited;
  content.signal.removeEventListener('abort', stop);
  if (code !== 0) throw failureIn(await output);
}
