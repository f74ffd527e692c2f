import { formatImei } from '@tenlo/domain/imei';
import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacingScale } from '../../constants/tokens';
import { useDraftState } from '../../hooks/useDraftState';
import { useFormatters } from '../../hooks/useFormatters';
import { describeRejection } from '../../localization/describeDraft';
import { getDeviceName } from '../../utils/getDeviceName';
import { Notice, Panel, Tag, Text } from '../common';
import { DraftPhoto } from '../enroll/DraftPhoto';
import { DraftActions } from './DraftActions';
import { UploadProgress } from './UploadProgress';

const TAG_APPEARANCES = {
  unfinished: { tone: 'neutral', icon: 'create' },
  queued: { tone: 'warning', icon: 'time' },
  offline: { tone: 'warning', icon: 'cloud-offline' },
  retrying: { tone: 'warning', icon: 'time' },
  needs_validation: { tone: 'warning', icon: 'location' },
  needs_permission: { tone: 'warning', icon: 'key' },
  needs_storage: { tone: 'warning', icon: 'save' },
  uploading: { tone: 'brand', icon: 'cloud-upload' },
  rejected: { tone: 'danger', icon: 'close-circle' },
};

export function DraftCard({ draft, onDiscard }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { state, isInFlight, photoCount } = useDraftState(draft);
  const { model, customerRef, createdAt } = draft;
  const title = [model && getDeviceName(draft), customerRef].filter(Boolean).join(' · ');

  function renderExplanation() {
    if (state === 'uploading') return <UploadProgress photoCount={photoCount} />;
    if (state === 'rejected') {
      return (
        <Notice tone="danger" announcement={null} {...describeRejection(draft.rejection, t)} />
      );
    }
    return <Text>{t(`drafts.explanations.${state}`, { store: draft.storeName })}</Text>;
  }

  return (
    <Panel dividers="text">
      <View style={styles.content}>
        <View style={styles.header}>
          <DraftPhoto fileName={Object.values(draft.photos)[0]} style={styles.photo} />
          <View style={styles.text}>
            <View style={styles.statusRow}>
              <Tag label={t(`drafts.states.${state}`)} {...TAG_APPEARANCES[state]} />
              <Text variant="meta">
                {isToday(createdAt) ? formatTime(createdAt) : formatDate(createdAt)}
              </Text>
            </View>
            <Text role="heading" variant="bodyStrong">
              {title || t('drafts.untitled')}
            </Text>
            <Text variant="meta" tabular maxFontSizeMultiplier={1.4}>
              {formatImei(draft.imei)}
            </Text>
          </View>
        </View>
        {renderExplanation()}
      </View>
      <DraftActions draft={draft} state={state} isInFlight={isInFlight} onDiscard={onDiscard} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacingScale.md, padding: sizes.rowPadding },
  header: { flexDirection: 'row', gap: spacingScale.md },
  photo: { width: 60, height: 68, borderRadius: radii.field },
  text: { flex: 1 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacingScale.xs,
    marginBottom: spacingScale.xs,
  },
});
