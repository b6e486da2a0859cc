import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING, ToneContext, useTones, type Tone } from '../theme';

type BlockProps = ViewProps & { tone: Tone; isPadded?: boolean };

/** A flat area of one tone. Text and icons inside it take that tone's text colour. */
export function Block({ tone, isPadded, style, ...props }: BlockProps): ReactNode {
  const backgroundColor = useTones()[tone].background;
  return (
    <ToneContext value={tone}>
      <View style={[{ backgroundColor }, isPadded && styles.padded, style]} {...props} />
    </ToneContext>
  );
}

const styles = StyleSheet.create({ padded: { padding: SPACING.lg, gap: SPACING.md } });
