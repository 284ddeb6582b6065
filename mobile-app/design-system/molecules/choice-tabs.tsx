import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/design-system/atoms/app-text";
import { Touchable } from "@/design-system/atoms/touchable";
import { useColors } from "@/design-system/theme/theme-context";
import { RADIUS, SPACE } from "@/design-system/tokens";

interface ChoiceTabsProps<T> {
  /** Spoken by screen readers. */
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange(value: T): void;
}

/** A choice between two to four short options. */
export function ChoiceTabs<T extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceTabsProps<T>): ReactElement {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, { backgroundColor: colors.card }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, isSelected && { backgroundColor: colors.primary }]}
          >
            <AppText
              variant="rowTitle"
              maxFontSizeMultiplier={1.3}
              color={isSelected ? colors.primaryForeground : colors.foreground}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", padding: SPACE.xs, borderRadius: RADIUS.control },
  option: { flex: 1, justifyContent: "center", borderRadius: RADIUS.tile },
  label: { fontSize: 15, textAlign: "center" },
});
