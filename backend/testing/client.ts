import type { InjectOptions } from 'fastify';
import { headers } from '../../contract/protocol';
import type { FileView } from '../../contract/model';
import type { Api } from '../http/api';

type Method = NonNullable<InjectOptions['method']>;
type Headers = Record<string, string | number>;

export const tusHeaders = {
  'tus-resumable': '1.0.0',
  'content-type': 'application/offset+octet-stream',
};

export function creationHeaders(metadata: Record<string, string | number>, sizeBytes: number) {
  const pairs = Object.entries(metadata).map(([key, value]) =>
    `${key} ${Buffer.from(String(value)).toString('base64')}`.trim(),
  );
  return { ...tusHeaders, 'upload-length': String(sizeBytes), 'upload-metadata': pairs.join() };
}

export type Client = ReturnType<typeof clientOf>;

/** Calls the backend in process, with a bearer token if one is given. */
export function clientOf(app: Api, token?: string) {
  const credentials = token ? { authorization: `Bearer ${token}` } : {};

  const send = (method: Method, url: string, payload?: object | string, extra?: Headers) =>
    app.inject({ method, url, payload, headers: { ...credentials, ...extra } });

  /** Gives the reply's JSON, and throws on a refusal. */
  async function call<Reply>(method: Method, url: string, payload?: object): Promise<Reply> {
    const { statusCode, body } = await send(method, url, payload);
    if (statusCode >= 400) throw new Error(`${method} ${url} gave ${statusCode}: ${body}`);
    return body ? JSON.parse(body) : (undefined as Reply);
  }

  function sendFile(metadata: Record<string, string | number>, content: string | Uint8Array) {
    const bytes = Buffer.from(content);
    return send('POST', '/files', bytes, creationHeaders(metadata, bytes.length));
  }

  async function store(metadata: Record<string, string | number>, content: string | Uint8Array) {
    const reply = await sendFile(metadata, content);
    if (reply.statusCode >= 400) throw new Error(`Upload gave ${reply.statusCode}: ${reply.body}`);
    return call<FileView>('GET', `/files/${reply.headers[headers.fileId]}`);
  }

  return {
    send,
    call,
    get: <Reply>(url: string) => call<Reply>('GET', url),
    sendFile,
    upload: (folderId: string, name: string, content: string | Uint8Array = name) =>
      store({ folderId, name }, content),
    uploadVersion: (file: Pick<FileView, 'id' | 'version'>, content: string | Uint8Array) =>
      store({ fileId: file.id, baseVersion: file.version }, content),
  };
}
