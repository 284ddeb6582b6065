import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { AppText } from "@/design-system";

interface SwatchProps {
  color: string;
  swatch?: "dot" | "ring" | "line" | "dotted-line";
}

function Swatch({ color, swatch = "dot" }: SwatchProps): ReactElement {
  if (swatch === "dot" || swatch === "ring") {
    return (
      <Svg width={10} height={10}>
        {swatch === "dot" ? (
          <Circle cx={5} cy={5} r={5} fill={color} />
        ) : (
          <Circle cx={5} cy={5} r={4} fill="none" stroke={color} strokeWidth={2} />
        )}
      </Svg>
    );
  }
  return (
    <Svg width={22} height={4}>
      <Path
        d="M2 2h18"
        stroke={color}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeDasharray={swatch === "dotted-line" ? "2 6" : undefined}
      />
    </Svg>
  );
}

export function LegendItem({ label, ...swatchProps }: SwatchProps & { label: string }): ReactElement {
  return (
    <View style={styles.item}>
      <Swatch {...swatchProps} />
      <AppText variant="secondary" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: "row", alignItems: "center", gap: 6 },
  label: { flexShrink: 1 },
});
