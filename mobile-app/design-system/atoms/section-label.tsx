import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/design-system/atoms/app-text";
import { SPACE } from "@/design-system/tokens";

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="label" role="heading" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { marginTop: SPACE.gap, marginHorizontal: SPACE.xs } });
