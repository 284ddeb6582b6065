import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useStore } from "zustand";
import { useStores } from "@/composition/app-context";
import { BottomTabs } from "@/navigation/bottom-tabs";
import { ContactScreen } from "@/screens/account/contact-screen";
import { DeleteAccountScreen } from "@/screens/account/delete-account-screen";
import { PasskeysScreen } from "@/screens/account/passkeys-screen";
import { AlarmDetailScreen } from "@/screens/alarms/alarm-detail-screen";
import { AlarmsScreen } from "@/screens/alarms/alarms-screen";
import { ChecklistEditorScreen } from "@/screens/checklists/checklist-editor-screen";
import { ChecklistHistoryScreen } from "@/screens/checklists/checklist-history-screen";
import { ChecklistRecordScreen } from "@/screens/checklists/checklist-record-screen";
import { ChecklistRunScreen } from "@/screens/checklists/checklist-run-screen";
import { CompassScreen } from "@/screens/compass/compass-screen";
import { DealerDetailScreen } from "@/screens/dealers/dealer-detail-screen";
import { DealersScreen } from "@/screens/dealers/dealers-screen";
import { FirmwareUpdateScreen } from "@/screens/firmware/firmware-update-screen";
import { GaugesScreen } from "@/screens/gauges/gauges-screen";
import { ArticleScreen } from "@/screens/learn/article-screen";
import { LogbookEntryScreen } from "@/screens/logbook/logbook-entry-screen";
import { LogbookScreen } from "@/screens/logbook/logbook-screen";
import { ReturnAdviceScreen } from "@/screens/outings/return-advice-screen";
import { ReturnPointScreen } from "@/screens/outings/return-point-screen";
import { PairModuleScreen } from "@/screens/pairing/pair-module-screen";
import { AddProductScreen } from "@/screens/products/add-product-screen";
import { ProductDetailScreen } from "@/screens/products/product-detail-screen";
import { CodeScreen } from "@/screens/sign-in/code-screen";
import { SignInScreen } from "@/screens/sign-in/sign-in-screen";
import { UnsyncedChangesScreen } from "@/screens/sync/unsynced-changes-screen";
import { ImportGpxScreen } from "@/screens/trips/import-gpx-screen";
import { TripDetailScreen } from "@/screens/trips/trip-detail-screen";
import { TripsScreen } from "@/screens/trips/trips-screen";
import { WeatherScreen } from "@/screens/weather/weather-screen";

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
        AddProduct: AddProductScreen,
        PairModule: PairModuleScreen,
        // From iOS 26, a swipe anywhere goes back by default, which would end a drag along a chart.
        Gauges: { screen: GaugesScreen, options: { fullScreenGestureEnabled: false } },
        Alarms: AlarmsScreen,
        AlarmDetail: AlarmDetailScreen,
        Trips: TripsScreen,
        TripDetail: TripDetailScreen,
        ImportGpx: ImportGpxScreen,
        Dealers: DealersScreen,
        DealerDetail: DealerDetailScreen,
        Weather: WeatherScreen,
        Compass: CompassScreen,
        ChecklistRun: ChecklistRunScreen,
        ChecklistEditor: ChecklistEditorScreen,
        ChecklistHistory: ChecklistHistoryScreen,
        ChecklistRecord: ChecklistRecordScreen,
        Article: ArticleScreen,
        FirmwareUpdate: FirmwareUpdateScreen,
        ReturnAdvice: ReturnAdviceScreen,
        ReturnPoint: ReturnPointScreen,
        Logbook: LogbookScreen,
        LogbookEntry: LogbookEntryScreen,
        ProductDetail: ProductDetailScreen,
        Passkeys: PasskeysScreen,
        ContactManufacturer: ContactScreen,
        DeleteAccount: DeleteAccountScreen,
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
