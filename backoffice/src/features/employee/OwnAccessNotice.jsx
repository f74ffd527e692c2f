import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useSession } from '../session/useSession';

/** For a change that ends back-office access: a warning if `employee` is the one making it. */
export function OwnAccessNotice({ employee }) {
  const { t } = useTranslation();
  const { user } = useSession();
  if (employee.id !== user.id) return null;

  return (
    <Notice
      tone="warning"
      title={t('employee.ownAccess.title')}
      message={t('employee.ownAccess.message')}
    />
  );
}
