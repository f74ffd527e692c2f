import { PHOTO_KINDS } from '@tenlo/domain/devices';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii, sizes, spacingScale } from '../../constants/tokens';
import { createThemedStyles } from '../../hooks/useTheme';
import { Icon, Touchable } from '../common';
import { DraftPhoto } from './DraftPhoto';
import { PHOTO_KIND_ICONS } from './photoKindIcons';

/** The thumbnails under the camera, one per photo kind. */
export function PhotoSelector({ photos, selectedKind, disabled, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderThumbnail(kind) {
    const isSelected = kind === selectedKind;
    return (
      <Touchable
        key={kind}
        role="tab"
        aria-label={t(`device.photos.kinds.${kind}`)}
        aria-selected={isSelected}
        disabled={disabled}
        onPress={() => onSelect(kind)}
        style={[styles.tab, isSelected && styles.selected]}
      >
        {kind in photos ? (
          <DraftPhoto fileName={photos[kind]} style={styles.thumbnail} />
        ) : (
          <View style={[styles.thumbnail, styles.empty]}>
            <Icon name={PHOTO_KIND_ICONS[kind]} size={22} color={isSelected ? 'brand' : 'hint'} />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View role="tablist" style={styles.row}>
      {PHOTO_KINDS.map(renderThumbnail)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacingScale.sm },
  tab: { padding: 2, borderRadius: radii.button, borderWidth: 2, borderColor: colors.page },
  selected: { borderColor: colors.primary },
  thumbnail: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.tile },
  empty: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.recessed },
}));
