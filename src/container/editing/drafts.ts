import { toHex } from '../../../contract/bytes';
import type { Edits, SessionRequest } from '../../../contract/editing';
import { hasCode } from '../../../contract/errors';
import type { Cryptography } from '../ports';
import type { SealedStore } from '../sealing/store';
import { coalesced, ignoreFailure } from '../tasks';

export interface Draft extends Required<SessionRequest> {
  fileId: string;
  /** The file's, when it was edited. */
  name: string;
  sessionId: string;
  edits: Edits;
}

const prefix = 'draft-';
export const isDraft = (name: string) => name.startsWith(prefix);

/** Unsaved edits, one sealed document a file. Like unsent uploads, they outlast a block. */
export async function openDrafts(store: SealedStore, crypto: Cryptography) {
  const slots = new Map<string, ReturnType<typeof slotNamed>>();

  /** Typing is faster than the disk, so each write stores whatever is newest by then. */
  function slotNamed(name: string, draft: Draft | null) {
    const slot = {
      draft,
      write: coalesced((): Promise<void> =>
        slot.draft ? store.putDocuments([[name, slot.draft]]) : store.remove([name]),
      ),
    };
    return slot;
  }

  for (const name of (await store.names()).filter(isDraft)) {
    const draft = await store.getDocument<Draft>(name).catch((error: unknown) => {
      if (!hasCode(error, 'copy_damaged')) throw error;
    });
    if (draft) slots.set(draft.fileId, slotNamed(name, draft));
    // Left in place, one that cannot be read would count as unsent work for ever.
    else await store.remove([name]).catch(ignoreFailure);
  }

  return {
    get: (fileId: string) => slots.get(fileId)?.draft ?? null,
    all: () => [...slots.values()].flatMap(({ draft }) => draft ?? []),
    set(fileId: string, draft: Draft | null): Promise<void> {
      const slot = slots.get(fileId) ?? slotNamed(prefix + toHex(crypto.random(12)), null);
      slots.set(fileId, Object.assign(slot, { draft }));
      return slot.write();
    },
  };
}
