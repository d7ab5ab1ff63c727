// Runs on the Hermes VM. Storage, cryptography and sockets are Node's, as a phone's are native.
import { fromUtf8, utf8 } from '../../contract/bytes';
import { phoneRedirectUri } from '../../contract/protocol';
import { createContainer } from '../../src/container';

const passcode = '271828';
const unheard = () => () => {};

async function until(condition) {
  while (!condition()) await new Promise((resolve) => setTimeout(resolve, 10));
}

export default async function journey({
  native,
  origin,
  organisation,
  folderId,
  fileIds,
  queries,
}) {
  let connection = 'unmetered';
  const platform = {
    ...native,
    name: 'android',
    crypto: {
      ...native.crypto,
      // The one call that cannot wait for Node.
      random: (length) => new Uint8Array(length).map(() => Math.random() * 256),
    },
    biometrics: { available: async () => false, forget: async () => {} },
    signInWindow: { redirectUri: phoneRedirectUri, open: native.signIn, takeRedirect: () => null },
    surroundings: {
      connection: async () => connection,
      onConnection: unheard,
      onPresence: unheard,
      onWake: unheard,
      now: Date.now,
      elapsed: Date.now,
    },
    tenancy: { claim: async () => true },
    async fetch(url, { signal, ...request }) {
      if (connection === 'none') throw new TypeError('Network request failed');
      const { status, ok, headers, read, cancel } = await native.send(url, request);
      signal.addEventListener('abort', () => cancel());
      return { status, ok, headers: new Map(headers), body: { getReader: () => ({ read }) } };
    },
    presetServer: async () => origin,
    identity: async () => ({ rooted: false }),
    sweepPlaintext: async () => {},
  };

  let container = createContainer(platform);
  await container.start();
  await container.chooseOrganisation(organisation);
  await container.signIn('en');
  await container.setPasscode(passcode);
  const { offline, uploads, user } = container.workspace();
  await offline.keep({ kind: 'folder', id: folderId });
  await until(() => offline.stateOf({ kind: 'folder', id: folderId }).state === 'available');
  const note = utf8('Grüße 🙂');
  await uploads.add(user().homeFolderId, {
    name: 'Grüße 🙂.txt',
    size: note.length,
    read: async (offset, length) => note.slice(offset, offset + length),
    discard: async () => {},
  });
  await until(() => uploads.list().every(({ state }) => state === 'done'));
  await container.stop();

  connection = 'none';
  container = createContainer(platform);
  await container.start();
  const refusal = await container.unlock('000000').catch((error) => error.code);
  await container.unlock(passcode);
  const workspace = container.workspace();
  const { files } = await workspace.folder(folderId, { field: 'name', descending: false });
  const texts = files.map(async ({ id }) => {
    const content = await (await workspace.open(id)).part('content');
    return fromUtf8(await content.read(content.size - 20, 20));
  });
  const hits = queries.map(async (q) =>
    (await workspace.search({ q })).files.map(({ name }) => name),
  );
  return {
    engine: typeof HermesInternal,
    refusal,
    names: files.map(({ name }) => name),
    endings: await Promise.all(texts),
    hits: await Promise.all(hits),
  };
}
