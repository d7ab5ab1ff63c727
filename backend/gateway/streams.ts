import { Socket } from 'node:net';
import { Duplex } from 'node:stream';
import type { Channel } from 'ssh2';
import { hostUnreachable, linkLost } from './refusals';

/** ssh2 has no event for it: an EOF and a bare close differ only in the state as it ends the data. */
function watchForEof(channel: Channel): () => boolean {
  const stateIsEof = () => (channel.incoming as { state: string }).state === 'eof';
  const push = channel.push.bind(channel);
  let seen = false;
  channel.push = (chunk) => {
    seen ||= stateIsEof();
    return push(chunk);
  };
  return () => seen;
}

/**
 * Gives an SSH channel the manners of a socket. By itself a channel never emits `close` while it
 * holds unread data, and it ends as if complete when its link is lost or its other end is reset.
 */
export function streamOf(channel: Channel, lost: AbortSignal): Duplex {
  const sawEof = watchForEof(channel);
  const cut = () => stream.destroy(linkLost(lost.reason));
  const stream: Duplex = new Duplex({
    allowHalfOpen: false,
    read: () => channel.resume(),
    write: (chunk, _encoding, done) => (channel.writable ? channel.write(chunk, done) : done()),
    final: (done) => channel.end(() => done()),
    destroy(error, done) {
      lost.removeEventListener('abort', cut);
      channel.removeAllListeners('data').resume();
      if (!lost.aborted) channel.close();
      done(error);
    },
  });
  channel.on('data', (chunk: Buffer) => stream.push(chunk) || channel.pause());
  channel.on('end', () =>
    sawEof() ? stream.push(null) : stream.destroy(hostUnreachable('The connection was reset.')),
  );
  channel.on('error', (error: Error) => stream.destroy(error));
  // A write that was waiting for the other end is never called back.
  channel.on('close', () =>
    stream.readableEnded ? stream.destroy() : stream.once('end', () => stream.destroy()),
  );
  // An idle connection may have no listener of its own.
  stream.on('error', () => {});
  if (lost.aborted) cut();
  else lost.addEventListener('abort', cut);
  return stream;
}

/** Copies both ways. When one side closes, the other is sent what is left and is closed too. */
export function splice(one: Duplex, other: Duplex): void {
  for (const [from, to] of [
    [one, other],
    [other, one],
  ] as const) {
    const passOnClose = () => {
      if (from.readableEnded) to.resume().end(() => to.destroy());
      // A reset, so that a transfer that was cut does not look complete.
      else if (to instanceof Socket && !to.destroyed && !to.writableEnded) to.resetAndDestroy();
      else to.destroy();
    };
    from.on('error', () => {});
    if (from.destroyed) passOnClose();
    else from.once('close', passOnClose).pipe(to);
  }
}
