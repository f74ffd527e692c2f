import { PHOTO_KINDS } from '@tenlo/domain/devices';
import { formatImei } from '@tenlo/domain/imei';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii, sizes, spacingScale } from '../../constants/tokens';
import { createThemedStyles } from '../../hooks/useTheme';
import { ValueRow, Icon, ModelHeading, Panel, Text, TextButton } from '../common';
import { DraftPhoto } from './DraftPhoto';
import { PHOTO_KIND_ICONS } from './photoKindIcons';

/** The phone and the photos of `draft`. `tag` goes beside the model, which a deferred check lacks. */
export function DraftSummary({ draft, tag, showsCustomerRef, onEditPhotos }) {
  const { t } = useTranslation();
  const styles = useStyles();

  const renderThumbnail = (kind) => (
    <View key={kind} style={styles.thumbnail}>
      {kind in draft.photos ? (
        <DraftPhoto
          fileName={draft.photos[kind]}
          label={t(`enroll.capture.titles.${kind}`)}
          style={styles.photo}
        />
      ) : (
        <Icon name={PHOTO_KIND_ICONS[kind]} size={24} color="hint" />
      )}
    </View>
  );

  return (
    <Panel dividers="text">
      {draft.model ? (
        <ModelHeading brand={draft.brand} model={draft.model} tag={tag} />
      ) : (
        <ValueRow
          label={t('enroll.steps.eligibility')}
          value={t('enroll.review.unchecked')}
          color="warning"
        />
      )}
      <ValueRow tabular label={t('device.imei')} value={formatImei(draft.imei)} />
      {showsCustomerRef && <ValueRow label={t('device.customerRef')} value={draft.customerRef} />}
      <ValueRow label={t('enroll.fields.store')} value={draft.storeName} />
      <View style={styles.photos}>
        <View style={styles.photosHeader}>
          <Text>{t('enroll.steps.photos')}</Text>
          {onEditPhotos && (
            <TextButton
              label={t('drafts.actions.edit')}
              onPress={onEditPhotos}
              style={styles.edit}
            />
          )}
        </View>
        <View style={styles.thumbnails}>{PHOTO_KINDS.map(renderThumbnail)}</View>
      </View>
    </Panel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  photos: { padding: sizes.rowPadding, paddingTop: 0 },
  photosHeader: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  edit: { justifyContent: 'flex-end' },
  thumbnails: { flexDirection: 'row', gap: spacingScale.sm },
  thumbnail: {
    flex: 1,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.recessed,
  },
  photo: { position: 'absolute', inset: 0, borderRadius: radii.tile },
}));
