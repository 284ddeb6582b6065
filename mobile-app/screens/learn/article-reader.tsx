import type { ContentItem } from "@leeway/contract/content";
import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { StackPage } from "@/components/common/page";
import { ArticleBody } from "@/components/learn/article-body";
import { ContentsSheet } from "@/components/learn/contents-sheet";
import { CopyNotice } from "@/components/learn/copy-notice";
import { DownloadButton } from "@/components/learn/download-button";
import { ReaderContext, type ReaderHandlers } from "@/components/learn/markdown/reader-context";
import { useLinkOpener } from "@/composition/use-link-opener";
import { RoundButton, SPACE } from "@/design-system";
import type { LibraryEntry } from "@/domain/learn/library";
import { splitSections } from "@/domain/learn/sections";
import { t } from "@/i18n";
import { ContentImage } from "@/screens/learn/content-image";
import { useAnchorScroll } from "@/screens/learn/use-anchor-scroll";
import { useDownloadActions } from "@/screens/learn/use-download-actions";

interface ArticleReaderProps {
  entry: LibraryEntry;
  article: ContentItem;
  initialAnchor: string | undefined;
}

export function ArticleReader({ entry, article, initialAnchor }: ArticleReaderProps): ReactElement {
  const navigation = useNavigation();
  const openExternalLink = useLinkOpener();
  const { toggleDownload, confirmationSheet } = useDownloadActions();
  const { scrollViewRef, recordOffset, scrollToAnchor } = useAnchorScroll(initialAnchor);
  const [isContentsOpen, setIsContentsOpen] = useState(false);
  const sections = splitSections(article.bodyMarkdown);
  const headings = sections.flatMap(({ heading }) => heading ?? []);

  const handlers: ReaderHandlers = {
    renderImage: (imageName, description) => (
      <ContentImage article={article} imageName={imageName} description={description} />
    ),
    openLink(target) {
      if (target.type === "external") void openExternalLink((links) => links.openUrl(target.url));
      else if (target.link.articleId === article.id) scrollToAnchor(target.link.anchor);
      else navigation.dispatch(StackActions.push("Article", target.link));
    },
  };

  const actions = (
    <>
      <DownloadButton entry={entry} isRaised onPress={toggleDownload} />
      {headings.length > 0 && (
        <RoundButton icon="toc" label={t("learn.article.contents")} onPress={() => setIsContentsOpen(true)} />
      )}
    </>
  );

  return (
    <StackPage title={t(`learn.type.${article.type}`)} actions={actions} isScrollable={false}>
      <CopyNotice status={entry.status} onUpdate={() => toggleDownload(entry)} />
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        <ReaderContext value={handlers}>
          <ArticleBody article={article} sections={sections} onSectionLayout={recordOffset} />
        </ReaderContext>
      </ScrollView>
      {isContentsOpen && (
        <ContentsSheet
          headings={headings}
          onSelect={scrollToAnchor}
          onClose={() => setIsContentsOpen(false)}
        />
      )}
      {confirmationSheet}
    </StackPage>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACE.margin, paddingBottom: SPACE.l } });
