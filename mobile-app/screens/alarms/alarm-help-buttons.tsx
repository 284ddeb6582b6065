import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useStores } from "@/composition/app-context";
import { useLinkOpener } from "@/composition/use-link-opener";
import { ActionButton, SPACE } from "@/design-system";
import { ALARM_DEFINITIONS, isKnownAlarmCode } from "@/domain/alarms/alarm-definitions";
import { t } from "@/i18n";

export function AlarmHelpButtons({ code }: { code: string }): ReactElement {
  const navigation = useNavigation();
  const openLink = useLinkOpener();
  const dealerPhone = useStore(useStores().account, ({ preferredDealer }) => preferredDealer?.phone);
  return (
    <View style={styles.buttons}>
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
    </View>
  );
}

// Not pinned: on a small screen the steps matter more than these buttons.
const styles = StyleSheet.create({ buttons: { marginTop: "auto", gap: SPACE.gap } });
