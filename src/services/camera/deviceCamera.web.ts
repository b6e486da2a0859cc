import { BrowserPreview, openVideoStream, stopVideoStream } from './BrowserPreview';
import type { Camera } from './camera';

export const deviceCamera: Camera = {
  async getPermission() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state === 'prompt' ? 'undetermined' : state;
  },
  async requestPermission() {
    try {
      stopVideoStream(await openVideoStream());
    } catch (error) {
      // Any other error is not a refusal; the preview meets it again and reports it.
      if ((error as Error).name === 'NotAllowedError') return 'denied';
    }
    return 'granted';
  },
  Preview: BrowserPreview,
};
