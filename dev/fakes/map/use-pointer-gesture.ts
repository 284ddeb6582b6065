import { useEffect, useRef } from "react";
import type { GestureResponderEvent, ViewProps } from "react-native";
import type { Point } from "@/domain/map/viewport";

const LONG_PRESS_DELAY_MS = 450;
const DRAG_THRESHOLD = 5;

/** A location is relative to the view; a translation is relative to the start of the gesture. */
interface GestureCallbacks {
  onTap: (location: Point) => void;
  onLongPress?: (location: Point) => void;
  onDrag: (translation: Point) => void;
  onDragEnd: (translation: Point) => void;
}

interface Gesture {
  phase: "pressed" | "dragging" | "held";
  location: Point;
  pageStart: Point;
  translation: Point;
}

/** Returns the responder props that tell a tap, a long press and a drag apart. */
export function usePointerGesture(callbacks: GestureCallbacks): ViewProps {
  const gestureRef = useRef<Gesture | null>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  function startGesture({ nativeEvent }: GestureResponderEvent): void {
    const gesture: Gesture = {
      phase: "pressed",
      location: { x: nativeEvent.locationX, y: nativeEvent.locationY },
      pageStart: { x: nativeEvent.pageX, y: nativeEvent.pageY },
      translation: { x: 0, y: 0 },
    };
    gestureRef.current = gesture;
    const { onLongPress } = callbacks;
    if (!onLongPress) return;
    timerRef.current = setTimeout(() => {
      gesture.phase = "held";
      onLongPress(gesture.location);
    }, LONG_PRESS_DELAY_MS);
  }

  function updateGesture({ nativeEvent }: GestureResponderEvent): void {
    const gesture = gestureRef.current;
    if (!gesture || gesture.phase === "held") return;
    const translation = {
      x: nativeEvent.pageX - gesture.pageStart.x,
      y: nativeEvent.pageY - gesture.pageStart.y,
    };
    if (gesture.phase === "pressed" && Math.hypot(translation.x, translation.y) < DRAG_THRESHOLD) return;
    clearTimeout(timerRef.current);
    gesture.phase = "dragging";
    gesture.translation = translation;
    callbacks.onDrag(translation);
  }

  function endGesture(): void {
    clearTimeout(timerRef.current);
    if (gestureRef.current?.phase === "dragging") callbacks.onDragEnd(gestureRef.current.translation);
    gestureRef.current = null;
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: startGesture,
    onResponderMove: updateGesture,
    onResponderTerminate: endGesture,
    onResponderRelease(): void {
      if (gestureRef.current?.phase === "pressed") callbacks.onTap(gestureRef.current.location);
      endGesture();
    },
  };
}
