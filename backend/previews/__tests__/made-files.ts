// Test files that take a program to make.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { launchOffice } from '../office/instance';
import { loadDocument } from '../office/uno';
import { openConnection } from '../office/urp-connection';
import { wire } from '../office/urp-values';
import { previewSettings } from '../settings';

export const folder = mkdtempSync(join(tmpdir(), 'satchel-previews-'));
process.on('exit', () => rmSync(folder, { recursive: true, force: true }));

export function onDisk(name: string, bytes: Uint8Array | string): string {
  writeFileSync(join(folder, name), bytes);
  return join(folder, name);
}

export const picture = '-f lavfi -i testsrc=duration=1:size=320x240:rate=5';
export const tone = '-f lavfi -i sine=duration=1';

export function encode(name: string, args: string): Buffer {
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...args.split(' '), name], { cwd: folder });
  return readFileSync(join(folder, name));
}

export function probe(bytes: Uint8Array) {
  const args = ['-v', 'error', '-of', 'json', '-show_streams', '-show_format'];
  return JSON.parse(execFileSync('ffprobe', [...args, onDisk('probed', bytes)]).toString());
}

/** The OOXML filters ignore `Password`, and want it as a sequence of named values. */
function encryptingOoxml(filter: string, password: string) {
  const type = [Buffer.of(0x94, 0xff, 0xff), wire.string('[]com.sun.star.beans.NamedValue')];
  const named = Object.entries({ OOXPassword: password, CryptoType: 'Standard' });
  const values = [
    Buffer.of(named.length),
    ...named.flatMap(([name, value]) => [wire.string(name), wire.any(value)]),
  ];
  const property = [wire.string('EncryptionData'), wire.long(0), ...type, ...values, wire.long(0)];
  return Buffer.concat([
    Buffer.of(2),
    wire.properties({ FilterName: filter }).subarray(1),
    ...property,
  ]);
}

/** Has LibreOffice save files in other formats. */
export async function savedAs<Name extends string>(
  files: Record<Name, { from: Uint8Array; filter: string; password?: string }>,
) {
  const office = launchOffice(previewSettings().soffice!, folder);
  const saved = {} as Record<Name, Buffer>;
  try {
    await office.ready;
    for (const name of Object.keys(files) as Name[]) {
      const { from, filter, password } = files[name];
      const connection = await openConnection(office.socketPath);
      const source = pathToFileURL(onDisk(`source of ${name}.bin`, from)).href;
      const document = await loadDocument(connection, source, { Hidden: true });
      const options =
        password && filter.endsWith('XML')
          ? encryptingOoxml(filter, password)
          : wire.properties({ FilterName: filter, ...(password && { Password: password }) });
      await document.call(
        'storeToURL',
        wire.string(pathToFileURL(join(folder, name)).href),
        options,
      );
      connection.close();
      saved[name] = readFileSync(join(folder, name));
    }
  } finally {
    await office.stop();
  }
  return saved;
}

/** A HEIF image around one HEVC frame, 320 by 240. */
export function sampleHeic(): Buffer {
  const movie = encode(
    'frame.mp4',
    `${picture} -frames:v 1 -pix_fmt yuv420p -c:v libx265 -x265-params log-level=none`,
  );
  const taken = (type: string) => {
    const start = movie.lastIndexOf(type) - 4;
    return movie.subarray(start, start + movie.readUInt32BE(start));
  };
  const hex = (digits: string) => Buffer.from(digits.replaceAll(' ', ''), 'hex');
  const long = (value: number) => hex(value.toString(16).padStart(8, '0'));
  const box = (type: string, ...content: (Buffer | string)[]) => {
    const body = Buffer.concat([type, ...content].map((part) => Buffer.from(part)));
    return Buffer.concat([long(body.length + 4), body]);
  };
  const data = taken('mdat');
  const brands = box('ftyp', 'heic', long(0), 'mif1heic');
  const meta = box(
    'meta',
    long(0),
    box('hdlr', long(0), long(0), 'pict', Buffer.alloc(13)),
    box('pitm', hex('00000000 0001')),
    box(
      'iloc',
      hex('00000000 4400 0001 0001 0000 0001'),
      long(brands.length + 8),
      long(data.length - 8),
    ),
    box('iinf', hex('00000000 0001'), box('infe', hex('02000000 0001 0000'), 'hvc1\0')),
    box(
      'iprp',
      box('ipco', taken('hvcC'), box('ispe', long(0), long(320), long(240))),
      box('ipma', hex('00000000 00000001 0001 02 81 02')),
    ),
  );
  return Buffer.concat([brands, data, meta]);
}
