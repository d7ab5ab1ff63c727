// The library's own JavaScript over real sockets, with the native side as Android has it.
import { createServer, type AddressInfo, type Server, type Socket } from 'node:net';
import { DeviceEventEmitter, NativeModules } from 'react-native';

const servers = new Map<number, Server>();
const clients = new Map<number, Socket>();
let nextClientId = 100_000;

const emit = (event: string, id: number, detail = {}) =>
  DeviceEventEmitter.emit(event, { id, ...detail });

function known<Value>(all: Map<number, Value>, id: number): Value {
  const value = all.get(id);
  if (!value) throw new Error(`No socket with id ${id}: this crashes an Android app.`);
  return value;
}

function accept(serverId: number, socket: Socket) {
  const id = nextClientId++;
  clients.set(id, socket);
  emit('connection', serverId, { info: { id, connection: {} } });
  socket.on('data', (data) => emit('data', id, { data: data.toString('base64') }));
  socket.on('end', () => emit('end', id));
  socket.on('error', ({ message }) => emit('error', id, { error: message }));
  socket.on('close', () => emit('close', id));
}

const destroy = (id: number) => void known(clients, id).destroy();

NativeModules.TcpSockets = {
  addListener() {},
  removeListeners() {},
  listen(id: number, options: { host: string; port: number }) {
    const server = createServer({ allowHalfOpen: true }, (socket) => accept(id, socket));
    servers.set(id, server);
    server.listen(options, () => {
      const { address, port } = server.address() as AddressInfo;
      emit('listening', id, { connection: { localAddress: address, localPort: port } });
    });
  },
  close(id: number) {
    known(servers, id).close();
    servers.delete(id);
  },
  write(id: number, base64: string, msgId: number) {
    known(clients, id).write(Buffer.from(base64, 'base64'), (error) =>
      emit('written', id, { msgId, err: error?.message }),
    );
  },
  end: destroy,
  destroy,
};

/** Where the app is listening now. */
export const listening = () =>
  [...servers.values()].flatMap((server) => (server.address() as AddressInfo | null) ?? []);
