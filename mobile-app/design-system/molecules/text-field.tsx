import { type ReactElement, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { SectionLabel } from "@/design-system/atoms/section-label";
import { FieldMessage, type FieldMessageProps } from "@/design-system/molecules/field-message";
import { useColors, useColorThemeName, useThemedStyles } from "@/design-system/theme/theme-context";
import type { ThemeColors } from "@/design-system/theme/themes";
import { CONTROL_HEIGHT, FONTS, RADIUS, SPACE } from "@/design-system/tokens";

interface TextFieldProps
  extends FieldMessageProps,
    Omit<TextInputProps, "style" | "multiline" | "onFocus" | "onBlur"> {
  label: string;
  /** Above 1, the text wraps and the field has room for at least this many lines. */
  lineCount?: number;
}

/** Approximate, in points. */
const LINE_HEIGHT = 20;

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

export function TextField({ label, hint, error, lineCount = 1, ...input }: TextFieldProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const appearance = useInputAppearance();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <SectionLabel>{label}</SectionLabel>
      <TextInput
        aria-label={label}
        multiline={lineCount > 1}
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          lineCount > 1 && {
            minHeight: CONTROL_HEIGHT + (lineCount - 1) * LINE_HEIGHT,
            textAlignVertical: "top",
          },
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
      borderColor: colors.divider,
      backgroundColor: colors.card,
      color: colors.foreground,
      fontFamily: FONTS.medium,
      fontSize: 17,
    },
    focused: { borderColor: colors.water.accent },
    invalid: { borderColor: colors.danger.accent },
  });
