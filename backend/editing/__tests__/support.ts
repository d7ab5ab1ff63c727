import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { unzipSync } from 'fflate';

export const contentOf = async (client, fileId, versionId = '') =>
  (await client.send('GET', `/files/${fileId}/content${versionId && `?version=${versionId}`}`))
    .rawPayload;

export const versionsOf = async (client, fileId) =>
  (await client.get(`/files/${fileId}/versions`)).versions;

/** Every version's bytes as text, newest first. */
export const historyOf = async (client, fileId) =>
  Promise.all(
    (await versionsOf(client, fileId)).map(async ({ id }) =>
      String(await contentOf(client, fileId, id)),
    ),
  );

export const tryToEdit = (client, file, request = {}) =>
  client.send('PUT', `/files/${file.id}/edits/${randomUUID()}`, request);

export async function edit(client, file, request = {}) {
  const url = `/files/${file.id}/edits/${randomUUID()}`;
  const session = await client.call('PUT', url, request);
  let sequence = 0;
  const send = (body) => client.send('POST', `${url}/save`, { sequence: ++sequence, ...body });
  return {
    ...session,
    url,
    send,
    fields: session.document.sections?.flatMap(({ fields }) => fields),
    async save(body) {
      const reply = await send(body);
      assert.equal(reply.statusCode, 200, reply.body);
      return reply.json();
    },
  };
}

export const partsOf = (zip): Record<string, string> =>
  Object.fromEntries(
    Object.entries(unzipSync(zip)).map(([name, bytes]) => [name, Buffer.from(bytes).toString()]),
  );

/** The names of the parts that differ. Both packages must list the same parts in the same order. */
export function changedParts(before, after) {
  const [one, other] = [unzipSync(before), unzipSync(after)];
  assert.deepEqual(Object.keys(other), Object.keys(one));
  return Object.keys(one).filter((name) => Buffer.compare(one[name], other[name]) !== 0);
}
