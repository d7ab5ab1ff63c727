// Uploads that become a new version of a file. Each list here is in the order of the queue.
import type { PendingUpload } from '../types';

type Replaces = NonNullable<PendingUpload['replaces']>;
type Upload = Pick<PendingUpload, 'id' | 'replaces'>;

export const metadataOf = ({ fileId, baseVersion, onConflict }: Replaces) => ({
  fileId,
  baseVersion: String(baseVersion),
  ...(onConflict && { onConflict }),
});

/** Replacements of one file go in the order in which they were made. */
export const firstOfItsFile = <Each extends Upload>(
  { replaces }: Each,
  index: number,
  all: Each[],
) => !replaces || all.findIndex((each) => each.replaces?.fileId === replaces.fileId) === index;

/** Remembers the versions that this device made, since to follow one of them is no conflict. */
export function ownVersions() {
  const overtaken = new Set<string>();
  const keyOf = ({ fileId, baseVersion }: Replaces) => `${fileId} ${baseVersion}`;
  const rebased = (replaces: Replaces): Replaces =>
    overtaken.has(keyOf(replaces))
      ? rebased({ ...replaces, baseVersion: replaces.baseVersion + 1 })
      : replaces;

  return {
    rebased,
    /** Gives the uploads that were waiting behind this one, each on its new base. */
    arrived<Each extends Upload>({ id, replaces }: Each, queue: Each[]): Each[] {
      if (!replaces || replaces.onConflict) return [];
      overtaken.add(keyOf(replaces));
      return queue
        .slice(queue.findIndex((each) => each.id === id) + 1)
        .flatMap((later) =>
          later.replaces?.fileId === replaces.fileId
            ? { ...later, replaces: rebased(later.replaces) }
            : [],
        );
    },
  };
}
