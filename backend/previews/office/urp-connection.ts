// A UNO Remote Protocol client that makes one call at a time and offers no objects of its own.
import { connect } from 'node:net';
import { Crash } from '../processes/warm-pool';
import { createReaders, wire, type Reader } from './urp-values';

const flag = {
  long: 0x80,
  request: 0x40,
  type: 0x20,
  exception: 0x20,
  object: 0x10,
  thread: 0x08,
  wideMethod: 0x04,
  more: 0x01,
};
const requestChange = 4;
const commitChange = 5;
const blockHeaderBytes = 8;

/** An exception that LibreOffice threw. */
export class OfficeException extends Error {}

export interface Connection {
  /** `method` counts through the interface and its bases, which start with XInterface's three. */
  call(object: string, type: string, method: number, args: Buffer[]): Promise<Reader>;
  /** Also releases every object that was handed out. */
  close(): void;
}

export function openConnection(socketPath: string): Promise<Connection> {
  return new Promise((opened, failedToOpen) => {
    const socket = connect(socketPath);
    const readerOf = createReaders();
    let pending: { resolve(reply: Reader): void; reject(error: Error): void } | undefined;
    let peerThread: Buffer = Buffer.alloc(0);
    let received = Buffer.alloc(0);

    function send(...parts: Buffer[]) {
      const message = Buffer.concat(parts);
      socket.write(Buffer.concat([wire.long(message.length), wire.long(1), message]));
    }

    const connection: Connection = {
      call: (object, type, method, args) =>
        new Promise((resolve, reject) => {
          if (socket.destroyed) return reject(new Crash('LibreOffice hung up.'));
          pending = { resolve, reject };
          const header = flag.long | flag.request | flag.type | flag.object | flag.thread;
          const noContext = wire.id('');
          const target = [wire.interfaceType(type), wire.id(object), wire.id('satchel')];
          send(Buffer.of(header, method), ...target, noContext, ...args);
        }),
      close: () => socket.destroy(),
    };

    // LibreOffice's only requests open the connection, by agreeing that calls carry a context.
    function answerRequest(header: number, reader: Reader) {
      let method = header;
      if (header & flag.long) {
        if (header & flag.more) reader.byte();
        method = header & flag.wideMethod ? reader.short() : reader.byte();
        if (header & flag.type) reader.type();
        if (header & flag.object) reader.object();
        if (header & flag.thread) peerThread = reader.thread() ?? peerThread;
      }
      const result = method === requestChange ? [wire.long(1)] : [];
      send(Buffer.of(flag.long | flag.thread), wire.id(peerThread), ...result);
      if (method === commitChange) opened(connection);
    }

    function handle(reader: Reader) {
      const header = reader.byte();
      if ((header & (flag.long | flag.request)) !== flag.long) return answerRequest(header, reader);
      if (header & flag.thread) reader.thread();
      if (header & flag.exception) pending?.reject(new OfficeException(String(reader.any())));
      else pending?.resolve(reader);
    }

    socket.on('data', (chunk) => {
      received = Buffer.concat([received, chunk]);
      while (received.length >= blockHeaderBytes) {
        const end = blockHeaderBytes + received.readUInt32BE();
        if (received.length < end) return;
        const message = received.subarray(blockHeaderBytes, end);
        received = received.subarray(end);
        try {
          handle(readerOf(message));
        } catch {
          socket.destroy();
        }
      }
    });
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      const crash = new Crash('LibreOffice hung up.');
      failedToOpen(crash);
      pending?.reject(crash);
    });
  });
}
