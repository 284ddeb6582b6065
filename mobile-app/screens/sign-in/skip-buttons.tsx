import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { ConfirmationSheet } from "@/components/common/confirmation-sheet";
import { useStores } from "@/composition/app-context";
import { ActionButton } from "@/design-system";
import { t } from "@/i18n";

/** The ways to use the app without signing in. */
export function SkipButtons(): ReactElement {
  const navigation = useNavigation();
  const { session } = useStores();
  const status = useStore(session, (state) => state.status);
  const [isConfirming, setIsConfirming] = useState(false);
  const guestLabel = t("signIn.continueAsGuest");

  async function switchToGuest(): Promise<void> {
    await session.signOut();
    session.continueAsGuest();
  }

  if (status === "signedOut") {
    return <ActionButton label={guestLabel} variant="plain" onPress={session.continueAsGuest} />;
  }
  return (
    <View style={styles.row}>
      <ActionButton label={t("signIn.backToApp")} variant="plain" onPress={navigation.goBack} />
      {status === "expired" && (
        <ActionButton label={guestLabel} variant="plain" onPress={() => setIsConfirming(true)} />
      )}
      {isConfirming && (
        <ConfirmationSheet
          {...t("signIn.switchToGuest", { returnObjects: true })}
          confirmLabel={guestLabel}
          onConfirm={switchToGuest}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-evenly" },
});
