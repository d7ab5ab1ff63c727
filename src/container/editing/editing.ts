import { hasEdits } from '../../../contract/edit-kinds';
import type { EditingCalls } from '../../api/editing-calls';
import type { Change } from '../changes';
import { newUuid } from '../ids';
import type { Cryptography } from '../ports';
import type { SealedStore } from '../sealing/store';
import { ignoreFailure, lazily } from '../tasks';
import { openDrafts } from './drafts';
import type { Editing } from './types';

interface Needs {
  calls: EditingCalls;
  store: SealedStore;
  crypto: Cryptography;
  change: Change;
}

export function createEditing({ calls, store, crypto, change }: Needs): Editing {
  const drafts = lazily(() => openDrafts(store, crypto));

  return {
    versions: calls.versions,
    restoreVersion: async (fileId, versionId) =>
      void (await change(fileId, 'edit', calls.restoreVersion(fileId, versionId))),
    hasDraft: async (fileId) => (await drafts()).get(fileId) !== null,
    discardDraft: async (fileId) => (await drafts()).set(fileId, null),

    async open(fileId, wantedLanguage) {
      const kept = await drafts();
      const draft = kept.get(fileId);
      const { sessionId = newUuid(crypto), language = wantedLanguage } = draft ?? {};
      const session = calls.session(fileId, sessionId);
      const opened = await session.open({ versionId: draft?.versionId, language });
      const { document, baseVersion, versionId } = opened;
      let { sequence } = opened;
      return {
        document,
        baseVersion,
        draft: draft?.edits ?? { texts: {}, marks: [] },
        page: session.page,
        keep: (edits) =>
          kept.set(
            fileId,
            hasEdits(edits) ? { fileId, sessionId, versionId, language, edits } : null,
          ),
        async save(edits, onConflict) {
          const request = session.save({ ...edits, sequence: ++sequence, onConflict });
          const saved = await change(fileId, document.kind === 'copy' ? 'upload' : 'edit', request);
          // The user may have reopened the editor and typed on while a slow save was under way.
          const typedOn = JSON.stringify(kept.get(fileId)?.edits) !== JSON.stringify(edits);
          // A draft that cannot be removed does no harm: saving it again changes nothing.
          if (!typedOn) await kept.set(fileId, null).catch(ignoreFailure);
          return saved;
        },
      };
    },
  };
}
