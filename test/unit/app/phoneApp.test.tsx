// Renders the phone build of the app, for behaviour that a browser cannot show.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { AppState, BackHandler, Linking, Share } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import { App } from '../../../src/components/App';
import { deviceDependencies } from '../../../src/services/deviceDependencies';
import { createTrackingSession, decodeSample } from '../../support/frames';
import { createMeasurement } from '../../support/measurements';
import { createMemoryStore } from '../../support/memoryStore';

let image;
beforeAll(async () => {
  image = await decodeSample('circle');
});

function captureListeners(emitter) {
  const listeners = new Set();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (value?) => [...listeners].forEach((listener) => listener(value));
}

const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

const layOutStage = () =>
  fireEvent(screen.getByTestId('stage'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 520 } },
  });

async function renderApp(overrides = {}) {
  const session = createTrackingSession(image);
  const Preview = jest.fn(function TestPreview({ onReady }) {
    useEffect(() => onReady(session), [onReady]);
    return null;
  });
  const dependencies = {
    ...deviceDependencies,
    camera: { getPermission: jest.fn(async () => 'granted'), Preview },
    store: createMemoryStore({
      'dovelet.settings': '{"version":1,"ageConfirmed":true}',
      'dovelet.measurements': JSON.stringify({ version: 1, records: [createMeasurement(0)] }),
    }),
    playHapticTick: jest.fn(),
    setScreenProtection: jest.fn(),
    ...overrides,
  };
  AppState.currentState = 'active';
  const emitAppState = captureListeners(AppState);
  const emitHardwareBack = captureListeners(BackHandler);
  render(<App dependencies={dependencies} />);
  await screen.findByText('Saved sizes', {}, { timeout: 30_000 });
  return { ...dependencies, session, emitAppState, emitHardwareBack };
}

async function openCapture() {
  const app = await renderApp();
  await pressButton('Measure Left');
  layOutStage();
  return app;
}

async function openCheckCard() {
  const app = await openCapture();
  await pressButton('Take photo');
  expect(screen.getByText('Check Card')).toBeOnTheScreen();
  layOutStage();
  return app;
}

test('acceptance check 2: Open Settings opens the device settings for the app', async () => {
  VisionCamera.cameraPermissionStatus = 'denied';
  await renderApp({ camera: deviceDependencies.camera });
  await pressButton('Measure Left');
  await pressButton('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('acceptance check 10: the system share sheet receives text only', async () => {
  jest.spyOn(Share, 'share').mockReturnValue(new Promise(() => {}));
  await renderApp();
  await pressButton(/17.0 mm/);
  await pressButton('Share Summary');
  expect(Share.share).toHaveBeenCalledWith({
    message:
      'Flange size summary — Left: 17.0 mm measured, try 19 mm (range 19–21). Estimate only; not medical advice.',
  });
});

test('hardware back keeps the frame from Mark Diameter and releases it from Check Card', async () => {
  const { session, emitHardwareBack, setScreenProtection } = await openCheckCard();
  await pressButton('Next');
  layOutStage();
  await act(async () => emitHardwareBack());
  expect(screen.getByText('Check Card')).toBeOnTheScreen();
  expect(session.countLiveFrames()).toBe(1);
  expect(setScreenProtection.mock.calls).toEqual([[true]]);
  await act(async () => emitHardwareBack());
  expect(session.countLiveFrames()).toBe(0);
  expect(setScreenProtection.mock.calls).toEqual([[true], [false]]);
});

test('a swipe back releases the frame', async () => {
  const { session } = await openCheckCard();
  await act(async () =>
    fireEvent(screen.getByText('Check Card'), 'dismissed', { nativeEvent: { dismissCount: 1 } }),
  );
  expect(session.countLiveFrames()).toBe(0);
});

test('a capture that resolves after the user has left is released', async () => {
  const { session } = await openCapture();
  let resolveCapture;
  session.captureFrame.mockReturnValue(new Promise((resolve) => (resolveCapture = resolve)));
  await pressButton('Take photo');
  await pressButton('Back');
  await act(async () => resolveCapture(session.createFrame()));
  expect([session.frames.length, session.countLiveFrames()]).toEqual([1, 0]);
});

test('an inactive app is covered, and an expired frame is released before the cover lifts', async () => {
  const { session, emitAppState } = await openCheckCard();
  await act(async () => emitAppState('inactive'));
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 61_000);
  await act(async () => {
    emitAppState('active');
    clock.mockRestore();
    expect(session.countLiveFrames()).toBe(0);
    expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
  });
  expect(screen.queryByTestId('privacy-cover')).toBeNull();
  expect(screen.getByText('Your photo was cleared')).toBeOnTheScreen();
});

test('permission is checked again on foreground in the middle of the flow', async () => {
  const { session, camera, emitAppState } = await openCheckCard();
  await pressButton('Next');
  layOutStage();
  await act(async () => emitAppState('background'));
  camera.getPermission.mockResolvedValue('denied');
  await act(async () => emitAppState('active'));
  expect(screen.getByText('Open Settings')).toBeOnTheScreen();
  await pressButton('Not now');
  expect(session.countLiveFrames()).toBe(0);
});

test('a failed capture shows a message, and Retry restarts the camera with the torch still on', async () => {
  const { session, camera, playHapticTick } = await openCapture();
  fireEvent.press(screen.getByRole('switch', { name: 'Torch' }));
  session.captureFrame.mockRejectedValueOnce(new Error('capture failed'));
  await pressButton('Take photo');
  expect(playHapticTick).toHaveBeenCalledTimes(1);
  expect(screen.getByText("Couldn't take the photo")).toBeOnTheScreen();
  camera.Preview.mockClear();
  await pressButton('Retry');
  layOutStage();
  expect(camera.Preview.mock.lastCall[0].isTorchOn).toBe(true);
  await pressButton('Take photo');
  expect(screen.getByText('Check Card')).toBeOnTheScreen();
});
