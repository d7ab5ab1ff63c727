// The native side of expo/fetch, over real sockets. Like it, this reads as fast as the server sends.
import http from 'node:http';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { SharedObject } from 'expo';
import { alive, hardware, nativeCall, subscribe } from '../hardware';

type Events = {
  didReceiveResponseData(data: Uint8Array): void;
  didComplete(): void;
  didFailWithError(error: string): void;
  readyForJSFinalization(): void;
};

class NativeResponse extends SharedObject<Events> {
  reply?: http.IncomingMessage;
  private held: Buffer[] = [];
  private state: 'holding' | 'streaming' | 'dropping' | 'complete' | 'failed' = 'holding';
  private whole: Promise<unknown> = Promise.resolve();

  get _rawHeaders() {
    return Object.entries(this.reply?.headers ?? {}).map(([name, value]) => [name, String(value)]);
  }
  get status() {
    return this.reply?.statusCode ?? -1;
  }
  get statusText() {
    return this.reply?.statusMessage ?? '';
  }

  receive(reply: http.IncomingMessage) {
    this.reply = reply;
    const zipped = reply.headers['content-encoding'] === 'gzip';
    const body = zipped ? pipeline(reply, createGunzip(), () => {}) : reply;
    body.on('data', (chunk: Buffer) => {
      if (this.state === 'holding') this.held.push(chunk);
      if (this.state === 'streaming') this.emit('didReceiveResponseData', new Uint8Array(chunk));
    });
    this.whole = new Promise((resolve, reject) => body.on('end', resolve).on('error', reject));
    this.whole.then(
      () => this.end(null),
      (error: Error) => this.end(error),
    );
  }

  private end(error: Error | null) {
    if (!alive()) return;
    if (this.state === 'streaming') {
      if (error) this.emit('didFailWithError', error.message);
      else this.emit('didComplete');
    }
    // Android forgets a failure that comes before the first read.
    this.state = error && process.env.EXPO_OS === 'ios' ? 'failed' : 'complete';
    this.emit('readyForJSFinalization');
  }

  private takeHeld() {
    return new Uint8Array(Buffer.concat(this.held.splice(0)));
  }

  async startStreaming() {
    if (this.state === 'complete') return this.takeHeld();
    if (this.state === 'holding') {
      this.state = 'streaming';
      this.emit('didReceiveResponseData', this.takeHeld());
    }
    return null;
  }

  /** The transfer goes on; only an abort ends it. */
  cancelStreaming() {
    if (this.state === 'streaming') this.state = 'dropping';
  }

  async arrayBuffer() {
    await nativeCall(() => this.whole)();
    return this.takeHeld().buffer;
  }

  async text() {
    await nativeCall(() => this.whole)();
    return Buffer.from(this.takeHeld()).toString();
  }
}

class NativeRequest {
  private request?: http.ClientRequest;

  constructor(private readonly response: NativeResponse) {}

  start(url: string, init: { method: string; headers: string[][] }, body: Uint8Array | null) {
    const headers: Record<string, string> = Object.fromEntries(init.headers);
    const { method } = init;
    const send = (resolve: (value: void) => void, reject: (error: Error) => void) => {
      if (!alive()) return;
      hardware.requests.push({ method, url, headers });
      if (hardware.network === 'NONE') throw new Error('The device is offline.');
      if (!/^http:\/\/127\.0\.0\.1[:/]/.test(url)) throw new Error(`No route to ${url}`);
      const encoding = headers.range ? 'identity' : 'gzip';
      const options = {
        method,
        headers: { 'accept-encoding': encoding, ...headers },
        agent: false,
      };
      const cut = subscribe('cut', () => this.cancel());
      this.request = http.request(url, options, (reply) => resolve(this.response.receive(reply)));
      this.request.on('error', reject).on('close', cut.remove);
      this.request.end(body ?? undefined);
    };
    const started = new Promise(send);
    started.catch(() => {});
    return nativeCall(() => started)();
  }

  cancel() {
    this.request?.destroy(new Error('The connection was lost.'));
  }
}

export const ExpoFetchModule = { NativeRequest, NativeResponse };
