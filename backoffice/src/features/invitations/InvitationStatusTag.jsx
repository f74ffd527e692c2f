import { alertCircle, checkmarkCircle, closeCircle, hourglass, time } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/display/Tag';

const STATUS_STYLES = {
  pending: { tone: 'warning', icon: time },
  undelivered: { tone: 'danger', icon: alertCircle },
  accepted: { tone: 'success', icon: checkmarkCircle },
  expired: { tone: 'neutral', icon: hourglass },
  revoked: { tone: 'neutral', icon: closeCircle },
};

export function InvitationStatusTag({ invitation }) {
  const { t } = useTranslation();
  const isUndelivered = invitation.status === 'pending' && !invitation.deliveredAt;
  const status = isUndelivered ? 'undelivered' : invitation.status;
  return <Tag {...STATUS_STYLES[status]}>{t(`invitations.statuses.${status}`)}</Tag>;
}
