import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPOGRAPHY, useTextColor } from '../theme';

type Variant = keyof typeof TYPOGRAPHY;

/** These variants are already larger than body text at 200%. */
const MAX_FONT_SCALES: Partial<Record<Variant, number>> = { numeral: 1.2, display: 1.5 };

type AppTextProps = TextProps & { variant?: Variant; headingLevel?: 1 | 2 };

export function AppText({
  variant = 'body',
  headingLevel,
  style,
  ...props
}: AppTextProps): ReactNode {
  return (
    <Text
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[styles.text, TYPOGRAPHY[variant], { color: useTextColor() }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1, maxWidth: '100%' } });
