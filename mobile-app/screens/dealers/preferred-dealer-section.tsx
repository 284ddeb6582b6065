import type { Dealer } from "@leeway/contract/dealers";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { Sheet } from "@/components/common/sheet";
import { useStores } from "@/composition/app-context";
import {
  ActionButton,
  ListGroup,
  ListRow,
  RoundButton,
  SectionLabel,
  useWindowSizeClass,
} from "@/design-system";
import { t } from "@/i18n";
import { DealerContactList } from "@/screens/dealers/dealer-contact-list";

/** Shows the saved copy, so it needs no connection. */
export function PreferredDealerRow({ dealer }: { dealer: Dealer }): ReactElement {
  const navigation = useNavigation();
  const { isNarrow, hasLargeText } = useWindowSizeClass();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const contact = {
    label: t("dealers.contact"),
    variant: "tonal",
    onPress: () => setIsSheetOpen(true),
  } as const;
  return (
    <>
      <ListRow
        title={dealer.name}
        subtitle={dealer.address}
        icon={isNarrow || hasLargeText ? undefined : "star"}
        tone="energy"
        onPress={() => navigation.navigate("DealerDetail", { dealer })}
        control={
          hasLargeText ? <RoundButton icon="call" {...contact} /> : <ActionButton isCompact {...contact} />
        }
      />
      {isSheetOpen && (
        <Sheet title={dealer.name} onClose={closeSheet}>
          <DealerContactList dealer={dealer} onContact={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

export function PreferredDealerSection(): ReactElement {
  const navigation = useNavigation();
  const { isNarrow, hasLargeText } = useWindowSizeClass();
  const dealer = useStore(useStores().account, (settings) => settings.preferredDealer);
  return (
    <>
      <SectionLabel>{t("dealers.preferredDealer")}</SectionLabel>
      <ListGroup>
        {dealer && <PreferredDealerRow dealer={dealer} />}
        <ListRow
          title={t(dealer ? "dealers.findAnother" : "dealers.find")}
          subtitle={dealer ? undefined : t("dealers.findHint")}
          icon={dealer && (isNarrow || hasLargeText) ? undefined : "storefront"}
          tone="water"
          onPress={() => navigation.navigate("Dealers")}
        />
      </ListGroup>
    </>
  );
}
