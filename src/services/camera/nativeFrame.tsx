import { StyleSheet } from 'react-native';
import { NitroImage, type Image } from 'react-native-nitro-image';
import { getFocalLengthPx } from '../../utils/frame';
import { limitFrameSize, type CapturedFrame } from './camera';
import { convertToRgba } from './convertToRgba';

/** Android throws on drawing a recycled bitmap, and detaches views after React unmounts them. */
const VIEW_DETACH_DELAY_MS = 250;

/** Takes ownership of `source`, a photo taken at `zoom` times the main lens's focal length. */
export async function createNativeFrame(source: Image, zoom: number): Promise<CapturedFrame> {
  const ownedImages = [source];
  const disposeImages = (): void => ownedImages.splice(0).forEach((image) => image.dispose());
  try {
    const size = limitFrameSize(source);
    let resized = source;
    // At least one resize, because only that turns the pixels upright on iOS; at most 2x each,
    // because Android's bilinear filter aliases beyond that.
    do {
      const width = Math.max(size.width, Math.ceil(resized.width / 2));
      const height = Math.round((width * size.height) / size.width);
      // On Android, a same-size result can share its input's bitmap.
      const canShareBitmap = width === resized.width;
      resized = await resized.resizeAsync(width, height);
      if (!canShareBitmap) disposeImages();
      ownedImages.push(resized);
    } while (resized.width > size.width);

    const image = convertToRgba(await resized.toRawPixelDataAsync(false));
    return {
      image: { ...image, focalLengthPx: getFocalLengthPx(image) * zoom },
      Picture: () => (
        <NitroImage image={resized} resizeMode="stretch" style={StyleSheet.absoluteFill} />
      ),
      disposePicture: () => void setTimeout(disposeImages, VIEW_DETACH_DELAY_MS),
    };
  } catch (error) {
    disposeImages();
    throw error;
  }
}
