import { createStaticNavigation, DefaultTheme } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { useStore } from "zustand";
import { useStores } from "@/composition/app-context";
import { useColors } from "@/design-system";
import { t } from "@/i18n";
import { navigationRef } from "@/navigation/navigation-ref";
import { RootStack } from "@/navigation/root-stack";
import { useAlarmFeedback } from "@/navigation/use-alarm-feedback";
import { useStackMessage } from "@/navigation/use-stack-message";

const Navigation = createStaticNavigation(RootStack);

export function RootNavigation(): ReactElement {
  const { session, userStorage, writeQueue } = useStores();
  const colors = useColors();
  const namespace = useStore(userStorage, (state) => state.namespace);
  const isSessionExpired = useStore(session, ({ status }) => status === "expired");
  const hasUnsavedChanges = useStore(writeQueue, (state) => state.hasUnsavedChanges);

  useAlarmFeedback();
  useEffect(() => {
    // Sign-in opens on top of the stack, so that a connected outboard's screens stay one step away.
    if (isSessionExpired) navigationRef.navigate("SignIn");
  }, [isSessionExpired]);
  useStackMessage(hasUnsavedChanges ? t("sync.storageFull.message") : undefined);

  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } };
  // The key discards every screen's state when another user's data opens.
  return <Navigation key={namespace} ref={navigationRef} theme={theme} />;
}
