import { findRetakeReason, measurePhotoQuality } from '../../../src/services/vision/photoQuality';
import { calibrateCard } from '../../../src/utils/cardCalibration';
import { decodeSample } from '../../support/frames';
import { createPinholeCamera } from '../../support/pinholeCamera';

// The pose of the card in the circle sample: 9 pixels per millimetre.
const { corners, frame } = createPinholeCamera({ distanceMm: 1200 / 9, rollDegrees: -4 });
const { calibration } = calibrateCard(corners, frame);
const HORIZONTAL_MOTION = { width: 27, height: 3, kernel: Array(81).fill(1) };

test.each([
  ['sharp', null, (pipeline) => pipeline],
  ['dim', null, (pipeline) => pipeline.linear(0.35)],
  ['dark', 'too-dark', (pipeline) => pipeline.linear(0.08)],
  ['slightly soft', null, (pipeline) => pipeline.blur(2)],
  ['defocused', 'too-blurred', (pipeline) => pipeline.blur(9)],
  ['motion-blurred', 'too-blurred', (pipeline) => pipeline.convolve(HORIZONTAL_MOTION)],
])('a %s photo has retake reason %s', async (_description, expected, transform) => {
  expect(findRetakeReason(await decodeSample('circle', transform), calibration)).toBe(expected);
});

test.each([
  [25, null],
  [25.1, 'too-tilted'],
])('a tilt of %s degrees has retake reason %s', async (tiltDegrees, expected) => {
  expect(findRetakeReason(await decodeSample('circle'), { ...calibration, tiltDegrees })).toBe(
    expected,
  );
});

test('the edge width of a 3 mm motion blur is 3 mm', async () => {
  const image = await decodeSample('circle', (pipeline) => pipeline.convolve(HORIZONTAL_MOTION));
  expect(measurePhotoQuality(image, calibration).edgeWidthMm).toBeCloseTo(3, 0);
});
