import { readFile, stat, writeFile } from 'node:fs/promises';
import readTags from 'exif-reader';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { SatchelError } from '../../../contract/errors';
import type { Traits } from '../../../contract/parts';
import { bytesPerMb, limits } from '../../../contract/protocol';
import { thumbnailSide, type Conversion } from '../conversion';
import { damaged, tooHeavy, unsupported } from '../refusals';
import { withFile } from '../with-file';

sharp.cache(false);
// An SVG read from a path could load the files beside it; one read from memory can load nothing.
sharp.block({ operation: ['VipsForeignLoadSvgFile', 'VipsForeignLoadVips'] });

const renditionSide = 8192;
const drawingSide = 2048;
const surelyDecodedHeicPixels = 64_000_000;
const largestFaxBytes = 16 * bytesPerMb;
const pointsPerInch = 72;
const bySharp = /^image\/(jpeg|a?png|gif|webp|avif|tiff|svg\+xml)$/;
// Warnings pass. Going on past an error would fill the gap from the worker's earlier images.
const leniently = { failOn: 'error', limitInputPixels: false } as const;

const needsTooMuchMemory = () => tooHeavy('The image needs too much memory.');

function checkPixels({ width, height }: { width: number; height: number }) {
  if (width * height <= limits.imagePixels) return;
  const limit = `${limits.imagePixels / 1e6} megapixels`;
  throw new SatchelError('image_too_large', `Images of more than ${limit} cannot be shown.`);
}

function fromPixels(
  pixels: Uint8ClampedArray,
  { width, height }: { width: number; height: number },
) {
  const image = sharp(pixels, { ...leniently, raw: { width, height, channels: 4 } });
  for (let at = 3; at < pixels.length; at += 4)
    if (pixels[at] !== 255) return { image, flat: false };
  return { image: image.removeAlpha(), flat: true };
}

async function openHeic(input: string) {
  const { default: decode } = await import('heic-decode');
  const images = await decode.all({ buffer: await readFile(input) });
  try {
    const image = images[0]!;
    checkPixels(image);
    const decoded = await image.decode().catch((error: unknown) => {
      // The decoder does not say when it has run out of memory.
      throw image.width * image.height > surelyDecodedHeicPixels ? needsTooMuchMemory() : error;
    });
    return fromPixels(decoded.data, decoded);
  } finally {
    images.dispose();
  }
}

async function openWithSkia(input: string, mimeType: string) {
  if (mimeType === 'image/bmp') {
    const header = Buffer.from(await withFile(input, (file) => file.read(14, 12)));
    const side = (at: number) => Math.abs(header.readInt32LE(at));
    if (side(0) > 12) checkPixels({ width: side(4), height: side(8) });
  }
  const { createCanvas, loadImage } = await import('@napi-rs/canvas');
  const bitmap = await loadImage(await readFile(input));
  const context = createCanvas(bitmap.width, bitmap.height).getContext('2d');
  context.drawImage(bitmap, 0, 0);
  return fromPixels(context.getImageData(0, 0, bitmap.width, bitmap.height).data, bitmap);
}

/** A pixel's height over its width, which in a standard fax is about 2. sharp gives one density. */
async function pixelShape(input: string, { format, bitsPerSample }: Metadata): Promise<number> {
  const mayBeFax = format === 'tiff' && bitsPerSample === 1;
  if (!mayBeFax || (await stat(input)).size > largestFaxBytes) return 1;
  // The reader refuses BigTIFF, which no fax is.
  const tags = await readFile(input)
    .then(readTags)
    .catch(() => null);
  const { XResolution: across, YResolution: down } = tags?.Image ?? {};
  return across && down ? across / down : 1;
}

/** Upright, and in square pixels. */
async function trueSize(input: string, metadata: Metadata) {
  const { width, height } = metadata.autoOrient;
  const shape = await pixelShape(input, metadata);
  const isTurned = (metadata.orientation ?? 1) > 4;
  return isTurned ? { width: width * shape, height } : { width, height: height * shape };
}

/** Upright and at most `side` long. `flat` means that JPEG suits it. */
async function open({ input, mimeType }: Conversion, side: number, page = 0) {
  if (mimeType === 'image/svg+xml') {
    const drawn = Math.min(side, drawingSide);
    // The XML parser's own limit refuses an embedded photo of 8 MB. The worker's bounds still hold.
    const image = sharp(await readFile(input), { ...leniently, unlimited: true });
    return { image: image.resize(drawn, drawn, { fit: 'inside' }), flat: false };
  }
  if (bySharp.test(mimeType)) {
    const image = sharp(input, { ...leniently, page, autoOrient: true });
    const metadata = await image.metadata();
    checkPixels(metadata);
    const { width, height } = await trueSize(input, metadata);
    const scale = Math.min(1, side / Math.max(width, height));
    const scaled = (length: number) => Math.max(1, Math.round(length * scale));
    return {
      image: image.resize(scaled(width), scaled(height), { fit: 'fill' }),
      flat: !metadata.hasAlpha && metadata.bitsPerSample !== 1,
    };
  }
  if (!/^image\/(heic|bmp|x-icon)$/.test(mimeType))
    throw unsupported(`${mimeType} cannot be shown.`);
  const { image, flat } = await (mimeType === 'image/heic'
    ? openHeic(input)
    : openWithSkia(input, mimeType));
  return { image: image.resize(side, side, { fit: 'inside', withoutEnlargement: true }), flat };
}

async function decoding<Result>(work: () => Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    if (error instanceof SatchelError) throw error;
    throw /memory|alloc/i.test(String(error)) ? needsTooMuchMemory() : damaged('image', error);
  }
}

const onWhite = (image: Sharp, quality = 80) =>
  image.flatten({ background: 'white' }).jpeg({ quality }).toBuffer();

export async function imageThumbnail(job: Conversion): Promise<string> {
  await writeFile(
    job.output,
    await decoding(async () => onWhite((await open(job, thumbnailSide)).image)),
  );
  return 'image/jpeg';
}

export async function imageRendition(job: Conversion): Promise<string> {
  const { data, info } = await decoding(async () => {
    const { image, flat } = await open(job, renditionSide);
    return (flat ? image.jpeg({ quality: 90 }) : image.png()).toBuffer({ resolveWithObject: true });
  });
  await writeFile(job.output, data);
  return `image/${info.format}`;
}

const tiffMetadata = (input: string, page = 0) =>
  decoding(() => sharp(input, { ...leniently, page }).metadata());

export async function tiffTraits({ input, output }: Conversion): Promise<string> {
  const traits: Traits = { pages: (await tiffMetadata(input)).pages ?? 1 };
  await writeFile(output, JSON.stringify(traits));
  return 'application/json';
}

export async function tiffToPdf(job: Conversion): Promise<string> {
  const { PDFDocument } = await import('@cantoo/pdf-lib');
  const pdf = await PDFDocument.create();
  const { pages = 1 } = await tiffMetadata(job.input);
  for (let page = 0; page < pages; page++) {
    const metadata = await tiffMetadata(job.input, page);
    const { width, height } = await trueSize(job.input, metadata);
    const jpeg = await decoding(async () =>
      onWhite((await open(job, renditionSide / 2, page)).image),
    );
    const scale = pointsPerInch / Math.max(metadata.density ?? 0, pointsPerInch);
    const size = { width: width * scale, height: height * scale };
    pdf
      .addPage([size.width, size.height])
      .drawImage(await pdf.embedJpg(new Uint8Array(jpeg)), size);
  }
  await writeFile(job.output, await pdf.save());
  return 'application/pdf';
}
