import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDraftCounts } from '../../hooks/useDraftCounts';
import { joinSentences } from '../../utils/joinSentences';
import { Icon, Notice, Touchable } from '../common';

// Most urgent first: the first status that has a draft gives the title and the appearance.
const APPEARANCES = {
  rejected: { tone: 'danger', icon: 'alert-circle' },
  queued: { tone: 'brand', icon: 'cloud-upload' },
  confirmed: { tone: 'success', icon: 'checkmark-circle' },
  editing: { tone: 'brand', icon: 'create' },
};

/** Counts unsent drafts and unseen confirmations, and opens Drafts. Renders nothing without any. */
export function WaitingDraftsNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = useDraftCounts();
  const statuses = Object.keys(APPEARANCES).filter((status) => counts[status] > 0);
  if (statuses.length === 0) return null;

  const { tone, icon } = APPEARANCES[statuses[0]];
  const [title, ...details] = statuses.map((status) =>
    t(`drafts.notice.${status}`, { count: counts[status] }),
  );

  return (
    <Touchable
      aria-label={joinSentences(title, ...details)}
      onPress={() => navigation.navigate('Drafts')}
    >
      <Notice
        tone={tone}
        icon={icon}
        title={title}
        message={details.join(' · ')}
        announcement={null}
        action={<Icon name="chevron-forward" size={18} color={tone} />}
      />
    </Touchable>
  );
}
