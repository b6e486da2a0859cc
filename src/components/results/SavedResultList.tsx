import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useHistory } from '../../hooks/useServices';
import type { Measurement } from '../../utils/measurement';
import { Section } from '../common/Section';
import { SavedResultRow } from './SavedResultRow';

const EMPTY_STATE_TEXT = 'No sizes yet. Measure a side or enter a diameter.';

function renderRow({ item }: { item: Measurement }): ReactElement {
  return <SavedResultRow measurement={item} />;
}

export function SavedResultList({ header }: { header: ReactNode }): ReactNode {
  const { measurements } = useHistory();
  return (
    <FlatList
      data={measurements}
      initialNumToRender={6}
      windowSize={3}
      renderItem={renderRow}
      ListHeaderComponent={
        <>
          {header}
          <Section title="Saved sizes" text={measurements.length ? undefined : EMPTY_STATE_TEXT} />
        </>
      }
    />
  );
}
