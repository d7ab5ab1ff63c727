import { useEffect } from 'react';
import { kindOf, type FileKind } from '../../../contract/file-kinds';
import { preparePdf } from '../../platform/pdf/prepare';
import { isFile, type Entry } from '../entries';

const paged: FileKind[] = ['pdf', 'document', 'spreadsheet', 'presentation'];
/** Lets the list draw first. */
const delayMs = 500;
const firstRows = 100;

/** While the user looks over a list that has documents near its top, gets their viewer ready. */
export function usePreparedViewer(entries: Entry[]): void {
  const likely = entries
    .slice(0, firstRows)
    .some((entry) => isFile(entry) && paged.includes(kindOf(entry.mimeType)));
  useEffect(() => {
    if (!likely) return;
    const timer = setTimeout(preparePdf, delayMs);
    return () => clearTimeout(timer);
  }, [likely]);
}
