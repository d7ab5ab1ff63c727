import { SatchelError, type ErrorCode } from '../../contract/errors';
import { limits } from '../../contract/protocol';
import type { SourceCheck } from '../../contract/repositories';
import { sourceOutages } from '../../contract/source-failures';
import type { FileCalls } from '../api/file-calls';
import type { Catalog } from './catalog/catalog';
import type { Lookup } from './catalog/lookup';
import type { Copies, Copy } from './offline/copies';
import { batched, coalesced, ignoreFailure } from './tasks';
import type { Item } from './types';

/** Syncs come with every push, and each check costs the source a listing per folder. */
const checkAfterMs = 60_000;
const outageRetryMs = 30_000;
/** A copy's age is counted in days, so its record need not be rewritten at every check. */
const renewAfterMs = 60 * 60_000;

interface Needs {
  catalog: Catalog;
  lookup: Lookup;
  calls: Pick<FileCalls, 'checkSources'>;
  lifetime: AbortSignal;
  copies(): Promise<Copies>;
  pinned(kind: Item['kind']): string[];
  sync(): Promise<void>;
  now(): number;
  elapsed(): number;
  onRenewed(): void;
}

/** Whether a file or folder is in an internal repository. */
export const hasSource = (catalog: Catalog, { repositoryId }: { repositoryId: string }) =>
  catalog
    .overview()
    .repositories.some(({ id, kind }) => id === repositoryId && kind === 'internal');

/**
 * Has the backend compare things with their source, which alone confirms their offline copies.
 * This is never part of a sync, so a dead source holds up none.
 */
export function createSources(needs: Needs) {
  const { catalog, lookup, calls } = needs;
  let checkedAt = -Infinity;
  let underWay: Promise<unknown> = Promise.resolve();

  async function renewCopies(checked: Set<string>, confirmedAt: number) {
    const stored = await needs.copies();
    const renewed = [...stored.copies].flatMap(([id, copy]): [string, Copy][] => {
      if (confirmedAt - copy.confirmedAt < renewAfterMs) return [];
      const file = lookup.loadedFile(id, copy.folderId);
      if (file?.currentVersionId !== copy.file.currentVersionId) return [];
      return checked.has(id) || checked.has(file.folderId) ? [[id, { ...copy, confirmedAt }]] : [];
    });
    if (renewed.length === 0) return;
    await stored.amend(renewed);
    needs.onRenewed();
  }

  /** For items of one repository. Gives why any of them could not be checked. */
  async function check(items: Item[]): Promise<ErrorCode[]> {
    const begunAt = needs.now();
    const checked = new Set<string>();
    const failures: ErrorCode[] = [];
    let left = items;
    while (left.length > 0 && !failures.some((code) => sourceOutages.includes(code))) {
      const asked = left.slice(0, limits.idsPerRequest);
      const idsOf = (kind: Item['kind']) =>
        asked.flatMap((item) => (item.kind === kind ? item.id : []));
      const request: SourceCheck = { folderIds: idsOf('folder'), fileIds: idsOf('file') };
      const report = await calls.checkSources(request);
      for (const id of report.checked) checked.add(id);
      for (const { code } of report.failed) failures.push(code);
      const pending = new Set(report.pending);
      left = [...asked.filter(({ id }) => pending.has(id)), ...left.slice(asked.length)];
    }
    // Only now does the index have what was found, or that an item is gone.
    if (checked.size > 0 || failures.includes('not_found')) await needs.sync();
    await renewCopies(checked, begunAt);
    return failures;
  }

  function chosenIn(repositoryId: string): Item[] {
    const folders = [...lookup.tree(needs.pinned('folder'))]
      .filter((id) => lookup.knownFolders().get(id)?.repositoryId === repositoryId)
      .map((id): Item => ({ kind: 'folder', id }));
    const files = needs
      .pinned('file')
      .filter((id) => lookup.looseFiles().get(id)?.repositoryId === repositoryId)
      .map((id): Item => ({ kind: 'file', id }));
    return [...folders, ...files];
  }

  /** Folders that a check brings to light are checked in their turn. */
  async function checkChosenIn(repositoryId: string) {
    const asked = new Set<string>();
    for (;;) {
      const items = chosenIn(repositoryId).filter(({ id }) => !asked.has(id));
      if (items.length === 0) return;
      for (const { id } of items) asked.add(id);
      const failures = await check(items);
      if (failures.some((code) => sourceOutages.includes(code))) return retryLater();
    }
  }

  const rounds = new Map<string, () => Promise<void>>();

  function checkChosen(): Promise<unknown> {
    checkedAt = needs.elapsed();
    const internal = catalog.overview().repositories.filter(({ kind }) => kind === 'internal');
    const checking = internal.map(({ id }) => {
      if (!rounds.has(id))
        rounds.set(
          id,
          coalesced(() => checkChosenIn(id)),
        );
      return rounds.get(id)!().catch(ignoreFailure);
    });
    return (underWay = Promise.all(checking));
  }

  const retryLater = batched(() => void checkChosen(), outageRetryMs, needs.lifetime);

  return {
    checkChosen,
    idle: () => underWay,

    checkChosenIfDue() {
      if (needs.elapsed() - checkedAt >= checkAfterMs) void checkChosen();
    },

    /** A chosen folder that nobody has read at its source need not wait for the next scan. */
    checkUnread() {
      const tree = [...lookup.tree(needs.pinned('folder'))];
      if (tree.some((id) => lookup.knownFolders().get(id)?.unread)) void checkChosen();
    },

    async checkItem(item: Item) {
      const [failure] = await check([item]);
      if (failure) throw new SatchelError(failure);
    },
  };
}
