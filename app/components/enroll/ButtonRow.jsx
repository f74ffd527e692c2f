import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../../constants/tokens';
import { Button } from '../common';

/** `secondary` and `primary` are Button props. The buttons stack when their labels do not fit. */
export function ButtonRow({ secondary, primary, style }) {
  return (
    <View style={[styles.row, style]}>
      <Button variant="secondary" style={styles.secondary} {...secondary} />
      <Button style={styles.primary} {...primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacingScale.sm },
  secondary: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacingScale.lg },
  primary: { flexGrow: 4, maxWidth: '100%', paddingHorizontal: spacingScale.lg },
});
