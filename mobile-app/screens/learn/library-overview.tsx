import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { DownloadsCard } from "@/components/learn/downloads-card";
import { ManualList } from "@/components/learn/manual-list";
import { TutorialCarousel } from "@/components/learn/tutorial-carousel";
import { SectionLabel } from "@/design-system";
import type { LibraryEntry } from "@/domain/learn/library";
import { t } from "@/i18n";
import { ContentImage } from "@/screens/learn/content-image";
import { useDownloadActions } from "@/screens/learn/use-download-actions";

export function LibraryOverview({ entries }: { entries: readonly LibraryEntry[] }): ReactElement {
  const navigation = useNavigation();
  const { downloadArticles, removeArticles, toggleDownload, confirmationSheet } = useDownloadActions();
  const openArticle = (articleId: string): void => navigation.navigate("Article", { articleId });
  return (
    <>
      <SectionLabel>{t("learn.tutorials")}</SectionLabel>
      <TutorialCarousel
        entries={entries.filter(({ summary }) => summary.type === "tutorial")}
        renderCover={(summary) => <ContentImage article={summary} imageName={summary.cover} />}
        onOpen={openArticle}
        onPressDownload={toggleDownload}
      />
      <SectionLabel>{t("learn.manual")}</SectionLabel>
      <ManualList
        entries={entries.filter(({ summary }) => summary.type === "manualSection")}
        onOpen={openArticle}
        onPressDownload={toggleDownload}
      />
      <SectionLabel>{t("learn.downloads.label")}</SectionLabel>
      <DownloadsCard entries={entries} onDownload={downloadArticles} onRemove={removeArticles} />
      {confirmationSheet}
    </>
  );
}
