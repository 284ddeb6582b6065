import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";
import { SearchIllustration } from "@/components/learn/search-illustration";
import { SearchResultRow } from "@/components/learn/search-result-row";
import { EmptyState, ListGroup, Notice, SectionLabel } from "@/design-system";
import type { LibraryEntry } from "@/domain/learn/library";
import { buildSearchIndex, searchDocuments } from "@/domain/learn/search";
import { t } from "@/i18n";

interface SearchResultsProps {
  entries: readonly LibraryEntry[];
  query: string;
  onClear(): void;
}

export function SearchResults({ entries, query, onClear }: SearchResultsProps): ReactElement {
  const navigation = useNavigation();
  const documents = useMemo(() => buildSearchIndex(entries), [entries]);
  const results = searchDocuments(documents, query);
  return (
    <>
      {entries.some(({ article }) => !article) && (
        <Notice
          tone="water"
          icon="cloud-off"
          title={t("learn.search.partialTitle")}
          detail={t("learn.search.partialDetail")}
        />
      )}
      {results.length === 0 ? (
        <EmptyState
          illustration={<SearchIllustration />}
          title={t("learn.search.emptyTitle")}
          message={t("learn.search.emptyMessage")}
          action={{ label: t("common.clearSearch"), variant: "tonal", onPress: onClear }}
        />
      ) : (
        <>
          <SectionLabel>{t("learn.search.results")}</SectionLabel>
          <ListGroup>
            {results.map((result) => (
              <SearchResultRow
                key={`${result.link.articleId}#${result.link.anchor}`}
                result={result}
                onPress={() => navigation.navigate("Article", result.link)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
