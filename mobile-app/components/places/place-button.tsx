import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText, Icon, RADIUS, SPACE, Touchable, useColors } from "@/design-system";
import { t } from "@/i18n";

interface PlaceButtonProps {
  /** Null for the phone's position; undefined while there is no place. */
  name: string | null | undefined;
  onPress(): void;
}

/** Names the place that a screen is about, in its header. */
export function PlaceButton({ name, onPress }: PlaceButtonProps): ReactElement {
  const label = name === null ? t("places.position") : name;
  return (
    <Touchable
      aria-label={label ? t("places.changePlace", { name: label }) : t("places.title")}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: useColors().card }]}
    >
      <Icon name={name === null ? "near-me" : "place"} size={18} />
      <AppText variant="tag" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.label}>
        {label ?? t("places.choosePlace")}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: "43%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.gap,
    borderRadius: RADIUS.round,
  },
  label: { flexShrink: 1 },
});
