import { useEffect, useRef, useState } from 'react';
import { kindOf } from '../../../contract/file-kinds';
import { openIn } from '../../platform/open-in';
import { print } from '../../platform/print';
import type { Printable } from '../../platform/print-types';
import { useContainer } from '../../state/container';
import { showFailure } from '../../ui/toasts';
import { standInFor } from '../shown-part';
import type { Chrome, ViewedDocument, ViewerProps } from '../types';

export interface Exits {
  /** Each is null where policy forbids it, or it makes no sense for the document. */
  print: (() => void) | null;
  openIn: (() => void) | null;
  busy: boolean;
}

async function printableImage(document: ViewedDocument): Promise<Printable> {
  const source = (await standInFor(document)) ?? (await document.part('content'));
  return { kind: 'image', source, mimeType: source.mimeType };
}

/** The two ways in which a whole document may leave the container. */
export function useExits(
  document: ViewedDocument,
  allowed: ViewerProps['allowed'],
  fromViewer: Chrome['printable'],
): Exits {
  const container = useContainer();
  const [busy, setBusy] = useState(false);
  const running = useRef<AbortController>(null);
  // A job that is still being prepared must not outlive the right to it, or the viewer.
  useEffect(() => () => running.current?.abort(), [allowed.print, allowed.openIn]);

  function leave(job: (signal: AbortSignal) => Promise<void>) {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    setBusy(true);
    container
      .whileAway(() => job(signal))
      .catch((error: unknown) => signal.aborted || showFailure(error))
      .finally(() => running.current?.signal === signal && setBusy(false));
  }

  const isImage = kindOf(document.mimeType) === 'image';
  const printable = fromViewer ?? (isImage ? () => printableImage(document) : null);
  const { name, mimeType } = document;
  return {
    busy,
    print:
      allowed.print && printable
        ? () => leave(async (signal) => print(await printable(), signal))
        : null,
    openIn: allowed.openIn
      ? () =>
          leave(async (signal) =>
            openIn({ name, mimeType, source: await document.part('content') }, signal),
          )
      : null,
  };
}
