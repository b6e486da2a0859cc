import { useCallback, useEffect, useState } from 'react';
import type { CameraPermission } from '../services/camera/camera';
import { useServices } from './useServices';

export type CameraPermissionState = {
  /** Null until the first check resolves. */
  permission: CameraPermission | null;
  checkPermission(): void;
  requestPermission(): void;
};

export function useCameraPermission(isForeground: boolean): CameraPermissionState {
  const { camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  const checkPermission = useCallback(() => {
    camera.getPermission().then(setPermission, () => setPermission('undetermined'));
  }, [camera]);

  useEffect(() => {
    if (isForeground) checkPermission();
  }, [isForeground, checkPermission]);

  return {
    permission,
    checkPermission,
    requestPermission: () => void camera.requestPermission().then(setPermission, checkPermission),
  };
}
