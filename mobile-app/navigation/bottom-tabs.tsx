import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { TabBar } from "@/navigation/tab-bar";
import { ChecklistsScreen } from "@/screens/checklists/checklists-screen";
import { DashboardScreen } from "@/screens/dashboard/dashboard-screen";
import { LearnScreen } from "@/screens/learn/learn-screen";
import { MapScreen } from "@/screens/map/map-screen";
import { ProfileScreen } from "@/screens/profile/profile-screen";

export const BottomTabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Dashboard: DashboardScreen,
    Map: MapScreen,
    Checklists: ChecklistsScreen,
    Learn: LearnScreen,
    Profile: ProfileScreen,
  },
});
