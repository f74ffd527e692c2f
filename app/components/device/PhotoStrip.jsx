import { PHOTO_KINDS } from '@tenlo/domain/devices';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii, spacingScale } from '../../constants/tokens';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePhotoSources } from '../../hooks/usePhotoSources';
import { createThemedStyles } from '../../hooks/useTheme';
import { Icon, Touchable } from '../common';
import { AuthorizedImage } from './AuthorizedImage';

/** One slot for each kind of photo. `kinds` are those that the device has. */
export function PhotoStrip({ deviceId, kinds, selectedKind, onSelect }) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {PHOTO_KINDS.map((kind) => (
        <View
          key={kind}
          style={[styles.slot, selectedKind && kind !== selectedKind && styles.dimmed]}
        >
          {kinds.includes(kind) ? (
            <Thumbnail
              deviceId={deviceId}
              kind={kind}
              isSelected={kind === selectedKind}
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

function Thumbnail({ deviceId, kind, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { thumbnailSource } = usePhotoSources(deviceId, kind);
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (isOnline) setHasFailed(false);
  }, [isOnline]);

  return (
    <Touchable
      aria-label={t('device.photos.open', { name: t(`device.photos.kinds.${kind}`) })}
      onPress={onPress}
      style={[styles.frame, styles.filled]}
    >
      <Icon name="image-outline" size={22} color="hint" />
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
      <Icon name="camera-outline" size={22} color="hint" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', gap: spacingScale.sm },
  slot: { flex: 1, aspectRatio: 1.1 },
  dimmed: { opacity: 0.5 },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.field },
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
