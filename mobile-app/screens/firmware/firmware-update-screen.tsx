import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StackPage } from "@/components/common/page";

export function FirmwareUpdateScreen(
  _props: StaticScreenProps<{ productId?: string } | undefined>,
): ReactElement {
  return <StackPage title="FirmwareUpdate">{null}</StackPage>;
}
