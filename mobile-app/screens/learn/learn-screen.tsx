import { type ReactElement, useDeferredValue, useState } from "react";
import { TabPage } from "@/components/common/page";
import { RequestErrorNotice, RequestErrorState } from "@/components/common/request-error-state";
import { SearchIllustration } from "@/components/learn/search-illustration";
import { EmptyState, SearchField, Skeleton } from "@/design-system";
import { t } from "@/i18n";
import { LibraryOverview } from "@/screens/learn/library-overview";
import { SearchResults } from "@/screens/learn/search-results";
import { type Library, useLibrary } from "@/screens/learn/use-library";

function EmptyLibrary({ library }: { library: Library }): ReactElement {
  if (library.isLoading) return <Skeleton label={t("common.loading")} cardHeight={250} rowCount={3} />;
  if (library.error) return <RequestErrorState error={library.error} onRetry={library.retry} />;
  return (
    <EmptyState
      illustration={<SearchIllustration />}
      title={t("learn.empty.title")}
      message={t("learn.empty.message")}
      action={{ label: t("common.retry"), icon: "refresh", onPress: library.retry }}
    />
  );
}

function SearchableLibrary({ library: { entries, error, retry } }: { library: Library }): ReactElement {
  const [text, setText] = useState("");
  const query = useDeferredValue(text.trim());
  return (
    <>
      <SearchField
        label={t("learn.searchLabel")}
        clearLabel={t("common.clearSearch")}
        value={text}
        onChangeText={setText}
      />
      {query === "" ? (
        <>
          {error && <RequestErrorNotice error={error} detail={t("learn.offlineDetail")} onRetry={retry} />}
          <LibraryOverview entries={entries} />
        </>
      ) : (
        <SearchResults entries={entries} query={query} onClear={() => setText("")} />
      )}
    </>
  );
}

export function LearnScreen(): ReactElement {
  const library = useLibrary();
  return (
    <TabPage title={t("common.tabs.Learn")}>
      {library.entries.length === 0 ? (
        <EmptyLibrary library={library} />
      ) : (
        <SearchableLibrary library={library} />
      )}
    </TabPage>
  );
}
