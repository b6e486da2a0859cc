import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPOGRAPHY, useTextColor } from '../theme';

type Variant = keyof typeof TYPOGRAPHY;

/** Text follows the system size up to 200%, the largest that the layouts are tested with. */
const MAX_FONT_SCALE = 2;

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
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, TYPOGRAPHY[variant], { color: useTextColor() }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1, maxWidth: '100%' } });
