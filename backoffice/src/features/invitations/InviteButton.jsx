import { personAddOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { InvitationDialog } from './InvitationDialog';

export function InviteButton({ openDialog }) {
  const { t } = useTranslation();
  return (
    <Button variant="primary" icon={personAddOutline} onClick={() => openDialog(InvitationDialog)}>
      {t('invitations.invite')}
    </Button>
  );
}
