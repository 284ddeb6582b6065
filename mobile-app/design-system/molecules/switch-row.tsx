import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Touchable } from "@/design-system/atoms/touchable";
import { playLightHaptic } from "@/design-system/haptics";
import { ListRow, type ListRowProps } from "@/design-system/molecules/list-row";
import { useThemedStyles } from "@/design-system/theme/theme-context";
import type { ThemeColors } from "@/design-system/theme/themes";
import { RADIUS } from "@/design-system/tokens";

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon" | "tone"> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

// Drawn here because the platform switches keep white and grey parts, which the night theme forbids.
export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps): ReactElement {
  const styles = useThemedStyles(createStyles);

  function toggleSwitch(): void {
    playLightHaptic();
    onChange(!isOn);
  }

  const track = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={row.title}
      accessibilityHint={row.subtitle}
      aria-checked={isOn}
      onPress={toggleSwitch}
    >
      <ListRow {...row} trailing={track} />
    </Touchable>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    track: {
      width: 52,
      height: 32,
      justifyContent: "center",
      paddingHorizontal: 5,
      borderRadius: RADIUS.round,
      backgroundColor: colors.divider,
    },
    trackOn: { alignItems: "flex-end", backgroundColor: colors.energy.accent },
    thumb: { width: 22, height: 22, borderRadius: RADIUS.round, backgroundColor: colors.foregroundTertiary },
    thumbOn: { backgroundColor: colors.card },
  });
