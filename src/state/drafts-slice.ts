import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Colleague } from '../../contract/collaboration';

export interface CommentDraft {
  /** Stays the same for as long as the text does. */
  id: string;
  body: string;
  mentioned: Colleague[];
}

/** Unsent comments by file id, so that closing the thread or a lock loses no typing. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Record<string, CommentDraft>,
  reducers: {
    commentTyped(state, { payload }: PayloadAction<{ fileId: string; draft: CommentDraft }>) {
      if (payload.draft.body === '') delete state[payload.fileId];
      else state[payload.fileId] = payload.draft;
    },
    /** What was typed while it was on its way stays. */
    commentSent(state, { payload }: PayloadAction<{ fileId: string; id: string }>) {
      if (state[payload.fileId]?.id === payload.id) delete state[payload.fileId];
    },
  },
  selectors: { selectDrafts: (state) => state },
});

export const { commentTyped, commentSent } = draftsSlice.actions;
export const { selectDrafts } = draftsSlice.selectors;
