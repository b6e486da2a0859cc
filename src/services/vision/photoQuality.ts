import { CARD_SIZE_MM, type CardCalibration } from '../../utils/cardCalibration';
import type { RgbaImage } from '../../utils/frame';
import { createRectangle, getDistance, interpolatePoint, type Line } from '../../utils/geometry';
import { applyHomography } from '../../utils/homography';
import { getMedian, getPercentile } from '../../utils/statistics';
import { sampleRgb } from './sampling';

export type RetakeReason = 'too-dark' | 'too-blurred' | 'too-tilted';

export type PhotoQuality = {
  /** Level, 0 to 255, of the brightest parts of the card and its surroundings. */
  brightness: number;
  /** Contrast divided by peak slope across the card's edges: 2.5 sigma for a Gaussian blur. */
  edgeWidthMm: number;
};

// docs/accuracy.md tabulates the measurement error on both sides of these limits.
const MIN_BRIGHTNESS = 50;
const MAX_EDGE_WIDTH_MM = 1.5;
const MAX_TILT_DEGREES = 25;

/** Includes the skin beside the card, so that a black card in good light is not a dark photo. */
const SURROUNDINGS_MM = 15;
const BRIGHTNESS_GRID_SIZE = 32;
const BRIGHTNESS_PERCENTILE = 0.97;

const PROFILES_PER_EDGE = 10;
const PROFILE_HALF_LENGTH_MM = 2.4;
const PROFILE_STEP_MM = 0.2;
/** Parallel profiles at these distances along the edge are averaged, to suppress noise. */
const PROFILE_OFFSETS_MM = [-1.2, -0.6, 0, 0.6, 1.2];

/** Returns `count` RGB triples, evenly spaced along a line in card millimetres. */
type LineSampler = (lineMm: Line, count: number) => Float32Array;

function measureBrightness(sampleLine: LineSampler): number {
  const levels = new Float32Array(3 * BRIGHTNESS_GRID_SIZE ** 2);
  for (let row = 0; row < BRIGHTNESS_GRID_SIZE; row++) {
    const y =
      ((CARD_SIZE_MM.height + 2 * SURROUNDINGS_MM) * row) / (BRIGHTNESS_GRID_SIZE - 1) -
      SURROUNDINGS_MM;
    const line: Line = [
      { x: -SURROUNDINGS_MM, y },
      { x: CARD_SIZE_MM.width + SURROUNDINGS_MM, y },
    ];
    const samples = sampleLine(line, BRIGHTNESS_GRID_SIZE);
    levels.set(samples, row * samples.length);
    samples.fill(0);
  }
  const brightness = getPercentile(levels, BRIGHTNESS_PERCENTILE);
  // The grid is a reduced copy of the photo.
  levels.fill(0);
  return brightness;
}

function measureEdgeProfile(
  sampleLine: LineSampler,
  [start, end]: Line,
  fraction: number,
): { contrast: number; widthMm: number } {
  const lengthMm = getDistance(start, end);
  const normalX = ((start.y - end.y) / lengthMm) * PROFILE_HALF_LENGTH_MM;
  const normalY = ((end.x - start.x) / lengthMm) * PROFILE_HALF_LENGTH_MM;
  const stepCount = Math.round((2 * PROFILE_HALF_LENGTH_MM) / PROFILE_STEP_MM);
  const profile = PROFILE_OFFSETS_MM.map((offsetMm) => {
    const { x, y } = interpolatePoint(start, end, fraction + offsetMm / lengthMm);
    return sampleLine(
      [
        { x: x - normalX, y: y - normalY },
        { x: x + normalX, y: y + normalY },
      ],
      stepCount + 1,
    );
  }).reduce((sum, samples) => sum.map((value, index) => value + samples[index]));

  const getColorDistance = (a: number, b: number): number =>
    Math.hypot(
      profile[3 * a] - profile[3 * b],
      profile[3 * a + 1] - profile[3 * b + 1],
      profile[3 * a + 2] - profile[3 * b + 2],
    );
  const contrast = getColorDistance(0, stepCount);
  const peakStep = Math.max(
    1,
    ...Array.from({ length: stepCount }, (_, index) => getColorDistance(index, index + 1)),
  );
  return { contrast, widthMm: (PROFILE_STEP_MM * contrast) / peakStep };
}

/** Takes the wider of the long and the short edges, because motion blurs one direction only. */
function measureEdgeWidthMm(sampleLine: LineSampler): number {
  const corners = createRectangle(CARD_SIZE_MM);
  const measureEdge = (edgeIndex: number): ReturnType<typeof measureEdgeProfile>[] =>
    Array.from({ length: PROFILES_PER_EDGE }, (_, index) =>
      measureEdgeProfile(
        sampleLine,
        [corners[edgeIndex], corners[(edgeIndex + 1) % 4]],
        (index + 1) / (PROFILES_PER_EDGE + 1),
      ),
    );
  const widthsMm = [0, 1].map((edgeIndex) => {
    // The half with less contrast includes the parts that a thumb or the breast hides.
    const profiles = [edgeIndex, edgeIndex + 2]
      .flatMap(measureEdge)
      .sort((a, b) => b.contrast - a.contrast);
    return getMedian(profiles.slice(0, PROFILES_PER_EDGE).map(({ widthMm }) => widthMm));
  });
  return Math.max(...widthsMm);
}

export function measurePhotoQuality(
  image: RgbaImage,
  { cardToImage }: CardCalibration,
): PhotoQuality {
  const sampleLine: LineSampler = ([start, end], count) => {
    const samples = new Float32Array(3 * count);
    for (let index = 0; index < count; index++) {
      const { x, y } = applyHomography(
        cardToImage,
        interpolatePoint(start, end, index / (count - 1)),
      );
      sampleRgb(image, x, y, samples, 3 * index);
    }
    return samples;
  };
  return { brightness: measureBrightness(sampleLine), edgeWidthMm: measureEdgeWidthMm(sampleLine) };
}

export function findRetakeReason(
  image: RgbaImage,
  calibration: CardCalibration,
): RetakeReason | null {
  const { brightness, edgeWidthMm } = measurePhotoQuality(image, calibration);
  if (brightness < MIN_BRIGHTNESS) return 'too-dark';
  if (calibration.tiltDegrees > MAX_TILT_DEGREES) return 'too-tilted';
  return edgeWidthMm > MAX_EDGE_WIDTH_MM ? 'too-blurred' : null;
}
