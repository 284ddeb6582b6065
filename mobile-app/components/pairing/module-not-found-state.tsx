import type { ReactElement } from "react";
import { ModuleIllustration } from "@/components/illustrations/module-illustration";
import { SearchingRow } from "@/components/pairing/module-list";
import { EmptyState, ListGroup } from "@/design-system";
import { t } from "@/i18n";

export function ModuleNotFoundState({ onFindDealer }: { onFindDealer(): void }): ReactElement {
  return (
    <>
      <EmptyState
        illustration={<ModuleIllustration />}
        title={t("pairing.notFound.title")}
        message={t("pairing.notFound.message")}
        action={{ label: t("pairing.notFound.action"), variant: "tonal", onPress: onFindDealer }}
      />
      <ListGroup>
        <SearchingRow
          title={t("pairing.notFound.searching")}
          subtitle={t("pairing.notFound.searchingHint")}
        />
      </ListGroup>
    </>
  );
}
