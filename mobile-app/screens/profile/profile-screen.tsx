import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { TabPage } from "@/components/common/page";
import { AccountIllustration } from "@/components/illustrations/account-illustration";
import { useStores } from "@/composition/app-context";
import { EmptyState, Notice } from "@/design-system";
import { t } from "@/i18n";
import { PasskeyOffer } from "@/screens/account/passkey-offer";
import { PreferredDealerSection } from "@/screens/dealers/preferred-dealer-section";
import { AccountSection } from "@/screens/profile/account-section";
import { DisplaySettings } from "@/screens/profile/display-settings";
import { IdentityCard } from "@/screens/profile/identity-card";
import { ProductList } from "@/screens/profile/product-list";
import { SupportSection } from "@/screens/profile/support-section";

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const session = useStore(useStores().session);
  const signInAction = { label: t("common.signIn"), onPress: () => navigation.navigate("SignIn") };

  if (!("email" in session)) {
    return (
      <TabPage title={t("profile.title")}>
        <EmptyState
          illustration={<AccountIllustration />}
          title={t("profile.guest.title")}
          message={t("profile.guest.message")}
          action={signInAction}
        />
        <PreferredDealerSection />
        <SupportSection />
        <DisplaySettings />
      </TabPage>
    );
  }

  return (
    <TabPage title={t("profile.title")}>
      {session.status === "expired" && (
        <Notice
          tone="warning"
          icon="lock-clock"
          title={t("profile.expired.title")}
          detail={t("profile.expired.detail")}
          action={signInAction}
        />
      )}
      <IdentityCard email={session.email} />
      {session.status === "signedIn" && <PasskeyOffer />}
      <ProductList />
      <PreferredDealerSection />
      <SupportSection />
      <DisplaySettings />
      <AccountSection />
    </TabPage>
  );
}
