import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SPACING, useTones } from '../theme';
import { AppText } from './AppText';
import { Block } from './Block';
import { DOVE_PATHS } from './doveShapes';

export function BrandHeader(): ReactNode {
  const { page, primary, strong } = useTones();
  return (
    <Block tone="page" isPadded style={styles.header}>
      <View style={styles.name}>
        <Svg aria-hidden width={48} height={48} viewBox="0 0 100 100">
          <Path d={DOVE_PATHS.wing} fill={strong.background} />
          <Path d={DOVE_PATHS.body} fill={primary.background} />
          <Path d={DOVE_PATHS.eye} fill={page.background} />
        </Svg>
        <AppText variant="display" headingLevel={1}>
          Dovelet
        </AppText>
      </View>
      <AppText>A flange size to start with, from one photo that is never saved or sent.</AppText>
    </Block>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
});
