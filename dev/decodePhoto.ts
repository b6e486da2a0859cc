import { Images } from 'react-native-nitro-image';
import type { CapturedFrame } from '../src/services/camera/camera';
import { createNativeFrame } from '../src/services/camera/nativeFrame';

export async function decodePhoto(buffer: ArrayBuffer): Promise<CapturedFrame> {
  // Both native decoders read the size from the encoded data and ignore these two fields.
  const encoded = { buffer, width: 0, height: 0, imageFormat: 'jpg' } as const;
  return createNativeFrame(await Images.loadFromEncodedImageDataAsync(encoded), 1);
}
