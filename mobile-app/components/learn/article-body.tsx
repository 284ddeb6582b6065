import type { ContentItem } from "@leeway/contract/content";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Figure } from "@/components/learn/markdown/block-elements";
import { MarkdownText } from "@/components/learn/markdown/markdown-text";
import { AppText, SPACE, useColors } from "@/design-system";
import type { ArticleSection } from "@/domain/learn/sections";
import { t } from "@/i18n";

interface ArticleBodyProps {
  article: ContentItem;
  sections: readonly ArticleSection[];
  /** `offsetY` is measured from the top of the parent, which must be the scroll view's content. */
  onSectionLayout(anchor: string, offsetY: number): void;
}

export function ArticleBody({ article, sections, onSectionLayout }: ArticleBodyProps): ReactElement {
  const colors = useColors();
  return (
    <>
      <Figure imageName={article.cover} />
      <View style={styles.title}>
        <AppText variant="label">{t("learn.readingTime", { minutes: article.readingMinutes })}</AppText>
        <AppText variant="headline">{article.title}</AppText>
        <AppText color={colors.foregroundSecondary}>{article.summary}</AppText>
      </View>
      {sections.map(({ heading, markdown }) => (
        <View
          key={heading?.anchor ?? ""}
          onLayout={({ nativeEvent }) => heading && onSectionLayout(heading.anchor, nativeEvent.layout.y)}
          style={styles.section}
        >
          {heading && (
            <AppText variant={heading.isSubheading ? "subheading" : "heading"}>{heading.title}</AppText>
          )}
          <MarkdownText markdown={markdown} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  title: { gap: SPACE.s, paddingTop: SPACE.l, paddingBottom: SPACE.xs },
  section: { gap: SPACE.gap, paddingTop: SPACE.m, paddingBottom: SPACE.l },
});
