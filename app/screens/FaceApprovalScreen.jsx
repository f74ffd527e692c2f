import { useTranslation } from 'react-i18next';
import { AccountBar } from '../components/account/AccountBar';
import { Button, EmptyView, ErrorNotice, Notice, Screen } from '../components/common';
import { useFaceApproval } from '../hooks/useFaceApproval';
import { useSession } from '../hooks/useSession';

export function FaceApprovalScreen() {
  const { t } = useTranslation();
  const { company } = useSession();
  const check = useFaceApproval();
  const pendingText = t('consent.approval.stillPending');

  const footer = (
    <>
      <ErrorNotice error={check.error} />
      {check.data && <Notice title={pendingText} announcement={pendingText} />}
      <Button label={t('common.checkAgain')} loading={check.isPending} onPress={check.submit} />
    </>
  );

  return (
    <Screen centered header={<AccountBar />} footer={footer}>
      <EmptyView
        icon="hourglass-outline"
        tone="warning"
        title={t('consent.approval.title')}
        message={t('consent.approval.message', { company: company.name })}
      />
    </Screen>
  );
}
