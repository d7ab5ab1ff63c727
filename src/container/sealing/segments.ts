// Tink's AES-GCM-HKDF streaming format, with 256-bit keys, SHA-256 and 1 MiB segments.
import { joinBytes, utf8 } from '../../../contract/bytes';
import { SatchelError } from '../../../contract/errors';
import { format } from '../formats';
import type { Bytes, Cryptography } from '../ports';

export const sealedSegmentBytes = 1024 * 1024;
const saltBytes = 32;
const noncePrefixBytes = 7;
const headerBytes = 1 + saltBytes + noncePrefixBytes;
const tagBytes = 16;
const plainSegmentBytes = sealedSegmentBytes - tagBytes;

/** The first segment is shorter, as it shares its MiB with the header. */
export const segmentStart = (segment: number) =>
  Math.max(0, segment * plainSegmentBytes - headerBytes);
export const segmentAt = (offset: number) => Math.floor((offset + headerBytes) / plainSegmentBytes);
export const lastSegment = (size: number) => segmentAt(Math.max(0, size - 1));
export const segmentSpan = (segment: number, size: number) => ({
  start: segmentStart(segment),
  end: Math.min(size, segmentStart(segment + 1)),
});

/** Seals and opens one file's segments. Segment 0 carries the header in front. */
export interface SegmentCipher {
  seal(segment: number, last: boolean, plain: Bytes): Promise<Bytes>;
  open(segment: number, last: boolean, sealed: Bytes): Promise<Bytes>;
}

export interface Sealing {
  /** A new key for the file that `label` names. */
  begin(label: string): Promise<SegmentCipher>;
  resume(label: string, firstSegment: Bytes): Promise<SegmentCipher>;
  sealWhole(label: string, plain: Bytes): Promise<Bytes>;
  openWhole(label: string, sealed: Bytes): Promise<Bytes>;
}

export const damaged = (cause?: unknown) =>
  new SatchelError('copy_damaged', 'Stored data is missing or was altered.', { cause });

export function createSealing(crypto: Cryptography, key: Bytes): Sealing {
  async function cipherFor(label: string, header: Bytes): Promise<SegmentCipher> {
    if (header.length !== headerBytes || header[0] !== headerBytes) throw damaged();
    const associatedData = utf8(`satchel/${format}/${label}`);
    const cipher = await crypto.deriveCipher(key, header.slice(1, 1 + saltBytes), associatedData);
    const nonceOf = (segment: number, last: boolean) => {
      const nonce = new Uint8Array(12);
      nonce.set(header.subarray(1 + saltBytes));
      new DataView(nonce.buffer).setUint32(noncePrefixBytes, segment);
      nonce[11] = last ? 1 : 0;
      return nonce;
    };
    return {
      async seal(segment, last, plain) {
        const sealed = await cipher.encrypt(nonceOf(segment, last), plain);
        return segment === 0 ? joinBytes([header, sealed]) : sealed;
      },
      async open(segment, last, sealed) {
        const body = segment === 0 ? sealed.subarray(headerBytes) : sealed;
        const decrypt = () => cipher.decrypt(nonceOf(segment, last), body);
        try {
          // What is damaged gets removed, so a cipher that failed once is not believed.
          return await decrypt().catch(decrypt);
        } catch (cause) {
          throw damaged(cause);
        }
      },
    };
  }

  const begin = (label: string) => {
    const header = crypto.random(headerBytes);
    header[0] = headerBytes;
    return cipherFor(label, header);
  };
  const resume = (label: string, firstSegment: Bytes) =>
    cipherFor(label, firstSegment.slice(0, headerBytes));

  async function joined(last: number, piece: (segment: number) => Promise<Bytes>) {
    if (last === 0) return piece(0);
    return joinBytes(
      await Promise.all(Array.from({ length: last + 1 }, (_, segment) => piece(segment))),
    );
  }

  return {
    begin,
    resume,
    async sealWhole(label, plain) {
      const cipher = await begin(label);
      const last = lastSegment(plain.length);
      return joined(last, (segment) =>
        cipher.seal(
          segment,
          segment === last,
          plain.subarray(segmentStart(segment), segmentStart(segment + 1)),
        ),
      );
    },
    async openWhole(label, sealed) {
      const cipher = await resume(label, sealed);
      const last = Math.floor((sealed.length - 1) / sealedSegmentBytes);
      return joined(last, (segment) => {
        const start = segment * sealedSegmentBytes;
        return cipher.open(
          segment,
          segment === last,
          sealed.subarray(start, start + sealedSegmentBytes),
        );
      });
    },
  };
}
