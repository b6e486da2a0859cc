import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { SPACING } from '../theme';

export function Instruction({ text }: { text: string }): ReactNode {
  return <AppText style={styles.instruction}>{text}</AppText>;
}

const styles = StyleSheet.create({
  instruction: { flexShrink: 0, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
