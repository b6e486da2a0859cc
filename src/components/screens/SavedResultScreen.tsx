import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useHistory, useServices } from '../../hooks/useServices';
import { useStorageMutation } from '../../hooks/useStorageMutation';
import { shareSummary } from '../../services/shareSummary';
import { formatTimestamp, SIDE_LABELS } from '../../utils/formatting';
import { findSessionPair, MAX_NOTE_LENGTH, type Measurement } from '../../utils/measurement';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Block } from '../common/Block';
import { Button, TileRow } from '../common/Button';
import { ChoiceGroup } from '../common/ChoiceGroup';
import { ConfirmSheet, DiscardSheet } from '../common/ConfirmSheet';
import { RedirectHome } from '../common/RedirectHome';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { Field, TextField } from '../common/TextField';
import type { ScreenProps } from '../navigation';
import { ESTIMATE_WARNING } from '../results/advice';
import { SharedSizeNote } from '../results/SharedSizeNote';
import { SizePanel } from '../results/SizePanel';
import { StorageFailureBanner } from '../results/StorageFailureBanner';

const METHOD_LABELS = { photo: 'From a photo', typed: 'Typed in' };

function SavedResultDetail({
  measurement,
  pair,
}: {
  measurement: Measurement;
  pair: Measurement[];
}): ReactNode {
  const { openShareSheet } = useServices();
  const update = useStorageMutation();
  const deletion = useStorageMutation();
  const [side, setSide] = useState(measurement.side);
  const [note, setNote] = useState(measurement.note);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [isSharingUnavailable, setIsSharingUnavailable] = useState(false);
  const isEdited = side !== measurement.side || note !== measurement.note;
  const guard = useLeaveGuard(isEdited);
  const noteLength = countGraphemes(note);
  const isNoteTooLong = noteLength > MAX_NOTE_LENGTH;

  function deleteMeasurement(): void {
    setIsConfirmingDelete(false);
    void deletion.runMutation((repository) => repository.deleteMeasurement(measurement.id));
  }

  const editFooter = (
    <>
      <StorageFailureBanner action="save" failure={update.failure} />
      <Button
        label="Save"
        tone="primary"
        disabled={isNoteTooLong}
        onPress={() =>
          update.runMutation((repository) =>
            repository.updateMeasurement(measurement.id, { side, note }),
          )
        }
      />
    </>
  );
  const viewFooter = (
    <>
      <StorageFailureBanner action="delete" failure={deletion.failure} />
      {isSharingUnavailable && (
        <Banner tone="caution" title="Sharing isn't available here. Nothing was sent." />
      )}
      <TileRow>
        <Button label="Delete" onPress={() => setIsConfirmingDelete(true)} />
        <Button
          label="Share Summary"
          tone="primary"
          onPress={async () =>
            setIsSharingUnavailable((await shareSummary(openShareSheet, pair)) === 'unavailable')
          }
        />
      </TileRow>
    </>
  );

  return (
    <Screen title="Saved Result" footer={isEdited ? editFooter : viewFooter}>
      <SizePanel measurement={measurement} />
      {pair.length === 2 && <SharedSizeNote left={pair[0]} right={pair[1]} />}
      <Block tone="page" isPadded>
        <AppText variant="caption">{`${METHOD_LABELS[measurement.method]}, ${formatTimestamp(measurement.createdAt)}`}</AppText>
        <Field label="Side">
          <ChoiceGroup label="Side" optionLabels={SIDE_LABELS} value={side} onChange={setSide} />
        </Field>
        <TextField
          label="Note"
          hint={`${noteLength} of ${MAX_NOTE_LENGTH} characters`}
          error={isNoteTooLong ? `Shorten the note to ${MAX_NOTE_LENGTH} characters.` : undefined}
          value={note}
          multiline
          style={styles.note}
          onChangeText={setNote}
        />
      </Block>
      <Section {...ESTIMATE_WARNING} />
      {isConfirmingDelete && (
        <ConfirmSheet
          title="Delete this result?"
          text="This can't be undone."
          confirmLabel="Delete"
          onConfirm={deleteMeasurement}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
      <DiscardSheet guard={guard} title="Discard your changes?" text="They haven't been saved." />
    </Screen>
  );
}

export function SavedResultScreen({ route }: ScreenProps<'SavedResult'>): ReactNode {
  const { measurements } = useHistory();
  const measurement = measurements.find(({ id }) => id === route.params.id);
  if (!measurement) return <RedirectHome />;
  return (
    <SavedResultDetail
      key={measurement.id}
      measurement={measurement}
      pair={findSessionPair(measurement, measurements)}
    />
  );
}

const styles = StyleSheet.create({ note: { minHeight: 108, textAlignVertical: 'top' } });
