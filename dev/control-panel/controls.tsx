import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { AppText, RADIUS, SPACE, Surface, THEMES } from "@/design-system";
import type { Preview } from "../entry/preview";

export interface SectionProps {
  preview: Preview;
}

/** Follows a stand-in's value, which has no change events. */
export function usePolledValue<T>(readValue: () => T): T {
  const [value, setValue] = useState(readValue);
  useEffect(() => {
    const timer = setInterval(() => setValue(readValue()), 300);
    return () => clearInterval(timer);
  }, [readValue]);
  return value;
}

export function PanelSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Surface style={styles.section}>
      <AppText variant="label">{title}</AppText>
      {children}
    </Surface>
  );
}

export function ChipRow({ label, children }: { label?: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {label && (
        <AppText variant="secondary" style={styles.rowLabel}>
          {label}
        </AppText>
      )}
      {children}
    </View>
  );
}

export function Chip({
  label,
  isOn = false,
  onPress,
}: {
  label: string;
  isOn?: boolean;
  onPress(): void;
}): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.chip, (isOn || pressed) && styles.chipOn]}
    >
      <AppText variant="tag">{label}</AppText>
    </Pressable>
  );
}

export function ToggleChip({
  label,
  onChange,
}: {
  label: string;
  onChange(isOn: boolean): void;
}): ReactElement {
  const [isOn, setIsOn] = useState(false);

  function toggleValue(): void {
    setIsOn(!isOn);
    onChange(!isOn);
  }

  return <Chip label={label} isOn={isOn} onPress={toggleValue} />;
}

interface PercentChipsProps {
  label: string;
  options: readonly number[];
  value?: number | null;
  onChange(percent: number): void;
}

export function PercentChips({ label, options, value, onChange }: PercentChipsProps): ReactElement {
  return (
    <ChipRow label={label}>
      {options.map((percent) => (
        <Chip
          key={percent}
          label={`${percent}%`}
          isOn={percent === value}
          onPress={() => onChange(percent)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.s },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  rowLabel: { minWidth: 58 },
  chip: {
    minHeight: 32,
    justifyContent: "center",
    paddingHorizontal: SPACE.gap,
    borderRadius: RADIUS.round,
    backgroundColor: THEMES.day.background,
  },
  chipOn: { backgroundColor: THEMES.day.water.fill },
});
