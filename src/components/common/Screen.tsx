import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { SPACING } from '../theme';
import { AppText } from './AppText';
import { Block } from './Block';
import { IconButton } from './Button';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboardViews';

type ScreenLayoutProps = {
  /** Shows a header with a Back button. */
  title?: string;
  /** Stays visible at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the content fills the screen or scrolls by itself. */
  isScrollable?: boolean;
  children?: ReactNode;
};

function Header({ title }: { title: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton label="Back" icon={ArrowLeft} tone="page" onPress={navigation.goBack} />
      <AppText variant="title" headingLevel={1}>
        {title}
      </AppText>
    </View>
  );
}

/** Owns the safe area, scrolling and keyboard avoidance. */
export function Screen({
  title,
  footer,
  isScrollable = true,
  children,
}: ScreenLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerSize, handleFooterLayout] = useLayoutSize();
  return (
    <Block
      tone="page"
      role="main"
      style={[styles.fill, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      {title !== undefined && <Header title={title} />}
      {isScrollable ? (
        <KeyboardAwareScrollView
          style={styles.fill}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          bottomOffset={(footerSize?.height ?? 0) + SPACING.xl * 2}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={styles.footerLimit}
          onLayout={handleFooterLayout}
        >
          <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
            <Block tone="page" style={styles.footer}>
              {footer}
            </Block>
          </ScrollView>
        </KeyboardStickyView>
      )}
    </Block>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.gutter,
    paddingHorizontal: SPACING.xs,
  },
  // With large text on a small screen, the footer scrolls rather than hiding the content.
  footerLimit: { maxHeight: '62%' },
  footer: { gap: SPACING.gutter, paddingTop: SPACING.gutter },
});
