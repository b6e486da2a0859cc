import * as fc from 'fast-check';
import { calibrateCard } from '../../../src/utils/cardCalibration';
import { createRectangle } from '../../../src/utils/geometry';
import { applyHomography } from '../../../src/utils/homography';
import { getCrossSection, measureDiameter } from '../../../src/utils/measureDiameter';
import {
  createNumberArbitrary,
  createPinholeCamera,
  getTangentPoints,
  poseArbitrary,
} from '../../support/pinholeCamera';

const FRAME = { width: 1200, height: 1600 };
const centerArbitrary = fc.record({
  x: createNumberArbitrary(22, 63),
  y: createNumberArbitrary(2, 52),
});
const diameterArbitrary = fc.integer({ min: 50, max: 400 }).map((tenths) => tenths / 10);
const calibrateCamera = (camera) => calibrateCard(camera.corners, camera.frame).calibration;

describe('calibrateCard', () => {
  test('recovers the lens position and tilt in any pose', () => {
    fc.assert(
      fc.property(poseArbitrary, (pose) => {
        const camera = createPinholeCamera(pose);
        const { cameraPositionMm, tiltDegrees } = calibrateCamera(camera);
        for (const axis of ['x', 'y', 'z']) {
          expect(cameraPositionMm[axis]).toBeCloseTo(camera.position[axis], 5);
        }
        expect(tiltDegrees).toBeCloseTo(pose.tiltDegrees, 5);
      }),
    );
  });

  const [a, b, c, d] = createRectangle({ width: 856, height: 540 }, { x: 172, y: 530 });
  test.each([
    ['concave', [a, b, { x: 400, y: 650 }, d], 'not-convex'],
    ['self-intersecting', [a, c, b, d], 'not-convex'],
    ['degenerate', [a, a, c, d], 'not-convex'],
    ['non-finite', [a, b, c, { x: NaN, y: 0 }], 'not-convex'],
    ['7.9% of the frame', createRectangle({ width: 490, height: 309 }), 'too-small'],
    ['small and square', createRectangle({ width: 100, height: 100 }), 'too-small'],
    ['of ratio 1.44', createRectangle({ width: 720, height: 500 }), 'wrong-ratio'],
    ['of ratio 1.71', createRectangle({ width: 855, height: 500 }), 'wrong-ratio'],
    ['sheared', [a, b, { ...c, x: c.x + 60 }, { ...d, x: d.x + 60 }], 'wrong-ratio'],
  ])('rejects a quad that is %s', (_description, corners, reason) => {
    expect(calibrateCard(corners, FRAME)).toEqual({ ok: false, reason });
  });
});

describe('measureDiameter', () => {
  test('measures a flat line exactly, for any first corner and winding', () => {
    fc.assert(
      fc.property(
        poseArbitrary,
        centerArbitrary,
        diameterArbitrary,
        fc.nat(3),
        fc.constantFrom(1, 3),
        (pose, { x, y }, diameterMm, offset, step) => {
          const camera = createPinholeCamera(pose);
          const corners = camera.corners.map(
            (_, index) => camera.corners[(offset + step * index) % 4],
          );
          const { calibration } = calibrateCard(corners, camera.frame);
          const line = [-0.5, 0.5].map((side) =>
            camera.projectPoint({ x: x + side * diameterMm, y }),
          );
          expect(measureDiameter(calibration, line, 'flat')).toEqual({ ok: true, diameterMm });
        },
      ),
    );
  });

  test('measures a cylinder exactly and locates the card points below its ends', () => {
    fc.assert(
      fc.property(poseArbitrary, centerArbitrary, diameterArbitrary, (pose, center, diameterMm) => {
        const camera = createPinholeCamera(pose);
        const calibration = calibrateCamera(camera);
        const tangentPoints = getTangentPoints(camera, center, diameterMm);
        const { position } = camera;
        const line = tangentPoints.map(({ x, z }) =>
          camera.projectPoint({
            x: position.x + ((x - position.x) * position.z) / (position.z - z),
            y: center.y,
          }),
        );
        const section = getCrossSection(calibration, line, 'cylinder');
        expect(section.diameterMm).toBeCloseTo(diameterMm, 5);
        section.footPointsMm.forEach((point, index) => {
          expect(point.x).toBeCloseTo(tangentPoints[index].x, 5);
        });
      }),
    );
  });

  const camera = createPinholeCamera({ distanceMm: 130 });
  const calibration = calibrateCamera(camera);

  test('accepts raised ends that appear past the edge they are above', () => {
    const line = getTangentPoints(camera, { x: 42.8, y: 1 }, 20).map(camera.projectPoint);
    expect(applyHomography(calibration.imageToCard, line[0]).y).toBeLessThan(0);
    expect(measureDiameter(calibration, line, 'cylinder')).toEqual({ ok: true, diameterMm: 20 });
    expect(measureDiameter(calibration, line, 'flat')).toEqual({ ok: false, reason: 'off-card' });
  });

  test('rejects raised ends that are not above the card', () => {
    const line = getTangentPoints(camera, { x: 42.8, y: -0.5 }, 20).map(camera.projectPoint);
    expect(measureDiameter(calibration, line, 'cylinder')).toEqual({
      ok: false,
      reason: 'off-card',
    });
  });

  test.each([0, 4.9, 40.1])('rejects a line of %s mm', (lengthMm) => {
    const line = [20, 20 + lengthMm].map((x) => camera.projectPoint({ x, y: 20 }));
    expect(measureDiameter(calibration, line, 'flat')).toEqual({
      ok: false,
      reason: 'out-of-range',
    });
  });
});
