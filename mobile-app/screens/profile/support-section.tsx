import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { useStores } from "@/composition/app-context";
import { ListGroup, ListRow, SectionLabel } from "@/design-system";
import { t } from "@/i18n";

export function SupportSection(): ReactElement {
  const navigation = useNavigation();
  const hasDraft = useStore(useStores().contact, ({ message }) => message.trim() !== "");
  return (
    <>
      <SectionLabel>{t("profile.support")}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="system-update-alt"
          tone="water"
          title={t("profile.firmware")}
          subtitle={t("profile.firmwareHint")}
          onPress={() => navigation.navigate("FirmwareUpdate")}
        />
        <ListRow
          icon="mail-outline"
          tone="energy"
          title={t("account.contact.action")}
          subtitle={t(hasDraft ? "account.contact.draftHint" : "account.contact.hint")}
          onPress={() => navigation.navigate("ContactManufacturer")}
        />
      </ListGroup>
    </>
  );
}
