// Clients that upload, edit and move files, and keep a record of all that was acknowledged.
import assert from 'node:assert/strict';
import { createHash, hash, randomUUID } from 'node:crypto';
import { allPages } from '../../backend/__tests__/support';
import { versionsOf } from '../../backend/editing/__tests__/support';
import { creationHeaders, tusHeaders, type Client } from '../../backend/testing';
import { eventually } from '../../backend/testing/eventually';
import { chanceFrom } from '../simulation/chance';

interface KnownFile {
  name: string;
  isText: boolean;
  /** Set by the first acknowledgement. */
  id?: string;
  folderId: string;
  /** The SHA-256 of each acknowledged version. */
  versions: string[];
}

/** A write that may or may not have happened until `send` resolves. Sending it again is safe. */
interface Write {
  kind: 'uploads' | 'edits' | 'moves';
  file: KnownFile;
  checksum?: string;
  folderId?: string;
  send(): Promise<void>;
}

/** The server did not answer, or said that it failed. */
class Fault extends Error {}

const clients = 4;

export async function createWorkload(client: Client, parentId: string, seed: string) {
  const newFolder = (name: string) =>
    client.call<{ id: string }>('POST', '/folders', { parentId, name });
  const folderIds = [(await newFolder('here')).id, (await newFolder('there')).id];
  const [known, touched] = [new Map<string, KnownFile>(), new Set<KnownFile>()];
  const counts = { uploads: 0, edits: 0, moves: 0, cut: 0 };
  const refusals = new Set<string>();

  const send: Client['send'] = async (...request) => {
    const reply = await client.send(...request).catch(() => Promise.reject(new Fault()));
    if (reply.statusCode >= 500 && reply.body) refusals.add(reply.json().code);
    if (reply.statusCode >= 500) throw new Fault();
    assert.ok(reply.statusCode < 400, `${request[0]} ${request[1]} gave ${reply.body}`);
    return reply;
  };

  function upload(file: KnownFile, bytes: Buffer, chunkBytes: number): Write {
    const { id: fileId, folderId, name, versions } = file;
    const target: object = fileId ? { fileId, baseVersion: versions.length } : { folderId, name };
    const creation = creationHeaders({ ...target, uploadId: randomUUID() }, bytes.length);
    let [url, acknowledged] = ['', 0];
    async function resume() {
      let { headers } = await (url
        ? send('HEAD', url, undefined, tusHeaders)
        : send('POST', '/files', bytes.subarray(0, chunkBytes), creation));
      url ||= String(headers.location);
      while (!headers['satchel-file-id']) {
        const offset = Number(headers['upload-offset']);
        assert.ok(offset >= acknowledged, `Acknowledged bytes of ${name} are lost.`);
        acknowledged = offset;
        const at = { ...tusHeaders, 'upload-offset': offset };
        ({ headers } = await send('PATCH', url, bytes.subarray(offset, offset + chunkBytes), at));
      }
      file.id = String(headers['satchel-file-id']);
    }
    return { kind: 'uploads', file, checksum: hash('sha256', bytes), send: resume };
  }

  function edit(file: KnownFile, text: string): Write {
    const url = `/files/${file.id}/edits/${randomUUID()}`;
    async function save() {
      await send('PUT', url, {});
      await send('POST', `${url}/save`, { sequence: 1, texts: { text } });
    }
    return { kind: 'edits', file, checksum: hash('sha256', text), send: save };
  }

  function move(file: KnownFile): Write {
    const folderId = folderIds.find((id) => id !== file.folderId);
    const patch = async () => void (await send('PATCH', `/files/${file.id}`, { folderId }));
    return { kind: 'moves', file, folderId, send: patch };
  }

  /** Each client writes to its own files alone, so what they should hold is never in doubt. */
  function createWriter(number: number) {
    const chance = chanceFrom(`${seed}/${number}`);
    const own: KnownFile[] = [];
    let serial = 0;

    function nextWrite(): Write {
      const words = `${seed} ${number} ${serial++}`;
      const isNew = own.length === 0 || chance.oneIn(3);
      if (isNew) {
        const isText = chance.oneIn(2);
        const name = `${words}.${isText ? 'txt' : 'bin'}`;
        own.push({ name, isText, folderId: chance.pick(folderIds), versions: [] });
        known.set(name, own.at(-1)!);
      }
      const file: KnownFile = isNew ? own.at(-1) : chance.pick(own);
      if (!isNew && chance.oneIn(2)) return move(file);
      if (file.isText) return isNew ? upload(file, Buffer.from(words), 4096) : edit(file, words);
      const outputLength = 1 + chance.below(chance.oneIn(5) ? 1_500_000 : 20_000);
      const bytes = createHash('shake128', { outputLength }).update(words).digest();
      return upload(file, bytes, 300_000);
    }

    const writer = {
      pending: null as Write | null,
      async step() {
        const { kind, file, checksum, folderId, send } = (writer.pending ??= nextWrite());
        touched.add(file);
        await send();
        if (checksum) file.versions.push(checksum);
        file.folderId = folderId ?? file.folderId;
        counts[kind]++;
        writer.pending = null;
      },
    };
    return writer;
  }

  const writers = Array.from({ length: clients }, (_, number) => createWriter(number));

  /** A store that has just started may take writes before it has found its old volumes. */
  const read = (url: string) =>
    eventually(() =>
      send('GET', url).catch((error) => (error instanceof Fault ? null : Promise.reject(error))),
    );

  async function assertVersions(id: string, { name, versions }: KnownFile, pending?: Write) {
    const found: string[] = [];
    for (const version of (await versionsOf(client, id)).reverse()) {
      const reply = await read(`/files/${id}/content?version=${version.id}`);
      found.push(hash('sha256', reply.rawPayload));
    }
    const hasPending = pending?.checksum && found.length > versions.length;
    assert.deepEqual(found, hasPending ? [...versions, pending.checksum] : versions, name);
  }

  /** All that was acknowledged is there, and all that is there is whole and there once. */
  async function audit(files: Set<KnownFile>) {
    const unseen = new Map(known);
    for (const folderId of folderIds) {
      const pages = await allPages(client, `/folders/${folderId}?limit=10000`);
      const listed = pages.flatMap((page) => page.files);
      assert.equal(pages[0].folder.itemCount, listed.length);
      for (const { id, name, version } of listed) {
        const file = unseen.get(name);
        assert.ok(file && unseen.delete(name), `${name} was never sent, or is there twice.`);
        const pending = writers.find((each) => each.pending?.file === file)?.pending ?? undefined;
        assert.ok([file.folderId, pending?.folderId].includes(folderId), `${name} is misplaced.`);
        assert.ok(version >= file.versions.length, `A version of ${name} is lost.`);
        if (files.has(file)) await assertVersions(id, file, pending);
      }
    }
    assert.deepEqual(
      [...unseen.values()].filter(({ id }) => id),
      [],
    );
    touched.clear();
  }

  return {
    counts,
    /** The codes with which the server has said that it failed. */
    refusals,
    acknowledged: () => counts.uploads + counts.edits + counts.moves,

    /** Writes until every client has met a fault. Each begins with what the last fault cut. */
    async run(): Promise<void> {
      const running = writers.map(async (writer) => {
        for (;;) await writer.step();
      });
      for (const outcome of await Promise.allSettled(running)) {
        if (outcome.status === 'rejected' && !(outcome.reason instanceof Fault))
          throw outcome.reason;
        counts.cut++;
      }
    },

    /** Reads back the files that were written since the last audit, and lists the rest. */
    audit: () => audit(touched),

    /** Sends what was cut until it goes through, then reads back every version of every file. */
    async finish(): Promise<void> {
      for (const writer of writers) {
        const retry = (error: unknown) => (error instanceof Fault ? false : Promise.reject(error));
        await eventually(() => writer.step().then(() => true, retry));
      }
      await audit(new Set(known.values()));
    },
  };
}
