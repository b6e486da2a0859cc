import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Listens in a browser only. */
export function useWindowEvent<Name extends keyof WindowEventMap>(
  name: Name,
  listener: (event: WindowEventMap[Name]) => void,
): void {
  const handleEvent = useEffectEvent(listener);

  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const controller = new AbortController();
    window.addEventListener(name, (event) => handleEvent(event), { signal: controller.signal });
    return () => controller.abort();
  }, [name]);
}
