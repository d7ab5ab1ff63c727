import type { FileView } from '../../../contract/model';
import { passingRefusals } from '../../../contract/parts';
import type { Catalog } from '../catalog/catalog';
import type { Lookup } from '../catalog/lookup';
import type { Choices } from './choices';
import { passingGaps, type Copies, type Copy } from './copies';
import type { Freshness } from './freshness';

/** For a part that failed for a reason that may pass: sooner if the file cannot open without it. */
const askAgainAfterMs = (copy: Copy) => (passingGaps(copy).length > 0 ? 10 : 60) * 60_000;

interface Needs {
  catalog: Catalog;
  lookup: Lookup;
  choices: Pick<Choices, 'pinned'>;
  freshness: Pick<Freshness, 'confirmedAt'>;
  now(): number;
  mayKeep(file: FileView): boolean;
}

/** The files that should have a copy, as far as the loaded index shows. */
export function wantedFiles({ catalog, lookup, choices, mayKeep }: Needs): Map<string, FileView> {
  const wanted = new Map<string, FileView>();
  for (const id of lookup.tree(choices.pinned('folder'))) {
    const held = catalog.folders.get(id);
    const files = held ? lookup.viewsIn(held) : [];
    // All the files of a folder are held by the same grant.
    if (files[0] && mayKeep(files[0])) for (const file of files) wanted.set(file.id, file);
  }
  for (const id of choices.pinned('file')) {
    const file = lookup.looseFiles().get(id);
    if (file && mayKeep(file)) wanted.set(id, file);
  }
  return wanted;
}

/** Tells the copies that lack a part which is worth asking for again. */
export function dueForAnotherTry({ catalog, now }: Needs) {
  const { confirmedAt } = catalog.head();
  const justSynced = now() - confirmedAt < 60_000;
  return (copy: Copy) =>
    justSynced &&
    copy.refusals.some(({ code }) => passingRefusals.includes(code)) &&
    confirmedAt - copy.confirmedAt > askAgainAfterMs(copy);
}

/** What must change for the copies to match `wanted`. */
export function differences(
  needs: Needs,
  { copies, incoming }: Pick<Copies, 'copies' | 'incoming'>,
  wanted: ReadonlyMap<string, FileView>,
  /** Whether a file's absence from `wanted` is final, and not a gap in the index. */
  isGivenUp: (id: string) => boolean,
) {
  const { lookup, freshness, mayKeep } = needs;
  const mayNowBeMade = dueForAnotherTry(needs);
  const toFetch: FileView[] = [];
  const superseded: [string, Copy][] = [];
  for (const file of wanted.values()) {
    const copy = copies.get(file.id);
    // A rename can change the type, and with it the parts that viewing needs.
    const outdated =
      copy?.file.currentVersionId !== file.currentVersionId || copy.file.mimeType !== file.mimeType;
    if (!copy || outdated || copy.pending || mayNowBeMade(copy)) toFetch.push(file);
    // Until the next sync, a folder that the file has left may still list an earlier version.
    if (copy && copy.file.version < file.version && !copy.superseded) {
      superseded.push([
        file.id,
        { ...copy, superseded: true, confirmedAt: freshness.confirmedAt(copy, file) },
      ]);
    }
  }
  const isBarred = (id: string) => {
    const file = lookup.looseFiles().get(id);
    return file !== undefined && !mayKeep(file);
  };
  const toRemove = [...new Set([...copies.keys(), ...incoming.keys()])].filter(
    (id) => !wanted.has(id) && (isGivenUp(id) || isBarred(id)),
  );
  return { toFetch, superseded, toRemove };
}
