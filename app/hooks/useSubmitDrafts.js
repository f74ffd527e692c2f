import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { describeOutcomes } from '../localization/describeDraft';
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
  const { haptics } = useServices();

  // A toast replaces the previous one, so it covers every outcome so far.
  function reportOutcomes(outcomes) {
    const device = outcomes.length === 1 && outcomes[0].device;
    showToast({
      ...describeOutcomes(outcomes, t),
      onPress: () =>
        device
          ? navigation.navigate('DeviceDetail', { deviceId: device.id })
          : navigation.navigate('Drafts'),
    });
    if (outcomes.at(-1).type === 'confirmed') haptics.playSuccess();
    else haptics.playError();
  }

  return function submitAndReport() {
    const outcomes = [];
    return dispatch(
      submitDrafts((outcome) => {
        invalidateDevices(queryClient);
        if (outcome.type === 'abandoned') return;
        outcomes.push(outcome);
        reportOutcomes(outcomes);
      }),
    );
  };
}
