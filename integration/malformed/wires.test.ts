// The readers of what other programs send, and of short texts that people type or scan.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { after } from 'node:test';
import { parseTarget } from '../../backend/gateway/targets';
import { cursorAt, readCursor } from '../../backend/http/page-cursor';
import { OfficeException, openConnection } from '../../backend/previews/office/urp-connection';
import { wire } from '../../backend/previews/office/urp-values';
import { Crash } from '../../backend/previews/processes/warm-pool';
import { cleanAddress } from '../../backend/repositories/sources/address';
import { readMultistatus } from '../../backend/repositories/sources/multistatus';
import { languageFor, texts } from '../../backend/sign-in/page/texts';
import { isStoreUrl } from '../../backend/storage/store-url';
import { readMetadata } from '../../backend/uploads/destination';
import { cleanName, withSuffix } from '../../contract/names';
import { cleanServerAddress, codeFrom } from '../../src/container/access/hosted-sign-in';
import { readSetupCode } from '../../src/lib/setup-code';
import { replyToRange } from '../../src/platform/media-url-range';
import { survives } from './outcomes';

const folder = mkdtempSync(join(tmpdir(), 'satchel-malformed-'));
after(() => rmSync(folder, { recursive: true }));

const block = (...parts) => {
  const message = Buffer.concat(parts);
  return Buffer.concat([wire.long(message.length), wire.long(1), message]);
};
const opening = (method) =>
  block(Buffer.of(0xf8, method), wire.interfaceType('a'), wire.id('a'), wire.id('thread'));
const answers = [
  block(Buffer.of(0x88), wire.id('satchel'), wire.any('words')),
  block(Buffer.of(0x80), wire.interfaceType('a'), wire.id('object')),
  block(Buffer.of(0xa0, 0x93, 0, 1), wire.string('Exception'), wire.string('Why'), wire.id('')),
];

survives("LibreOffice's protocol", 400, ['read', 'exception', 'hung up'], async (chance) => {
  const greeting = Buffer.concat([opening(4), opening(5)]);
  const [answer, spoilsGreeting] = [chance.damage(chance.pick(answers)), chance.oneIn(4)];
  const office = createServer((socket) => {
    let heard = '';
    socket.on('error', () => {});
    socket.on('data', (bytes) => (heard += bytes).includes('satchel') && socket.end(answer));
    if (spoilsGreeting) socket.end(chance.damage(greeting));
    else socket.write(greeting);
  });
  const path = join(folder, 'socket');
  await once(office.listen(path), 'listening');
  let connection;
  try {
    connection = await openConnection(path);
    (await connection.call('object', 'a', 3, [])).any();
  } catch (error) {
    if (error instanceof OfficeException) return 'exception';
    if (error instanceof Crash) return 'hung up';
    throw error;
  } finally {
    connection?.close();
    await once(office.close(), 'close');
  }
});

const entry = (href, properties) =>
  `<d:response><d:href>${href}</d:href><d:propstat><d:prop>${properties}</d:prop><d:status>HTTP/1.1 200 OK</d:status></d:propstat></d:response>`;
const listing = `<d:multistatus xmlns:d="DAV:">${entry('/a/', '<d:resourcetype><d:collection/></d:resourcetype>')}${entry(
  '/a/Gr%C3%B6%DFe.txt',
  '<d:getcontentlength>12</d:getcontentlength><d:getlastmodified>Tue, 01 Jan 2030 00:00:00 GMT</d:getlastmodified><d:getetag>W/"a"</d:getetag>',
)}</d:multistatus>`;

survives('WebDAV listing', 1000, ['read', 'repository_unreachable'], async (chance) => {
  const garbled = Buffer.from(chance.garble(listing, undefined, /(?<=>[^<]*)[^<> /]+/g));
  const body = Readable.from([chance.oneIn(3) ? chance.damage(garbled) : garbled], {
    objectMode: false,
  });
  for (const { sizeBytes, modifiedAt, sourceName } of await readMultistatus(body)) {
    assert.ok(Number.isSafeInteger(sizeBytes) && sizeBytes >= 0);
    assert.ok(new Date(modifiedAt).toISOString());
    assert.match(sourceName, /^[^/\0]*$/);
  }
});

survives("a player's range", 2000, ['200', '206', '416'], ({ pick, garble }) => {
  const size = pick([0, 1, 1000]);
  const header = garble(pick(['bytes=0-9', 'bytes=-5', 'bytes=990-', 'bytes=0-0,5-6']));
  const { status, start, end, headers } = replyToRange(
    { size, mimeType: 'a/b' },
    header,
    pick([undefined, (from) => from + 64]),
  );
  assert.ok(start >= 0 && start <= end && end <= size, header);
  assert.equal(headers['Content-Length'], String(end - start));
  return String(status);
});

survives('page cursor', 1000, ['read', 'invalid_request'], ({ garble, damage, oneIn }) => {
  const sound = Buffer.from(cursorAt('name', { value: 12, id: 'a' }), 'base64url');
  const bytes = oneIn(2) ? damage(sound) : Buffer.from(garble(String(sound)));
  assert.equal(readCursor(bytes.toString('base64url'), 'name')?.list ?? 'name', 'name');
});

survives(
  'upload metadata',
  1000,
  ['read', 'invalid_request', 'name_forbidden_character'],
  ({ garble, oneIn }) => {
    const base64 = (text) => Buffer.from(text).toString('base64');
    const header = `folderId ${base64('00000000-0000-0000-0000-000000000000')},name ${base64(garble('a b.txt'))}`;
    const { name } = readMetadata(oneIn(2) ? garble(header) : header).destination;
    assert.ok([...withSuffix(cleanName(name), 2, 'file')].length <= 255);
  },
);

survives('repository address', 1000, ['read', 'repository_address_invalid'], ({ pick, garble }) => {
  const typed = garble(
    pick(['https://files.example:8443/a b/%C3', 'smb://files.example/a/b', '\\\\files\\a b\\c']),
  );
  const stored = cleanAddress(typed);
  assert.equal(new URL(cleanAddress(stored)).href, new URL(stored).href, typed);
});

survives('server address', 1000, ['read', 'server_address_invalid'], ({ garble }) => {
  assert.match(cleanServerAddress(garble('https://files.example:8443/a')), /^https:\/\//);
});

survives('sign-in reply', 1000, ['read', 'sign_in_failed'], ({ garble }) => {
  assert.ok(codeFrom(garble('satchel://signed-in?code=a&state=b'), { state: 'b' }));
});

survives('other short texts', 1000, ['read'], ({ garble }) => {
  assert.ok(texts[languageFor(garble('zh-Hant-TW'))]);
  readSetupCode(garble('satchel://setup?server=https%3A%2F%2Fa&organisation=b'));
  isStoreUrl(garble('https://key:a%2Fb@store.example/bucket/a?region=b'));
  const port = parseTarget(garble('[::1]:445'))?.port ?? 1;
  assert.ok(port >= 1 && port <= 65_535);
});
