import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, type GlyphName, Icon, SPACE, Surface, type Tone, useColors } from "@/design-system";

interface Appearance {
  icon: GlyphName;
  tone: Tone;
}

const APPEARANCES: Record<string, Appearance> = {
  Warning: { icon: "report", tone: "danger" },
  Caution: { icon: "warning", tone: "warning" },
  Note: { icon: "info", tone: "water" },
};

const LEADING_SIGNAL_WORD = new RegExp(`^> \\*\\*(${Object.keys(APPEARANCES).join("|")})\\*\\* *`, "gm");

/** Gives the signal word of each blockquote a paragraph of its own, which `SafetyNotice` turns into its title. */
export function separateSignalWords(markdown: string): string {
  return markdown.replace(LEADING_SIGNAL_WORD, "> $1\n>\n> ");
}

interface SafetyNoticeProps {
  firstParagraphText: string;
  blocks: ReactNode[];
}

/** A blockquote. Without a signal word it is a plain card. */
export function SafetyNotice({ firstParagraphText, blocks }: SafetyNoticeProps): ReactElement {
  const colors = useColors();
  const appearance = APPEARANCES[firstParagraphText];
  if (!appearance) return <Surface style={styles.notice}>{blocks}</Surface>;
  const { accent } = colors[appearance.tone];
  return (
    <Surface tone={appearance.tone} style={styles.notice}>
      <View style={styles.title}>
        <Icon name={appearance.icon} color={accent} />
        <AppText variant="button" role="heading" color={accent}>
          {firstParagraphText}
        </AppText>
      </View>
      {blocks.slice(1)}
    </Surface>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACE.xs },
  title: { flexDirection: "row", alignItems: "center", gap: SPACE.s },
});
