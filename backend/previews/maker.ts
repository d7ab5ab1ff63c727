import { randomUUID } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';
import type { ErrorCode, SatchelError } from '../../contract/errors';
import { passingRefusals } from '../../contract/parts';
import { moreUrgent, type Demand } from './fair-queue';
import {
  isRefusal,
  keepPart,
  keepRefusal,
  readOutcome,
  type Outcome,
  type Refusal,
} from './part-cache';
import type { Product, Recipe, Recipes } from './recipes';
import { asRefusal } from './refusals';
import type { SharedParts } from './shared-parts';

/** A file that parts are derived from: a version, an entry of a zip, or bytes sent to `derive`. */
export interface Original {
  mimeType: string;
  sizeBytes: number;
  /** Where its parts are kept. */
  folder: string;
  withPath<Result>(task: (path: string) => Promise<Result>): Promise<Result>;
}

export interface MakerOptions {
  recipes: Recipes;
  scratch: string;
  /** Given where there may be other nodes. */
  shared?: SharedParts;
  now(): number;
  report(error: SatchelError): void;
}

/** These say nothing certain about the file, so they stay in memory and are tried again. */
const uncertain: readonly ErrorCode[] = [...passingRefusals, 'preview_too_heavy'];
/** Storage that was full or out of reach may be back soon, and trying it again costs little. */
const retryAfterMs = ({ code }: Refusal) =>
  code === 'internal' || code === 'server_storage_full' ? 10_000 : 5 * 60_000;
const rememberedSetbacks = 50_000;

/** Makes each part once, however many ask for it. */
export function createMaker({ recipes, scratch, shared, now, report }: MakerOptions) {
  const jobs = new Map<string, { demand: Demand; outcome: Promise<Outcome> }>();
  const setbacks = new Map<string, { refusal: Refusal; at: number }>();
  const fetching = pLimit(8);

  async function refuse(path: string, error: unknown): Promise<Refusal> {
    const failure = asRefusal(error);
    const refusal = { code: failure.code, message: failure.message } as Refusal;
    if (failure.code === 'internal') report(failure);
    if (!uncertain.includes(failure.code)) {
      return keepRefusal(path, refusal).then(
        () => refusal,
        (cause) => refuse(path, cause),
      );
    }
    return setBack(path, refusal);
  }

  function setBack(path: string, refusal: Refusal): Refusal {
    setbacks.set(path, { refusal, at: now() });
    if (setbacks.size > rememberedSetbacks) setbacks.delete(setbacks.keys().next().value!);
    return refusal;
  }

  /** Keeps what `fill` writes. It gives the type, or `Nothing` if it has nothing to write. */
  async function keep<Nothing extends null>(
    path: string,
    fill: (output: string) => Promise<string | Nothing>,
  ): Promise<Outcome | Nothing> {
    const output = join(scratch, randomUUID());
    try {
      await mkdir(scratch, { recursive: true });
      const mimeType = await fill(output);
      return typeof mimeType === 'string' ? await keepPart(path, output, mimeType) : mimeType;
    } catch (error) {
      await rm(output, { force: true }).catch(() => undefined);
      return refuse(path, error);
    }
  }

  async function produce(from: Original, recipe: Recipe, path: string, demand: Demand) {
    const peers = shared?.covers(path) ? shared : undefined;
    const fetched =
      peers && (await fetching(() => keep<null>(path, (output) => peers.fetch(path, output))));
    if (fetched) return fetched;
    const { mimeType, folder } = from;
    return recipe.queue.run(demand, () =>
      keep<never>(path, async (output) => {
        const made = await from.withPath((input) =>
          recipe.make({ input, mimeType, output, folder }),
        );
        return peers ? peers.offer(path, output, made) : made;
      }),
    );
  }

  function refusalAtSight({ mimeType, sizeBytes }: Original, product: Product): Refusal | null {
    if (!recipes.find(mimeType, product)) {
      return {
        code: 'preview_unsupported',
        message: `A file of type ${mimeType} has no ${product}.`,
      };
    }
    return sizeBytes === 0 ? { code: 'file_empty', message: 'The file is empty.' } : null;
  }

  /** What is known without starting anything. `due` marks a setback that deserves another try. */
  function known(original: Original, product: Product): { outcome: Outcome; due: boolean } | null {
    const path = join(original.folder, product);
    const settled = refusalAtSight(original, product) ?? readOutcome(path);
    if (settled) return { outcome: settled, due: false };
    const setback = setbacks.get(path);
    if (setback)
      return { outcome: setback.refusal, due: now() - setback.at >= retryAfterMs(setback.refusal) };
    const preview =
      recipes.find(original.mimeType, product)?.fromPreview && known(original, 'preview.pdf');
    return preview && isRefusal(preview.outcome) ? preview : null;
  }

  /** Waits for the part or its refusal, and never rejects. */
  async function make(original: Original, product: Product, demand: Demand): Promise<Outcome> {
    const before = known(original, product);
    if (before && !before.due) return before.outcome;
    const recipe = recipes.find(original.mimeType, product)!;
    if (!recipe.fromPreview)
      return enqueue(original, recipe, join(original.folder, product), demand);
    const preview = await make(original, 'preview.pdf', demand);
    if (isRefusal(preview)) return preview;
    const from: Original = { ...original, withPath: (task) => task(preview.path) };
    return enqueue(from, recipe, join(original.folder, product), demand);
  }

  function enqueue(from: Original, recipe: Recipe, path: string, asked: Demand): Promise<Outcome> {
    const job = jobs.get(path);
    if (job && moreUrgent(asked, job.demand)) {
      Object.assign(job.demand, asked);
      recipe.queue.reconsider();
    }
    if (job) return job.outcome;
    const demand = { ...asked };
    const outcome = produce(from, recipe, path, demand).finally(() => jobs.delete(path));
    jobs.set(path, { demand, outcome });
    return outcome;
  }

  return {
    make,
    /**
     * Null while the part is being made for the first time. A setback stands while it is tried
     * again, so that those who poll always come to an end.
     */
    poll(original: Original, product: Product, demand: Demand): Outcome | null {
      const state = known(original, product);
      if (!state || state.due) void make(original, product, demand);
      return state?.outcome ?? null;
    },
    backlog: () => jobs.size,
    settled: () => Promise.all([...jobs.values()].map(({ outcome }) => outcome)),
  };
}
