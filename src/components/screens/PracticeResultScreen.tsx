import type { ReactNode } from 'react';
import { AppText } from '../common/AppText';
import { Block } from '../common/Block';
import { Button, TileRow } from '../common/Button';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import type { ScreenProps } from '../navigation';
import { Numeral } from '../results/Numeral';

export function PracticeResultScreen({
  navigation,
  route,
}: ScreenProps<'PracticeResult'>): ReactNode {
  return (
    <Screen
      title="Practice Result"
      footer={
        <TileRow>
          <Button
            label="Try Again"
            onPress={() => navigation.replace('Measure', { subject: 'practice' })}
          />
          <Button label="Done" tone="primary" onPress={navigation.popToTop} />
        </TileRow>
      }
    >
      <Block tone="primary" isPadded>
        <AppText variant="label" headingLevel={2}>
          Practice — object
        </AppText>
        <Numeral
          variant="figure"
          millimetres={route.params.diameterMm.toFixed(1)}
          testID="diameter"
        />
      </Block>
      <Section
        title="How close is it?"
        text="Check it with a ruler. This is an estimate that may be off by a few millimetres. Practice results are never saved."
      />
    </Screen>
  );
}
