import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AccountBar } from '../components/account/AccountBar';
import { Button, ErrorNotice, Introduction, Screen, TextButton } from '../components/common';
import { ConsentDeclined } from '../components/consent/ConsentDeclined';
import { ConsentPanel } from '../components/consent/ConsentPanel';
import { useConsentSubmission } from '../hooks/useConsentSubmission';
import { usePrivacyPolicy } from '../hooks/usePrivacyPolicy';
import { useSession } from '../hooks/useSession';

export function ConsentScreen() {
  const { t, i18n } = useTranslation();
  const { company } = useSession();
  const openPrivacyPolicy = usePrivacyPolicy();
  const consent = useConsentSubmission();
  const [dataConsent, setDataConsent] = useState(false);
  const [faceConsent, setFaceConsent] = useState(false);

  if (consent.data?.accessStage === 'consent') return <ConsentDeclined onReview={consent.reset} />;

  const footer = (
    <>
      <ErrorNotice error={consent.error} />
      <Button
        label={t('common.continue')}
        disabled={!dataConsent}
        loading={consent.isPending}
        onPress={() => consent.submit({ dataConsent, faceConsent, locale: i18n.language })}
      />
    </>
  );

  return (
    <Screen header={<AccountBar />} footer={footer}>
      <Introduction
        icon="shield-checkmark-outline"
        title={t('consent.title')}
        message={t('consent.message', { company: company.name })}
      />
      <ConsentPanel kind="data" value={dataConsent} onChange={setDataConsent} />
      <ConsentPanel kind="face" value={faceConsent} onChange={setFaceConsent} />
      <TextButton
        role="link"
        label={t('consent.readPolicy')}
        icon="open-outline"
        onPress={openPrivacyPolicy}
        style={styles.policyLink}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  policyLink: { alignSelf: 'flex-start' },
});
