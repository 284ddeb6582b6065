import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, RoundButton, SPACE } from "@/design-system";

interface Step {
  label: string;
  isDisabled: boolean;
}

interface StepperRowProps {
  title: string;
  subtitle: string;
  decrement: Step;
  increment: Step;
  onStep(direction: 1 | -1): void;
}

export function StepperRow({ title, subtitle, decrement, increment, onStep }: StepperRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View accessible aria-live="polite" style={styles.texts}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="secondary">{subtitle}</AppText>
      </View>
      <RoundButton icon="remove" variant="tonal" {...decrement} onPress={() => onStep(-1)} />
      <RoundButton icon="add" variant="tonal" {...increment} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.s },
  texts: { flex: 1 },
});
