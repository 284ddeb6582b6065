import { type ReactElement, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { AppText } from "@/design-system/atoms/app-text";
import { SectionLabel } from "@/design-system/atoms/section-label";
import { FieldMessage, type FieldMessageProps } from "@/design-system/molecules/field-message";
import { useInputAppearance } from "@/design-system/molecules/text-field";
import { useThemedStyles } from "@/design-system/theme/theme-context";
import type { ThemeColors } from "@/design-system/theme/themes";
import { FONTS, RADIUS, SPACE } from "@/design-system/tokens";

interface CodeFieldProps extends FieldMessageProps, Pick<TextInputProps, "autoFocus" | "autoComplete"> {
  label: string;
  digitCount: number;
  value: string;
  onChange(digits: string): void;
}

/** One box per digit over a single input, so that pasting and autofill work. */
export function CodeField({
  label,
  digitCount,
  value,
  onChange,
  hint,
  error,
  ...input
}: CodeFieldProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { keyboardAppearance } = useInputAppearance();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, digitCount - 1) : -1;
  const indexes = Array.from({ length: digitCount }, (_, index) => index);
  return (
    <View style={styles.field}>
      <SectionLabel>{label}</SectionLabel>
      <View>
        <View aria-hidden style={styles.boxes}>
          {indexes.map((index) => (
            <View
              key={index}
              style={[styles.box, index === activeIndex && styles.active, error ? styles.invalid : null]}
            >
              <AppText maxFontSizeMultiplier={1.2} style={styles.digit}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          // No maxLength: it would cut a pasted "123 456" before the space is removed.
          onChangeText={(text) => onChange(text.replace(/\D/g, "").slice(0, digitCount))}
          inputMode="numeric"
          caretHidden
          keyboardAppearance={keyboardAppearance}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
          {...input}
        />
      </View>
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    field: { gap: SPACE.s },
    boxes: { flexDirection: "row", gap: SPACE.s },
    box: {
      flex: 1,
      height: 64,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADIUS.tile,
      borderWidth: 2,
      borderColor: colors.divider,
      backgroundColor: colors.card,
    },
    active: { borderColor: colors.water.accent },
    invalid: { borderColor: colors.danger.accent },
    digit: { fontFamily: FONTS.monoBold, fontSize: 28, lineHeight: 36 },
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    input: { opacity: 0.02, color: "transparent" },
  });
