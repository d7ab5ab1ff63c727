import { duplicateKey } from '../../../contract/names';
import type { Context } from '../../context';
import { locate } from '../mirror/locate';
import { changedAtSource, nameTaken, unreachable } from '../sources/failures';
import { asideName, leftoverName, shownName } from '../sources/names';
import type { Entry, Source, SourcePath } from '../sources/source';
import type { Outcome, Place, Step } from './steps';

const pathKey = ({ folderId, sourceName }: Place) => `${folderId}/${sourceName}`;
const nameKey = (place: Place) => `${place.folderId}/${duplicateKey(shownName(place.sourceName))}`;

/** Moving a file may change its ETag, but neither of these. */
const looksLike = (one: Entry, other: Entry | null): other is Entry =>
  one.sizeBytes === other?.sizeBytes && one.modifiedAt === other.modifiedAt;

/** Runs `then` with an item under another name, and puts it back if that fails, now or at the next reading. */
async function withMovedAside(
  source: Source,
  { path, aside, isFolder }: { path: SourcePath; aside: SourcePath; isFolder: boolean },
  then: () => Promise<void>,
) {
  await source.move(path, aside, isFolder);
  await then().catch(async (error: unknown) => {
    await source.move(aside, path, isFolder);
    throw error;
  });
}

/** Carries one write's steps out at their sources. */
export function createPerformer(context: Context) {
  /** Bytes go up under a hidden name first, so that nobody at the source sees half a file. */
  const staged = new Map<string, { place: Place; entry: Entry | null }>();
  const stageKey = (step: Step & { kind: 'put' }) => step.to.folderId + step.content.storageKey;

  async function find({ folderId, sourceName }: Place) {
    const { source, path } = await locate(context, folderId);
    return { source, path: [...path, sourceName] };
  }

  async function stat(place: Place) {
    const { source, path } = await find(place);
    return source.stat(path);
  }

  async function put(step: Step & { kind: 'put' }, replaced: Entry | null | undefined) {
    const { place, entry } = staged.get(stageKey(step))!;
    const { source, path } = await find(step.to);
    const beside = (sourceName: string) => path.with(-1, sourceName);
    const moveIn = () => source.move(beside(place.sourceName), path, false);
    if (replaced) {
      // Once it has another name nobody writes to it, so what we compare is what we replace.
      const aside = beside(asideName(step.to.sourceName));
      await withMovedAside(source, { path, aside, isFolder: false }, async () => {
        if (!looksLike(replaced, await source.stat(aside))) throw changedAtSource();
        await moveIn();
      });
      await Promise.allSettled([source.remove(aside, false)]);
    } else await moveIn();
    staged.delete(stageKey(step));
    // If it has changed again already, the stamp of our own bytes lets the next check see that.
    const latest = await source.stat(path).catch(() => null);
    return looksLike(entry!, latest) ? latest : entry!;
  }

  async function move({ from, to, isFolder }: Step & { kind: 'move' }) {
    const [{ source, path }, { path: target }] = [await find(from), await find(to)];
    if (nameKey(from) !== nameKey(to)) return source.move(path, target, isFolder);
    // To a server that ignores case, the new name is taken by the item itself.
    const aside = path.with(-1, asideName(from.sourceName));
    await withMovedAside(source, { path, aside, isFolder }, () =>
      source.move(aside, target, isFolder),
    );
  }

  /** Throws `version_conflict` or `already_exists` where the source is not as the mirror has it. */
  async function verify(step: Step, known: Map<string, Entry | null>) {
    const origin = step.kind === 'move' ? step.from : step.keeps && step.to;
    if (origin && !known.has(pathKey(origin))) {
      const entry = await stat(origin);
      const isFolder = step.kind === 'move' && step.isFolder;
      if (entry?.isFolder !== isFolder) throw changedAtSource();
      if (step.keeps && entry.stamp !== step.keeps.sourceStamp) throw changedAtSource();
      known.set(pathKey(origin), entry);
    }
    if (origin && nameKey(origin) === nameKey(step.to)) return;
    if (await stat(step.to)) throw nameTaken();
  }

  return {
    isStaged: (step: Step) => step.kind !== 'put' || staged.has(stageKey(step)),

    async stage(step: Step) {
      if (step.kind !== 'put') return;
      const { storageKey, sizeBytes } = step.content;
      const place = { ...step.to, sourceName: leftoverName('upload', context.now()) };
      const { source, path } = await find(place);
      // rclone would make a missing folder anew.
      if (!(await source.stat(path.slice(0, -1)))) throw changedAtSource();
      staged.set(stageKey(step), { place, entry: null });
      await source.write(path, context.blobs.source(storageKey), sizeBytes);
      const entry = await source.stat(path);
      if (entry?.sizeBytes !== sizeBytes) throw unreachable('it did not keep the whole file');
      staged.set(stageKey(step), { place, entry });
    },

    /** Call in the turns of all their folders. */
    async perform(steps: Step[]): Promise<Outcome[]> {
      const known = new Map<string, Entry | null>();
      for (const step of steps) await verify(step, known);
      const outcomes: Outcome[] = [];
      for (const step of steps) {
        const { sourceName } = step.to;
        if (step.kind === 'put') {
          const entry = await put(step, known.get(pathKey(step.to)));
          known.set(pathKey(step.to), entry);
          outcomes.push({ sourceName, sourceStamp: entry.stamp });
          continue;
        }
        const { source, path } = await find(step.to);
        await (step.kind === 'move' ? move(step) : source.makeFolder(path));
        outcomes.push({ sourceName });
      }
      return outcomes;
    },

    /** What cannot be removed now goes at a later reading of its folder. */
    discardStaged: () =>
      Promise.allSettled(
        [...staged.values()].map(async ({ place }) => {
          const { source, path } = await find(place);
          await source.remove(path, false);
        }),
      ),
  };
}
