import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { TabPage } from "@/components/common/page";
import { Shortcuts } from "@/components/dashboard/shortcuts";
import { BoatIllustration } from "@/components/illustrations/boat-illustration";
import { useStores } from "@/composition/app-context";
import { EmptyState, ListGroup, SectionLabel } from "@/design-system";
import { t } from "@/i18n";
import { PreDepartureRow } from "@/screens/checklists/pre-departure-row";
import { NightButton } from "@/screens/dashboard/night-button";
import { WeatherSummaryRow } from "@/screens/weather/weather-summary-row";
import { listOutboards } from "@/stores/product-store";

export function UnpairedDashboard(): ReactElement {
  const navigation = useNavigation();
  const pairedElsewhere = useStore(useStores().products, (products) =>
    listOutboards(products).find(({ moduleId }) => moduleId),
  );
  return (
    <TabPage title={t("dashboard.title")} actions={<NightButton />}>
      <EmptyState
        illustration={<BoatIllustration />}
        title={t("dashboard.connect.title")}
        message={
          pairedElsewhere
            ? t("dashboard.connect.otherPhoneMessage", { model: pairedElsewhere.model })
            : t("dashboard.connect.message")
        }
        action={{
          label: t(pairedElsewhere ? "dashboard.connect.otherPhoneAction" : "dashboard.connect.action"),
          icon: "bluetooth",
          onPress: () =>
            navigation.navigate("PairModule", pairedElsewhere && { productId: pairedElsewhere.id }),
        }}
      />
      <SectionLabel>{t("dashboard.beforeYouGo")}</SectionLabel>
      <ListGroup>
        <PreDepartureRow />
        <WeatherSummaryRow />
      </ListGroup>
      <Shortcuts onOpen={(route) => navigation.navigate(route)} />
    </TabPage>
  );
}
