import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_CORNER_RADIUS_MM, CARD_SIZE_MM } from '../../utils/cardCalibration';
import { createCardGuide } from '../../utils/cardGuide';
import type { Size } from '../../utils/geometry';
import { convertFrameToView, fitRegion, getFrameRegion } from '../../utils/viewTransform';
import { OVERLAY_COLORS } from '../theme';

export function CardGuide({
  previewSize,
  viewport,
}: {
  previewSize: Size;
  viewport: Size;
}): ReactNode {
  const transform = fitRegion(getFrameRegion(previewSize), viewport);
  const [topLeft, , bottomRight] = createCardGuide(previewSize).map((corner) =>
    convertFrameToView(corner, transform),
  );
  const width = bottomRight.x - topLeft.x;
  const box = {
    left: topLeft.x,
    top: topLeft.y,
    width,
    height: bottomRight.y - topLeft.y,
    borderRadius: (width * CARD_CORNER_RADIUS_MM) / CARD_SIZE_MM.width,
  };
  return <View testID="card-guide" style={[styles.guide, box]} />;
}

const styles = StyleSheet.create({
  guide: {
    position: 'absolute',
    pointerEvents: 'none',
    borderWidth: 3,
    borderColor: OVERLAY_COLORS.selected,
    outlineWidth: 1.5,
    outlineStyle: 'solid',
    outlineColor: OVERLAY_COLORS.casing,
  },
});
