import { useState, type ReactNode } from 'react';
import { useStorageMutation } from '../../hooks/useStorageMutation';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import type { ScreenProps } from '../navigation';
import { ADULTS_ONLY, DISCLAIMER } from '../results/advice';
import { FitAdvice } from '../results/FitAdvice';
import { SizeTable } from '../results/SizeTable';
import { StorageFailureBanner } from '../results/StorageFailureBanner';

const PRIVACY_STATEMENT = [
  'Your photo is measured on your phone. It is never saved and never uploaded.',
  'It is cleared when you confirm, retake or leave, and when you are away for over a minute.',
  'Saved sizes and notes stay on this phone. A summary is shared only when you ask, as text.',
  'There is no account, advertising, analytics or tracking, and Dovelet works offline.',
];

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactNode {
  const { failure, runMutation } = useStorageMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteAllMeasurements(): Promise<void> {
    setIsConfirming(false);
    if (await runMutation((repository) => repository.deleteAllMeasurements()))
      navigation.popToTop();
  }

  return (
    <Screen
      title="About and Safety"
      footer={failure && <StorageFailureBanner action="delete" failure={failure} />}
    >
      <Section tone="primary" {...DISCLAIMER} />
      <Section {...ADULTS_ONLY} />
      <FitAdvice />
      <Section title="Your privacy" items={PRIVACY_STATEMENT} />
      <Section
        title="Flange size table"
        text="The starting size is the smallest that is at least 2 mm wider than your nipple. The range adds any size that is 1 to 4 mm wider."
      >
        <SizeTable />
      </Section>
      <Section title="Your saved sizes" text="Remove every saved size and note from this phone." />
      <Button label="Delete all" tone="danger" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Delete all saved sizes?"
          text="This can't be undone."
          confirmLabel="Delete all"
          onConfirm={deleteAllMeasurements}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
