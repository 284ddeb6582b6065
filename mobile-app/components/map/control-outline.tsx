import type { ReactElement, ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { useOutlineColor } from "@/components/map/use-outline-color";
import { RADIUS } from "@/design-system";

/** Sets a control off from the map. */
export function ControlOutline({
  style,
  children,
}: {
  style?: ViewStyle;
  children: ReactNode;
}): ReactElement {
  const boxShadow = `0 0 0 1px ${useOutlineColor()}`;
  return <View style={[{ borderRadius: RADIUS.round, boxShadow }, style]}>{children}</View>;
}
