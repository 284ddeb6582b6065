import type { Product } from "@leeway/contract/products";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { StackPage } from "@/components/common/page";
import { FirmwareIllustration } from "@/components/firmware/firmware-illustration";
import { useStores } from "@/composition/app-context";
import { type ActionButtonProps, EmptyState } from "@/design-system";
import { getPairingStatus } from "@/domain/products/pairing-status";
import { t } from "@/i18n";

/** For a guest, an owner without an outboard, or an `outboard` that this phone has not paired. */
export function LockedUpdate({ outboard }: { outboard?: Product }): ReactElement {
  const navigation = useNavigation();
  const isGuest = useStore(useStores().session, ({ status }) => status === "guest");

  function describeLock(): { title: string; message: string; action: ActionButtonProps } {
    if (isGuest) {
      const action = { label: t("common.signIn"), onPress: () => navigation.navigate("SignIn") };
      return { ...t("firmware.locked.guest", { returnObjects: true }), action };
    }
    if (!outboard) {
      const { action: label, ...texts } = t("firmware.locked.noOutboard", { returnObjects: true });
      return { ...texts, action: { label, icon: "add", onPress: () => navigation.navigate("AddProduct") } };
    }
    const { id: productId, model } = outboard;
    const reason = getPairingStatus(outboard, false) === "needsModule" ? "noModule" : "unpaired";
    return {
      title: t(`firmware.locked.${reason}.title`),
      message: t(`firmware.locked.${reason}.message`, { model }),
      action: {
        label: t("firmware.locked.pair"),
        icon: "bluetooth",
        onPress: () => navigation.navigate("PairModule", { productId }),
      },
    };
  }

  return (
    <StackPage title={t("firmware.title")}>
      <EmptyState illustration={<FirmwareIllustration variant="locked" />} {...describeLock()} />
    </StackPage>
  );
}
