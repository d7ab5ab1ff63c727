import { SatchelError } from '../../contract/errors';
import type { ChosenFile } from '../container/ports';
import { chosenFromBrowser } from './browser-file';
import type * as Phone from './dropped-files';

function chosenFromItem(item: DataTransferItem): ChosenFile[] {
  const file = item.getAsFile();
  if (!file) return [];
  if (!item.webkitGetAsEntry()?.isDirectory) return [chosenFromBrowser(file)];
  // A folder may claim to be an empty file, and must not be uploaded as one.
  const read = () => Promise.reject(new SatchelError('file_unreadable', 'This is a folder.'));
  return [{ ...chosenFromBrowser(file), size: 1, read }];
}

export const watchDrops = ((view, { onHover, onDrop }) => {
  const element = view as unknown as HTMLElement;
  const subscription = new AbortController();
  const on = (type: 'dragover' | 'dragleave' | 'drop', act: (event: DragEvent) => void) =>
    element.addEventListener(
      type,
      (event) => {
        if (!event.dataTransfer?.types.includes('Files')) return;
        event.preventDefault();
        act(event);
      },
      { signal: subscription.signal },
    );

  on('dragover', () => onHover(true));
  on('dragleave', ({ relatedTarget }) => onHover(element.contains(relatedTarget as Node | null)));
  on('drop', ({ dataTransfer }) => {
    onHover(false);
    onDrop(Array.from(dataTransfer?.items ?? []).flatMap(chosenFromItem));
  });
  return () => subscription.abort();
}) satisfies typeof Phone.watchDrops;
