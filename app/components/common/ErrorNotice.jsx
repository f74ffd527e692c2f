import { useTranslation } from 'react-i18next';
import { useRetryCountdown } from '../../hooks/useCountdown';
import { describeError } from '../../localization/describeError';
import { formatCountdown } from '../../utils/formatCountdown';
import { isConnectionError } from '../../utils/isConnectionError';
import { joinSentences } from '../../utils/joinSentences';
import { Notice } from './Notice';
import { TextButton } from './TextButton';

const CONNECTION_APPEARANCE = { tone: 'warning', icon: 'cloud-offline' };

/** Shows and announces the text of `error.reason`. Renders nothing without an `error`. */
export function ErrorNotice({ error, onRetry, ...props }) {
  const { t } = useTranslation();
  const retrySeconds = useRetryCountdown(error?.details);
  if (!error) return null;

  const { title, message } = describeError(error, t);
  return (
    <Notice
      tone="danger"
      {...(isConnectionError(error) && CONNECTION_APPEARANCE)}
      title={title}
      message={
        retrySeconds > 0 ? t('common.retryIn', { time: formatCountdown(retrySeconds) }) : message
      }
      announcement={joinSentences(title, message)}
      action={onRetry && <TextButton label={t('common.retry')} onPress={onRetry} />}
      {...props}
    />
  );
}
