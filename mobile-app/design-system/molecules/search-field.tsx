import type { ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { Icon } from "@/design-system/atoms/icon";
import { RoundButton } from "@/design-system/atoms/round-button";
import { useInputAppearance } from "@/design-system/molecules/text-field";
import { useColors } from "@/design-system/theme/theme-context";
import { FONTS, MIN_TOUCH_SIZE, RADIUS, SPACE } from "@/design-system/tokens";

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  clearLabel: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  clearLabel,
  value,
  onChangeText,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const colors = useColors();
  const appearance = useInputAppearance();
  return (
    <View style={[styles.field, { backgroundColor: colors.card }]}>
      <Icon name="search" color={colors.foregroundTertiary} />
      <TextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        maxFontSizeMultiplier={1.5}
        style={[styles.input, { color: colors.foreground }]}
        {...appearance}
      />
      {value !== "" && (
        <RoundButton icon="close" label={clearLabel} variant="plain" onPress={() => onChangeText("")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.gap,
    paddingLeft: SPACE.margin,
    borderRadius: RADIUS.round,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, fontFamily: FONTS.medium, fontSize: 16 },
});
