import { useWindowDimensions } from "react-native";

/** In points. A 320 × 568 phone is narrow and short; a 375 × 667 one is only short. */
const MIN_REGULAR_SIZE = { width: 360, height: 700 };
/** In points at the default text size. Below it, a long word does not fit between a row's icon and its control. */
const MIN_REGULAR_TEXT_WIDTH = 270;

interface WindowSizeClass {
  isNarrow: boolean;
  isShort: boolean;
  /** Relative to the window's width. */
  hasLargeText: boolean;
}

export function useWindowSizeClass(): WindowSizeClass {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width < MIN_REGULAR_SIZE.width,
    isShort: height < MIN_REGULAR_SIZE.height,
    hasLargeText: width / fontScale < MIN_REGULAR_TEXT_WIDTH,
  };
}
