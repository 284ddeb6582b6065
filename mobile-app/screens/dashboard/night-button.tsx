import type { ReactElement } from "react";
import { useStores } from "@/composition/app-context";
import { RoundButton, useColorThemeName } from "@/design-system";
import { t } from "@/i18n";

export function NightButton(): ReactElement {
  const { theme } = useStores();
  const isNight = useColorThemeName() === "night";
  return (
    <RoundButton
      icon={isNight ? "light-mode" : "dark-mode"}
      label={t(isNight ? "dashboard.nightOff" : "dashboard.nightOn")}
      onPress={theme.toggleNight}
    />
  );
}
