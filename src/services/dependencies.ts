import type { KeyValueStore } from '../db/keyValueStore';
import type { Camera } from './camera/camera';

/** Everything that touches the device. An entry point passes it to `App`. */
export type Dependencies = {
  camera: Camera;
  store: KeyValueStore;
  createId(): string;
  openShareSheet(message: string): Promise<unknown>;
  playHapticTick(): Promise<void>;
  setScreenProtection(isEnabled: boolean): Promise<void>;
};
