import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { useColors, useColorThemeName } from "@/design-system/theme/theme-context";
import type { Tone } from "@/design-system/theme/themes";

interface IllustrationFrameProps {
  /** The fill behind the shapes. */
  tone: Exclude<Tone, "neutral">;
  /** SVG shapes in a 360 × 190 view box. */
  children: ReactNode;
}

/** For decorative pictures, whose large solid shapes would dazzle at night. */
export function useIllustrationOpacity(): number {
  return useColorThemeName() === "night" ? 0.6 : 1;
}

export function IllustrationFrame({ tone, children }: IllustrationFrameProps): ReactElement {
  const colors = useColors();
  const opacity = useIllustrationOpacity();
  return (
    <View aria-hidden style={[styles.frame, { opacity }]}>
      <Svg width="100%" height="100%" viewBox="0 0 360 190" preserveAspectRatio="xMidYMid slice">
        <Rect width={360} height={190} fill={colors[tone].fill} />
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { width: "100%", aspectRatio: 360 / 190 } });
