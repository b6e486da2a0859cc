import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { SPACING } from '../theme';

type NumeralProps = {
  millimetres: string | number;
  variant?: 'numeral' | 'figure';
  testID: string;
};

export function Numeral({ millimetres, variant = 'numeral', testID }: NumeralProps): ReactNode {
  return (
    <AppText variant={variant} testID={testID} style={styles.numeral}>
      {millimetres}
      <AppText variant="label"> mm</AppText>
    </AppText>
  );
}

// The negative margin removes the ascender and descender space, which digits do not use.
const styles = StyleSheet.create({ numeral: { marginVertical: -SPACING.md } });
