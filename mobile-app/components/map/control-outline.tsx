import type { ReactElement, ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { RADIUS, useColors } from "@/design-system";

/** Sets a control off from the map, whose land has nearly the card colour in the dark themes. */
export function ControlOutline({
  style,
  children,
}: {
  style?: ViewStyle;
  children: ReactNode;
}): ReactElement {
  const { divider } = useColors();
  return (
    <View style={[{ borderRadius: RADIUS.round, boxShadow: `0 0 0 1px ${divider}` }, style]}>{children}</View>
  );
}
