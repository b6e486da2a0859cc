import { randomUUID } from 'expo-crypto';
import { impactAsync } from 'expo-haptics';
import { Share } from 'react-native';
import { asyncStorageStore } from '../db/asyncStorageStore';
import { deviceCamera } from './camera/deviceCamera';
import type { Dependencies } from './dependencies';
import { setScreenProtection } from './screenProtection';

export const deviceDependencies: Dependencies = {
  camera: deviceCamera,
  store: asyncStorageStore,
  createId: randomUUID,
  openShareSheet: (message) => Share.share({ message }),
  playHapticTick: () => impactAsync(),
  setScreenProtection,
};
