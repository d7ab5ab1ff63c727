import { kindOf } from '../../../contract/file-kinds';
import type { FileView } from '../../../contract/model';
import type { ViewerProps } from '../types';

export function neighboursOf(
  file: FileView,
  siblings: FileView[],
  show: (id: string) => void,
): ViewerProps['neighbours'] {
  const kind = kindOf(file.mimeType);
  const place = siblings.findIndex(({ id }) => id === file.id);
  function toward(step: number) {
    for (let at = place + step; place >= 0 && siblings[at]; at += step) {
      const { id, mimeType } = siblings[at]!;
      if (kindOf(mimeType) === kind) return () => show(id);
    }
    return null;
  }
  return { previous: toward(-1), next: toward(1) };
}
