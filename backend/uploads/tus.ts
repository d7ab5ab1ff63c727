import { DataStore, Server, Upload } from '@tus/server';
import type { FastifyRequest } from 'fastify';
import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ReadableStream } from 'node:stream/web';
import { SatchelError, type ServerErrorCode } from '../../contract/errors';
import type { Context } from '../context';
import { abandonUpload, requireUpload } from './lifecycle';

export const uploadPath = '/uploads';

/** Ends instead of failing when the sender is cut off, so that what did arrive is kept. */
async function* untilCut(body: Readable): AsyncIterable<Uint8Array> {
  try {
    yield* body;
  } catch {
    // The tus server sees the same error, and answers it.
  }
}

class UploadStore extends DataStore {
  override extensions = ['creation', 'creation-with-upload', 'termination'];

  /** When a sender is cut off, the tus server drops its lock without waiting for the write. */
  private readonly writing = new Map<string, Promise<unknown>>();

  constructor(private readonly context: Context) {
    super();
  }

  override async getUpload(id: string): Promise<Upload> {
    await this.writing.get(id);
    const { sizeBytes, receivedBytes } = await requireUpload(this.context.db, id);
    return new Upload({ id, size: sizeBytes, offset: receivedBytes });
  }

  override write(body: Readable, id: string, offset: number): Promise<number> {
    const written = Promise.resolve(this.writing.get(id)).then(() => this.append(body, id, offset));
    const settled = Promise.allSettled([written]).then(() => {
      if (this.writing.get(id) === settled) this.writing.delete(id);
    });
    this.writing.set(id, settled);
    return written;
  }

  private async append(body: Readable, id: string, offset: number): Promise<number> {
    const { db, blobs, now } = this.context;
    const upload = await requireUpload(db, id);
    if (upload.receivedBytes !== offset || offset === upload.sizeBytes) {
      // A creation that is sent twice brings bytes that are already here.
      await finished(body.resume());
      return upload.receivedBytes;
    }
    const receivedBytes = await blobs.append(upload.storageKey, offset, untilCut(body));
    await db
      .updateTable('uploads')
      .set({ receivedBytes, touchedAt: now() })
      .where('id', '=', id)
      // The sender may have given this request up, and got further through another node.
      .where('receivedBytes', '<=', receivedBytes)
      .execute();
    return receivedBytes;
  }

  override async remove(id: string): Promise<void> {
    await this.writing.get(id);
    return abandonUpload(this.context, id);
  }
}

const codeByStatus: Record<number, ServerErrorCode> = {
  404: 'not_found',
  409: 'version_conflict',
  413: 'request_too_large',
};

/** Has the tus server handle a request about an upload that the caller is known to own. */
export function createTus(context: Context) {
  const failures = new WeakMap<Request, unknown>();
  const server = new Server({
    path: uploadPath,
    datastore: new UploadStore(context),
    relativeLocation: true,
    lockDrainTimeout: 200,
    namingFunction: ({ url }) => url.slice(url.lastIndexOf('/') + 1),
    onResponseError(request, error) {
      if (error instanceof Error) failures.set(request, error);
      return undefined;
    },
  });

  return async function handle({ headers, raw }: FastifyRequest, method: string, uploadId: string) {
    const chunks = raw.iterator({ destroyOnReturn: false });
    const hasBody = method === 'POST' || method === 'PATCH';
    const request = new Request(`http://satchel${uploadPath}/${uploadId}`, {
      method,
      headers: headers as Record<string, string>,
      ...(hasBody && { body: ReadableStream.from(chunks) as BodyInit, duplex: 'half' }),
    });
    const response = await server.handleWeb(request);
    // A client that is still sending hears a refusal only if the rest of its body is read.
    void chunks.return?.().then(() => raw.resume());
    if (failures.has(request)) throw failures.get(request);
    if (!response.ok) {
      const code = codeByStatus[response.status] ?? 'invalid_request';
      throw new SatchelError(code, (await response.text()).trim());
    }
    const ofTus = [...response.headers].filter(([name]) => /^(tus-|upload-|location)/.test(name));
    return { status: response.status, headers: Object.fromEntries(ofTus) };
  };
}
