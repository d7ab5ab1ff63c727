import type { PlatformName } from '../../contract/devices';
import { kindOf } from '../../contract/file-kinds';
import {
  hasThumbnail,
  hasTraits,
  partsToView,
  passingRefusals,
  type DerivedPart,
  type Part,
} from '../../contract/parts';
import type { FilePlan } from '../../contract/sync';
import type { Demand } from '../previews/fair-queue';
import type { Original } from '../previews/maker';
import { isRefusal, type Outcome } from '../previews/part-cache';
import type { Product } from '../previews/recipes';
import { entriesIn, traitsIn, type Previews } from '../previews/service';
import type { KeptVersion } from './kept-versions';

export interface Planner {
  previews: Previews;
  platform: PlatformName;
  demand: Demand;
  /** Told of each thing that is still being made. */
  onPending(original: Original, product: Product): void;
}

/** Lists what viewing a version needs, and starts on whatever is missing. */
export function planFile(
  version: KeptVersion,
  { previews, platform, demand, onPending }: Planner,
): FilePlan {
  const { fileId, id: versionId, sizeBytes, mimeType, checksum } = version;
  const content = { part: 'content', sizeBytes, mimeType, checksum } as const;
  const plan: FilePlan = { fileId, versionId, parts: [content], refusals: [], pending: false };

  function poll(original: Original, product: Product): Outcome | null {
    const outcome = previews.poll(original, product, demand);
    if (outcome) return outcome;
    plan.pending = true;
    onPending(original, product);
    return null;
  }

  function add(part: Part, outcome: Outcome | null) {
    if (!outcome) return;
    if (isRefusal(outcome)) return void plan.refusals.push({ part, code: outcome.code });
    const { path: _path, ...description } = outcome;
    plan.parts.push({ part, ...description });
  }

  function addViewing(original: Original, nameOf: (part: DerivedPart) => Part) {
    const traits = hasTraits(original.mimeType) ? poll(original, 'traits') : undefined;
    if (traits === null) return;
    for (const part of partsToView(original, platform, traitsIn(traits ?? null))) {
      add(nameOf(part), poll(original, part));
    }
  }

  function addEntries(zip: Original) {
    const list = poll(zip, 'entries');
    if (!list) return;
    if (!isRefusal(list)) {
      for (const [entryChecksum, entry] of entriesIn(zip, list)) {
        addViewing(entry, (part) => `entries/${entryChecksum}/${part}`);
      }
    } else if (passingRefusals.includes(list.code)) {
      // No entry can be named, yet the device must learn that it should ask again later.
      add('traits', list);
    }
  }

  const original = previews.originalOf(version);
  if (hasThumbnail(mimeType)) add('thumbnail', poll(original, 'thumbnail'));
  addViewing(original, (part) => part);
  if (kindOf(mimeType) === 'archive') addEntries(original);
  return plan;
}
