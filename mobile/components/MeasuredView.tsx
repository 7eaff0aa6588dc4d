import type { Size } from '@marram/core';
import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

/** Fills its parent, and renders `children` once its size is known. */
export function MeasuredView({ children }: { children: (size: Size) => ReactNode }) {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // A hidden screen measures zero, and keeps its last size.
    const isVisible = width > 0 && height > 0;
    if (isVisible && (width !== size?.width || height !== size.height)) setSize({ width, height });
  }

  return (
    <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      {size && children(size)}
    </View>
  );
}
