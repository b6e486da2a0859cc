import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, OVERLAY_COLORS, SPACING, TOUCH_TARGET, useTones } from '../theme';
import { Block } from './Block';
import { Button } from './Button';
import { DoubleTapOverlay } from './DoubleTapGuard';
import { Section } from './Section';

type SheetProps = {
  title: string;
  text?: string;
  items?: string[];
  children?: ReactNode;
  actions?: ReactNode;
  dismissLabel?: string;
  onDismiss(): void;
};

/** A bottom sheet, shown for as long as it is mounted. */
export function Sheet({
  actions,
  dismissLabel = 'Cancel',
  onDismiss,
  ...content
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const borderColor = useTones().primary.background;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={content.title}
      onRequestClose={onDismiss}
    >
      <View style={[styles.scrim, { paddingTop: insets.top }]}>
        <Pressable accessible={false} tabIndex={-1} style={styles.backdrop} onPress={onDismiss} />
        <Block tone="page" style={[styles.sheet, { borderColor, paddingBottom: insets.bottom }]}>
          <ScrollView tabIndex={0}>
            <Section {...content} />
          </ScrollView>
          {actions}
          <Button label={dismissLabel} onPress={onDismiss} />
        </Block>
      </View>
      <DoubleTapOverlay />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: OVERLAY_COLORS.scrim },
  backdrop: { flexGrow: 1, minHeight: TOUCH_TARGET, outlineWidth: 0, outlineStyle: 'solid' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopWidth: SPACING.xs,
    gap: SPACING.gutter,
  },
});
