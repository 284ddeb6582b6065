import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ListRow } from "@/design-system";
import { t } from "@/i18n";
import { useProgressText } from "@/screens/checklists/use-progress-text";
import { PRE_DEPARTURE } from "@/stores/checklists/built-in-checklists";

export function PreDepartureRow(): ReactElement {
  const navigation = useNavigation();
  const progressText = useProgressText(PRE_DEPARTURE);
  return (
    <ListRow
      icon="checklist"
      tone="energy"
      title={t("checklists.preDepartureRow")}
      subtitle={progressText ?? t("checklists.preDeparture.summary")}
      onPress={() => navigation.navigate("ChecklistRun", { templateId: PRE_DEPARTURE.id })}
    />
  );
}
