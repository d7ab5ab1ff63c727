import type { FastifyReply, FastifyRequest } from 'fastify';
import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { SatchelError } from '../../contract/errors';
import { isOffice } from '../../contract/file-kinds';
import { id } from '../../contract/model';
import { derivedParts, type DerivedPart } from '../../contract/parts';
import { bytesPerMb } from '../../contract/protocol';
import { requireFile } from '../access/held-files';
import { notFound } from '../access/refusals';
import type { Context } from '../context';
import { contentOf, requireCheckedVersion } from '../files/inspect';
import { idParams, readAs, type Api, type Caller } from '../http/api';
import { sendBlob } from '../http/send-blob';
import { isStored } from '../repositories/content';
import { fileSource } from '../storage/file-source';
import { within } from '../within';
import { detectType } from './detect-type';
import type { Demand } from './fair-queue';
import type { Original } from './maker';
import { madeOrThrow, type MadePart, type Outcome } from './part-cache';
import { tooHeavy } from './refusals';
import { entriesIn, type Previews } from './service';

/** Most parts are ready sooner, and so reach the client with no second request. */
const holdMs = 5000;

/** Scrolling past a film in an internal repository must not fetch it. */
const fetchedForThumbnailMb = 32;

const summaries: Record<DerivedPart, string> = {
  'preview.pdf': 'An Office file or a TIFF as a PDF',
  thumbnail: 'A JPEG of at most 256 px',
  rendition: 'A copy that every platform can show or play',
  text: 'The text of each page',
  traits: 'The codecs of a recording, or the page count of a TIFF',
};
const description =
  'Answers 202 with Retry-After while it is being made, and 422 with the cause if it cannot be.';
const versionQuery = z.object({ version: id.optional() });

const demandOf = ({ caller }: FastifyRequest, part: DerivedPart): Demand => ({
  userId: caller.user.id,
  urgency: part === 'thumbnail' ? 'wanted' : 'viewing',
});

const send = (reply: FastifyReply, part: MadePart) =>
  sendBlob(reply, { ...part, source: fileSource(part.path) });

const askAgain = (reply: FastifyReply) => reply.code(202).header('retry-after', 1).send();

async function sendWhenMade(reply: FastifyReply, making: Promise<Outcome>) {
  const outcome = await within(holdMs, making);
  return outcome ? send(reply, madeOrThrow(outcome)) : askAgain(reply);
}

/** Null while the bytes are still on their way from a source. */
async function contentFor(
  context: Context,
  caller: Caller,
  wanted: { id: string; version?: string; part: DerivedPart },
) {
  const held = await requireCheckedVersion(context, caller, wanted.id, wanted.version);
  if (isStored(held.version)) return contentOf(context, held);
  const mostMb = wanted.part === 'thumbnail' ? fetchedForThumbnailMb : caller.policy.maxUploadMb;
  if (held.version.sizeBytes > mostMb * bytesPerMb) {
    throw tooHeavy(`At most ${mostMb} MB is fetched to make this.`);
  }
  return within(holdMs, contentOf(context, held));
}

export function previewRoutes(api: Api, context: Context, previews: Previews): void {
  for (const part of derivedParts) {
    const schema = {
      summary: summaries[part],
      description,
      params: idParams,
      querystring: versionQuery,
    };
    api.get(`/files/:id/${part}`, { schema }, async (request, reply) => {
      const { caller, params, query } = request;
      const content = await contentFor(context, caller, { ...params, ...query, part });
      if (!content) return askAgain(reply);
      const { mimeType, sizeBytes, storageKey } = content;
      const asPdf = part === 'preview.pdf' || part === 'rendition';
      if (asPdf && mimeType === 'application/pdf' && sizeBytes > 0) {
        return sendBlob(reply, { ...content, source: context.blobs.source(storageKey) });
      }
      const product = asPdf && isOffice(mimeType) ? 'preview.pdf' : part;
      return sendWhenMade(
        reply,
        previews.make(previews.originalOf(content), product, demandOf(request, part)),
      );
    });
  }

  api.get(
    '/files/:id/entries/:checksum/:part',
    {
      schema: {
        summary: 'A part of the file inside a zip that has this SHA-256',
        description,
        params: idParams.extend({ checksum: z.hash('sha256'), part: z.enum(derivedParts) }),
        querystring: versionQuery,
      },
    },
    async (request, reply) => {
      const { caller, params, query } = request;
      const { checksum, part } = params;
      const content = await contentFor(context, caller, { ...params, ...query });
      if (!content) return askAgain(reply);
      const zip = previews.originalOf(content);
      const demand = demandOf(request, part);
      const making = previews.make(zip, 'entries', demand).then((list) => {
        const entry = entriesIn(zip, madeOrThrow(list)).get(checksum);
        if (!entry) throw notFound('entry that the server can read');
        return previews.make(entry, part, demand);
      });
      return sendWhenMade(reply, making);
    },
  );

  void api.register(async (scope: Api) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('application/octet-stream', (_request, _body, done) => done(null));
    scope.post(
      '/files/:id/derive',
      {
        schema: {
          summary: 'A part of an entry that the server cannot read itself',
          description: 'The body is the entry, as application/octet-stream. Nothing is kept.',
          params: idParams,
          querystring: z.object({ name: z.string().max(4096), part: z.enum(derivedParts) }),
        },
      },
      async (request, reply) => {
        const { caller, params, query } = request;
        await readAs(context, caller, (access) => requireFile(access, params.id));
        await previews.withScratch(async (folder) => {
          const path = join(folder, 'entry');
          const sizeBytes = await receive(request, path);
          const mimeType = await detectType(path, query.name);
          const entry: Original = { mimeType, sizeBytes, folder, withPath: (task) => task(path) };
          await send(
            reply,
            madeOrThrow(await previews.make(entry, query.part, demandOf(request, query.part))),
          );
        });
        return reply;
      },
    );
  });
}

async function receive({ raw, headers, caller }: FastifyRequest, path: string): Promise<number> {
  const { maxUploadMb } = caller.policy;
  function check(length: number) {
    if (length <= maxUploadMb * bytesPerMb) return;
    throw new SatchelError('file_too_large', `An entry may have at most ${maxUploadMb} MB.`);
  }
  check(Number(headers['content-length'] ?? 0));
  let length = 0;
  async function* bounded() {
    for await (const chunk of raw.iterator({ destroyOnReturn: false })) {
      check((length += chunk.length));
      yield chunk;
    }
  }
  await pipeline(Readable.from(bounded()), createWriteStream(path, { mode: 0o600 }));
  return length;
}
