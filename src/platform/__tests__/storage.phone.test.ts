import fs from 'node:fs';
import path from 'node:path';
import { phone } from '../../../testing/phone';

const ios = process.env.EXPO_OS === 'ios';
const filled = (value, length = 100) => new Uint8Array(length).fill(value);
const record = (bytes) => [{ name: 'a', segment: 0, bytes }];
const source = (bytes, beforeRead = (_offset) => {}) => ({
  size: bytes.length,
  read: async (offset, length) => (await beforeRead(offset), bytes.slice(offset, offset + length)),
});

function launch() {
  phone.kill();
  return { ...require('..').platform, ...require('../hand-over'), ...require('../pick-files') };
}

/** Kills the app before the given change to the disk. False if `work` ended sooner. */
async function killedAt(step, work) {
  const killed = new Promise((resolve) => {
    phone.beforeDiskChange = () => step-- === 0 && (phone.kill(), resolve('killed'));
  });
  const outcome = await Promise.race([killed, work()]);
  phone.beforeDiskChange = () => {};
  return outcome === 'killed';
}

describe('the shelf', () => {
  const segments = [0, 1, 2].map((segment) => ({ name: 'a', segment, bytes: filled(segment) }));

  test('holds the old or the new record after a kill at any step, twice running', async () => {
    let { shelf } = launch();
    async function putAndKill(value, step) {
      const killed = await killedAt(step, () => shelf.put('index', record(filled(value))));
      ({ shelf } = require('../shelf'));
      return { finished: !killed, held: await shelf.get('index', 'a', 0) };
    }

    const steps = [1, 2, 3, 4, 5, 6, 7];
    const survivors = new Set();
    for (const first of steps) {
      for (const second of steps) {
        phone.reset();
        let { held: before } = await putAndKill(1, Infinity);
        for (const [value, step] of [
          [2, first],
          [3, second],
        ]) {
          const { finished, held } = await putAndKill(value, step);
          expect(finished ? [filled(value)] : [before, filled(value)]).toContainEqual(held);
          before = held;
        }
        survivors.add(before[0]);
      }
    }
    expect(survivors).toEqual(new Set([1, 2, 3]));
  });

  test.each([
    ['a first write', [], (shelf) => shelf.put('offline', segments.slice(0, 1)), '0'],
    ['a removal', segments, (shelf) => shelf.remove('offline', ['a']), '0,1,2'],
    ['a clearing', segments, (shelf) => shelf.clear('offline'), '0,1,2'],
  ])('holds all of a name or no trace of it after a kill in %s', async (_, held, work, whole) => {
    const outcomes = new Set();
    for (let step = 0, killed = true; killed; step++) {
      phone.reset();
      let { shelf } = require('../shelf');
      await shelf.put('offline', held);
      killed = await killedAt(step, () => work(shelf));
      ({ shelf } = require('../shelf'));
      const names = await shelf.names('offline');
      outcomes.add(
        `${names}/${phone
          .files()
          .map((file) => path.basename(file))
          .sort()}`,
      );
    }
    expect(outcomes).toEqual(new Set([`a/${whole}`, '/']));
  });

  test.each([
    ['write', { freeBytes: 50 }],
    ['move', { freeBytes: 150, bytesToRename: 100 }],
  ])('does not list a name that a full disk refused to %s', async (_, disk) => {
    const { shelf } = launch();
    Object.assign(phone, disk);
    await expect(shelf.put('uploads', record(filled(1)))).rejects.toMatchObject({
      code: 'storage_full',
    });
    expect([phone.files(), await shelf.names('uploads')]).toEqual([[], []]);
  });

  test('frees a disk that is too full to move a folder', async () => {
    const { shelf } = launch();
    await shelf.put('offline', segments);
    Object.assign(phone, { freeBytes: 0, bytesToRename: 100 });
    await shelf.remove('offline', ['a']);
    expect([phone.files(), await shelf.names('offline')]).toEqual([[], []]);
  });

  test('keeps the old record and says so when the disk is full', async () => {
    const { shelf } = launch();
    await shelf.put('index', record(filled(1)));
    phone.freeBytes = 50;
    await expect(shelf.put('index', record(filled(2)))).rejects.toMatchObject({
      code: 'storage_full',
    });
    expect(await shelf.get('index', 'a', 0)).toEqual(filled(1));
    expect(phone.files()).toHaveLength(1);
  });

  test('is outside the purgeable cache, and marked for no backup on iOS', async () => {
    await launch().shelf.put('offline', record(filled(1)));
    const folder = path.join(phone.root, 'Documents', 'shelf/');
    expect(phone.files()).toEqual([`${folder}offline/a/0`]);
    expect(phone.excludedFromBackup).toEqual(ios ? [folder] : []);
  });
});

describe('the hand-over folder', () => {
  const large = Uint8Array.from({ length: 3 * 2 ** 20 + 5 }, (_, index) => index % 251);

  test('takes a source a megabyte at a time, and gives it up on release', async () => {
    const reads = [];
    const file = await launch().handOver(
      source(large, (at) => reads.push(at / 2 ** 20)),
      'a.pdf',
    );
    expect(fs.readFileSync(file.path).equals(large)).toBe(true);
    expect(reads).toEqual([0, 1, 2, 3]);
    file.release();
    file.release();
    expect(phone.files()).toEqual([]);
  });

  test.each([
    ['Q1 [draft] 100% #2 + 🙂.pdf', 'Q1 [draft] 100% #2 + 🙂.pdf'],
    ['../../shelf\\x\n.txt', '.._.._shelf_x_.txt'],
    ['..', '_'],
    [`${'報'.repeat(250)}.docx`, `${'報'.repeat(83)}.docx`],
  ])('stores the name %j', async (name, stored) => {
    const file = await launch().handOver(source(filled(1)), name);
    expect(phone.handedOverFiles()).toEqual([file.path]);
    expect(path.basename(file.path)).toBe(stored);
  });

  test.each([
    ['container_closed', (app) => app.sweepPlaintext({ pickers: false })],
    ['cancelled', (_app, abort) => abort.abort()],
    ['storage_full', () => (phone.freeBytes = 10)],
  ])('leaves nothing of a write that ends in %s', async (code, interrupt) => {
    const app = launch();
    const abort = new AbortController();
    const interrupted = source(large, (offset) => offset > 0 && interrupt(app, abort));
    await expect(app.handOver(interrupted, 'a.pdf', abort.signal)).rejects.toMatchObject({ code });
    expect(phone.files()).toEqual([]);
  });
});

describe('picked files', () => {
  test('are read in ranges from a single copy, which discard deletes', async () => {
    phone.filesToPick = [{ name: 'Plan [1].txt', content: '0123456789' }];
    const [file] = await launch().pickDocuments();
    expect(file).toMatchObject({ name: 'Plan [1].txt', size: 10 });
    expect(Buffer.from(await file.read(7, 100)).toString()).toBe('789');
    expect(phone.files()).toHaveLength(1);
    await file.discard();
    expect(phone.files()).toEqual([]);
    await expect(file.read(0, 1)).rejects.toMatchObject({ code: 'file_unreadable' });
  });

  test('are swept only when asked, as one may be being sealed during a lock', async () => {
    phone.filesToPick = [{ name: 'plan.txt', content: 'text' }];
    const app = launch();
    await app.pickDocuments();
    await app.sweepPlaintext({ pickers: false });
    expect(phone.files()).toHaveLength(1);
    await app.sweepPlaintext({ pickers: true });
    expect(phone.files()).toEqual([]);
  });

  test('are none if the user cancels', async () => {
    expect(await launch().pickDocuments()).toEqual([]);
  });
});

describe('the key store', () => {
  test('holds secrets on this device only, readable while the phone is locked', async () => {
    const { secrets } = launch();
    await secrets.set('token', 'value');
    phone.screenLocked = true;
    expect(await secrets.get('token')).toBe('value');
    expect([...phone.keychain.values()][0].accessibility).toMatch(/ThisDeviceOnly$/);
  });

  test('asks once to keep the biometric secret and once to release it', async () => {
    const { biometrics } = launch();
    await biometrics.keep('old', 'Turn on');
    await biometrics.keep('secret', 'Turn on again');
    expect(await biometrics.release('Unlock')).toBe('secret');
    expect(phone.biometricPrompts).toEqual(['Turn on', 'Turn on again', 'Unlock']);
    await biometrics.forget();
    expect(phone.keychain.size).toBe(0);
  });

  test('keeps and releases nothing if the user declines or a finger was added', async () => {
    const { biometrics } = launch();
    await biometrics.keep('secret', 'Turn on');
    phone.biometrics = 'declines';
    await expect(biometrics.release('')).rejects.toMatchObject({ code: 'biometrics_failed' });
    await expect(biometrics.keep('other', '')).rejects.toMatchObject({ code: 'biometrics_failed' });
    expect(phone.findInStorage('other')).toEqual([]);
    phone.biometrics = 'accepts';
    phone.enrolment++;
    expect(await biometrics.release('')).toBeNull();
    phone.biometrics = 'notEnrolled';
    expect(await biometrics.available()).toBe(false);
  });
});
