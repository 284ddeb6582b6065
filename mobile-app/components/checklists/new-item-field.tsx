import type { ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import {
  CONTROL_HEIGHT,
  FieldMessage,
  RADIUS,
  RoundButton,
  SPACE,
  TYPOGRAPHY,
  useColors,
  useInputAppearance,
} from "@/design-system";
import { t } from "@/i18n";

interface NewItemFieldProps {
  text: string;
  error?: string;
  onChangeText(text: string): void;
  onSubmit(): void;
}

/** Keeps the keyboard open after each item. */
export function NewItemField({ text, error, onChangeText, onSubmit }: NewItemFieldProps): ReactElement {
  const colors = useColors();
  const appearance = useInputAppearance();
  const borderColor = error ? colors.danger.accent : colors.foregroundTertiary;
  return (
    <>
      <View style={[styles.field, { backgroundColor: colors.card, borderColor }]}>
        <TextInput
          {...appearance}
          aria-label={t("checklists.editor.newItem")}
          placeholder={t("checklists.editor.addPlaceholder")}
          value={text}
          maxFontSizeMultiplier={2}
          enterKeyHint="next"
          submitBehavior="submit"
          onChangeText={onChangeText}
          onSubmitEditing={() => onSubmit()}
          style={[styles.input, { color: colors.foreground }]}
        />
        <RoundButton icon="add" variant="tonal" label={t("checklists.editor.add")} onPress={onSubmit} />
      </View>
      <FieldMessage error={error} />
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.round,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.l,
    borderRadius: RADIUS.round,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
