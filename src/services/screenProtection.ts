import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** Keeps the window out of screenshots, recordings and the app switcher while `isEnabled`. */
export async function setScreenProtection(isEnabled: boolean): Promise<void> {
  // The app-switcher calls exist on iOS only; on Android, FLAG_SECURE covers the switcher too.
  const isIos = Platform.OS === 'ios';
  await Promise.all(
    isEnabled
      ? [
          ScreenCapture.preventScreenCaptureAsync(),
          isIos && ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
        ]
      : [
          ScreenCapture.allowScreenCaptureAsync(),
          isIos && ScreenCapture.disableAppSwitcherProtectionAsync(),
        ],
  );
}
