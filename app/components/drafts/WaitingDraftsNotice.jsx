import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWaitingDrafts } from '../../hooks/useWaitingDrafts';
import { joinSentences } from '../../utils/joinSentences';
import { Icon, Notice, Touchable } from '../common';

/** Counts the user's queued and rejected drafts, and opens Drafts. Renders nothing without any. */
export function WaitingDraftsNotice({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drafts = useWaitingDrafts();
  if (drafts.length === 0) return null;

  const rejectedCount = drafts.filter(({ status }) => status === 'rejected').length;
  const queuedCount = drafts.length - rejectedCount;
  const tone = rejectedCount > 0 ? 'danger' : 'brand';
  const [title, message] = [
    rejectedCount > 0 && t('drafts.notice.rejected', { count: rejectedCount }),
    queuedCount > 0 && t('drafts.notice.queued', { count: queuedCount }),
  ].filter(Boolean);

  return (
    <Touchable
      aria-label={joinSentences(title, message)}
      onPress={() => navigation.navigate('Drafts')}
      style={style}
    >
      <Notice
        tone={tone}
        icon={rejectedCount > 0 ? 'alert-circle' : 'cloud-upload'}
        title={title}
        message={message}
        announcement={null}
        action={<Icon name="chevron-forward" size={18} color={tone} />}
      />
    </Touchable>
  );
}
