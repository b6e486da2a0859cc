import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { setScreenProtection } from '../../../src/services/screenProtection';

jest.mock('expo-screen-capture');

test.each([
  ['ios', [[1]]],
  ['android', []],
])('on %s, protection is enabled and then disabled', async (platform, expectedSwitcherCalls) => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  await setScreenProtection(true);
  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
  expect(ScreenCapture.enableAppSwitcherProtectionAsync.mock.calls).toEqual(expectedSwitcherCalls);
  expect(ScreenCapture.allowScreenCaptureAsync).not.toHaveBeenCalled();
  await setScreenProtection(false);
  expect(ScreenCapture.allowScreenCaptureAsync).toHaveBeenCalledTimes(1);
  expect(ScreenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(
    expectedSwitcherCalls.length,
  );
});
