import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import { describeOutcomes } from '../localization/describeDraft';
import { selectHasTabs, selectIsVerificationRequired } from '../redux/slices/session';
import { submitDrafts } from '../redux/submissionThunks';
import { invalidateDevices } from '../services/deviceQueries';
import { showToast } from '../utils/showToast';
import { useServices } from './useServices';

/** Returns a function that submits the sendable drafts and tells the user each outcome. */
export function useSubmitDrafts() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const reduxStore = useStore();
  const { haptics, network } = useServices();

  function openOutcomes(outcomes) {
    // Read on press, because a check can expire while the toast is shown.
    const state = reduxStore.getState();
    if (!selectHasTabs(state) || selectIsVerificationRequired(state, network.isOnline())) return;

    const device = outcomes.length === 1 && outcomes[0].device;
    if (device) navigation.navigate('DeviceDetail', { deviceId: device.id });
    else navigation.navigate('Drafts');
  }

  function reportOutcomes(outcomes) {
    showToast({ ...describeOutcomes(outcomes, t), onPress: () => openOutcomes(outcomes) });
    if (outcomes.at(-1).type === 'confirmed') haptics.playSuccess();
    else haptics.playError();
  }

  return function submitAndReport() {
    const outcomes = [];
    return dispatch(
      submitDrafts((outcome) => {
        invalidateDevices(queryClient);
        if (outcome.type === 'late_discard') {
          reportOutcomes([outcome]);
        } else if (outcome.type !== 'abandoned') {
          // A toast replaces the previous one, so it covers every submission so far.
          outcomes.push(outcome);
          reportOutcomes(outcomes);
        }
      }),
    );
  };
}
