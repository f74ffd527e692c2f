import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii, sizes, spacingScale } from '../../constants/tokens';
import { useFormatters } from '../../hooks/useFormatters';
import { useRowLayout } from '../../hooks/useRowLayout';
import { createThemedStyles } from '../../hooks/useTheme';
import { ListRow, Text } from '../common';

/** `authorName` is null once that account has been deleted. `text` is a message's content. */
export function HistoryRow({ icon, authorName, time, text, ...rowProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime } = useFormatters();
  const { hasTile } = useRowLayout();

  return (
    <View accessible>
      <ListRow icon={hasTile && icon} {...rowProps}>
        <View style={styles.attribution}>
          <Text variant="meta" color="body">
            {authorName ?? t('commands.history.deletedAuthor')}
          </Text>
          <Text variant="meta">{formatDateTime(time)}</Text>
        </View>
      </ListRow>
      {text ? (
        <View style={[styles.bubble, hasTile && styles.indented]}>
          <Text variant="meta" color="strong">
            {text}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  attribution: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacingScale.sm,
    marginTop: 2,
  },
  bubble: {
    marginTop: -spacingScale.xs,
    marginRight: sizes.rowPadding,
    marginBottom: spacingScale.md,
    marginLeft: sizes.rowPadding,
    paddingHorizontal: spacingScale.md,
    paddingVertical: spacingScale.sm,
    borderRadius: radii.tile,
    borderTopLeftRadius: spacingScale.xs,
    backgroundColor: colors.recessed,
  },
  indented: { marginLeft: sizes.rowPadding + sizes.tile + spacingScale.md },
}));
