import type * as Phone from './open-in';

const pieceBytes = 8 * 1024 * 1024;
/** Safari reads the address some time after the click. */
const addressLifeMs = 30_000;

/** A browser hands a file to other programs by downloading it. */
export const openIn: typeof Phone.openIn = async ({ name, source }, signal) => {
  const pieces: Blob[] = [];
  for (let offset = 0; offset < source.size && !signal.aborted; offset += pieceBytes) {
    pieces.push(new Blob([await source.read(offset, pieceBytes)]));
  }
  if (signal.aborted) return;
  // Never the file's own type, so that the address cannot be opened as a page of this origin.
  const href = URL.createObjectURL(new Blob(pieces, { type: 'application/octet-stream' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), addressLifeMs);
};
