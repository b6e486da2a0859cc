import { Linking } from 'react-native';
import { VisionCamera, type PermissionStatus } from 'react-native-vision-camera';
import type { Camera, CameraPermission } from './camera';
import { PhonePreview } from './PhonePreview';

const PERMISSIONS: Record<PermissionStatus, CameraPermission> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

async function getPermission(): Promise<CameraPermission> {
  return PERMISSIONS[VisionCamera.cameraPermissionStatus];
}

export const deviceCamera: Camera = {
  getPermission,
  requestPermission: () => VisionCamera.requestCameraPermission().then(getPermission),
  openSettings: () => Linking.openSettings(),
  Preview: PhonePreview,
};
