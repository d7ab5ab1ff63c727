// Audio, video, images and zips for the viewers' tests, in browsers and under the phone presets.
import * as zipJs from '@zip.js/zip.js/index-native.cjs';
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

/** What ffmpeg writes, given these arguments, to a file with this extension. */
async function madeByFfmpeg(extension: string, args: string): Promise<Buffer> {
  const folder = await mkdtemp(path.join(tmpdir(), 'satchel-media-'));
  const file = path.join(folder, `made.${extension}`);
  try {
    await promisify(execFile)('ffmpeg', ['-v', 'error', ...args.split(' ').filter(Boolean), file]);
    return await readFile(file);
  } finally {
    await rm(folder, { recursive: true });
  }
}

const tone = '-f lavfi -i sine=r=16000';
const pattern = (size: string) => `-f lavfi -i testsrc2=s=${size}:r=10`;

export const h264 = '-c:v libx264 -preset ultrafast -g 10';

export const madeVideo = (extension: string, seconds: number, codecs = h264) =>
  madeByFfmpeg(extension, `${pattern('320x180')} ${tone} -t ${seconds} ${codecs}`);

/** Ten minutes, padded to about 60 MB, with its index at the end. It costs little to encode. */
export function madeLongVideo(title = 'Long') {
  const padded = '-b:v 800k -maxrate 800k -bufsize 1600k -x264-params nal-hrd=cbr';
  const source = '-f lavfi -i testsrc2=s=160x90:r=2 -t 600';
  return madeByFfmpeg('mp4', `${source} ${h264} ${padded} -metadata title=${title}`);
}

export const madeSound = (extension: string, seconds: number, codec = '') =>
  madeByFfmpeg(extension, `${tone} -t ${seconds} ${codec}`);

export const madeImage = (extension: string, size: string) =>
  madeByFfmpeg(extension, `${pattern(size)} -frames:v 1`);

/** A PNG whose header states this size. Its pixels are those of a small one. */
export async function pngStating(width: number, height: number): Promise<Buffer> {
  const png = await madeImage('png', '16x16');
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  return png;
}

export async function madeZip(
  entries: Record<string, Uint8Array | string>,
  options: { password?: string; zipCrypto?: boolean } = {},
): Promise<Uint8Array> {
  const output = new zipJs.Uint8ArrayWriter();
  const writer = new zipJs.ZipWriter(output, { useWebWorkers: false, ...options });
  for (const [name, content] of Object.entries(entries)) {
    await writer.add(name, new zipJs.Uint8ArrayReader(new Uint8Array(Buffer.from(content))));
  }
  return writer.close();
}
