import { resolve } from 'node:path';
import { decodeFrame } from '../../benchmark/accuracy/manifest';

export const CIRCLE_CENTER = { x: 600, y: 800 };

export const decodeSample = (name, transform?) =>
  decodeFrame(resolve(__dirname, `../../dev/samples/${name}.jpg`), transform);

/** A camera session that returns copies of `image` and tracks whether each was released. */
export function createTrackingSession(image) {
  const frames = [];
  const createFrame = () => {
    const frame = {
      image: { ...image, data: image.data.slice() },
      Picture: () => null,
      disposePicture: jest.fn(),
    };
    frames.push(frame);
    return frame;
  };
  const zeroes = Buffer.alloc(image.data.length);
  const isReleased = (frame) =>
    frame.disposePicture.mock.calls.length === 1 &&
    zeroes.equals(Buffer.from(frame.image.data.buffer));
  return {
    frames,
    createFrame,
    countLiveFrames: () => frames.filter((frame) => !isReleased(frame)).length,
    previewSize: { width: image.width, height: image.height },
    hasTorch: true,
    captureFrame: jest.fn(async () => createFrame()),
  };
}
