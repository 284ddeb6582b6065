import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useStore } from "zustand";
import { useStores } from "@/composition/app-context";
import { BottomTabs } from "@/navigation/bottom-tabs";
import { ACCOUNT_ROUTES } from "@/navigation/routes/account-routes";
import { AID_ROUTES } from "@/navigation/routes/aid-routes";
import { CHECKLIST_ROUTES } from "@/navigation/routes/checklist-routes";
import { DEALER_ROUTES } from "@/navigation/routes/dealer-routes";
import { FIRMWARE_ROUTES } from "@/navigation/routes/firmware-routes";
import { LEARN_ROUTES } from "@/navigation/routes/learn-routes";
import { OUTBOARD_ROUTES } from "@/navigation/routes/outboard-routes";
import { OUTING_ROUTES } from "@/navigation/routes/outing-routes";
import { TRIP_ROUTES } from "@/navigation/routes/trip-routes";
import { CodeScreen } from "@/screens/sign-in/code-screen";
import { SignInScreen } from "@/screens/sign-in/sign-in-screen";
import { UnsyncedChangesScreen } from "@/screens/sync/unsynced-changes-screen";

function useIsSignedOut(): boolean {
  return useStore(useStores().session, ({ status }) => status === "signedOut");
}

function useIsInApp(): boolean {
  return !useIsSignedOut();
}

function useCanSignInFromApp(): boolean {
  return useStore(useStores().session, ({ status }) => status === "guest" || status === "expired");
}

const SIGN_IN_ROUTES = { SignIn: SignInScreen, Code: CodeScreen };

// The screens of a group leave the stack when its condition turns false.
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    App: {
      if: useIsInApp,
      screens: {
        Tabs: BottomTabs,
        UnsyncedChanges: UnsyncedChangesScreen,
        ...OUTBOARD_ROUTES,
        ...TRIP_ROUTES,
        ...DEALER_ROUTES,
        ...AID_ROUTES,
        ...CHECKLIST_ROUTES,
        ...LEARN_ROUTES,
        ...FIRMWARE_ROUTES,
        ...OUTING_ROUTES,
        ...ACCOUNT_ROUTES,
      },
    },
    SignInAtLaunch: { if: useIsSignedOut, screens: SIGN_IN_ROUTES },
    SignInFromApp: { if: useCanSignInFromApp, screens: SIGN_IN_ROUTES },
  },
});

type RootStackType = typeof RootStack;

// Types every `navigate` call in the app, through the global `RootParamList`.
declare module "@react-navigation/core" {
  interface RootNavigator extends RootStackType {}
}
