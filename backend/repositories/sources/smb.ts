import { randomUUID } from 'node:crypto';
import { json } from 'node:stream/consumers';
import { hasCode } from '../../../contract/errors';
import { findProgram } from '../../programs/find-program';
import { rootOf } from './address';
import { changedAtSource, MayPass, nameTaken, refused, unreachable } from './failures';
import { bodyOf, rangeHeader, type Call } from './http';
import { nameAtSource, sourceNameOf } from './names';
import { remote, startRclone, type Rclone } from './rclone';
import { failureOf, isAFolder, isSigningFault } from './rclone-failures';
import { putWithSmbclient } from './smbclient';
import type { Entry, Route, Source, SourcePath, Span } from './source';

interface Item {
  Name: string;
  Size: number;
  ModTime: string;
  IsDir: boolean;
}

/** Enough for a small file to get past the fault in `rclone-failures.ts`. */
const mostTries = 10;
const mostLooks = 4;

function entryOf({ Name, Size, ModTime, IsDir }: Item): Entry {
  const [sizeBytes, modifiedAt] = [Math.max(0, Size), Date.parse(ModTime) || 0];
  const stamp = `${sizeBytes} ${modifiedAt}`;
  return { sourceName: sourceNameOf(Name), isFolder: IsDir, sizeBytes, modifiedAt, stamp };
}

const orNull = (error: unknown) => {
  if (hasCode(error, 'not_found')) return null;
  throw error;
};

export function openSmb(route: Route): Source {
  const root = rootOf(route.address);
  const pathOf = (path: SourcePath) => [...root, ...path].map(nameAtSource).join('/');
  let current: Promise<Rclone> | undefined;
  const lifetime = new AbortController();
  const { signal } = lifetime;

  async function rclone(): Promise<Rclone> {
    const before = current;
    const running = await before?.catch(() => null);
    if (signal.aborted) throw unreachable('the connection was closed');
    if (running?.isAlive()) return running;
    return current === before ? (current = startRclone(route)) : current!;
  }

  async function send(call: Call) {
    const reply = await (await rclone()).send(call);
    if (reply.statusCode >= 400 && reply.statusCode !== 416) throw await failureOf(reply);
    return reply;
  }

  async function command<Result>(name: string, input: object): Promise<Result> {
    const headers = { 'content-type': 'application/json' };
    const reply = await send({
      method: 'POST',
      path: `/${name}`,
      headers,
      body: JSON.stringify(input),
    });
    if (reply.statusCode !== 200) throw unreachable(`rclone answered ${reply.resume().statusCode}`);
    return json(reply) as Promise<Result>;
  }

  const operation = <Result>(name: string, path: SourcePath, filesOnly = false) =>
    command<Result>(`operations/${name}`, {
      fs: remote,
      remote: pathOf(path),
      opt: { noMimeType: true, filesOnly },
    });

  /** After a failure, as when the server has restarted, each kept connection would fail in turn. */
  const dropConnections = () => command('fscache/clear', {}).catch(() => undefined);

  /** For what is safe to repeat. */
  async function trying<Result>(task: () => Promise<Result>): Promise<Result> {
    for (let tries = 1; ; tries++) {
      try {
        return await task();
      } catch (error) {
        const mayPass =
          isSigningFault(error) || (tries === 1 && hasCode(error, 'repository_unreachable'));
        if (mayPass) await dropConnections();
        if (!mayPass || tries === mostTries) throw error;
      }
    }
  }

  const get = (path: SourcePath, span?: Span) =>
    send({
      method: 'GET',
      path: `/[${remote}]/${[...root, ...path].join('/')}`,
      headers: rangeHeader(span),
    });

  /** To tell a folder from nothing, rclone's own `stat` would list the whole parent. */
  async function look(path: SourcePath): Promise<Entry | null> {
    const { item } = await trying(() => operation<{ item: Item | null }>('stat', path, true));
    if (item) return entryOf(item);
    try {
      (await trying(() => get(path, { start: 0, length: 1 }))).resume();
      throw changedAtSource();
    } catch (error) {
      if (!isAFolder(error)) return orNull(error);
      return {
        sourceName: path.at(-1) ?? '',
        isFolder: true,
        sizeBytes: 0,
        modifiedAt: 0,
        stamp: '',
      };
    }
  }

  /** A look takes several requests, between which the file may come or go. */
  async function stat(path: SourcePath): Promise<Entry | null> {
    for (let looks = 1; ; looks++) {
      try {
        return await look(path);
      } catch (error) {
        const mayPass = hasCode(error, 'version_conflict') || error instanceof MayPass;
        if (!mayPass || looks === mostLooks) throw error;
      }
    }
  }

  /** A backslash would be read as a separator, and Windows drops a final dot. */
  function requireWritable(path: SourcePath) {
    if (/\\|[. ]$/.test(nameAtSource(path.at(-1)!))) throw refused('SMB does not allow that name');
  }

  return {
    stat,

    async list(path) {
      try {
        return (await trying(() => operation<{ list: Item[] }>('list', path))).list.map(entryOf);
      } catch (error) {
        // Listing a file is refused in words that name no cause.
        const isFile =
          hasCode(error, 'repository_refused') && (await stat(path))?.isFolder === false;
        return isFile ? null : orNull(error);
      }
    },

    async read(path, span) {
      const reply = await trying(() => get(path, span)).catch(orNull);
      if (!reply) return null;
      const body = bodyOf(reply.once('error', dropConnections), span);
      if (!body) throw refused('the file cannot be read');
      return body;
    },

    async write(path, bytes, sizeBytes) {
      const boundary = randomUUID();
      const query = new URLSearchParams({ fs: remote, remote: pathOf(path.slice(0, -1)) });
      const part = `Content-Disposition: form-data; name="file"; filename*=UTF-8''${path.at(-1)}`;
      const call: Call = {
        method: 'POST',
        path: `/operations/uploadfile?${query}`,
        headers: { 'content-type': `multipart/form-data; boundary=${boundary}` },
        async body(sink) {
          sink.write(`--${boundary}\r\n${part}\r\n\r\n`);
          await bytes.copyTo(sink, 0, sizeBytes);
          sink.write(`\r\n--${boundary}--\r\n`);
        },
      };
      const smbclient = findProgram('smbclient');
      await trying(async () => {
        try {
          (await send(call)).resume();
        } catch (error) {
          if (!smbclient || !isSigningFault(error)) throw error;
          await dropConnections();
          const names = [...root, ...path].map(nameAtSource);
          await putWithSmbclient(smbclient, route, names, { bytes, sizeBytes, signal });
        }
      });
    },

    async makeFolder(path) {
      requireWritable(path);
      await operation('mkdir', path);
    },

    async move(from, to, isFolder) {
      requireWritable(to);
      // rclone would replace a file, and merge into a folder.
      if (await stat(to)) throw nameTaken();
      const [srcRemote, dstRemote] = [pathOf(from), pathOf(to)];
      await (isFolder
        ? command('sync/move', { srcFs: remote + srcRemote, dstFs: remote + dstRemote })
        : command('operations/movefile', { srcFs: remote, dstFs: remote, srcRemote, dstRemote }));
    },

    remove: (path, isFolder) => operation(isFolder ? 'purge' : 'deletefile', path),

    async close() {
      lifetime.abort();
      await (await current?.catch(() => null))?.stop();
    },
  };
}
