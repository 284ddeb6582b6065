import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { AppText, Icon, MAX_HEADER_FONT_SCALE, RADIUS, SPACE, Touchable, useColors } from "@/design-system";
import { t } from "@/i18n";

/** The margins, the back button and the gaps of the header row. */
const HEADER_FRAME_WIDTH = 100;
/** A one-word title, at the default text size. */
const TITLE_WIDTH = 106;

interface PlaceButtonProps {
  /** Null for the phone's position; undefined while there is no place. */
  name: string | null | undefined;
  onPress(): void;
}

/** Names the place that a screen is about, in its header. */
export function PlaceButton({ name, onPress }: PlaceButtonProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const maxWidth = width - HEADER_FRAME_WIDTH - TITLE_WIDTH * Math.min(fontScale, MAX_HEADER_FONT_SCALE);
  const label = name === null ? t("places.position") : name;
  return (
    <Touchable
      aria-label={label ? t("places.changePlace", { name: label }) : t("places.title")}
      onPress={() => onPress()}
      style={[styles.button, { maxWidth, backgroundColor: useColors().card }]}
    >
      <Icon name={name === null ? "near-me" : "place"} size={16} />
      <AppText variant="tag" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.label}>
        {label ?? t("places.choosePlace")}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.gap,
    borderRadius: RADIUS.round,
  },
  label: { flexShrink: 1 },
});
