import Camera from 'lucide-react-native/icons/camera';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIDE_LABELS } from '../../utils/formatting';
import { SIDES } from '../../utils/measurement';
import { AppText } from '../common/AppText';
import { BrandHeader } from '../common/BrandHeader';
import { Button, TileRow } from '../common/Button';
import { Icon } from '../common/Icon';
import { Screen } from '../common/Screen';
import { Tile } from '../common/Tile';
import type { ScreenProps } from '../navigation';
import { SavedResultList } from '../results/SavedResultList';
import { SPACING } from '../theme';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const header = (
    <>
      <BrandHeader />
      <Tile tone="soft" style={styles.about} onPress={() => navigation.navigate('About')}>
        <AppText variant="label">About and Safety</AppText>
        <Icon icon={ChevronRight} />
      </Tile>
    </>
  );

  const footer = (
    <>
      <TileRow>
        <Button
          label="Practise"
          style={styles.half}
          onPress={() => navigation.navigate('Measure', { subject: 'practice' })}
        />
        <Button
          label="Enter Diameter"
          style={styles.half}
          onPress={() => navigation.navigate('EnterDiameter', { side: 'left' })}
        />
      </TileRow>
      <TileRow>
        {SIDES.map((side) => (
          <Tile
            key={side}
            tone="primary"
            aria-label={`Measure ${SIDE_LABELS[side]}`}
            style={[styles.half, styles.measureTile]}
            onPress={() => navigation.navigate('Measure', { subject: side })}
          >
            <Icon icon={Camera} size={30} />
            <AppText>
              {'Measure\n'}
              <AppText variant="value">{SIDE_LABELS[side]}</AppText>
            </AppText>
          </Tile>
        ))}
      </TileRow>
    </>
  );

  return (
    <Screen isScrollable={false} footer={footer}>
      <SavedResultList header={header} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, minWidth: '49.6%' },
  measureTile: { padding: SPACING.lg, paddingRight: 0, gap: SPACING.md },
  about: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
});
