import { randomUUID } from 'node:crypto';
import { json } from 'node:stream/consumers';
import { SatchelError, hasCode } from '../../../contract/errors';
import { rootOf } from './address';
import {
  nameTaken,
  nothingThere,
  refused,
  signInRefused,
  sourceFull,
  unreachable,
} from './failures';
import { bodyOf, rangeHeader, type Reply } from './http';
import { nameAtSource, sourceNameOf } from './names';
import { remote, startRclone, type Rclone } from './rclone';
import type { Entry, Route, Source, SourcePath } from './source';

interface Item {
  Name: string;
  Size: number;
  ModTime: string;
  IsDir: boolean;
}

const opt = { noMimeType: true };

function entryOf({ Name, Size, ModTime, IsDir }: Item): Entry {
  const [sizeBytes, modifiedAt] = [Math.max(0, Size), Date.parse(ModTime) || 0];
  const stamp = `${sizeBytes} ${modifiedAt}`;
  return { sourceName: sourceNameOf(Name), isFolder: IsDir, sizeBytes, modifiedAt, stamp };
}

/** rclone gives causes as text alone. Its text is not passed on, since it names files. */
const causes: [RegExp, () => SatchelError][] = [
  [/logon|user account|account has|password|guest account/i, signInRefused],
  [/network name|share name/i, () => nothingThere('it has no such share')],
  [
    /(directory|object) not found|does not exist|not a directory/i,
    () => new SatchelError('not_found'),
  ],
  [/disk (was|is) full|quota/i, sourceFull],
  [/permission denied|access denied|write.protected/i, () => refused('permission is denied')],
  [/share access flags|is being used|locked/i, () => refused('the file is open elsewhere')],
  [/already exists/i, nameTaken],
  [/connection refused/i, () => unreachable('ECONNREFUSED')],
  [/no such host/i, () => unreachable('ENOTFOUND')],
  [/response error/i, () => refused('it does not allow that name or operation')],
];

async function failureOf(reply: Reply): Promise<SatchelError> {
  const { error = '' } = (await json(reply)) as { error?: string };
  // The cause comes after the path, in which a file's name could pass for one.
  const cause = error.slice(Math.max(0, error.lastIndexOf(': ')));
  const found = causes.find(([pattern]) => pattern.test(cause));
  if (found) return found[1]();
  return /response error: /.test(error)
    ? refused('it does not allow that name or operation')
    : unreachable('the SMB connection failed');
}

const orNull = (error: unknown) => {
  if (hasCode(error, 'not_found')) return null;
  throw error;
};

export function openSmb(route: Route): Source {
  const root = rootOf(route.address);
  const pathOf = (path: SourcePath) => [...root, ...path].map(nameAtSource).join('/');
  let current: Promise<Rclone> | undefined;
  let closed = false;

  async function rclone(): Promise<Rclone> {
    const before = current;
    const running = await before?.catch(() => null);
    if (closed) throw unreachable('the connection was closed');
    if (running?.isAlive()) return running;
    return current === before ? (current = startRclone(route)) : current!;
  }

  async function command<Result>(name: string, input: object): Promise<Result> {
    const { send } = await rclone();
    const headers = { 'content-type': 'application/json' };
    const reply = await send({
      method: 'POST',
      path: `/${name}`,
      headers,
      body: JSON.stringify(input),
    });
    if (reply.statusCode !== 200) throw await failureOf(reply);
    return json(reply) as Promise<Result>;
  }

  const operation = <Result>(name: string, path: SourcePath) =>
    command<Result>(`operations/${name}`, { fs: remote, remote: pathOf(path), opt });

  /** After the server has restarted, each connection that rclone kept would fail once. */
  function looking<Result>(look: () => Promise<Result>): Promise<Result | null> {
    return look()
      .catch(async (error: unknown) => {
        if (!hasCode(error, 'repository_unreachable')) throw error;
        await command('fscache/clear', {});
        return look();
      })
      .catch(orNull);
  }

  async function stat(path: SourcePath) {
    const found = await looking(() => operation<{ item: Item | null }>('stat', path));
    return found?.item ? entryOf(found.item) : null;
  }

  /** A backslash would be read as a separator, and Windows drops a final dot. */
  function requireWritable(path: SourcePath) {
    if (/\\|[. ]$/.test(nameAtSource(path.at(-1)!))) throw refused('SMB does not allow that name');
  }

  return {
    stat,

    async list(path) {
      const found = await looking(() => operation<{ list: Item[] }>('list', path));
      return found && found.list.map(entryOf);
    },

    read: (path, span) =>
      looking(async () => {
        const reply = await (
          await rclone()
        ).send({
          method: 'GET',
          path: `/[${remote}]/${[...root, ...path].join('/')}`,
          headers: rangeHeader(span),
        });
        if (reply.headers['content-type'] === 'application/json' && reply.statusCode >= 400) {
          throw await failureOf(reply);
        }
        const body = bodyOf(reply, span);
        if (!body) throw refused('the file cannot be read');
        return body;
      }),

    async write(path, bytes, sizeBytes) {
      const boundary = randomUUID();
      const query = new URLSearchParams({ fs: remote, remote: pathOf(path.slice(0, -1)) });
      const part = `Content-Disposition: form-data; name="file"; filename*=UTF-8''${path.at(-1)}`;
      const reply = await (
        await rclone()
      ).send({
        method: 'POST',
        path: `/operations/uploadfile?${query}`,
        headers: { 'content-type': `multipart/form-data; boundary=${boundary}` },
        async body(sink) {
          sink.write(`--${boundary}\r\n${part}\r\n\r\n`);
          await bytes.copyTo(sink, 0, sizeBytes);
          sink.write(`\r\n--${boundary}--\r\n`);
        },
      });
      if (reply.statusCode !== 200) throw await failureOf(reply);
      reply.resume();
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
      closed = true;
      await (await current?.catch(() => null))?.stop();
    },
  };
}
