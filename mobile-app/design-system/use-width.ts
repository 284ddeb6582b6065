import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** A view's width, undefined before its first layout, and the `onLayout` handler that measures it. */
export function useWidth(): [width: number | undefined, onLayout: (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState<number>();
  // A screen that is out of view can report 0.
  return [width, (event) => setWidth(event.nativeEvent.layout.width || width)];
}
