import { getInitials } from '@tenlo/domain/text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii, sizes } from '../../constants/tokens';
import { useSession } from '../../hooks/useSession';
import { createThemedStyles } from '../../hooks/useTheme';
import { ListRow, Text } from '../common';

export function UserRow() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { user, company } = useSession();
  const role = t(`account.roles.${user.roleName}`);

  const initials = (
    <View aria-hidden style={styles.initials}>
      <Text variant="bodyStrong" color="onPrimary" maxFontSizeMultiplier={1.2}>
        {getInitials(user.name)}
      </Text>
    </View>
  );
  return <ListRow leading={initials} title={user.name} subtitle={`${role} · ${company.name}`} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  initials: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
