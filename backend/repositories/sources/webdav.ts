import { setTimeout as sleep } from 'node:timers/promises';
import { rootOf } from './address';
import {
  MayPass,
  nameTaken,
  nothingThere,
  refused,
  signInRefused,
  sourceFull,
  unreachable,
} from './failures';
import { bodyOf, createHttpClient, rangeHeader, type Call, type Reply } from './http';
import { propertyQuery, readMultistatus } from './multistatus';
import type { Route, Source, SourcePath } from './source';

const pausesBeforeAskingAgainMs = [0, 20, 50, 150, 400];

const isRedirect = (status: number) => status >= 300 && status < 400;

function failureOf({ statusCode: status, headers }: Reply, method: string) {
  if (status === 401) {
    const offersBasic = /\bbasic\b/i.test(headers['www-authenticate'] ?? 'basic');
    return offersBasic ? signInRefused() : signInRefused('it does not offer Basic authentication');
  }
  if (status === 507 || status === 413) return sourceFull();
  if (status === 412) return nameTaken();
  if (isRedirect(status)) return nothingThere(`it redirects elsewhere (HTTP ${status})`);
  if (method === 'PROPFIND' && (status < 300 || status === 405 || status === 501)) {
    return nothingThere(`it is not a WebDAV folder (HTTP ${status})`);
  }
  const mayPass = status > 500 || status === 408 || status === 429;
  return (mayPass ? unreachable : refused)(`HTTP ${status} to ${method}`);
}

export function openWebdav(route: Route): Source {
  const client = createHttpClient(route);
  const root = rootOf(route.address);
  const pathOf = (path: SourcePath, isFolder = false) =>
    ['', ...root, ...path, ...(isFolder ? [''] : [])].join('/');

  /** A server may ask for another user in one folder, which says nothing against the password. */
  async function send(call: Call) {
    const reply = await client.send(call);
    const rootPath = pathOf([], true);
    if (reply.statusCode !== 401 || call.path === rootPath) return reply;
    reply.resume();
    const atRoot = await client.send({
      method: 'PROPFIND',
      path: rootPath,
      headers: { depth: 0 },
      body: '',
    });
    if (atRoot.resume().statusCode === 207) throw refused('this item is for other accounts');
    return reply;
  }

  async function change(call: Call) {
    const reply = (await send(call)).resume();
    // 207 reports the members that a change failed on.
    if (reply.statusCode > 204) throw failureOf(reply, call.method);
  }

  async function describe(path: SourcePath, depth: 0 | 1, isFolder: boolean) {
    const reply = await send({
      method: 'PROPFIND',
      path: pathOf(path, isFolder),
      headers: { depth, 'content-type': 'application/xml; charset=utf-8' },
      body: propertyQuery,
    });
    if (reply.statusCode === 207) return readMultistatus(reply);
    reply.resume();
    if (reply.statusCode === 404) return null;
    // Apache sends a folder's address on to the same with a slash.
    if (isRedirect(reply.statusCode) && !isFolder) return describe(path, depth, true);
    const failure = failureOf(reply, 'PROPFIND');
    throw reply.statusCode === 500 ? new MayPass(failure) : failure;
  }

  /** Servers built on Go's WebDAV, such as rclone, fail if an entry goes as they describe it. */
  async function describePatiently(path: SourcePath, depth: 0 | 1, isFolder: boolean) {
    for (const pauseMs of pausesBeforeAskingAgainMs) {
      try {
        return await describe(path, depth, isFolder);
      } catch (error) {
        if (!(error instanceof MayPass)) throw error;
        await sleep(pauseMs);
      }
    }
    return describe(path, depth, isFolder);
  }

  return {
    async list(path) {
      const found = await describePatiently(path, 1, true);
      if (!found) return null;
      // By depth, since a proxy in front may have changed how the addresses start.
      const depth = found.reduce((least, entry) => Math.min(least, entry.depth), Infinity);
      const [itself, ...others] = found.filter((entry) => entry.depth === depth);
      if (!itself || others.length > 0) throw refused('its listing lacks the folder itself');
      if (!itself.isFolder) return null;
      return found.filter(
        (entry) => entry.depth === depth + 1 && !/^\.\.?$/.test(entry.sourceName),
      );
    },

    stat: async (path) => (await describePatiently(path, 0, path.length === 0))?.[0] ?? null,

    async read(path, span) {
      const headers = rangeHeader(span);
      const reply = await send({ method: 'GET', path: pathOf(path), headers });
      const body = bodyOf(reply, span);
      if (!body && reply.statusCode !== 404) throw failureOf(reply, 'GET');
      return body;
    },

    write: (path, bytes, sizeBytes) =>
      change({
        method: 'PUT',
        path: pathOf(path),
        headers: { 'content-length': sizeBytes, 'content-type': 'application/octet-stream' },
        body: (sink) => bytes.copyTo(sink, 0, sizeBytes),
      }),

    makeFolder: (path) => change({ method: 'MKCOL', path: pathOf(path, true), body: '' }),

    move: (from, to, isFolder) =>
      change({
        method: 'MOVE',
        path: pathOf(from, isFolder),
        headers: { destination: route.address.origin + pathOf(to, isFolder), overwrite: 'F' },
        body: '',
      }),

    remove: (path, isFolder) => change({ method: 'DELETE', path: pathOf(path, isFolder) }),
    close: async () => client.close(),
  };
}
