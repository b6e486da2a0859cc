import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ABOVE_TABLE_TEXT, formatDiameter, formatRange, SIDE_LABELS } from '../../utils/formatting';
import type { Measurement } from '../../utils/measurement';
import { getTableCoverage, type TableCoverage } from '../../utils/sizing';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Block } from '../common/Block';
import { TileRow } from '../common/Button';
import { SPACING } from '../theme';
import { Numeral } from './Numeral';

const COVERAGE_NOTES: Partial<Record<TableCoverage, { title: string; detail: string }>> = {
  'below-table': {
    title: 'Smaller sizes exist',
    detail:
      'There are flange sizes below this table. A lactation consultant can help you choose one.',
  },
  'between-sizes': {
    title: "This falls between the table's sizes",
    detail:
      'Check that the measurement left out the areola, or ask a lactation consultant for a fitting.',
  },
};

function Fact({
  label,
  value,
  testID,
}: {
  label: string;
  value: string;
  testID: string;
}): ReactNode {
  return (
    <View>
      <AppText variant="caption">{label}</AppText>
      <AppText variant="title" testID={testID}>
        {value}
      </AppText>
    </View>
  );
}

export function SizePanel({ measurement }: { measurement: Measurement }): ReactNode {
  const { side, diameterMm, startingSizeMm } = measurement;
  const coverage = getTableCoverage(diameterMm);
  const isInTable = coverage !== 'above-table';
  const note = COVERAGE_NOTES[coverage];
  return (
    <View style={styles.panel}>
      <TileRow>
        <Block tone="primary" style={styles.size}>
          <AppText variant="label" headingLevel={2}>
            {SIDE_LABELS[side]}
          </AppText>
          {isInTable ? (
            <>
              <Numeral millimetres={startingSizeMm} testID="starting-size" />
              <AppText variant="caption">Starting size</AppText>
            </>
          ) : (
            <AppText variant="title">{ABOVE_TABLE_TEXT}</AppText>
          )}
        </Block>
        <Block tone="soft" isPadded style={styles.facts}>
          <Fact label="Diameter" value={formatDiameter(diameterMm)} testID="diameter" />
          {isInTable && (
            <Fact label="Range" value={`${formatRange(measurement)} mm`} testID="range" />
          )}
        </Block>
      </TileRow>
      {note && <Banner tone="caution" {...note} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.gutter, marginBottom: SPACING.gutter },
  size: {
    flexGrow: 1,
    minWidth: '57%',
    maxWidth: '100%',
    padding: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  facts: {
    flexGrow: 1,
    minWidth: '42%',
    justifyContent: 'space-between',
    paddingRight: SPACING.xs,
  },
});
