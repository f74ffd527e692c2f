import {
  checkmarkCircle,
  ellipseOutline,
  pauseCircle,
  removeCircle,
  thumbsUp,
  time,
  trash,
} from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Avatar } from '../../components/display/Avatar';
import { SummaryCard } from '../../components/display/Summary';
import { Tag } from '../../components/display/Tag';

const STATUS_STYLES = {
  active: { tone: 'success', icon: checkmarkCircle },
  disabled: { tone: 'neutral', icon: pauseCircle },
  deletion_requested: { tone: 'danger', icon: trash },
};

const FACE_STATUS_STYLES = {
  no_consent: { tone: 'neutral', icon: removeCircle },
  not_enrolled: { tone: 'neutral', icon: ellipseOutline },
  approval_pending: { tone: 'warning', icon: time },
  approved: { tone: 'info', icon: thumbsUp },
  enrolled: { tone: 'success', icon: checkmarkCircle },
};

export function EmployeeStatusTag({ status }) {
  const { t } = useTranslation();
  return <Tag {...STATUS_STYLES[status]}>{t(`employees.statuses.${status}`)}</Tag>;
}

export function FaceStatusTag({ faceStatus }) {
  const { t } = useTranslation();
  return <Tag {...FACE_STATUS_STYLES[faceStatus]}>{t(`employees.faceStatuses.${faceStatus}`)}</Tag>;
}

/** `name` is null for a deleted account. */
export function EmployeeLink({ id, name }) {
  const { t } = useTranslation();
  return name ? <Link to={`/employees/${id}`}>{name}</Link> : t('common.deletedAccount');
}

/** Names the person whom a dialog or page acts on. */
export function PersonCard({ person: { name, email } }) {
  return <SummaryCard leading={<Avatar name={name} />} title={name} detail={email} />;
}
