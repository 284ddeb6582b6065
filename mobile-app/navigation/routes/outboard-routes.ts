import { AlarmDetailScreen } from "@/screens/alarms/alarm-detail-screen";
import { AlarmsScreen } from "@/screens/alarms/alarms-screen";
import { GaugesScreen } from "@/screens/gauges/gauges-screen";
import { PairModuleScreen } from "@/screens/pairing/pair-module-screen";
import { AddProductScreen } from "@/screens/products/add-product-screen";

export const OUTBOARD_ROUTES = {
  AddProduct: AddProductScreen,
  PairModule: PairModuleScreen,
  Gauges: GaugesScreen,
  Alarms: AlarmsScreen,
  AlarmDetail: AlarmDetailScreen,
};
