import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StackPage } from "@/components/common/page";

export function WeatherScreen(_props: StaticScreenProps<{ tripId?: string } | undefined>): ReactElement {
  return <StackPage title="Weather">{null}</StackPage>;
}
