import { type ReactElement, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { SectionLabel } from "@/design-system/atoms/section-label";
import { FieldMessage, type FieldMessageProps } from "@/design-system/molecules/field-message";
import { useColors, useColorThemeName, useThemedStyles } from "@/design-system/theme/theme-context";
import type { ThemeColors } from "@/design-system/theme/themes";
import { CONTROL_HEIGHT, FONTS, RADIUS, SPACE } from "@/design-system/tokens";

interface TextFieldProps extends FieldMessageProps, Omit<TextInputProps, "style" | "onFocus" | "onBlur"> {
  label: string;
}

/** The `TextInput` props that make the placeholder, the cursor and the keyboard follow the theme. */
export function useInputAppearance(): Pick<
  TextInputProps,
  "placeholderTextColor" | "selectionColor" | "keyboardAppearance"
> {
  const colors = useColors();
  const keyboardAppearance = useColorThemeName() === "day" ? "light" : "dark";
  return {
    placeholderTextColor: colors.foregroundTertiary,
    selectionColor: colors.water.accent,
    keyboardAppearance,
  };
}

export function TextField({ label, hint, error, ...input }: TextFieldProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const appearance = useInputAppearance();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <SectionLabel>{label}</SectionLabel>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          isFocused && styles.focused,
          error ? styles.invalid : null,
        ]}
        {...appearance}
        {...input}
      />
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    field: { gap: SPACE.s },
    input: {
      minHeight: CONTROL_HEIGHT,
      paddingHorizontal: SPACE.card,
      paddingVertical: SPACE.m,
      borderRadius: RADIUS.control,
      borderWidth: 2,
      borderColor: colors.card,
      backgroundColor: colors.card,
      color: colors.foreground,
      fontFamily: FONTS.medium,
      fontSize: 17,
    },
    multiline: { minHeight: 160, textAlignVertical: "top" },
    focused: { borderColor: colors.water.accent },
    invalid: { borderColor: colors.danger.accent },
  });
