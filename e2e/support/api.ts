// Uses node:http, because the phone presets replace the global fetch.
import { request, type IncomingMessage } from 'node:http';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Listing } from '../../contract/browsing';
import type { FileView, Folder, Policy, Share, ShareTerms, User } from '../../contract/model';
import { headers as satchelHeaders } from '../../contract/protocol';

/** A stream needs its size given, as in `{ stream: createReadStream(file), size }`. */
export type Content = string | Uint8Array | { stream: Readable; size: number };
export type Api = ReturnType<typeof connectApi>;

/** Calls the backend as a script would. Any status from 400 up throws. */
export function connectApi(origin: string, token: string) {
  async function send(
    method: string,
    route: string,
    headers: Record<string, string | number> = {},
    body?: Uint8Array | Readable,
  ) {
    const reply = await new Promise<IncomingMessage>((resolve, reject) => {
      const options = { method, headers: { authorization: `Bearer ${token}`, ...headers } };
      const outgoing = request(origin + route, options, resolve).on('error', reject);
      if (body instanceof Readable) body.pipe(outgoing);
      else outgoing.end(body);
    });
    const status = reply.statusCode ?? 0;
    const bytes = await buffer(reply);
    if (status >= 400) throw new Error(`${method} ${route} gave ${status}: ${bytes}`);
    return { status, headers: reply.headers, bytes };
  }

  async function call<Reply = unknown>(method: string, route: string, json?: unknown) {
    const { bytes } = await (json === undefined
      ? send(method, route)
      : send(
          method,
          route,
          { 'content-type': 'application/json' },
          Buffer.from(JSON.stringify(json)),
        ));
    return (bytes.length ? JSON.parse(bytes.toString()) : undefined) as Reply;
  }

  async function store(metadata: Record<string, string>, content: Content): Promise<FileView> {
    const body = typeof content === 'string' ? Buffer.from(content) : content;
    const size = 'stream' in body ? body.size : body.length;
    const headers = {
      'tus-resumable': '1.0.0',
      'content-type': 'application/offset+octet-stream',
      'content-length': size,
      'upload-length': size,
      'upload-metadata': Object.entries(metadata)
        .map(([key, value]) => `${key} ${Buffer.from(value).toString('base64')}`)
        .join(),
    };
    const reply = await send('POST', '/files', headers, 'stream' in body ? body.stream : body);
    return call('GET', `/files/${reply.headers[satchelHeaders.fileId]}`);
  }

  return {
    token,
    send,
    call,
    me: () => call<User>('GET', '/me'),
    list: (folderId: string) => call<Listing>('GET', `/folders/${folderId}`),
    createFolder: (parentId: string, name: string) =>
      call<Folder>('POST', '/folders', { parentId, name }),
    upload: (folderId: string, name: string, content: Content) =>
      store({ folderId, name }, content),
    uploadVersion: (file: Pick<FileView, 'id' | 'version'>, content: Content) =>
      store({ fileId: file.id, baseVersion: String(file.version) }, content),
    share: (fileId: string, recipientId: string, terms: Partial<ShareTerms> = {}) =>
      call<Share>('POST', `/files/${fileId}/shares`, {
        recipientId,
        permission: 'view',
        allowDownload: true,
        expiresAt: null,
        ...terms,
      }),
    /** For an administrator. */
    setPolicy: (changes: Partial<Policy>) => call<Policy>('PATCH', '/policy', changes),
  };
}
