import { createSlice } from '@reduxjs/toolkit';
import { selectSession } from './session';

export const draftsPersistence = { version: 1 };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: { drafts: [] },
  reducers: {},
});

/** The number of the signed-in user's enrollments that the server has not confirmed. */
export function selectUnsentDraftCount(state) {
  const { user } = selectSession(state);
  return state.drafts.drafts.filter((draft) => draft.userId === user?.id).length;
}
