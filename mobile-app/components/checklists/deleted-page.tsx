import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StackPage } from "@/components/common/page";
import { FailureIllustration } from "@/components/illustrations/failure-illustration";
import { EmptyState } from "@/design-system";
import { t } from "@/i18n";

/** For a checklist or a run that was deleted while its screen was open. */
export function DeletedPage(): ReactElement {
  const navigation = useNavigation();
  return (
    <StackPage title={t("checklists.title")}>
      <EmptyState
        illustration={<FailureIllustration />}
        title={t("checklists.deleted.title")}
        message={t("checklists.deleted.message")}
        action={{ label: t("common.close"), onPress: navigation.goBack }}
      />
    </StackPage>
  );
}
