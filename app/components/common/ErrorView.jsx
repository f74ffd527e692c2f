import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describeError } from '../../localization/describeError';
import { isConnectionError } from '../../utils/isConnectionError';
import { joinSentences } from '../../utils/joinSentences';
import { EmptyView } from './EmptyView';

/** An EmptyView for an `error` that leaves nothing else to show. */
export function ErrorView({ error, ...props }) {
  const { t } = useTranslation();
  const { title, message } = describeError(error, t);
  useAnnouncement(joinSentences(title, message));

  const icon = isConnectionError(error) ? 'cloud-offline-outline' : 'alert-circle-outline';
  return <EmptyView icon={icon} tone="warning" title={title} message={message} {...props} />;
}
