// Captures are copied out of their blobs as they come, since a browser pages large blobs to disk.
import { joinBytes } from '../../contract/bytes';
import { SatchelError } from '../../contract/errors';
import type { Bytes, ChosenFile } from '../container/ports';

const bytesOf = async (blob: Blob): Promise<Bytes> => new Uint8Array(await blob.arrayBuffer());

function inMemory(name: string, pieces: Bytes[]): ChosenFile {
  let size = 0;
  const placed = pieces.map((piece) => ({ piece, start: (size += piece.length) - piece.length }));
  if (size === 0) throw new SatchelError('file_empty', 'The camera gave nothing.');
  return {
    name,
    size,
    read: async (offset, length) =>
      joinBytes(
        placed.map(({ piece, start }) =>
          piece.subarray(Math.max(0, offset - start), Math.max(0, offset + length - start)),
        ),
      ),
    discard: async () => pieces.forEach((piece) => piece.fill(0)),
  };
}

export async function photograph(picture: HTMLVideoElement): Promise<ChosenFile> {
  const canvas = new OffscreenCanvas(picture.videoWidth, picture.videoHeight);
  canvas.getContext('2d')?.drawImage(picture, 0, 0);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
  return inMemory('photo.jpg', [await bytesOf(jpeg)]);
}

/** H.264 with AAC plays everywhere. For anything else the backend makes a rendition. */
const portable = 'video/mp4;codecs=avc1,mp4a.40.2';

export function record(stream: MediaStream, maxBytes: number) {
  const mimeType = MediaRecorder.isTypeSupported(portable) ? portable : undefined;
  const recorder = new MediaRecorder(stream, { mimeType });
  const pieces: Promise<Bytes>[] = [];
  let [size, extension] = [0, 'webm'];
  recorder.ondataavailable = ({ data }) => {
    if (data.type.includes('mp4')) extension = 'mp4';
    // The file plays without its last piece, and would be refused with it.
    if ((size += data.size) > maxBytes) return recorder.stop();
    pieces.push(bytesOf(data));
  };
  const stopped = new Promise((resolve) => (recorder.onstop = resolve));
  recorder.start(250);
  return {
    stop: () => recorder.stop(),
    file: stopped.then(async () => inMemory(`video.${extension}`, await Promise.all(pieces))),
  };
}
