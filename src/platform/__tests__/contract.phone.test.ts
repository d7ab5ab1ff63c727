import { TextDecoder as StandardDecoder } from 'node:util';
import fc from 'fast-check';
import { startEchoServer } from '../../../testing/echo-server';
import { platformContract } from '../../../testing/platform-contract';
import { platform } from '..';

let server;
beforeAll(async () => (server = await startEchoServer()));
afterAll(() => server.close());

test.each(Object.entries(platformContract))('%s', (_name, check) => check(platform, server.origin));

test('text decodes as the standard says, whole or streamed, damaged or not', () => {
  const piece = fc.oneof(
    fc.constantFrom('a', 'ü', '鍵', '🔑', '\ufeff').map((text) => [...Buffer.from(text)]),
    fc.constantFrom([0xff], [0xe9], [0x8d], [0xed, 0xa0, 0x80]),
  );
  const decodesAlike = (pieces, cut) => {
    const bytes = Uint8Array.from([0, ...pieces.flat()]).subarray(1);
    const expected = new StandardDecoder().decode(bytes);
    const decoder = new TextDecoder();
    expect(decoder.decode(bytes)).toBe(expected);
    const start = decoder.decode(bytes.subarray(0, cut), { stream: true });
    expect(start + decoder.decode(bytes.subarray(cut))).toBe(expected);
  };
  fc.assert(fc.property(fc.array(piece, { maxLength: 4 }), fc.nat(8), decodesAlike), {
    seed: 1,
    numRuns: 500,
  });
});
