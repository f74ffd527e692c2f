import { advanceClock } from '@tenlo/dev/testing/accountFactories.js';
import { generateImei } from '@tenlo/dev/testing/deviceFactories.js';
import { PHOTO_KINDS } from '@tenlo/domain/devices';
import { selectAllDrafts, selectDraft, selectOpenDraft } from '../../redux/draftSelectors';
import { addPhoto, discardDraft, openDraft, queueDraft, startDraft } from '../../redux/draftThunks';
import { customerRefChanged, draftClosed, imeiEntered } from '../../redux/slices/drafts';
import { submitDrafts } from '../../redux/submissionThunks';
import { startUnreliablePhone } from './unreliablePhone';

const PICTURE = { uri: 'file:///cache/picture.jpg', width: 3000, height: 4000 };

const FIND_DEVICES = `
  SELECT draft_id, imei, customer_ref, status,
         (SELECT count(*)::integer FROM device_photos WHERE device_id = devices.id) AS photo_count
  FROM devices WHERE enrolled_by = $1 AND status <> 'rejected' ORDER BY customer_ref`;

const submitSilently = () => submitDrafts(() => {});

function writeDraft(enrollment) {
  return async (dispatch, getState) => {
    dispatch(startDraft(enrollment.imei));
    enrollment.draftId = selectOpenDraft(getState()).id;
    await dispatch(editDraft(enrollment, PHOTO_KINDS));
  };
}

function editDraft({ draftId, imei, customerRef }, photoKinds) {
  return async (dispatch) => {
    await dispatch(openDraft(draftId));
    dispatch(imeiEntered({ draftId, imei }));
    for (const kind of photoKinds) await dispatch(addPhoto(draftId, kind, PICTURE));
    dispatch(customerRefChanged({ draftId, customerRef }));
    await dispatch(queueDraft(draftId));
    dispatch(draftClosed());
  };
}

/**
 * Queues a draft for each of `ineligibleImeis`, where null stands for an eligible IMEI, plays
 * `events`, and lets the app finish on a good network. An `enrollment` is the model of one draft:
 * what its user last asked for before the server confirmed it.
 */
export async function runSchedule(server, { ineligibleImeis, events }) {
  const phone = await startUnreliablePhone(server);
  const findDevices = () => server.queryRows(FIND_DEVICES, [phone.userId]);
  const getDrafts = () => selectAllDrafts(phone.getState());
  const enrollments = ineligibleImeis.map((imei, index) => ({
    imei: imei ?? generateImei(),
    customerRef: `CR-${index}`,
    expectsDevice: imei === null,
  }));

  /** The user repeats an action that a kill interrupted. */
  async function changeEnrollment({ draftIndex, killAtStep }, getChanges, createThunk) {
    const enrollment = enrollments[draftIndex % enrollments.length];
    const draft = selectDraft(phone.getState(), enrollment.draftId);
    if (!draft || draft.status === 'discarded') return;

    const changed = { ...enrollment, ...getChanges(enrollment) };
    const isFinished = await phone.runThunk(createThunk(changed), { killAtStep });
    if (!isFinished) await phone.runThunk(createThunk(changed));

    const device = (await findDevices()).find(({ draftId }) => draftId === draft.id);
    if (device?.status !== 'active') Object.assign(enrollment, changed);
  }

  const eventHandlers = {
    submit: (event) => phone.runThunk(submitSilently(), event),
    wait: ({ durationMs }) => advanceClock(server, durationMs),
    restart: phone.restartApp,
    correctImei: (event) =>
      changeEnrollment(
        event,
        () => ({ imei: generateImei(), expectsDevice: true }),
        (changed) => editDraft(changed, []),
      ),
    correctCustomerRef: (event) =>
      changeEnrollment(
        event,
        ({ customerRef }) => ({ customerRef: `${customerRef}B` }),
        (changed) => editDraft(changed, []),
      ),
    retakePhotos: (event) =>
      changeEnrollment(
        event,
        () => ({}),
        (changed) => editDraft(changed, ['front', 'box']),
      ),
    discard: (event) =>
      changeEnrollment(
        event,
        () => ({ expectsDevice: false }),
        ({ draftId }) => discardDraft(draftId),
      ),
  };

  try {
    for (const enrollment of enrollments) await phone.runThunk(writeDraft(enrollment));
    for (const event of events) {
      if (event.restoresAccess) await phone.restoreAccess();
      await eventHandlers[event.type](event);
    }
    await phone.restoreAccess();
    await phone.runThunk(submitSilently());

    const rejectedDrafts = getDrafts().filter(({ status }) => status === 'rejected');
    for (const { id } of rejectedDrafts) await phone.runThunk(discardDraft(id));

    return {
      enrollments,
      devices: await findDevices(),
      drafts: getDrafts(),
      files: phone.listPhotos(),
    };
  } finally {
    phone.close();
  }
}
