import { unitSystemSchema } from "@leeway/contract/account";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { useStores } from "@/composition/app-context";
import { ChoiceTabs, SectionLabel } from "@/design-system";
import { t } from "@/i18n";
import { getThemeChoice, type ThemeChoice } from "@/stores/theme-store";

const THEME_CHOICES: readonly ThemeChoice[] = ["system", "day", "dark", "night"];

export function DisplaySettings(): ReactElement {
  const { account, theme } = useStores();
  const units = useStore(account, (settings) => settings.units);
  const themeChoice = useStore(theme, getThemeChoice);
  return (
    <>
      <SectionLabel>{t("profile.units")}</SectionLabel>
      <ChoiceTabs
        label={t("profile.units")}
        options={unitSystemSchema.options.map((value) => ({ value, label: t(`profile.unitNames.${value}`) }))}
        value={units}
        onChange={(value) => account.update({ units: value })}
      />
      <SectionLabel>{t("profile.theme")}</SectionLabel>
      <ChoiceTabs
        label={t("profile.theme")}
        options={THEME_CHOICES.map((value) => ({ value, label: t(`profile.themeNames.${value}`) }))}
        value={themeChoice}
        onChange={theme.choose}
      />
    </>
  );
}
