import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { StackPage } from "@/components/common/page";
import { AccountIllustration } from "@/components/illustrations/account-illustration";
import { useStores } from "@/composition/app-context";
import { EmptyState } from "@/design-system";
import { t } from "@/i18n";
import { PairingForm } from "@/screens/pairing/pairing-form";

export function PairModuleScreen({
  route,
}: StaticScreenProps<{ productId: string } | undefined>): ReactElement {
  const navigation = useNavigation();
  const isGuest = useStore(useStores().session, ({ status }) => status === "guest");
  if (!isGuest) return <PairingForm initialProductId={route.params?.productId} />;
  return (
    <StackPage title={t("pairing.title")}>
      <EmptyState
        illustration={<AccountIllustration />}
        title={t("pairing.guest.title")}
        message={t("pairing.guest.message")}
        action={{ label: t("common.signIn"), onPress: () => navigation.navigate("SignIn") }}
      />
    </StackPage>
  );
}
