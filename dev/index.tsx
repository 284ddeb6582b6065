import { Platform } from "react-native";

// Loaded lazily, because the phone's adapters throw when a browser imports them.
if (Platform.OS === "web") require("./entry/start-in-browser").startInBrowser();
else require("./entry/start-on-phone").startOnPhone();
