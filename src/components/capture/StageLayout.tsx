import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { Size } from '../../utils/geometry';
import { Block } from '../common/Block';
import { SPACING } from '../theme';

const MIN_STAGE_HEIGHT = 220;

type StageLayoutProps = { renderStage(size: Size): ReactNode; children: ReactNode };

/** The preview or photo takes the free height; the controls below scroll when text is large. */
export function StageLayout({ renderStage, children }: StageLayoutProps): ReactNode {
  const [size, handleLayout] = useLayoutSize();
  return (
    <>
      <Block tone="stage" testID="stage" style={styles.stage} onLayout={handleLayout}>
        {size && renderStage(size)}
      </Block>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        style={styles.controls}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: MIN_STAGE_HEIGHT, overflow: 'hidden' },
  controls: { flexGrow: 0 },
  content: { gap: SPACING.gutter },
});
