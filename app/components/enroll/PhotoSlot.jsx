import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii, sizes, spacingScale } from '../../constants/tokens';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { createThemedStyles } from '../../hooks/useTheme';
import { joinSentences } from '../../utils/joinSentences';
import { Icon, Panel, Text, Touchable } from '../common';
import { DraftPhoto } from './DraftPhoto';
import { PHOTO_KIND_ICONS } from './photoKindIcons';

/** One required photo: the picture in `fileName`, or a placeholder until it is taken. */
export function PhotoSlot({ kind, fileName, disabled, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsShortWindow();
  const pictureStyle = [styles.picture, isCompact && styles.compactPicture];
  const name = t(`device.photos.kinds.${kind}`);
  const action = fileName ? t('enroll.photos.view') : t('enroll.photos.take');
  const color = disabled ? 'hint' : 'brand';

  return (
    <Touchable aria-label={joinSentences(action, name)} disabled={disabled} {...props}>
      <Panel style={styles.panel}>
        {fileName ? (
          <DraftPhoto fileName={fileName} style={pictureStyle} />
        ) : (
          <View style={[pictureStyle, styles.empty, disabled && styles.disabled]}>
            <Icon name={PHOTO_KIND_ICONS[kind]} size={36} color={color} />
            <Text variant="label" color={color} centered maxFontSizeMultiplier={1.3}>
              {action}
            </Text>
          </View>
        )}
        <View style={[styles.caption, isCompact && styles.compactCaption]}>
          <Icon
            name={fileName ? 'checkmark-circle' : 'ellipse-outline'}
            size={18}
            color={fileName ? 'success' : 'hint'}
          />
          <Text variant="bodyStrong" maxFontSizeMultiplier={1.3} style={styles.name}>
            {name}
          </Text>
          {fileName && !isCompact && <Icon name="refresh" size={18} color="hint" />}
        </View>
      </Panel>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { flexGrow: 1, padding: 6, paddingBottom: 0 },
  picture: { width: '100%', aspectRatio: 1, borderRadius: radii.field },
  compactPicture: { aspectRatio: 1.55 },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.tones.brand.foreground,
    backgroundColor: colors.tones.brand.fill,
  },
  disabled: { borderColor: colors.textHint, backgroundColor: colors.recessed },
  caption: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 6,
  },
  compactCaption: { gap: spacingScale.xs, paddingHorizontal: 2 },
  name: { flex: 1 },
}));
