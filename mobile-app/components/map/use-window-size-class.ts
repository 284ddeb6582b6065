import { useWindowDimensions } from "react-native";

/** In points, between the smallest phones (320 × 568) and the next size (360 × 640). */
const MIN_REGULAR_SIZE = { width: 360, height: 640 };

export function useWindowSizeClass(): { isNarrow: boolean; isShort: boolean } {
  const { width, height } = useWindowDimensions();
  return { isNarrow: width < MIN_REGULAR_SIZE.width, isShort: height < MIN_REGULAR_SIZE.height };
}
