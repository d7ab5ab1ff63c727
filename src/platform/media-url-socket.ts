// One HTTP exchange with a phone's own player.
import { Buffer } from 'react-native-quick-crypto';
import type TcpSocket from 'react-native-tcp-socket';
import { notFound, replyToRange, type RangeReply } from './media-url-range';
import type { MediaSource } from './media-url-types';

export type Socket = InstanceType<typeof TcpSocket.Socket>;

export interface Offer {
  path: string;
  source: MediaSource;
  onError(error: unknown): void;
}

const longestHead = 8192;
const headWaitMs = 10_000;
const writeBytes = 256 * 1024;
const reasons = { 200: 'OK', 206: 'Partial Content', 404: 'Not Found', 416: 'Bad Range' };

export function answerPlayer(socket: Socket, offer: Offer): void {
  let head = '';
  const silence = setTimeout(() => socket.destroy(), headWaitMs);
  socket.on('close', () => clearTimeout(silence));
  // Players hang up whenever they seek.
  socket.on('error', () => socket.destroy());
  socket.on('data', function onData(data) {
    head += data.toString('latin1');
    if (head.length > longestHead) return void socket.destroy();
    if (!head.includes('\r\n\r\n')) return;
    clearTimeout(silence);
    socket.off('data', onData);
    respond(socket, head, offer).then(
      () => socket.end(),
      () => socket.destroy(),
    );
  });
}

async function respond(socket: Socket, head: string, { path, source, onError }: Offer) {
  const [, method, target] = /^(GET|HEAD) (\S+) HTTP\/1\.[01]\r\n/.exec(head) ?? [];
  const range = /\r\nrange:([^\r]*)/i.exec(head)?.[1]?.trim() ?? null;
  const reply = target === path ? replyToRange(source, range) : notFound;
  const write = writerFor(socket);
  await write(Buffer.from(headOf(reply), 'latin1'));
  if (method === 'HEAD') return;
  for (let offset = reply.start; offset < reply.end; offset += writeBytes) {
    const length = Math.min(writeBytes, reply.end - offset);
    const bytes = await source.read(offset, length).catch((error: unknown) => {
      if (!socket.destroyed) onError(error);
      throw error;
    });
    // The socket sends base64, which this Buffer makes natively.
    await write(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
  }
}

function headOf({ status, headers }: RangeReply): string {
  const lines = Object.entries({ ...headers, Connection: 'close' }).map((pair) => pair.join(': '));
  return [`HTTP/1.1 ${status} ${reasons[status]}`, ...lines, '', ''].join('\r\n');
}

/** A write settles when the system has taken it, so nothing is read ahead of the player. */
function writerFor(socket: Socket) {
  let closed = false;
  let abandon: (() => void) | undefined;
  socket.on('close', () => {
    closed = true;
    abandon?.();
  });
  return (bytes: Uint8Array) =>
    new Promise<void>((resolve, reject) => {
      abandon = () => reject(new Error('The player hung up.'));
      if (closed) return abandon();
      socket.write(bytes, undefined, (error) => (error ? reject(error) : resolve()));
    });
}
