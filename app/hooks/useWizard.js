import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { WIZARD_STEPS } from '../constants/wizardSteps';
import {
  selectOpenConfirmation,
  selectOpenDraft,
  selectUnfinishedDraft,
} from '../redux/draftSelectors';
import { startDraft } from '../redux/draftThunks';
import { draftClosed, imeiEntered, stepChanged } from '../redux/slices/drafts';
import { useHardwareBack } from './useHardwareBack';

function getView(openDraft, unfinishedDraft) {
  if (!openDraft) return unfinishedDraft ? 'resume' : 'imei';
  return openDraft.status === 'editing' ? openDraft.step : 'submission';
}

/** `view` is a wizard step, `resume` or `submission`. There is no `draft` before a valid IMEI. */
export function useWizard() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openDraft = useSelector(selectOpenDraft);
  const unfinishedDraft = useSelector(selectUnfinishedDraft);
  const confirmation = useSelector(selectOpenConfirmation);

  const view = getView(openDraft, unfinishedDraft);
  const stepIndex = WIZARD_STEPS.indexOf(view);
  const draftId = openDraft?.id;

  const goToStep = (step) => dispatch(stepChanged({ draftId, step }));
  const goBack = () => goToStep(WIZARD_STEPS[stepIndex - 1]);
  useHardwareBack(goBack, stepIndex > 0);

  useEffect(() => {
    if (!confirmation) return;
    if (navigation.isFocused()) {
      navigation.navigate('DeviceDetail', { deviceId: confirmation.device.id });
    }
    dispatch(draftClosed());
  }, [confirmation, dispatch, navigation]);

  return {
    view,
    draft: openDraft ?? unfinishedDraft,
    goToStep,
    goBack,
    enterImei: (imei) => dispatch(openDraft ? imeiEntered({ draftId, imei }) : startDraft(imei)),
    openCamera: (kind) => navigation.navigate('PhotoCapture', { kind }),
    closeDraft: () => dispatch(draftClosed()),
  };
}
