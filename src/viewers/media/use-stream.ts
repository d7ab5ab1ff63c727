import { useCallback, useEffect, useState } from 'react';
import { hasCode, SatchelError } from '../../../contract/errors';
import { hasPictureTrack, type Traits } from '../../../contract/parts';
import { serveMedia } from '../../platform/media-url';
import { readJsonPart, shownPartOf } from '../shown-part';
import type { ViewedDocument, ViewerFrame } from '../types';
import { useLoaded } from '../use-loaded';

const unplayable = () => new SatchelError('file_damaged', 'The file cannot be played.');

/** An address for what this platform can play of a document: the original, else its rendition. */
export function useStream(document: ViewedDocument, frame: ViewerFrame) {
  const [refused, setRefused] = useState(false);
  const [converting, setConverting] = useState(false);
  const [address, setAddress] = useState<{ of: unknown; url: string | null } | null>(null);
  /** Why the last read failed, until one succeeds. */
  const [cutOff, setCutOff] = useState<unknown>(null);

  const load = useCallback(async () => {
    const part = refused ? 'rendition' : await shownPartOf(document);
    setConverting(part === 'rendition');
    const source = await document.part(part);
    const mimeType = part === 'content' ? document.mimeType : source.mimeType;
    return { part, mimeType, source };
  }, [document, refused]);
  const loaded = useLoaded(frame, load);

  useEffect(() => {
    if (!loaded) return;
    const { source, mimeType } = loaded;
    async function read(offset: number, length: number) {
      const bytes = await source.read(offset, length);
      setCutOff(null);
      return bytes;
    }
    return serveMedia(
      { ...source, mimeType, read },
      {
        onUrl: (url) => setAddress({ of: loaded, url }),
        onError(error) {
          // Through a short cut in the network a player goes on from its buffer, and asks again.
          if (hasCode(error, 'unreachable', 'not_available_offline'))
            setCutOff((first: unknown) => first ?? error);
          else frame.fail(error);
        },
      },
    );
  }, [frame, loaded]);

  function onFailure() {
    if (cutOff) frame.fail(cutOff);
    else if (loaded?.part === 'content') setRefused(true);
    else frame.fail(unplayable());
  }

  /** Whether a video that loaded without a picture has one that this platform cannot decode. */
  async function hidesPicture(): Promise<boolean> {
    if (loaded?.part !== 'content') return false;
    const traits = await readJsonPart<Traits>(document, 'traits').catch(() => null);
    return traits !== null && hasPictureTrack(traits);
  }

  return {
    url: address?.of === loaded ? (address?.url ?? null) : null,
    mimeType: loaded?.mimeType ?? document.mimeType,
    preparing: converting && !loaded,
    cutOff,
    onFailure,
    hidesPicture,
  };
}
