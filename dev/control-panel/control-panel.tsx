import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { AppText, SPACE } from "@/design-system";
import type { SectionProps } from "./controls";
import { BoatSection } from "./sections/boat-section";
import { ModuleSection } from "./sections/module-section";
import { OutingSection } from "./sections/outing-section";
import { PhoneSection } from "./sections/phone-section";
import { ServerSection } from "./sections/server-section";

export function ControlPanel({ preview }: SectionProps): ReactElement {
  return (
    <ScrollView testID="control-panel" contentContainerStyle={styles.content}>
      <AppText variant="subheading">Control panel</AppText>
      <ServerSection preview={preview} />
      <BoatSection preview={preview} />
      <OutingSection preview={preview} />
      <ModuleSection preview={preview} />
      <PhoneSection preview={preview} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.s, padding: SPACE.card } });
