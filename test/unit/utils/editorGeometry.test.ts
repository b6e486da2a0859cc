import * as fc from 'fast-check';
import { calibrateCard } from '../../../src/utils/cardCalibration';
import { createCardGuide } from '../../../src/utils/cardGuide';
import { createDefaultLine } from '../../../src/utils/cardScale';
import { getDistance, getMidpoint, orderClockwise } from '../../../src/utils/geometry';
import { findHandleIndex, getLoupeCenter, LOUPE_RADIUS } from '../../../src/utils/handleLayout';
import { measureDiameter } from '../../../src/utils/measureDiameter';
import { clampPoint } from '../../../src/utils/viewTransform';
import {
  createNumberArbitrary,
  createPinholeCamera,
  poseArbitrary,
} from '../../support/pinholeCamera';

test('the default line is centred on the tap and reads 10.0 mm as either shape', () => {
  const tapArbitrary = fc.record({
    x: createNumberArbitrary(12, 73),
    y: createNumberArbitrary(6, 48),
  });
  fc.assert(
    fc.property(
      poseArbitrary,
      tapArbitrary,
      fc.constantFrom('flat', 'cylinder'),
      (pose, tapMm, shape) => {
        const { corners, frame, projectPoint } = createPinholeCamera(pose);
        const { calibration } = calibrateCard(corners, frame);
        const line = createDefaultLine(calibration, projectPoint(tapMm), shape);
        expect(measureDiameter(calibration, line, shape)).toEqual({ ok: true, diameterMm: 10 });
        expect(getDistance(getMidpoint(line), projectPoint(tapMm))).toBeLessThan(3);
      },
    ),
  );
});

test.each([
  [1200, 1600],
  [1600, 900],
  [720, 1600],
])('the guide of a %i x %i frame is a valid card inside it', (width, height) => {
  const frame = { width, height };
  const guide = createCardGuide(frame);
  expect(calibrateCard(guide, frame).ok).toBe(true);
  expect(guide.map((corner) => clampPoint(corner, frame))).toEqual(guide);
  expect(orderClockwise([guide[2], guide[1], guide[0], guide[3]])).toEqual(guide);
});

test('the loupe is inside the viewport and clear of the finger', () => {
  const viewportArbitrary = fc.record({
    width: createNumberArbitrary(320, 520),
    height: createNumberArbitrary(220, 800),
  });
  const fractionArbitrary = createNumberArbitrary(-0.3, 1.3);
  fc.assert(
    fc.property(
      viewportArbitrary,
      fractionArbitrary,
      fractionArbitrary,
      (viewport, xFraction, yFraction) => {
        const finger = { x: viewport.width * xFraction, y: viewport.height * yFraction };
        const { x, y } = getLoupeCenter(finger, viewport);
        expect(getDistance({ x, y }, finger)).toBeGreaterThan(LOUPE_RADIUS + 39);
        expect(Math.min(x, y, viewport.width - x, viewport.height - y)).toBeGreaterThan(
          LOUPE_RADIUS - 1e-9,
        );
      },
    ),
    { numRuns: 2000 },
  );
});

test.each([2, 10, 35, 200])(
  'each of two handles %i points apart has a 44-point target',
  (spacing) => {
    const handles = [
      { x: 0, y: 0 },
      { x: spacing, y: 0 },
    ];
    const indices = Array.from({ length: 400 }, (_, step) =>
      findHandleIndex(handles, { x: step - 99.5, y: 0 }),
    );
    expect(indices.filter((index) => index === 0).length).toBeGreaterThanOrEqual(44);
    expect(indices.filter((index) => index === 1).length).toBeGreaterThanOrEqual(44);
    expect(indices[0]).toBe(-1);
  },
);
