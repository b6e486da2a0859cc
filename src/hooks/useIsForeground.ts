import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** `onChange` runs before the render that the change causes. */
export function useIsForeground(onChange: (isForeground: boolean) => void): boolean {
  const [isForeground, setIsForeground] = useState(AppState.currentState === 'active');

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      onChange(state === 'active');
      setIsForeground(state === 'active');
    });
    return () => subscription.remove();
  }, [onChange]);

  return isForeground;
}
