import { codeOf, type ErrorCode } from '../../../contract/errors';
import type { FileView } from '../../../contract/model';
import { limits } from '../../../contract/protocol';
import { sourceOutages } from '../../../contract/source-failures';
import type { Connection, Surroundings } from '../ports';
import { coalesced, ignoreFailure } from '../tasks';
import type { DownloadProgress } from '../types';
import type { Outcome } from './fetch-copies';
import type { Meter } from './meter';

const retryDelaysMs = [1000, 5000, 30_000];
/** A failed file is tried again by itself this much later. */
const failedForMs = 10 * 60_000;
const unreachableRetryMs = 15_000;
const longestPollMs = 15_000;

interface Waiting {
  file: FileView;
  tries: number;
  polls: number;
  /** The furthest that a try has come, from 0 to 1. */
  reached: number;
  alone: boolean;
  notBefore: number;
  error: ErrorCode | null;
  /** Its row still shows the failure, but the card does not. */
  dismissed?: boolean;
}

interface Needs {
  surroundings: Pick<Surroundings, 'connection' | 'elapsed'>;
  meter: Meter;
  lifetime: AbortSignal;
  preferences(): { paused: boolean; wifiOnly: boolean };
  fetch(
    files: FileView[],
    onOutcome: (file: FileView, outcome: Outcome) => void,
    signal: AbortSignal,
  ): Promise<void>;
  /** Frees what space may be freed, and says whether there was any. */
  makeRoom(): Promise<boolean>;
  onBehindIndex(): void;
  onChange(): void;
}

export type Downloader = ReturnType<typeof createDownloader>;

/** Decides when the files that lack a current copy are fetched. */
export function createDownloader(needs: Needs) {
  const { surroundings, meter, lifetime, onChange } = needs;
  const waiting = new Map<string, Waiting>();
  let connection: Connection = 'unmetered';
  let obstacle: 'waitingForNetwork' | 'storageFull' | null = null;
  let spell = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let underWay: Promise<void> = Promise.resolve();

  function hindrance(): DownloadProgress['state'] | null {
    const { paused, wifiOnly } = needs.preferences();
    if (paused) return 'paused';
    if (wifiOnly && connection === 'metered') return 'waitingForWifi';
    return obstacle;
  }

  function onOutcome(file: FileView, outcome: Outcome) {
    const reached = meter.fractionOf(file.id) ?? 0;
    meter.end(file, outcome.state === 'done');
    const entry = waiting.get(file.id);
    if (entry?.file.currentVersionId !== file.currentVersionId) return;
    const retryIn = (ms: number) => (entry.notBefore = surroundings.elapsed() + ms);
    if (outcome.state === 'done') return void waiting.delete(file.id);
    if (outcome.state !== 'failed') {
      entry.error = null;
      return void retryIn(Math.min(longestPollMs, 250 * 1.5 ** entry.polls++));
    }

    const code = codeOf(outcome.error);
    if (code === 'cancelled' || code === 'container_closed') return;
    if (code === 'storage_full') {
      obstacle = 'storageFull';
      // To the back, so that smaller files come first when there is some room.
      waiting.delete(file.id);
      waiting.set(file.id, entry);
      return spell.abort();
    }
    if (sourceOutages.includes(code)) {
      entry.error = code;
      return void retryIn(unreachableRetryMs);
    }
    // The next plan tells whether the network is gone, or only this file is being stopped.
    if (code === 'unreachable') spell.abort();
    if (code === 'forbidden' || code === 'not_found' || code === 'version_conflict')
      needs.onBehindIndex();
    if (reached > entry.reached && code === 'unreachable')
      Object.assign(entry, { reached, tries: 0 });
    entry.alone ||= entry.tries >= 1;
    const delay = retryDelaysMs[entry.tries++];
    entry.error = delay === undefined ? code : null;
    retryIn(delay ?? failedForMs);
  }

  function due(): FileView[] {
    const now = surroundings.elapsed();
    const files: FileView[] = [];
    for (const { file, notBefore } of waiting.values()) {
      if (notBefore <= now && files.push(file) === limits.idsPerRequest) break;
    }
    return files;
  }

  function scheduleNext() {
    clearTimeout(timer);
    if (waiting.size === 0 || lifetime.aborted) return;
    if (hindrance() === 'waitingForNetwork')
      timer = setTimeout(networkReturned, unreachableRetryMs);
    if (hindrance() === 'storageFull') timer = setTimeout(roomFreed, failedForMs);
    if (hindrance()) return;
    let soonest = Infinity;
    for (const { notBefore } of waiting.values()) soonest = Math.min(soonest, notBefore);
    timer = setTimeout(run, Math.max(0, soonest - surroundings.elapsed()));
  }

  const drain = coalesced(async () => {
    connection = await surroundings.connection();
    for (let files = due(); files.length > 0 && !hindrance() && !lifetime.aborted; files = due()) {
      const { signal } = (spell = new AbortController());
      await needs.fetch(files, onOutcome, signal).catch((error: unknown) => {
        if (codeOf(error) === 'unreachable') obstacle = 'waitingForNetwork';
        else for (const file of files) onOutcome(file, { state: 'failed', error });
      });
      if (obstacle === 'storageFull' && (await needs.makeRoom())) obstacle = null;
    }
    if (waiting.size === 0) {
      meter.reset();
      obstacle = null;
    }
    scheduleNext();
    onChange();
  });

  function run() {
    onChange();
    underWay = drain().catch(ignoreFailure);
  }

  function networkReturned() {
    if (obstacle === 'waitingForNetwork') obstacle = null;
    run();
  }

  function roomFreed() {
    if (obstacle === 'storageFull') obstacle = null;
    run();
  }

  lifetime.addEventListener('abort', () => {
    clearTimeout(timer);
    spell.abort();
  });

  return {
    waiting: waiting as ReadonlyMap<string, Readonly<Waiting>>,
    networkReturned,
    roomFreed,
    idle: () => underWay,

    /** Replaces the list. A file whose version is unchanged keeps its place and its failures. */
    want(files: FileView[]) {
      const ids = new Set(files.map(({ id }) => id));
      for (const id of waiting.keys()) if (!ids.has(id)) waiting.delete(id);
      for (const file of files) {
        const entry = waiting.get(file.id);
        if (entry?.file.currentVersionId === file.currentVersionId) entry.file = file;
        else
          waiting.set(file.id, {
            file,
            tries: 0,
            polls: 0,
            reached: 0,
            alone: false,
            notBefore: -Infinity,
            error: null,
          });
      }
      run();
    },

    /** After a change of network or preferences: stops what may not go on, and starts what may. */
    reconsider(next: Connection = connection) {
      connection = next;
      if (obstacle === 'waitingForNetwork' && next !== 'none') obstacle = null;
      for (const entry of waiting.values()) {
        if (entry.error === 'unreachable' && next !== 'none') entry.notBefore = -Infinity;
      }
      if (hindrance()) spell.abort();
      run();
    },

    retry() {
      obstacle = null;
      for (const entry of waiting.values())
        Object.assign(entry, { tries: 0, notBefore: -Infinity, error: null, dismissed: false });
      run();
    },

    dismissFailures() {
      for (const entry of waiting.values()) entry.dismissed = entry.error !== null;
    },

    progress(): DownloadProgress {
      let [filesLeft, filesFailed, waitingBytes] = [0, 0, 0];
      for (const { error, dismissed, file } of waiting.values()) {
        if (error && !dismissed) filesFailed++;
        if (error) continue;
        filesLeft++;
        waitingBytes += file.sizeBytes;
      }
      return {
        state: filesLeft === 0 ? 'idle' : (hindrance() ?? 'running'),
        filesLeft,
        filesFailed,
        ...meter.read(waitingBytes),
      };
    },
  };
}
