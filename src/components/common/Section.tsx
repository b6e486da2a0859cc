import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type Tone } from '../theme';
import { AppText } from './AppText';
import { Block } from './Block';

type SectionProps = {
  title: string;
  tone?: Tone;
  text?: string;
  items?: string[];
  children?: ReactNode;
};

export function Section({ title, tone = 'page', text, items, children }: SectionProps): ReactNode {
  return (
    <Block tone={tone} isPadded>
      <AppText variant="title" headingLevel={2}>
        {title}
      </AppText>
      {text !== undefined && <AppText>{text}</AppText>}
      {children}
      {items && (
        <View role="list" style={styles.list}>
          {items.map((item) => (
            <View key={item} role="listitem" style={styles.item}>
              <AppText aria-hidden style={styles.bullet}>
                •
              </AppText>
              <AppText>{item}</AppText>
            </View>
          ))}
        </View>
      )}
    </Block>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  item: { flexDirection: 'row', gap: SPACING.md },
  bullet: { flexShrink: 0 },
});
