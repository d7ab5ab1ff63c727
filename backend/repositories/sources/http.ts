import * as http from 'node:http';
import * as https from 'node:https';
import { isIP } from 'node:net';
import { Readable, type Writable } from 'node:stream';
import { checkServerIdentity } from 'node:tls';
import { endpointOf } from './address';
import { asSourceFailure, changedAtSource, unreachable } from './failures';
import type { Route, Span } from './source';

/** Long, since a server may say nothing while it lists. A dead one is found sooner, by probing. */
const silenceMs = 120_000;

export interface Call {
  method: string;
  path: string;
  headers?: http.OutgoingHttpHeaders;
  body?: string | ((sink: Writable) => Promise<void>);
}

export type Reply = http.IncomingMessage & { statusCode: number };

/** Follows no redirect, so the credentials reach this one server alone. */
export function createHttpClient({ address, via, username, password }: Route) {
  const { Agent, request } = address.protocol === 'https:' ? https : http;
  const { host } = endpointOf(address);
  const agent = new Agent({
    keepAlive: true,
    servername: isIP(host) ? '' : host,
    checkServerIdentity: (_name, certificate) => checkServerIdentity(host, certificate),
  });
  const auth = username ? `${username}:${password}` : undefined;
  let closed = false;

  function send(call: Call): Promise<Reply> {
    const { method, path, body } = call;
    return new Promise((resolve, reject) => {
      if (closed) throw unreachable('the connection was closed');
      const length = typeof body === 'string' && { 'content-length': Buffer.byteLength(body) };
      const headers = { host: address.host, ...length, ...call.headers };
      const outgoing = request({ ...via, agent, auth, method, path, headers, timeout: silenceMs });
      let answer: Reply | undefined;
      outgoing.on('timeout', () => (answer ?? outgoing).destroy(unreachable('it fell silent')));
      outgoing.on('response', (reply) => resolve((answer = reply as Reply)));
      outgoing.on('error', (error: NodeJS.ErrnoException) => {
        // The server closed a kept connection just as it was taken up again.
        const wasStale = outgoing.reusedSocket && error.code === 'ECONNRESET' && !answer;
        if (wasStale && /^(GET|PROPFIND|PUT)$/.test(method)) resolve(send(call));
        else reject(asSourceFailure(error));
      });
      if (typeof body !== 'function') return void outgoing.end(body);
      body(outgoing).then(
        () => outgoing.end(),
        (error: Error) => outgoing.destroy(error),
      );
    });
  }

  return {
    send,
    close() {
      closed = true;
      agent.destroy();
    },
  };
}

export const rangeHeader = (span?: Span) =>
  span && { range: `bytes=${span.start}-${span.start + span.length - 1}` };

async function* cutTo(reply: Reply, { start, length }: Span): AsyncIterable<Buffer> {
  let position = 0;
  for await (const chunk of reply as AsyncIterable<Buffer>) {
    const wanted = chunk.subarray(Math.max(0, start - position), start + length - position);
    if (wanted.length > 0) yield wanted;
    if ((position += chunk.length) >= start + length) return;
  }
}

/** The bytes of a reply to a GET, or null if it has none. Some servers ignore a range. */
export function bodyOf(reply: Reply, span?: Span): Readable | null {
  if (reply.statusCode === 200) return span ? Readable.from(cutTo(reply, span)) : reply;
  if (reply.statusCode === 206) return reply;
  reply.resume();
  if (reply.statusCode === 416) throw changedAtSource();
  return null;
}
