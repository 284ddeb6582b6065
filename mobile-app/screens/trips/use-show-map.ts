import { useNavigation } from "@react-navigation/native";

/** Returns the function that closes the screens above the tabs and shows the Map tab. */
export function useShowMap(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate("Tabs", { screen: "Map" }, { pop: true });
}
