import assert from 'node:assert/strict';
import { once } from 'node:events';
import { chmodSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { delimiter } from 'node:path';
import { after, before, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { samplePicture } from '../../demo/samples';
import { canCutNetwork } from '../../programs/confine';
import { previewBackend } from './harness';
import { documentWithMacro, linkingDocuments } from './linking-documents';
import { encode, folder, onDisk, picture } from './made-files';

// As on a system that cannot take the network away, so that the converters' own settings are tried.
chmodSync(onDisk('unshare', '#!/bin/sh\nexit 1\n'), 0o755);
process.env.PATH = folder + delimiter + process.env.PATH;

const { upload, part, refusal, pages } = previewBackend();
const requests: string[] = [];
const listener = createServer((request, reply) => reply.end(String(requests.push(request.url!))));
let places: [picture: string, text: string][];

before(async () => {
  assert.equal(canCutNetwork(), false);
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  const png = onDisk('linked.png', await samplePicture(777, 333).png().toBuffer());
  const text = onDisk('linked.txt', 'Linked words');
  places = [
    [`${origin}/linked.png`, `${origin}/linked.txt`],
    [pathToFileURL(png).href, pathToFileURL(text).href],
  ];
});
after(() => listener.close());

test('a document loads nothing that it links to, from the network or the disk', async () => {
  for (const place of places) {
    for (const [name, bytes] of Object.entries(linkingDocuments(...place))) {
      const id = await upload(name, bytes);
      const text = (await pages(id)).join();
      assert.match(text, /Own words/, name);
      assert.doesNotMatch(text, /Linked words/, name);
      assert.doesNotMatch(
        (await part(id, 'preview.pdf')).bytes.toString('latin1'),
        /Width 777/,
        name,
      );
      assert.deepEqual(requests, [], name);
    }
  }
});

test('a macro that is set to run by itself does not run', async () => {
  const bytes = documentWithMacro('ThisComponent.Text.String = "The macro ran"');
  const text = (await pages(await upload('macro.odt', bytes))).join();
  assert.equal(text.trim(), 'Own words');
});

test('an SVG loads nothing that it links to', async () => {
  const images = places.map(([address]) => `<image href="${address}" width="90" height="90"/>`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="90" height="90">${images.join('')}</svg>`;
  const { channels } = await sharp(
    (await part(await upload('links.svg', svg), 'rendition')).bytes,
  ).stats();
  assert.equal(channels[3].max, 0, 'nothing is drawn');
  assert.deepEqual(requests, []);
});

test('a playlist named as a video plays nothing that it lists', async () => {
  encode('listed.ts', `${picture} -r 25`);
  const lists = [
    `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXT-X-MEDIA-SEQUENCE:0\n#EXTINF:1,\n${places[0][0]}\n#EXTINF:1,\n${folder}/listed.ts\n#EXT-X-ENDLIST\n`,
    `ffconcat version 1.0\nfile ${folder}/listed.ts\n`,
  ];
  for (const list of lists) {
    // The control character keeps it from being taken for text.
    assert.match(
      await refusal(await upload('clip.mp4', `${list}#\x01\n`), 'rendition'),
      /unsupported|damaged/,
    );
  }
  assert.deepEqual(requests, []);
});
