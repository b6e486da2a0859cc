import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { SPACING } from '../theme';
import { AppText } from './AppText';
import { Block } from './Block';

type BannerProps = { tone: 'caution' | 'danger' | 'strong'; title: string; detail?: string };

export function Banner({ tone, title, detail }: BannerProps): ReactNode {
  // Browsers announce the alert role; phones need the explicit call.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Block tone={tone} role="alert" style={styles.banner}>
      <AppText variant="label">{title}</AppText>
      {detail !== undefined && <AppText variant="caption">{detail}</AppText>}
    </Block>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.xs },
});
