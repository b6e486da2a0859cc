import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { SPACING } from '../theme';

export function Numeral({
  millimetres,
  testID,
}: {
  millimetres: string | number;
  testID: string;
}): ReactNode {
  return (
    <AppText variant="numeral" testID={testID} style={styles.numeral}>
      {millimetres}
      <AppText variant="label"> mm</AppText>
    </AppText>
  );
}

// The negative margin removes the ascender and descender space, which digits do not use.
const styles = StyleSheet.create({ numeral: { marginVertical: -SPACING.md } });
