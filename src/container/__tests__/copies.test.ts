import { SatchelError } from '../../../contract/errors';
import { createMemoryDisk } from '../../../testing/device/memory-disk';
import { nodeCrypto } from '../../../testing/device/node-crypto';
import { openCopies } from '../offline/copies';
import { openFile } from '../reading/open-file';
import { createReader } from '../reading/reader';
import { createStore } from '../sealing/store';

jest.mock('../reading/open-file');

const open = () =>
  openCopies(
    createStore(createMemoryDisk().mount().shelf, 'offline', nodeCrypto, nodeCrypto.random(32)),
  );
const copyOf = (version) => ({ file: { currentVersionId: version }, parts: [{ blob: version }] });

test('a suspended download is forgotten with the bytes that it would go on from', async () => {
  const copies = await open();
  for (const id of ['removed', 'kept']) {
    await copies.setIncoming(id, copyOf(`blob-${id}`));
    copies.suspended.set(`blob-${id}`, {});
  }
  await copies.remove(['removed']);
  expect([...copies.suspended.keys()]).toEqual(['blob-kept']);
});

test.each([
  ['the backend', false],
  ['its source', true],
])(
  'a copy that is replaced while %s is asked in vain opens as the new one',
  async (_, hasSource) => {
    const copies = await open();
    await copies.replace([['file', copyOf('old')]]);
    async function askInVain() {
      await copies.replace([['file', copyOf('new')]]);
      throw new SatchelError('unreachable');
    }
    const file = { id: 'file', currentVersionId: 'new' };
    const lifetime = new AbortController();
    await createReader({
      lifetime: lifetime.signal,
      freshness: { isStale: () => false },
      online: () => true,
      mayKeep: () => true,
      hasSource: () => hasSource,
      file: async () => file,
      copies: async () => copies,
      askBackend: askInVain,
      checkSource: askInVain,
      onOpened() {},
    }).open('file');
    lifetime.abort();
    expect(openFile).toHaveBeenLastCalledWith(expect.anything(), file, copyOf('new'));
  },
);
