import { hasEdits } from '../../../contract/edit-kinds';
import type { EditingCalls } from '../../api/editing-calls';
import type { Change } from '../changes';
import { newUuid } from '../ids';
import type { Cryptography } from '../ports';
import type { SealedStore } from '../sealing/store';
import { ignoreFailure, lazily } from '../tasks';
import { openDrafts, type Draft } from './drafts';
import type { Editing } from './types';

interface Needs {
  calls: EditingCalls;
  store: SealedStore;
  crypto: Cryptography;
  change: Change;
  now(): number;
  nameOf(fileId: string): Promise<string>;
  onDrafts(): void;
}

export function createEditing({ calls, store, crypto, change, ...needs }: Needs): Editing {
  const drafts = lazily(() => openDrafts(store, crypto));
  let sequence = 0;

  async function setDraft(fileId: string, draft: Draft | null) {
    const kept = await drafts();
    const comesOrGoes = !kept.get(fileId) !== !draft;
    const written = kept.set(fileId, draft);
    if (comesOrGoes) needs.onDrafts();
    return written;
  }

  return {
    versions: calls.versions,
    restoreVersion: async (fileId, versionId) =>
      void (await change(fileId, 'edit', calls.restoreVersion(fileId, versionId))),
    drafts: async () => (await drafts()).all().map(({ fileId, name }) => ({ fileId, name })),
    discardDraft: (fileId) => setDraft(fileId, null),

    async open(fileId, wantedLanguage) {
      const kept = await drafts();
      const draft = kept.get(fileId);
      const { sessionId = newUuid(crypto), language = wantedLanguage } = draft ?? {};
      const session = calls.session(fileId, sessionId);
      const opened = await session.open({ versionId: draft?.versionId, language });
      const { document, baseVersion, versionId } = opened;
      const identity = { fileId, name: await needs.nameOf(fileId), sessionId, versionId, language };
      return {
        document,
        baseVersion,
        draft: draft?.edits ?? { texts: {}, marks: [] },
        page: session.page,
        keep: (edits) => setDraft(fileId, hasEdits(edits) ? { ...identity, edits } : null),
        async save(edits, onConflict) {
          // From the clock, so that it is also above that of a save left under way by a restart.
          sequence = Math.max(sequence + 1, opened.sequence + 1, Math.floor(needs.now()));
          const request = session.save({ ...edits, sequence, onConflict });
          const saved = await change(fileId, document.kind === 'copy' ? 'upload' : 'edit', request);
          // The user may have reopened the editor and typed on while a slow save was under way.
          const typedOn = JSON.stringify(kept.get(fileId)?.edits) !== JSON.stringify(edits);
          // A draft that cannot be removed does no harm: saving it again changes nothing.
          if (!typedOn) await setDraft(fileId, null).catch(ignoreFailure);
          return saved;
        },
      };
    },
  };
}
