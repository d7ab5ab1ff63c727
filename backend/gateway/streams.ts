import { Socket } from 'node:net';
import { Duplex } from 'node:stream';
import type { Channel } from 'ssh2';

/**
 * Gives an SSH channel the manners of a socket. By itself a channel never emits `close` while it
 * holds unread data, and ends as if complete when its link is lost. Here `lost` makes that an error.
 */
export function streamOf(channel: Channel, lost: AbortSignal): Duplex {
  const cut = () => stream.destroy(lost.reason);
  const stream: Duplex = new Duplex({
    allowHalfOpen: false,
    read: () => channel.resume(),
    write: (chunk, _encoding, done) => (channel.writable ? channel.write(chunk, done) : done()),
    final: (done) => channel.end(() => done()),
    destroy(error, done) {
      lost.removeEventListener('abort', cut);
      channel.removeAllListeners('data').resume().close();
      done(error);
    },
  });
  channel.on('data', (chunk: Buffer) => stream.push(chunk) || channel.pause());
  channel.on('end', () => stream.push(null));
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
