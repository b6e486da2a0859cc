import { useState, type ReactNode } from 'react';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSession } from '../../hooks/useServices';
import { useStorageMutation } from '../../hooks/useStorageMutation';
import { SIDE_LABELS } from '../../utils/formatting';
import { SIDES } from '../../utils/measurement';
import { Button, TileRow } from '../common/Button';
import { DiscardSheet } from '../common/ConfirmSheet';
import { RedirectHome } from '../common/RedirectHome';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import type { ScreenProps } from '../navigation';
import { ESTIMATE_WARNING } from '../results/advice';
import { FitAdvice } from '../results/FitAdvice';
import { SharedSizeNote } from '../results/SharedSizeNote';
import { SizePanel } from '../results/SizePanel';
import { StorageFailureBanner } from '../results/StorageFailureBanner';

export function ResultScreen({ navigation }: ScreenProps<'Result'>): ReactNode {
  const { measurements } = useSession();
  const { failure, runMutation } = useStorageMutation();
  const [isChoosingMethod, setIsChoosingMethod] = useState(false);
  const guard = useLeaveGuard(measurements.length > 0, 'POP_TO_TOP');
  if (measurements.length === 0) return <RedirectHome />;

  const otherSide = SIDES.find((side) =>
    measurements.every((measurement) => measurement.side !== side),
  );

  async function saveSession(): Promise<void> {
    if (await runMutation((repository) => repository.upsertMeasurements(measurements)))
      navigation.popToTop();
  }

  return (
    <Screen
      // A new result remounts the screen, which scrolls back to the size.
      key={measurements.map(({ id }) => id).join()}
      title="Result"
      footer={
        <>
          <StorageFailureBanner action="save" failure={failure} />
          <Button
            label={otherSide ? 'Measure Other Side' : 'Measure Again'}
            onPress={() => setIsChoosingMethod(true)}
          />
          <TileRow>
            <Button label="Discard" onPress={navigation.goBack} />
            <Button label="Save" tone="primary" onPress={saveSession} />
          </TileRow>
        </>
      }
    >
      {!otherSide && <SharedSizeNote left={measurements[0]} right={measurements[1]} />}
      {measurements.map((measurement) => (
        <SizePanel key={measurement.id} measurement={measurement} />
      ))}
      <Section {...ESTIMATE_WARNING} />
      <FitAdvice />
      {isChoosingMethod && (
        <Sheet
          title={otherSide ? `Now the ${otherSide} side` : 'Replace a measurement'}
          text="Measure from a photo, or type a width that you already know."
          onDismiss={() => setIsChoosingMethod(false)}
          actions={
            <>
              {(otherSide ? [otherSide] : SIDES).map((side) => (
                <Button
                  key={side}
                  label={`Measure ${SIDE_LABELS[side]}`}
                  tone="primary"
                  onPress={() => {
                    setIsChoosingMethod(false);
                    navigation.navigate('Measure', { subject: side });
                  }}
                />
              ))}
              <Button
                label="Enter Diameter"
                onPress={() => {
                  setIsChoosingMethod(false);
                  navigation.navigate('EnterDiameter', { side: otherSide ?? 'left' });
                }}
              />
            </>
          }
        />
      )}
      <DiscardSheet
        guard={guard}
        title="Discard this result?"
        text="It hasn't been saved, so you would need to measure again."
      />
    </Screen>
  );
}
