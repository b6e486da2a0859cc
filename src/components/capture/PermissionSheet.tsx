import { useState, type ReactNode } from 'react';
import type { CameraPermissionState } from '../../hooks/useCameraPermission';
import { useServices } from '../../hooks/useServices';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';

const BROWSER_STEPS = [
  "Open the site settings from the icon in your browser's address bar.",
  'Set Camera to Allow.',
  'Come back here and tap Retry.',
];

type PermissionSheetProps = CameraPermissionState & { onDismiss(): void };

export function PermissionSheet({
  permission,
  requestPermission,
  onDismiss,
}: PermissionSheetProps): ReactNode {
  const { camera } = useServices();
  const [showsBrowserSteps, setShowsBrowserSteps] = useState(false);

  const action =
    permission === 'denied' && !showsBrowserSteps
      ? {
          label: 'Open Settings',
          onPress: camera.openSettings ?? ((): void => setShowsBrowserSteps(true)),
        }
      : { label: showsBrowserSteps ? 'Retry' : 'Allow camera', onPress: requestPermission };

  return (
    <Sheet
      title="Dovelet needs the camera"
      text="It takes one photo to measure from. The photo is never saved and never leaves your phone."
      items={showsBrowserSteps ? BROWSER_STEPS : undefined}
      actions={<Button tone="primary" {...action} />}
      dismissLabel="Not now"
      onDismiss={onDismiss}
    />
  );
}
