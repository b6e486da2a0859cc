/** Records every pixel buffer, canvas, video track and image export that the page creates. */
export function trackImageResources(page) {
  return page.addInitScript(() => {
    const resources = (window.imageResources = {
      buffers: [],
      canvases: [],
      tracks: [],
      exports: [],
    });
    const observeMethod = (owner, name, record) => {
      const original = owner[name];
      owner[name] = function (...parameters) {
        const result = original.apply(this, parameters);
        record(result);
        return result;
      };
    };
    for (const { prototype } of [CanvasRenderingContext2D, OffscreenCanvasRenderingContext2D]) {
      observeMethod(prototype, 'getImageData', ({ data }) => resources.buffers.push(data));
    }
    for (const { prototype } of [HTMLCanvasElement, OffscreenCanvas]) {
      observeMethod(prototype, 'getContext', ({ canvas }) => resources.canvases.push(canvas));
    }
    observeMethod(MediaDevices.prototype, 'getUserMedia', async (stream) =>
      resources.tracks.push(...(await stream).getTracks()),
    );
    for (const [owner, name] of [
      [HTMLCanvasElement.prototype, 'toDataURL'],
      [HTMLCanvasElement.prototype, 'toBlob'],
      [OffscreenCanvas.prototype, 'convertToBlob'],
      [URL, 'createObjectURL'],
    ]) {
      observeMethod(owner, name, () => resources.exports.push(name));
    }
  });
}

export const NO_LIVE_RESOURCES = { buffers: 0, canvases: 0, tracks: 0, exports: [] };

export function countLiveResources(page) {
  return page.evaluate(() => {
    const { buffers, canvases, tracks, exports } = window.imageResources;
    return {
      captureCount: buffers.length,
      buffers: buffers.filter(({ buffer }) => new Uint32Array(buffer).some((pixel) => pixel !== 0))
        .length,
      canvases: canvases.filter(({ width }) => width > 0).length,
      tracks: tracks.filter(({ readyState }) => readyState === 'live').length,
      exports,
    };
  });
}

export function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

export function setStorageFailure(page, methodName, isFailing) {
  return page.evaluate(
    ([name, shouldThrow]) => {
      window.storageMethods ??= Object.getOwnPropertyDescriptors(Storage.prototype);
      const throwError = () => {
        throw new Error(`Injected failure of ${name}.`);
      };
      Storage.prototype[name] = shouldThrow ? throwError : window.storageMethods[name].value;
    },
    [methodName, isFailing],
  );
}
