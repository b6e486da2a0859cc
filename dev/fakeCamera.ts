import type { Camera, CameraPermission } from '../src/services/camera/camera';
import { FakePreview } from './FakePreview';

export function createFakeCamera(): Camera {
  let permission: CameraPermission = 'undetermined';
  return {
    getPermission: async () => permission,
    requestPermission: async () => (permission = 'granted'),
    Preview: FakePreview,
  };
}
