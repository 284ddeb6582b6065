import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { ConfirmedRow } from "@/components/account/confirmed-row";
import { useStores } from "@/composition/app-context";
import { ListGroup, ListRow, SectionLabel } from "@/design-system";
import { t } from "@/i18n";

export function AccountSection(): ReactElement {
  const navigation = useNavigation();
  const { session, sync } = useStores();
  const isSignedIn = useStore(session, ({ status }) => status === "signedIn");
  const hasPendingWrites = useStore(sync.outbox, (entries) => entries.size > 0);
  return (
    <>
      <SectionLabel>{t("profile.account")}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="vpn-key"
          title={t("account.passkeys.title")}
          subtitle={t("account.passkeys.hint")}
          onPress={() => navigation.navigate(isSignedIn ? "Passkeys" : "SignIn")}
        />
        <ConfirmedRow
          icon="logout"
          title={t("profile.signOut.action")}
          question={t("profile.signOut.title")}
          message={t(hasPendingWrites ? "profile.signOut.pendingMessage" : "profile.signOut.message")}
          onConfirm={session.signOut}
        />
        <ListRow
          icon="delete-outline"
          tone="danger"
          title={t("account.deletion.title")}
          subtitle={t("account.deletion.hint")}
          onPress={() => navigation.navigate(isSignedIn ? "DeleteAccount" : "SignIn")}
        />
      </ListGroup>
    </>
  );
}
