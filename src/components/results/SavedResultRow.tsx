import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDiameter, formatTimestamp, SIDE_LABELS } from '../../utils/formatting';
import type { Measurement } from '../../utils/measurement';
import { getTableCoverage } from '../../utils/sizing';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Tile } from '../common/Tile';
import type { ScreenProps } from '../navigation';
import { SPACING, useTones } from '../theme';

function RowContent({ measurement }: { measurement: Measurement }): ReactNode {
  const navigation = useNavigation<ScreenProps<'Home'>['navigation']>();
  const { id, side, diameterMm, startingSizeMm, createdAt, note } = measurement;
  const borderColor = useTones().soft.background;
  return (
    <Tile
      tone="page"
      testID="saved-result"
      style={[styles.row, { borderColor }]}
      onPress={() => navigation.navigate('SavedResult', { id })}
    >
      <View style={styles.content}>
        <View style={styles.size}>
          {getTableCoverage(diameterMm) === 'above-table' ? (
            <AppText variant="label">{'Above\ntable'}</AppText>
          ) : (
            <AppText variant="display">
              {startingSizeMm}
              <AppText variant="caption"> mm</AppText>
            </AppText>
          )}
        </View>
        <View style={styles.description}>
          <AppText variant="label">{`${SIDE_LABELS[side]}, ${formatDiameter(diameterMm)} wide`}</AppText>
          <AppText variant="caption">{formatTimestamp(createdAt)}</AppText>
          {note !== '' && <AppText variant="caption">{note}</AppText>}
        </View>
      </View>
      <Icon icon={ChevronRight} />
    </Tile>
  );
}

export const SavedResultRow = memo(RowContent);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
    borderTopWidth: SPACING.gutter,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  size: { minWidth: 76 },
  description: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
