import type { ComponentType } from 'react';
import { SatchelError } from '../../../contract/errors';
import { kindOf, type FileKind } from '../../../contract/file-kinds';
import { shownPartOf } from '../shown-part';
import type { ViewedDocument, ViewerProps } from '../types';

type Load = () => Promise<{ default: ComponentType<ViewerProps> }>;

const pages: Load = () => import('../pdf/PdfViewer');
const gestured = () => import('../gesture-viewers');
const picture: Load = async () => ({ default: (await gestured()).ImageViewer });
const player: Load = async () => ({ default: (await gestured()).MediaViewer });

const viewers: Record<FileKind, Load> = {
  pdf: pages,
  document: pages,
  spreadsheet: pages,
  presentation: pages,
  image: picture,
  audio: player,
  video: player,
  archive: () => import('../archive/ArchiveViewer'),
  text: () => import('../text/TextViewer'),
  other: () => import('../details/DetailsViewer'),
};

export async function loadViewer(document: ViewedDocument) {
  const kind = kindOf(document.mimeType);
  if (document.sizeBytes === 0 && kind !== 'text') throw new SatchelError('file_empty');
  // A scan of several pages is read like a document.
  const paged = kind === 'image' && (await shownPartOf(document)) === 'preview.pdf';
  return (paged ? pages : viewers[kind])().catch((cause: unknown) => {
    const notFetched = cause instanceof Error && cause.name === 'AsyncRequireError';
    throw notFetched ? new SatchelError('unreachable', cause.message, { cause }) : cause;
  });
}
