import { useNavigation } from '@react-navigation/native';
import { INELIGIBILITY_REASONS } from '@tenlo/domain/devices';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { discardDraft, openDraft, queueDraft } from '../redux/draftThunks';
import { showToast } from '../utils/showToast';
import { useSession } from './useSession';

/** The wizard step that holds what the server refused. */
function getCorrectionStep({ step, rejection }) {
  if (rejection?.photoKind) return 'photos';
  return INELIGIBILITY_REASONS.includes(rejection?.reason) ? 'imei' : step;
}

/** What a user can do with a saved draft. A write that fails is reported in a toast. */
export function useDraftActions() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { permissions, store } = useSession();

  async function saveChange(thunk) {
    try {
      await dispatch(thunk);
    } catch {
      showToast({
        tone: 'danger',
        title: t('enroll.storageError.title'),
        message: t('enroll.storageError.message'),
      });
    }
  }

  return {
    canEdit: (draft) =>
      permissions.includes('enroll') &&
      draft.storeId === store.id &&
      draft.rejection?.reason !== 'already_confirmed',
    editDraft(draft) {
      navigation.popTo('Home', { screen: 'Enroll' });
      return saveChange(openDraft(draft.id, getCorrectionStep(draft)));
    },
    resubmitDraft: (draft) => saveChange(queueDraft(draft.id)),
    discardDraft: (draft) => saveChange(discardDraft(draft.id)),
  };
}
