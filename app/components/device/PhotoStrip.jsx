import { PHOTO_KINDS } from '@tenlo/domain/devices';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii, spacingScale } from '../../constants/tokens';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePhotoSources } from '../../hooks/usePhotoSources';
import { createThemedStyles } from '../../hooks/useTheme';
import { Icon, Text, Touchable } from '../common';
import { PHOTO_KIND_ICONS } from '../enroll/photoKindIcons';
import { AuthorizedImage } from './AuthorizedImage';

/**
 * One slot for each kind of photo. `kinds` are those that the device has. A thumbnail that failed
 * loads again on reconnection and when `retryKey` changes.
 */
export function PhotoStrip({ deviceId, kinds, selectedKind, retryKey, onSelect }) {
  const styles = useStyles();
  return (
    <View role={selectedKind && 'radiogroup'} style={styles.strip}>
      {PHOTO_KINDS.map((kind) => (
        <View
          key={kind}
          style={[styles.slot, selectedKind && kind !== selectedKind && styles.dimmed]}
        >
          {kinds.includes(kind) ? (
            <Thumbnail
              deviceId={deviceId}
              kind={kind}
              isSelected={selectedKind && kind === selectedKind}
              retryKey={retryKey}
              onPress={() => onSelect(kind)}
            />
          ) : (
            <MissingPhoto kind={kind} />
          )}
        </View>
      ))}
    </View>
  );
}

/** A radio if `isSelected` is a boolean, and otherwise a button. */
function Thumbnail({ deviceId, kind, isSelected, retryKey, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { thumbnailSource } = usePhotoSources(deviceId, kind);
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (isOnline) setHasFailed(false);
  }, [isOnline, retryKey]);

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={t('device.photos.open', { name: t(`device.photos.kinds.${kind}`) })}
      onPress={onPress}
      style={[styles.frame, styles.filled]}
    >
      <Placeholder kind={kind} />
      {!hasFailed && (
        <AuthorizedImage source={thumbnailSource} onError={() => setHasFailed(true)} />
      )}
      {isSelected && <View style={styles.selection} />}
    </Touchable>
  );
}

function MissingPhoto({ kind }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('device.photos.missing', { name: t(`device.photos.kinds.${kind}`) })}
      style={[styles.frame, styles.missing]}
    >
      <Placeholder kind={kind} />
    </View>
  );
}

function Placeholder({ kind }) {
  const { t } = useTranslation();
  return (
    <>
      <Icon name={PHOTO_KIND_ICONS[kind]} size={18} color="body" />
      <Text aria-hidden variant="tag" color="body" centered maxFontSizeMultiplier={1}>
        {kind === 'imei' ? t('device.imei') : t(`device.photos.kinds.${kind}`)}
      </Text>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', gap: spacingScale.sm },
  slot: { flex: 1, aspectRatio: 1.1 },
  dimmed: { opacity: 0.5 },
  frame: {
    flex: 1,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  filled: { overflow: 'hidden', backgroundColor: colors.hairline },
  missing: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.textHint },
  selection: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.field,
    borderWidth: 3,
    borderColor: colors.primary,
  },
}));
