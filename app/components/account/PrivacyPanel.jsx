import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useFaceRevocation } from '../../hooks/useFaceRevocation';
import { usePrivacyPolicy } from '../../hooks/usePrivacyPolicy';
import { useSession } from '../../hooks/useSession';
import { ConfirmationSheet, ListRow, Panel } from '../common';

/** The actions that work at every access stage. `children` are rows to list before them. */
export function PrivacyPanel({ children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const revocation = useFaceRevocation();
  const openPrivacyPolicy = usePrivacyPolicy();
  const { requestConfirmation, sheetProps } = useConfirmation(revocation);

  return (
    <>
      <Panel dividers="tile" style={styles.panel}>
        {children}
        <ListRow
          compact
          icon="document-text-outline"
          title={t('account.privacyPolicy')}
          onPress={openPrivacyPolicy}
        />
        {user.faceConsent && (
          <ListRow
            compact
            icon="scan-outline"
            title={t('account.revoke.action')}
            onPress={requestConfirmation}
          />
        )}
        <ListRow
          compact
          icon="trash-outline"
          tone="danger"
          title={t('account.requestDeletion')}
          onPress={() => navigation.navigate('Deletion')}
        />
      </Panel>
      <ConfirmationSheet
        icon="scan-outline"
        tone="danger"
        title={t('account.revoke.title')}
        message={t('account.revoke.message')}
        confirmLabel={t('account.revoke.confirm')}
        {...sheetProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: 2 },
});
