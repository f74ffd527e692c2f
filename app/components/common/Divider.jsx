import { View } from 'react-native';
import { sizes, spacingScale } from '../../constants/tokens';
import { createThemedStyles } from '../../hooks/useTheme';

/** `inset` aligns the line with a row's `text`, or with the text after its `tile`. */
export function Divider({ inset = 'text' }) {
  const styles = useStyles();
  return <View style={[styles.line, styles[inset]]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.hairline },
  text: { marginLeft: sizes.rowPadding },
  tile: { marginLeft: sizes.rowPadding + sizes.tile + spacingScale.md },
}));
