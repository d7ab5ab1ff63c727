import { AppState } from 'react-native';
import TcpSocket from 'react-native-tcp-socket';
import { toHex } from '../../contract/bytes';
import { SatchelError } from '../../contract/errors';
import type { Unsubscribe } from '../container/ports';
import { cryptography } from './cryptography';
import { answerPlayer, type Socket } from './media-url-socket';
import type { ServeMedia } from './media-url-types';

const host = '127.0.0.1';

/** iOS takes a suspended app's sockets away, so each return to the front listens anew. */
export const serveMedia: ServeMedia = (source, listener) => {
  let stop = AppState.currentState === 'background' ? null : listen(source, listener);
  const presence = AppState.addEventListener('change', (state) => {
    if (state === 'active') stop ??= listen(source, listener);
    if (state !== 'background' || !stop) return;
    listener.onUrl(null);
    stop();
    stop = null;
  });
  return () => {
    presence.remove();
    stop?.();
    stop = null;
  };
};

const listen: ServeMedia = (source, listener): Unsubscribe => {
  const path = `/${toHex(cryptography.random(16))}`;
  const sockets = new Set<Socket>();
  let stopped = false;
  const onError = (error: unknown) => void (stopped || listener.onError(error));
  const server = TcpSocket.createServer((socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    answerPlayer(socket, { path, source, onError });
    if (stopped) socket.destroy();
  });
  server.on('error', (cause) =>
    onError(new SatchelError('player_unavailable', 'The loopback socket failed.', { cause })),
  );
  server.listen({ port: 0, host }, () => {
    if (stopped) server.close();
    else listener.onUrl(`http://${host}:${server.address()?.port}${path}`);
  });
  return () => {
    stopped = true;
    // Closing a server twice crashes Android, and the library closes it by itself on an error.
    if (server.listening) server.close();
    for (const socket of sockets) socket.destroy();
  };
};
