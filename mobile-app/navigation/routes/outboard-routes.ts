import { AlarmDetailScreen } from "@/screens/alarms/alarm-detail-screen";
import { AlarmsScreen } from "@/screens/alarms/alarms-screen";
import { GaugesScreen } from "@/screens/gauges/gauges-screen";
import { PairModuleScreen } from "@/screens/pairing/pair-module-screen";
import { AddProductScreen } from "@/screens/products/add-product-screen";

export const OUTBOARD_ROUTES = {
  AddProduct: AddProductScreen,
  PairModule: PairModuleScreen,
  // From iOS 26, a swipe anywhere goes back by default, which would end a drag along a chart.
  Gauges: { screen: GaugesScreen, options: { fullScreenGestureEnabled: false } },
  Alarms: AlarmsScreen,
  AlarmDetail: AlarmDetailScreen,
};
