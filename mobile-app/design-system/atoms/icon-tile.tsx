import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { type GlyphName, Icon } from "@/design-system/atoms/icon";
import { useColors } from "@/design-system/theme/theme-context";
import type { Tone } from "@/design-system/theme/themes";
import { RADIUS } from "@/design-system/tokens";

export function IconTile({ icon, tone = "neutral" }: { icon: GlyphName; tone?: Tone }): ReactElement {
  const { fill, accent } = useColors()[tone];
  return (
    <View style={[styles.tile, { backgroundColor: fill }]}>
      <Icon name={icon} color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 42, height: 42, alignItems: "center", justifyContent: "center", borderRadius: RADIUS.tile },
});
