import { selectAllDrafts, selectDraft, selectOpenDraft, selectOwnDrafts } from './draftSelectors';
import {
  draftDiscarded,
  draftOpened,
  draftQueued,
  draftRemoved,
  draftStarted,
  photoTaken,
  saveFailed,
  saveSucceeded,
  userDraftsRemoved,
} from './slices/drafts';
import { selectSession } from './slices/session';

// The asynchronous thunks of this file reject when the phone's storage refuses a write.

const selectFileNames = (state) =>
  selectAllDrafts(state).flatMap(({ photos }) => Object.values(photos));

/** A photo file is deleted only once the stored drafts no longer refer to it. */
function deleteUnusedPhotos(fileNames) {
  return async (dispatch, getState, { fileStorage, flushSlice }) => {
    const usedFileNames = selectFileNames(getState());
    await flushSlice('drafts');
    for (const fileName of fileNames) {
      if (!usedFileNames.includes(fileName)) fileStorage.deletePhoto(fileName);
    }
  };
}

/** Dispatches `action`, waits until its result is on disk, and deletes the photos that it dropped. */
export function commitChange(action) {
  return (dispatch, getState) => {
    const previousFileNames = selectFileNames(getState());
    dispatch(action);
    return dispatch(deleteUnusedPhotos(previousFileNames));
  };
}

/** Deletes the files that a killed process left. It must not run while a photo is being saved. */
export function deleteOrphanedPhotos() {
  return async (dispatch, getState, { fileStorage }) =>
    dispatch(deleteUnusedPhotos(fileStorage.listPhotos()));
}

/** Does nothing while a draft is open: one frame of a dual-SIM label can report two IMEIs. */
export function startDraft(imei) {
  return (dispatch, getState, { createId }) => {
    if (selectOpenDraft(getState())) return;
    const { user, store } = selectSession(getState());
    const owner = { userId: user.id, storeId: store.id, storeName: store.name };
    dispatch(draftStarted({ id: createId(), imei, createdAt: Date.now(), ...owner }));
  };
}

export function openDraft(draftId, step) {
  return commitChange(draftOpened({ draftId, step }));
}

/** `picture` is what the camera returned. It is deleted if the draft is no longer `editing`. */
export function addPhoto(draftId, kind, picture) {
  return async (dispatch, getState, { createId, fileStorage, images }) => {
    const uri = await images.compressPhoto(picture);
    const fileName = `${createId()}.jpg`;
    try {
      await fileStorage.savePhoto(uri, fileName);
    } catch (error) {
      fileStorage.deleteTemporaryFile(uri);
      throw error;
    }
    await dispatch(commitChange(photoTaken({ draftId, kind, fileName })));
    await dispatch(deleteUnusedPhotos([fileName]));
  };
}

/** The draft counts as queued only once it is on disk. A failed write restores its status. */
export function queueDraft(draftId) {
  return async (dispatch, getState, { flushSlice }) => {
    const { status, rejection } = selectDraft(getState(), draftId);
    dispatch(draftQueued({ draftId }));
    try {
      await flushSlice('drafts');
    } catch (error) {
      dispatch(saveFailed({ draftId, status, rejection }));
      throw error;
    }
    dispatch(saveSucceeded());
  };
}

export function discardDraft(draftId) {
  return commitChange(draftDiscarded({ draftId }));
}

/** Abandons an `enrolling` device, and deletes the user's draft that would create it again. */
export function abandonDevice(device) {
  return async (dispatch, getState, { enrollmentService }) => {
    await enrollmentService.abandonDevice(device.id);
    const draft = selectOwnDrafts(getState()).find(
      ({ imei, sentFields }) => imei === device.imei && sentFields?.imei === imei,
    );
    if (draft) await dispatch(commitChange(draftRemoved({ draftId: draft.id })));
  };
}

/** For an account that is being deleted, whose drafts can never be sent. */
export function deleteOwnDrafts() {
  return (dispatch, getState) =>
    dispatch(commitChange(userDraftsRemoved(selectSession(getState()).user.id)));
}
