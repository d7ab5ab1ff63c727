import { useCallback, useEffect, useRef, useState } from 'react';
import { hasEdits, type ConflictChoice } from '../../contract/edit-kinds';
import type { Edits, Saved } from '../../contract/editing';
import { codeOf, hasCode, type ErrorCode } from '../../contract/errors';
import type { Language } from '../../contract/protocol';
import type { OpenEdit } from '../container/editing/types';
import { i18n } from '../lib/translation';
import { useLoaded, useSubmission } from './loading';
import { useWorkspace } from './workspace';

export function useEditingSession(fileId: string) {
  const { editing } = useWorkspace();
  return useLoaded(
    useCallback(() => editing.open(fileId, i18n.language as Language), [editing, fileId]),
  );
}

/** A note with nothing written in it is not worth a place in the PDF. */
const worthSaving = ({ texts, marks }: Edits): Edits => ({
  texts,
  marks: marks.filter((mark) => mark.kind !== 'note' || mark.text.trim() !== ''),
});

/** The edits in an editor. Each change is sealed on the device at once. */
export function useEdits(session: OpenEdit, onSaved: (saved: Saved, stillShown: boolean) => void) {
  const [edits, setEdits] = useState(session.draft);
  const [unkept, setUnkept] = useState<ErrorCode | null>(null);
  const [inConflict, setInConflict] = useState(false);
  const { busy, error, submit } = useSubmission();
  const shown = useRef(true);
  useEffect(() => {
    shown.current = true;
    return () => void (shown.current = false);
  }, []);

  return {
    edits,
    changed: hasEdits(worthSaving(edits)),
    saving: busy,
    /** Why the last save failed, or else why the draft could not be stored. */
    problem: error ?? unkept,
    kept: unkept === null,
    inConflict,
    leaveConflict: () => setInConflict(false),

    change(next: Edits) {
      setEdits(next);
      session.keep(worthSaving(next)).then(
        () => setUnkept(null),
        (failure: unknown) => setUnkept(codeOf(failure)),
      );
    },

    save: (onConflict?: ConflictChoice) =>
      submit(async () => {
        setInConflict(false);
        await session.save(worthSaving(edits), onConflict).then(
          (saved) => onSaved(saved, shown.current),
          (failure: unknown) => {
            if (!hasCode(failure, 'version_conflict')) throw failure;
            setInConflict(true);
          },
        );
      }),
  };
}
