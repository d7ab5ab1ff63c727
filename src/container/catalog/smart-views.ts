import type { Overview } from '../../../contract/browsing';
import type { FileView } from '../../../contract/model';
import type { Catalog } from './catalog';
import type { Outbox } from './outbox';

/** The overview as Home shows it: with unsent choices, and without shares that have expired. */
export function createSmartViews(
  catalog: Catalog,
  outbox: Pick<Outbox, 'overlay'>,
  mayView: (file: FileView) => boolean,
) {
  let shown: { generation: number; overview: Overview } | null = null;
  const live = (files: FileView[]) => files.filter(mayView);

  return {
    overview(): Overview {
      const generation = catalog.generation();
      if (shown?.generation !== generation) {
        const all = outbox.overlay(catalog.overview());
        const files = {
          recent: live(all.recent),
          favourites: live(all.favourites),
          shared: live(all.shared),
          new: live(all.new),
        };
        shown = { generation, overview: { ...all, ...files } };
      }
      return shown.overview;
    },
    /** For when time, and not the index, has changed what may be seen. */
    forget() {
      shown = null;
    },
  };
}
