import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { radii, sizes, spacingScale } from '../../constants/tokens';
import { createThemedStyles } from '../../hooks/useTheme';
import { Divider } from './Divider';

/** A card. `dividers` is the `inset` of a Divider to draw between the children. */
export function Panel({ padded, dividers, style, children, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.panel, padded && styles.padded, style]} {...props}>
      {dividers ? insertDividers(children, dividers) : children}
    </View>
  );
}

function insertDividers(children, inset) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider inset={inset} />}
      {child}
    </Fragment>
  ));
}

const useStyles = createThemedStyles(({ colors, cardShadow }) => ({
  panel: {
    ...cardShadow,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  padded: { padding: sizes.rowPadding, gap: spacingScale.md },
}));
