import { CompassScreen } from "@/screens/compass/compass-screen";
import { WeatherScreen } from "@/screens/weather/weather-screen";

export const AID_ROUTES = { Weather: WeatherScreen, Compass: CompassScreen };
