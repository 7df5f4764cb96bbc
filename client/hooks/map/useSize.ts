import type { Size } from '@licol/domain/map/camera';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's size, and its `onLayout`. A hidden screen keeps the size that it had. */
export function useSize() {
  const [size, setSize] = useState<Size | null>(null);
  function onSizeLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = layout;
    if (width > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
  }
  return [size, onSizeLayout] as const;
}
