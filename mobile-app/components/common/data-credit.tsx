import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/design-system";

/** The attribution that a public data set's licence requires, below the data. */
export function DataCredit({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" style={styles.credit}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ credit: { textAlign: "center" } });
