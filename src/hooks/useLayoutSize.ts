import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../utils/geometry';

/** Returns a view's last non-empty size, null before its first layout, and its `onLayout`. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    const isChanged = width !== size?.width || height !== size.height;
    if (isChanged && width > 0 && height > 0) setSize({ width, height });
  }

  return [size, handleLayout];
}
