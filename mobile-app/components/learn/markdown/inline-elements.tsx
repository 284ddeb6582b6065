import { type ReactElement, type ReactNode, use } from "react";
import { StyleSheet, Text } from "react-native";
import { ReaderContext } from "@/components/learn/markdown/reader-context";
import { AppText, FONTS, useColors } from "@/design-system";
import { resolveLinkTarget } from "@/domain/learn/link-target";

export type TextRole = "paragraph" | "notice" | "cell" | "columnHeader";

export function TextRun({ textRole, children }: { textRole: TextRole; children: ReactNode }): ReactElement {
  return (
    <AppText variant={textRole === "columnHeader" ? "label" : "body"} style={styles[textRole]}>
      {children}
    </AppText>
  );
}

export function StrongText({ children }: { children: ReactNode }): ReactElement {
  return <Text style={styles.strong}>{children}</Text>;
}

/** A URL that the app must not open leaves plain text. */
export function TextLink({ url, children }: { url: string; children: ReactNode }): ReactElement {
  const { openLink } = use(ReaderContext);
  const color = useColors().water.accent;
  const target = resolveLinkTarget(url);
  if (!target) return <Text>{children}</Text>;
  return (
    <Text role="link" onPress={() => openLink(target)} style={[styles.link, { color }]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  paragraph: { fontFamily: FONTS.regular, lineHeight: 26 },
  notice: { fontSize: 16, lineHeight: 23 },
  columnHeader: { letterSpacing: 0.6 },
  cell: { fontSize: 14, lineHeight: 20, fontVariant: ["tabular-nums"] },
  strong: { fontFamily: FONTS.bold },
  link: { fontFamily: FONTS.bold, textDecorationLine: "underline" },
});
