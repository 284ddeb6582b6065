import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StackPage } from "@/components/common/page";
import { RequestErrorState } from "@/components/common/request-error-state";
import { SearchIllustration } from "@/components/learn/search-illustration";
import { EmptyState, Skeleton } from "@/design-system";
import { t } from "@/i18n";
import { ArticleReader } from "@/screens/learn/article-reader";
import { type Library, useLibrary } from "@/screens/learn/use-library";

function UnavailableArticle({ library }: { library: Library }): ReactElement {
  const navigation = useNavigation();
  if (library.isLoading) return <Skeleton label={t("common.loading")} cardHeight={200} />;
  if (library.error) return <RequestErrorState error={library.error} onRetry={library.retry} />;
  return (
    <EmptyState
      illustration={<SearchIllustration />}
      title={t("learn.article.missingTitle")}
      message={t("learn.article.missingMessage")}
      action={{
        label: t("learn.article.openLearn"),
        onPress: () => navigation.navigate("Tabs", { screen: "Learn" }, { pop: true }),
      }}
    />
  );
}

export function ArticleScreen({
  route,
}: StaticScreenProps<{ articleId: string; anchor?: string }>): ReactElement {
  const { articleId, anchor } = route.params;
  const library = useLibrary();
  const entry = library.entries.find(({ summary }) => summary.id === articleId);
  if (entry?.article) {
    return (
      <ArticleReader
        key={`${articleId}#${anchor}`}
        entry={entry}
        article={entry.article}
        initialAnchor={anchor}
      />
    );
  }
  return (
    <StackPage title={entry?.summary.title ?? t("learn.article.title")}>
      <UnavailableArticle library={library} />
    </StackPage>
  );
}
