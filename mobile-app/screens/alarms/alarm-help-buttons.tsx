import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { useStores } from "@/composition/app-context";
import { useLinkOpener } from "@/composition/use-link-opener";
import { ActionButton } from "@/design-system";
import { ALARM_DEFINITIONS, isKnownAlarmCode } from "@/domain/alarms/alarm-definitions";
import { t } from "@/i18n";

export function AlarmHelpButtons({ code }: { code: string }): ReactElement {
  const navigation = useNavigation();
  const openLink = useLinkOpener();
  const dealerPhone = useStore(useStores().account, ({ preferredDealer }) => preferredDealer?.phone);
  return (
    <>
      {dealerPhone ? (
        <ActionButton
          label={t("alarms.callDealer")}
          icon="call"
          onPress={() => openLink((links) => links.openDialer(dealerPhone))}
        />
      ) : (
        <ActionButton
          label={t("alarms.findDealer")}
          icon="storefront"
          onPress={() => navigation.navigate("Dealers")}
        />
      )}
      {isKnownAlarmCode(code) && (
        <ActionButton
          label={t("alarms.openManual")}
          variant="secondary"
          onPress={() => navigation.navigate("Article", ALARM_DEFINITIONS[code].manual)}
        />
      )}
    </>
  );
}
