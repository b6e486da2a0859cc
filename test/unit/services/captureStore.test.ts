import { createCaptureStore } from '../../../src/services/captureStore';
import { measureDiameter } from '../../../src/utils/measureDiameter';
import { CIRCLE_CENTER, createTrackingSession, decodeSample } from '../../support/frames';

const BARE_CARD_POINT = { x: 380, y: 900 };
const BLANK_IMAGE = { width: 60, height: 80, data: new Uint8Array(60 * 80 * 4).fill(128) };

let circleImage;
beforeAll(async () => {
  circleImage = await decodeSample('circle');
});
afterEach(() => jest.useRealTimers());

async function openMarkDiameter(defaultShape = 'cylinder') {
  const store = createCaptureStore(defaultShape);
  const session = createTrackingSession(circleImage);
  await store.takePhoto(session);
  store.acceptCorners();
  const getReading = () => {
    const { calibration, marking } = store.getState();
    return [measureDiameter(calibration, marking.line, marking.shape).diameterMm, marking.shape];
  };
  return { store, session, getReading };
}

describe('frame lifetime', () => {
  test('Confirm releases the frame and yields the diameter once', async () => {
    const { store, session } = await openMarkDiameter();
    expect(store.confirmDiameter()).toBeNull();
    store.markTarget(CIRCLE_CENTER);
    expect([store.confirmDiameter(), store.confirmDiameter()]).toEqual([20, null]);
    expect(session.countLiveFrames()).toBe(0);
  });

  test('fifty retakes, each with a double tap on the shutter and on Retake, leave no frame', async () => {
    const store = createCaptureStore('flat');
    const session = createTrackingSession(BLANK_IMAGE);
    for (let count = 0; count < 50; count++) {
      await Promise.all([store.takePhoto(session), store.takePhoto(session)]);
      expect(session.countLiveFrames()).toBe(1);
      store.releaseFrame();
      store.releaseFrame();
    }
    expect([session.frames.length, session.countLiveFrames()]).toEqual([50, 0]);
  });

  test('a capture that resolves after a release is dropped, also when a newer one is shown', async () => {
    const store = createCaptureStore('flat');
    const session = createTrackingSession(BLANK_IMAGE);
    let resolveCapture;
    session.captureFrame.mockReturnValueOnce(new Promise((resolve) => (resolveCapture = resolve)));
    const staleCapture = store.takePhoto(session);
    store.releaseFrame();
    await store.takePhoto(session);
    resolveCapture(session.createFrame());
    await staleCapture;
    expect(store.getState().frame).toBe(session.frames[0]);
    expect(session.countLiveFrames()).toBe(1);
  });

  test('a failed capture rejects and allows another', async () => {
    const store = createCaptureStore('flat');
    const session = createTrackingSession(BLANK_IMAGE);
    session.captureFrame.mockRejectedValueOnce(new Error('capture failed'));
    await expect(store.takePhoto(session)).rejects.toThrow('capture failed');
    await store.takePhoto(session);
    expect(store.getState()).toMatchObject({ step: 'check-card', isDefaultRectangle: true });
  });

  test.each([
    [60_000, 1],
    [60_001, 0],
    [-5_000, 0],
  ])(
    'after %i ms in the background with timers suspended, %i frames remain',
    async (durationMs, expectedCount) => {
      const { store, session } = await openMarkDiameter();
      jest.useFakeTimers();
      store.setForeground(false);
      jest.setSystemTime(Date.now() + durationMs);
      // iOS reports "inactive" on the way back to "active".
      store.setForeground(false);
      store.setForeground(true);
      expect(session.countLiveFrames()).toBe(expectedCount);
      expect(jest.getTimerCount()).toBe(0);
    },
  );

  test('where timers run in the background, the frame is released without a return', async () => {
    const { store, session } = await openMarkDiameter();
    jest.useFakeTimers();
    store.setForeground(false);
    jest.advanceTimersByTime(60_001);
    expect(session.countLiveFrames()).toBe(0);
    expect(store.getState()).toMatchObject({ step: 'capture', isFrameExpired: true });
  });
});

describe('shape', () => {
  test.each([
    ['cylinder', 'flat'],
    ['flat', 'cylinder'],
  ])(
    'the default line reads 10.0 as %s and after a change to %s',
    async (defaultShape, otherShape) => {
      const { store, getReading } = await openMarkDiameter(defaultShape);
      store.markTarget(BARE_CARD_POINT);
      expect(getReading()).toEqual([10, defaultShape]);
      store.overrideShape(otherShape);
      expect(getReading()).toEqual([10, otherShape]);
    },
  );

  test('a default line dragged onto the circle becomes flat and reads 20.0', async () => {
    const { store, getReading } = await openMarkDiameter();
    store.markTarget(BARE_CARD_POINT);
    store.moveLineEnd(0, { x: 510, y: 800 });
    store.moveLineEnd(1, { x: 690, y: 800 });
    expect(getReading()).toEqual([20, 'flat']);
  });

  test("the user's shape survives a drag but not a new tap", async () => {
    const { store, getReading } = await openMarkDiameter('flat');
    store.markTarget(BARE_CARD_POINT);
    store.overrideShape('cylinder');
    store.moveLineEnd(0, { x: 300, y: 950 });
    expect(getReading()[1]).toBe('cylinder');
    store.markTarget(CIRCLE_CENTER);
    expect(getReading()).toEqual([20, 'flat']);
  });
});
