import assert from 'node:assert/strict';
import { test } from 'node:test';
import { crc32 } from 'node:zlib';
import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { sampleMp4, samplePicture, sampleSvg, sampleWav } from '../../demo/samples';
import { previewBackend } from './harness';
import { encode, onDisk, picture, probe, sampleHeic, tone } from './made-files';

const { upload, part, refusal, json } = previewBackend();

async function shown(id: string, name: string) {
  const { bytes, type } = await part(id, name);
  const { width, height, format, orientation = 1 } = await sharp(bytes).metadata();
  assert.deepEqual([type, orientation], [`image/${format}`, 1]);
  return `${format} ${width}x${height}`;
}

test('every image format gets an upright rendition and thumbnail', async () => {
  const wide = () => samplePicture(640, 320);
  const files: [string, Uint8Array | string, string, string][] = [
    [
      'turned.jpg',
      await wide().withMetadata({ orientation: 6 }).jpeg().toBuffer(),
      'jpeg 320x640',
      '128x256',
    ],
    [
      'clear.webp',
      await wide()
        .png()
        .toBuffer()
        .then((png) => sharp(png).ensureAlpha(0.5).webp().toBuffer()),
      'png 640x320',
      '256x128',
    ],
    ['a.avif', await wide().avif({ effort: 0 }).toBuffer(), 'jpeg 640x320', '256x128'],
    ['print.tif', await wide().toColourspace('cmyk').tiff().toBuffer(), 'jpeg 640x320', '256x128'],
    ['a.bmp', encode('a.bmp', `${picture} -frames:v 1`), 'jpeg 320x240', '256x192'],
    ['a.heic', sampleHeic(), 'jpeg 320x240', '256x192'],
    ['a.svg', sampleSvg(), 'png 2048x1152', '256x144'],
    ['tiny.png', await samplePicture(16, 9).png().toBuffer(), 'jpeg 16x9', '16x9'],
  ];
  for (const [name, bytes, rendition, thumbnail] of files) {
    const id = await upload(name, bytes);
    assert.equal(await shown(id, 'rendition'), rendition, name);
    assert.equal(await shown(id, 'thumbnail'), `jpeg ${thumbnail}`, name);
  }
});

test('a TIFF of several pages says so, and its preview has them all', async () => {
  const page = await samplePicture(200, 300).png().toBuffer();
  const id = await upload(
    'scan.tiff',
    await sharp([page, page, page], { join: { animated: true } })
      .tiff()
      .toBuffer(),
  );
  assert.deepEqual(await json(id, 'traits'), { pages: 3 });
  assert.equal((await PDFDocument.load((await part(id, 'preview.pdf')).bytes)).getPageCount(), 3);
});

test('a fax, whose pixels are not square, keeps the shape of its page', async () => {
  const perMillimetre = { xres: 8, yres: 4 };
  const fax = samplePicture(800, 600)
    .toColourspace('b-w')
    .tiff({ compression: 'ccittfax4', bitdepth: 1, ...perMillimetre });
  const id = await upload('fax.tif', await fax.removeAlpha().toBuffer());
  assert.equal(await shown(id, 'rendition'), 'png 800x1200');
  const [page] = (await PDFDocument.load((await part(id, 'preview.pdf')).bytes)).getPages();
  assert.equal((page.getHeight() / page.getWidth()).toFixed(2), '1.50');
});

test('a drawing may hold a large photo, but no entity that swells without end', async () => {
  const drawing = (content: string, type = '') =>
    `${type}<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10">${content}</svg>`;
  const photo = await samplePicture(1800, 1800).png({ compressionLevel: 0 }).toBuffer();
  assert.ok(photo.length > 8e6);
  const href = `data:image/png;base64,${photo.toString('base64')}`;
  const id = await upload('plan.svg', drawing(`<image width="10" height="10" href="${href}"/>`));
  assert.equal(await shown(id, 'thumbnail'), 'jpeg 256x256');

  const levels = Array.from(
    { length: 10 },
    (_, n) => `<!ENTITY e${n + 1} "${`&e${n};`.repeat(10)}">`,
  );
  const swelling = drawing(
    '<text>&e10;</text>',
    `<!DOCTYPE svg [<!ENTITY e0 "x">${levels.join('')}]>`,
  );
  assert.equal(await refusal(await upload('swelling.svg', swelling), 'thumbnail'), 'file_damaged');
});

test('an image past the pixel limit is refused from its header', async () => {
  const png = await samplePicture(8, 8).png().toBuffer();
  for (const at of [16, 20]) png.writeUInt32BE(16_000, at);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  const bmp = encode('small.bmp', `${picture} -frames:v 1`);
  for (const at of [18, 22]) bmp.writeInt32LE(16_000, at);
  assert.equal(await refusal(await upload('huge.png', png), 'thumbnail'), 'image_too_large');
  assert.equal(await refusal(await upload('huge.bmp', bmp), 'rendition'), 'image_too_large');
});

test('an image that is cut short is damaged, not filled in', async () => {
  const png = await samplePicture(640, 360).png().toBuffer();
  assert.equal(
    await refusal(await upload('cut.png', png.subarray(0, png.length / 2)), 'rendition'),
    'file_damaged',
  );
  assert.equal(
    await refusal(await upload('cut.heic', sampleHeic().subarray(0, 500)), 'rendition'),
    'file_damaged',
  );
});

test('a recording names its codecs and gets a rendition that every platform plays', async () => {
  const both = `${picture} ${tone}`;
  const files: [string, Uint8Array, string, string][] = [
    [
      'edit.mov',
      encode('edit.mov', `${both} -c:v prores -pix_fmt yuv422p10le -c:a pcm_s16le`),
      'prores/yuv422p10le pcm_s16le',
      'h264 aac',
    ],
    [
      'odd.avi',
      encode('odd.avi', `${picture} -s 321x241 -c:v mjpeg -pix_fmt yuvj420p`),
      'mjpeg',
      'h264',
    ],
    ['demo.mp4', await sampleMp4(1), 'h264', 'h264'],
    ['memo.wma', encode('memo.wma', tone), 'wmav2', 'aac'],
    ['chime.wav', sampleWav(1), 'pcm_s16le', 'aac'],
  ];
  for (const [name, bytes, codecs, converted] of files) {
    const id = await upload(name, bytes);
    assert.deepEqual(await json(id, 'traits'), { codecs: codecs.split(' ') });
    const rendition = await part(id, 'rendition');
    const { streams, format } = probe(rendition.bytes);
    assert.equal(streams.map((stream) => stream.codec_name).join(' '), converted, name);
    assert.equal(rendition.type, converted === 'aac' ? 'audio/mp4' : 'video/mp4');
    assert.equal(streams[0].pix_fmt ?? 'yuv420p', 'yuv420p');
    assert.equal(Math.round(format.duration), 1);
    assert.ok(
      rendition.bytes.indexOf('moov') < rendition.bytes.indexOf('mdat'),
      'the index is in front',
    );
  }
});

test('cover art is no video track, and a video of one frame has a thumbnail', async () => {
  onDisk('cover.png', await samplePicture(64, 64).png().toBuffer());
  const song = encode(
    'song.mp3',
    `${tone} -i cover.png -map 0 -map 1 -c:v png -disposition:v attached_pic`,
  );
  assert.deepEqual(await json(await upload('song.mp3', song), 'traits'), { codecs: ['mp3'] });
  const still = await upload('still.mp4', encode('still.mp4', `${picture} -frames:v 1`));
  assert.equal(await shown(still, 'thumbnail'), 'jpeg 256x192');
});

test('a recording that is cut short or empty gets its cause', async () => {
  const cut = encode('whole.mp4', picture).subarray(0, 2000);
  assert.equal(await refusal(await upload('cut.mp4', cut), 'traits'), 'file_damaged');
  assert.equal(await refusal(await upload('empty.mp3', ''), 'traits'), 'file_empty');
});
