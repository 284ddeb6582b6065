import type { Product } from "@leeway/contract/products";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ListGroup, ListRow, Notice, SectionLabel } from "@/design-system";
import { t } from "@/i18n";
import { ConnectionNotice } from "@/screens/dashboard/connection-notice";
import { ModuleRow, OtherPhonesRow, UnpairRow } from "@/screens/products/paired-module-rows";
import { useOutboardLink } from "@/screens/products/use-outboard-link";

function ConnectionRows({ outboard }: { outboard: Product }): ReactElement {
  const navigation = useNavigation();
  const { pairingStatus, connectionStatus } = useOutboardLink(outboard);
  const pairRow = {
    icon: "bluetooth-searching",
    tone: "water",
    title: t("products.connection.pair"),
    onPress: () => navigation.navigate("PairModule", { productId: outboard.id }),
  } as const;

  switch (pairingStatus) {
    case "paired":
      return (
        <>
          {connectionStatus === "disconnected" && <ConnectionNotice productId={outboard.id} />}
          <ListGroup>
            <ModuleRow outboard={outboard} />
            <OtherPhonesRow outboard={outboard} />
            <UnpairRow outboard={outboard} />
          </ListGroup>
        </>
      );
    case "pairedElsewhere":
      return (
        <ListGroup>
          <ListRow
            {...pairRow}
            title={t("products.connection.pairThisPhone")}
            subtitle={t("products.connection.pairThisPhoneHint")}
          />
          <UnpairRow outboard={outboard} />
        </ListGroup>
      );
    case "unpaired":
      return (
        <ListGroup>
          <ListRow {...pairRow} subtitle={t("products.connection.pairHint")} />
        </ListGroup>
      );
    case "needsModule":
      return (
        <>
          <Notice
            tone="water"
            icon="info"
            title={t("products.connection.needsModule.title")}
            detail={t("products.connection.needsModule.detail", { model: outboard.model })}
          />
          <ListGroup>
            <ListRow
              icon="storefront"
              tone="warning"
              title={t("products.connection.needsModule.findDealer")}
              subtitle={t("products.connection.needsModule.findDealerHint")}
              onPress={() => navigation.navigate("Dealers")}
            />
            <ListRow {...pairRow} subtitle={t("products.connection.needsModule.pairHint")} />
          </ListGroup>
        </>
      );
  }
}

export function ConnectionSection({ outboard }: { outboard: Product }): ReactElement {
  return (
    <>
      <SectionLabel>{t("products.connection.title")}</SectionLabel>
      <ConnectionRows outboard={outboard} />
    </>
  );
}
