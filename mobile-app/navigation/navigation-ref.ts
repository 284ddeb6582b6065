import { createNavigationContainerRef } from "@react-navigation/native";

/** For navigation that no screen starts. */
export const navigationRef = createNavigationContainerRef();
