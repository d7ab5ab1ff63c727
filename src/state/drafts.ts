import { useRevision } from './container';
import { useLoaded } from './loading';
import { useWorkspace } from './workspace';

/** The files that have unsaved edits on this device. */
export function useDrafts() {
  return useLoaded(useWorkspace().editing.drafts, useRevision('uploads')).value ?? [];
}

export const useHasDraft = (id: string) => useDrafts().some(({ fileId }) => fileId === id);
