// What the container may count on from every platform. The same checks run in Chromium and under
// both phone presets, so they use no test runner.
import { fromHex, fromUtf8, toHex, utf8 } from '../contract/bytes';
import type { Bytes, KeyValueStore, Platform } from '../src/container/ports';

const counting = (length: number) => Uint8Array.from({ length }, (_, index) => index % 251);

function same(actual: unknown, expected: unknown): void {
  const show = (value: unknown) =>
    ArrayBuffer.isView(value) ? toHex(value as Bytes) : JSON.stringify(value);
  if (show(actual) === show(expected)) return;
  throw new Error(`Expected ${show(expected).slice(0, 200)}, got ${show(actual)?.slice(0, 200)}`);
}

const refused = async (attempt: Promise<unknown>) =>
  same(await attempt.then(() => 'accepted').catch(() => 'refused'), 'refused');

async function keepsValues(store: KeyValueStore): Promise<void> {
  same(await store.get('a-key'), null);
  await store.set('a-key', 'first');
  await store.set('a-key', 'zwölf 鍵 🔑');
  await store.set('empty', '');
  same([await store.get('a-key'), await store.get('empty')], ['zwölf 鍵 🔑', '']);
  await store.remove('a-key');
  await store.remove('a-key');
  same(await store.get('a-key'), null);
}

/** `origin` is a server from `testing/echo-server.ts`. */
type Check = (platform: Platform, origin: string) => Promise<void>;

export const platformContract: Record<string, Check> = {
  async 'the shelf gives back each record, and null for any other'({ shelf }) {
    const large = counting(2 ** 20 + 16);
    await shelf.put('offline', [
      { name: 'a', segment: 0, bytes: large },
      { name: 'a', segment: 10, bytes: large.subarray(5, 9) },
      { name: 'a-1', segment: 0, bytes: new Uint8Array(0) },
    ]);
    same(await shelf.get('offline', 'a', 0), large);
    same(await shelf.get('offline', 'a', 10), fromHex('05060708'));
    same(await shelf.get('offline', 'a-1', 0), fromHex(''));
    same([await shelf.get('offline', 'a', 1), await shelf.get('cache', 'a', 0)], [null, null]);
  },

  async 'of puts made at once, the last one stays'({ shelf }) {
    const put = (length: number) =>
      shelf.put('index', [{ name: 'a', segment: 0, bytes: counting(length) }]);
    await Promise.all([put(300), put(200), put(100)]);
    same(await shelf.get('index', 'a', 0), counting(100));
  },

  async 'removing and clearing touch only the names and area given'({ shelf }) {
    const records = ['a', 'a-1', 'ab'].flatMap((name) =>
      [0, 1].map((segment) => ({ name, segment, bytes: counting(1) })),
    );
    same(await shelf.names('cache'), []);
    await Promise.all([shelf.put('cache', records), shelf.put('uploads', records)]);
    await shelf.remove('cache', ['a', 'absent']);
    same((await shelf.names('cache')).sort(), ['a-1', 'ab']);
    same(await shelf.get('cache', 'a', 1), null);
    await Promise.all([shelf.put('cache', records), shelf.clear('cache'), shelf.clear('scratch')]);
    same(await shelf.names('cache'), []);
    same((await shelf.names('uploads')).sort(), ['a', 'a-1', 'ab']);
  },

  'secrets keep their values': ({ secrets }) => keepsValues(secrets),
  'preferences keep their values': ({ preferences }) => keepsValues(preferences),

  async 'secrets and preferences are apart'({ secrets, preferences }) {
    await secrets.set('a-key', 'secret');
    same(await preferences.get('a-key'), null);
  },

  async 'the cipher is AES-256-GCM under an HKDF-SHA256 key'({ crypto }) {
    const cipher = await crypto.deriveCipher(counting(32), utf8('salt'), utf8('info'));
    const sealed = await cipher.encrypt(counting(12), utf8('-Satchel-').subarray(1, 8));
    same(sealed, fromHex('5105a4ebcba345f19ebd3e77b184d924eb78de81a13050'));
    same(
      await cipher.decrypt(counting(12), fromHex(`00${toHex(sealed)}`).subarray(1)),
      utf8('Satchel'),
    );
    const empty = await cipher.encrypt(counting(12), fromHex(''));
    same(await cipher.decrypt(counting(12), empty), fromHex(''));
  },

  async 'the cipher refuses a changed byte, a short tag and another nonce'({ crypto }) {
    const cipher = await crypto.deriveCipher(crypto.random(32), utf8('salt'), fromHex(''));
    const nonce = counting(12);
    const sealed = await cipher.encrypt(nonce, counting(5));
    for (const [at] of sealed.entries()) {
      const changed = sealed.map((byte, index) => (index === at ? byte ^ 1 : byte));
      await refused(cipher.decrypt(nonce, changed));
    }
    await refused(cipher.decrypt(nonce, (await cipher.encrypt(nonce, fromHex(''))).slice(0, 12)));
    await refused(cipher.decrypt(new Uint8Array(12), sealed));
  },

  async 'SHA-256 is the same whole and in pieces, with two digests open'({ crypto }) {
    const abc = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';
    same(await crypto.sha256(utf8('-abc').subarray(1)), abc);
    const large = counting(5 * 2 ** 20 + 3);
    const [first, second] = await Promise.all([crypto.startSha256(), crypto.startSha256()]);
    for (let offset = 0; offset < large.length; offset += 700_001) {
      await first.update(large.subarray(offset, offset + 700_001));
    }
    await second.update(utf8('abc'));
    same([await first.hex(), await second.hex()], [await crypto.sha256(large), abc]);
    same(await (await crypto.startSha256()).hex(), await crypto.sha256(fromHex('')));
  },

  async 'a passcode is stretched by Argon2id with one lane'({ crypto }) {
    // A test vector of the Argon2 reference implementation.
    const cost = { memoryKiB: 65_536, passes: 2 };
    same(
      await crypto.stretchPasscode(utf8('password'), utf8('somesalt'), cost),
      fromHex('09316115d5cf24ed5a15a31a3ba326e5cf32edc24702987c02b6566f61913cf7'),
    );
  },

  async 'random bytes fill any length and do not repeat'({ crypto }) {
    const bytes = crypto.random(70_000);
    same(bytes.length, 70_000);
    same(new Set([bytes.slice(0, 16), bytes.slice(-16), new Uint8Array(16)].map(toHex)).size, 3);
  },

  async 'fetch sends exactly the bytes of a view'({ fetch }, origin) {
    const body = counting(300_000).subarray(7, 200_000);
    const reply = await fetch(`${origin}/echo`, { method: 'PATCH', body, headers: { note: 'a' } });
    same([reply.status, reply.headers.get('note')], [200, 'a']);
    same(new Uint8Array(await reply.arrayBuffer()), body);
  },

  async 'fetch streams a reply that has not ended, until it is aborted'({ fetch }, origin) {
    const abort = new AbortController();
    const reader = (await fetch(`${origin}/endless`, { signal: abort.signal })).body!.getReader();
    let text = '';
    while (!text) text = fromUtf8((await reader.read()).value!);
    same(text, 'begun');
    const next = reader.read();
    abort.abort();
    await refused(next);
  },

  async 'the identity report has every field, with null for what is hidden'(platform) {
    const { model, osVersion, ...rest } = await platform.identity();
    same([typeof model, typeof osVersion], ['string', 'string']);
    const hidden = { serial: null, imei: null, simId: null, phoneNumber: null, macAddress: null };
    same(rest, { enrolmentToken: null, ...hidden, ssid: null, rooted: false });
  },
};
