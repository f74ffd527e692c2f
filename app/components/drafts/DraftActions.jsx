import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacingScale } from '../../constants/tokens';
import { useDraftActions } from '../../hooks/useDraftActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import { useSubmitDrafts } from '../../hooks/useSubmitDrafts';
import { useVerification } from '../../hooks/useVerification';
import { TextButton } from '../common';

/** `state` and `isInFlight` come from useDraftState. */
export function DraftActions({ draft, state, isInFlight, onDiscard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isReady, store } = useSession();
  const isOnline = useIsOnline();
  const submitDrafts = useSubmitDrafts();
  const { canEdit, editDraft, resubmitDraft } = useDraftActions();
  const { canResumeVerification, resumeVerification } = useVerification();

  const editLabels = {
    unfinished: t('drafts.actions.resume'),
    rejected: t('drafts.actions.correct'),
  };

  return (
    <View style={styles.row}>
      <TextButton
        label={t('drafts.discard.action')}
        color="danger"
        onPress={onDiscard}
        style={styles.discard}
      />
      {state === 'rejected' && canEdit(draft) && (
        <TextButton label={t('drafts.actions.resubmit')} onPress={() => resubmitDraft(draft)} />
      )}
      {canEdit(draft) && state !== 'uploading' && (
        <TextButton
          label={editLabels[state] ?? t('drafts.actions.edit')}
          disabled={isInFlight}
          onPress={() => editDraft(draft)}
          style={styles.alignedRight}
        />
      )}
      {(state === 'retrying' || state === 'needs_storage') && (
        <TextButton
          label={t('common.retry')}
          disabled={isInFlight}
          onPress={submitDrafts}
          style={styles.alignedRight}
        />
      )}
      {canResumeVerification && state === 'needs_validation' && (
        <TextButton label={t('drafts.actions.validate')} onPress={resumeVerification} />
      )}
      {isOnline && isReady && draft.storeId !== store.id && (
        <TextButton
          label={t('drafts.actions.changeStore')}
          onPress={() => navigation.navigate('StoreChange')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacingScale.xl,
    paddingHorizontal: sizes.rowPadding,
    paddingVertical: 2,
  },
  discard: { marginRight: 'auto' },
  // A label that is narrower than its touch target would otherwise be centred in it.
  alignedRight: { justifyContent: 'flex-end' },
});
