import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDiameter } from '../../utils/formatting';
import { getSizeTable } from '../../utils/sizing';
import { AppText } from '../common/AppText';
import { SPACING, useTones } from '../theme';

function TableRow({ cells, isHeader }: { cells: string[]; isHeader?: boolean }): ReactNode {
  return (
    <View role="row" style={[styles.row, { borderColor: useTones().soft.background }]}>
      {cells.map((cell) => (
        <AppText
          key={cell}
          role={isHeader ? 'columnheader' : 'cell'}
          variant={isHeader ? 'label' : 'body'}
          style={styles.cell}
        >
          {cell}
        </AppText>
      ))}
    </View>
  );
}

export function SizeTable(): ReactNode {
  return (
    <View role="table" aria-label="Flange sizes">
      <TableRow isHeader cells={['Nipple width', 'Starting size']} />
      {getSizeTable().map(({ sizeMm, maxDiameterMm }) => (
        <TableRow key={sizeMm} cells={[`Up to ${formatDiameter(maxDiameterMm)}`, `${sizeMm} mm`]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderBottomWidth: SPACING.gutter,
  },
  cell: { flex: 1 },
});
