import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { BrandHeader } from '../common/BrandHeader';
import { Button, TileRow } from '../common/Button';
import { Icon } from '../common/Icon';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { Tile } from '../common/Tile';
import { ADULTS_ONLY, DISCLAIMER } from '../results/advice';
import { SPACING } from '../theme';

export function AgeGateScreen({ onContinue }: { onContinue(): void }): ReactNode {
  const [answer, setAnswer] = useState<'none' | 'confirmed' | 'declined'>('none');
  const isConfirmed = answer === 'confirmed';
  return (
    <Screen
      footer={
        <>
          {answer === 'declined' && (
            <Banner tone="caution" title="Dovelet is for adults only. Please close the app." />
          )}
          <Tile
            role="checkbox"
            aria-checked={isConfirmed}
            tone={isConfirmed ? 'strong' : 'soft'}
            style={styles.checkbox}
            onPress={() => setAnswer(isConfirmed ? 'none' : 'confirmed')}
          >
            <Icon icon={isConfirmed ? SquareCheck : Square} size={28} />
            <AppText variant="label">I am 18 or older and measuring myself</AppText>
          </Tile>
          <TileRow>
            <Button label="Decline" onPress={() => setAnswer('declined')} />
            <Button label="Continue" tone="primary" disabled={!isConfirmed} onPress={onContinue} />
          </TileRow>
        </>
      }
    >
      <BrandHeader />
      <Section tone="primary" {...ADULTS_ONLY} />
      <Section {...DISCLAIMER} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
});
