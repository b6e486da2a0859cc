import { act, render, screen } from '@testing-library/react-native';
import { useCameraDevice, usePhotoOutput, VisionCamera } from 'react-native-vision-camera';
import { destroyFrame } from '../../../src/services/camera/camera';
import { convertToRgba } from '../../../src/services/camera/convertToRgba';
import { deviceCamera } from '../../../src/services/camera/deviceCamera';
import { calibrateCard } from '../../../src/utils/cardCalibration';
import { createCardGuide } from '../../../src/utils/cardGuide';
import { createImageFactory, QUADRANT_COLORS, restrictMembers } from '../../support/nativeImage';

const PIXEL_FORMATS = [
  'ARGB',
  'BGRA',
  'ABGR',
  'RGBA',
  'XRGB',
  'BGRX',
  'XBGR',
  'RGBX',
  'RGB',
  'BGR',
];
const ORIENTATIONS = ['up', 'right', 'down', 'left'];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderPreview({
  pixelFormat = 'BGRA',
  orientation = 'up',
  size = [30, 40],
  device = { hasTorch: true },
  ...controllerFields
} = {}) {
  const images = createImageFactory(pixelFormat);
  const disposePhoto = jest.fn();
  const toImageAsync = async () => images.createImage(...size, ORIENTATIONS.indexOf(orientation));
  const capturePhoto = jest.fn(async () =>
    restrictMembers({ toImageAsync, dispose: disposePhoto }),
  );
  const controller = {
    zoom: 1,
    minZoom: 1,
    maxZoom: 8,
    setZoom: jest.fn(async (zoom) => (controller.zoom = zoom)),
    ...controllerFields,
  };
  const callbacks = { onReady: jest.fn(), onFailure: jest.fn() };
  useCameraDevice.mockReturnValue(device);
  usePhotoOutput.mockReturnValue({ capturePhoto });
  render(<deviceCamera.Preview isTorchOn {...callbacks} />, {
    createNodeMock: () => ({ controller }),
  });

  const startSession = async () => {
    await act(async () => screen.root.props.onStarted());
    return callbacks.onReady.mock.lastCall[0];
  };
  const captureFrame = async () => (await startSession()).captureFrame();
  return {
    ...callbacks,
    images,
    controller,
    capturePhoto,
    disposePhoto,
    startSession,
    captureFrame,
  };
}

function readCornerColors({ data, width, height }) {
  return [0, width - 1, width * height - 1, width * (height - 1)].map((index) => [
    ...data.subarray(4 * index, 4 * index + 3),
  ]);
}

describe.each(ORIENTATIONS)('orientation %s', (orientation) => {
  test.each(PIXEL_FORMATS)(
    '%s becomes upright RGBA, and releasing it leaves no copy',
    async (pixelFormat) => {
      const { captureFrame, images, disposePhoto } = renderPreview({ pixelFormat, orientation });
      const frame = await captureFrame();
      expect(frame.image).toMatchObject({ width: 30, height: 40 });
      expect(readCornerColors(frame.image)).toEqual(QUADRANT_COLORS);
      expect(disposePhoto).toHaveBeenCalledTimes(1);

      destroyFrame(frame);
      expect(new Uint8Array(images.buffers[0]).some(Boolean)).toBe(false);
      // The view can still be attached at this point.
      expect(frame.Picture().props.image.bitmap.isRecycled).toBe(false);
      jest.runAllTimers();
      expect(images.countLiveBitmaps()).toBe(0);
    },
  );
});

test.each([
  [1440, 1920],
  [3024, 4032],
  [6048, 8064],
])('a %i x %i photo is reduced in steps of at most 2x', async (...size) => {
  const { captureFrame, images } = renderPreview({ size });
  const { width, height } = (await captureFrame()).image;
  expect([width, height]).toEqual([1200, 1600]);
  expect(Math.max(...images.resizeRatios)).toBeLessThanOrEqual(2);
  expect(images.countLiveBitmaps()).toBe(1);
});

test('an unknown pixel format fails and frees everything', async () => {
  const { captureFrame, images, disposePhoto } = renderPreview({ pixelFormat: 'unknown' });
  await expect(captureFrame()).rejects.toThrow('format unknown');
  expect([images.countLiveBitmaps(), disposePhoto.mock.calls.length]).toEqual([0, 1]);
  expect(new Uint8Array(images.buffers[0]).some(Boolean)).toBe(false);
});

test('a buffer with padded rows is rejected', () => {
  expect(() =>
    convertToRgba({ buffer: new ArrayBuffer(32), width: 3, height: 2, pixelFormat: 'RGBA' }),
  ).toThrow('32 bytes');
});

test.each([
  ['the requested zoom', {}, 1.5],
  ['a lower maximum zoom', { maxZoom: 1.2 }, 1.2],
  ['a refused zoom', { setZoom: () => Promise.reject(new Error('refused')) }, 1],
])('focalLengthPx follows %s', async (_description, controllerFields, expectedZoom) => {
  const { image } = await renderPreview(controllerFields).captureFrame();
  expect(image.focalLengthPx).toBeCloseTo((26 / 43.27) * 50 * expectedZoom);
});

test('a card that fills the guide is valid and over 21 cm from the lens', async () => {
  const { image } = await renderPreview().captureFrame();
  expect(
    calibrateCard(createCardGuide(image), image).calibration.cameraPositionMm.z,
  ).toBeGreaterThan(210);
});

test('the capture asks for no flash and no shutter sound', async () => {
  const { captureFrame, capturePhoto } = renderPreview();
  await captureFrame();
  expect(capturePhoto).toHaveBeenCalledWith({ flashMode: 'off', enableShutterSound: false }, {});
});

test.each([
  [true, 'on'],
  [false, undefined],
])('with hasTorch %s, zoom and torch wait for the session', async (hasTorch, expectedMode) => {
  const { startSession, controller } = renderPreview({ device: { hasTorch } });
  expect(screen.root.props.torchMode).toBeUndefined();
  expect(controller.setZoom).not.toHaveBeenCalled();
  expect((await startSession()).hasTorch).toBe(hasTorch);
  expect(screen.root.props.torchMode).toBe(expectedMode);
});

test('a missing camera is reported', () => {
  const { onFailure } = renderPreview({ device: null });
  act(() => jest.runAllTimers());
  expect(onFailure).toHaveBeenCalledWith('missing');
});

test.each([
  ['onInterruptionStarted', 'busy'],
  ['onError', 'start-failed'],
])('%s is reported as %s', (eventName, expected) => {
  const { onFailure } = renderPreview();
  screen.root.props[eventName]();
  expect(onFailure).toHaveBeenCalledWith(expected);
});

test.each([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('a request that ends as %s is %s', async (status, expected) => {
  VisionCamera.requestCameraPermission.mockImplementation(
    async () => (VisionCamera.cameraPermissionStatus = status),
  );
  expect(await deviceCamera.requestPermission()).toBe(expected);
});
