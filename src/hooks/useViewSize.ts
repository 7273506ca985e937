import { useState } from 'react';
import { Dimensions, type LayoutChangeEvent } from 'react-native';
import type { Size } from '@/models/map';

interface ViewSize {
  size: Size;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Tracks the size of a full-screen view. The window's size stands in until the first layout. */
export function useViewSize(): ViewSize {
  const [size, setSize] = useState<Size>(() => {
    const { width, height } = Dimensions.get('window');
    return { width, height };
  });

  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A view on a hidden tab may be laid out with no area.
    if (width === 0 || height === 0) return;
    if (width !== size.width || height !== size.height) setSize({ width, height });
  }

  return { size, onLayout };
}
