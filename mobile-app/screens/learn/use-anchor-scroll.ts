import { type RefObject, useRef } from "react";
import type { ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

interface AnchorScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  recordOffset(anchor: string, offsetY: number): void;
  /** Without an anchor, or for an unknown one, scrolls to the top. */
  scrollToAnchor(anchor: string | undefined): void;
}

/** Jumps to `initialAnchor` as soon as its section has a position. */
export function useAnchorScroll(initialAnchor: string | undefined): AnchorScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsets = useRef(new Map<string | undefined, number>());
  const isMotionReduced = useReducedMotion();
  return {
    scrollViewRef,
    recordOffset(anchor, offsetY) {
      const isFirstLayout = !offsets.current.has(anchor);
      offsets.current.set(anchor, offsetY);
      if (isFirstLayout && anchor === initialAnchor)
        scrollViewRef.current?.scrollTo({ y: offsetY, animated: false });
    },
    scrollToAnchor(anchor) {
      scrollViewRef.current?.scrollTo({ y: offsets.current.get(anchor) ?? 0, animated: !isMotionReduced });
    },
  };
}
