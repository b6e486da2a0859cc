import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../common/Button';
import { TOUCH_TARGET } from '../theme';
import { HoldingSheet } from './HoldingSheet';
import { Instruction } from './Instruction';

export function CaptureTip({ isPractice }: { isPractice: boolean }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const placement = isPractice ? 'coin or battery on the card' : 'nipple near an edge';
  return (
    <>
      <Instruction
        text={`Card number side down, ${placement}, phone straight down. Tap anywhere on the picture to take the photo.`}
      />
      <Button label="How to hold it" style={styles.button} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <HoldingSheet isPractice={isPractice} onDismiss={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { minHeight: TOUCH_TARGET } });
