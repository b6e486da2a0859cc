import { CARD_SIZE_MM, MIN_CARD_AREA_FRACTION } from './cardCalibration';
import { createRectangle, type Quad, type Size } from './geometry';

/** At the phone adapter's zoom, a card covers this much of the frame from 22 cm. */
const GUIDE_AREA_FRACTION = 2 * MIN_CARD_AREA_FRACTION;

/** The card-shaped rectangle that Capture shows as a guide and Check Card uses as its default. */
export function createCardGuide(frame: Size): Quad {
  const areaPx = GUIDE_AREA_FRACTION * frame.width * frame.height;
  const width = Math.sqrt((areaPx * CARD_SIZE_MM.width) / CARD_SIZE_MM.height);
  const height = areaPx / width;
  return createRectangle(
    { width, height },
    { x: (frame.width - width) / 2, y: (frame.height - height) / 2 },
  );
}
