import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createCaptureStore, type CaptureState, type CaptureStore } from '../services/captureStore';
import type { Subject } from '../utils/measurement';
import { useIsForeground } from './useIsForeground';
import { useServices } from './useServices';
import { useWindowEvent } from './useWindowEvent';

type CaptureFlow = { store: CaptureStore; state: CaptureState; isForeground: boolean };

/** Ties the frame and the screen protection to the lifetime of the calling route. */
export function useCaptureFlow(subject: Subject): CaptureFlow {
  const { setScreenProtection } = useServices();
  const [store] = useState(() => createCaptureStore(subject === 'practice' ? 'flat' : 'cylinder'));

  useEffect(() => {
    void setScreenProtection(true);
    return () => {
      store.releaseFrame();
      void setScreenProtection(false);
    };
  }, [store, setScreenProtection]);

  // A browser can keep a page that it has left in its back-forward cache.
  useWindowEvent('pagehide', store.releaseFrame);

  return { store, state: useStore(store), isForeground: useIsForeground(store.setForeground) };
}
